import type { BalloonType } from "@/domain/balloon/balloonProfile";
import { getUsedKg } from "@/domain/consumables/supplyUsage";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { sampleTrack } from "@/domain/planning/trackSampling";
import { forEachInSteps } from "@/domain/tasks/forEachInSteps";
import { runTask, type Task } from "@/domain/tasks/task";
import type { EpochMillis } from "@/domain/time/epoch";
import { type Flight, type FlightTimes, getRecordedTimes } from "./flight";
import type { TimedPosition } from "./trackPoint";
import { findIndexAtTime } from "./trackWindow";

/** What the logbook's list, totals and search need, without the track file. */
export interface FlightSummary {
  balloonName: string | null;
  balloonType: BalloonType | null;
  /** Along the track. A gap counts as a straight line. */
  distanceM: number;
  /** From `startedAt` to the landing. Both follow the flight's `correctedTimes`. */
  durationMillis: number;
  id: string;
  /** Null for a flight without fixes. */
  maxAltitudeM: number | null;
  name: string;
  notes: string;
  pointCount: number;
  /** The times of the track, which a correction leaves as they are. */
  recordedTimes: FlightTimes;
  source: Flight["source"];
  /** The take-off, or the start of a recording that had none. */
  startedAt: EpochMillis;
  /** At most 24 positions from launch to landing. Empty for a flight without fixes. */
  thumbnail: LatLon[];
  /** The fuel or ballast used since the take-off. Null when none was logged. */
  usedKg: number | null;
}

const THUMBNAIL_POINT_COUNT = 24;
const THUMBNAIL_DECIMALS = 4;
// Legs shorter than this in time or length mostly measure GPS jitter.
const MIN_LEG_MILLIS = 20_000;
const MIN_LEG_M = 20;

function* measureDistanceM(points: readonly TimedPosition[]): Task<number> {
  const lastPoint = points.at(-1);
  if (!lastPoint) {
    return 0;
  }
  let distanceM = 0;
  let [legStart] = points;
  let nextCheckAt = legStart.t + MIN_LEG_MILLIS;
  yield* forEachInSteps(points, (point) => {
    if (point.t < nextCheckAt) {
      return;
    }
    nextCheckAt = point.t + MIN_LEG_MILLIS;
    const legM = getDistanceM(legStart, point);
    if (legM >= MIN_LEG_M) {
      distanceM += legM;
      legStart = point;
    }
  });
  return distanceM + getDistanceM(legStart, lastPoint);
}

export function getTrackDistanceM(points: readonly TimedPosition[]): number {
  return runTask(measureDistanceM(points));
}

function createThumbnail(points: readonly TimedPosition[]): LatLon[] {
  return sampleTrack(points, THUMBNAIL_POINT_COUNT).map(({ lat, lon }) => ({
    lat: Number(lat.toFixed(THUMBNAIL_DECIMALS)),
    lon: Number(lon.toFixed(THUMBNAIL_DECIMALS)),
  }));
}

export function summarizeTimes({
  landedAt,
  takeoffAt,
}: FlightTimes): Pick<FlightSummary, "durationMillis" | "startedAt"> {
  return { durationMillis: Math.max(0, landedAt - takeoffAt), startedAt: takeoffAt };
}

/** Summarizes the part of `points` between the take-off and the touchdown. */
export function* createSummaryTask(
  flight: Flight,
  points: readonly TimedPosition[]
): Task<FlightSummary> {
  const recordedTimes = getRecordedTimes(flight, points);
  const flownPoints = points.slice(
    findIndexAtTime(points, recordedTimes.takeoffAt - 1) + 1,
    findIndexAtTime(points, recordedTimes.landedAt) + 1
  );
  return {
    ...summarizeTimes(flight.correctedTimes ?? recordedTimes),
    balloonName: flight.profile?.name ?? null,
    balloonType: flight.profile?.type ?? null,
    distanceM: Math.round(yield* measureDistanceM(flownPoints)),
    id: flight.id,
    maxAltitudeM:
      flownPoints.length > 0
        ? flownPoints.reduce((max, { altM }) => (altM > max ? altM : max), flownPoints[0].altM)
        : null,
    name: flight.name,
    notes: flight.notes,
    pointCount: points.length,
    recordedTimes,
    source: flight.source,
    thumbnail: createThumbnail(flownPoints),
    usedKg: getUsedKg(flight),
  };
}

export function summarizeFlight(flight: Flight, points: readonly TimedPosition[]): FlightSummary {
  return runTask(createSummaryTask(flight, points));
}
