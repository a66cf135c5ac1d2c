import { useCallback, useMemo } from "react";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { PlanInputs } from "@/domain/planning/planOutcome";
import { createTargetTask, type TargetSolution } from "@/domain/solvers/flyToTarget";
import {
  createLaunchAreaTask,
  createReachableAreaTask,
  type ReachableArea,
} from "@/domain/solvers/reachableArea";
import { createSolverRequest } from "@/domain/solvers/solverRequest";
import type { GroundData } from "@/domain/terrain/groundData";
import { useGroundData } from "./useGroundData";
import { useSolverSettings } from "./usePlanToolSettings";
import { type TaskResult, useTaskResult } from "./useTaskResult";

/** A solved track curves, so the ground is loaded this far beside the straight line. */
const ROUTE_MARGIN_M = 3000;

function useRouteGround(launch: LatLon, target: LatLon | null): GroundData | null {
  const ends = target ? [launch, target] : [];
  return useGroundData(target && expandBounds(getBounds(ends), ROUTE_MARGIN_M), ends);
}

export function useReachableArea(plan: FlightPlan, inputs: PlanInputs): ReachableArea | null {
  const settings = useSolverSettings();
  const createTask = useCallback(
    () => createReachableAreaTask(createSolverRequest(plan, inputs, settings)),
    [inputs, settings, plan]
  );
  return useTaskResult(createTask).result;
}

export function useTargetSolution(
  plan: FlightPlan,
  { windField }: PlanInputs,
  target: LatLon | null
): TaskResult<TargetSolution> {
  const settings = useSolverSettings();
  const ground = useRouteGround(plan.launch, target);
  const createTask = useMemo(
    () =>
      target &&
      ground &&
      (() => createTargetTask(createSolverRequest(plan, { ground, windField }, settings), target)),
    [ground, settings, plan, target, windField]
  );
  return useTaskResult(createTask);
}

/** Returns the outline of the launch points that lead to `field`. The height limits count from the field. */
export function useLaunchArea(
  plan: FlightPlan,
  { windField }: PlanInputs,
  field: LatLon | null
): LatLon[] | null {
  const settings = useSolverSettings();
  const ground = useRouteGround(plan.launch, field);
  const createTask = useMemo(() => {
    if (!(field && ground)) {
      return null;
    }
    const elevationM = ground.getElevation(field.lat, field.lon)?.elevationM;
    return () =>
      createLaunchAreaTask(
        createSolverRequest(plan, { ground, windField }, settings, elevationM),
        field
      );
  }, [field, ground, settings, plan, windField]);
  return useTaskResult(createTask).result;
}
