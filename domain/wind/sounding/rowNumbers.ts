import { parseDecimal } from "@/domain/units/parseDecimal";
import type { SoundingRow } from "./soundingTable";

const COMPASS_POINTS = "n nne ne ene e ese se sse s ssw sw wsw w wnw nw nnw".split(" ");
const THREE_DECIMALS = /\d[.,]\d{3}$/;
/** No sounding reaches this height in either unit, so a greater value has no digit group. */
const MAX_GROUPED_HEIGHT = 99_999;

function readNumber(cell: string, isGrouped: boolean): number {
  const result = parseDecimal(cell);
  if (result.kind === "ambiguous") {
    return isGrouped ? result.asGrouped : result.asDecimal;
  }
  return result.kind === "number" ? result.value : Number.NaN;
}

/**
 * Returns whether a height such as "1,500" has a digit group. It has, unless the table shows
 * elsewhere that it is written with three decimals.
 */
export function hasGroupedHeights(rows: readonly SoundingRow[]): boolean {
  return !rows.some(
    ({ direction, height, speed }) =>
      THREE_DECIMALS.test(direction) ||
      THREE_DECIMALS.test(speed) ||
      (THREE_DECIMALS.test(height) &&
        (parseDecimal(height).kind !== "ambiguous" ||
          readNumber(height, true) > MAX_GROUPED_HEIGHT))
  );
}

/** Returns the numbers of `row` in the units it was written in, with NaN for an unreadable one. */
export function readRowNumbers(row: SoundingRow, isHeightGrouped: boolean) {
  const speed = row.speed === "calm" ? 0 : readNumber(row.speed, false);
  const compassIndex = COMPASS_POINTS.indexOf(row.direction);
  const direction =
    compassIndex >= 0
      ? (compassIndex * 360) / COMPASS_POINTS.length
      : readNumber(row.direction, false);
  return {
    // Calm air has no direction, so that cell may be blank or hold a word.
    direction: speed === 0 && Number.isNaN(direction) ? 0 : direction,
    height: readNumber(row.height, isHeightGrouped && row.stated.altitudeUnit !== "km"),
    speed,
  };
}
