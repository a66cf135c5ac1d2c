import type { EpochMillis } from "@/domain/time/epoch";
import type { GeoidModel } from "./geoidGrid";
import type { LocationFix } from "./locationFix";
import type { TimedPosition, TrackPoint } from "./trackPoint";
import { findIndexAtTime } from "./trackWindow";

export const MAX_ACCURACY_M = 50;
export const FOREGROUND_INTERVAL_MILLIS = 2000;
export const BACKGROUND_INTERVAL_MILLIS = 5000;
export const MAX_CLOCK_SKEW_MILLIS = 5000;

const JITTER_MILLIS = 500;
const MIN_INTERVAL_FRACTION = 0.75;

/** Returns `fixes` in time order. Those dated in the future keep their intervals and end at `now`. */
export function sortFixes(fixes: readonly LocationFix[], now: EpochMillis): LocationFix[] {
  const skewMillis = Math.max(...fixes.map(({ t }) => t)) - now;
  return fixes
    .map((fix) => (fix.t > now + MAX_CLOCK_SKEW_MILLIS ? { ...fix, t: fix.t - skewMillis } : fix))
    .sort((first, second) => first.t - second.t);
}

/** Receivers can start with a cached fix from another position, which such a `time` identifies. */
export function isBeforeStart(time: EpochMillis, startedAt: EpochMillis): boolean {
  return time < startedAt - MAX_CLOCK_SKEW_MILLIS;
}

function getMslAltitudeM(fix: LocationFix, getGeoidHeightM: GeoidModel): number | null {
  if (fix.altitudeM === null || fix.altitudeDatum === "msl") {
    return fix.altitudeM;
  }
  return fix.altitudeM - getGeoidHeightM(fix.lat, fix.lon);
}

export function isAccurateFix(fix: LocationFix): fix is LocationFix & { accuracyM: number } {
  return fix.accuracyM !== null && fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
}

/** Returns null for a fix that has no altitude, or an accuracy that is unknown or worse than 50 m. */
export function createTrackPoint(
  fix: LocationFix,
  getGeoidHeightM: GeoidModel,
  altitudeOffsetM: number
): TrackPoint | null {
  if (!(isAccurateFix(fix) && Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180)) {
    return null;
  }
  const { accuracyM, headingDeg, lat, lon, speedMs, t } = fix;
  const altitudeM = getMslAltitudeM(fix, getGeoidHeightM);
  if (altitudeM === null || !Number.isFinite(altitudeM)) {
    return null;
  }
  return { accuracyM, altM: altitudeM + altitudeOffsetM, headingDeg, lat, lon, speedMs, t };
}

function isIntervalComplete(from: EpochMillis, to: EpochMillis, intervalMillis: number): boolean {
  // A receiver that reports every 2 s averages 5 s only if a fix can be kept a little early.
  const startsNewInterval = Math.floor(to / intervalMillis) > Math.floor(from / intervalMillis);
  return (
    to - from >= intervalMillis - JITTER_MILLIS ||
    (startsNewInterval && to - from >= intervalMillis * MIN_INTERVAL_FRACTION)
  );
}

/** Returns where a fix at `time` belongs in `track`, or null when a stored fix is too close. */
export function findInsertionIndex(
  track: readonly TimedPosition[],
  time: EpochMillis,
  intervalMillis: number
): number | null {
  const index = findIndexAtTime(track, time) + 1;
  const isClearBefore = index === 0 || isIntervalComplete(track[index - 1].t, time, intervalMillis);
  const isClearAfter =
    index === track.length || isIntervalComplete(time, track[index].t, intervalMillis);
  return isClearBefore && isClearAfter ? index : null;
}
