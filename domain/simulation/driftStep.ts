import { getDestination } from "@/domain/geo/geodesy";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { type EpochMillis, MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { WindEstimate } from "@/domain/wind/field/windField";
import type { WindQuery } from "@/domain/wind/field/windSource";
import type { FlightConditions } from "./flightRequest";

export const STEP_SECONDS = 10;

/** The wind error keeps its sign over about this time, and over this much climb or descent. */
export const ERROR_CORRELATION_SECONDS = 3600;
export const ERROR_CORRELATION_HEIGHT_M = 1000;

/** A point of a simulated track. It holds the whole state, so a simulation can resume from it. */
export interface SimulatedPoint extends WindQuery {
  /** The length of the track so far. */
  distanceM: number;
  /** The sums of the steps so far. */
  driftEastM: number;
  driftNorthM: number;
  /** The variance of each component of the position that the wind error has built up. */
  driftVarianceM2: number;
  /** The covariance of that position error with the current wind error scaled to unit variance. */
  errorCovarianceM: number;
  /** The uncertainty of `groundM`; null where the terrain is unknown and the fallback applies. */
  groundUncertaintyM: number | null;
  /** The wind of the step that ended here. */
  wind: WindEstimate;
  /** Until when level flight can reuse `wind`. */
  windExpiresAt: EpochMillis;
}

export function createStartPoint(
  conditions: FlightConditions,
  { altM, lat, lon, t }: TimedPosition
): SimulatedPoint {
  const ground = conditions.terrain?.getElevation(lat, lon);
  const groundM = ground?.elevationM ?? conditions.fallbackGroundM;
  return {
    altM,
    distanceM: 0,
    driftEastM: 0,
    driftNorthM: 0,
    driftVarianceM2: 0,
    errorCovarianceM: 0,
    groundM,
    groundUncertaintyM: ground?.uncertaintyM ?? null,
    lat,
    lon,
    t,
    wind: conditions.windField.getWind({ altM, groundM, lat, lon, t }),
    windExpiresAt: t,
  };
}

/**
 * Returns the point `seconds` after `from`, at `altM`, drifting with the wind at mid-altitude. In
 * level flight the wind changes slowly, so one lookup serves for `windReuseMillis`.
 */
export function advancePoint(
  conditions: FlightConditions,
  from: SimulatedPoint,
  altM: number,
  seconds: number,
  windReuseMillis = MILLIS_PER_MINUTE
): SimulatedPoint {
  const t = from.t + seconds * MILLIS_PER_SECOND;
  const climbM = altM - from.altM;
  let { wind, windExpiresAt } = from;
  if (climbM !== 0 || t > windExpiresAt) {
    windExpiresAt = climbM === 0 ? Math.max(t, from.t + windReuseMillis) : t;
    wind = conditions.windField.getWind({
      altM: from.altM + climbM / 2,
      groundM: from.groundM,
      lat: from.lat,
      lon: from.lon,
      t: (from.t + windExpiresAt) / 2,
    });
  }
  const stepM = wind.speedMs * seconds;
  const { lat, lon } = getDestination(from, wind.directionDeg + 180, stepM);
  const ground = conditions.terrain?.getElevation(lat, lon);

  // The error is a first-order autoregressive process, so the variance of its sum has a recurrence.
  const errorM = wind.errorMs * seconds;
  const carriedM =
    from.errorCovarianceM *
    Math.exp(-seconds / ERROR_CORRELATION_SECONDS - Math.abs(climbM) / ERROR_CORRELATION_HEIGHT_M);
  return {
    altM,
    distanceM: from.distanceM + stepM,
    driftEastM: from.driftEastM + wind.eastMs * seconds,
    driftNorthM: from.driftNorthM + wind.northMs * seconds,
    driftVarianceM2: from.driftVarianceM2 + errorM * (errorM + 2 * carriedM),
    errorCovarianceM: carriedM + errorM,
    groundM: ground ? ground.elevationM : conditions.fallbackGroundM,
    groundUncertaintyM: ground ? ground.uncertaintyM : null,
    lat,
    lon,
    t,
    wind,
    windExpiresAt,
  };
}

/** Returns the altitude after `seconds` of climb or descent from `altM` toward `targetM`. */
export function approachAltitude(
  conditions: FlightConditions,
  altM: number,
  targetM: number,
  seconds: number
): number {
  return targetM > altM
    ? Math.min(targetM, altM + conditions.climbRateMs * seconds)
    : Math.max(targetM, altM - conditions.descentRateMs * seconds);
}

/** Returns the points after `from` of a descent that ends on the ground; none if it is there. */
export function descendToGround(
  conditions: FlightConditions,
  from: SimulatedPoint,
  stepSeconds = STEP_SECONDS
): SimulatedPoint[] {
  const points: SimulatedPoint[] = [];
  let point = from;
  while (point.altM > point.groundM) {
    const secondsToGround = (point.altM - point.groundM) / conditions.descentRateMs;
    const seconds = Math.min(stepSeconds, secondsToGround);
    const altM = point.altM - conditions.descentRateMs * seconds;
    point = advancePoint(conditions, point, altM, seconds);
    if (secondsToGround <= stepSeconds || point.altM < point.groundM) {
      point.altM = point.groundM;
    }
    points.push(point);
  }
  return points;
}
