import { getEllipseOutline } from "@/domain/geo/geodesy";
import type { Bounds } from "@/domain/geo/position";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useSteadyBounds } from "./useSteadyBounds";

const OUTLINE_SEGMENT_COUNT = 8;

/** Frames the balloon and its landing area. */
export function useFlightBounds(): Bounds | null {
  const reading = useRecordingStore((state) => state.reading);
  const landing = useLivePredictionStore((state) => state.landing);
  return useSteadyBounds([
    ...(reading ? [reading] : []),
    ...(landing ? [landing.prediction.landing] : []),
    ...(landing?.assessment
      ? getEllipseOutline(landing.prediction.calibrated.ellipse, OUTLINE_SEGMENT_COUNT)
      : []),
  ]);
}
