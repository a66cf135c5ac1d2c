import type { TimedPosition } from "@/domain/recording/trackPoint";
import { findIndexAtTime } from "@/domain/recording/trackWindow";

/** Returns `track` with `points`, in time order and with one point for each timestamp. */
export function mergeTrack(
  track: readonly TimedPosition[],
  points: readonly TimedPosition[]
): TimedPosition[] {
  // Only the part from the earliest new point onward has to be sorted.
  const earliestTime = points.reduce(
    (earliest, { t }) => Math.min(earliest, t),
    Number.POSITIVE_INFINITY
  );
  const keptCount = findIndexAtTime(track, earliestTime - 1) + 1;
  const pointsByTime = new Map(
    [...track.slice(keptCount), ...points].map((point) => [point.t, point])
  );
  return track
    .slice(0, keptCount)
    .concat([...pointsByTime.values()].sort((first, second) => first.t - second.t));
}
