import { createGasProfile } from "@/__tests__/support/flightTracks";
import { createPlan, runCheck } from "@/__tests__/support/plans";

const SUMMER_NOON = Date.UTC(2026, 5, 14, 11);

describe("thermals", () => {
  it("calls for caution at noon in summer", () => {
    expect(runCheck("thermals", createPlan({ launchTime: SUMMER_NOON }))).toMatchObject({
      status: "caution",
      sunAltitudeDeg: expect.closeTo(60, 0),
    });
  });

  it.each([
    ["an hour after a summer sunrise", { launchTime: Date.UTC(2026, 5, 14, 4) }],
    ["at noon in winter", { launchTime: Date.UTC(2026, 11, 14, 11) }],
    ["for a gas balloon", { launchTime: SUMMER_NOON, profile: createGasProfile(600) }],
  ])("is left out %s", (_, overrides) => {
    expect(runCheck("thermals", createPlan(overrides))).toBeUndefined();
  });
});

describe("sun times at the landing", () => {
  it("are left out for a landing on the day of the launch", () => {
    expect(runCheck("daylight", createPlan()).landingSunTimes).toBeNull();
  });

  it("come half an hour earlier after two days and 518 km to the east", () => {
    const plan = createPlan({ durationMin: 48 * 60, profile: createGasProfile(600) });

    const { landingSunTimes, sunTimes } = runCheck("daylight", plan);

    expect((landingSunTimes.sunrise - sunTimes.sunrise) / 60_000 - 48 * 60).toBeCloseTo(-31, -0.5);
  });
});
