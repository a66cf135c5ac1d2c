import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import type { PlanRecord } from "@/domain/planning/planRecord";
import { type RerunResult, rerunPlan } from "@/store/planRecords";
import { useServices } from "./useServices";

/** Reruns a saved plan on demand. Leaving the screen cancels the simulation. */
export function usePlanRerun(): UseMutationResult<RerunResult | null, Error, PlanRecord> {
  const services = useServices();
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return useMutation({
    mutationFn: (record: PlanRecord) => {
      controller.current = new AbortController();
      return rerunPlan(services, record, controller.current.signal);
    },
    networkMode: "always",
  });
}
