import fc from "fast-check";
import { worldTerrain } from "@/__tests__/support/sampleGround";

test.each([
  ["the Albuquerque fiesta field", 35.196_52, -106.597_17, 1547],
  ["Leipzig", 51.34, 12.37, 113],
  ["Alice Springs airport", -23.807, 133.902, 545],
  ["the Dead Sea", 31.5, 35.47, -430],
  ["the open Pacific", 0, -140, 0],
])("%s is within the uncertainty", (_name, lat, lon, expectedM) => {
  const { elevationM, uncertaintyM } = worldTerrain.getElevation(lat, lon);
  expect(Math.abs(elevationM - expectedM)).toBeLessThan(uncertaintyM);
});

test("the elevation is continuous across the antimeridian", () => {
  const west = worldTerrain.getElevation(67, 179.9999).elevationM;
  expect(west).toBeGreaterThan(0);
  expect(worldTerrain.getElevation(67, -179.9999).elevationM).toBeCloseTo(west, -1);
});

test("every position north of 85° S has an elevation", () => {
  const lats = fc.double({ max: 90, min: -85, noNaN: true });
  const lons = fc.double({ max: 180, min: -180, noNaN: true });
  fc.assert(
    fc.property(lats, lons, (lat, lon) =>
      Number.isFinite(worldTerrain.getElevation(lat, lon).elevationM)
    ),
    { seed: 1 }
  );
});

test("the South Pole, where the source has no data, is unknown", () => {
  expect(worldTerrain.getElevation(-90, 0)).toBeNull();
});
