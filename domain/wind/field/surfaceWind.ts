import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { isMeasuredWind, type WindEstimate, type WindField } from "./windField";
import type { WindQuery } from "./windSource";

const SURFACE_HEIGHT_M = 10;
/** A layer higher than this above the ground says little about the wind at the surface. */
const MAX_SURFACE_DATA_HEIGHT_M = 120;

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
