import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";

/** With the plan itself, that makes four profiles. */
export const MAX_ALTERNATIVE_COUNT = 3;

/** An altitude step measured from the launch point, so that it moves with it. */
export interface HeightStep {
  fromMin: number;
  heightM: number;
}

export function convertToHeightSteps(
  steps: readonly AltitudeStep[],
  plan: FlightPlan
): HeightStep[] {
  return steps.map(({ altitudeM, fromMin }) => ({
    fromMin,
    heightM: altitudeM - plan.launch.elevationM,
  }));
}

/** Returns `plan` flown with `steps`, without those that start after its landing. */
export function applyHeightSteps(plan: FlightPlan, steps: readonly HeightStep[]): FlightPlan {
  const altitudeSteps = steps
    .filter(({ fromMin }) => fromMin < plan.durationMin)
    .map(({ fromMin, heightM }) => ({ altitudeM: plan.launch.elevationM + heightM, fromMin }));
  return { ...plan, altitudeSteps };
}

/** Returns a level profile at the first of `heightsM` that none of `profiles` holds throughout. */
export function suggestProfile(
  profiles: readonly HeightStep[][],
  heightsM: readonly number[]
): HeightStep[] {
  const heightM = heightsM.find((candidateM) =>
    profiles.every(
      (steps) => steps.length > 1 || Math.round(steps[0].heightM) !== Math.round(candidateM)
    )
  );
  return [{ fromMin: 0, heightM: heightM ?? heightsM[0] }];
}
