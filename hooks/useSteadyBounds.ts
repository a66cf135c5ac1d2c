import { useState } from "react";
import { containsPosition, expandBounds, getBounds } from "@/domain/geo/bounds";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { Bounds, LatLon } from "@/domain/geo/position";

const MIN_MARGIN_M = 700;
const MARGIN_FRACTION = 0.15;
/** The camera closes in again once the area of interest is this much smaller than its frame. */
const MAX_FRAME_RATIO = 2;

function getDiagonalM({ east, north, south, west }: Bounds): number {
  return getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

/** Frames moving `points`. The frame holds still until one of them leaves it. */
export function useSteadyBounds(points: readonly LatLon[]): Bounds | null {
  const [frame, setFrame] = useState<Bounds | null>(null);
  if (points.length === 0) {
    return null;
  }
  const tightBounds = getBounds(points);
  const bounds = expandBounds(
    tightBounds,
    Math.max(MIN_MARGIN_M, MARGIN_FRACTION * getDiagonalM(tightBounds))
  );
  if (
    frame &&
    points.every((point) => containsPosition(frame, point)) &&
    getDiagonalM(frame) <= MAX_FRAME_RATIO * getDiagonalM(bounds)
  ) {
    return frame;
  }
  setFrame(bounds);
  return bounds;
}
