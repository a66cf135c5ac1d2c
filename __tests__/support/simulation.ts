import type { FlightRequest } from "@/domain/simulation/flightRequest";
import type { Terrain } from "@/domain/terrain/terrain";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { TrackWinds } from "@/domain/wind/field/trackWinds";
import { createWindField, type WindField } from "@/domain/wind/field/windField";
import type { ForecastProfile, WindForecast } from "@/domain/wind/forecast";
import type { WindLayer } from "@/domain/wind/windLayer";

export const START = { altM: 100, lat: 50, lon: 11, t: Date.UTC(2026, 5, 1, 6) };

export type LayerRow = [altitudeM: number, directionDeg: number, speedMs: number];

export const WEST_WIND: LayerRow[] = [[500, 270, 5]];
export const TURNING_WIND: LayerRow[] = [
  [100, 190, 2],
  [400, 220, 4],
  [800, 260, 6],
  [1600, 300, 9],
];

export function createLayers(
  rows: readonly LayerRow[],
  source: WindLayer["source"] = "manual",
  validAt = START.t
): WindLayer[] {
  return rows.map(([altitudeM, directionDeg, speedMs]) => ({
    altitudeM,
    directionDeg,
    source,
    speedMs,
    validAt,
  }));
}

export function createField(
  layers: readonly WindLayer[],
  forecast: WindForecast | null = null,
  trackWinds?: TrackWinds
): WindField {
  const field = createWindField({ forecast, layers }, trackWinds);
  if (!field) {
    throw new Error("layers, forecast and trackWinds hold no wind.");
  }
  return field;
}

export function createProfile(rows: readonly LayerRow[]): ForecastProfile {
  return { gustMs: null, levels: createLayers(rows), surfaceElevationM: null, surfaceLevels: [] };
}

/** Returns hourly winds on a 5 × 5 grid around `START`; `getProfile` takes hours and degrees from it. */
export function createForecast(
  getProfile: (hour: number, northDeg: number, eastDeg: number) => ForecastProfile,
  hourCount = 6,
  spacingDeg = 0.25
): WindForecast {
  const offsets = [-2, -1, 0, 1, 2].map((index) => index * spacingDeg);
  const hours = Array.from({ length: hourCount + 1 }, (_, hour) => hour);
  return {
    fetchedAt: START.t,
    isSample: false,
    issuedAt: null,
    lats: offsets.map((offset) => START.lat + offset),
    lons: offsets.map((offset) => START.lon + offset),
    modelName: "Test",
    profiles: hours.map((hour) =>
      offsets.map((northDeg) => offsets.map((eastDeg) => getProfile(hour, northDeg, eastDeg)))
    ),
    times: hours.map((hour) => START.t + hour * MILLIS_PER_HOUR),
  };
}

/** Returns a forecast with surface and pressure levels that turn with height, time and position. */
export function createTurningForecast(hourCount = 6, spacingDeg = 0.25): WindForecast {
  return createForecast(
    (hour, northDeg, eastDeg) => {
      const turnDeg = 40 * Math.sin(hour / 4) + (5 * (northDeg - eastDeg)) / spacingDeg;
      const getWind = (heightM: number) => ({
        directionDeg: 200 + turnDeg + 90 * Math.tanh(heightM / 900),
        speedMs: 2 + Math.sqrt(heightM) / 8,
      });
      const altitudes = [110, 320, 540, 760, 990, 1450, 1950, 3000, 4200, 5500];
      return {
        gustMs: null,
        levels: altitudes.map((altitudeM) => ({ ...getWind(altitudeM - START.altM), altitudeM })),
        surfaceElevationM: null,
        surfaceLevels: [10, 100].map((heightAglM) => ({ ...getWind(heightAglM), heightAglM })),
      };
    },
    hourCount,
    spacingDeg
  );
}

export function createTerrain(
  getElevationM: (lat: number, lon: number) => number,
  uncertaintyM = 10
): Terrain {
  return {
    getElevation: (lat, lon) => ({
      elevationM: getElevationM(lat, lon),
      resolutionM: 30,
      uncertaintyM,
    }),
  };
}

/** Returns a 60 min plan at 500 m over flat ground, in wind from 270° at 5 m/s. */
export function createRequest(overrides: Partial<FlightRequest> = {}): FlightRequest {
  return {
    climbRateMs: 2,
    descentRateMs: 1.5,
    end: { durationMin: 60, kind: "landAfter" },
    fallbackGroundM: START.altM,
    start: START,
    steps: [{ altitudeM: 500, fromMin: 0 }],
    terrain: null,
    windField: createField(createLayers(WEST_WIND)),
    ...overrides,
  };
}
