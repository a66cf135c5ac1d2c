import { getDistanceM } from "@/domain/geo/geodesy";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import { type EpochMillis, MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { WindSourceChoice } from "@/domain/wind/windRequest";
import { DEFAULT_CRUISE_HEIGHT_M } from "./defaultHeights";
import type { LaunchPoint } from "./launchSite";

/** In a plan, `agl` is the height above the launch point. */
export type AltitudeReference = "msl" | "agl";

export const BRIEFING_ITEMS = ["airspace", "notams", "visibility", "rain", "storms"] as const;
/** A subject that the app has no data for, and that the pilot confirms. */
export type BriefingItem = (typeof BRIEFING_ITEMS)[number];

/** A value that holds only for launches close to the launch time that it was entered for. */
export interface LaunchEntry<Value> {
  launchTime: EpochMillis;
  value: Value;
}

const LAUNCH_ENTRY_VALIDITY_MILLIS = 3 * MILLIS_PER_HOUR;

/** Returns null for a missing entry, and for one that was made for another launch. */
export function readLaunchEntry<Value>(
  entry: LaunchEntry<Value> | null,
  launchTime: EpochMillis
): Value | null {
  return entry && Math.abs(entry.launchTime - launchTime) <= LAUNCH_ENTRY_VALIDITY_MILLIS
    ? entry.value
    : null;
}

export interface Occupant {
  massKg: number;
  name: string;
}

export interface PlanLoad {
  /** The fuel or ballast at launch. Null is the profile's full amount. */
  consumableKg: number | null;
  equipmentKg: number;
  /** The air temperature at launch, in °C. Null until the pilot enters it. */
  launchTemperatureC: LaunchEntry<number> | null;
  /** The pilot, crew and passengers. */
  occupants: Occupant[];
}

/** A plan as the pilot entered it. `resolvePlan` fills in what it leaves open. */
export interface PlanDraft {
  altitudeReference: AltitudeReference;
  /** Ascending in time, starting at minute 0. */
  altitudeSteps: AltitudeStep[];
  confirmedItems: LaunchEntry<BriefingItem[]> | null;
  durationMin: number;
  launch: LaunchPoint | null;
  /** Null is now. */
  launchTime: EpochMillis | null;
  load: PlanLoad;
  /** Null is the first balloon that the pilot can fly. */
  profileId: string | null;
  /** The launch elevation when `altitudeSteps` were entered. AGL steps move with the launch point. */
  stepsBaseElevationM: number;
  windSource: WindSourceChoice;
}

export const EMPTY_PLAN_DRAFT: PlanDraft = {
  altitudeReference: "agl",
  altitudeSteps: [{ altitudeM: DEFAULT_CRUISE_HEIGHT_M.m, fromMin: 0 }],
  confirmedItems: null,
  durationMin: 60,
  launch: null,
  launchTime: null,
  load: { consumableKg: null, equipmentKg: 0, launchTemperatureC: null, occupants: [] },
  profileId: null,
  stepsBaseElevationM: 0,
  windSource: "forecast",
};

/** The temperature and the pilot's confirmations hold within this distance of their launch point. */
const SAME_SITE_DISTANCE_M = 5000;

export function moveLaunch(draft: PlanDraft, launch: LaunchPoint): PlanDraft {
  if (draft.launch && getDistanceM(draft.launch, launch) <= SAME_SITE_DISTANCE_M) {
    return { ...draft, launch };
  }
  const load = { ...draft.load, launchTemperatureC: null };
  return { ...draft, confirmedItems: null, launch, load };
}
