import type { LatLon } from "@/domain/geo/position";
import { getScreenPoint, type Viewport } from "@/domain/maps/viewport";

const MAX_POINT_COUNT = 120;

/** Returns an even sample of `positions` that keeps both ends. */
export function samplePositions(positions: readonly LatLon[]): readonly LatLon[] {
  if (positions.length <= MAX_POINT_COUNT) {
    return positions;
  }
  const step = (positions.length - 1) / (MAX_POINT_COUNT - 1);
  return Array.from({ length: MAX_POINT_COUNT }, (_, index) => positions[Math.round(index * step)]);
}

/** Returns the `points` attribute of an SVG polyline or polygon. */
export function getSvgPoints(viewport: Viewport, positions: readonly LatLon[]): string {
  return positions
    .map((position) => getScreenPoint(viewport, position))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(" ");
}
