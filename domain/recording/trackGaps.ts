import type { EpochMillis } from "@/domain/time/epoch";
import type { TimedPosition } from "./trackPoint";

/** Fixes at least this far apart have a gap between them, in which the path is unknown. */
const MIN_GAP_MILLIS = 60_000;
/** Each gap is a native map line, so only the longest are drawn as gaps. */
const MAX_DRAWN_GAP_COUNT = 50;

export function isGap(previous: { t: EpochMillis }, next: { t: EpochMillis }): boolean {
  return next.t - previous.t >= MIN_GAP_MILLIS;
}

/** Returns the index of each point that starts the track or follows a gap. */
function findSegmentStartIndexes(points: readonly TimedPosition[]): number[] {
  const startIndexes = points.length > 0 ? [0] : [];
  for (let index = 1; index < points.length; index += 1) {
    if (isGap(points[index - 1], points[index])) {
      startIndexes.push(index);
    }
  }
  return startIndexes;
}

/** Returns `startIndexes`, whose first is 0, without those that follow the shortest gaps. */
export function keepLongestGaps(
  points: readonly TimedPosition[],
  startIndexes: readonly number[]
): number[] {
  const getGapMillis = (index: number): number => points[index].t - points[index - 1].t;
  const gapIndexes = startIndexes
    .slice(1)
    .sort((first, second) => getGapMillis(second) - getGapMillis(first))
    .slice(0, MAX_DRAWN_GAP_COUNT);
  return [...startIndexes.slice(0, 1), ...gapIndexes.sort((first, second) => first - second)];
}

/** Returns `startIndexes` updated for the point that was inserted into `points` at `index`. */
export function updateSegmentStartIndexes(
  points: readonly TimedPosition[],
  startIndexes: readonly number[],
  index: number
): number[] {
  return [
    ...startIndexes.filter((startIndex) => startIndex < index),
    ...[index, index + 1].filter(
      (candidate) => candidate === 0 || isGap(points[candidate - 1], points[candidate])
    ),
    ...startIndexes.filter((startIndex) => startIndex > index).map((startIndex) => startIndex + 1),
  ];
}

/**
 * Returns the runs of `points` that have no gap inside them, thinned evenly to about
 * `maxPointCount` points in all. Each run keeps both of its ends.
 */
export function splitAtGaps<Point extends TimedPosition>(
  points: readonly Point[],
  maxPointCount = Number.POSITIVE_INFINITY,
  startIndexes: readonly number[] = findSegmentStartIndexes(points)
): Point[][] {
  const stride = Math.max(1, Math.ceil(points.length / maxPointCount));
  return startIndexes.map((startIndex, segmentIndex) => {
    const lastIndex = (startIndexes[segmentIndex + 1] ?? points.length) - 1;
    const segment: Point[] = [];
    for (let index = startIndex; index < lastIndex; index += stride) {
      segment.push(points[index]);
    }
    segment.push(points[lastIndex]);
    return segment;
  });
}
