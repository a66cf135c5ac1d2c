import type { HeightStep } from "@/domain/solvers/comparison";
import type { HeightLimits } from "@/domain/solvers/solverRequest";
import { createPersistedStore } from "./persistence";

/** A null value has not been edited, and follows the balloon type and the altitude unit. */
interface PlanToolsState {
  /** The altitude profiles that are compared with the plan's own. */
  alternatives: HeightStep[][] | null;
  limits: HeightLimits | null;
}

export const usePlanToolsStore = createPersistedStore<PlanToolsState>(
  { name: "planTools", version: 1 },
  () => ({ alternatives: null, limits: null })
);

export function setAlternatives(alternatives: HeightStep[][]): void {
  usePlanToolsStore.setState({ alternatives });
}

/** Replaces the profile at `index` of the shown `alternatives`. */
export function setAlternative(
  alternatives: readonly HeightStep[][],
  index: number,
  steps: HeightStep[]
): void {
  setAlternatives(alternatives.map((other, otherIndex) => (otherIndex === index ? steps : other)));
}

/** Moves the other of the shown `limits` along when `minHeightM` passes it. */
export function setMinHeight(limits: HeightLimits, minHeightM: number): void {
  usePlanToolsStore.setState({
    limits: { maxHeightM: Math.max(limits.maxHeightM, minHeightM), minHeightM },
  });
}

/** Moves the other of the shown `limits` along when `maxHeightM` passes it. */
export function setMaxHeight(limits: HeightLimits, maxHeightM: number): void {
  usePlanToolsStore.setState({
    limits: { maxHeightM, minHeightM: Math.min(limits.minHeightM, maxHeightM) },
  });
}
