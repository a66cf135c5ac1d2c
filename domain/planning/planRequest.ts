import type { FlightRequest } from "@/domain/simulation/flightRequest";
import type { Terrain } from "@/domain/terrain/terrain";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindField } from "@/domain/wind/field/windField";
import type { WindRequest, WindSourceChoice } from "@/domain/wind/windRequest";
import type { FlightPlan } from "./flightPlan";

export function getLandingTime(plan: FlightPlan): EpochMillis {
  return plan.launchTime + plan.durationMin * MILLIS_PER_MINUTE;
}

export function createWindRequest(plan: FlightPlan, source: WindSourceChoice): WindRequest {
  const { lat, lon } = plan.launch;
  return { endAt: getLandingTime(plan), position: { lat, lon }, source, startAt: plan.launchTime };
}

export function createFlightRequest(
  plan: FlightPlan,
  windField: WindField,
  terrain: Terrain
): FlightRequest {
  const { elevationM, lat, lon } = plan.launch;
  return {
    climbRateMs: plan.climbRateMs,
    descentRateMs: plan.descentRateMs,
    end: { durationMin: plan.durationMin, kind: "landAfter" },
    fallbackGroundM: elevationM,
    start: { altM: elevationM, lat, lon, t: plan.launchTime },
    steps: plan.altitudeSteps,
    terrain,
    windField,
  };
}
