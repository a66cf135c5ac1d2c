import { getDistanceM } from "@/domain/geo/geodesy";
import type { GpxFlight } from "@/domain/gpx/parseGpx";
import { sampleTrack } from "@/domain/planning/trackSampling";
import { createFlight, type Flight } from "@/domain/recording/flight";
import {
  advancePhase,
  type FlightPhase,
  findTouchdown,
  getPendingTouchdown,
} from "@/domain/recording/flightPhase";
import type { TimedPosition, TrackPoint } from "@/domain/recording/trackPoint";
import { findIndexAtTime, getEndpoints } from "@/domain/recording/trackWindow";
import { forEachInSteps } from "@/domain/tasks/forEachInSteps";
import type { Task } from "@/domain/tasks/task";
import type { EpochMillis } from "@/domain/time/epoch";
import { MAX_SAMPLE_AGE_MILLIS } from "@/domain/wind/field/driftSamples";
import { addTrackFix, EMPTY_TRACK_WINDS, getTrackWindLayers } from "@/domain/wind/field/trackWinds";
import type { WindLayer } from "@/domain/wind/windLayer";

const PHASE_INTERVAL_MILLIS = 10_000;
const REST_RADIUS_M = 10;
const POINTS_PER_STEP = 25;
const COMPARED_POINT_COUNT = 100;
/** Allows for the rounding of coordinates by other programs. */
const MAX_COPY_DISTANCE_M = 3;
/** Allows for programs that drop fractions of a second. */
const MAX_COPY_OFFSET_MILLIS = 1000;

interface FlightTimes {
  endedAt: EpochMillis;
  takeoffAt: EpochMillis | null;
}

/** Returns when the track reached `touchdown`. A logger can write too few points at rest to detect it. */
function findArrivalTime(points: readonly TrackPoint[], touchdown: TimedPosition): EpochMillis {
  const isAtTouchdown = (point: TrackPoint): boolean =>
    Math.hypot(getDistanceM(point, touchdown), point.altM - touchdown.altM) <= REST_RADIUS_M;
  let index = findIndexAtTime(points, touchdown.t);
  while (index > 0 && isAtTouchdown(points[index - 1])) {
    index -= 1;
  }
  return points[index].t;
}

/** Applies the recorder's take-off and landing detection to a stored track. */
export function* detectPhase(points: readonly TrackPoint[]): Task<FlightPhase> {
  const track: TrackPoint[] = [];
  let phase = { kind: "beforeTakeoff" } as FlightPhase;
  let nextCheckAt = points[0].t;
  yield* forEachInSteps(
    points,
    (point) => {
      track.push(point);
      if (point.t >= nextCheckAt) {
        phase = advancePhase(phase, track, null);
        nextCheckAt = point.t + PHASE_INTERVAL_MILLIS;
      }
    },
    POINTS_PER_STEP
  );
  return phase;
}

function* detectFlightTimes(points: readonly TrackPoint[]): Task<FlightTimes> {
  const phase = yield* detectPhase(points);
  const wholeTrack = { endedAt: getEndpoints(points).last.t, takeoffAt: null };
  if (phase.kind === "beforeTakeoff") {
    return wholeTrack;
  }
  const endedAt = findArrivalTime(points, getPendingTouchdown(phase) ?? findTouchdown(points));
  return endedAt > phase.takeoffAt ? { endedAt, takeoffAt: phase.takeoffAt } : wholeTrack;
}

function* measureWinds(points: readonly TrackPoint[], times: FlightTimes): Task<WindLayer[]> {
  if (times.takeoffAt === null) {
    return [];
  }
  const oldestAt = Math.max(times.takeoffAt, times.endedAt - MAX_SAMPLE_AGE_MILLIS);
  let winds = EMPTY_TRACK_WINDS;
  yield* forEachInSteps(
    points.slice(findIndexAtTime(points, oldestAt), findIndexAtTime(points, times.endedAt) + 1),
    (point) => {
      winds = addTrackFix(winds, point);
    },
    POINTS_PER_STEP
  );
  return getTrackWindLayers(winds);
}

/** Creates the record of a flight from a file, with the times and winds that a recording would have. */
export function* createImportedFlightTask(id: string, source: GpxFlight): Task<Flight> {
  const { landingAt, name, notes, points, takeoffAt } = source;
  const times =
    takeoffAt !== null && landingAt !== null && landingAt > takeoffAt
      ? { endedAt: landingAt, takeoffAt }
      : yield* detectFlightTimes(points);
  const { lat, lon } = points[findIndexAtTime(points, times.endedAt)];
  return createFlight({
    ...times,
    id,
    landing: { lat, lon },
    measuredWinds: yield* measureWinds(points, times),
    name,
    notes,
    source: "imported",
    startedAt: points[0].t,
  });
}

/** Returns whether `points` repeat all or part of `storedPoints`. Another balloon's track does not. */
export function isTrackCopy(
  points: readonly TimedPosition[],
  storedPoints: readonly TimedPosition[]
): boolean {
  return sampleTrack(points, COMPARED_POINT_COUNT).every((point) => {
    const index = findIndexAtTime(storedPoints, point.t);
    return storedPoints
      .slice(Math.max(0, index), index + 2)
      .some(
        (stored) =>
          Math.abs(stored.t - point.t) < MAX_COPY_OFFSET_MILLIS &&
          getDistanceM(stored, point) <= MAX_COPY_DISTANCE_M
      );
  });
}
