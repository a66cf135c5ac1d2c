import type { LatLon } from "@/domain/geo/position";
import { listPlanChecks } from "@/domain/planning/checks/planChecks";
import { type FlightPlan, resolvePlan } from "@/domain/planning/flightPlan";
import { getNextLaunchTime } from "@/domain/planning/launchTime";
import type { PlanDraft } from "@/domain/planning/planDraft";
import {
  createFootprint,
  getFootprintBounds,
  listFootprintPoints,
} from "@/domain/planning/planFootprint";
import { createPlanOutcomeTask, type PlanOutcome } from "@/domain/planning/planOutcome";
import { createPlanRecord, type PlanRecord } from "@/domain/planning/planRecord";
import { createWindRequest } from "@/domain/planning/planRequest";
import type { EpochMillis } from "@/domain/time/epoch";
import { createWindField } from "@/domain/wind/field/windField";
import type { WindProblem, WindStatus } from "@/domain/wind/windStatus";
import { describeCheck } from "@/i18n/planChecks";
import { describeRecordedWinds } from "@/i18n/winds";
import { loadGroundData } from "@/services/ground/loadGroundData";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import type { Services } from "@/services/services";
import { loadZones } from "./overlays";
import { useBalloonStore } from "./useBalloonStore";
import { hasPremium } from "./useEntitlementStore";
import { getFormatter } from "./usePreferencesStore";
import { fetchWindInputs } from "./windInputs";

interface ComputedPlan {
  draft: PlanDraft;
  outcome: PlanOutcome;
  plan: FlightPlan;
  windStatus: WindStatus;
}

export type RerunResult =
  | { kind: "record"; record: PlanRecord }
  | { kind: "noWind"; problem: WindProblem };

/** Fixes a computed plan as a record, with its checks worded in the user's units. */
export function recordPlan(
  { draft, outcome, plan, windStatus }: ComputedPlan,
  now: EpochMillis
): PlanRecord {
  const isPremium = hasPremium(now);
  const context = { format: getFormatter(), now, timeZone: plan.timeZone };
  const checks = listPlanChecks(plan, outcome, { coverage: null, isPremium, now, windStatus });
  const checkNotes = checks.map((check) => {
    const { detail, title } = describeCheck(check, context);
    const recordedTitle =
      check.kind === "windAge" ? describeRecordedWinds(windStatus, plan.timeZone) : title;
    return { detail, status: check.status, title: recordedTitle };
  });
  return createPlanRecord({
    altitudeUnit: context.format.units.altitude,
    checkNotes,
    draft: { ...draft, launchTime: plan.launchTime, profileId: plan.profile?.id ?? null },
    isPremium,
    outcome,
    plan,
    recordedAt: now,
    windStatus,
  });
}

/** Returns the draft of `record`, with a launch time that has passed moved to its next occurrence. */
export function getUpcomingDraft({ draft, plan }: PlanRecord, now: EpochMillis): PlanDraft {
  return { ...draft, launchTime: getNextLaunchTime(plan.launchTime, plan.timeZone, now) };
}

/** Simulates `record` again with the newest winds and the balloon as it is now. Resolves to null when aborted. */
export async function rerunPlan(
  services: Services,
  record: PlanRecord,
  signal?: AbortSignal
): Promise<RerunResult | null> {
  const now = services.clock.getTime();
  const draft = getUpcomingDraft(record, now);
  const { profiles } = useBalloonStore.getState();
  const profile = profiles.find(({ id }) => id === draft.profileId) ?? record.plan.profile;
  const loadGround = (points: LatLon[]) =>
    loadGroundData(services, getFootprintBounds(points), points);
  const launchGround = await loadGround([record.plan.launch]);
  const plan =
    resolvePlan(draft, { isPremium: true, now, profile, terrain: launchGround }) ?? record.plan;
  const { inputs, status } = await fetchWindInputs(
    services,
    createWindRequest(plan, draft.windSource)
  );
  const windField = inputs && createWindField(inputs);
  if (!windField) {
    return { kind: "noWind", problem: status.problem ?? "noForecast" };
  }
  const zones = await loadZones(services);
  // The first run finds the ground that the flight crosses, and the second flies over it.
  const estimate = await runTaskInSlices(
    createPlanOutcomeTask(plan, { ground: launchGround, windField, zones }),
    signal
  );
  const ground =
    estimate && (await loadGround(listFootprintPoints(createFootprint(estimate.prediction))));
  const outcome =
    ground &&
    (await runTaskInSlices(createPlanOutcomeTask(plan, { ground, windField, zones }), signal));
  return (
    outcome && {
      kind: "record",
      record: recordPlan({ draft, outcome, plan, windStatus: status }, services.clock.getTime()),
    }
  );
}
