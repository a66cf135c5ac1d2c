import { reverseDirection } from "@/domain/geo/angles";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import type { LandingPrediction } from "@/domain/landing/predictLanding";
import {
  type DescentAdvice,
  findDescentToTarget,
  type Touchdown,
} from "@/domain/landing/touchdowns";
import { findZonesAt, type ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { Task } from "@/domain/tasks/task";
import type { CandidateField, FieldKind, GroundData } from "@/domain/terrain/groundData";
import { type DescentOptions, SEARCH_WINDOW_MIN, type TimeLimits } from "./descentOptions";
import { type FieldApproach, measureApproach } from "./fieldApproach";
import { type FieldReason, listFieldReasons } from "./fieldReasons";
import { findTouchingPlaces, overlapsZone } from "./fieldRestrictions";
import { getWorstLevel, type Level, listKnownLevels } from "./level";
import type { PilotPlace } from "./pilotPlace";
import { findReachableFields, type ReachableField, selectTouchdowns } from "./reachableFields";

const RANKED_FIELD_COUNT = 5;
/** Only this many fields have their approach measured. */
const SHORTLIST_COUNT = 24;
const MIN_SEPARATION_M = 200;
/** Ranked fields are this fraction of the wind's error apart, so that they are real alternatives. */
const SEPARATION_FRACTION = 0.2;
/** Keeps one cluster of good fields from filling the shortlist. */
const MAX_SHORTLISTED_NEIGHBOUR_COUNT = 3;
/** Another descent than the predicted one is advised only if it lands this much nearer. */
const MIN_DESCENT_GAIN_M = 1;

const REACH_POINTS = 50;
const SIZE_POINTS = 15;
const FULL_SIZE_M2 = 80_000;
const ACCESS_POINTS = 10;
const NO_ACCESS_DISTANCE_M = 300;
const WELCOME_POINTS = 30;
/** For the first of the previous ranking, and less for the others. A caution outweighs it. */
const PREVIOUS_RANK_POINTS = 15;
const POINTS_PER_SLOPE_PERCENT = -0.5;
const POINTS_PER_HAZARD = -3;
const KIND_POINTS: Record<FieldKind, number> = { meadow: 12, farmland: 8, unmapped: 0 };
const LEVEL_POINTS: Record<Level, number> = { good: 0, unknown: 0, caution: -20, poor: -60 };

export interface RankedField {
  approach: FieldApproach;
  /** When to start down, and how far from the field's centre that lands. */
  descent: DescentAdvice;
  field: CandidateField;
  level: Level;
  outline: LatLon[];
  /** From 1. */
  rank: number;
  /** The most severe first. */
  reasons: FieldReason[];
}

export interface RankingInput {
  ground: GroundData;
  /** This field stays in the ranking for as long as it is within reach and unrestricted. */
  intendedFieldId: string | null;
  places: readonly PilotPlace[];
  prediction: LandingPrediction;
  /** The ranking that the pilot is looking at, which a slightly better field must not reorder. */
  previousFields?: readonly RankedField[];
  zones: ZoneIndex;
}

interface RankingContext extends RankingInput {
  timeLimits: TimeLimits;
  touchdowns: Touchdown[];
}

interface ScoredField extends Omit<RankedField, "rank"> {
  score: number;
}

/** Scores what is known of a field without decoding its outline. */
function getBaseScore({ field, reachScore }: ReachableField): number {
  const accessDistanceM = field.access?.distanceM ?? NO_ACCESS_DISTANCE_M;
  return (
    REACH_POINTS * reachScore +
    SIZE_POINTS * Math.sqrt(Math.min(1, field.areaM2 / FULL_SIZE_M2)) +
    ACCESS_POINTS * Math.max(0, 1 - accessDistanceM / NO_ACCESS_DISTANCE_M) +
    POINTS_PER_SLOPE_PERCENT * (field.slopePercent ?? 0) +
    KIND_POINTS[field.kind]
  );
}

function getPreviousRankPoints({ previousFields = [] }: RankingInput): Map<string, number> {
  return new Map(
    previousFields.map(({ field }, index) => [
      field.id,
      PREVIOUS_RANK_POINTS * (1 - index / RANKED_FIELD_COUNT),
    ])
  );
}

/** In calm air every descent ends at the same point, and the predicted one is then the advice. */
function chooseDescent(field: LatLon, { prediction, touchdowns }: RankingContext): DescentAdvice {
  const nearest = findDescentToTarget(touchdowns, field);
  const predicted = findDescentToTarget(selectTouchdowns(touchdowns, prediction, 1), field);
  return predicted.missM - nearest.missM < MIN_DESCENT_GAIN_M ? predicted : nearest;
}

/** Returns null for a field that overlaps a zone or a place to avoid. */
function scoreField(
  field: CandidateField,
  baseScore: number,
  context: RankingContext
): ScoredField | null {
  const { ground, prediction, timeLimits, zones } = context;
  if (findZonesAt(zones, field).length > 0) {
    return null;
  }
  const outline = field.getOutline();
  const places = findTouchingPlaces(field, outline, context.places);
  if (places.some(({ kind }) => kind === "avoid") || overlapsZone(outline, zones)) {
    return null;
  }
  const { directionDeg, speedMs } = prediction.landingWind;
  const approach = measureApproach(field, outline, reverseDirection(directionDeg), ground);
  const descent = chooseDescent(field, context);
  const reasons = listFieldReasons({
    approach,
    field,
    landingMin: descent.landingMin,
    timeLimits,
    welcomePlaces: places,
    windSpeedMs: speedMs,
  });
  const score =
    reasons.reduce((sum, reason) => sum + LEVEL_POINTS[reason.level], baseScore) +
    POINTS_PER_HAZARD * approach.hazards.length +
    (places.length > 0 ? WELCOME_POINTS : 0);
  const level = getWorstLevel([
    field.kind === "unmapped" ? "unknown" : "good",
    ...listKnownLevels(reasons),
  ]);
  return { approach, descent, field, level, outline, reasons, score };
}

/** Orders the fields in which to measure them: the intended one, then the most promising. */
function orderCandidates(reachableFields: ReachableField[], context: RankingContext) {
  const { landing, calibrated } = context.prediction;
  const searchRadiusM = Math.max(
    ...context.touchdowns.map((touchdown) => getDistanceM(landing, touchdown))
  );
  const welcomePlaces = context.places.filter(
    (place) =>
      place.kind === "welcome" &&
      getDistanceM(landing, place) <=
        searchRadiusM + calibrated.ellipse.semiMajorM + place.radiusM + MIN_SEPARATION_M
  );
  const previousRankPoints = getPreviousRankPoints(context);
  return reachableFields
    .map((reachable) => {
      const { field } = reachable;
      const baseScore = getBaseScore(reachable) + (previousRankPoints.get(field.id) ?? 0);
      const isNearWelcomePlace = welcomePlaces.some(
        (place) => getDistanceM(field, place) <= place.radiusM + Math.sqrt(field.areaM2)
      );
      const priority = baseScore + (isNearWelcomePlace ? WELCOME_POINTS : 0);
      const isIntended = field.id === context.intendedFieldId;
      return { baseScore, field, priority: isIntended ? Number.MAX_VALUE : priority };
    })
    .sort((first, second) => second.priority - first.priority);
}

/** Returns how many of `others` are too near `field` for it to be an alternative to them. */
function countNeighbours(field: LatLon, others: readonly Omit<RankedField, "rank">[]): number {
  return others.filter(
    (other) =>
      getDistanceM(field, other.field) <
      Math.max(MIN_SEPARATION_M, SEPARATION_FRACTION * other.descent.radiusM)
  ).length;
}

function selectSeparated(scoredFields: ScoredField[], context: RankingContext): RankedField[] {
  const rankedFields: RankedField[] = [];
  for (const { score: _score, ...candidate } of scoredFields) {
    const isSeparate = countNeighbours(candidate.field, rankedFields) === 0;
    const isIntended = candidate.field.id === context.intendedFieldId;
    if (isIntended || (isSeparate && rankedFields.length < RANKED_FIELD_COUNT)) {
      rankedFields.push({ ...candidate, rank: rankedFields.length + 1 });
    }
  }
  return rankedFields;
}

/** Returns the best fields that the balloon can reach, the best first. */
export function* createRankingTask(
  input: RankingInput,
  options: DescentOptions
): Task<RankedField[]> {
  const { ground, prediction } = input;
  const searchTouchdowns = selectTouchdowns(options.touchdowns, prediction, SEARCH_WINDOW_MIN);
  const context = {
    ...input,
    timeLimits: options.timeLimits,
    // The best descent for a field at the end of the search can lie beyond it.
    touchdowns: selectTouchdowns(options.touchdowns, prediction, 2 * SEARCH_WINDOW_MIN),
  };
  const reachableFields = yield* findReachableFields(searchTouchdowns, prediction, ground);
  const shortlist: ScoredField[] = [];
  for (const { baseScore, field } of orderCandidates(reachableFields, context)) {
    yield;
    const isInFullCluster = countNeighbours(field, shortlist) >= MAX_SHORTLISTED_NEIGHBOUR_COUNT;
    const scoredField = isInFullCluster ? null : scoreField(field, baseScore, context);
    if (scoredField && shortlist.push(scoredField) === SHORTLIST_COUNT) {
      break;
    }
  }
  shortlist.sort((first, second) => second.score - first.score);
  return selectSeparated(shortlist, context);
}
