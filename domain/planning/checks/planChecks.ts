import type { Level } from "@/domain/assessment/level";
import type { Verdict } from "@/domain/assessment/verdict";
import type { OfflineCoverage } from "@/domain/maps/offlineArea";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindStatus } from "@/domain/wind/windStatus";
import type { FlightPlan } from "../flightPlan";
import { BRIEFING_ITEMS, type BriefingItem } from "../planDraft";
import type { PlanOutcome } from "../planOutcome";
import type { CheckStatus } from "./checkStatus";
import { checkWithoutWind, type FlightCheck } from "./flightChecks";
import { checkWindAge, type WindAgeCheck } from "./windChecks";

/** A launch that runs later than this no longer has the winds of its planned time. */
const LAUNCH_DELAY_TOLERANCE_MILLIS = 30 * MILLIS_PER_MINUTE;

const LEVEL_STATUS: Record<Level, CheckStatus> = {
  caution: "caution",
  good: "pass",
  poor: "fail",
  unknown: "unknown",
};

const COVERAGE_STATUS: Record<OfflineCoverage, CheckStatus> = {
  missing: "caution",
  partial: "caution",
  stored: "pass",
  unavailable: "unknown",
  unknown: "unknown",
};

export type PlanCheck =
  | FlightCheck
  | WindAgeCheck
  | { kind: "pastLaunch"; launchTime: EpochMillis; status: "caution" }
  | { kind: "landingArea"; status: CheckStatus; verdict: Verdict }
  | { kind: "offlineMap"; coverage: OfflineCoverage; status: CheckStatus }
  | { kind: "briefing"; openItems: BriefingItem[]; status: CheckStatus };

export interface PlanCircumstances {
  /** Null leaves the map check out. */
  coverage: OfflineCoverage | null;
  /** The landing area is assessed for premium only. */
  isPremium: boolean;
  now: EpochMillis;
  windStatus: WindStatus;
}

/** Returns every "Before you fly" row in display order. `outcome` is null while there is no wind. */
export function listPlanChecks(
  plan: FlightPlan,
  outcome: PlanOutcome | null,
  { coverage, isPremium, now, windStatus }: PlanCircumstances
): PlanCheck[] {
  const checks: PlanCheck[] = [];
  if (now - plan.launchTime > LAUNCH_DELAY_TOLERANCE_MILLIS) {
    checks.push({ kind: "pastLaunch", launchTime: plan.launchTime, status: "caution" });
  }
  checks.push(...(outcome?.flightChecks ?? checkWithoutWind(plan)));
  if (outcome && isPremium) {
    const { verdict } = outcome.area;
    checks.push({ kind: "landingArea", status: LEVEL_STATUS[verdict.groundLevel], verdict });
  }
  checks.push(checkWindAge(windStatus, outcome?.prediction ?? null));
  if (coverage) {
    checks.push({ coverage, kind: "offlineMap", status: COVERAGE_STATUS[coverage] });
  }
  const openItems = BRIEFING_ITEMS.filter((item) => !plan.confirmedItems.includes(item));
  checks.push({ kind: "briefing", openItems, status: openItems.length > 0 ? "unknown" : "pass" });
  return checks;
}
