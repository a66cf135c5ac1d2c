import moment from "moment-timezone";
import { type EpochMillis, MILLIS_PER_DAY, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getLocalMoment } from "@/domain/time/timeZone";
import type { FlightPlan } from "./flightPlan";
import { getSunTimes } from "./sun";

const CLOCK_FORMATS = ["H:mm", "HH:mm", "Hmm", "HHmm", "H", "HH", "h:mma", "hh:mma", "ha"];
const HOUR_SEPARATOR = /[.,h](?=\d)/;
const SUGGESTION_STEP_MILLIS = 5 * MILLIS_PER_MINUTE;
const SUGGESTION_COUNT = 3;
/** An evening flight lands this long before sunset. */
const SUNSET_MARGIN_MIN = 30;
/** Up to this long after the planned time, the pilot is taken to be on the field and running late. */
const MAX_LAUNCH_DELAY_MILLIS = 90 * MILLIS_PER_MINUTE;

export interface SuggestedLaunch {
  kind: "sunrise" | "evening";
  time: EpochMillis;
}

/** Returns the time as HH:mm, or null. Reads "6:45", "06.45", "0645", "6h45" and "6:45 pm". */
export function parseClockTime(text: string): string | null {
  const compactText = text.toLowerCase().replace(/\s/g, "").replace(HOUR_SEPARATOR, ":");
  const formats = CLOCK_FORMATS.map((format) => `YYYY ${format}`);
  const time = moment.utc(`2000 ${compactText}`, formats, true);
  // Moment reads 24:00 as midnight of the next date, which is refused.
  return time.isValid() && time.date() === 1 ? time.format("HH:mm") : null;
}

/** Returns the instant of a YYYY-MM-DD date and an HH:mm time, or null when a clock change skips it. */
export function getZonedTime(
  date: string,
  clockTime: string,
  timeZone: string
): EpochMillis | null {
  const time = moment.tz(`${date} ${clockTime}`, timeZone);
  return time.format("HH:mm") === clockTime ? time.valueOf() : null;
}

function roundUpTime(time: EpochMillis): EpochMillis {
  return Math.ceil(time / SUGGESTION_STEP_MILLIS) * SUGGESTION_STEP_MILLIS;
}

/** Returns the next launches at sunrise and in the evening, in time order. */
export function suggestLaunchTimes(plan: FlightPlan, now: EpochMillis): SuggestedLaunch[] {
  const leadMillis = (plan.durationMin + SUNSET_MARGIN_MIN) * MILLIS_PER_MINUTE;
  const suggestions: SuggestedLaunch[] = [];
  for (const dayOffset of [0, 1, 2]) {
    const { sunrise, sunset } = getSunTimes(
      plan.launch,
      now + dayOffset * MILLIS_PER_DAY,
      plan.timeZone
    );
    if (sunrise !== null) {
      suggestions.push({ kind: "sunrise", time: roundUpTime(sunrise) });
    }
    if (sunrise !== null && sunset !== null && sunset - leadMillis > (sunrise + sunset) / 2) {
      suggestions.push({
        kind: "evening",
        time: Math.floor((sunset - leadMillis) / SUGGESTION_STEP_MILLIS) * SUGGESTION_STEP_MILLIS,
      });
    }
  }
  return suggestions.filter(({ time }) => time > now).slice(0, SUGGESTION_COUNT);
}

/**
 * Returns `launchTime` while it lies ahead, `now` rounded up for a launch that is running late, and
 * otherwise the next time with the same local clock reading.
 */
export function getNextLaunchTime(
  launchTime: EpochMillis,
  timeZone: string,
  now: EpochMillis
): EpochMillis {
  if (launchTime >= now) {
    return launchTime;
  }
  if (now - launchTime <= MAX_LAUNCH_DELAY_MILLIS) {
    return roundUpTime(now);
  }
  const original = getLocalMoment(launchTime, timeZone);
  const next = getLocalMoment(now, timeZone)
    .startOf("minute")
    .set({ hour: original.hour(), minute: original.minute() });
  return (next.valueOf() < now ? next.add(1, "day") : next).valueOf();
}
