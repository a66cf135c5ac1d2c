/** An instant, as milliseconds since 1970-01-01T00:00:00Z. */
export type EpochMillis = number;

export const MILLIS_PER_SECOND = 1000;
export const MILLIS_PER_MINUTE = 60_000;
export const MILLIS_PER_HOUR = 3_600_000;
export const MILLIS_PER_DAY = 86_400_000;

/** Returns the age of `timestamp`. A timestamp from a clock that runs ahead has age 0. */
export function getAgeMillis(timestamp: EpochMillis, now: EpochMillis): number {
  return Math.max(0, now - timestamp);
}
