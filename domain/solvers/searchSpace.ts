import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { FlightConditions } from "@/domain/simulation/flightRequest";
import type { Task } from "@/domain/tasks/task";
import { type AltitudeUnit, convertToBaseUnit } from "@/domain/units/units";
import type { AltitudeProfile, DriftModel } from "./profileDrift";
import { createWindTable } from "./windTable";

/** The solvers answer in whole multiples of these, so that the pilot reads round figures. */
const ALTITUDE_INCREMENTS_M: Record<AltitudeUnit, number> = {
  ft: convertToBaseUnit(25, "ft"),
  m: 10,
};
const MIN_DURATION_MIN = 5;

/** The altitudes, MSL, between which the pilot is willing to cruise. */
export interface AltitudeLimits {
  maxAltitudeM: number;
  minAltitudeM: number;
}

export interface SolverRequest extends FlightConditions, AltitudeLimits {
  /** The unit in which the answer is read. Defaults to metres. */
  altitudeUnit?: AltitudeUnit;
  /** The longest flight. */
  durationMin: number;
  start: TimedPosition;
}

export interface SearchSpace extends AltitudeLimits {
  altitudeIncrementM: number;
  maxDurationMin: number;
  minDurationMin: number;
  model: DriftModel;
}

export function getAltitudeIncrementM({
  altitudeUnit = "m",
}: Pick<SolverRequest, "altitudeUnit">): number {
  return ALTITUDE_INCREMENTS_M[altitudeUnit];
}

export function* createSearchSpace(
  request: SolverRequest,
  landingAltitudeM: number
): Task<SearchSpace> {
  const { climbRateMs, descentRateMs, durationMin, maxAltitudeM, minAltitudeM, start } = request;
  if (!(minAltitudeM <= maxAltitudeM)) {
    throw new RangeError(`minAltitudeM ${minAltitudeM} exceeds maxAltitudeM ${maxAltitudeM}.`);
  }
  const table = yield* createWindTable(request, start, {
    bottomM: Math.min(landingAltitudeM, minAltitudeM, start.altM),
    durationMin,
    topM: Math.max(maxAltitudeM, start.altM),
  });
  return {
    altitudeIncrementM: getAltitudeIncrementM(request),
    maxAltitudeM,
    maxDurationMin: durationMin,
    minAltitudeM,
    minDurationMin: Math.min(durationMin, MIN_DURATION_MIN),
    model: { climbRateMs, descentRateMs, landingAltitudeM, startAltitudeM: start.altM, table },
  };
}

/** Returns `count` values from `min` to `max`, spread evenly in whole increments, without repeats. */
export function getGridValues(
  min: number,
  max: number,
  count: number,
  increment: number
): number[] {
  const values = Array.from({ length: count }, (_, index) => {
    const incrementCount = Math.round(((max - min) * index) / (count - 1) / increment);
    return index === count - 1 ? max : Math.min(max, min + incrementCount * increment);
  });
  return [...new Set(values)];
}

export function getAltitudes(space: SearchSpace, count: number): number[] {
  return getGridValues(space.minAltitudeM, space.maxAltitudeM, count, space.altitudeIncrementM);
}

/** Returns profiles that hold one altitude, at each of `durationsMin`. */
export function getLevelProfiles(space: SearchSpace, durationsMin: number[]): AltitudeProfile[] {
  return durationsMin.flatMap((durationMin) =>
    getAltitudes(space, 41).map((altitudeM) => ({
      durationMin,
      steps: [{ altitudeM, fromMin: 0 }],
    }))
  );
}

/**
 * Returns profiles that change altitude once. In a steady wind two altitudes reach all that more
 * can, apart from the time spent between them.
 */
export function getTwoStepProfiles(space: SearchSpace, durationMin: number): AltitudeProfile[] {
  const altitudes = getAltitudes(space, 10);
  const quarterMin = Math.max(1, Math.floor(durationMin / 4));
  return getGridValues(quarterMin, 3 * quarterMin, 3, 1).flatMap((changeMin) =>
    altitudes.flatMap((firstM) =>
      altitudes
        .filter((secondM) => secondM !== firstM)
        .map((secondM) => ({
          durationMin,
          steps: [
            { altitudeM: firstM, fromMin: 0 },
            { altitudeM: secondM, fromMin: changeMin },
          ],
        }))
    )
  );
}
