import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { FlightPlan } from "../flightPlan";
import { getSunAltitudeDeg } from "../sun";
import { listHourlyPoints } from "./daylightCheck";

/**
 * A rule of thumb. The sun reaches this altitude about three hours after a summer sunrise, and
 * stays below it on the winter days on which balloons fly at noon.
 */
const THERMAL_SUN_ALTITUDE_DEG = 30;

export interface ThermalCheck {
  kind: "thermals";
  status: "caution";
  /** The highest that the sun stands during the flight. */
  sunAltitudeDeg: number;
}

/** Returns null while the sun stays low, and for a gas flight, which lasts through the day. */
export function checkThermals(
  plan: FlightPlan,
  track: readonly TimedPosition[]
): ThermalCheck | null {
  if (plan.profile?.type === "gas") {
    return null;
  }
  const sunAltitudeDeg = Math.max(
    ...listHourlyPoints(track).map((point) => getSunAltitudeDeg(point, point.t))
  );
  return sunAltitudeDeg > THERMAL_SUN_ALTITUDE_DEG
    ? { kind: "thermals", status: "caution", sunAltitudeDeg }
    : null;
}
