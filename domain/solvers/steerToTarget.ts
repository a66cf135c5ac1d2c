import type { LatLon } from "@/domain/geo/position";
import {
  createTouchdownsTask,
  type DescentAdvice,
  findDescentToTarget,
} from "@/domain/landing/touchdowns";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { FlightConditions } from "@/domain/simulation/flightRequest";
import type { Task } from "@/domain/tasks/task";

export interface SteeringRequest extends FlightConditions {
  maxAltitudeM: number;
  /** The latest start of the descent. */
  maxMin: number;
  minAltitudeM: number;
  start: TimedPosition;
  target: LatLon;
}

export interface SteeringAdvice extends DescentAdvice {
  /** The altitude to hold until the descent, MSL. */
  altitudeM: number;
}

/** Returns the one altitude, and the start of the descent, that land nearest the target. */
export function* createSteeringTask(request: SteeringRequest): Task<SteeringAdvice> {
  const { maxAltitudeM, maxMin, minAltitudeM, start, target } = request;
  let best: SteeringAdvice | null = null;
  for (let index = 0; index <= 8; index += 1) {
    const altitudeM = minAltitudeM + ((maxAltitudeM - minAltitudeM) * index) / 8;
    const steps = [{ altitudeM, fromMin: 0 }];
    const touchdowns = yield* createTouchdownsTask({ ...request, steps }, maxMin);
    const advice = { ...findDescentToTarget(touchdowns, target), altitudeM };
    best = best && best.missM <= advice.missM ? best : advice;
  }
  return best ?? { altitudeM: start.altM, descentStartMin: 0, landingMin: 0, missM: 0, radiusM: 0 };
}
