import type { Offset } from "@/domain/landing/offset";
import type { Task } from "@/domain/tasks/task";
import { type AltitudeProfile, estimateDrift } from "./profileDrift";
import type { SearchSpace } from "./searchSpace";

const PROFILES_PER_YIELD = 50;
/** Moves start at this share of each range, and halve whenever none of them helps. */
const INITIAL_MOVE_SHARE = 1 / 8;
const MAX_SWEEP_COUNT = 30;

export interface ScoredProfile extends AltitudeProfile {
  missM: number;
}

function scoreProfile(space: SearchSpace, aim: Offset, profile: AltitudeProfile): ScoredProfile {
  const { eastM, northM } = estimateDrift(space.model, profile);
  const missM = Math.hypot(eastM - aim.eastM, northM - aim.northM);
  return { durationMin: profile.durationMin, missM, steps: profile.steps };
}

/** Returns `profiles` with their estimated distance from `aim`, nearest first. */
function* rankProfiles(
  space: SearchSpace,
  aim: Offset,
  profiles: readonly AltitudeProfile[]
): Task<ScoredProfile[]> {
  const scored: ScoredProfile[] = [];
  for (const profile of profiles) {
    scored.push(scoreProfile(space, aim, profile));
    if (scored.length % PROFILES_PER_YIELD === 0) {
      yield;
    }
  }
  return scored.sort((first, second) => first.missM - second.missM);
}

function isFeasible(space: SearchSpace, { durationMin, steps }: AltitudeProfile): boolean {
  return (
    durationMin >= space.minDurationMin &&
    steps.every((step, index) => step.fromMin < (steps[index + 1]?.fromMin ?? durationMin))
  );
}

/** Returns the feasible profiles that differ from `profile` in one value. */
function getNeighbors(
  space: SearchSpace,
  { durationMin, steps }: AltitudeProfile,
  moveM: number,
  moveMin: number
): AltitudeProfile[] {
  const neighbors: AltitudeProfile[] = [];
  const addStepChange = (index: number, altitudeM: number, fromMin: number) => {
    const changedSteps = [...steps];
    changedSteps[index] = { altitudeM, fromMin };
    neighbors.push({ durationMin, steps: changedSteps });
  };
  for (const [index, { altitudeM, fromMin }] of steps.entries()) {
    addStepChange(index, Math.min(space.maxAltitudeM, altitudeM + moveM), fromMin);
    addStepChange(index, Math.max(space.minAltitudeM, altitudeM - moveM), fromMin);
    if (index > 0) {
      addStepChange(index, altitudeM, fromMin + moveMin);
      addStepChange(index, altitudeM, fromMin - moveMin);
    }
  }
  if (space.minDurationMin < space.maxDurationMin) {
    neighbors.push(
      { durationMin: Math.min(space.maxDurationMin, durationMin + moveMin), steps },
      { durationMin: durationMin - moveMin, steps }
    );
  }
  return neighbors.filter((neighbor) => isFeasible(space, neighbor));
}

/** Returns the profiles that move one start and one altitude together, which follows a diagonal valley of the miss. */
function getDiagonalNeighbors(
  space: SearchSpace,
  profile: AltitudeProfile,
  moveM: number,
  moveMin: number
): AltitudeProfile[] {
  const hasSameStarts = (one: AltitudeProfile, other: AltitudeProfile): boolean =>
    one.durationMin === other.durationMin &&
    one.steps.every((step, index) => step.fromMin === other.steps[index].fromMin);
  return getNeighbors(space, profile, moveM, moveMin)
    .filter((shifted) => !hasSameStarts(shifted, profile))
    .flatMap((shifted) =>
      getNeighbors(space, shifted, moveM, moveMin).filter((neighbor) =>
        hasSameStarts(neighbor, shifted)
      )
    );
}

/** Moves `profile` toward `aim` by pattern search, in whole minutes and altitude increments. */
export function* refineProfile(
  space: SearchSpace,
  aim: Offset,
  profile: AltitudeProfile
): Task<ScoredProfile> {
  const incrementCount = (space.maxAltitudeM - space.minAltitudeM) / space.altitudeIncrementM;
  let best = scoreProfile(space, aim, profile);
  let moveShare = INITIAL_MOVE_SHARE;
  for (let sweep = 0; sweep < MAX_SWEEP_COUNT; sweep += 1) {
    const moveM = space.altitudeIncrementM * Math.max(1, Math.round(moveShare * incrementCount));
    const moveMin = Math.max(1, Math.round(moveShare * space.maxDurationMin));
    let [nearest] = yield* rankProfiles(space, aim, getNeighbors(space, best, moveM, moveMin));
    if (moveMin === 1 && nearest && nearest.missM >= best.missM) {
      [nearest] = yield* rankProfiles(
        space,
        aim,
        getDiagonalNeighbors(space, best, moveM, moveMin)
      );
    }
    if (nearest && nearest.missM < best.missM) {
      best = nearest;
    } else if (moveM === space.altitudeIncrementM && moveMin === 1) {
      break;
    } else {
      moveShare /= 2;
    }
    yield;
  }
  return best;
}

/** Refines the `count` most promising of the non-empty `profiles`, and returns the best result. */
export function* searchProfiles(
  space: SearchSpace,
  aim: Offset,
  profiles: readonly AltitudeProfile[],
  count: number
): Task<ScoredProfile> {
  const ranked = yield* rankProfiles(space, aim, profiles);
  let [best] = ranked;
  for (const profile of ranked.slice(0, count)) {
    const refined = yield* refineProfile(space, aim, profile);
    best = refined.missM < best.missM ? refined : best;
  }
  return best;
}
