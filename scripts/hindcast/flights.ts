import { readFileSync } from "node:fs";
import path from "node:path";
import Papa from "papaparse";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { EpochMillis } from "@/domain/time/epoch";

export interface RecordedFlight {
  /** Flights of one group shared their weather, so cross-validation keeps them together. */
  dayGroup: string;
  fileName: string;
  landingAt: EpochMillis;
  launchAt: EpochMillis;
  /** In time order, ground time included. */
  track: TimedPosition[];
}

interface Row {
  cells: Record<string, string | undefined>;
  /** The file and row, for error messages. */
  location: string;
}

const TIME_ZONE_SUFFIX = /(Z|[+-]\d\d:?\d\d)$/i;

function readRows(filePath: string): Row[] {
  const { data } = Papa.parse<Row["cells"]>(readFileSync(filePath, "utf8"), {
    header: true,
    // Cells are trimmed, so this also reads CRLF and mixed line ends.
    newline: "\n",
    skipEmptyLines: "greedy",
    transform: (value) => value.trim(),
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  if (data.length === 0) {
    throw new Error(`${filePath} has no data rows.`);
  }
  return data.map((cells, index) => ({ cells, location: `${filePath}, data row ${index + 1}` }));
}

function getText({ cells, location }: Row, column: string): string {
  const text = cells[column];
  if (!text) {
    throw new Error(
      `${location}: ${column} is empty, or missing from the header in the first line.`
    );
  }
  return text;
}

function getNumber(row: Row, column: string): number {
  const text = getText(row, column);
  // A track logger does not group digits, so a comma can only mark decimals.
  const value = Number(text.replace(",", "."));
  if (!Number.isFinite(value)) {
    throw new Error(`${row.location}: ${column} must be a number, got "${text}".`);
  }
  return value;
}

function getTime(row: Row, column: string): EpochMillis {
  const text = getText(row, column);
  const time = Date.parse(TIME_ZONE_SUFFIX.test(text) ? text : `${text}Z`);
  if (Number.isNaN(time)) {
    throw new Error(`${row.location}: ${column} must be an ISO 8601 time, got "${text}".`);
  }
  return time;
}

function readTrack(filePath: string): TimedPosition[] {
  return readRows(filePath)
    .map((row) => ({
      altM: getNumber(row, "altitude_m"),
      lat: getNumber(row, "lat"),
      lon: getNumber(row, "lon"),
      t: getTime(row, "time_utc"),
    }))
    .sort((first, second) => first.t - second.t);
}

/** Reads `index.csv` in `directory` and the track files that it lists. */
export function readFlights(directory: string): RecordedFlight[] {
  return readRows(path.join(directory, "index.csv")).map((row) => {
    const fileName = getText(row, "file");
    return {
      dayGroup: row.cells.day_group || fileName,
      fileName,
      landingAt: getTime(row, "landing_utc"),
      launchAt: getTime(row, "launch_utc"),
      track: readTrack(path.join(directory, fileName)),
    };
  });
}
