import { createContext, use } from "react";
import type { Bounds } from "@/domain/geo/position";
import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { PlanCheck } from "@/domain/planning/checks/planChecks";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { PlanOutcome } from "@/domain/planning/planOutcome";
import type { GroundData } from "@/domain/terrain/groundData";
import type { WindField } from "@/domain/wind/field/windField";
import type { WindStatus } from "@/domain/wind/windStatus";

export interface PlanResult {
  /** Around the launch, the track and, for premium, the landing area. Steady under small changes. */
  bounds: Bounds | null;
  checks: PlanCheck[];
  ground: GroundData | null;
  /** True while the ground under the track and the landing area is being read. */
  isGroundLoading: boolean;
  /** True while `outcome` still belongs to the previous edit. */
  isUpdating: boolean;
  /** Null while there is no plan or no wind. */
  outcome: PlanOutcome | null;
  /** Null without a launch point, and until the terrain has loaded. */
  plan: FlightPlan | null;
  refreshWinds: () => Promise<void>;
  /** As `bounds`, with the nominal ellipse instead of the calibrated one. */
  routeBounds: Bounds | null;
  windField: WindField | null;
  windStatus: WindStatus;
  zones: ZoneIndex;
}

export const PlanResultContext = createContext<PlanResult | null>(null);

/** Returns the result of the plan draft, which is computed once for all screens. */
export function usePlanResult(): PlanResult {
  const result = use(PlanResultContext);
  if (!result) {
    throw new Error("usePlanResult requires a PlanResultProvider above the component.");
  }
  return result;
}
