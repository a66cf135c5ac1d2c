import moment from "moment";
import type { Task } from "@/domain/tasks/task";
import type { EpochMillis } from "@/domain/time/epoch";
import { SoundingError } from "./soundingError";
import {
  LINES_PER_SLICE,
  type SoundingRow,
  type SoundingTable,
  type StatedConventions,
  type TextLine,
} from "./soundingTable";
import {
  type ColumnRole,
  getLabelWords,
  normalizeLabel,
  QUALIFIER_WORDS,
  readStatedConventions,
} from "./statedConventions";
import {
  addUnitRow,
  DELIMITERS,
  joinQualifiers,
  readTableHeader,
  splitCells,
  type TableHeader,
} from "./tableHeader";
import { WYOMING_CONVENTIONS } from "./wyomingList";

const SURFACE = /^(sfc|surface|ground|gnd)$/;
const MISSING_VALUE = /^(-*|n\/?a|nan|null|-9999?([.,]0+)?)$/;
const NUMBER_WITH_SUFFIX = /^([-+]?[\d.,'’ ]*\d)([^\d]*)$/;
const WIND_SEPARATOR = /\s*[/@]\s*|\s+at\s+/;
const CODED_WIND = /^(\d{3})(\d{2,3}(?:kt|mps|kmh))$/;
const ROW_SEPARATOR = /[,:]?\s+(?:at\s+)?|[;|/@]/;
const DATE_OR_TIME = /^\W*(\d{1,4}([-/.])\d\d?\2\d{2,4}|\d\d?:\d\d)\b/;
/** The patterns of a line that is meant as a wind, whether or not it turns out to be readable. */
const WIND_ROW_PATTERNS = [
  /^[\s"|;,]*(-?\d[\d.,'’]*|sfc|surface)( ?(ft|feet|m|agl|a?msl))*[\s"|;,:/]+(-?\d|calm|[nesw]{1,3}\b)/,
  /\b\d{3}°?\/\d/,
];
const LEADING_NUMBER = /^[\s"|;,]*-?\d/;
const TITLE_CONVENTIONS = /\b(agl|a?msl|magnetic)\b/g;
const COMMENT = /^\s*(#|\/\/)/;
const DIGIT = /\d/;

interface WindCells {
  height: string;
  direction: string;
  speed: string;
}

/** Splits a combined cell such as "270/10", "27010kt" or "calm". */
function splitWind(cell: string): string[] {
  return cell === "calm"
    ? ["0", "0"]
    : (CODED_WIND.exec(cell)?.slice(1) ?? cell.split(WIND_SEPARATOR));
}

/** Separates a known suffix, as in "1000 ft agl", from its number. */
function readCell(role: ColumnRole, cell: string): { value: string; stated?: StatedConventions } {
  if (role === "height" && SURFACE.test(cell)) {
    return { stated: { altitudeReference: "agl" }, value: "0" };
  }
  const [, value, suffix] = NUMBER_WITH_SUFFIX.exec(cell) ?? [];
  if (!(suffix && getLabelWords(suffix).every((word) => QUALIFIER_WORDS.has(word)))) {
    return { value: cell };
  }
  const isFeetMark = role === "height" && suffix.startsWith("'");
  return { stated: readStatedConventions(role, isFeetMark ? `ft ${suffix}` : suffix), value };
}

function createRow(cells: WindCells, lineNumber: number, stated: StatedConventions): SoundingRow {
  const height = readCell("height", cells.height);
  const direction = readCell("direction", cells.direction);
  const speed = readCell("speed", cells.speed);
  return {
    direction: direction.value,
    height: height.value,
    lineNumber,
    speed: speed.value,
    stated: { ...stated, ...height.stated, ...direction.stated, ...speed.stated },
  };
}

function isWindRow(label: string): boolean {
  return WIND_ROW_PATTERNS.some((pattern) => pattern.test(label)) && !DATE_OR_TIME.test(label);
}

/** Among the rows, a line is a note only if it neither starts with a number nor holds a wind. */
function isNote(label: string): boolean {
  return !(isWindRow(label) || LEADING_NUMBER.test(label));
}

/** Reads a row without a header: a height, a direction and a speed, with any separator. */
function readFreeRow(label: string, line: TextLine): WindCells | null {
  if (isNote(label)) {
    return null;
  }
  const splits = [
    ...DELIMITERS.slice(0, 3).map((delimiter) => splitCells(label, delimiter)),
    joinQualifiers(label.split(ROW_SEPARATOR).filter(Boolean)),
    splitCells(label, ","),
  ];
  for (const split of splits) {
    const [height, ...rest] = split.filter(Boolean);
    const wind = rest.length === 1 ? splitWind(rest[0]) : rest;
    if (wind.length === 2) {
      return { direction: wind[0], height, speed: wind[1] };
    }
  }
  throw new SoundingError("unreadableRow", line.lineNumber, line.text);
}

/** Returns null for a row without a wind: a note, a repeated header, or a level with no reading. */
function readColumnRow(label: string, line: TextLine, header: TableHeader): WindCells | null {
  const { delimiter, directionIndex, heightIndex, names, speedIndex } = header;
  const cells = splitCells(label, delimiter);
  const hasColumns = cells.length > Math.max(heightIndex, directionIndex, speedIndex);
  const hasExtraCells = cells.slice(names.length).some(Boolean);
  if (!hasColumns || hasExtraCells) {
    const isStandardOrder = heightIndex === 0 && directionIndex === 1 && speedIndex <= 2;
    if (isNote(label)) {
      return null;
    }
    if (isStandardOrder && names.length <= 3 && delimiter === " ") {
      return readFreeRow(label, line);
    }
    throw new SoundingError("columnMismatch", line.lineNumber, line.text);
  }
  const height = cells[heightIndex];
  const [direction, speed = ""] =
    directionIndex === speedIndex
      ? splitWind(cells[speedIndex])
      : [cells[directionIndex], cells[speedIndex]];
  const hasWind = !(MISSING_VALUE.test(direction) && MISSING_VALUE.test(speed));
  const hasNumber = DIGIT.test(height + direction + speed) || SURFACE.test(height);
  return hasWind && hasNumber && !MISSING_VALUE.test(height) ? { direction, height, speed } : null;
}

function readHeaderConventions(header: TableHeader): StatedConventions {
  const { directionIndex, heightIndex, names, speedIndex } = header;
  return {
    ...readStatedConventions("height", names[heightIndex]),
    ...readStatedConventions("direction", names[directionIndex]),
    ...readStatedConventions("speed", names[speedIndex]),
  };
}

/** Reads only words that have no other meaning: "Ft Collins" in a title states no unit. */
function readTitleConventions(titles: readonly TextLine[]): StatedConventions {
  const words = titles
    .flatMap((line) => line.text.toLowerCase().match(TITLE_CONVENTIONS) ?? [])
    .join(" ");
  return {
    ...readStatedConventions("height", words),
    ...readStatedConventions("direction", words),
  };
}

/** Splits `lines` at the header, or at the first wind row if that comes first. */
function* splitTitles(lines: readonly TextLine[]) {
  for (const [index, line] of lines.entries()) {
    yield;
    if (isWindRow(normalizeLabel(line.text))) {
      return { body: lines.slice(index), header: null, titles: lines.slice(0, index) };
    }
    const header = readTableHeader(line);
    const next = lines[index + 1];
    // A title such as "Altitude winds" has the words of a header, but no row follows it.
    if (header && next && (!readTableHeader(next) || addUnitRow(header, next))) {
      const headerWithUnits = addUnitRow(header, next);
      const body = lines.slice(index + (headerWithUnits ? 2 : 1));
      return { body, header: headerWithUnits ?? header, titles: lines.slice(0, index) };
    }
  }
  return { body: [], header: null, titles: [] };
}

/** A date that a spreadsheet rewrote is refused: without it, an old ascent would pass as fresh. */
function readLaunchTime(header: TableHeader, line: TextLine | undefined): EpochMillis | null {
  const cell = splitCells(line?.text ?? "", header.delimiter)[header.names.indexOf("time")];
  if (!(line && cell)) {
    return null;
  }
  const time = moment.utc(cell, moment.ISO_8601);
  if (!(cell.includes("-") && time.isValid())) {
    throw new SoundingError("invalidTime", line.lineNumber, cell);
  }
  return time.valueOf();
}

/** Reads typed rows, spreadsheet columns, or a University of Wyoming CSV file. */
export function* readTextTable(lines: readonly TextLine[]): Task<SoundingTable> {
  const { body, header, titles } = yield* splitTitles(lines);
  const isWyoming = header?.names[header.heightIndex] === "geopotential height m";
  const stated: StatedConventions = {
    ...readTitleConventions(titles),
    ...(isWyoming && WYOMING_CONVENTIONS),
    ...(header && readHeaderConventions(header)),
  };
  const rows: SoundingRow[] = [];
  for (const [index, line] of body.entries()) {
    if (index % LINES_PER_SLICE === 0) {
      yield;
    }
    const label = normalizeLabel(line.text);
    if (COMMENT.test(label)) {
      continue;
    }
    const cells = header ? readColumnRow(label, line, header) : readFreeRow(label, line);
    if (cells) {
      rows.push(createRow(cells, line.lineNumber, stated));
    }
  }
  return header && isWyoming
    ? { format: "wyoming", rows, validAt: readLaunchTime(header, body[0]) }
    : { format: "table", rows, validAt: null };
}
