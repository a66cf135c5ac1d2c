import { readFileSync } from "node:fs";
import { createRecord } from "@/__tests__/support/planRecords";
import { createDraft, PLAN_LAUNCH, PLAN_PROFILE, PLAN_TIME } from "@/__tests__/support/plans";
import { createObservation } from "@/__tests__/support/winds";
import { createMemoryServices, createMemoryStorage } from "@/dev/createMemoryServices";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import { getRecordedLanding } from "@/domain/planning/planRecord";
import { loadPersistedStores } from "@/store/persistence";
import { rerunPlan } from "@/store/planRecords";
import { useBalloonStore } from "@/store/useBalloonStore";
import { useLaunchSiteStore } from "@/store/useLaunchSiteStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { updatePreferences } from "@/store/usePreferencesStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";

async function startServices() {
  const services = createMemoryServices();
  await loadPersistedStores(services.storage);
  return services;
}

describe("plan stores", () => {
  it("open format version 1", async () => {
    const stored = JSON.parse(
      readFileSync("__tests__/fixtures/formats/v1/planStores.json", "utf8")
    );
    const entries = Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]);

    await loadPersistedStores(createMemoryStorage(new Map(entries)));

    expect(useBalloonStore.getState().profiles).toEqual([
      PLAN_PROFILE,
      expect.objectContaining({ ballastKg: 650, gasM3: 1000, gasType: "helium", type: "gas" }),
    ]);
    expect(useLaunchSiteStore.getState().sites).toEqual([
      { ...PLAN_LAUNCH, id: "site-1", name: "West meadow" },
    ]);
    expect(usePlanDraftStore.getState()).toMatchObject({
      draft: createDraft({
        confirmedItems: { launchTime: PLAN_TIME, value: ["airspace", "rain"] },
      }),
      savedPlanId: "plan-1",
    });
  });

  it("start the first plan of a pilot who flies in feet at 1,000 ft", async () => {
    await startServices();
    updatePreferences({ altitudeUnit: "ft" });

    usePlanDraftStore.getState().setLaunch(PLAN_LAUNCH);

    expect(usePlanDraftStore.getState().draft.altitudeSteps[0].altitudeM).toBeCloseTo(304.8);
  });

  it("keep the altitudes when the launch point moves", async () => {
    await startServices();
    usePlanDraftStore.setState({ draft: createDraft() });

    usePlanDraftStore.getState().setLaunch({ lat: 50, lon: 11 });

    expect(usePlanDraftStore.getState().draft.altitudeSteps).toEqual(createDraft().altitudeSteps);
  });

  it("drop a part load when another balloon is chosen", async () => {
    await startServices();
    usePlanDraftStore.setState({ draft: createDraft({ load: { consumableKg: 20 } }) });

    usePlanDraftStore.getState().selectProfile("another");

    expect(usePlanDraftStore.getState().draft.load.consumableKg).toBeNull();
  });
});

describe("rerunPlan", () => {
  it("flies the saved plan in the newest winds", async () => {
    const services = await startServices();
    useWindObservationStore
      .getState()
      .addObservation(createObservation({ kind: "sounding", observedAt: PLAN_TIME - 3_600_000 }));

    const { record } = await rerunPlan(services, createRecord());

    expect(getBearingDeg(PLAN_LAUNCH, getRecordedLanding(record)) % 360).toBeCloseTo(0);
    expect(getDistanceM(PLAN_LAUNCH, getRecordedLanding(record))).toBeCloseTo(10_800, -1);
  });

  it("names the problem when there are no winds", async () => {
    expect(await rerunPlan(await startServices(), createRecord())).toEqual({
      kind: "noWind",
      problem: "noSounding",
    });
  });
});
