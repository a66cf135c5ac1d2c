import { getHotAirLift } from "@/domain/balloon/hotAirLift";
import { convertToBaseUnit } from "@/domain/units/units";

const H65_VOLUME_M3 = convertToBaseUnit(65_000, "ft³");

describe("getHotAirLift", () => {
  it.each([
    ["Ultramagic H-65 at 20 °C", H65_VOLUME_M3, 300, 20, 3000, 426],
    ["Ultramagic H-65 at 10 °C", H65_VOLUME_M3, 300, 10, 3000, 488],
    ["Cameron Z-105", 2974, 100, 14, 500, 825],
  ])(
    "matches the load chart of the %s",
    (_, envelopeVolumeM3, launchElevationM, launchTemperatureC, altitudeM, expectedKg) => {
      const { liftKg } = getHotAirLift(
        { envelopeTemperatureC: 100, envelopeVolumeM3 },
        { altitudeM, launchElevationM, launchTemperatureC }
      );

      expect(Math.abs(liftKg - expectedKg)).toBeLessThanOrEqual(1);
    }
  );

  it("gives no lift when the envelope is cooler than the air", () => {
    const { liftKg } = getHotAirLift(
      { envelopeTemperatureC: 40, envelopeVolumeM3: 3000 },
      { altitudeM: 0, launchElevationM: 0, launchTemperatureC: 45 }
    );

    expect(liftKg).toBe(0);
  });
});
