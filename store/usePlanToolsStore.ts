import { type HeightStep, suggestProfile } from "@/domain/solvers/comparison";
import type { HeightLimits } from "@/domain/solvers/solverRequest";
import { createPersistedStore } from "./persistence";

interface PlanToolsState {
  /** The altitude profiles that are compared with the plan's own. */
  alternatives: HeightStep[][];
  limits: HeightLimits;
}

const LOW_PROFILE = suggestProfile([]);

export const usePlanToolsStore = createPersistedStore<PlanToolsState>(
  { name: "planTools", version: 1 },
  () => ({
    alternatives: [LOW_PROFILE, suggestProfile([LOW_PROFILE])],
    limits: { maxHeightM: 1000, minHeightM: 150 },
  })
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
