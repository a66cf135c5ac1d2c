import { normalizeLongitude } from "@/domain/geo/angles";
import { containsPosition } from "@/domain/geo/bounds";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { type EpochMillis, MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindForecast } from "./forecast";
import type { WindRequest } from "./windRequest";

const FORECAST_REFRESH_MILLIS = 30 * MILLIS_PER_MINUTE;
const LOCAL_RADIUS_KM = 50;
const WIDE_RADIUS_KM = 900;
const MAX_LOCAL_FLIGHT_MILLIS = 4 * MILLIS_PER_HOUR;
/** A grid is densest around the point it was requested for. */
const REUSE_DISTANCE_M = 15_000;
/** A response lasts 36 h past its start, so a later launch still has a day of forecast ahead. */
const REUSE_SHIFT_MILLIS = 12 * MILLIS_PER_HOUR;

export type ForecastRequest = Pick<WindRequest, "position" | "startAt" | "endAt">;

/** What a stored forecast was requested for, and what it holds. */
export interface ForecastCoverage {
  request: { position: LatLon; startAt: EpochMillis; endAt: EpochMillis };
  bounds: Bounds;
  firstAt: EpochMillis;
  lastAt: EpochMillis;
  fetchedAt: EpochMillis;
}

export function getForecastRadiusKm({ endAt, startAt }: ForecastRequest): number {
  return endAt - startAt > MAX_LOCAL_FLIGHT_MILLIS ? WIDE_RADIUS_KM : LOCAL_RADIUS_KM;
}

export function getForecastCoverage(
  forecast: WindForecast,
  { endAt, position, startAt }: ForecastRequest
): ForecastCoverage {
  const { fetchedAt, lats, lons, times } = forecast;
  return {
    bounds: {
      east: normalizeLongitude(Math.max(...lons)),
      north: Math.max(...lats),
      south: lats[0],
      west: lons[0],
    },
    fetchedAt,
    firstAt: times[0],
    lastAt: Math.max(...times),
    request: { endAt, position: { lat: position.lat, lon: position.lon }, startAt },
  };
}

function coversLaunch(coverage: ForecastCoverage, { position, startAt }: ForecastRequest): boolean {
  const isInTime = startAt >= coverage.firstAt && startAt <= coverage.lastAt;
  return isInTime && containsPosition(coverage.bounds, position);
}

/** Returns whether the server would answer `request` with much the same grid and times. */
export function isEquivalentRequest(coverage: ForecastCoverage, request: ForecastRequest): boolean {
  const original = coverage.request;
  return (
    coversLaunch(coverage, request) &&
    getDistanceM(original.position, request.position) <= REUSE_DISTANCE_M &&
    getForecastRadiusKm(original) === getForecastRadiusKm(request) &&
    Math.abs(request.startAt - original.startAt) <= REUSE_SHIFT_MILLIS &&
    request.endAt <= Math.max(coverage.lastAt, original.endAt)
  );
}

/** Returns the best stored forecast that covers the launch, from `candidates` stored newest first. */
export function findForecast<Candidate extends ForecastCoverage>(
  candidates: readonly Candidate[],
  request: ForecastRequest
): Candidate | null {
  return (
    candidates.find((candidate) => isEquivalentRequest(candidate, request)) ??
    candidates.find((candidate) => coversLaunch(candidate, request)) ??
    null
  );
}

export function isForecastCurrent(
  coverage: ForecastCoverage | null,
  request: ForecastRequest,
  now: EpochMillis
): boolean {
  return (
    coverage !== null &&
    isEquivalentRequest(coverage, request) &&
    Math.abs(now - coverage.fetchedAt) < FORECAST_REFRESH_MILLIS
  );
}
