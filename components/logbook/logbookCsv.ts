import Papa from "papaparse";
import { getLaunchTimeZone } from "@/domain/logbook/flightList";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import { forEachInSteps } from "@/domain/tasks/forEachInSteps";
import type { Task } from "@/domain/tasks/task";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { convertFromBaseUnit, type DisplayUnits } from "@/domain/units/units";
import { formatLocalTime, logbookText } from "@/i18n/logbook";

type Cell = string | number | null | undefined;

const ROWS_PER_STEP = 20;
const TIME_PATTERN = "YYYY-MM-DD HH:mm";
/** Papa's own pattern misses a formula that has leading spaces or more than one line. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

function createRow(summary: FlightSummary, units: DisplayUnits): Cell[] {
  const { balloonType, distanceM, durationMillis, maxAltitudeM, startedAt, thumbnail } = summary;
  const timeZone = getLaunchTimeZone(thumbnail);
  const launch = thumbnail.at(0);
  const landing = thumbnail.at(-1);
  return [
    formatLocalTime(startedAt, TIME_PATTERN, timeZone),
    formatLocalTime(startedAt + durationMillis, TIME_PATTERN, timeZone),
    timeZone,
    summary.name,
    summary.balloonName,
    balloonType && logbookText.csv.balloonTypes[balloonType],
    Math.round(durationMillis / MILLIS_PER_MINUTE),
    Number(convertFromBaseUnit(distanceM, units.distance).toFixed(2)),
    maxAltitudeM === null ? null : Math.round(convertFromBaseUnit(maxAltitudeM, units.altitude)),
    summary.usedKg === null
      ? null
      : Number(convertFromBaseUnit(summary.usedKg, units.mass).toFixed(1)),
    launch?.lat,
    launch?.lon,
    landing?.lat,
    landing?.lon,
    summary.notes,
  ];
}

function formatRow(cells: Cell[]): string {
  const quotes = cells.map((cell) => typeof cell === "string");
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_START, quotes })}\r\n`;
}

/** Writes one row a flight. The byte order mark makes spreadsheets read the file as UTF-8. */
export function* createLogbookCsvTask(
  summaries: readonly FlightSummary[],
  units: DisplayUnits
): Task<string> {
  const lines = [formatRow(logbookText.csv.getHeader(units))];
  yield* forEachInSteps(
    summaries,
    (summary) => lines.push(formatRow(createRow(summary, units))),
    ROWS_PER_STEP
  );
  return Papa.BYTE_ORDER_MARK + lines.join("");
}
