import { normalizeLongitude } from "@/domain/geo/angles";
import { getBounds } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import { sampleTrack } from "@/domain/planning/trackSampling";
import { isGap, keepLongestGaps, splitAtGaps } from "@/domain/recording/trackGaps";
import type { TimedPosition, TrackPoint } from "@/domain/recording/trackPoint";
import {
  findIndexAtTime,
  getEndpoints,
  getMeanSpeedMs,
  getWindow,
} from "@/domain/recording/trackWindow";
import { forEachInSteps } from "@/domain/tasks/forEachInSteps";
import type { Task } from "@/domain/tasks/task";
import { type EpochMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";

const MAX_PATH_POINT_COUNT = 1500;
const PROFILE_BUCKET_COUNT = 200;
const INTERVAL_SAMPLE_COUNT = 101;
/** In a sparse track, an interval is a gap only when it is this many times the usual one. */
const GAP_INTERVAL_RATIO = 4;
const POINTS_PER_STEP = 5000;
const SMOOTHING_MILLIS = 15_000;

/** A flown track, prepared for the map, the altitude chart and the scrubber. */
export interface Replay {
  bounds: Bounds;
  durationMillis: number;
  /** The thinned stretches between gaps, for the map. */
  path: TrackPoint[][];
  /** Every point from take-off to touchdown; at least two. */
  points: TrackPoint[];
  /** The stretches between gaps, thinned so that every peak and dip remains. */
  profile: TrackPoint[][];
  /** The index in `points` at which each stretch starts. */
  segmentStartIndexes: number[];
  startedAt: EpochMillis;
}

/** The balloon at one time of a replay. Inside a gap it is the last fix, with unknown speeds. */
export interface ReplayFrame extends TimedPosition {
  groundSpeedMs: number | null;
  isInGap: boolean;
  verticalSpeedMs: number | null;
}

function getIntervalMillis(points: readonly TimedPosition[], index: number): number {
  return points[index].t - points[index - 1].t;
}

function getMedianIntervalMillis(points: readonly TimedPosition[]): number {
  const intervals = sampleTrack(points.slice(1), INTERVAL_SAMPLE_COUNT)
    .map(({ t }) => t - points[Math.max(0, findIndexAtTime(points, t) - 1)].t)
    .sort((first, second) => first - second);
  return intervals[Math.floor((intervals.length - 1) / 2)];
}

function* findSegmentStartIndexes(points: readonly TrackPoint[]): Task<number[]> {
  const minGapMillis = GAP_INTERVAL_RATIO * getMedianIntervalMillis(points);
  const gapIndexes: number[] = [];
  yield* forEachInSteps(
    points,
    (point, index) => {
      if (
        index > 0 &&
        isGap(points[index - 1], point) &&
        getIntervalMillis(points, index) > minGapMillis
      ) {
        gapIndexes.push(index);
      }
    },
    POINTS_PER_STEP
  );
  return keepLongestGaps(points, [0, ...gapIndexes]);
}

/** Returns the ends of `segment`, and the lowest and highest point of every `bucketSize` points. */
function* findAltitudeExtremes(segment: TrackPoint[], bucketSize: number): Task<TrackPoint[]> {
  const { first, last } = getEndpoints(segment);
  const extremes = new Set([first, last]);
  for (let startIndex = 0; startIndex < segment.length; startIndex += bucketSize) {
    let lowest = segment[startIndex];
    let highest = lowest;
    for (const point of segment.slice(startIndex, startIndex + bucketSize)) {
      lowest = point.altM < lowest.altM ? point : lowest;
      highest = point.altM > highest.altM ? point : highest;
    }
    extremes.add(lowest).add(highest);
    yield;
  }
  return [...extremes].sort((earlier, later) => earlier.t - later.t);
}

/** Prepares the part of `track` between the two times. The result is null below two points. */
export function* createReplayTask(
  track: readonly TrackPoint[],
  startedAt: EpochMillis,
  endedAt: EpochMillis
): Task<Replay | null> {
  const points = track.slice(
    findIndexAtTime(track, startedAt - 1) + 1,
    findIndexAtTime(track, endedAt) + 1
  );
  if (points.length < 2) {
    return null;
  }
  const segmentStartIndexes = yield* findSegmentStartIndexes(points);
  const bucketSize = Math.ceil(points.length / PROFILE_BUCKET_COUNT);
  const profile: TrackPoint[][] = [];
  for (const [segmentIndex, startIndex] of segmentStartIndexes.entries()) {
    const segment = points.slice(startIndex, segmentStartIndexes[segmentIndex + 1]);
    profile.push(yield* findAltitudeExtremes(segment, bucketSize));
  }
  const path = splitAtGaps(points, MAX_PATH_POINT_COUNT, segmentStartIndexes);
  return {
    bounds: getBounds(path.flat()),
    durationMillis: getEndpoints(points).last.t - points[0].t,
    path,
    points,
    profile,
    segmentStartIndexes,
    startedAt: points[0].t,
  };
}

/** Returns the frame `elapsedMillis` after the start, interpolated between the fixes around it. */
export function getReplayFrame(replay: Replay, elapsedMillis: number): ReplayFrame {
  const { durationMillis, points, segmentStartIndexes, startedAt } = replay;
  const t = startedAt + Math.max(0, Math.min(durationMillis, elapsedMillis));
  const nextIndex = Math.min(points.length - 1, findIndexAtTime(points, t) + 1);
  const before = points[nextIndex - 1];
  const after = points[nextIndex];
  if (segmentStartIndexes.includes(nextIndex)) {
    const { altM, lat, lon } = t < after.t ? before : after;
    return { altM, groundSpeedMs: null, isInGap: true, lat, lon, t, verticalSpeedMs: null };
  }
  const fraction = (t - before.t) / (after.t - before.t);
  const window = getWindow(points, SMOOTHING_MILLIS, nextIndex);
  const start = window.length > 1 ? window[0] : before;
  return {
    altM: before.altM + fraction * (after.altM - before.altM),
    groundSpeedMs: getMeanSpeedMs(start, after),
    isInGap: false,
    lat: before.lat + fraction * (after.lat - before.lat),
    lon: normalizeLongitude(before.lon + fraction * normalizeLongitude(after.lon - before.lon)),
    t,
    verticalSpeedMs: (after.altM - start.altM) / ((after.t - start.t) / MILLIS_PER_SECOND),
  };
}
