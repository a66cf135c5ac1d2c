import type { FlightPlan } from "@/domain/planning/flightPlan";
import { createFlightRequest } from "@/domain/planning/planRequest";
import type { Terrain } from "@/domain/terrain/terrain";
import type { WindField } from "@/domain/wind/field/windField";
import type { SolverRequest } from "./searchSpace";

/** The heights above the ground at launch between which the pilot is willing to cruise. */
export interface HeightLimits {
  maxHeightM: number;
  minHeightM: number;
}

export type SolverSettings = HeightLimits & Pick<SolverRequest, "altitudeUnit">;

export function createSolverRequest(
  plan: FlightPlan,
  { ground, windField }: { ground: Terrain; windField: WindField },
  { altitudeUnit, maxHeightM, minHeightM }: SolverSettings,
  baseElevationM = plan.launch.elevationM
): SolverRequest {
  return {
    ...createFlightRequest(plan, windField, ground),
    altitudeUnit,
    durationMin: plan.durationMin,
    maxAltitudeM: baseElevationM + maxHeightM,
    minAltitudeM: baseElevationM + minHeightM,
  };
}
