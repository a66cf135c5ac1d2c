import { useState } from "react";
import { containsPosition, expandBounds, getBounds } from "@/domain/geo/bounds";
import { getDistanceM, getEllipseOutline } from "@/domain/geo/geodesy";
import type { Bounds } from "@/domain/geo/position";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";

const MIN_MARGIN_M = 700;
const MARGIN_FRACTION = 0.15;
/** The camera closes in again once the area of interest is this much smaller than its frame. */
const MAX_FRAME_RATIO = 2;
const OUTLINE_SEGMENT_COUNT = 8;

function getDiagonalM({ east, north, south, west }: Bounds): number {
  return getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

/** Frames the balloon and its landing area. The frame holds still until one of them leaves it. */
export function useFlightBounds(): Bounds | null {
  const reading = useRecordingStore((state) => state.reading);
  const landing = useLivePredictionStore((state) => state.landing);
  const [frame, setFrame] = useState<Bounds | null>(null);
  if (!reading) {
    return null;
  }
  const points = [
    reading,
    ...(landing ? [landing.prediction.landing] : []),
    ...(landing?.assessment
      ? getEllipseOutline(landing.prediction.calibrated.ellipse, OUTLINE_SEGMENT_COUNT)
      : []),
  ];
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
