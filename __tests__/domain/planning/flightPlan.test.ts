import { createGasProfile, createGround } from "@/__tests__/support/flightTracks";
import { createDraft, FLAT_TERRAIN, PLAN_LAUNCH, PLAN_TIME } from "@/__tests__/support/plans";
import { resolvePlan } from "@/domain/planning/flightPlan";
import { EMPTY_PLAN_DRAFT, moveLaunch } from "@/domain/planning/planDraft";

const ENVIRONMENT = { isPremium: true, now: PLAN_TIME, profile: null, terrain: FLAT_TERRAIN };
const FIESTA_FIELD = { elevationM: 1547, lat: 35.196_52, lon: -106.597_17, name: null };
const TWO_STEPS = [
  { altitudeM: 400, fromMin: 0 },
  { altitudeM: 900, fromMin: 40 },
];

describe("resolvePlan", () => {
  it("returns null without a launch point", () => {
    expect(resolvePlan(EMPTY_PLAN_DRAFT, ENVIRONMENT)).toBeNull();
  });

  it("flies a new plan 300 m above a high launch point, in its time zone", () => {
    expect(resolvePlan({ ...EMPTY_PLAN_DRAFT, launch: FIESTA_FIELD }, ENVIRONMENT)).toMatchObject({
      altitudeSteps: [{ altitudeM: 1847, fromMin: 0 }],
      timeZone: "America/Denver",
    });
  });

  it("keeps MSL steps where they are when the launch elevation changes", () => {
    const draft = createDraft({ launch: { ...PLAN_LAUNCH, elevationM: 300 } });

    expect(resolvePlan(draft, ENVIRONMENT).altitudeSteps[0].altitudeM).toBe(500);
  });

  it.each([
    [createGround(250), "terrain"],
    [createGround(250, 140), "estimate"],
    [null, "unknown"],
  ])("labels the elevation sample %j as %s", (sample, elevationSource) => {
    const draft = createDraft({ launch: { ...PLAN_LAUNCH, elevationM: null } });

    const plan = resolvePlan(draft, { ...ENVIRONMENT, terrain: { getElevation: () => sample } });

    expect(plan.launch.elevationSource).toBe(elevationSource);
  });

  it("flies only the first step without premium", () => {
    const plan = resolvePlan(createDraft({ altitudeSteps: TWO_STEPS }), {
      ...ENVIRONMENT,
      isPremium: false,
    });

    expect(plan.altitudeSteps).toEqual([TWO_STEPS[0]]);
  });

  it("leaves out a step that starts after the landing", () => {
    const plan = resolvePlan(
      createDraft({ altitudeSteps: TWO_STEPS, durationMin: 30 }),
      ENVIRONMENT
    );

    expect(plan.altitudeSteps).toEqual([TWO_STEPS[0]]);
  });

  it.each([
    [createGasProfile(600), 72],
    [null, 12],
  ])("limits the duration by balloon type", (profile, expectedHours) => {
    const plan = resolvePlan(createDraft({ durationMin: 100 * 60 }), { ...ENVIRONMENT, profile });

    expect(plan.durationMin).toBe(expectedHours * 60);
  });
});

describe("moveLaunch", () => {
  const draft = createDraft({ confirmedItems: { launchTime: PLAN_TIME, value: ["airspace"] } });

  it("drops the temperature and the confirmations of a distant site", () => {
    expect(moveLaunch(draft, FIESTA_FIELD)).toMatchObject({
      confirmedItems: null,
      load: { launchTemperatureC: null },
    });
  });

  it("keeps them for the next field", () => {
    const launch = { ...PLAN_LAUNCH, lat: 53.505 };

    expect(moveLaunch(draft, launch)).toEqual({ ...draft, launch });
  });
});
