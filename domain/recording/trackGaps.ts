import type { TimedPosition } from "./trackPoint";

/** Fixes further apart than this have a gap between them, in which the path is unknown. */
export const MAX_FIX_INTERVAL_MILLIS = 45_000;

export function isGap(previous: TimedPosition, next: TimedPosition): boolean {
  return next.t - previous.t > MAX_FIX_INTERVAL_MILLIS;
}

/** Returns the runs of `points` that have no gap inside them. */
export function splitAtGaps<Point extends TimedPosition>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index += 1) {
    if (index === points.length || isGap(points[index - 1], points[index])) {
      segments.push(points.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}
