import { getEllipseRadiusM } from "@/domain/landing/ellipse";
import type { LandingPrediction } from "@/domain/landing/predictLanding";
import type { Task } from "@/domain/tasks/task";
import {
  type AreaAssessment,
  type AreaAssessmentInput,
  assessLandingArea,
} from "./assessLandingArea";
import type { DescentOptions } from "./descentOptions";
import { createTimelineTask, type LandingTimeline } from "./landingTimeline";
import { createRankingTask, type RankedField, type RankingInput } from "./rankFields";

/** The ground tiles of one load cover about this radius, and no field in it is likelier than another. */
const MAX_RANKING_RADIUS_M = 30_000;

export type AssessmentInput = AreaAssessmentInput & RankingInput;

export interface LandingAssessment extends AreaAssessment {
  /** The best first. Empty without a detailed map or a field within reach, and in too wide an area. */
  fields: RankedField[];
  timeline: LandingTimeline;
}

/** Returns whether the landing is too uncertain to name fields or minutes, as on a gas plan. */
export function isLandingAreaTooWide({ calibrated }: LandingPrediction): boolean {
  return getEllipseRadiusM(calibrated.ellipse) > MAX_RANKING_RADIUS_M;
}

/** Returns whether there is a field or a stretch of known ground to choose a landing from. */
export function hasLandingOptions(
  { fields, timeline }: LandingAssessment,
  prediction: LandingPrediction
): boolean {
  const hasKnownGround = timeline.segments.some(
    ({ kind }) => kind !== "notAssessed" && kind !== "zone"
  );
  return !isLandingAreaTooWide(prediction) && (fields.length > 0 || hasKnownGround);
}

/** `input.ground` should cover the runs and the touchdowns of `options`. */
export function* createAssessmentTask(
  input: AssessmentInput,
  options: DescentOptions
): Task<LandingAssessment> {
  const area = assessLandingArea(input);
  yield;
  const timeline = yield* createTimelineTask(options, input.ground, input.zones);
  const fields = isLandingAreaTooWide(input.prediction)
    ? []
    : yield* createRankingTask(input, options);
  return { ...area, fields, timeline };
}
