import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { isMeasuredWind, type WindEstimate, type WindField } from "./windField";
import type { WindQuery } from "./windSource";

const SURFACE_HEIGHT_M = 10;
/** A layer higher than this above the ground says little about the wind at the surface. */
const MAX_SURFACE_DATA_HEIGHT_M = 120;
/** The surface wind can double in this time, as the morning inversion breaks. */
const MAX_MEASUREMENT_AGE_MIN = 30;

export interface SurfaceWind extends WindEstimate {
  /** The height above the ground of the layer that the wind comes from. */
  dataHeightAglM: number;
  gustMs: number | null;
  /** True when that layer is far above the ground. */
  isEstimate: boolean;
  /** Null unless the wind comes from a measurement. `forecastSpeedMs` is what that overrides. */
  measurement: { ageMin: number; forecastSpeedMs: number | null } | null;
}

export function getSurfaceWind(field: WindField, position: Omit<WindQuery, "altM">): SurfaceWind {
  const { groundM, lat, lon, t } = position;
  const query = { altM: groundM + SURFACE_HEIGHT_M, groundM, lat, lon, t };
  const wind = field.getWind(query);
  const dataHeightAglM = wind.dataAltitudeM - groundM;
  return {
    ...wind,
    dataHeightAglM,
    gustMs: field.getGustMs(query),
    isEstimate: dataHeightAglM > MAX_SURFACE_DATA_HEIGHT_M,
    measurement: isMeasuredWind(wind)
      ? {
          ageMin: (t - wind.validAt) / MILLIS_PER_MINUTE,
          forecastSpeedMs: field.getForecastSpeedMs(query),
        }
      : null,
  };
}

/** Returns the age of the measurement behind `wind` if that is too old to rely on, and otherwise null. */
export function getOutdatedAgeMin({ measurement }: SurfaceWind): number | null {
  return measurement && measurement.ageMin > MAX_MEASUREMENT_AGE_MIN ? measurement.ageMin : null;
}

/** Returns the strongest wind that the forecast allows for beside `wind`: its gust, or the speed that a measurement overrides. */
export function getForecastPeakMs({ gustMs, measurement }: SurfaceWind): number {
  return Math.max(gustMs ?? 0, measurement?.forecastSpeedMs ?? 0);
}
