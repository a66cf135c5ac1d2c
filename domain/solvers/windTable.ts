import type { TimedPosition } from "@/domain/recording/trackPoint";
import { advancePoint, createStartPoint } from "@/domain/simulation/driftStep";
import type { FlightConditions } from "@/domain/simulation/flightRequest";
import type { Task } from "@/domain/tasks/task";
import type { WindVector } from "@/domain/wind/field/windVector";

const LEVEL_COUNT = 81;
const MIN_SLICE_COUNT = 6;
const MAX_SLICE_COUNT = 36;
const SLICE_MIN = 20;

/** The wind by altitude and elapsed time, on which a search can try thousands of profiles. */
export interface WindTable {
  bottomM: number;
  levelSpacingM: number;
  sliceSeconds: number;
  /** Indexed by level, then by time slice. */
  winds: WindVector[][];
}

export interface WindTableExtent {
  bottomM: number;
  durationMin: number;
  topM: number;
}

/** Samples each level along the track of a balloon that holds it, so winds vary with distance too. */
export function* createWindTable(
  conditions: FlightConditions,
  start: TimedPosition,
  { bottomM, durationMin, topM }: WindTableExtent
): Task<WindTable> {
  const sliceCount = Math.min(
    MAX_SLICE_COUNT,
    Math.max(MIN_SLICE_COUNT, Math.ceil(durationMin / SLICE_MIN))
  );
  const sliceSeconds = (Math.max(1, durationMin) * 60) / sliceCount;
  const levelSpacingM = Math.max(1, (topM - bottomM) / (LEVEL_COUNT - 1));
  const winds: WindVector[][] = [];
  for (let level = 0; level < LEVEL_COUNT; level += 1) {
    const altM = bottomM + level * levelSpacingM;
    let point = createStartPoint(conditions, { ...start, altM });
    winds.push(
      Array.from({ length: sliceCount }, () => {
        point = advancePoint(conditions, point, altM, sliceSeconds);
        return point.wind;
      })
    );
    yield;
  }
  return { bottomM, levelSpacingM, sliceSeconds, winds };
}
