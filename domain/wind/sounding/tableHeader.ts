import Papa from "papaparse";
import { splitWords } from "./alignedColumns";
import { SoundingError } from "./soundingError";
import type { TextLine } from "./soundingTable";
import { getLabelWords, normalizeLabel, QUALIFIER_WORDS } from "./statedConventions";

export const DELIMITERS = ["\t", ";", "|", ",", " "] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export interface TableHeader {
  delimiter: Delimiter;
  /** Normalized. */
  names: string[];
  heightIndex: number;
  /** Equal to `speedIndex` for a combined column such as "270/10". */
  directionIndex: number;
  speedIndex: number;
}

const OTHER_QUANTITY = /gust|vertical|pressure|hpa|\bmb|temp|cloud|° ?[cf]\b/;
/** Each role has a pattern for its names, and a weaker one for a column named only by a unit. */
const HEIGHT_NAMES = [/height|hght|\bhgt|\balt|h(ö|oe)he/, /level|\b(agl|a?msl|ft|feet|m)\b/];
const DIRECTION_NAMES = [
  /dir|drct|richtung|heading|hdg|track|course|bearing/,
  /\b(from|to|deg|degrees)\b|°/,
];
const SPEED_NAMES = [/speed|spd|sknt|sped|velocity|geschw/, /\b(kts?|kn|knots?|mph|kmh|kph|mps)\b/];
const COMBINED_NAME = /\bwinds?\b/;
const WIDE_SPACE = / {2,}/;
const DIGIT = /\d/;

export function splitCells(text: string, delimiter: Delimiter): string[] {
  if (delimiter === " ") {
    return joinQualifiers(splitWords(text));
  }
  const cells = text.includes('"')
    ? (Papa.parse<string[]>(text, { delimiter }).data[0] ?? [])
    : text.split(delimiter);
  return cells.map((cell) => cell.trim());
}

/** Joins "1000 ft agl" or "speed (kt)" into one cell, and "wind speed" likewise. */
export function joinQualifiers(words: readonly string[]): string[] {
  const cells: string[] = [];
  for (const word of words) {
    const isQualifier =
      !DIGIT.test(word) && getLabelWords(word).every((part) => QUALIFIER_WORDS.has(part));
    if (cells.length > 0 && (isQualifier || cells.at(-1) === "wind")) {
      cells[cells.length - 1] += ` ${word}`;
    } else {
      cells.push(word);
    }
  }
  return cells;
}

function findColumns(names: readonly string[], patterns: readonly RegExp[]): number[] {
  const matchesByPattern = patterns.map((pattern) =>
    names.flatMap((name, index) => (pattern.test(name) && !OTHER_QUANTITY.test(name) ? index : []))
  );
  return matchesByPattern.find((matches) => matches.length > 0) ?? [];
}

function matchColumns(cells: string[], delimiter: Delimiter, line: TextLine): TableHeader | null {
  const names = cells.map((cell) => cell.replaceAll("_", " "));
  const [heightIndex] = findColumns(names, HEIGHT_NAMES);
  const otherNames = names.map((name, index) => (index === heightIndex ? "" : name));
  const [combinedIndex] = findColumns(otherNames, [COMBINED_NAME]);
  const directionIndices = findColumns(otherNames, DIRECTION_NAMES);
  const directionIndex = directionIndices[0] ?? combinedIndex;
  const speedIndex = findColumns(otherNames, SPEED_NAMES)[0] ?? combinedIndex;
  if (heightIndex === undefined || directionIndex === undefined || speedIndex === undefined) {
    return null;
  }
  if (directionIndices.length > 1) {
    throw new SoundingError("severalSoundings", line.lineNumber, line.text);
  }
  return { delimiter, directionIndex, heightIndex, names, speedIndex };
}

/** Returns the columns that `line` names, or null if it is not the header of a wind table. */
export function readTableHeader(line: TextLine): TableHeader | null {
  const label = normalizeLabel(line.text);
  const candidates: [string[], Delimiter][] = [
    ...DELIMITERS.slice(0, -1).map((delimiter): [string[], Delimiter] => [
      splitCells(label, delimiter),
      delimiter,
    ]),
    [label.trim().split(WIDE_SPACE), " "],
    [splitCells(label, " "), " "],
    [splitWords(label), " "],
  ];
  for (const [cells, delimiter] of candidates) {
    const header = matchColumns(cells, delimiter, line);
    if (header) {
      return header;
    }
  }
  return null;
}

/** Returns `header` with the units of `line` added, or null if `line` is not a row of units. */
export function addUnitRow(header: TableHeader, line: TextLine): TableHeader | null {
  const label = normalizeLabel(line.text);
  const units = header.delimiter === " " ? splitWords(label) : splitCells(label, header.delimiter);
  const heightWords = getLabelWords(units[header.heightIndex] ?? "");
  if (DIGIT.test(label) || !heightWords.some((word) => QUALIFIER_WORDS.has(word))) {
    return null;
  }
  return { ...header, names: header.names.map((name, index) => `${name} ${units[index] ?? ""}`) };
}
