import { getDistanceM } from "@/domain/geo/geodesy";
import { type EpochMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { isGap } from "./trackGaps";
import type { TimedPosition } from "./trackPoint";

/** Returns the index of the last point at or before `time`, or -1. `points` is in time order. */
export function findIndexAtTime(points: readonly TimedPosition[], time: EpochMillis): number {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (points[middleIndex].t <= time) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex - 1;
}

/**
 * Returns the shortest run of points that ends at `endIndex` and spans `durationMillis`.
 * The run is shorter when the track's start or a gap comes first.
 */
export function getWindow<Point extends TimedPosition>(
  points: readonly Point[],
  durationMillis: number,
  endIndex = points.length - 1
): Point[] {
  let startIndex = endIndex;
  while (
    startIndex > 0 &&
    points[endIndex].t - points[startIndex].t < durationMillis &&
    !isGap(points[startIndex - 1], points[startIndex])
  ) {
    startIndex -= 1;
  }
  return points.slice(startIndex, endIndex + 1);
}

/** Returns the first and the last of the non-empty `points`. */
export function getEndpoints<Point>(points: readonly Point[]): { first: Point; last: Point } {
  return { first: points[0], last: points.at(-1) ?? points[0] };
}

export function getSpanMillis(points: readonly TimedPosition[]): number {
  const { first, last } = getEndpoints(points);
  return last.t - first.t;
}

/** Returns the straight-line speed over the ground. `to` must be later than `from`. */
export function getMeanSpeedMs(from: TimedPosition, to: TimedPosition): number {
  return getDistanceM(from, to) / ((to.t - from.t) / MILLIS_PER_SECOND);
}
