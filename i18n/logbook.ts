import moment from "moment-timezone";
import { MAX_FLIGHT_DAY_COUNT } from "@/domain/logbook/correctedTimes";
import { getLaunchTimeZone } from "@/domain/logbook/flightList";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { DisplayUnits } from "@/domain/units/units";
import {
  formatAge,
  formatCount,
  formatDuration,
  formatNumber,
  formatTime,
  type Quantity,
} from "./formatter";

export const logbookText = {
  title: "Logbook",
  empty: {
    title: "No flights yet",
    pilotBody: "Every flight you record lands here, with its track, altitudes and winds.",
    driverBody: "Bring in the GPX file of a flight you crewed, and replay it here.",
    record: "Record a flight",
  },
  listFailed: {
    title: "The logbook didn’t open",
    body: "Your flights are still on this phone. Try again, or restart Driftline.",
  },
  totals: { flights: "Flights", time: "Time aloft", distance: "Distance" },
  search: {
    label: "Search flights",
    noMatchTitle: "No flight matches",
    noMatchBody: "Try a name, a balloon, a word from your notes, a month or a year.",
    clear: "Clear search",
  },
  unnamed: {
    morning: "Morning flight",
    afternoon: "Afternoon flight",
    evening: "Evening flight",
    night: "Night flight",
  },
  csv: {
    action: "Export logbook as CSV",
    fileName: "Driftline logbook.csv",
    balloonTypes: { hotAir: "Hot air", gas: "Gas" },
    getHeader: ({ altitude, distance, mass }: DisplayUnits): string[] => [
      "Take-off (local)",
      "Landing (local)",
      "Time zone",
      "Name",
      "Balloon",
      "Type",
      "Duration (min)",
      `Distance (${distance})`,
      `Highest (${altitude} MSL)`,
      `Fuel or ballast used (${mass})`,
      "Launch latitude",
      "Launch longitude",
      "Landing latitude",
      "Landing longitude",
      "Notes",
    ],
  },
  exportFailed: "The file couldn’t be made. The phone may be full: free some space.",
  flight: {
    title: "Flight",
    duration: "Duration",
    distance: "Distance",
    highest: "Highest MSL",
    sources: { recorded: null, imported: "Imported", recovered: "Recovered from its track" },
    corrected: "Times corrected",
    missing: {
      title: "This flight isn’t in your logbook",
      body: "It may have been deleted, or it was recorded on another phone.",
    },
    openLogbook: "Open logbook",
    failed: {
      title: "This flight didn’t open",
      body: "Its file couldn’t be read. Your other flights are not affected.",
    },
    noTrack: {
      title: "No track to replay",
      body: "The GPS gave too few usable positions during this flight.",
    },
    trackFailed: "The track couldn’t be read",
    loadingTrack: "Loading the track",
  },
  replay: {
    play: "Play replay",
    pause: "Pause replay",
    scrubber: "Time in the flight",
    speed: "Replay speed",
    time: "Time",
    altitude: "MSL",
    groundSpeed: "Speed",
    verticalSpeed: "Vertical",
    noFix: "No GPS",
    balloon: "Balloon",
    launch: "Launch",
    landing: "Landing",
    legend: { flown: "Flown", planned: "Planned", fuel: "Fuel entry", ballast: "Ballast or gas" },
    chart: (lowest: string, highest: string): string =>
      `Altitude over time, between ${lowest} and ${highest} MSL`,
  },
  plan: {
    title: "Planned and flown",
    planned: "Planned",
    flown: "Flown",
    miss: (distance: string): string => `Landed ${distance} from the planned spot`,
    comparison: (label: string, planned: string, flown: string): string =>
      `${label}: planned ${planned}, flown ${flown}`,
  },
  supplies: {
    none: "Nothing was logged during this flight.",
    total: (amount: string): string => `${amount} used`,
    used: (name: string, amount: string): string => `${name}: ${amount} used`,
    atLaunch: (name: string, amount: string): string => `${name}: ${amount} before take-off`,
    left: (amount: string): string => `${amount} left`,
  },
  winds: {
    title: "Winds measured",
    method:
      "From the balloon’s own drift: the latest reading at each height. Arrows show where you drifted.",
    lastHours: (duration: string): string => `They cover the last ${duration} of the flight.`,
  },
  showAll: (count: number): string => `Show all ${formatNumber(count)}`,
  notes: { title: "Notes", add: "Add notes", hint: "Passengers, weather, landowner" },
  edit: {
    title: "Edit flight",
    action: "Edit flight",
    times: "Times",
    fields: {
      takeoffAt: { date: "Take-off date", time: "Take-off time" },
      landedAt: { date: "Landing date", time: "Landing time" },
    },
    timesHint: (zone: string): string =>
      `Local time at the launch (${zone}). A correction counts in your logbook. The track, its distance and what your groups see stay as recorded.`,
    restoreTimes: "Use the recorded times",
    timeErrors: {
      invalid: "Enter a time, such as 06:45",
      skipped: "The clocks skip this time on that day",
      future: "This is in the future",
      order: "Must be after the take-off",
      tooLong: `Must be within ${MAX_FLIGHT_DAY_COUNT} days of the take-off`,
    },
    name: "Name",
    nameHint: "Optional",
    failed: "Your changes aren’t saved yet. The phone may be full: free some space and save again.",
  },
  share: {
    action: "Share with groups",
    short: "Share",
    signedOut: "Sign in to share it",
    describe: (groupCount: number): string =>
      groupCount === 0 ? "Not shared" : `Shared with ${formatCount(groupCount, "group")}`,
  },
  gpx: {
    action: "Export GPX",
    describe: (pointCount: number): string => `${formatCount(pointCount, "point")}, for other apps`,
  },
  deletion: {
    action: "Delete flight",
    title: "Delete this flight?",
    body: "Its track and notes are deleted from this phone for good.",
    groupsBody:
      "Its track and notes are deleted from this phone for good, and it leaves every group you shared it with.",
    done: "Flight deleted",
    failed: "The flight couldn’t be deleted. Try again.",
  },
  shared: { title: "Shared flight", pilot: (name: string): string => `Flown by ${name}` },
};

const MAX_MINUTES_SHOWN = 100;

/** Formats in the phone's time zone when `timeZone` is undefined. */
export function formatLocalTime(time: EpochMillis, pattern: string, timeZone?: string): string {
  return (timeZone ? moment.tz(time, timeZone) : moment(time)).format(pattern);
}

function formatLaunchTime({ startedAt, thumbnail }: FlightSummary, pattern: string): string {
  return formatLocalTime(startedAt, pattern, getLaunchTimeZone(thumbnail));
}

/** Returns the pilot's name for a flight, or else one after the local time of day. */
export function getFlightTitle(
  { name, startedAt }: Pick<FlightSummary, "name" | "startedAt">,
  timeZone?: string
): string {
  if (name !== "") {
    return name;
  }
  const hour = Number(formatLocalTime(startedAt, "H", timeZone));
  if (hour < 4 || hour >= 22) {
    return logbookText.unnamed.night;
  }
  if (hour < 12) {
    return logbookText.unnamed.morning;
  }
  return hour < 17 ? logbookText.unnamed.afternoon : logbookText.unnamed.evening;
}

export function formatFlightMonth(summary: FlightSummary): string {
  return formatLaunchTime(summary, "MMMM YYYY");
}

export function getFlightSearchText(summary: FlightSummary): string {
  const title = getFlightTitle(summary, getLaunchTimeZone(summary.thumbnail));
  const dates = formatLaunchTime(summary, "dddd D MMMM YYYY-MM-DD");
  return `${title} ${summary.balloonName ?? ""} ${dates} ${summary.notes}`;
}

export function getGpxFileName(summary: FlightSummary): string {
  const title = getFlightTitle(summary, getLaunchTimeZone(summary.thumbnail));
  // A file name holds 255 bytes, and a character takes up to four.
  const shortTitle = Array.from(title).slice(0, 50).join("");
  return `${formatLaunchTime(summary, "YYYY-MM-DD HHmm")} ${shortTitle}.gpx`;
}

/** Returns "40 s" below a minute, so that a short recording does not read as zero. */
export function formatFlightDuration(durationMillis: number): string {
  return durationMillis < MILLIS_PER_MINUTE
    ? formatAge(durationMillis)
    : formatDuration(durationMillis / MILLIS_PER_MINUTE);
}

/** Returns minutes, or hours and minutes as "2:05", for a `Stat`. */
export function getDurationQuantity(durationMillis: number): Omit<Quantity, "text"> {
  if (durationMillis < MILLIS_PER_MINUTE) {
    return { unit: "s", value: formatNumber(Math.floor(durationMillis / 1000)) };
  }
  const totalMin = Math.round(durationMillis / MILLIS_PER_MINUTE);
  const minutes = String(totalMin % 60).padStart(2, "0");
  return totalMin < MAX_MINUTES_SHOWN
    ? { unit: "min", value: formatNumber(totalMin) }
    : { unit: "h", value: `${formatNumber(Math.floor(totalMin / 60))}:${minutes}` };
}

/** Returns "Sun 14 Jun 2026, 06:45 – 07:50 CEST". The landing has its day when that differs. */
export function formatFlightTimes(
  startedAt: EpochMillis,
  endedAt: EpochMillis,
  timeZone?: string
): string {
  const isSameDay =
    formatTime(startedAt, "date", timeZone) === formatTime(endedAt, "date", timeZone);
  const landing = formatLocalTime(endedAt, isSameDay ? "HH:mm z" : "ddd D MMM, HH:mm z", timeZone);
  return `${formatTime(startedAt, "dateTime", timeZone)} – ${landing.trim()}`;
}
