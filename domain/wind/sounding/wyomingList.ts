import moment from "moment";
import type { Task } from "@/domain/tasks/task";
import type { EpochMillis } from "@/domain/time/epoch";
import { splitAlignedColumns, splitWords } from "./alignedColumns";
import { SoundingError } from "./soundingError";
import {
  LINES_PER_SLICE,
  type SoundingRow,
  type SoundingTable,
  type StatedConventions,
  type TextLine,
} from "./soundingTable";

const HEADER = /^\s*PRES\s+HGHT\s.*\sDRCT\s+(SKNT|SPED)\b/i;
const OBSERVATION_TIME = /Observations at (\d\d)Z (\d\d [a-z]{3} \d{4})/i;
/** A row starts with a pressure and a height. The title and the indices below the table do not. */
const DATA_ROW = /^\s*\d+[.,]\d\s+-?\d/;
/** A level below the station has only a pressure and a height. */
const MIN_WIND_ROW_WORDS = 3;

export const WYOMING_CONVENTIONS: StatedConventions = {
  altitudeReference: "msl",
  altitudeUnit: "m",
  directionSense: "from",
  north: "true",
};

export function isWyomingHeader({ text }: TextLine): boolean {
  return HEADER.test(text);
}

function findObservationTime(lines: readonly TextLine[]): EpochMillis | null {
  const match = OBSERVATION_TIME.exec(lines.map((line) => line.text).join("\n"));
  const time = match && moment.utc(`${match[2]} ${match[1]}`, "DD MMM YYYY HH");
  return time?.isValid() ? time.valueOf() : null;
}

/** Reads a University of Wyoming "Text: List" sounding. */
export function* readWyomingList(lines: readonly TextLine[]): Task<SoundingTable> {
  const [header, secondHeader] = lines.filter(isWyomingHeader);
  if (secondHeader) {
    throw new SoundingError("severalSoundings", secondHeader.lineNumber, secondHeader.text);
  }
  const names = splitWords(header.text.toUpperCase());
  const directionIndex = names.indexOf("DRCT");
  const stated: StatedConventions = {
    ...WYOMING_CONVENTIONS,
    speedUnit: names.includes("SKNT") ? "kt" : "m/s",
  };
  const rows: SoundingRow[] = [];
  for (const [index, { lineNumber, text }] of lines.entries()) {
    if (index % LINES_PER_SLICE === 0) {
      yield;
    }
    if (!DATA_ROW.test(text) || splitWords(text).length < MIN_WIND_ROW_WORDS) {
      continue;
    }
    const cells = splitAlignedColumns(header.text, text);
    if (!cells) {
      throw new SoundingError("columnMismatch", lineNumber, text);
    }
    const [direction, speed] = cells.slice(directionIndex);
    if (cells[1] && (direction || speed)) {
      rows.push({ direction, height: cells[1], lineNumber, speed, stated });
    }
  }
  const validAt = findObservationTime(lines.slice(0, lines.indexOf(header)));
  return { format: "wyoming", rows, validAt };
}
