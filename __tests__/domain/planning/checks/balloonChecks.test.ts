import { createGasProfile } from "@/__tests__/support/flightTracks";
import { createPlan, PLAN_PROFILE, PLAN_TIME, runCheck } from "@/__tests__/support/plans";
import { checkWithoutWind } from "@/domain/planning/checks/flightChecks";
import { MILLIS_PER_DAY } from "@/domain/time/epoch";

const GAS_PROFILE = { ...createGasProfile(600), emptyMassKg: 250, envelopeVolumeM3: 1000 };

describe("load check", () => {
  it("passes a load below the lift at the highest altitude", () => {
    const check = runCheck("load", createPlan());

    expect(check.status).toBe("pass");
    expect(check.sheet.totalKg).toBe(520);
    expect(Math.abs(check.limitKg - 825)).toBeLessThanOrEqual(1);
  });

  it("fails when a later step is too high for the load", () => {
    const altitudeSteps = [
      { altitudeM: 500, fromMin: 0 },
      { altitudeM: 3000, fromMin: 20 },
    ];

    expect(runCheck("load", createPlan({ altitudeSteps, load: { equipmentKg: 250 } })).status).toBe(
      "fail"
    );
  });

  it("takes the maximum take-off mass when it is below the lift", () => {
    const profile = { ...PLAN_PROFILE, maxTakeoffMassKg: 500 };

    expect(runCheck("load", createPlan({ profile }))).toMatchObject({
      limitKg: 500,
      status: "fail",
    });
  });

  it.each([
    ["temperature", { load: { launchTemperatureC: null } }],
    ["occupants", { load: { occupants: [] } }],
    ["emptyMass", { profile: { ...PLAN_PROFILE, emptyMassKg: null } }],
  ])("is unknown without the %s", (figure, overrides) => {
    const check = runCheck("load", createPlan(overrides));

    expect(check.status).toBe("unknown");
    expect(check.sheet.missingFigures).toEqual([figure]);
  });

  it("does not use the temperature of the day before", () => {
    const launchTemperatureC = { launchTime: PLAN_TIME - MILLIS_PER_DAY, value: 5 };

    expect(runCheck("load", createPlan({ load: { launchTemperatureC } })).status).toBe("unknown");
  });

  it("fails when the known masses alone exceed the lift", () => {
    const profile = { ...PLAN_PROFILE, emptyMassKg: null };

    expect(runCheck("load", createPlan({ load: { equipmentKg: 700 }, profile })).status).toBe(
      "fail"
    );
  });

  it("compares a gas balloon with its lift at launch", () => {
    const check = runCheck(
      "load",
      createPlan({ load: { launchTemperatureC: null }, profile: GAS_PROFILE })
    );

    expect(check.status).toBe("pass");
    expect(check.limitKg).toBeCloseTo(1129, 0);
  });
});

describe("fuel check", () => {
  it.each([
    [90, "pass"],
    [91, "fail"],
  ])("rates %d min on two hours of fuel with a 30 min reserve as %s", (durationMin, status) => {
    expect(runCheck("fuel", createPlan({ durationMin })).status).toBe(status);
  });

  it("uses the fuel at launch rather than the capacity", () => {
    expect(runCheck("fuel", createPlan({ load: { consumableKg: 20 } }))).toMatchObject({
      minutesLeftAtLanding: -20,
      status: "fail",
    });
  });

  it("never counts more fuel than the tanks hold", () => {
    expect(runCheck("fuel", createPlan({ load: { consumableKg: 500 } })).fuelKg).toBe(60);
  });
});

describe("ballast check", () => {
  it("budgets 100 kg for each night of a 72 h flight", () => {
    const check = runCheck("ballast", createPlan({ durationMin: 72 * 60, profile: GAS_PROFILE }));

    expect(check).toMatchObject({ nightCount: 3, nightsKg: expect.closeTo(300), status: "pass" });
  });

  it("fails when the climb and the nights exceed the ballast", () => {
    const altitudeSteps = [{ altitudeM: 4000, fromMin: 0 }];

    const check = runCheck(
      "ballast",
      createPlan({ altitudeSteps, durationMin: 72 * 60, profile: GAS_PROFILE })
    );

    expect(check.status).toBe("fail");
  });

  it("counts a sunset that falls within the reserve", () => {
    const launchTime = Date.parse("2026-06-14T20:20+02:00");

    expect(runCheck("ballast", createPlan({ launchTime, profile: GAS_PROFILE })).nightCount).toBe(
      1
    );
  });
});

describe("checkWithoutWind", () => {
  it("checks load, fuel, daylight and thermals", () => {
    expect(checkWithoutWind(createPlan()).map(({ kind }) => kind)).toEqual([
      "load",
      "fuel",
      "daylight",
      "thermals",
    ]);
  });

  it("reports a missing profile as unknown", () => {
    expect(checkWithoutWind(createPlan({ profile: null }))[0]).toEqual({
      kind: "profile",
      status: "unknown",
    });
  });
});
