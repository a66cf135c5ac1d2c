import type { Task } from "@/domain/tasks/task";
import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import {
  advancePoint,
  approachAltitude,
  createStartPoint,
  descendToGround,
  type SimulatedPoint,
  STEP_SECONDS,
} from "./driftStep";
import { type FlightRequest, getEndMin, validateFlightRequest } from "./flightRequest";

const STEPS_PER_YIELD = 120;
/** A level wind is reused for one minute per 12 h of flight, and for at least one. */
const SECONDS_PER_REUSE_MINUTE = 12 * 3600;
/** The landing elevation depends on the descent and the reverse, so the two are iterated. */
const MAX_DESCENT_ATTEMPTS = 4;
const TOUCHDOWN_TOLERANCE_M = 5;

export interface SimulatedTrack {
  /** The index in `track` at which the final descent starts; the last index if there is none. */
  descentIndex: number;
  /** A point every step from the start to the landing. */
  track: SimulatedPoint[];
}

/** Follows the altitude steps until `request.end` takes effect. */
function* followSteps(request: FlightRequest, stepSeconds: number): Task<SimulatedPoint[]> {
  const steps = [...request.steps].sort((first, second) => first.fromMin - second.fromMin);
  const endSeconds = (getEndMin(request.end) * MILLIS_PER_MINUTE) / MILLIS_PER_SECOND;
  const windReuseMillis =
    Math.max(1, Math.round(endSeconds / SECONDS_PER_REUSE_MINUTE)) * MILLIS_PER_MINUTE;
  let point = createStartPoint(request, request.start);
  const track = [point];
  let targetM = point.altM;
  let stepIndex = 0;
  for (let elapsedSeconds = 0; elapsedSeconds < endSeconds; elapsedSeconds += stepSeconds) {
    const seconds = Math.min(stepSeconds, endSeconds - elapsedSeconds);
    const midpointMin = (elapsedSeconds + seconds / 2) / 60;
    while (stepIndex < steps.length && steps[stepIndex].fromMin <= midpointMin) {
      targetM = steps[stepIndex].altitudeM;
      stepIndex += 1;
    }
    const altM = approachAltitude(request, point.altM, targetM, seconds);
    point = advancePoint(request, point, altM, seconds, windReuseMillis);
    track.push(point);
    if (track.length % STEPS_PER_YIELD === 0) {
      yield;
    }
  }
  return track;
}

/** Flies the end of `cruise` again, below the glide path that reaches `groundM` at its last time. */
function flyGlidePath(request: FlightRequest, cruise: SimulatedPoint[], groundM: number) {
  const lastIndex = cruise.length - 1;
  const getGlidePathM = (index: number) =>
    groundM + (request.descentRateMs * (cruise[lastIndex].t - cruise[index].t)) / MILLIS_PER_SECOND;
  let descentIndex = lastIndex;
  while (descentIndex > 0 && cruise[descentIndex].altM > getGlidePathM(descentIndex)) {
    descentIndex -= 1;
  }
  const descent: SimulatedPoint[] = [];
  let touchdown = cruise[descentIndex];
  for (let index = descentIndex + 1; index <= lastIndex; index += 1) {
    const seconds = (cruise[index].t - touchdown.t) / MILLIS_PER_SECOND;
    touchdown = advancePoint(request, touchdown, getGlidePathM(index), seconds);
    descent.push(touchdown);
  }
  return { descent, descentIndex, touchdown };
}

/** Replaces the end of `cruise` with a descent that touches down at its last time. */
function* landOnTime(request: FlightRequest, cruise: SimulatedPoint[]): Task<SimulatedTrack> {
  let { groundM } = cruise.at(-1) ?? cruise[0];
  let glide = flyGlidePath(request, cruise, groundM);
  for (let attempt = 1; attempt < MAX_DESCENT_ATTEMPTS; attempt += 1) {
    if (Math.abs(glide.touchdown.groundM - groundM) <= TOUCHDOWN_TOLERANCE_M) {
      break;
    }
    yield;
    ({ groundM } = glide.touchdown);
    glide = flyGlidePath(request, cruise, groundM);
  }
  const track = cruise.slice(0, glide.descentIndex + 1).concat(glide.descent);
  track[track.length - 1] = { ...glide.touchdown, altM: glide.touchdown.groundM };
  return { descentIndex: glide.descentIndex, track };
}

/** Integrates `request`. Only a search that verifies its result afterwards passes `stepSeconds`. */
export function* simulateTrack(
  request: FlightRequest,
  stepSeconds = STEP_SECONDS
): Task<SimulatedTrack> {
  validateFlightRequest(request);
  const cruise = yield* followSteps(request, stepSeconds);
  if (request.end.kind === "landAfter") {
    return yield* landOnTime(request, cruise);
  }
  const descentIndex = cruise.length - 1;
  const descent =
    request.end.kind === "descendAfter"
      ? descendToGround(request, cruise[descentIndex], stepSeconds)
      : [];
  return { descentIndex, track: cruise.concat(descent) };
}
