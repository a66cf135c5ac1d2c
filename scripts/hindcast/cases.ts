import { normalizeLongitude } from "@/domain/geo/angles";
import type { LatLon } from "@/domain/geo/position";
import { applyOffset, getOffset } from "@/domain/landing/offset";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import { STEP_SECONDS } from "@/domain/simulation/driftStep";
import { type EpochMillis, MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { RecordedFlight } from "./flights";

export const HORIZONS_MIN = [5, 10, 20, 30];
const END_OFFSETS_MIN = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60];
const MIN_FLOWN_MILLIS = 10 * MILLIS_PER_MINUTE;
const MAX_GAP_MILLIS = 2 * MILLIS_PER_MINUTE;
const DEAD_RECKONING_MILLIS = MILLIS_PER_MINUTE;

/** All that the predictor may know: no position after the cutoff. */
export interface HindcastInput {
  cutoffAt: EpochMillis;
  horizonMin: number;
  /** The fixes up to the cutoff. */
  pastTrack: TimedPosition[];
  /** The altitudes flown from the last of those fixes on. */
  steps: AltitudeStep[];
}

export interface HindcastCase extends HindcastInput {
  actual: LatLon;
  dayGroup: string;
  deadReckoning: LatLon;
  fileName: string;
}

/** Returns the index of the last fix at or before `t`, or -1. */
function findFixIndex(track: readonly TimedPosition[], t: EpochMillis): number {
  let low = -1;
  let high = track.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (track[middle].t <= t) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function interpolateTrack(track: readonly TimedPosition[], t: EpochMillis): TimedPosition {
  const index = findFixIndex(track, t);
  const before = track[index];
  const after = track[index + 1] ?? before;
  const fraction = after === before ? 0 : (t - before.t) / (after.t - before.t);
  return {
    altM: before.altM + fraction * (after.altM - before.altM),
    lat: before.lat + fraction * (after.lat - before.lat),
    lon: normalizeLongitude(before.lon + fraction * normalizeLongitude(after.lon - before.lon)),
    t,
  };
}

function hasGap(track: readonly TimedPosition[], fromAt: EpochMillis, toAt: EpochMillis): boolean {
  const isCovered = track.some((fix) => fix.t <= fromAt) && track.some((fix) => fix.t >= toAt);
  return (
    !isCovered ||
    track.some((fix, index) => {
      const next = track[index + 1] ?? fix;
      return next.t - fix.t > MAX_GAP_MILLIS && next.t >= fromAt && fix.t <= toAt;
    })
  );
}

/** Returns steps that make each simulation step end at the altitude really flown. */
function getFlownSteps(track: readonly TimedPosition[], fromAt: EpochMillis, toAt: EpochMillis) {
  const stepMillis = STEP_SECONDS * MILLIS_PER_SECOND;
  return Array.from({ length: Math.ceil((toAt - fromAt) / stepMillis) }, (_, index) => ({
    altitudeM: interpolateTrack(track, Math.min(toAt, fromAt + (index + 1) * stepMillis)).altM,
    fromMin: (index * stepMillis) / MILLIS_PER_MINUTE,
  }));
}

function extrapolateTrack(track: readonly TimedPosition[], fromAt: EpochMillis, toAt: EpochMillis) {
  const current = interpolateTrack(track, fromAt);
  const behind = getOffset(current, interpolateTrack(track, fromAt - DEAD_RECKONING_MILLIS));
  const factor = -(toAt - fromAt) / DEAD_RECKONING_MILLIS;
  return applyOffset(current, { eastM: factor * behind.eastM, northM: factor * behind.northM });
}

/** Returns the cases of `flight` under the protocol in docs/prediction.md. */
export function createCases(flight: RecordedFlight): HindcastCase[] {
  const { dayGroup, fileName, landingAt, launchAt, track } = flight;
  return END_OFFSETS_MIN.flatMap((endOffsetMin) =>
    HORIZONS_MIN.flatMap((horizonMin) => {
      const endAt = landingAt - endOffsetMin * MILLIS_PER_MINUTE;
      const cutoffAt = endAt - horizonMin * MILLIS_PER_MINUTE;
      if (
        cutoffAt - launchAt < MIN_FLOWN_MILLIS ||
        hasGap(track, cutoffAt - DEAD_RECKONING_MILLIS, endAt)
      ) {
        return [];
      }
      const lastIndex = findFixIndex(track, cutoffAt);
      return {
        actual: interpolateTrack(track, endAt),
        cutoffAt,
        dayGroup,
        deadReckoning: extrapolateTrack(track, cutoffAt, endAt),
        fileName,
        horizonMin,
        pastTrack: track.slice(0, lastIndex + 1),
        steps: getFlownSteps(track, track[lastIndex].t, endAt),
      };
    })
  );
}
