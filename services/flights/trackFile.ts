/**
 * A track file has one JSON array per fix. Each record starts with its line break, so a record
 * that a killed process left incomplete never merges with the next one.
 */
import type { Flight } from "@/domain/recording/flight";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { findIndexAtTime } from "@/domain/recording/trackWindow";
import type { Task } from "@/domain/tasks/task";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import { getTrackPath } from "./paths";

type TrackOffsets = Pick<Flight, "altitudeOffsetM" | "timeOffsetMillis">;

export type TrackOwner = Pick<Flight, "id"> & TrackOffsets;

export interface TrackPage {
  /** The cursor after this page. It equals the given cursor when nothing new is stored. */
  nextCursor: number;
  points: TrackPoint[];
}

type TrackRecord = [
  t: number,
  lat: number,
  lon: number,
  altM: number,
  speedMs: number | null,
  headingDeg: number | null,
  accuracyM: number | null,
];

const FIELD_COUNT = 7;
const NUMBER = "-?(?:0|[1-9]\\d*)(?:\\.\\d+)?";
/** Matches only valid JSON, so a damaged record is skipped and costs no other. */
const COMPLETE_RECORD = new RegExp(
  `\\[${NUMBER}(?:,${NUMBER}){3}(?:,(?:null|${NUMBER})){3}\\]`,
  "g"
);
const POINTS_PER_STEP = 1000;
const CHARACTERS_PER_STEP = 100_000;
const DEFAULT_PAGE_BYTES = 16_384;

function roundToScale(value: number | null, scale: number): number | null {
  return value === null ? null : Math.round(value * scale) / scale;
}

function encodePoint(point: TrackPoint, offsets: TrackOffsets): string {
  return `\n${JSON.stringify([
    Math.round(point.t - offsets.timeOffsetMillis),
    roundToScale(point.lat, 1e6),
    roundToScale(point.lon, 1e6),
    roundToScale(point.altM - offsets.altitudeOffsetM, 10),
    roundToScale(point.speedMs, 100),
    roundToScale(point.headingDeg, 1),
    roundToScale(point.accuracyM, 10),
  ])}`;
}

/** Returns null when `text` has a damaged record. It is much faster than `COMPLETE_RECORD`. */
function parseIntactRecords(text: string): TrackRecord[] | null {
  try {
    const records: TrackRecord[] = JSON.parse(`[${text.slice(1).replaceAll("\n", ",")}]`);
    return records.every((record) => record.length === FIELD_COUNT) ? records : null;
  } catch {
    return null;
  }
}

function decodePoints(text: string, offsets: TrackOffsets): TrackPoint[] {
  const records: TrackRecord[] =
    parseIntactRecords(text) ?? JSON.parse(`[${(text.match(COMPLETE_RECORD) ?? []).join(",")}]`);
  const { altitudeOffsetM, timeOffsetMillis } = offsets;
  // Indexing is several times faster than array destructuring without a JIT.
  return records.map((record) => ({
    t: record[0] + timeOffsetMillis,
    lat: record[1],
    lon: record[2],
    altM: record[3] + altitudeOffsetM,
    speedMs: record[4],
    headingDeg: record[5],
    accuracyM: record[6],
  }));
}

function encodePoints(points: readonly TrackPoint[], offsets: TrackOffsets): string {
  return points.map((point) => encodePoint(point, offsets)).join("");
}

function* createEncodingTask(points: readonly TrackPoint[], offsets: TrackOffsets): Task<string> {
  let text = "";
  for (let index = 0; index < points.length; index += POINTS_PER_STEP) {
    text += encodePoints(points.slice(index, index + POINTS_PER_STEP), offsets);
    yield;
  }
  return text;
}

function* createDecodingTask(text: string, offsets: TrackOffsets): Task<TrackPoint[]> {
  const track: TrackPoint[] = [];
  let lastTime = Number.NEGATIVE_INFINITY;
  for (let offset = 0; offset < text.length; ) {
    const lineBreakOffset = text.indexOf("\n", offset + CHARACTERS_PER_STEP);
    const endOffset = lineBreakOffset < 0 ? text.length : lineBreakOffset;
    for (const point of decodePoints(text.slice(offset, endOffset), offsets)) {
      if (point.t > lastTime) {
        track.push(point);
        lastTime = point.t;
      } else {
        insertLatePoint(track, point);
      }
    }
    offset = endOffset;
    yield;
  }
  return track;
}

/** A late batch is stored out of order, and a write that was retried can repeat a record. */
function insertLatePoint(track: TrackPoint[], point: TrackPoint): void {
  const previousIndex = findIndexAtTime(track, point.t);
  if (track[previousIndex]?.t !== point.t) {
    track.splice(previousIndex + 1, 0, point);
  }
}

export function appendTrackPoints(
  files: FileStore,
  flight: TrackOwner,
  points: readonly TrackPoint[]
): Promise<void> {
  return files.appendText(getTrackPath(flight.id), encodePoints(points, flight));
}

/** Replaces the whole track. `points` must be in time order. */
export async function writeTrack(
  files: FileStore,
  flight: TrackOwner,
  points: readonly TrackPoint[]
): Promise<void> {
  const text = await runTaskInSlices(createEncodingTask(points, flight));
  await files.write(getTrackPath(flight.id), text);
}

/** Returns every stored fix once, in time order. */
export async function readTrack(files: FileStore, flight: TrackOwner): Promise<TrackPoint[]> {
  const text = (await files.readText(getTrackPath(flight.id))) ?? "";
  return runTaskInSlices(createDecodingTask(text, flight));
}

/** Returns the fixes stored after `cursor`, a byte offset that starts at 0, in stored order. */
export async function readTrackPage(
  files: FileStore,
  flight: TrackOwner,
  cursor: number,
  maxBytes = DEFAULT_PAGE_BYTES
): Promise<TrackPage> {
  const bytes = await files.readRange(getTrackPath(flight.id), cursor, maxBytes);
  // The file is ASCII, so character offsets are byte offsets.
  const text = bytes ? new TextDecoder().decode(bytes) : "";
  const lastLineOffset = text.lastIndexOf("\n");
  const isDamagedThroughout = lastLineOffset <= 0 && text.length === maxBytes;
  const endOffset =
    text.endsWith("]") || isDamagedThroughout ? text.length : Math.max(0, lastLineOffset);
  return {
    nextCursor: cursor + endOffset,
    points: decodePoints(text.slice(0, endOffset), flight),
  };
}
