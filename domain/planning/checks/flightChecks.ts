import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { SimulatedFlight } from "@/domain/simulation/simulateFlight";
import type { Task } from "@/domain/tasks/task";
import type { Terrain } from "@/domain/terrain/terrain";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { WindField } from "@/domain/wind/field/windField";
import type { FlightPlan } from "../flightPlan";
import { getLandingTime } from "../planRequest";
import { type BallastCheck, checkBallast, checkFuel, type FuelCheck } from "./consumableChecks";
import { checkDaylight, type DaylightCheck } from "./daylightCheck";
import { checkLoad, type LoadCheck } from "./loadCheck";
import { checkTerrain, type TerrainCheck } from "./terrainCheck";
import { checkThermals, type ThermalCheck } from "./thermalCheck";
import {
  checkSurfaceWind,
  checkWindReversal,
  type SurfaceWindCheck,
  type WindReversalCheck,
} from "./windChecks";
import { checkZones, type ZoneCheck } from "./zoneCheck";

/** Takes the position of the load and consumable checks in a plan without a profile. */
export interface MissingProfileCheck {
  kind: "profile";
  status: "unknown";
}

/** A check whose outcome depends on when, where and how high the balloon flies. */
export type FlightCheck =
  | MissingProfileCheck
  | LoadCheck
  | FuelCheck
  | BallastCheck
  | SurfaceWindCheck
  | DaylightCheck
  | ThermalCheck
  | TerrainCheck
  | ZoneCheck
  | WindReversalCheck;

export interface CheckContext {
  terrain: Terrain;
  windField: WindField;
  zones: ZoneIndex;
}

function checkBalloon(plan: FlightPlan, track: readonly TimedPosition[]): FlightCheck[] {
  const { profile } = plan;
  if (!profile) {
    return [{ kind: "profile", status: "unknown" }];
  }
  return [
    checkLoad(plan, profile),
    profile.type === "gas" ? checkBallast(plan, profile, track) : checkFuel(plan, profile),
  ];
}

function checkSun(plan: FlightPlan, track: readonly TimedPosition[]): FlightCheck[] {
  const thermals = checkThermals(plan, track);
  return [checkDaylight(plan, track), ...(thermals ? [thermals] : [])];
}

/** Returns the checks that need no wind, for a balloon that stays above its launch point. */
export function checkWithoutWind(plan: FlightPlan): FlightCheck[] {
  const { elevationM, lat, lon } = plan.launch;
  const track = Array.from({ length: Math.ceil(plan.durationMin / 60) + 1 }, (_, hour) => ({
    altM: elevationM,
    lat,
    lon,
    t: Math.min(plan.launchTime + hour * MILLIS_PER_HOUR, getLandingTime(plan)),
  }));
  return [...checkBalloon(plan, track), ...checkSun(plan, track)];
}

export function* createFlightChecksTask(
  plan: FlightPlan,
  flight: SimulatedFlight,
  { terrain, windField, zones }: CheckContext
): Task<FlightCheck[]> {
  const checks = checkBalloon(plan, flight.track);
  yield;
  checks.push(checkSurfaceWind(plan, flight, windField), ...checkSun(plan, flight.track));
  yield;
  checks.push(checkTerrain(flight, terrain));
  yield;
  if (zones.zones.length > 0) {
    checks.push(yield* checkZones(flight, zones, terrain));
  }
  const reversal = checkWindReversal(flight);
  return reversal ? [...checks, reversal] : checks;
}
