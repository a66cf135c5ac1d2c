/**
 * A track file has one JSON array per fix. Each record starts with its line break, so a record
 * that a killed process left incomplete never merges with the next one.
 */
import type { Flight } from "@/domain/recording/flight";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import type { FileStore } from "@/services/files";
import { getTrackPath } from "./paths";

export type TrackOwner = Pick<Flight, "id" | "altitudeOffsetM">;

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

const POINTS_PER_SLICE = 5000;
const CHARACTERS_PER_SLICE = 400_000;
const DEFAULT_PAGE_BYTES = 16_384;

function roundToScale(value: number | null, scale: number): number | null {
  return value === null ? null : Math.round(value * scale) / scale;
}

function encodePoint(point: TrackPoint, altitudeOffsetM: number): string {
  return `\n${JSON.stringify([
    Math.round(point.t),
    roundToScale(point.lat, 1e6),
    roundToScale(point.lon, 1e6),
    roundToScale(point.altM - altitudeOffsetM, 10),
    roundToScale(point.speedMs, 100),
    roundToScale(point.headingDeg, 1),
    roundToScale(point.accuracyM, 10),
  ])}`;
}

function isCompleteRecord(line: string): boolean {
  return line.startsWith("[") && line.endsWith("]");
}

function decodePoints(text: string, altitudeOffsetM: number): TrackPoint[] {
  const lines = text.split("\n").filter(isCompleteRecord);
  const records: TrackRecord[] = JSON.parse(`[${lines.join(",")}]`);
  // Indexing is several times faster than array destructuring without a JIT.
  return records.map((record) => ({
    t: record[0],
    lat: record[1],
    lon: record[2],
    altM: record[3] + altitudeOffsetM,
    speedMs: record[4],
    headingDeg: record[5],
    accuracyM: record[6],
  }));
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function appendTrackPoint(
  files: FileStore,
  flight: TrackOwner,
  point: TrackPoint
): Promise<void> {
  return files.appendText(getTrackPath(flight.id), encodePoint(point, flight.altitudeOffsetM));
}

/** Replaces the whole track. `points` must be in time order. */
export async function writeTrack(
  files: FileStore,
  flight: TrackOwner,
  points: readonly TrackPoint[]
): Promise<void> {
  let text = "";
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_SLICE) {
    if (startIndex > 0) {
      await yieldToEventLoop();
    }
    text += points
      .slice(startIndex, startIndex + POINTS_PER_SLICE)
      .map((point) => encodePoint(point, flight.altitudeOffsetM))
      .join("");
  }
  await files.write(getTrackPath(flight.id), text);
}

/** Returns every stored fix in time order. Decodes a long track in slices. */
export async function readTrack(files: FileStore, flight: TrackOwner): Promise<TrackPoint[]> {
  const text = (await files.readText(getTrackPath(flight.id))) ?? "";
  let points: TrackPoint[] = [];
  let offset = 0;
  while (offset < text.length) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    const lineBreakOffset = text.indexOf("\n", offset + CHARACTERS_PER_SLICE);
    const endOffset = lineBreakOffset < 0 ? text.length : lineBreakOffset;
    points = points.concat(decodePoints(text.slice(offset, endOffset), flight.altitudeOffsetM));
    offset = endOffset;
  }
  // Only a batch that the platform delivered late is stored out of order.
  const isSorted = points.every((point, index) => index === 0 || points[index - 1].t <= point.t);
  return isSorted ? points : points.sort((first, second) => first.t - second.t);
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
    points: decodePoints(text.slice(0, endOffset), flight.altitudeOffsetM),
  };
}
