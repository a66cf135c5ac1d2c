import type { LatLon } from "@/domain/geo/position";
import { findNearestOnPath, getOffset } from "@/domain/landing/offset";
import {
  createTouchdownsTask,
  type DescentAdvice,
  findDescentToTarget,
} from "@/domain/landing/touchdowns";
import type { Task } from "@/domain/tasks/task";
import { estimateDrift } from "./profileDrift";
import { createSearchSpace, getAltitudes, getGridValues, type SolverRequest } from "./searchSpace";

/** The pilot is told to change altitude only if that lands this much nearer. */
const MIN_GAIN_M = 50;
const ALTITUDE_COUNT = 71;
const DURATION_COUNT = 8;

export interface SteeringRequest extends Omit<SolverRequest, "durationMin"> {
  /** The latest start of the descent. */
  maxMin: number;
  target: LatLon;
}

export interface SteeringAdvice extends DescentAdvice {
  /** The altitude to hold until the descent, MSL. */
  altitudeM: number;
}

function* getAdviceAtAltitude(request: SteeringRequest, altitudeM: number): Task<SteeringAdvice> {
  const steps = [{ altitudeM, fromMin: 0 }];
  const touchdowns = yield* createTouchdownsTask({ ...request, steps }, request.maxMin);
  return { ...findDescentToTarget(touchdowns, request.target), altitudeM };
}

/** Returns the one altitude, and the start of the descent, that land nearest the target. */
export function* createSteeringTask(request: SteeringRequest): Task<SteeringAdvice> {
  const { descentRateMs, maxAltitudeM, maxMin, minAltitudeM, start, target, terrain } = request;
  const groundM =
    terrain?.getElevation(target.lat, target.lon)?.elevationM ?? request.fallbackGroundM;
  const minDurationMin = Math.max(0, start.altM - groundM) / descentRateMs / 60;
  const durationMin = minDurationMin + Math.max(0, maxMin);
  const space = yield* createSearchSpace({ ...request, durationMin }, groundM);
  const durationsMin = getGridValues(minDurationMin, durationMin, DURATION_COUNT, 1);
  const aim = getOffset(start, target);
  const estimateMissM = (altitudeM: number): number => {
    const offsets = durationsMin.map((landingMin) => {
      const drift = estimateDrift(space.model, {
        durationMin: landingMin,
        steps: [{ altitudeM, fromMin: 0 }],
      });
      return { eastM: drift.eastM - aim.eastM, northM: drift.northM - aim.northM };
    });
    return findNearestOnPath(offsets).distanceM;
  };
  const altitudes = getAltitudes(space, ALTITUDE_COUNT);
  const misses: number[] = [];
  for (const altitudeM of altitudes) {
    misses.push(estimateMissM(altitudeM));
    yield;
  }
  const changed = yield* getAdviceAtAltitude(
    request,
    altitudes[misses.indexOf(Math.min(...misses))]
  );
  const currentM = Math.min(maxAltitudeM, Math.max(minAltitudeM, start.altM));
  const unchanged = yield* getAdviceAtAltitude(request, currentM);
  return changed.missM + MIN_GAIN_M < unchanged.missM ? changed : unchanged;
}
