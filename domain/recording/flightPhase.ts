import { getDistanceM } from "@/domain/geo/geodesy";
import type { ElevationSample } from "@/domain/terrain/terrain";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { findRestIndex, isAtGroundLevel, isStationaryAt, LEG_MILLIS } from "./groundContact";
import type { TimedPosition, TrackPoint } from "./trackPoint";
import { findIndexAtTime, getEndpoints, getMeanSpeedMs, getWindow } from "./trackWindow";

export type FlightPhase =
  | { kind: "beforeTakeoff" }
  | { kind: "airborne"; takeoffAt: EpochMillis }
  /**
   * `landed` waits for the pilot's answer, and `dismissed` follows "still flying". `drivenAway` is
   * `landed` after the phone left in a vehicle, so that the drive cannot move the touchdown.
   */
  | {
      kind: "landed" | "dismissed" | "drivenAway";
      takeoffAt: EpochMillis;
      touchdown: TimedPosition;
    };

const HISTORY_MILLIS = 10 * MILLIS_PER_MINUTE;
/** A change must last this long, so that one stray fix decides nothing. */
const CONFIRMATION_MILLIS = 10_000;
const TAKEOFF_CLIMB_M = 30;
const TAKEOFF_DISTANCE_M = 300;
const DEPARTURE_DISTANCE_M = 1000;
const REARM_ALTITUDE_CHANGE_M = 15;
const REARM_DISTANCE_M = 60;
const VEHICLE_SPEED_MS = 8;
const VEHICLE_MILLIS = 60_000;
const OUTAGE_MILLIS = 30 * MILLIS_PER_MINUTE;

function getHistoryStartIndex(track: readonly TrackPoint[]): number {
  return findIndexAtTime(track, getEndpoints(track).last.t - HISTORY_MILLIS) + 1;
}

function isSustained(track: readonly TrackPoint[], test: (point: TrackPoint) => boolean): boolean {
  return getWindow(track, CONFIRMATION_MILLIS).every(test);
}

function hasTakenOff(track: readonly TrackPoint[], ground: ElevationSample | null): boolean {
  const history = track.slice(getHistoryStartIndex(track));
  const altitudesM = Float64Array.from(history, ({ altM }) => altM).sort();
  const medianAltitudeM = altitudesM[Math.floor((altitudesM.length - 1) / 2)];
  // The second fix is the origin, because a receiver's first can be far off.
  const origin = history[1] ?? history[0];
  return isSustained(
    track,
    (point) =>
      !isAtGroundLevel(point, ground) &&
      (point.altM - medianAltitudeM > TAKEOFF_CLIMB_M ||
        getDistanceM(origin, point) > TAKEOFF_DISTANCE_M)
  );
}

function findTakeoffTime(track: readonly TrackPoint[]): EpochMillis {
  const startIndex = getHistoryStartIndex(track);
  let index = track.length - 1;
  while (index > startIndex && !isStationaryAt(track, index)) {
    index -= 1;
  }
  return track[index].t;
}

/** A phone that was switched on again long after the flight must not add that time and place. */
function findFixBeforeOutage(track: readonly TrackPoint[], point: TrackPoint): TrackPoint | null {
  const [legStart] = getWindow(track, LEG_MILLIS, findIndexAtTime(track, point.t));
  const previous = track[findIndexAtTime(track, legStart.t) - 1];
  return previous && legStart.t - previous.t > OUTAGE_MILLIS ? previous : null;
}

/** Returns the fix at which the rest that includes `restIndex` began, or that fix if it is moving. */
export function findTouchdown(
  track: readonly TrackPoint[],
  restIndex = track.length - 1
): TimedPosition {
  const startIndex = getHistoryStartIndex(track);
  let touchdown = track[restIndex];
  for (let index = restIndex; index > startIndex; index -= 1) {
    if (!isStationaryAt(track, index)) {
      break;
    }
    [touchdown] = getWindow(track, LEG_MILLIS, index);
  }
  const { altM, lat, lon, t } = findFixBeforeOutage(track, touchdown) ?? touchdown;
  return { altM, lat, lon, t };
}

/** Returns the time of a landing that the pilot marks `now`. GPS can have failed shortly before it. */
export function getMarkedLandingTime(
  track: readonly TrackPoint[],
  touchdown: TimedPosition,
  now: EpochMillis
): EpochMillis {
  const isLastFixMoving = touchdown.t === track.at(-1)?.t;
  return isLastFixMoving && now - touchdown.t <= OUTAGE_MILLIS
    ? Math.max(now, touchdown.t)
    : touchdown.t;
}

function isAwayFrom(origin: TimedPosition, point: TrackPoint, heightM: number, distanceM: number) {
  return Math.abs(point.altM - origin.altM) > heightM || getDistanceM(origin, point) > distanceM;
}

function isAtVehicleSpeed(track: readonly TrackPoint[]): boolean {
  const { first, last } = getEndpoints(getWindow(track, VEHICLE_MILLIS));
  return last.t - first.t >= VEHICLE_MILLIS && getMeanSpeedMs(first, last) > VEHICLE_SPEED_MS;
}

/** Returns the phase after the newest fix of `track`, or `phase` itself when it is unchanged. */
export function advancePhase(
  phase: FlightPhase,
  track: readonly TrackPoint[],
  ground: ElevationSample | null
): FlightPhase {
  if (phase.kind === "beforeTakeoff") {
    return hasTakenOff(track, ground)
      ? { kind: "airborne", takeoffAt: findTakeoffTime(track) }
      : phase;
  }
  const { takeoffAt } = phase;
  if (phase.kind === "airborne") {
    const restIndex = findRestIndex(track, ground);
    return restIndex === null
      ? phase
      : { kind: "landed", takeoffAt, touchdown: findTouchdown(track, restIndex) };
  }
  const { kind, touchdown } = phase;
  if (kind === "landed" && isAtVehicleSpeed(track)) {
    return { kind: "drivenAway", takeoffAt, touchdown };
  }
  const isFlyingAgain = isSustained(track, (point) =>
    kind === "dismissed"
      ? isAwayFrom(touchdown, point, REARM_ALTITUDE_CHANGE_M, REARM_DISTANCE_M)
      : kind === "landed" &&
        !isAtGroundLevel(point, ground) &&
        isAwayFrom(touchdown, point, TAKEOFF_CLIMB_M, DEPARTURE_DISTANCE_M)
  );
  return isFlyingAgain ? { kind: "airborne", takeoffAt } : phase;
}

/** Returns the touchdown that the pilot is asked to confirm, or null. */
export function getPendingTouchdown(phase: FlightPhase): TimedPosition | null {
  return phase.kind === "landed" || phase.kind === "drivenAway" ? phase.touchdown : null;
}

export function dismissLanding(phase: FlightPhase): FlightPhase {
  return "touchdown" in phase ? { ...phase, kind: "dismissed" } : phase;
}
