import type { WindConventions } from "@/domain/wind/conventions";
import type { SoundingError, SoundingProblem } from "@/domain/wind/sounding/soundingError";
import { formatCount, formatNumber } from "./formatter";

export const windEntryText = {
  soundingSaved: "Saved. Your plan now uses this sounding.",
  measurementSaved: "Measured winds saved",
  conventions: {
    labels: {
      altitudeUnit: "Height unit",
      altitudeReference: "Heights are",
      directionSense: "Directions are",
      north: "North",
      speedUnit: "Speed unit",
    },
    agl: "AGL",
    msl: "MSL",
    true: "True",
    magnetic: "Magnetic",
    declination: (degrees: number): string =>
      `Magnetic north is ${formatNumber(Math.abs(degrees), 1)}° ${degrees < 0 ? "west" : "east"} of true north here. Driftline corrects for it.`,
  },
  sounding: {
    title: "Sounding",
    save: "Save sounding",
    hint: "One row is enough: the nearest wind holds above and below your rows.",
    addRow: "Add a height",
    removeRow: (rowNumber: number): string => `Remove row ${rowNumber}`,
    repeatedHeight: "Already in another row",
    getHeaders: ({
      altitudeReference,
      altitudeUnit,
      directionSense,
      north,
      speedUnit,
    }: WindConventions) => ({
      height: { label: "Height", unit: `${altitudeUnit} ${altitudeReference.toUpperCase()}` },
      direction: { label: directionSense === "from" ? "From" : "To", unit: `° ${north}` },
      speed: { label: "Speed", unit: speedUnit },
    }),
  },
  reading: {
    title: "In-flight reading",
    save: "Save reading",
    hint: "In level flight, a balloon’s GPS track and ground speed are the wind.",
  },
  pibal: {
    title: "Pibal",
    ascentRate: "Ascent rate",
    ascentRateHint: "A 12-inch pibal climbs 300 ft/min, or 1.52 m/s.",
    interval: "Take a reading every",
    seconds: (count: number): string => `${count} s`,
    readings: "Readings",
    azimuth: "Azimuth",
    elevation: "Elevation",
    fieldAt: (field: string, time: string): string => `${field} at ${time}`,
    addReading: "Add a reading",
    hint: "At each signal, read the bearing to the pibal and its angle above the horizon. Leave a missed reading blank.",
    release: "Release and start the timer",
    nextReading: (seconds: number): string => `Read in ${seconds} s`,
    elapsed: (time: string): string => `${time} since release`,
    stop: "Stop",
    save: "Save pibal winds",
  },
  import: {
    title: "Paste or open winds",
    paste: "Paste",
    open: "Open a file",
    field: "Winds",
    example: "For example:\n500 250/6\n1000 270/10\n2000 280/14",
    formats:
      "Rows of height, direction and speed, spreadsheet columns, a University of Wyoming sounding, or an FB winds-aloft bulletin.",
    emptyClipboard: "There’s no text to paste. Copy the winds first.",
    fileTooLarge: (limit: string): string =>
      `This file is larger than ${limit}. Open one with a single sounding.`,
    notText:
      "This file holds no plain text. Save the spreadsheet as CSV, or copy its cells and paste them.",
    unreadableFile: "This file couldn’t be opened. Try again, or paste its text.",
    missingReference: "Are these heights above the ground (AGL) or above sea level (MSL)?",
    longText: "Long table",
    clear: "Remove the table",
    station: "Station",
    findStation: (count: number): string => `Find one of ${count} stations`,
    noStation: "No station starts with that",
    preview: (count: number): string => `Preview: ${formatCount(count, "layer")}`,
    format: { table: "Table", wyoming: "Radiosonde", bulletin: "FB bulletin" },
    validAt: (format: string, time: string): string => `${format} for ${time}`,
  },
};

const PROBLEM_TEXTS: Record<SoundingProblem, (line: string, value: string) => string> = {
  tooLong: () => "This text is too long to be one sounding.",
  noWinds: () =>
    "No winds found. Each row needs a height, a direction and a speed, such as 1000 270/10.",
  unreadableRow: (line, value) => `${line} needs a height, a direction and a speed: “${value}”.`,
  columnMismatch: (line, value) => `${line} doesn’t line up with the columns above it: “${value}”.`,
  severalSoundings: (line) => `${line} starts a second set of winds. Keep only one time.`,
  invalidHeight: (line, value) => `${line}: “${value}” isn’t a possible height in this unit.`,
  invalidDirection: (line, value) =>
    value ? `${line}: “${value}” isn’t a direction from 0 to 360.` : `${line} has no direction.`,
  invalidSpeed: (line, value) =>
    value ? `${line}: “${value}” isn’t a possible wind speed.` : `${line} has no speed.`,
  invalidTime: (line, value) => `${line}: write the time “${value}” like 2026-06-01 06:00, in UTC.`,
  repeatedHeight: (line, value) => `${line} gives a second wind for the height ${value}. Keep one.`,
  missingAltitudeUnit: () =>
    "The text doesn’t state its height unit. Choose it, and check the rest.",
  missingSpeedUnit: () => "The text doesn’t state its speed unit. Choose it, and check the rest.",
  missingGround: (line) => `${line} is a height above the ground. Set a launch point first.`,
  missingDeclination: (line) => `${line} is a magnetic direction. Set a launch point first.`,
  missingStation: () =>
    "This bulletin covers several stations. Choose the one nearest your launch.",
};

export function describeSoundingError({ lineNumber, problem, value }: SoundingError): string {
  return PROBLEM_TEXTS[problem](`Line ${lineNumber}`, value);
}

/** Returns "1:30" for 90 seconds. */
export function formatMinutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
