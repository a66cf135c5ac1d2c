import type { LatLon } from "@/domain/geo/position";
import { getOffset } from "@/domain/landing/offset";
import {
  createTouchdownsTask,
  type DescentAdvice,
  findDescentToTarget,
} from "@/domain/landing/touchdowns";
import type { Task } from "@/domain/tasks/task";
import { searchProfiles } from "./profileSearch";
import {
  createSearchSpace,
  getGridValues,
  getLevelProfiles,
  type SolverRequest,
} from "./searchSpace";

/** The pilot is told to change altitude only if that lands this much nearer. */
const MIN_GAIN_M = 50;
const REFINED_PROFILE_COUNT = 3;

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
  const space = {
    ...(yield* createSearchSpace({ ...request, durationMin }, groundM)),
    minDurationMin,
  };
  const profiles = getLevelProfiles(space, getGridValues(minDurationMin, durationMin, 10, 1));
  const aim = getOffset(start, target);
  const { steps } = yield* searchProfiles(space, aim, profiles, REFINED_PROFILE_COUNT);
  const changed = yield* getAdviceAtAltitude(request, steps[0].altitudeM);
  const currentM = Math.min(maxAltitudeM, Math.max(minAltitudeM, start.altM));
  const unchanged = yield* getAdviceAtAltitude(request, currentM);
  return changed.missM + MIN_GAIN_M < unchanged.missM ? changed : unchanged;
}
