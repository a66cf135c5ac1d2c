import type { Task } from "@/domain/tasks/task";
import {
  type AreaAssessment,
  type AreaAssessmentInput,
  assessLandingArea,
} from "./assessLandingArea";
import type { DescentOptions } from "./descentOptions";
import { createTimelineTask, type LandingTimeline } from "./landingTimeline";
import { createRankingTask, type RankedField, type RankingInput } from "./rankFields";

export type AssessmentInput = AreaAssessmentInput & RankingInput;

export interface LandingAssessment extends AreaAssessment {
  /** The best first. Empty where there is no detailed map or no field within reach. */
  fields: RankedField[];
  timeline: LandingTimeline;
}

/** `input.ground` should cover the runs and the touchdowns of `options`. */
export function* createAssessmentTask(
  input: AssessmentInput,
  options: DescentOptions
): Task<LandingAssessment> {
  const area = assessLandingArea(input);
  yield;
  const timeline = yield* createTimelineTask(options, input.ground, input.zones);
  const fields = yield* createRankingTask(input, options);
  return { ...area, fields, timeline };
}
