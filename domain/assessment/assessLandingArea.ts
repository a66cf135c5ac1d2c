import type { LandingPrediction } from "@/domain/landing/predictLanding";
import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { GroundData } from "@/domain/terrain/groundData";
import {
  assessDaylight,
  assessEndurance,
  assessSurfaceWind,
  type LandingCondition,
  type LandingLimits,
} from "./landingConditions";
import { type LandingShares, measureShares } from "./landingShares";
import { createVerdict, type Verdict } from "./verdict";

export interface AreaAssessmentInput {
  ground: GroundData;
  limits: LandingLimits;
  prediction: LandingPrediction;
  zones: ZoneIndex;
}

export interface AreaAssessment {
  /** The surface wind, the daylight and the endurance at landing. */
  conditions: LandingCondition[];
  shares: LandingShares;
  verdict: Verdict;
}

/** Assesses the ground under the calibrated runs. Takes a few milliseconds. */
export function assessLandingArea(input: AreaAssessmentInput): AreaAssessment {
  const { ground, limits, prediction, zones } = input;
  const shares = measureShares(prediction.calibrated.runs, ground, zones);
  const conditions = [
    assessSurfaceWind(prediction.landingWind, limits),
    assessDaylight(prediction.landing),
    assessEndurance(prediction.landing.t, limits),
  ];
  return { conditions, shares, verdict: createVerdict(shares, conditions) };
}
