import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@/domain/recording/flight";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { getEndpoints } from "@/domain/recording/trackWindow";
import { forEachInSteps } from "@/domain/tasks/forEachInSteps";
import type { Task } from "@/domain/tasks/task";
import { type EpochMillis, MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { getXmlEncoding } from "@/domain/xml/xmlEncoding";
import { type GpxDocument, type GpxPoint, GpxReader } from "./GpxReader";
import { checkGpxFileSize, GpxFileError, MAX_GPX_FLIGHT_COUNT } from "./gpxFileError";
import { parseGpxValue } from "./gpxValues";

const CHUNK_BYTES = 16_384;
/** Some loggers write every flight into one track. A longer pause than this separates two. */
const MAX_PAUSE_MILLIS = 12 * MILLIS_PER_HOUR;

type TimedGpxPoint = GpxPoint & { t: EpochMillis };

export interface GpxFlight {
  /** Null unless the file marks it. */
  landingAt: EpochMillis | null;
  name: string;
  notes: string;
  /** At least two, in time order. */
  points: TrackPoint[];
  /** Null unless the file marks it. */
  takeoffAt: EpochMillis | null;
}

/** Accounts for every track point that was not imported as it stands in the file. */
export interface GpxPointCounts {
  /** Imported, with an altitude interpolated from their neighbours. */
  interpolated: number;
  /** Omitted: at the time of another point. */
  repeated: number;
  /** Omitted: without a time. */
  untimed: number;
  /** Omitted: alone in a track, or in a track without any altitude. */
  unusable: number;
}

export interface ParsedGpx {
  flights: GpxFlight[];
  pointCounts: GpxPointCounts;
}

function* createChunkDecoder(bytes: Uint8Array): Generator<string> {
  try {
    const decoder = new TextDecoder(getXmlEncoding(bytes), { fatal: true });
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const text = decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream: true });
      yield offset === 0 ? text.trimStart() : text;
    }
  } catch (cause) {
    throw new GpxFileError({ code: "wrongEncoding" }, { cause });
  }
}

function* readDocument(
  bytes: Uint8Array,
  onProgress: (fraction: number) => void
): Task<GpxDocument> {
  const reader = new GpxReader();
  let byteCount = 0;
  for (const chunk of createChunkDecoder(bytes)) {
    reader.write(chunk);
    byteCount += CHUNK_BYTES;
    onProgress(Math.min(1, byteCount / bytes.length));
    yield;
  }
  return reader.close();
}

function isTimed(point: GpxPoint): point is TimedGpxPoint {
  return point.t !== null;
}

/** Returns the timed `points` in time order, split at long pauses. */
function* splitIntoRuns(points: GpxPoint[], counts: GpxPointCounts): Task<TimedGpxPoint[][]> {
  const timedPoints: TimedGpxPoint[] = [];
  let isSorted = true;
  yield* forEachInSteps(points, (point) => {
    if (isTimed(point)) {
      isSorted &&= point.t >= (timedPoints.at(-1)?.t ?? point.t);
      timedPoints.push(point);
    }
  });
  counts.untimed += points.length - timedPoints.length;
  // A sort cannot yield, and takes a frame or more on a three-day track.
  if (!isSorted) {
    timedPoints.sort((first, second) => first.t - second.t);
  }
  const runs: TimedGpxPoint[][] = [];
  yield* forEachInSteps(timedPoints, (point, index) => {
    const intervalMillis = index === 0 ? null : point.t - timedPoints[index - 1].t;
    if (intervalMillis === null || intervalMillis > MAX_PAUSE_MILLIS) {
      runs.push([point]);
    } else if (intervalMillis === 0) {
      counts.repeated += 1;
    } else {
      runs.at(-1)?.push(point);
    }
  });
  return runs;
}

/** Returns no points for a run that cannot be a flight. */
function* createTrackPoints(run: TimedGpxPoint[], counts: GpxPointCounts): Task<TrackPoint[]> {
  const known = run.filter(
    (point): point is TimedGpxPoint & { altM: number } => point.altM !== null
  );
  if (run.length < 2 || known.length === 0) {
    counts.unusable += run.length;
    return [];
  }
  counts.interpolated += run.length - known.length;
  const points: TrackPoint[] = [];
  let nextIndex = 0;
  yield* forEachInSteps(run, ({ altM, lat, lon, t }) => {
    const before = known[Math.max(0, nextIndex - 1)];
    const after = known[Math.min(known.length - 1, nextIndex)];
    const fraction = before === after ? 0 : (t - before.t) / (after.t - before.t);
    points.push({
      accuracyM: null,
      altM: altM ?? before.altM + fraction * (after.altM - before.altM),
      headingDeg: null,
      lat,
      lon,
      speedMs: null,
      t,
    });
    nextIndex += altM === null ? 0 : 1;
  });
  return points;
}

function findWaypointTime(document: GpxDocument, type: string, points: TrackPoint[]) {
  const { first, last } = getEndpoints(points);
  const times = document.waypoints
    .filter((waypoint) => waypoint.type === type)
    .map(({ time }) => parseGpxValue("time", time));
  return times.find((time) => time !== null && time >= first.t && time <= last.t) ?? null;
}

function getEmptyFileCode({ tracks }: GpxDocument): "noTrack" | "noTimes" | "noAltitudes" {
  const pointLists = tracks.map(({ points }) => points).filter((points) => points.length >= 2);
  if (pointLists.length === 0) {
    return "noTrack";
  }
  const hasAltitudes = pointLists.some((points) => points.some(({ altM }) => altM !== null));
  const hasTimes = pointLists.some((points) => points.some(({ t }) => t !== points[0].t));
  return hasTimes && !hasAltitudes ? "noAltitudes" : "noTimes";
}

/** Reads each track of a GPX file as a flight. Throws a `GpxFileError` that names the cause of a refusal. */
export function* createGpxParseTask(
  bytes: Uint8Array,
  onProgress: (fraction: number) => void = () => undefined
): Task<ParsedGpx> {
  checkGpxFileSize(bytes.length);
  const document = yield* readDocument(bytes, onProgress);
  const pointCounts = { interpolated: 0, repeated: 0, untimed: 0, unusable: 0 };
  const flights: GpxFlight[] = [];
  for (const track of document.tracks) {
    for (const run of yield* splitIntoRuns(track.points, pointCounts)) {
      const points = yield* createTrackPoints(run, pointCounts);
      if (points.length > 0) {
        flights.push({
          landingAt: findWaypointTime(document, "landing", points),
          name: (track.name || document.name).replace(/\s+/g, " ").slice(0, MAX_NAME_LENGTH),
          notes: track.description.slice(0, MAX_NOTES_LENGTH),
          points,
          takeoffAt: findWaypointTime(document, "takeoff", points),
        });
      }
      if (flights.length > MAX_GPX_FLIGHT_COUNT) {
        throw new GpxFileError({ code: "tooManyFlights" });
      }
    }
  }
  if (flights.length === 0) {
    throw new GpxFileError({ code: getEmptyFileCode(document) });
  }
  return { flights, pointCounts };
}
