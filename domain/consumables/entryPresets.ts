import type { ConsumableKind } from "./consumableEvent";
import type { SupplyEntry } from "./supplies";

const PRESET_COUNT = 7;
const ROUND_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];
const USED_STEP_MULTIPLES = [1, 2, 3, 4, 5, 10, 15];
/** Ballast goes by the scoop and the bag, however much is carried. */
const BALLAST_AMOUNTS = [1, 2, 5, 10, 15, 30, 50];
const STEPS_PER_CAPACITY = { remaining: 20, used: 100 };

/**
 * Returns round values that can be logged with one tap: amounts used in ascending order, or gauge
 * readings in descending order. The amounts are in the unit that the pilot reads.
 */
export function getEntryPresets(
  mode: SupplyEntry["mode"],
  remaining: number,
  capacity: number,
  kind: ConsumableKind
): number[] {
  if (mode === "used" && kind === "ballast") {
    return BALLAST_AMOUNTS.filter((value) => value < remaining);
  }
  const minStep = capacity / STEPS_PER_CAPACITY[mode];
  const step = ROUND_STEPS.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep);
  // Half a step keeps rounding error from offering the current level as a new one.
  const limit = remaining - step / 2;
  if (mode === "used") {
    const unitStep = capacity >= 20 ? Math.max(1, step) : step;
    return USED_STEP_MULTIPLES.map((multiple) => multiple * unitStep).filter(
      (value) => value < limit
    );
  }
  const highest = Math.floor(limit / step) * step;
  return Array.from({ length: PRESET_COUNT }, (_, index) => highest - index * step).filter(
    (value) => value > 0
  );
}
