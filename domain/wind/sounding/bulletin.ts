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

const HEADER = /^\s*FT(\s+\d{4,5}){2,}\s*$/i;
const STATION_ROW = /^\s*[A-Z0-9]{3}\s+\d{4}/i;
const VALID_TIME = /VALID\s+(\d\d)(\d\d)(\d\d)Z/i;
/** Tens of degrees, knots, and a temperature that loses its sign above 24,000 ft. */
const LOW_GROUP = /^(\d\d)(\d\d)([+-]\d\d)?$/;
const HIGH_GROUP = /^(\d\d)(\d\d)(\d\d)?$/;
const MAX_SIGNED_HEIGHT_FT = 24_000;
const LIGHT_AND_VARIABLE = 99;
/** Added to the direction code when the speed is 100 kt or more. */
const HIGH_SPEED_CODE = 50;

const BULLETIN_CONVENTIONS: StatedConventions = {
  altitudeReference: "msl",
  altitudeUnit: "ft",
  directionSense: "from",
  north: "true",
  speedUnit: "kt",
};

export function isBulletinHeader({ text }: TextLine): boolean {
  return HEADER.test(text);
}

function decodeGroup(group: string, height: string, lineNumber: number) {
  const match = (Number(height) > MAX_SIGNED_HEIGHT_FT ? HIGH_GROUP : LOW_GROUP).exec(group);
  if (!match) {
    throw new SoundingError("columnMismatch", lineNumber, group);
  }
  const directionCode = Number(match[1]);
  if (directionCode === LIGHT_AND_VARIABLE) {
    return { direction: "0", speed: "0" };
  }
  const isHighSpeed = directionCode > HIGH_SPEED_CODE;
  return {
    direction: String((directionCode - (isHighSpeed ? HIGH_SPEED_CODE : 0)) * 10),
    speed: String(Number(match[2]) + (isHighSpeed ? 100 : 0)),
  };
}

function readStationRow(header: string, { lineNumber, text }: TextLine): SoundingRow[] {
  const [, ...heights] = splitWords(header);
  const [station, ...words] = splitWords(text.toUpperCase());
  if (words.length > heights.length) {
    throw new SoundingError("columnMismatch", lineNumber, text);
  }
  // Where pasting collapsed the spaces, the blank columns are the lowest: those below the station.
  const groups = splitAlignedColumns(header, text, 1) ?? [
    ...new Array<string>(heights.length - words.length).fill(""),
    ...words,
  ];
  return heights.flatMap((height, index) =>
    groups[index] === ""
      ? []
      : {
          ...decodeGroup(groups[index], height, lineNumber),
          height,
          lineNumber,
          stated: BULLETIN_CONVENTIONS,
          station,
        }
  );
}

/** A bulletin names only the day of the month, so the time is the match nearest to `now`. */
function findValidTime(lines: readonly TextLine[], now: EpochMillis): EpochMillis | null {
  const match = VALID_TIME.exec(lines.find((line) => VALID_TIME.test(line.text))?.text ?? "");
  if (!match) {
    return null;
  }
  const [day, hour, minute] = match.slice(1).map(Number);
  const today = new Date(now);
  const candidates = [-2, -1, 0, 1]
    .map((offset) =>
      Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + offset, day, hour, minute)
    )
    .filter((time) => new Date(time).getUTCDate() === day)
    .sort((first, second) => Math.abs(first - now) - Math.abs(second - now));
  return candidates[0] ?? null;
}

/** Reads an FB winds-aloft bulletin, with the rows of all its stations. */
export function* readBulletin(lines: readonly TextLine[], now: EpochMillis): Task<SoundingTable> {
  const rows: SoundingRow[] = [];
  let header: string | null = null;
  for (const [index, line] of lines.entries()) {
    if (index % LINES_PER_SLICE === 0) {
      yield;
    }
    if (isBulletinHeader(line)) {
      header = line.text;
    } else if (header !== null && STATION_ROW.test(line.text)) {
      rows.push(...readStationRow(header, line));
    }
  }
  return { format: "bulletin", rows, validAt: findValidTime(lines, now) };
}
