import fc from "fast-check";
import {
  getSamplePosition,
  SAMPLE_TILE,
  SAMPLE_TILE_BYTES,
  sampleGround,
} from "@/__tests__/support/sampleGround";
import { getDistanceM } from "@/domain/geo/geodesy";
import { openGroundTile } from "@/domain/terrain/groundTile";
import { isPreciseElevation } from "@/domain/terrain/terrain";

function lookUp(method, xM, yM) {
  const { lat, lon } = getSamplePosition(xM, yM);
  return sampleGround[method](lat, lon);
}

describe("surface", () => {
  test.each([
    [700, 650, "open"],
    [200, 1500, "unmapped"],
    [500, 2500, "forest"],
    [1800, 2500, "water"],
    [3000, 1000, "builtUp"],
  ])("at %i, %i the cover is %s", (xM, yM, cover) => {
    expect(lookUp("getSurface", xM, yM).cover).toBe(cover);
  });

  test("is unknown outside the region, also within the tile", () => {
    expect(lookUp("getSurface", 5000, 1000)).toBeNull();
    expect(lookUp("getSurface", -100, 1000)).toBeNull();
  });

  test("is near a power line within 100 m of it", () => {
    expect(lookUp("getSurface", 1090, 1500).isNearPowerLine).toBe(true);
    expect(lookUp("getSurface", 1110, 1500).isNearPowerLine).toBe(false);
  });
});

describe("elevation", () => {
  test("is precise on the tile's grid", () => {
    const sample = lookUp("getElevation", 2000, 3500);
    expect(sample.elevationM).toBeCloseTo(400, 0);
    expect(isPreciseElevation(sample)).toBe(true);
  });

  test("is coarse outside the tiles", () => {
    expect(isPreciseElevation(lookUp("getElevation", -100, 1000))).toBe(false);
  });

  test.each([2000, 1])("gives the slope at x = %i m", (xM) => {
    expect(lookUp("getSlopePercent", xM, 3500)).toBeCloseTo(20, 0);
  });

  test("gives no slope outside the tiles", () => {
    expect(lookUp("getSlopePercent", -100, 1000)).toBeNull();
  });
});

describe("vectors", () => {
  const fields = sampleGround.findFields([getSamplePosition(100, 100)]);

  test("a field has what the builder measured", () => {
    expect(fields.find(({ kind }) => kind === "meadow")).toMatchObject({
      access: { distanceM: expect.closeTo(13, -1), kind: "track" },
      areaM2: expect.closeTo(115_000, -4),
      powerLineDistanceM: expect.closeTo(103, -1),
      slopePercent: 0,
    });
  });

  test("every outline lies around its field's centre", () => {
    const distancesM = fields.flatMap((field) =>
      field.getOutline().map((vertex) => getDistanceM(field, vertex))
    );
    expect(Math.min(...distancesM)).toBeGreaterThan(25);
    expect(Math.max(...distancesM)).toBeLessThan(1000);
  });

  test("only obstacles within the radius are found", () => {
    const obstacles = sampleGround.findObstacles(getSamplePosition(1900, 1500), 300);
    expect(obstacles.map(({ kind }) => kind)).toEqual(["windTurbine"]);
  });
});

describe("openGroundTile", () => {
  test("refuses a tile that is cut off anywhere", () => {
    fc.assert(
      fc.property(fc.nat(SAMPLE_TILE_BYTES.length - 1), (byteCount) => {
        expect(() => openGroundTile(SAMPLE_TILE, SAMPLE_TILE_BYTES.subarray(0, byteCount))).toThrow(
          /ground tile/i
        );
      }),
      { seed: 1 }
    );
  });

  test("refuses a tile in which any one byte has changed", () => {
    const indices = fc.nat(SAMPLE_TILE_BYTES.length - 1);
    fc.assert(
      fc.property(indices, fc.integer({ min: 1, max: 255 }), (index, difference) => {
        const bytes = SAMPLE_TILE_BYTES.slice();
        bytes[index] += difference;
        expect(() => openGroundTile(SAMPLE_TILE, bytes)).toThrow(/ground tile/i);
      }),
      { seed: 1 }
    );
  });

  test("refuses a later version", () => {
    const bytes = SAMPLE_TILE_BYTES.slice().fill(2, 4, 5);
    expect(() => openGroundTile(SAMPLE_TILE, bytes)).toThrow("version is 2");
  });

  test("opens bytes at an unaligned offset", () => {
    const bytes = new Uint8Array([0, ...SAMPLE_TILE_BYTES]).subarray(1);
    expect(openGroundTile(SAMPLE_TILE, bytes).runs).toEqual(
      openGroundTile(SAMPLE_TILE, SAMPLE_TILE_BYTES).runs
    );
  });
});
