import { runTask, type Task } from "@/domain/tasks/task";
import type { EpochMillis } from "@/domain/time/epoch";
import { convertToBaseUnit } from "@/domain/units/units";
import {
  applyDirectionSense,
  convertToTrueBearing,
  MAX_WIND_ALTITUDE_M,
  MAX_WIND_SPEED_MS,
  MIN_WIND_ALTITUDE_M,
  type WindConventions,
} from "./conventions";
import { isBulletinHeader, readBulletin } from "./sounding/bulletin";
import { hasGroupedHeights, readRowNumbers } from "./sounding/rowNumbers";
import { SoundingError, type SoundingProblem } from "./sounding/soundingError";
import {
  LINES_PER_SLICE,
  type SoundingRow,
  type SoundingTable,
  type TextLine,
} from "./sounding/soundingTable";
import { readTextTable } from "./sounding/textTable";
import { isWyomingHeader, readWyomingList } from "./sounding/wyomingList";
import type { WindLayer } from "./windLayer";

/** A radiosonde file with a row for each second has about 600,000 characters. */
export const MAX_SOUNDING_LENGTH = 1_000_000;
const MAX_LINE_LENGTH = 2000;
const LINE_BREAK = /\r\n?|\n/;
/** Control characters of teletype bulletins, byte order marks and zero-width spaces; not the tab. */
const INVISIBLE_CHARACTERS = /[^\t -~\u00a0-\u200a\u2010-\ufefe\uff00-\uffff]/g;
const SPECIAL_SPACES = /[\u00a0\u2009\u202f]/g;
const CONTENT = /[^\s,;|"=+_-]/;

/**
 * The conventions apply only where the text does not state its own. The units have no default;
 * the others default to "from", true north and MSL.
 */
export interface SoundingOptions extends Partial<WindConventions> {
  /** Required for heights above the ground. */
  groundM?: number;
  /** Required for magnetic directions; positive east. */
  declinationDeg?: number;
  /** Required for a bulletin with several stations. */
  station?: string;
  /** The time of a text that gives none, and the month of a bulletin. Defaults to the epoch. */
  now?: EpochMillis;
}

function* splitLines(text: string): Task<TextLine[]> {
  if (text.length > MAX_SOUNDING_LENGTH) {
    throw new SoundingError("tooLong", 1, text);
  }
  const lines: TextLine[] = [];
  for (const [index, rawText] of text.split(LINE_BREAK).entries()) {
    if (index % LINES_PER_SLICE === 0) {
      yield;
    }
    if (rawText.length > MAX_LINE_LENGTH) {
      throw new SoundingError("tooLong", index + 1, rawText);
    }
    const lineText = rawText.replace(INVISIBLE_CHARACTERS, "").replace(SPECIAL_SPACES, " ");
    if (CONTENT.test(lineText)) {
      lines.push({ lineNumber: index + 1, text: lineText });
    }
  }
  return lines;
}

function readLines(lines: readonly TextLine[], now: EpochMillis): Task<SoundingTable> {
  if (lines.some(isBulletinHeader)) {
    return readBulletin(lines, now);
  }
  return lines.some(isWyomingHeader) ? readWyomingList(lines) : readTextTable(lines);
}

/** Splits `text` into at least one row. The table shows which options its conversion needs. */
export function* readSoundingTable(text: string, now: EpochMillis): Task<SoundingTable> {
  const lines = yield* splitLines(text);
  const table = yield* readLines(lines, now);
  if (table.rows.length === 0) {
    throw new SoundingError("noWinds", lines[0]?.lineNumber ?? 1, lines[0]?.text ?? "");
  }
  return table;
}

export function getStations(table: SoundingTable): string[] {
  return [...new Set(table.rows.flatMap((row) => row.station ?? []))];
}

function selectStationRows(table: SoundingTable, station: string | undefined): SoundingRow[] {
  const stations = getStations(table);
  if (stations.length === 0 || (stations.length === 1 && station === undefined)) {
    return table.rows;
  }
  const rows = table.rows.filter((row) => row.station === station?.toUpperCase());
  if (rows.length === 0) {
    throw new SoundingError(
      "missingStation",
      table.rows[0].lineNumber,
      station ?? stations.join(" ")
    );
  }
  return rows;
}

function convertRow(row: SoundingRow, options: SoundingOptions, isHeightGrouped: boolean) {
  const { altitudeReference, altitudeUnit, directionSense, north, speedUnit } = {
    ...options,
    ...row.stated,
  };
  const createError = (problem: SoundingProblem, text: string) =>
    new SoundingError(problem, row.lineNumber, text);
  const { direction, height, speed } = readRowNumbers(row, isHeightGrouped);
  if (!(direction >= 0 && direction <= 360)) {
    throw createError("invalidDirection", row.direction);
  }
  if (altitudeUnit === undefined && height !== 0) {
    throw createError("missingAltitudeUnit", row.height);
  }
  if (speedUnit === undefined && speed !== 0) {
    throw createError("missingSpeedUnit", row.speed);
  }
  const baseM = altitudeReference === "agl" ? options.groundM : 0;
  if (baseM === undefined) {
    throw createError("missingGround", row.height);
  }
  const declinationDeg = north === "magnetic" ? options.declinationDeg : 0;
  if (declinationDeg === undefined) {
    throw createError("missingDeclination", row.direction);
  }
  const altitudeM = baseM + convertToBaseUnit(height, altitudeUnit ?? "m");
  if (!(altitudeM >= MIN_WIND_ALTITUDE_M && altitudeM <= MAX_WIND_ALTITUDE_M)) {
    throw createError("invalidHeight", row.height);
  }
  const speedMs = convertToBaseUnit(speed, speedUnit ?? "m/s");
  if (!(speedMs >= 0 && speedMs <= MAX_WIND_SPEED_MS)) {
    throw createError("invalidSpeed", row.speed);
  }
  const trueDeg = convertToTrueBearing(direction, north ?? "true", declinationDeg);
  return {
    altitudeM,
    directionDeg: applyDirectionSense(trueDeg, directionSense ?? "from"),
    speedMs,
  };
}

/** Converts the rows of `table` to layers in ascending altitude. */
export function* convertSoundingTable(
  table: SoundingTable,
  options: SoundingOptions
): Task<WindLayer[]> {
  const rows = selectStationRows(table, options.station);
  const isHeightGrouped = hasGroupedHeights(rows);
  const validAt = table.validAt ?? options.now ?? 0;
  const layersByAltitude = new Map<number, WindLayer>();
  for (const [index, row] of rows.entries()) {
    if (index % LINES_PER_SLICE === 0) {
      yield;
    }
    const wind = convertRow(row, options, isHeightGrouped);
    const earlier = layersByAltitude.get(wind.altitudeM);
    if (!earlier) {
      layersByAltitude.set(wind.altitudeM, { ...wind, source: "manual", validAt });
      continue;
    }
    // A radiosonde can report the same rounded height twice.
    const isSameWind =
      earlier.directionDeg === wind.directionDeg && earlier.speedMs === wind.speedMs;
    if (!isSameWind && table.format !== "wyoming") {
      throw new SoundingError("repeatedHeight", row.lineNumber, row.height);
    }
  }
  return [...layersByAltitude.values()].sort((first, second) => first.altitudeM - second.altitudeM);
}

/**
 * Reads typed rows, spreadsheet columns, a University of Wyoming list or CSV file, or an FB
 * bulletin. Returns layers in ascending altitude, or throws a `SoundingError` that names the line.
 */
export function parseSounding(text: string, options: SoundingOptions = {}): WindLayer[] {
  return runTask(convertSoundingTable(runTask(readSoundingTable(text, options.now ?? 0)), options));
}
