import type { TimedPosition } from "@/domain/recording/trackPoint";
import { MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { WindLayer } from "@/domain/wind/windLayer";
import {
  addDriftSample,
  type DriftSample,
  MAX_SAMPLE_AGE_MILLIS,
  measureDrift,
} from "./driftSamples";
import { convertToWind } from "./windVector";

/** What a flight has measured of the wind. Its size does not grow with the flight. */
export interface TrackWinds {
  /** The velocity over the last few seconds, which says most about the next minutes. */
  latest: DriftSample | null;
  /** The fixes from which `latest` is measured, oldest first; none after a rejected fix. */
  recentFixes: readonly TimedPosition[];
  /** In ascending altitude; empty until take-off. */
  samples: readonly DriftSample[];
  /** The fix at which the next sample starts. */
  segmentStart: TimedPosition | null;
}

export const EMPTY_TRACK_WINDS: TrackWinds = {
  latest: null,
  recentFixes: [],
  samples: [],
  segmentStart: null,
};

const MIN_FIX_INTERVAL_MILLIS = MILLIS_PER_SECOND;
const LATEST_MILLIS = 10 * MILLIS_PER_SECOND;
const SEGMENT_MILLIS = 20 * MILLIS_PER_SECOND;
const MAX_GAP_MILLIS = 180 * MILLIS_PER_SECOND;

/** A balloon that moves faster than this, sideways or vertically, is not standing on the ground. */
const MIN_DRIFT_MS = 1;
const MIN_VERTICAL_SPEED_MS = 0.5;
/** A fix is a position jump if it leaves the current course by more than both of these allow. */
const MAX_JITTER_M = 40;
const MAX_VELOCITY_CHANGE_MS = 5;
const MAX_COURSE_AGE_MILLIS = 60 * MILLIS_PER_SECOND;

const LAYER_THICKNESS_M = 50;

/** Returns whether a receiver without a new solution reported the last position of a moving balloon. */
function isRepeatedFix(fix: TimedPosition, previous: TimedPosition, latest: DriftSample | null) {
  return (
    fix.lat === previous.lat &&
    fix.lon === previous.lon &&
    latest !== null &&
    Math.hypot(latest.eastMs, latest.northMs) > MIN_DRIFT_MS
  );
}

function isPositionJump(fix: TimedPosition, previous: TimedPosition, latest: DriftSample | null) {
  if (!latest || fix.t - latest.t > MAX_COURSE_AGE_MILLIS) {
    return false;
  }
  const { eastMs, northMs, seconds } = measureDrift(previous, fix);
  const changeMs = Math.hypot(eastMs - latest.eastMs, northMs - latest.northMs);
  return (changeMs - MAX_VELOCITY_CHANGE_MS) * seconds > MAX_JITTER_M;
}

function isAirborne(sample: DriftSample): boolean {
  return (
    sample.verticalSpeedMs > MIN_VERTICAL_SPEED_MS ||
    Math.hypot(sample.eastMs, sample.northMs) > MIN_DRIFT_MS
  );
}

/** Starts measuring anew at `fix`. Samples dated after it came from a wrong clock and are dropped. */
function restartAtFix({ latest, samples }: TrackWinds, fix: TimedPosition): TrackWinds {
  return {
    latest: latest && latest.t < fix.t ? latest : null,
    recentFixes: [fix],
    samples: samples.filter((sample) => sample.t < fix.t),
    segmentStart: fix,
  };
}

/** Returns `winds` updated with `fix`, at a cost that does not grow with the flight's duration. */
export function addTrackFix(winds: TrackWinds, fix: TimedPosition): TrackWinds {
  const previous = winds.recentFixes.at(-1);
  if (!(previous && winds.segmentStart) || Math.abs(fix.t - previous.t) > MAX_GAP_MILLIS) {
    return restartAtFix(winds, fix);
  }
  if (fix.t - previous.t < MIN_FIX_INTERVAL_MILLIS || isRepeatedFix(fix, previous, winds.latest)) {
    return winds;
  }
  if (isPositionJump(fix, previous, winds.latest)) {
    // No sample may span the jump, whether the receiver returns from it or not.
    return { ...winds, recentFixes: [], segmentStart: null };
  }
  const recentFixes = [...winds.recentFixes, fix];
  while (fix.t - recentFixes[1].t >= LATEST_MILLIS) {
    recentFixes.shift();
  }
  const hasLatest = fix.t - recentFixes[0].t >= LATEST_MILLIS;
  const latest = hasLatest ? measureDrift(recentFixes[0], fix) : winds.latest;
  if (fix.t - winds.segmentStart.t < SEGMENT_MILLIS) {
    return { latest, recentFixes, samples: winds.samples, segmentStart: winds.segmentStart };
  }
  const sample = measureDrift(winds.segmentStart, fix);
  const hasTakenOff = winds.samples.length > 0 || isAirborne(sample);
  const samples = hasTakenOff ? addDriftSample(winds.samples, sample) : winds.samples;
  return { latest, recentFixes, samples, segmentStart: fix };
}

/** Rebuilds the winds from a stored track in time order. Only its last six hours count. */
export function createTrackWinds(track: readonly TimedPosition[]): TrackWinds {
  const oldestAt = (track.at(-1)?.t ?? 0) - MAX_SAMPLE_AGE_MILLIS;
  return track.filter((fix) => fix.t >= oldestAt).reduce(addTrackFix, EMPTY_TRACK_WINDS);
}

/** Returns the newest wind of each 50 m layer that was flown, in ascending altitude. */
export function getTrackWindLayers(winds: TrackWinds): WindLayer[] {
  const newestByLayer = new Map<number, DriftSample>();
  for (const sample of winds.samples) {
    const layerIndex = Math.round(sample.altitudeM / LAYER_THICKNESS_M);
    if (sample.t > (newestByLayer.get(layerIndex)?.t ?? Number.NEGATIVE_INFINITY)) {
      newestByLayer.set(layerIndex, sample);
    }
  }
  return [...newestByLayer.values()].map((sample) => ({
    ...convertToWind(sample),
    altitudeM: sample.altitudeM,
    source: "measured",
    validAt: Math.round(sample.t),
  }));
}
