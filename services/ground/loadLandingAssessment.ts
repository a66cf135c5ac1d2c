import {
  type AssessmentInput,
  createAssessmentTask,
  type LandingAssessment,
} from "@/domain/assessment/assessLanding";
import { createDescentOptionsTask } from "@/domain/assessment/descentOptions";
import type { LandingSubject } from "@/domain/assessment/landingSubject";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import type { MapServices } from "@/services/maps/regionCatalog";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import { loadGroundData } from "./loadGroundData";

/** Takes in the fields next to the outermost run, and their approaches. */
const GROUND_MARGIN_M = 1500;

/**
 * Loads the ground under every possible landing, and assesses it in slices.
 * Resolves to null once `signal` is aborted.
 */
export async function loadLandingAssessment(
  services: MapServices,
  input: LandingSubject & Omit<AssessmentInput, "ground">,
  signal?: AbortSignal
): Promise<LandingAssessment | null> {
  const options = await runTaskInSlices(createDescentOptionsTask(input), signal);
  if (!options) {
    return null;
  }
  const { calibrated, landing } = input.prediction;
  const focus = [landing, ...calibrated.runs, ...options.touchdowns];
  const ground = await loadGroundData(
    services,
    expandBounds(getBounds(focus), GROUND_MARGIN_M),
    focus
  );
  return runTaskInSlices(createAssessmentTask({ ...input, ground }, options), signal);
}
