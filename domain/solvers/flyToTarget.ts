import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { getOffset, type Offset } from "@/domain/landing/offset";
import { createSimulationTask, type SimulatedFlight } from "@/domain/simulation/simulateFlight";
import type { Task } from "@/domain/tasks/task";
import { type AltitudeProfile, estimateDrift } from "./profileDrift";
import { refineProfile, type ScoredProfile, searchProfiles } from "./profileSearch";
import {
  createSearchSpace,
  getAltitudeIncrementM,
  getAltitudes,
  getGridValues,
  getLevelProfiles,
  getTwoStepProfiles,
  type SearchSpace,
  type SolverRequest,
} from "./searchSpace";

/** A simpler profile is kept when it misses by less than this share of the distance. */
const SUFFICIENT_MISS_SHARE = 0.007;
/** A target counts as reached within this share of the distance flown, or within a field's width. */
const REACHED_MISS_SHARE = 0.02;
const REACHED_MISS_M = 150;
const REFINED_PROFILE_COUNT = 4;
/** A miss between these shares of the distance can be a local minimum, and gets a wider search. */
const MIN_NEAR_MISS_SHARE = 0.015;
const MAX_NEAR_MISS_SHARE = 0.06;
const WIDE_REFINED_PROFILE_COUNT = 32;
const MAX_SIMULATION_COUNT = 4;
const MAX_TERRAIN_RETRY_COUNT = 2;
const TERRAIN_CLEARANCE_M = 100;

export interface TargetSolution extends AltitudeProfile {
  /** The simulation of `steps` with a touchdown after `durationMin`. */
  flight: SimulatedFlight;
  isReachable: boolean;
  /** From `flight.landing` to the target. */
  missM: number;
}

/** Returns `profile` with one more step, at each of a few times and altitudes. */
function getExtendedProfiles(space: SearchSpace, { durationMin, steps }: AltitudeProfile) {
  const altitudes = getAltitudes(space, 8);
  return getGridValues(0, durationMin, 9, 1)
    .filter((fromMin) => fromMin < durationMin && steps.every((step) => step.fromMin !== fromMin))
    .flatMap((fromMin) =>
      altitudes.map((altitudeM) => ({
        durationMin,
        steps: [...steps, { altitudeM, fromMin }].sort((one, other) => one.fromMin - other.fromMin),
      }))
    );
}

/** Tries ever less simple profiles, first at the planned duration, until one is close enough. */
function* findProfile(space: SearchSpace, aim: Offset, refinedCount: number) {
  const { maxDurationMin, minDurationMin } = space;
  const fullDuration = { ...space, minDurationMin: maxDurationMin };
  const durationsMin = getGridValues(minDurationMin, maxDurationMin, 8, 1);
  const sufficientMissM = SUFFICIENT_MISS_SHARE * Math.hypot(aim.eastM, aim.northM);
  const stages: [SearchSpace, (best: AltitudeProfile) => AltitudeProfile[]][] = [
    [fullDuration, () => getTwoStepProfiles(space, maxDurationMin)],
    [space, () => getLevelProfiles(space, durationsMin)],
    [space, ({ durationMin }) => getTwoStepProfiles(space, durationMin)],
    [space, (profile) => getExtendedProfiles(space, profile)],
    [space, (profile) => getExtendedProfiles(space, profile)],
  ];
  const levelProfiles = getLevelProfiles(space, [maxDurationMin]);
  let best: ScoredProfile = yield* searchProfiles(fullDuration, aim, levelProfiles, 1);
  let bestSpace = fullDuration;
  for (const [stageSpace, getProfiles] of stages) {
    if (best.missM <= sufficientMissM) {
      break;
    }
    const profiles = [best, ...getProfiles(best)];
    const found = yield* searchProfiles(stageSpace, aim, profiles, refinedCount);
    // One more step or an earlier landing has to gain more than the search's own tolerance.
    if (found.missM <= sufficientMissM || found.missM < best.missM - sufficientMissM / 2) {
      best = found;
      bestSpace = stageSpace;
    }
  }
  return { profile: best, profileSpace: bestSpace };
}

function* simulateProfile(
  request: SolverRequest,
  target: LatLon,
  { durationMin, steps }: AltitudeProfile
): Task<TargetSolution> {
  const end = { durationMin, kind: "landAfter" } as const;
  const flight = yield* createSimulationTask({ ...request, end, steps });
  const missM = getDistanceM(flight.landing, target);
  const isReachable = missM <= Math.max(REACHED_MISS_M, REACHED_MISS_SHARE * flight.distanceM);
  return { durationMin, flight, isReachable, missM, steps };
}

/** Searches on estimated drifts, and shifts the aim by what each simulation shows them to be off. */
function* searchSolution(
  request: SolverRequest,
  target: LatLon,
  space: SearchSpace,
  refinedCount: number
): Task<TargetSolution> {
  const { profile, profileSpace } = yield* findProfile(
    space,
    getOffset(request.start, target),
    refinedCount
  );
  let solution = yield* simulateProfile(request, target, profile);
  let best = solution;
  for (let count = 1; count < MAX_SIMULATION_COUNT; count += 1) {
    if (best.missM <= SUFFICIENT_MISS_SHARE * best.flight.distanceM) {
      break;
    }
    const drift = estimateDrift(space.model, solution);
    const error = getOffset(solution.flight.landing, target);
    const aim = { eastM: drift.eastM + error.eastM, northM: drift.northM + error.northM };
    const refined = yield* refineProfile(profileSpace, aim, solution);
    const isStuck = refined.missM > SUFFICIENT_MISS_SHARE * best.flight.distanceM && count === 1;
    const corrected = isStuck ? (yield* findProfile(space, aim, refinedCount)).profile : refined;
    solution = yield* simulateProfile(request, target, corrected);
    best = solution.missM < best.missM ? solution : best;
  }
  return best;
}

function* solveWithinLimits(request: SolverRequest, target: LatLon): Task<TargetSolution> {
  const targetGround = request.terrain?.getElevation(target.lat, target.lon);
  const space = yield* createSearchSpace(
    request,
    targetGround?.elevationM ?? request.fallbackGroundM
  );
  const solution = yield* searchSolution(request, target, space, REFINED_PROFILE_COUNT);
  const missShare = solution.missM / solution.flight.distanceM;
  if (!(missShare > MIN_NEAR_MISS_SHARE && missShare < MAX_NEAR_MISS_SHARE)) {
    return solution;
  }
  const widerSolution = yield* searchSolution(request, target, space, WIDE_REFINED_PROFILE_COUNT);
  return widerSolution.missM < solution.missM ? widerSolution : solution;
}

/** Returns the highest ground that the cruise of `flight` runs into, or null if it stays clear. */
function findObstructionM({ descentIndex, track, warnings }: SimulatedFlight): number | null {
  if (!warnings.some((warning) => warning.kind === "belowTerrain")) {
    return null;
  }
  const contacts = track.slice(0, descentIndex + 1).filter((point) => point.groundM > point.altM);
  return contacts.length > 0
    ? contacts.reduce((top, point) => Math.max(top, point.groundM), contacts[0].groundM)
    : null;
}

/**
 * Returns the altitude steps that land nearest `target` within the request's limits. If they run
 * into terrain, it solves again above that terrain, as far as the upper limit allows.
 */
export function* createTargetTask(request: SolverRequest, target: LatLon): Task<TargetSolution> {
  const incrementM = getAltitudeIncrementM(request);
  let { minAltitudeM } = request;
  let solution = yield* solveWithinLimits(request, target);
  for (let count = 0; count < MAX_TERRAIN_RETRY_COUNT; count += 1) {
    const obstructionM = findObstructionM(solution.flight) ?? Number.NEGATIVE_INFINITY;
    const incrementCount = Math.ceil(
      (obstructionM + TERRAIN_CLEARANCE_M - minAltitudeM) / incrementM
    );
    const clearAltitudeM = Math.min(
      request.maxAltitudeM,
      minAltitudeM + incrementCount * incrementM
    );
    if (clearAltitudeM <= minAltitudeM) {
      break;
    }
    minAltitudeM = clearAltitudeM;
    solution = yield* solveWithinLimits({ ...request, minAltitudeM }, target);
  }
  return solution;
}
