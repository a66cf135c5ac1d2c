import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { WindForecast } from "@/domain/wind/forecast";
import type { WindObservation } from "@/domain/wind/observation";
import type { WindRequest } from "@/domain/wind/windRequest";

export const WIND_TIME = Date.UTC(2026, 5, 1, 6);
export const WIND_POSITION = { lat: 53.5, lon: 13.2 };

export function createWindRequest(overrides: Partial<WindRequest> = {}): WindRequest {
  const startAt = overrides.startAt ?? WIND_TIME;
  const endAt = startAt + MILLIS_PER_HOUR;
  return { endAt, position: WIND_POSITION, source: "forecast", startAt, ...overrides };
}

/** Returns 36 h of wind from 270° at 5 m/s, on a 1° square around `WIND_POSITION`. */
export function createWestWindForecast(overrides: Partial<WindForecast> = {}): WindForecast {
  const levels = [100, 3000].map((altitudeM) => ({ altitudeM, directionDeg: 270, speedMs: 5 }));
  const profile = { gustMs: null, levels, surfaceElevationM: null, surfaceLevels: [] };
  const row = [profile, profile];
  const grid = [row, row];
  return {
    fetchedAt: WIND_TIME,
    isSample: false,
    issuedAt: null,
    lats: [53, 54],
    lons: [12.7, 13.7],
    modelName: "GFS",
    profiles: [grid, grid],
    times: [WIND_TIME, WIND_TIME + 36 * MILLIS_PER_HOUR],
    ...overrides,
  };
}

/** Returns wind from 180° at 3 m/s between 100 and 400 m. */
export function createObservation(overrides: Partial<WindObservation> = {}): WindObservation {
  const { kind = "pibal", observedAt = WIND_TIME } = overrides;
  const layers = [100, 400].map((altitudeM) => ({
    altitudeM,
    directionDeg: 180,
    source: kind === "sounding" ? ("manual" as const) : ("measured" as const),
    speedMs: 3,
    validAt: observedAt,
  }));
  return { id: kind, kind, layers, observedAt, position: WIND_POSITION, ...overrides };
}
