import { createPlan, PLAN_PROFILE } from "@/__tests__/support/plans";
import { createAltitudeDisplay } from "@/components/plan/altitude/chartScales";
import { createStepSchema } from "@/components/plan/altitude/stepForm";
import {
  changeConsumableUnit,
  convertToPlanLoad,
  createLoadFormValues,
  createLoadSchema,
} from "@/components/plan/load/loadForm";
import { getDisplayUnits } from "@/domain/units/units";

const METRIC = getDisplayUnits({ altitudeUnit: null, speedUnit: null, unitSystem: "metric" });
const PLAN = createPlan();

describe("altitude display", () => {
  it("measures AGL from the launch elevation", () => {
    expect(createAltitudeDisplay(PLAN, "agl", "ft").toAltitudeM(1000)).toBeCloseTo(404.8);
  });

  it("rounds a dragged altitude in the displayed unit", () => {
    const display = createAltitudeDisplay(PLAN, "agl", "ft");

    expect(display.toFigure(display.roundAltitude(400))).toBeCloseTo(1000);
  });
});

describe("step form", () => {
  const schema = createStepSchema(PLAN, createAltitudeDisplay(PLAN, "msl", "m"));
  const createValues = (...starts) => ({
    duration: "60",
    steps: starts.map((start, rowId) => ({ altitude: "1,200", rowId, start })),
  });

  it("reads a grouped altitude as thousands", () => {
    expect(schema.cast(createValues("0")).steps[0].altitude).toBe(1200);
  });

  it.each([
    ["before the previous step", ["0", "30", "20"], "steps[2].start"],
    ["at the landing", ["0", "60"], "steps[1].start"],
  ])("refuses a step that starts %s", async (_, starts, path) => {
    await expect(schema.validate(createValues(...starts))).rejects.toMatchObject({ path });
  });
});

describe("load form", () => {
  const schema = createLoadSchema(PLAN_PROFILE, METRIC);
  const values = createLoadFormValues(PLAN, PLAN_PROFILE, METRIC, null);
  const blankRow = { mass: "", name: "", rowId: 9 };

  it("gives back an unedited load", () => {
    expect(convertToPlanLoad(schema.cast(values), PLAN, PLAN_PROFILE, METRIC)).toEqual(PLAN.load);
  });

  it.each([
    ["50", "%", 30],
    ["100", "L", 50.3],
    ["20,5", "gal", 39.03],
  ])("reads %s %s of fuel as %d kg", (consumable, consumableUnit, expectedKg) => {
    const form = schema.validateSync({ ...values, consumable, consumableUnit });

    expect(convertToPlanLoad(form, PLAN, PLAN_PROFILE, METRIC).consumableKg).toBeCloseTo(
      expectedKg
    );
  });

  it("keeps the amount of fuel when its unit changes", () => {
    expect(changeConsumableUnit({ ...values, consumable: "45" }, "%", PLAN_PROFILE)).toMatchObject({
      consumable: "75",
      consumableUnit: "%",
    });
  });

  it("reads an omitted fuel amount as full", () => {
    expect(schema.validateSync({ ...values, consumable: undefined }).consumable).toBeNull();
  });

  it("refuses more than 100 % of fuel", () => {
    expect(schema.isValidSync({ ...values, consumable: "101", consumableUnit: "%" })).toBe(false);
  });

  it("refuses more fuel than the tanks hold", async () => {
    await expect(schema.validate({ ...values, consumable: "70" })).rejects.toMatchObject({
      path: "consumable",
    });
  });

  it("refuses a passenger without a mass", async () => {
    const occupants = [...values.occupants, blankRow];

    await expect(schema.validate({ ...values, occupants })).rejects.toMatchObject({
      path: "occupants[2].mass",
    });
  });

  it("takes a lone blank row as nobody entered yet", () => {
    const form = schema.validateSync({ ...values, occupants: [blankRow] });

    expect(convertToPlanLoad(form, PLAN, PLAN_PROFILE, METRIC).occupants).toEqual([]);
  });
});
