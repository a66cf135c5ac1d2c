import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { LatLon } from "@/domain/geo/position";
import { descendToGround, type SimulatedPoint, STEP_SECONDS } from "@/domain/simulation/driftStep";
import type { FlightConditions, FlightRequest } from "@/domain/simulation/flightRequest";
import { simulateTrack } from "@/domain/simulation/simulateTrack";
import type { Task } from "@/domain/tasks/task";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { RADIUS_90_PER_SIGMA } from "./ellipse";
import { DIRECTION_VARIATION_DEG, SPEED_VARIATION } from "./landingRuns";
import { findNearestOnPath, getOffset } from "./offset";

const MAX_TOUCHDOWN_COUNT = 180;
/** A descent is integrated in about this many steps, as there is one for every minute. */
const DESCENT_STEP_COUNT = 8;
/** The variance per component, per m² of drift, of the runs' uniform speed and direction factors. */
const DRIFT_VARIANCE_RATIO =
  (SPEED_VARIATION ** 2 + (DIRECTION_VARIATION_DEG * RADIANS_PER_DEGREE) ** 2) / 6;

/** Where the balloon lands if it starts down `descentStartMin` after the start of the request. */
export interface Touchdown extends SimulatedPoint {
  descentStartMin: number;
  landingMin: number;
  /** The radius of the circle that holds 90% of the landings, from the wind's error. */
  radiusM: number;
}

export interface DescentAdvice {
  descentStartMin: number;
  landingMin: number;
  /** From the touchdown to the target. */
  missM: number;
  radiusM: number;
}

function getTouchdown(conditions: FlightConditions, from: SimulatedPoint, startTime: number) {
  const descentSeconds = (from.altM - from.groundM) / conditions.descentRateMs;
  // Whole steps let the descents from one altitude look up the wind at the same altitudes.
  const stepSeconds =
    STEP_SECONDS * Math.max(1, Math.round(descentSeconds / DESCENT_STEP_COUNT / STEP_SECONDS));
  const landing = descendToGround(conditions, from, stepSeconds).at(-1) ?? from;
  const varianceM2 =
    landing.driftVarianceM2 +
    DRIFT_VARIANCE_RATIO * (landing.driftEastM ** 2 + landing.driftNorthM ** 2);
  return {
    ...landing,
    descentStartMin: (from.t - startTime) / MILLIS_PER_MINUTE,
    landingMin: (landing.t - startTime) / MILLIS_PER_MINUTE,
    radiusM: RADIUS_90_PER_SIGMA * Math.sqrt(varianceM2),
  };
}

/**
 * Returns the touchdown for a descent at each minute from `fromMin` to `untilMin`, or at wider
 * intervals past 180 of them. The balloon follows `request.steps`; `request.end` is ignored.
 */
export function* createTouchdownsTask(
  request: Omit<FlightRequest, "end">,
  untilMin: number,
  fromMin = 0
): Task<Touchdown[]> {
  const end = { durationMin: Math.max(0, untilMin), kind: "stopAfter" } as const;
  const { track } = yield* simulateTrack({ ...request, end });
  const pointsPerMinute = 60 / STEP_SECONDS;
  const intervalMin = Math.max(1, Math.ceil((untilMin - fromMin) / MAX_TOUCHDOWN_COUNT));
  const touchdowns: Touchdown[] = [];
  for (let minute = Math.ceil(fromMin); minute <= end.durationMin; minute += intervalMin) {
    touchdowns.push(getTouchdown(request, track[minute * pointsPerMinute], request.start.t));
    yield;
  }
  return touchdowns;
}

/** Returns the descent, interpolated within non-empty `touchdowns`, that ends nearest `target`. */
export function findDescentToTarget(
  touchdowns: readonly Touchdown[],
  target: LatLon
): DescentAdvice {
  const best = findNearestOnPath(touchdowns.map((touchdown) => getOffset(target, touchdown)));
  const before = touchdowns[best.index];
  const after = touchdowns[best.index + 1] ?? before;
  const interpolate = (key: "descentStartMin" | "landingMin" | "radiusM") =>
    before[key] + best.fraction * (after[key] - before[key]);
  return {
    descentStartMin: interpolate("descentStartMin"),
    landingMin: interpolate("landingMin"),
    missM: best.distanceM,
    radiusM: interpolate("radiusM"),
  };
}
