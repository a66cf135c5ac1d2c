import type { GasProfile, HotAirProfile } from "@/domain/balloon/balloonProfile";
import { getClimbBallastKg, getPressureHeightM } from "@/domain/balloon/gasLift";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { FlightPlan } from "../flightPlan";
import { getConsumableKg, getMaxPlannedAltitudeM } from "../loadSheet";
import type { CheckStatus } from "./checkStatus";
import { listHourlyLight } from "./daylightCheck";

/** The gas cools at each sunset. A 1,000 m³ balloon drops 80 to 100 kg; the budget takes the upper figure. */
const NIGHT_BALLAST_KG_PER_M3 = 0.1;
/** The share of the ballast at which the in-flight gauge turns red. */
const LANDING_BALLAST_SHARE = 0.1;

export interface FuelCheck {
  burnKgPerHour: number;
  enduranceMin: number;
  fuelKg: number;
  kind: "fuel";
  /** Negative when the fuel runs out before the landing. */
  minutesLeftAtLanding: number;
  reserveMin: number;
  status: CheckStatus;
}

export interface BallastCheck {
  ballastKg: number;
  climbKg: number;
  kind: "ballast";
  landingKg: number;
  nightCount: number;
  nightsKg: number;
  pressureHeightM: number;
  requiredKg: number;
  status: CheckStatus;
}

export function checkFuel(plan: FlightPlan, profile: HotAirProfile): FuelCheck {
  const fuelKg = getConsumableKg(profile, plan.load);
  const enduranceMin = (fuelKg * 60) / profile.burnKgPerHour;
  const minutesLeftAtLanding = enduranceMin - plan.durationMin;
  return {
    burnKgPerHour: profile.burnKgPerHour,
    enduranceMin,
    fuelKg,
    kind: "fuel",
    minutesLeftAtLanding,
    reserveMin: profile.reserveMin,
    status: minutesLeftAtLanding >= profile.reserveMin ? "pass" : "fail",
  };
}

/** Counts the sunsets from the launch until the end of the reserve. */
function countSunsets(track: readonly TimedPosition[], reserveMin: number): number {
  const reserveEnd = track
    .slice(-1)
    .map((landing) => ({ ...landing, t: landing.t + reserveMin * MILLIS_PER_MINUTE }));
  const lights = listHourlyLight(track.concat(reserveEnd));
  return lights.filter((light, index) => light !== "day" && lights[index - 1] === "day").length;
}

export function checkBallast(
  plan: FlightPlan,
  profile: GasProfile,
  track: readonly TimedPosition[]
): BallastCheck {
  const { elevationM } = plan.launch;
  const ballastKg = getConsumableKg(profile, plan.load);
  const climbKg = getClimbBallastKg(profile, elevationM, getMaxPlannedAltitudeM(plan));
  const nightCount = countSunsets(track, profile.reserveMin);
  const nightsKg = nightCount * NIGHT_BALLAST_KG_PER_M3 * profile.gasM3;
  const landingKg = LANDING_BALLAST_SHARE * profile.ballastKg;
  const requiredKg = climbKg + nightsKg + landingKg;
  return {
    ballastKg,
    climbKg,
    kind: "ballast",
    landingKg,
    nightCount,
    nightsKg,
    pressureHeightM: getPressureHeightM(profile, elevationM),
    requiredKg,
    status: requiredKg <= ballastKg ? "pass" : "fail",
  };
}
