import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { FlightPlan } from "../flightPlan";
import { getLoadSheet, type LoadSheet } from "../loadSheet";
import type { CheckStatus } from "./checkStatus";

export interface LoadCheck {
  kind: "load";
  /** The permitted mass, or the maximum take-off mass while the lift is unknown. */
  limitKg: number | null;
  sheet: LoadSheet;
  status: CheckStatus;
}

export function checkLoad(plan: FlightPlan, profile: BalloonProfile): LoadCheck {
  const sheet = getLoadSheet(plan, profile);
  const limitKg = sheet.permittedKg ?? profile.maxTakeoffMassKg;
  const figures = { kind: "load", limitKg, sheet } as const;
  if (limitKg !== null && sheet.totalKg > limitKg) {
    return { ...figures, status: "fail" };
  }
  const isComplete = sheet.missingFigures.length === 0 && plan.launch.elevationSource !== "unknown";
  return { ...figures, status: isComplete ? "pass" : "unknown" };
}
