import type { TimedPosition } from "@/domain/recording/trackPoint";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";

const MARK_INTERVALS_MIN = [5, 10, 15, 30, 60, 120, 180, 360, 720, 1440];
const MAX_MARK_INTERVAL_COUNT = 4;

/** Returns at most `maxCount` evenly spaced points of `track`, its ends included. */
export function sampleTrack<Point>(track: readonly Point[], maxCount: number): Point[] {
  const count = Math.min(track.length, maxCount);
  const stride = (track.length - 1) / Math.max(1, count - 1);
  const points: Point[] = [];
  for (let index = 0; index < count; index += 1) {
    points.push(track[Math.round(index * stride)]);
  }
  return points;
}

/** Returns the point nearest to `time` in a non-empty track whose points are evenly spaced in time. */
export function getPointAtTime<Point extends TimedPosition>(
  track: readonly Point[],
  time: EpochMillis
): Point {
  const lastIndex = track.length - 1;
  const fraction = (time - track[0].t) / Math.max(1, track[lastIndex].t - track[0].t);
  return track[Math.round(Math.max(0, Math.min(1, fraction)) * lastIndex)];
}

export function getElapsedMin(track: readonly TimedPosition[], point: TimedPosition): number {
  return (point.t - track[0].t) / MILLIS_PER_MINUTE;
}

/** Returns round minutes between the start and the end of a flight, leaving out one close to the end. */
export function listMarkMinutes(durationMin: number): number[] {
  const intervalMin =
    MARK_INTERVALS_MIN.find(
      (interval) => Math.round(durationMin / interval) <= MAX_MARK_INTERVAL_COUNT
    ) ?? durationMin;
  const markCount = Math.max(0, Math.round(durationMin / intervalMin) - 1);
  return Array.from({ length: markCount }, (_, index) => (index + 1) * intervalMin);
}
