import { getClimbBallastKg, getGasLiftKg, getPressureHeightM } from "@/domain/balloon/gasLift";

const FULL = { envelopeVolumeM3: 1000, gasM3: 1000, gasType: "hydrogen" } as const;
const PARTLY_FULL = { ...FULL, gasM3: 800 };

describe("gas lift", () => {
  it.each([
    ["hydrogen", 1140],
    ["helium", 1056],
  ] as const)("of 1,000 m³ of %s at sea level is %d kg", (gasType, expectedKg) => {
    expect(getGasLiftKg({ ...FULL, gasType }, 0, 0)).toBeCloseTo(expectedKg);
  });

  it("puts the pressure height of an 80% fill at 2,264 m", () => {
    expect(getPressureHeightM(PARTLY_FULL, 0)).toBeCloseTo(2264, 0);
  });

  it("puts the pressure height of a full envelope at the launch elevation", () => {
    expect(getPressureHeightM(FULL, 1547)).toBeCloseTo(1547);
  });

  it("costs no ballast to climb below pressure height", () => {
    expect(getClimbBallastKg(PARTLY_FULL, 0, 2200)).toBe(0);
  });

  it("costs 1% of the total mass to raise a full envelope by 104 m", () => {
    expect(getClimbBallastKg(FULL, 0, 104)).toBeCloseTo(11.4, 0);
  });
});
