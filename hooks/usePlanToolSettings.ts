import { useMemo } from "react";
import { type DefaultHeights, TOOL_HEIGHTS_M } from "@/domain/planning/defaultHeights";
import type { HeightStep } from "@/domain/solvers/comparison";
import type { SolverSettings } from "@/domain/solvers/solverRequest";
import { usePlanToolsStore } from "@/store/usePlanToolsStore";
import { useFormatter } from "./useFormatter";
import { usePlanProfile } from "./usePlanProfile";

const DEFAULT_ALTERNATIVE_COUNT = 2;

export function useToolHeights(): DefaultHeights {
  const { units } = useFormatter();
  return TOOL_HEIGHTS_M[usePlanProfile()?.type ?? "hotAir"][units.altitude];
}

/** Returns the profiles that are compared with the plan's own. */
export function useAlternatives(): HeightStep[][] {
  const stored = usePlanToolsStore((state) => state.alternatives);
  const { alternatives: heightsM } = useToolHeights();
  return useMemo(
    () =>
      stored ??
      heightsM.slice(0, DEFAULT_ALTERNATIVE_COUNT).map((heightM) => [{ fromMin: 0, heightM }]),
    [heightsM, stored]
  );
}

export function useSolverSettings(): SolverSettings {
  const limits = usePlanToolsStore((state) => state.limits);
  const altitudeUnit = useFormatter().units.altitude;
  const { solverMax, solverMin } = useToolHeights();
  return useMemo(
    () => ({ altitudeUnit, maxHeightM: solverMax, minHeightM: solverMin, ...limits }),
    [altitudeUnit, limits, solverMax, solverMin]
  );
}
