import { type ElevationSample, isPreciseElevation } from "@/domain/terrain/terrain";
import type { TrackPoint } from "./trackPoint";
import {
  findIndexAtTime,
  getEndpoints,
  getMeanSpeedMs,
  getSpanMillis,
  getWindow,
} from "./trackWindow";

const REST_MILLIS = 60_000;
/** A receiver that stalls in flight can repeat its last fix for minutes. */
const MAX_STALL_MILLIS = 300_000;
const MAX_REST_SPEED_MS = 1;
const MAX_REST_HEIGHT_M = 10;
/** Speed is measured over legs this long, because single fixes jitter by several metres. */
export const LEG_MILLIS = 15_000;
const VERTICAL_TO_HORIZONTAL_ACCURACY = 1.5;
const DEFAULT_ACCURACY_M = 10;
/** Coarse terrain rules a landing out only this many times its uncertainty above it. */
const COARSE_UNCERTAINTY_FACTOR = 3;
/** Stands in for the terrain where there is none. */
const MAX_LANDING_ABOVE_LAUNCH_M = 1000;
const MAX_STEADY_RANGE_M = 6;
/** Where the height is unknown, a slow drift in level flight must not pass for a landing. */
const MAX_UNVERIFIED_DRIFT_MS = 0.3;

function getHeightToleranceM(point: TrackPoint, ground: ElevationSample): number {
  const gpsErrorM = (point.accuracyM ?? DEFAULT_ACCURACY_M) * VERTICAL_TO_HORIZONTAL_ACCURACY;
  return MAX_REST_HEIGHT_M + Math.hypot(gpsErrorM, ground.uncertaintyM);
}

/** Returns whether precise terrain puts `point` on the ground, within the errors of both. */
export function isAtGroundLevel(point: TrackPoint, ground: ElevationSample | null): boolean {
  return (
    ground !== null &&
    isPreciseElevation(ground) &&
    Math.abs(point.altM - ground.elevationM) <= getHeightToleranceM(point, ground)
  );
}

function getMaxGroundAltitudeM(point: TrackPoint, ground: ElevationSample): number {
  const toleranceM = isPreciseElevation(ground)
    ? getHeightToleranceM(point, ground)
    : ground.uncertaintyM * COARSE_UNCERTAINTY_FACTOR;
  return ground.elevationM + toleranceM;
}

function isSlow(points: readonly TrackPoint[]): boolean {
  let [legStart] = points;
  for (const point of points) {
    if (point.t - legStart.t >= LEG_MILLIS) {
      if (getMeanSpeedMs(legStart, point) >= MAX_REST_SPEED_MS) {
        return false;
      }
      legStart = point;
    }
  }
  const { first, last } = getEndpoints(getWindow(points, LEG_MILLIS));
  return getMeanSpeedMs(first, last) < MAX_REST_SPEED_MS;
}

function isSteady(points: readonly TrackPoint[]): boolean {
  const altitudesM = points.map(({ altM }) => altM);
  return Math.max(...altitudesM) - Math.min(...altitudesM) <= MAX_STEADY_RANGE_M;
}

/** Returns whether the leg that ends at `endIndex` is slow and level. */
export function isStationaryAt(track: readonly TrackPoint[], endIndex: number): boolean {
  const leg = getWindow(track, LEG_MILLIS, endIndex);
  return getSpanMillis(leg) >= LEG_MILLIS && isSlow(leg) && isSteady(leg);
}

function isSameFix(first: TrackPoint, second: TrackPoint): boolean {
  return first.lat === second.lat && first.lon === second.lon && first.altM === second.altM;
}

/** Returns whether the fix at `index` repeats one that was taken while the balloon was moving. */
function isReceiverStalled(track: readonly TrackPoint[], index: number): boolean {
  let firstIndex = index;
  while (firstIndex > 0 && isSameFix(track[firstIndex - 1], track[index])) {
    firstIndex -= 1;
    if (track[index].t - track[firstIndex].t > MAX_STALL_MILLIS) {
      return false;
    }
  }
  return firstIndex < index && !isStationaryAt(track, firstIndex);
}

/**
 * Tests whether the last 60 s of the non-empty `track`, without a gap, show a landed balloon.
 * Returns the index of the fix in the middle of those 60 s, or null.
 */
export function findRestIndex(
  track: readonly TrackPoint[],
  ground: ElevationSample | null
): number | null {
  const points = getWindow(track, REST_MILLIS);
  const { first, last } = getEndpoints(points);
  if (last.t - first.t < REST_MILLIS || !isSlow(points)) {
    return null;
  }
  const restIndex = findIndexAtTime(track, last.t - REST_MILLIS / 2);
  if (ground && isAtGroundLevel(last, ground)) {
    const isLow = points.every(({ altM }) => altM < ground.elevationM + MAX_REST_HEIGHT_M);
    return isLow || isSteady(points) ? restIndex : null;
  }
  const maxAltitudeM = ground
    ? getMaxGroundAltitudeM(last, ground)
    : track[0].altM + MAX_LANDING_ABOVE_LAUNCH_M;
  const isMotionless =
    isSteady(points) &&
    getMeanSpeedMs(first, last) < MAX_UNVERIFIED_DRIFT_MS &&
    !isReceiverStalled(track, restIndex);
  return last.altM <= maxAltitudeM && isMotionless ? restIndex : null;
}
