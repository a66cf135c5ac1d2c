import { validateYupSchema, yupToFormErrors } from "formik";
import {
  convertSoundingValues,
  type SoundingValues,
  soundingSchema,
} from "@/components/winds/entry/soundingValues";

function createValues(...rows: string[][]): SoundingValues {
  return {
    conventions: {
      altitudeReference: "agl",
      altitudeUnit: "ft",
      directionSense: "to",
      north: "magnetic",
      speedUnit: "kt",
    },
    rows: rows.map(([height, direction, speed], key) => ({ direction, height, key, speed })),
  };
}

function getErrors(values: SoundingValues) {
  return validateYupSchema(values, soundingSchema).then(() => null, yupToFormErrors);
}

describe("the sounding form", () => {
  it("converts feet AGL, magnetic 'to' and knots to SI 'from' winds above sea level", () => {
    expect(convertSoundingValues(createValues(["1,000", "82", "10"]), 1547, 8)).toEqual([
      { altitudeM: expect.closeTo(1851.8), directionDeg: 270, speedMs: expect.closeTo(5.144) },
    ]);
  });

  it("ignores a suggested height without a wind", async () => {
    expect(await getErrors(createValues(["30", "", ""], ["1000", "90", "4,5"]))).toBeNull();
  });

  it("asks for the first row of an empty form", async () => {
    expect(await getErrors(createValues(["30", "", ""], ["1000", "", ""]))).toEqual({
      rows: [{ direction: "Fill this in", speed: "Fill this in" }],
    });
  });

  it("marks a repeated height", async () => {
    expect(await getErrors(createValues(["1000", "90", "4"], ["1,000", "95", "5"]))).toEqual({
      rows: [undefined, { height: "Already in another row" }],
    });
  });
});
