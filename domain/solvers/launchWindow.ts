import { type EpochMillis, MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindRequest } from "@/domain/wind/windRequest";

const SLOT_MILLIS = 30 * MILLIS_PER_MINUTE;
const LOOKBACK_MILLIS = 6 * MILLIS_PER_HOUR;

/** Returns `request` moved up to six hours earlier, but not before `now`, to cover earlier launches. */
export function createWindowWindRequest(request: WindRequest, now: EpochMillis): WindRequest {
  const shiftMillis = Math.max(0, Math.min(LOOKBACK_MILLIS, request.startAt - now));
  return { ...request, endAt: request.endAt - shiftMillis, startAt: request.startAt - shiftMillis };
}

/**
 * Returns each half hour at which a flight of `durationMin` fits within `forecastTimes`. Times
 * before `now` are left out, unless the whole forecast lies in the past.
 */
export function getLaunchTimes(
  forecastTimes: readonly EpochMillis[],
  durationMin: number,
  now: EpochMillis
): EpochMillis[] {
  const endAt = forecastTimes.at(-1) ?? forecastTimes[0];
  const earliestAt = endAt < now ? forecastTimes[0] : Math.max(now, forecastTimes[0]);
  const firstIndex = Math.ceil(earliestAt / SLOT_MILLIS);
  const lastIndex = Math.floor((endAt - durationMin * MILLIS_PER_MINUTE) / SLOT_MILLIS);
  return Array.from(
    { length: Math.max(0, lastIndex - firstIndex + 1) },
    (_, index) => (firstIndex + index) * SLOT_MILLIS
  );
}

/** Returns the index of the time in non-empty `launchTimes` that is nearest to `time`. */
export function findLaunchIndex(launchTimes: readonly EpochMillis[], time: EpochMillis): number {
  const index = Math.round((time - launchTimes[0]) / SLOT_MILLIS);
  return Math.max(0, Math.min(launchTimes.length - 1, index));
}
