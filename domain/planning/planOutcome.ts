import { type AreaAssessment, assessLandingArea } from "@/domain/assessment/assessLandingArea";
import type { BallastBudget, LandingLimits } from "@/domain/assessment/landingConditions";
import { PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";
import { createPredictionTask, type LandingPrediction } from "@/domain/landing/predictLanding";
import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { FlightRequest } from "@/domain/simulation/flightRequest";
import type { Task } from "@/domain/tasks/task";
import type { GroundData } from "@/domain/terrain/groundData";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindField } from "@/domain/wind/field/windField";
import { type BallastCheck, checkBallast, checkFuel } from "./checks/consumableChecks";
import { createFlightChecksTask, type FlightCheck } from "./checks/flightChecks";
import type { FlightPlan } from "./flightPlan";
import { createFlightRequest } from "./planRequest";

export interface PlanInputs {
  ground: GroundData;
  windField: WindField;
  zones: ZoneIndex;
}

export interface PlanOutcome {
  area: AreaAssessment;
  flightChecks: FlightCheck[];
  limits: LandingLimits;
  prediction: LandingPrediction;
  request: FlightRequest;
}

function getBallastBudget({
  ballastKg,
  climbKg,
  landingKg,
  nightsKg,
}: BallastCheck): BallastBudget {
  return { remainingKg: ballastKg - climbKg - nightsKg, reserveKg: landingKg };
}

/** Ballast is not used at a steady rate, so a gas plan has a budget and no endurance. */
function getLandingLimits(plan: FlightPlan, { track }: LandingPrediction): LandingLimits {
  const { launchTime, profile } = plan;
  return {
    ballastBudget:
      profile?.type === "gas" ? getBallastBudget(checkBallast(plan, profile, track)) : undefined,
    consumable: profile?.type === "gas" ? "ballast" : "fuel",
    enduranceEndsAt:
      profile?.type === "hotAir"
        ? launchTime + checkFuel(plan, profile).enduranceMin * MILLIS_PER_MINUTE
        : null,
    reserveMin: (profile ?? PROFILE_DEFAULTS).reserveMin,
    surfaceWindLimitMs: profile?.surfaceWindLimitMs ?? null,
  };
}

/** Simulates `plan`, checks the flight and assesses the landing area. */
export function* createPlanOutcomeTask(
  plan: FlightPlan,
  { ground, windField, zones }: PlanInputs
): Task<PlanOutcome> {
  const request = createFlightRequest(plan, windField, ground);
  const prediction = yield* createPredictionTask(request);
  yield;
  const context = { terrain: ground, windField, zones };
  const flightChecks = yield* createFlightChecksTask(plan, prediction, context);
  yield;
  const limits = getLandingLimits(plan, prediction);
  const area = assessLandingArea({ ground, limits, prediction, zones });
  return { area, flightChecks, limits, prediction, request };
}
