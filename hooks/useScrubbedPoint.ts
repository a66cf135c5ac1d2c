import { usePlanScrubberStore } from "@/store/usePlanScrubberStore";

/** Returns the point of a non-empty, evenly spaced `track` that the time scrubber is on. */
export function useScrubbedPoint<Point>(track: readonly Point[]): Point {
  const progress = usePlanScrubberStore((state) => state.progress);
  return track[Math.round(progress * (track.length - 1))];
}
