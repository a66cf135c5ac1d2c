import type { ConsumableKind } from "./consumableEvent";
import type { SupplyEntry } from "./supplies";

const ROUND_AMOUNTS = [
  1, 2, 3, 5, 10, 15, 20, 30, 50, 100, 150, 200, 300, 500, 1000, 1500, 2000, 3000, 5000,
];
/** Ballast goes by the scoop and the bag, however much is carried. */
const BALLAST_AMOUNTS = [1, 2, 5, 10, 15, 20, 30, 50];
const READING_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];
const PRESET_COUNT = 8;
/** Most of a tank can go between two readings, so its presets reach down to empty. */
const MAX_FUEL_READING_COUNT = 11;
/** The smallest preset of an amount used, as a part of the capacity. */
const MIN_USED_FRACTIONS = { fuel: 0.04, gas: 0.01 };
const MIN_READING_STEP_FRACTION = 0.04;
/** Keeps rounding error from offering the current level as a new one. */
const TOLERANCE = 0.25;

function listUsedAmounts(capacity: number, kind: ConsumableKind): number[] {
  return kind === "ballast"
    ? BALLAST_AMOUNTS
    : ROUND_AMOUNTS.filter((value) => value >= capacity * MIN_USED_FRACTIONS[kind]).slice(
        0,
        PRESET_COUNT
      );
}

function listReadings(remaining: number, capacity: number, kind: ConsumableKind): number[] {
  const count = kind === "fuel" ? MAX_FUEL_READING_COUNT : PRESET_COUNT;
  const minStep = kind === "fuel" ? remaining / (count + 1) : capacity * MIN_READING_STEP_FRACTION;
  const step = READING_STEPS.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep);
  const highest = Math.floor((remaining - TOLERANCE) / step) * step;
  return Array.from({ length: count }, (_, index) => highest - index * step);
}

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
  const values =
    mode === "used" ? listUsedAmounts(capacity, kind) : listReadings(remaining, capacity, kind);
  return values.filter((value) => value > 0 && value <= remaining - TOLERANCE);
}
