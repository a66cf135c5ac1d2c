import { useMemo, useState } from "react";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { PlanInputs } from "@/domain/planning/planOutcome";
import { createWindRequest } from "@/domain/planning/planRequest";
import { createWindowWindRequest, getLaunchTimes } from "@/domain/solvers/launchWindow";
import { createWindField } from "@/domain/wind/field/windField";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { type PlanVariant, usePlanVariants } from "./usePlanVariants";
import { useServices } from "./useServices";
import { useWindInputs } from "./useWindInputs";

interface LaunchWindow {
  /** Why there can be no launch times. */
  problem: "noForecast" | "tooShort" | null;
  /** In time order; empty until the tracks are in. */
  variants: PlanVariant[];
}

/** Returns `plan` for each half hour of the forecast, from a few hours before its launch time. */
export function useLaunchWindow(plan: FlightPlan, inputs: PlanInputs): LaunchWindow {
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.getTime());
  const windSource = usePlanDraftStore((state) => state.draft.windSource);
  const planRequest = createWindRequest(plan, windSource);
  const planWinds = useWindInputs(planRequest);
  const earlierWinds = useWindInputs(createWindowWindRequest(planRequest, openedAt));
  // Offline, only the plan's own forecast may be stored.
  const forecast = earlierWinds.inputs?.forecast ?? planWinds.inputs?.forecast ?? null;
  const layers = planWinds.inputs?.layers;

  const windField = useMemo(
    () => createWindField({ forecast, layers: layers ?? [] }),
    [forecast, layers]
  );
  const plans = useMemo(() => {
    const launchTimes = forecast ? getLaunchTimes(forecast.times, plan.durationMin, openedAt) : [];
    return launchTimes.map((launchTime) => ({ ...plan, launchTime }));
  }, [forecast, openedAt, plan]);
  const variants = usePlanVariants(plans, { ...inputs, windField: windField ?? inputs.windField });

  if (!forecast) {
    return { problem: "noForecast", variants };
  }
  return { problem: plans.length === 0 ? "tooShort" : null, variants };
}
