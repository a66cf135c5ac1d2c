import { normalizeBearing, normalizeLongitude, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { containsPosition, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";

const COLUMN_COUNT = 5;
const ROW_COUNT = 10;
/** Up to this many positions in view are drawn one by one. */
const MAX_UNCLUSTERED_COUNT = 20;
/** The size of a marker, as a fraction of the view's width on a small phone. */
const MARKER_WIDTH_FRACTION = 1 / 8;

function getCellIndex(bounds: Bounds, { lat, lon }: LatLon): number {
  const column = Math.floor(
    (COLUMN_COUNT * normalizeBearing(lon - bounds.west)) / getLongitudeSpanDeg(bounds)
  );
  const row = Math.floor((ROW_COUNT * (lat - bounds.south)) / (bounds.north - bounds.south));
  return Math.min(row, ROW_COUNT - 1) * COLUMN_COUNT + Math.min(column, COLUMN_COUNT - 1);
}

/** A cluster is drawn at its first position, which can lie right beside that of the next cell. */
function mergeOverlappingClusters<Position extends LatLon>(
  clusters: Position[][],
  bounds: Bounds
): Position[][] {
  const markerLonDeg = MARKER_WIDTH_FRACTION * getLongitudeSpanDeg(bounds);
  const mergedClusters: Position[][] = [];
  for (const cluster of clusters) {
    const [{ lat, lon }] = cluster;
    const markerLatDeg = markerLonDeg * Math.cos(lat * RADIANS_PER_DEGREE);
    const index = mergedClusters.findIndex(
      ([other]) =>
        Math.abs(other.lat - lat) < markerLatDeg &&
        Math.abs(normalizeLongitude(other.lon - lon)) < markerLonDeg
    );
    if (index < 0) {
      mergedClusters.push(cluster);
    } else {
      mergedClusters[index] = mergedClusters[index].concat(cluster);
    }
  }
  return mergedClusters;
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
  return mergeOverlappingClusters([...cells.values()], bounds);
}
