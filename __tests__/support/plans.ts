import { createZoneIndex } from "@/domain/overlays/zoneIndex";
import { createFlightChecksTask } from "@/domain/planning/checks/flightChecks";
import { resolvePlan } from "@/domain/planning/flightPlan";
import { EMPTY_PLAN_DRAFT } from "@/domain/planning/planDraft";
import { createFlightRequest } from "@/domain/planning/planRequest";
import { simulateFlight } from "@/domain/simulation/simulateFlight";
import { runTask } from "@/domain/tasks/task";
import { createWindField } from "@/domain/wind/field/windField";
import { createGround, createHotAirProfile } from "./flightTracks";

/** 08:00 local time at `PLAN_LAUNCH`, about three hours after sunrise. */
export const PLAN_TIME = Date.UTC(2026, 5, 14, 6);
export const PLAN_LAUNCH = { elevationM: 100, lat: 53.5, lon: 13.2, name: null };
export const FLAT_TERRAIN = { getElevation: () => createGround(100) };

/** A Cameron Z-105 with 60 kg of fuel for two hours. */
export const PLAN_PROFILE = { ...createHotAirProfile(30, 30), emptyMassKg: 300 };

/** One hour at 500 m MSL, at 14 °C, with two people of 80 kg. */
export function createDraft(overrides = {}) {
  const launchTime = overrides.launchTime ?? PLAN_TIME;
  return {
    ...EMPTY_PLAN_DRAFT,
    altitudeReference: "msl",
    altitudeSteps: [{ altitudeM: 500, fromMin: 0 }],
    launch: PLAN_LAUNCH,
    launchTime,
    ...overrides,
    load: {
      consumableKg: null,
      equipmentKg: 0,
      launchTemperatureC: { launchTime, value: 14 },
      occupants: ["Pilot", "Guest"].map((name) => ({ massKg: 80, name })),
      ...overrides.load,
    },
  };
}

export function createPlan({ profile = PLAN_PROFILE, ...draftOverrides } = {}) {
  const environment = { isPremium: true, now: PLAN_TIME, profile, terrain: FLAT_TERRAIN };
  return resolvePlan(createDraft(draftOverrides), environment);
}

/** Each row is an altitude in metres MSL, a direction and a speed in m/s. */
export function createSoundingField(...rows) {
  const layers = rows.map(([altitudeM, directionDeg, speedMs]) => ({
    altitudeM,
    directionDeg,
    source: "manual",
    speedMs,
    validAt: PLAN_TIME,
  }));
  return createWindField({ forecast: null, layers });
}

/** Simulates `plan`, by default in a west wind of 3 m/s, and returns its check of the given `kind`. */
export function runCheck(kind, plan, contextOverrides = {}) {
  const context = {
    terrain: FLAT_TERRAIN,
    windField: createSoundingField([110, 270, 3]),
    zones: createZoneIndex([]),
    ...contextOverrides,
  };
  const flight = simulateFlight(createFlightRequest(plan, context.windField, context.terrain));
  return runTask(createFlightChecksTask(plan, flight, context)).find(
    (check) => check.kind === kind
  );
}
