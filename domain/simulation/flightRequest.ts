import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { Terrain } from "@/domain/terrain/terrain";
import type { WindField } from "@/domain/wind/field/windField";
import type { AltitudeStep } from "./altitudeStep";

export const MAX_FLIGHT_MIN = 96 * 60;

/** What the balloon can do and what it flies through. */
export interface FlightConditions {
  climbRateMs: number;
  descentRateMs: number;
  /** The ground elevation wherever `terrain` has none, usually the launch site's. */
  fallbackGroundM: number;
  terrain: Terrain | null;
  windField: WindField;
}

export type FlightEnd =
  /** A plan: the final descent is timed to touch down after `durationMin`. */
  | { kind: "landAfter"; durationMin: number }
  /** In flight: the final descent starts after `startMin` and ends on the terrain. */
  | { kind: "descendAfter"; startMin: number }
  /** No final descent: the flight stops after `durationMin` at the altitude of its steps. */
  | { kind: "stopAfter"; durationMin: number };

export interface FlightRequest extends FlightConditions {
  end: FlightEnd;
  start: TimedPosition;
  /** In any order. The balloon holds `start.altM` until the first step. */
  steps: readonly AltitudeStep[];
}

/** Returns the minutes until `end` takes effect. */
export function getEndMin(end: FlightEnd): number {
  return end.kind === "descendAfter" ? end.startMin : end.durationMin;
}

/** Throws a RangeError for a request that would give NaN positions or an unbounded simulation. */
export function validateFlightRequest(request: FlightRequest): void {
  const { climbRateMs, descentRateMs, end, fallbackGroundM, start, steps } = request;
  const endMin = getEndMin(end);
  if (!(endMin >= 0 && endMin <= MAX_FLIGHT_MIN)) {
    throw new RangeError(`end must be within 0 to ${MAX_FLIGHT_MIN} min, got ${endMin}.`);
  }
  if (!(climbRateMs > 0 && descentRateMs > 0)) {
    throw new RangeError(
      `climbRateMs and descentRateMs must be positive, got ${climbRateMs} and ${descentRateMs}.`
    );
  }
  if (![start.lat, start.lon, start.altM, start.t, fallbackGroundM].every(Number.isFinite)) {
    throw new RangeError(
      `start and fallbackGroundM must be finite, got ${JSON.stringify(start)} and ${fallbackGroundM}.`
    );
  }
  const invalidStep = steps.find((step) => !Number.isFinite(step.altitudeM + step.fromMin));
  if (invalidStep) {
    throw new RangeError(
      `A step must be finite, got ${invalidStep.altitudeM} m from ${invalidStep.fromMin} min.`
    );
  }
}
