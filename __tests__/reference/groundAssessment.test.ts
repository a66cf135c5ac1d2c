import { execFileSync } from "node:child_process";
import { assessSubject, createSubject, createZones } from "@/__tests__/support/landingAssessment";
import { getReferencePath } from "@/__tests__/support/referenceData";
import { worldTerrain } from "@/__tests__/support/sampleGround";
import { getDestination } from "@/domain/geo/geodesy";
import { createGroundData } from "@/domain/terrain/createGroundData";
import { isPreciseElevation } from "@/domain/terrain/terrain";
import { PYTHON_PATH } from "@/scripts/pythonEnvironment";
import { buildGroundTiles, getRegionPaths } from "@/scripts/referenceGround";

const BUILD_TIMEOUT_MILLIS = 600_000;
const MAX_SHARE_DIFFERENCE = 0.03;
const LANDINGS = {
  bayreuth: [
    [50.01, 11.54],
    [49.995, 11.515],
    [50.028, 11.57],
    [49.992, 11.572],
    [50.027, 11.515],
  ],
  leipzig: [
    [51.34, 12.37],
    [51.26, 12.34],
    [51.3, 12.26],
    [51.4, 12.46],
    [51.29, 12.49],
  ],
};

const grounds = {};

function assessLanding(ground, [lat, lon], index) {
  const subject = createSubject(
    ground,
    { lat, lon },
    { directionDeg: 70 * index, durationMin: 12 }
  );
  // The zone covers part of the field that would be the best without it.
  const zoneCenter = assessSubject(ground, subject).fields[0]?.outline[0] ?? { lat, lon };
  const zoneOutline = [0, 120, 240].map((bearingDeg) =>
    getDestination(zoneCenter, bearingDeg, 150)
  );
  const { fields, shares } = assessSubject(ground, subject, { zones: createZones(zoneOutline) });
  const outlines = fields.map(({ outline }) => outline);
  return { outlines, runs: subject.prediction.calibrated.runs, shares, zoneOutline };
}

function runOracle(region, landings) {
  const paths = getRegionPaths(getReferencePath(), region);
  const output = execFileSync(PYTHON_PATH, ["server/reference_tests/ground_oracle.py", ...paths], {
    input: JSON.stringify(landings),
  });
  return JSON.parse(output.toString());
}

beforeAll(() => {
  for (const region of Object.keys(LANDINGS)) {
    grounds[region] = createGroundData(buildGroundTiles(getReferencePath(), region), worldTerrain);
  }
}, BUILD_TIMEOUT_MILLIS);

describe.each(Object.keys(LANDINGS))("landings in %s", (region) => {
  const landings: ReturnType<typeof assessLanding>[] = [];
  const expected: { overlaps: string[]; shares: Record<string, number> }[] = [];

  beforeAll(() => {
    landings.push(
      ...LANDINGS[region].map((landing, index) => assessLanding(grounds[region], landing, index))
    );
    expected.push(...runOracle(region, landings));
  }, BUILD_TIMEOUT_MILLIS);

  test.each([0, 1, 2, 3, 4])(
    "the shares of landing %i are within 3 points of shapely's",
    (index) => {
      const { cover, nearPowerLine, onSteepSlope } = landings[index].shares;
      const knownShares = Object.entries({ ...cover, nearPowerLine, onSteepSlope }).filter(
        ([, share]) => share !== null
      );
      const outliers = knownShares.filter(
        ([name, share]) => Math.abs(share - expected[index].shares[name]) > MAX_SHARE_DIFFERENCE
      );
      expect(outliers).toEqual([]);
    }
  );

  test("no ranked field overlaps water, forest, a building, a power line or a zone", () => {
    expect(landings.flatMap(({ outlines }) => outlines).length).toBeGreaterThan(12);
    expect(expected.flatMap(({ overlaps }) => overlaps)).toEqual([]);
  });

  test("no candidate field at all overlaps water, forest, a building or a power line", () => {
    const fields = grounds[region].findFields(landings.flatMap(({ runs }) => runs));
    const outlines = fields.map((field) => field.getOutline());
    const [{ overlaps }] = runOracle(region, [{ ...landings[0], outlines }]);
    expect(outlines.length).toBeGreaterThan(500);
    expect(overlaps.filter((name) => name !== "zone")).toEqual([]);
  });
});

describe("known points in Bayreuth", () => {
  test("the airfield is at 488 m", () => {
    const sample = grounds.bayreuth.getElevation(49.9845, 11.6386);
    expect(isPreciseElevation(sample)).toBe(true);
    expect(Math.abs(sample.elevationM - 488)).toBeLessThan(sample.uncertaintyM);
  });

  test("the hill south of the Höllberg is forest", () => {
    expect(grounds.bayreuth.getSurface(49.9988, 11.5296).cover).toBe("forest");
  });

  test("a pylon near Euben is at a power line", () => {
    expect(grounds.bayreuth.getSurface(49.9933, 11.5765).isNearPowerLine).toBe(true);
  });
});

test("Leipzig's 30″ grid gives no slope", () => {
  expect(grounds.leipzig.getSlopePercent(51.3, 12.26)).toBeNull();
});
