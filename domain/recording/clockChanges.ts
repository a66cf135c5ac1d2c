/**
 * A flight is dated by the phone's clock, which every countdown and age is measured against. When
 * that clock is changed, the whole flight moves with it, so that its intervals stay true.
 * A receiver dates its fixes either by the phone's clock, as on iOS, or by GPS time.
 */
import { getDistanceM } from "@/domain/geo/geodesy";
import { type EpochMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { FOREGROUND_INTERVAL_MILLIS, isAccurateFix, MAX_CLOCK_SKEW_MILLIS } from "./fixFilter";
import type { LocationFix } from "./locationFix";
import { isGap } from "./trackGaps";
import type { TrackPoint } from "./trackPoint";
import { getEndpoints } from "./trackWindow";

/** How far the phone's clock was ahead of the fix dated `t` when that fix arrived. */
export interface ClockLag {
  lagMillis: number;
  t: EpochMillis;
}

export interface ClockContext {
  /** A change of the phone's clock that the monotonic clock shows and the flight lacks, or 0. */
  clockJumpMillis: number;
  isAirborne: boolean;
  /** The newest stored fix. */
  lastPoint: TrackPoint | undefined;
  /** The phone's time when the fixes arrived. */
  now: EpochMillis;
  startedAt: EpochMillis;
  unconfirmedLag: ClockLag | null;
}

export interface ClockChange {
  /** To add to the times of these fixes and of all later ones. */
  fixShiftMillis: number;
  /** To add to every time that the flight has so far. */
  flightShiftMillis: number;
  unconfirmedLag: ClockLag | null;
}

const NO_CHANGE: ClockChange = { fixShiftMillis: 0, flightShiftMillis: 0, unconfirmedLag: null };
/** A wrong clock lags by the same amount at every fix. Late deliveries vary by more than this. */
const MAX_LAG_VARIATION_MILLIS = 2000;
const MIN_DRIFT_SPEED_MS = 1;
/** The limits of the drift between two fixes that follow each other without a gap. */
const MIN_DRIFT_MILLIS = 500;
const MAX_DRIFT_MILLIS = 15_000;

/** Splits `fixes`, in delivery order, wherever their time runs backwards or has a gap. */
export function splitAtTimeJumps(fixes: readonly LocationFix[]): LocationFix[][] {
  const runs: LocationFix[][] = [];
  for (const [index, fix] of fixes.entries()) {
    if (index === 0 || fix.t < fixes[index - 1].t || isGap(fixes[index - 1], fix)) {
      runs.push([]);
    }
    runs.at(-1)?.push(fix);
  }
  return runs;
}

/** Returns whether `fixes` lie in the future although the phone's clock was not set back. */
export function isMisdated(fixes: readonly LocationFix[], context: ClockContext) {
  const { clockJumpMillis, lastPoint, now } = context;
  const { first, last } = getEndpoints(fixes);
  const followsTrack =
    lastPoint && (now < lastPoint.t - MAX_CLOCK_SKEW_MILLIS || !isGap(lastPoint, first));
  return last.t > Math.max(now, now - clockJumpMillis) + MAX_CLOCK_SKEW_MILLIS && !followsTrack;
}

/** Returns the part of the gap before `fix` that a drifting balloon cannot have spent, or 0. */
function measureForwardJumpMillis(lastPoint: TrackPoint, fix: LocationFix): number {
  const speedMs = Math.min(lastPoint.speedMs ?? 0, fix.speedMs ?? 0);
  if (!(isGap(lastPoint, fix) && isAccurateFix(fix)) || speedMs < MIN_DRIFT_SPEED_MS) {
    return 0;
  }
  const driftMillis = Math.round((getDistanceM(lastPoint, fix) / speedMs) * MILLIS_PER_SECOND);
  return driftMillis >= MIN_DRIFT_MILLIS && driftMillis <= MAX_DRIFT_MILLIS
    ? fix.t - lastPoint.t - Math.max(driftMillis, FOREGROUND_INTERVAL_MILLIS)
    : 0;
}

/** Returns the change of a clock that also dates `fixes`, or 0, as far as the track alone shows it. */
function estimateJumpMillis(fixes: readonly LocationFix[], context: ClockContext): number {
  const { isAirborne, lastPoint, now, startedAt } = context;
  const { first, last } = getEndpoints(fixes);
  const latestTime = lastPoint?.t ?? startedAt;
  if (now < latestTime && last.t < latestTime) {
    return first.t - FOREGROUND_INTERVAL_MILLIS - latestTime;
  }
  // On the ground, a pilot can be back at the same position after a real gap.
  return isAirborne && lastPoint ? measureForwardJumpMillis(lastPoint, first) : 0;
}

/** Compares the non-empty `fixes`, which are in time order, with the phone's clock and the track. */
export function detectClockChange(
  fixes: readonly LocationFix[],
  context: ClockContext
): ClockChange {
  const { clockJumpMillis, lastPoint, now, unconfirmedLag } = context;
  const { t } = getEndpoints(fixes).last;
  const lagMillis = now - t;
  const isOnChangedClock = Math.abs(lagMillis) < Math.abs(lagMillis - clockJumpMillis);
  if (isOnChangedClock) {
    return { ...NO_CHANGE, flightShiftMillis: clockJumpMillis };
  }
  if (Math.abs(lagMillis) <= MAX_CLOCK_SKEW_MILLIS) {
    return { ...NO_CHANGE, flightShiftMillis: estimateJumpMillis(fixes, context) };
  }
  if (
    !unconfirmedLag ||
    Math.abs(lagMillis - unconfirmedLag.lagMillis) >= MAX_LAG_VARIATION_MILLIS
  ) {
    return { ...NO_CHANGE, unconfirmedLag: { lagMillis, t } };
  }
  if (t - unconfirmedLag.t <= MAX_CLOCK_SKEW_MILLIS) {
    return { ...NO_CHANGE, unconfirmedLag };
  }
  const isTrackOnFixTime = lastPoint && t > lastPoint.t && !isMisdated(fixes, context);
  return {
    fixShiftMillis: lagMillis,
    flightShiftMillis: isTrackOnFixTime ? lagMillis : 0,
    unconfirmedLag: null,
  };
}
