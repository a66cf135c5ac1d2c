import { prepareDataForValidation } from "formik";
import { PLAN_PROFILE } from "@/__tests__/support/plans";
import { createProfileFormValues } from "@/components/balloons/profileFormValues";
import { createProfileSchema, parseProfile } from "@/components/balloons/profileSchema";
import { changeTankUnit, changeVolumeUnit } from "@/components/balloons/profileUnits";
import { getDisplayUnits } from "@/domain/units/units";

const METRIC = getDisplayUnits({ altitudeUnit: null, speedUnit: null, unitSystem: "metric" });
const IMPERIAL = getDisplayUnits({ altitudeUnit: null, speedUnit: null, unitSystem: "imperial" });

function createValues(changes = {}, units = METRIC) {
  return {
    ...createProfileFormValues(
      PLAN_PROFILE,
      { tankId: "tank", tankUnit: units.mass, type: "hotAir" },
      units
    ),
    ...changes,
  };
}

function validateValues(values) {
  return createProfileSchema(METRIC).validate(prepareDataForValidation(values));
}

describe("profile form", () => {
  it("gives back an unedited profile", () => {
    expect(parseProfile(PLAN_PROFILE.id, createValues(), METRIC)).toEqual(PLAN_PROFILE);
  });

  it("converts imperial figures to SI", () => {
    const values = createValues(
      { emptyMass: "1,100", envelopeTemperature: "212", envelopeVolume: "105,000" },
      IMPERIAL
    );

    expect(parseProfile("id", values, IMPERIAL)).toMatchObject({
      emptyMassKg: expect.closeTo(499, 0),
      envelopeTemperatureC: expect.closeTo(100),
      envelopeVolumeM3: expect.closeTo(2973, 0),
    });
  });

  it("accepts a decimal comma", () => {
    expect(parseProfile("id", createValues({ burnRate: "32,5" }), METRIC).burnKgPerHour).toBe(32.5);
  });

  it("converts tanks in litres to the mass of propane", () => {
    const values = createValues({ tanks: [{ capacity: "80", id: "tank" }], tankUnit: "L" });

    expect(parseProfile("id", values, METRIC).tanks[0].capacityKg).toBeCloseTo(40.24);
  });

  it("takes the fuel use in the unit of the tanks", () => {
    const values = createValues({ burnRate: "20", tankUnit: "gal" }, IMPERIAL);

    expect(parseProfile("id", values, IMPERIAL).burnKgPerHour).toBeCloseTo(38.08);
  });

  it("converts the fuel use when the tank unit changes", () => {
    expect(changeTankUnit(createValues({ burnRate: "84" }, IMPERIAL), "gal").burnRate).toBe(
      "20.01"
    );
  });

  it("converts the envelope volume when its unit changes", () => {
    expect(changeVolumeUnit(createValues({ envelopeVolume: "1000" }), "ft³").envelopeVolume).toBe(
      "35315"
    );
  });

  it("keeps a volume that was typed before its unit was chosen", () => {
    const values = changeVolumeUnit(createValues({ envelopeVolume: "105000" }), "ft³");

    expect(parseProfile("id", values, METRIC).envelopeVolumeM3).toBeCloseTo(2973, 0);
  });

  it.each([
    ["mph", "12"],
    ["kt", "10"],
  ])("offers round defaults in feet and %s", (speed, surfaceWindLimit) => {
    const defaults = { tankId: "tank", tankUnit: "lb", type: "hotAir" };

    expect(createProfileFormValues(null, defaults, { ...IMPERIAL, speed })).toMatchObject({
      climbRate: "400",
      descentRate: "300",
      surfaceWindLimit,
    });
  });

  it("fills a gas envelope when no gas volume is given", () => {
    const values = createValues({ ballast: "600", envelopeVolume: "1000", type: "gas" });

    expect(parseProfile("id", values, METRIC)).toMatchObject({ gasM3: 1000, type: "gas" });
  });

  it("ignores the hot-air fields of a gas balloon", async () => {
    await expect(
      validateValues(createValues({ ballast: "600", burnRate: "", type: "gas" }))
    ).resolves.toBeDefined();
  });

  it.each([
    ["name", { name: "  " }],
    ["envelopeVolume", { envelopeVolume: "105000" }],
    ["burnRate", { burnRate: "0" }],
    ["tanks[0].capacity", { tanks: [{ capacity: "forty", id: "tank" }] }],
    ["maxTakeoffMass", { maxTakeoffMass: "250" }],
    ["gasVolume", { ballast: "600", gasVolume: "3500", type: "gas" }],
  ])("reports an error at %s", async (path, changes) => {
    await expect(validateValues(createValues(changes))).rejects.toMatchObject({ path });
  });
});
