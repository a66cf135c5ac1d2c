import { SAMPLE_GAS_BALLOON, SAMPLE_HOT_AIR_BALLOON } from "@/dev/sampleBalloons";
import { getSimulatedTime } from "@/dev/simulator";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { LaunchSite } from "@/domain/planning/launchSite";
import { EMPTY_PLAN_DRAFT, type PlanDraft } from "@/domain/planning/planDraft";
import { getLocalMoment, getTimeZone } from "@/domain/time/timeZone";
import type { Services } from "@/services/services";
import { useBalloonStore } from "@/store/useBalloonStore";
import { useLaunchSiteStore } from "@/store/useLaunchSiteStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";

const SAMPLE_SITE: LaunchSite = {
  elevationM: 60,
  id: "sample-site",
  lat: 53.515,
  lon: 13.175,
  name: "West meadow",
};
/** In daylight at the sample site on every day of the year. */
const SAMPLE_LAUNCH_HOUR = 9;

/** Adds and selects a sample balloon. `changes.type` chooses hot air or gas. */
export function addSampleBalloon(_services: Services, changes: Partial<BalloonProfile> = {}): void {
  const sample = changes.type === "gas" ? SAMPLE_GAS_BALLOON : SAMPLE_HOT_AIR_BALLOON;
  const profile = { ...sample, ...changes } as BalloonProfile;
  useBalloonStore.getState().saveProfile(profile);
  usePlanDraftStore.getState().selectProfile(profile.id);
}

/** Adds the hot-air sample balloon and a plan for tomorrow morning in the demo region. */
export function addSamplePlan(services: Services, changes: Partial<PlanDraft> = {}): void {
  const { id: _id, ...sampleLaunch } = SAMPLE_SITE;
  const launch = changes.launch ?? sampleLaunch;
  const tomorrow = getLocalMoment(getSimulatedTime(), getTimeZone(launch))
    .add(1, "day")
    .startOf("day");
  const launchTime = changes.launchTime ?? tomorrow.hour(SAMPLE_LAUNCH_HOUR).valueOf();
  const occupants = [82, 68, 91].map((massKg) => ({ massKg, name: "" }));
  usePlanDraftStore.getState().updateDraft({
    ...EMPTY_PLAN_DRAFT,
    altitudeSteps: [
      { altitudeM: 150, fromMin: 0 },
      { altitudeM: 500, fromMin: 15 },
      { altitudeM: 200, fromMin: 30 },
    ],
    durationMin: 45,
    launch,
    launchTime,
    load: {
      consumableKg: null,
      equipmentKg: 15,
      launchTemperatureC: { launchTime, value: 14 },
      occupants,
    },
    ...changes,
  });
  useLaunchSiteStore.getState().saveSite(SAMPLE_SITE);
  addSampleBalloon(services);
}

interface SampleWinds {
  kind?: "sounding" | "pibal";
  /** Each row is an altitude in metres MSL, a direction and a speed in m/s. */
  rows: [number, number, number][];
}

/** Adds winds taken now at the plan's launch point. */
export function addSampleWinds(services: Services, { kind = "sounding", rows }: SampleWinds): void {
  const { lat, lon } = usePlanDraftStore.getState().draft.launch ?? SAMPLE_SITE;
  const observedAt = getSimulatedTime();
  const source = kind === "sounding" ? "manual" : "measured";
  useWindObservationStore.getState().addObservation({
    id: services.createId(),
    kind,
    layers: rows.map(([altitudeM, directionDeg, speedMs]) => ({
      altitudeM,
      directionDeg,
      source,
      speedMs,
      validAt: observedAt,
    })),
    observedAt,
    position: { lat, lon },
  });
}

export function updatePlanDraft(_services: Services, changes: Partial<PlanDraft>): void {
  usePlanDraftStore.getState().updateDraft(changes);
}
