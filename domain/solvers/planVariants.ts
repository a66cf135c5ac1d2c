import type { AreaAssessment } from "@/domain/assessment/assessLandingArea";
import type { Ellipse } from "@/domain/geo/position";
import { RADIUS_90_PER_SIGMA } from "@/domain/landing/ellipse";
import { listPlanChecks, type PlanCheck } from "@/domain/planning/checks/planChecks";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { createPlanOutcomeTask, type PlanInputs } from "@/domain/planning/planOutcome";
import { createFlightRequest } from "@/domain/planning/planRequest";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { STEP_SECONDS } from "@/domain/simulation/driftStep";
import { simulateTrack } from "@/domain/simulation/simulateTrack";
import type { Task } from "@/domain/tasks/task";
import type { Terrain } from "@/domain/terrain/terrain";
import type { SurfaceWind } from "@/domain/wind/field/surfaceWind";
import type { WindField } from "@/domain/wind/field/windField";
import type { WindStatus } from "@/domain/wind/windStatus";

/** A preview track takes this many steps, whatever the duration. */
const PREVIEW_STEP_COUNT = 60;

/** A quick sketch of a variant of the plan, such as another launch time or altitude profile. */
export interface VariantPreview {
  landing: TimedPosition;
  plan: FlightPlan;
  /** The 90% radius that the wind's error gives the landing. */
  radiusM: number;
  track: TimedPosition[];
}

/** The part of a variant's outcome that the tools show. It holds no track or runs, to stay small. */
export interface VariantSummary {
  area: AreaAssessment;
  /** The checks whose result can differ between variants. */
  checks: PlanCheck[];
  ellipse: Ellipse;
  landingWind: SurfaceWind;
}

export interface VariantInputs extends PlanInputs {
  windStatus: WindStatus;
}

/** Integrates each plan in long steps, which lands within about 1% of the full simulation. */
export function* createPreviewsTask(
  plans: readonly FlightPlan[],
  windField: WindField,
  terrain: Terrain
): Task<VariantPreview[]> {
  const previews: VariantPreview[] = [];
  for (const plan of plans) {
    const stepSeconds = Math.max(STEP_SECONDS, (plan.durationMin * 60) / PREVIEW_STEP_COUNT);
    const simulated = yield* simulateTrack(
      createFlightRequest(plan, windField, terrain),
      stepSeconds
    );
    const track = simulated.track.map(({ altM, lat, lon, t }) => ({ altM, lat, lon, t }));
    const lastIndex = track.length - 1;
    const radiusM = RADIUS_90_PER_SIGMA * Math.sqrt(simulated.track[lastIndex].driftVarianceM2);
    previews.push({ landing: track[lastIndex], plan, radiusM, track });
    yield;
  }
  return previews;
}

/** Predicts, checks and assesses `plan` as the Plan screen does. */
export function* createSummaryTask(plan: FlightPlan, inputs: VariantInputs): Task<VariantSummary> {
  const outcome = yield* createPlanOutcomeTask(plan, inputs);
  const { calibrated, landingWind, warnings } = outcome.prediction;
  const leavesForecast = warnings.some(({ kind }) => kind === "outsideForecast");
  const checks = listPlanChecks(plan, outcome, {
    coverage: null,
    isPremium: true,
    now: plan.launchTime,
    windStatus: inputs.windStatus,
  }).filter(({ kind }) => kind !== "briefing" && (kind !== "windAge" || leavesForecast));
  return { area: outcome.area, checks, ellipse: calibrated.ellipse, landingWind };
}

/** Returns the failed checks, then those that call for caution. */
export function listProblems({ checks }: VariantSummary): PlanCheck[] {
  return [
    ...checks.filter(({ status }) => status === "fail"),
    ...checks.filter(({ status }) => status === "caution"),
  ];
}
