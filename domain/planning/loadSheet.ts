import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { getGasLiftKg, getPressureHeightM } from "@/domain/balloon/gasLift";
import { getHotAirLift, type HotAirLift } from "@/domain/balloon/hotAirLift";
import type { FlightPlan } from "./flightPlan";
import { type PlanLoad, readLaunchEntry } from "./planDraft";

export type MissingLoadFigure = "emptyMass" | "occupants" | "temperature";

/** Hot-air lift is taken at the highest altitude. Gas lift is taken at launch, with all ballast aboard. */
export type Lift =
  | ({ type: "hotAir"; launchTemperatureC: number } & HotAirLift)
  | { type: "gas"; liftKg: number; pressureHeightM: number };

export interface LoadSheet {
  /** Fuel or ballast. */
  consumableKg: number;
  emptyMassKg: number | null;
  equipmentKg: number;
  /** Null while the launch temperature of a hot-air plan is missing. */
  lift: Lift | null;
  maxAltitudeM: number;
  missingFigures: MissingLoadFigure[];
  occupantsKg: number;
  /** The smaller of the lift and the maximum take-off mass. Null while the lift is unknown. */
  permittedKg: number | null;
  /** The sum of the known masses: a lower bound while `missingFigures` names a mass. */
  totalKg: number;
}

export function getConsumableCapacityKg(profile: BalloonProfile): number {
  return profile.type === "gas"
    ? profile.ballastKg
    : profile.tanks.reduce((sumKg, tank) => sumKg + tank.capacityKg, 0);
}

/** Returns the fuel or ballast at launch. */
export function getConsumableKg(profile: BalloonProfile, load: PlanLoad): number {
  const capacityKg = getConsumableCapacityKg(profile);
  return Math.min(load.consumableKg ?? capacityKg, capacityKg);
}

/** Returns the highest altitude that the pilot plans, whether or not there is time to reach it. */
export function getMaxPlannedAltitudeM(plan: FlightPlan): number {
  return Math.max(plan.launch.elevationM, ...plan.altitudeSteps.map((step) => step.altitudeM));
}

function getLift(plan: FlightPlan, profile: BalloonProfile): Lift | null {
  const launchElevationM = plan.launch.elevationM;
  if (profile.type === "gas") {
    return {
      liftKg: getGasLiftKg(profile, launchElevationM, launchElevationM),
      pressureHeightM: getPressureHeightM(profile, launchElevationM),
      type: "gas",
    };
  }
  const launchTemperatureC = readLaunchEntry(plan.load.launchTemperatureC, plan.launchTime);
  if (launchTemperatureC === null) {
    return null;
  }
  const altitudeM = getMaxPlannedAltitudeM(plan);
  return {
    ...getHotAirLift(profile, { altitudeM, launchElevationM, launchTemperatureC }),
    launchTemperatureC,
    type: "hotAir",
  };
}

export function getLoadSheet(plan: FlightPlan, profile: BalloonProfile): LoadSheet {
  const { equipmentKg, occupants } = plan.load;
  const { emptyMassKg, maxTakeoffMassKg } = profile;
  const consumableKg = getConsumableKg(profile, plan.load);
  const occupantsKg = occupants.reduce((sumKg, occupant) => sumKg + occupant.massKg, 0);
  const lift = getLift(plan, profile);
  const missingFigures: MissingLoadFigure[] = [];
  if (emptyMassKg === null) {
    missingFigures.push("emptyMass");
  }
  if (occupants.length === 0) {
    missingFigures.push("occupants");
  }
  if (!lift) {
    missingFigures.push("temperature");
  }
  return {
    consumableKg,
    emptyMassKg,
    equipmentKg,
    lift,
    maxAltitudeM: getMaxPlannedAltitudeM(plan),
    missingFigures,
    occupantsKg,
    permittedKg: lift && Math.min(lift.liftKg, maxTakeoffMassKg ?? lift.liftKg),
    totalKg: (emptyMassKg ?? 0) + occupantsKg + equipmentKg + consumableKg,
  };
}
