import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { MAX_DURATION_MIN, PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";
import type { LatLon } from "@/domain/geo/position";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import { isPreciseElevation, type Terrain } from "@/domain/terrain/terrain";
import type { EpochMillis } from "@/domain/time/epoch";
import { getTimeZone } from "@/domain/time/timeZone";
import type { LaunchPoint } from "./launchSite";
import { type BriefingItem, type PlanDraft, type PlanLoad, readLaunchEntry } from "./planDraft";

/** `estimate` is coarse terrain. With `unknown`, the elevation is taken as sea level. */
export type ElevationSource = "pilot" | "terrain" | "estimate" | "unknown";

export interface ResolvedLaunch extends LatLon {
  elevationM: number;
  elevationSource: ElevationSource;
  name: string | null;
}

/** A draft with every open value filled in, ready to simulate. */
export interface FlightPlan {
  altitudeSteps: AltitudeStep[];
  climbRateMs: number;
  confirmedItems: BriefingItem[];
  descentRateMs: number;
  durationMin: number;
  launch: ResolvedLaunch;
  launchTime: EpochMillis;
  load: PlanLoad;
  profile: BalloonProfile | null;
  /** The IANA time zone of the launch point. */
  timeZone: string;
}

export interface PlanEnvironment {
  /** Without premium, only the first altitude step is flown. */
  isPremium: boolean;
  now: EpochMillis;
  profile: BalloonProfile | null;
  terrain: Terrain;
}

export function resolveLaunch(launch: LaunchPoint, terrain: Terrain): ResolvedLaunch {
  const { lat, lon, name } = launch;
  if (launch.elevationM !== null) {
    return { elevationM: launch.elevationM, elevationSource: "pilot", lat, lon, name };
  }
  const sample = terrain.getElevation(lat, lon);
  if (!sample) {
    return { elevationM: 0, elevationSource: "unknown", lat, lon, name };
  }
  const elevationSource = isPreciseElevation(sample) ? "terrain" : "estimate";
  return { elevationM: Math.round(sample.elevationM), elevationSource, lat, lon, name };
}

/** Returns null while the draft has no launch point. */
export function resolvePlan(draft: PlanDraft, environment: PlanEnvironment): FlightPlan | null {
  if (!draft.launch) {
    return null;
  }
  const { isPremium, now, profile, terrain } = environment;
  const launch = resolveLaunch(draft.launch, terrain);
  const launchTime = draft.launchTime ?? now;
  const durationMin = Math.min(draft.durationMin, MAX_DURATION_MIN[profile?.type ?? "hotAir"]);
  const shiftM =
    draft.altitudeReference === "agl" ? launch.elevationM - draft.stepsBaseElevationM : 0;
  const steps = isPremium ? draft.altitudeSteps : draft.altitudeSteps.slice(0, 1);
  const { climbRateMs, descentRateMs } = profile ?? PROFILE_DEFAULTS;
  return {
    altitudeSteps: steps
      .filter((step) => step.fromMin < durationMin)
      .map((step) => ({ altitudeM: step.altitudeM + shiftM, fromMin: step.fromMin })),
    climbRateMs,
    confirmedItems: readLaunchEntry(draft.confirmedItems, launchTime) ?? [],
    descentRateMs,
    durationMin,
    launch,
    launchTime,
    load: draft.load,
    profile,
    timeZone: getTimeZone(launch),
  };
}
