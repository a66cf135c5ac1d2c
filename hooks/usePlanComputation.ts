import { startTransition, useEffect, useMemo, useState } from "react";
import { listPlanChecks } from "@/domain/planning/checks/planChecks";
import { resolvePlan } from "@/domain/planning/flightPlan";
import {
  createFootprint,
  getFootprintBounds,
  listFootprintPoints,
  listRoutePoints,
  type PlanFootprint,
  startsNear,
  updateFootprint,
} from "@/domain/planning/planFootprint";
import { createPlanOutcomeTask, type PlanOutcome } from "@/domain/planning/planOutcome";
import { createWindRequest } from "@/domain/planning/planRequest";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { createWindField } from "@/domain/wind/field/windField";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { applyLaunchElevation } from "@/store/useWindObservationStore";
import { useGroundLoad } from "./useGroundData";
import { useNow } from "./useNow";
import { useOfflineCoverage } from "./useOfflineCoverage";
import { usePlanProfile } from "./usePlanProfile";
import type { PlanResult } from "./usePlanResult";
import { usePremium } from "./usePremium";
import { useWindInputs } from "./useWindInputs";
import { useZones } from "./useZones";

/** "Now" advances in steps of this size, so that a plan is not simulated again every minute. */
const NOW_STEP_MILLIS = 5 * MILLIS_PER_MINUTE;

interface Computation {
  footprint: PlanFootprint;
  /** The arguments that `outcome` was computed from, compared by identity. */
  job: object;
  outcome: PlanOutcome;
}

/** Keeps the result of the plan draft up to date. Screens read it through `usePlanResult`. */
export function usePlanComputation(): PlanResult {
  const draft = usePlanDraftStore((state) => state.draft);
  const profile = usePlanProfile();
  const zones = useZones();
  const { isPremium } = usePremium();
  const now = Math.ceil(useNow(MILLIS_PER_MINUTE) / NOW_STEP_MILLIS) * NOW_STEP_MILLIS;
  const [latest, setLatest] = useState<Computation | null>(null);
  const { launch } = draft;
  const computation = latest && launch && startsNear(latest.footprint, launch) ? latest : null;

  // The track decides which ground data is loaded, and the ground data then refines the track.
  const groundPoints = computation
    ? listFootprintPoints(computation.footprint)
    : launch && [launch];
  const { ground, isLoading: isGroundLoading } = useGroundLoad(
    groundPoints && getFootprintBounds(groundPoints),
    groundPoints ?? []
  );

  const launchTime = draft.launchTime ?? now;
  const plan = useMemo(
    () => ground && resolvePlan(draft, { isPremium, now: launchTime, profile, terrain: ground }),
    [draft, ground, isPremium, launchTime, profile]
  );
  const resolvedLaunch = plan?.launch;
  useEffect(() => {
    if (resolvedLaunch) {
      applyLaunchElevation(resolvedLaunch);
    }
  }, [resolvedLaunch]);

  const winds = useWindInputs(plan && createWindRequest(plan, draft.windSource));
  const windField = useMemo(() => winds.inputs && createWindField(winds.inputs), [winds.inputs]);
  const job = useMemo(
    () => plan && ground && windField && { inputs: { ground, windField, zones }, plan },
    [ground, plan, windField, zones]
  );

  useEffect(() => {
    if (!job) {
      return;
    }
    const controller = new AbortController();
    // A draft change flushes this effect synchronously, so the first slice gets a task of its own.
    const timer = setTimeout(async () => {
      const task = createPlanOutcomeTask(job.plan, job.inputs);
      const result = await runTaskInSlices(task, controller.signal);
      if (result) {
        const footprint = createFootprint(result.prediction);
        startTransition(() =>
          setLatest((previous) => ({
            footprint: updateFootprint(previous?.footprint ?? null, footprint),
            job,
            outcome: result,
          }))
        );
      }
    }, 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [job]);

  const outcome = job && computation ? computation.outcome : null;
  const shownPoints = computation && !isPremium ? computation.footprint.track : groundPoints;
  const bounds = shownPoints && getFootprintBounds(shownPoints);
  const routePoints =
    computation && isPremium ? listRoutePoints(computation.footprint) : shownPoints;
  const coverage = useOfflineCoverage(bounds);
  const windStatus = winds.status;
  return {
    bounds,
    checks: plan ? listPlanChecks(plan, outcome, { coverage, isPremium, now, windStatus }) : [],
    ground,
    isGroundLoading,
    isUpdating: job !== null && job !== computation?.job,
    outcome,
    plan,
    refreshWinds: winds.refresh,
    routeBounds: routePoints && getFootprintBounds(routePoints),
    windField,
    windStatus,
    zones,
  };
}
