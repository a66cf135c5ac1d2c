import type { LatLon } from "@/domain/geo/position";
import { RADIUS_90_PER_SIGMA } from "@/domain/landing/ellipse";
import type { LandingPrediction } from "@/domain/landing/predictLanding";
import type { Touchdown } from "@/domain/landing/touchdowns";
import type { Task } from "@/domain/tasks/task";
import type { CandidateField, GroundData } from "@/domain/terrain/groundData";
import { SEARCH_WINDOW_MIN } from "./descentOptions";
import {
  createLocalPlane,
  getNearestFraction,
  getSegmentDistanceM,
  type PlanePoint,
} from "./localPlane";

/** The search follows every few touchdowns; a shortlisted field is then measured against all. */
const SEARCH_POINT_COUNT = 6;
/** However certain the wind is, low flight steers a balloon by this fraction of its drift, up to a limit. */
const STEERING_FRACTION = 0.3;
const MAX_STEERING_M = 300;
const FIELDS_PER_YIELD = 100;

export interface ReachableField {
  field: CandidateField;
  /** 1 on the predicted track at the predicted time, and falling to 0 away from either. */
  reachScore: number;
}

interface SearchPoint extends PlanePoint {
  /** From 0 at the predicted descent to 1 at the edge of the search window. */
  delay: number;
  reachM: number;
}

/** Returns the touchdowns of the descents within `windowMin` of the predicted one. */
export function selectTouchdowns(
  touchdowns: readonly Touchdown[],
  { descentStartMin }: LandingPrediction,
  windowMin: number
): Touchdown[] {
  return touchdowns.filter(
    (touchdown) => Math.abs(touchdown.descentStartMin - descentStartMin) <= windowMin
  );
}

function getReachScore(point: PlanePoint, halfWidthM: number, path: SearchPoint[]): number {
  let bestScore = 0;
  for (let index = 0; index < path.length - 1; index += 1) {
    const from = path[index];
    const to = path[index + 1];
    const fraction = getNearestFraction(point, from, to);
    const missM = Math.max(0, getSegmentDistanceM(point, from, to, fraction) - halfWidthM);
    const reachM = from.reachM + fraction * (to.reachM - from.reachM);
    if (missM <= reachM) {
      const delay = from.delay + fraction * (to.delay - from.delay);
      const sigmas = (missM / (reachM || 1)) * RADIUS_90_PER_SIGMA;
      bestScore = Math.max(bestScore, Math.exp(-sigmas - delay ** 2));
    }
  }
  return bestScore;
}

/** Returns the fields within the wind's error of the line that `touchdowns` trace. */
export function* findReachableFields(
  touchdowns: readonly Touchdown[],
  prediction: LandingPrediction,
  ground: GroundData
): Task<ReachableField[]> {
  const plane = createLocalPlane(prediction.landing);
  const path = Array.from({ length: SEARCH_POINT_COUNT + 1 }, (_, index): SearchPoint => {
    const touchdown =
      touchdowns[Math.round((index * (touchdowns.length - 1)) / SEARCH_POINT_COUNT)];
    return {
      ...plane.toPoint(touchdown),
      delay: (touchdown.descentStartMin - prediction.descentStartMin) / SEARCH_WINDOW_MIN,
      reachM: Math.max(
        touchdown.radiusM,
        Math.min(MAX_STEERING_M, STEERING_FRACTION * touchdown.distanceM)
      ),
    };
  });
  const surroundings = path.flatMap(({ along, across, reachM }): LatLon[] =>
    [-reachM, 0, reachM].flatMap((alongM) =>
      [-reachM, 0, reachM].map((acrossM) => plane.toPosition(along + alongM, across + acrossM))
    )
  );
  const reachableFields: ReachableField[] = [];
  const fields = ground.findFields([...surroundings, ...prediction.nominal.runs]);
  for (let index = 0; index < fields.length; index += 1) {
    if (index % FIELDS_PER_YIELD === 0) {
      yield;
    }
    const field = fields[index];
    const reachScore = getReachScore(plane.toPoint(field), Math.sqrt(field.areaM2) / 2, path);
    if (reachScore > 0) {
      reachableFields.push({ field, reachScore });
    }
  }
  return reachableFields;
}
