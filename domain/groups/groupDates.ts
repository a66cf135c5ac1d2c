import moment from "moment-timezone";
import type { EpochMillis } from "@/domain/time/epoch";

/** Calendar dates are YYYY-MM-DD, which sorts in time order. */
const DATE_FORMAT = "YYYY-MM-DD";

export function getCalendarDate(time: EpochMillis, timeZone: string): string {
  return moment.tz(time, timeZone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, "days").format(DATE_FORMAT);
}

/** Returns the end of `endDate`, which is inclusive, in the group's time zone. */
export function getExpiryTime(endDate: string, timeZone: string): EpochMillis {
  return moment.tz(addDays(endDate, 1), timeZone).valueOf();
}

export function isGroupExpired(group: { expiresAt: EpochMillis }, now: EpochMillis): boolean {
  return group.expiresAt <= now;
}
