import { getZonedTime, parseClockTime } from "@/domain/planning/launchTime";
import type { FlightTimes } from "@/domain/recording/flight";
import { type EpochMillis, MILLIS_PER_DAY, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getLocalMoment } from "@/domain/time/timeZone";

/** The longest balloon flight on record lasted 20 days. */
export const MAX_FLIGHT_DAY_COUNT = 30;

/** A local date as YYYY-MM-DD, and a time as typed. */
export interface TimeEntry {
  date: string;
  time: string;
}

export type TimeEntries = Record<keyof FlightTimes, TimeEntry>;
export type TimeError = "invalid" | "skipped" | "future" | "order" | "tooLong";

export type TimeEntryResult =
  | { status: "accepted"; correctedTimes: FlightTimes | null }
  | { status: "refused"; error: TimeError; field: keyof FlightTimes };

interface EntryContext {
  now: EpochMillis;
  recordedTimes: FlightTimes;
  timeZone: string;
}

function createTimeEntry(time: EpochMillis, timeZone: string): TimeEntry {
  const localTime = getLocalMoment(time, timeZone);
  return { date: localTime.format("YYYY-MM-DD"), time: localTime.format("HH:mm") };
}

export function createTimeEntries(times: FlightTimes, timeZone: string): TimeEntries {
  return {
    landedAt: createTimeEntry(times.landedAt, timeZone),
    takeoffAt: createTimeEntry(times.takeoffAt, timeZone),
  };
}

/** Returns the time that `entry` names, or null when it names the recorded minute. */
function parseTimeEntry(
  entry: TimeEntry,
  recordedTime: EpochMillis,
  { now, timeZone }: EntryContext
): EpochMillis | TimeError | null {
  const clockTime = parseClockTime(entry.time);
  if (clockTime === null) {
    return "invalid";
  }
  const recorded = createTimeEntry(recordedTime, timeZone);
  if (entry.date === recorded.date && clockTime === recorded.time) {
    return null;
  }
  const time = getZonedTime(entry.date, clockTime, timeZone);
  if (time === null) {
    return "skipped";
  }
  return time > now ? "future" : time;
}

function roundDownToMinute(time: EpochMillis): EpochMillis {
  return time - (time % MILLIS_PER_MINUTE);
}

/** Corrected times are whole minutes, so that the duration is the difference of the two entries. */
export function parseTimeEntries(entries: TimeEntries, context: EntryContext): TimeEntryResult {
  const { recordedTimes } = context;
  const takeoff = parseTimeEntry(entries.takeoffAt, recordedTimes.takeoffAt, context);
  const landing = parseTimeEntry(entries.landedAt, recordedTimes.landedAt, context);
  if (typeof takeoff === "string") {
    return { error: takeoff, field: "takeoffAt", status: "refused" };
  }
  if (typeof landing === "string") {
    return { error: landing, field: "landedAt", status: "refused" };
  }
  if (takeoff === null && landing === null) {
    return { correctedTimes: null, status: "accepted" };
  }
  const takeoffAt = takeoff ?? roundDownToMinute(recordedTimes.takeoffAt);
  const landedAt = landing ?? roundDownToMinute(recordedTimes.landedAt);
  if (landedAt <= takeoffAt) {
    return { error: "order", field: "landedAt", status: "refused" };
  }
  return landedAt - takeoffAt > MAX_FLIGHT_DAY_COUNT * MILLIS_PER_DAY
    ? { error: "tooLong", field: "landedAt", status: "refused" }
    : { correctedTimes: { landedAt, takeoffAt }, status: "accepted" };
}
