import { DEFAULT_HEIGHTS_M } from "@/domain/planning/defaultHeights";
import { type HeightStep, suggestProfile } from "@/domain/solvers/comparison";
import type { HeightLimits } from "@/domain/solvers/solverRequest";
import type { AltitudeUnit } from "@/domain/units/units";
import { createPersistedStore } from "./persistence";

interface PlanToolsState {
  /** The altitude profiles that are compared with the plan's own. */
  alternatives: HeightStep[][];
  limits: HeightLimits;
}

export function createPlanToolDefaults(unit: AltitudeUnit): PlanToolsState {
  const { solverMax, solverMin } = DEFAULT_HEIGHTS_M[unit];
  const lowProfile = suggestProfile([], unit);
  return {
    alternatives: [lowProfile, suggestProfile([lowProfile], unit)],
    limits: { maxHeightM: solverMax, minHeightM: solverMin },
  };
}

export const usePlanToolsStore = createPersistedStore<PlanToolsState>(
  { name: "planTools", version: 1 },
  () => createPlanToolDefaults("m")
);

/** Replaces the alternative at `index`, or appends one at the index after the last. */
export function setAlternative(index: number, steps: HeightStep[]): void {
  usePlanToolsStore.setState(({ alternatives }) => ({
    alternatives: [...alternatives.slice(0, index), steps, ...alternatives.slice(index + 1)],
  }));
}

export function setAlternatives(alternatives: HeightStep[][]): void {
  usePlanToolsStore.setState({ alternatives });
}

/** Moves the other limit along when `minHeightM` passes it. */
export function setMinHeight(minHeightM: number): void {
  usePlanToolsStore.setState(({ limits }) => ({
    limits: { maxHeightM: Math.max(limits.maxHeightM, minHeightM), minHeightM },
  }));
}

/** Moves the other limit along when `maxHeightM` passes it. */
export function setMaxHeight(maxHeightM: number): void {
  usePlanToolsStore.setState(({ limits }) => ({
    limits: { maxHeightM, minHeightM: Math.min(limits.minHeightM, maxHeightM) },
  }));
}
