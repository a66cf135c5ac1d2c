import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";

/**
 * Returns the `positions` that are at least `spacingM` from each earlier one that is kept.
 * `positions` is in descending priority.
 */
export function selectSpacedPositions<Position extends LatLon>(
  positions: readonly Position[],
  spacingM: number
): Position[] {
  const keptPositions: Position[] = [];
  for (const position of positions) {
    if (keptPositions.every((keptPosition) => getDistanceM(keptPosition, position) >= spacingM)) {
      keptPositions.push(position);
    }
  }
  return keptPositions;
}
