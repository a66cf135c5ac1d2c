import { normalizeBearing } from "@/domain/geo/angles";
import { containsPosition, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";

const COLUMN_COUNT = 5;
const ROW_COUNT = 10;
/** Up to this many positions in view are drawn one by one. */
const MAX_UNCLUSTERED_COUNT = 20;

function getCellIndex(bounds: Bounds, { lat, lon }: LatLon): number {
  const column = Math.floor(
    (COLUMN_COUNT * normalizeBearing(lon - bounds.west)) / getLongitudeSpanDeg(bounds)
  );
  const row = Math.floor((ROW_COUNT * (lat - bounds.south)) / (bounds.north - bounds.south));
  return Math.min(row, ROW_COUNT - 1) * COLUMN_COUNT + Math.min(column, COLUMN_COUNT - 1);
}

/** Groups the positions inside `bounds` into at most 50 clusters, so that the marker count is bounded. */
export function clusterPositions<Position extends LatLon>(
  positions: readonly Position[],
  bounds: Bounds
): Position[][] {
  const visiblePositions = positions.filter((position) => containsPosition(bounds, position));
  if (visiblePositions.length <= MAX_UNCLUSTERED_COUNT) {
    return visiblePositions.map((position) => [position]);
  }
  const cells = new Map<number, Position[]>();
  for (const position of visiblePositions) {
    const cellIndex = getCellIndex(bounds, position);
    const cell = cells.get(cellIndex) ?? [];
    cell.push(position);
    cells.set(cellIndex, cell);
  }
  return [...cells.values()];
}
