import { getBearingDeg } from "@/domain/geo/geodesy";
import { type ElevationSample, isPreciseElevation } from "@/domain/terrain/terrain";
import { type EpochMillis, getAgeMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { TimedPosition, TrackPoint } from "./trackPoint";
import { getEndpoints, getMeanSpeedMs, getWindow } from "./trackWindow";

/** The smoothed state at the newest fix. A null field is unknown. */
export interface InstrumentReading extends TimedPosition {
  accuracyM: number | null;
  groundSpeedMs: number | null;
  /** The true direction of travel. Null while stationary. */
  headingDeg: number | null;
  verticalSpeedMs: number | null;
}

export interface Height {
  heightM: number;
  reference: "ground" | "coarseGround" | "launch";
}

const SMOOTHING_MILLIS = 8000;
const MIN_HEADING_SPEED_MS = 0.3;
const MIN_MOVING_SPEED_MS = 1;
const STALE_AFTER_MILLIS = 12_000;

/** Fits a line to the altitudes. Unlike a moving average, its end does not lag a steady descent. */
function fitAltitude(points: readonly TrackPoint[]): { altM: number; slopeMs: number | null } {
  const { last } = getEndpoints(points);
  let timeSum = 0;
  let timeSquareSum = 0;
  let altitudeSum = 0;
  let productSum = 0;
  for (const { altM, t } of points) {
    const seconds = (t - last.t) / MILLIS_PER_SECOND;
    timeSum += seconds;
    timeSquareSum += seconds * seconds;
    altitudeSum += altM;
    productSum += seconds * altM;
  }
  const determinant = points.length * timeSquareSum - timeSum * timeSum;
  if (determinant === 0) {
    return { altM: last.altM, slopeMs: null };
  }
  const slopeMs = (points.length * productSum - timeSum * altitudeSum) / determinant;
  return { altM: (altitudeSum - slopeMs * timeSum) / points.length, slopeMs };
}

/** Averages the receiver's speeds, or derives the speed from the positions when it gave none. */
function getGroundSpeedMs(points: readonly TrackPoint[]): number | null {
  const speedsMs = points.map(({ speedMs }) => speedMs).filter((speedMs) => speedMs !== null);
  if (speedsMs.length > 0) {
    return speedsMs.reduce((sum, speedMs) => sum + speedMs, 0) / speedsMs.length;
  }
  const { first, last } = getEndpoints(points);
  return last.t > first.t ? getMeanSpeedMs(first, last) : null;
}

/** Returns null for an empty track. Reads only the last seconds of `track`. */
export function readInstruments(track: readonly TrackPoint[]): InstrumentReading | null {
  if (track.length === 0) {
    return null;
  }
  const points = getWindow(track, SMOOTHING_MILLIS);
  const { first, last } = getEndpoints(points);
  const { altM, slopeMs } = fitAltitude(points);
  const groundSpeedMs = getGroundSpeedMs(points);
  const hasHeading = groundSpeedMs !== null && groundSpeedMs >= MIN_HEADING_SPEED_MS;
  const headingDeg = last.headingDeg ?? (last.t > first.t ? getBearingDeg(first, last) : null);
  return {
    accuracyM: last.accuracyM,
    altM,
    groundSpeedMs,
    headingDeg: hasHeading ? headingDeg : null,
    lat: last.lat,
    lon: last.lon,
    t: last.t,
    verticalSpeedMs: slopeMs,
  };
}

export function isMoving({ groundSpeedMs, verticalSpeedMs }: InstrumentReading): boolean {
  return Math.hypot(groundSpeedMs ?? 0, verticalSpeedMs ?? 0) >= MIN_MOVING_SPEED_MS;
}

/**
 * Returns the best height that the terrain supports. Coarse terrain says nothing within its own
 * uncertainty of the ground, so there the height is above the launch point, and can be negative.
 */
export function getHeight(
  altitudeM: number,
  ground: ElevationSample | null,
  launchAltitudeM: number
): Height {
  if (ground && isPreciseElevation(ground)) {
    return { heightM: Math.max(0, altitudeM - ground.elevationM), reference: "ground" };
  }
  return ground && altitudeM - ground.elevationM > ground.uncertaintyM
    ? { heightM: altitudeM - ground.elevationM, reference: "coarseGround" }
    : { heightM: altitudeM - launchAltitudeM, reference: "launch" };
}

export function isReadingStale(reading: TimedPosition, now: EpochMillis): boolean {
  return getAgeMillis(reading.t, now) > STALE_AFTER_MILLIS;
}
