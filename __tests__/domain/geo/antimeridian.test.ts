import {
  createPlan,
  createSoundingField,
  FLAT_TERRAIN,
  PLAN_LAUNCH,
} from "@/__tests__/support/plans";
import { splitAtAntimeridian, splitRingAtAntimeridian } from "@/domain/geo/antimeridian";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import { createFlightRequest } from "@/domain/planning/planRequest";
import { simulateFlight } from "@/domain/simulation/simulateFlight";

function getLongitudeSpanDeg(points) {
  const longitudes = points.map(({ lon }) => lon);
  return Math.max(...longitudes) - Math.min(...longitudes);
}

describe("splitAtAntimeridian", () => {
  it("leaves an ordinary line whole", () => {
    const line = [
      { lat: 0, lon: -1 },
      { lat: 1, lon: 1 },
    ];

    expect(splitAtAntimeridian(line)).toEqual([line]);
  });

  it("ends both parts at the latitude of the crossing", () => {
    const [start, end] = [
      { lat: 0, lon: -179 },
      { lat: 4, lon: 177 },
    ];

    expect(splitAtAntimeridian([start, end])).toEqual([
      [start, { lat: 1, lon: -180 }],
      [{ lat: 1, lon: 180 }, end],
    ]);
  });

  it("draws a plan from 179.99° as 18 km of line that ends at −179.841°", () => {
    const plan = createPlan({ launch: { ...PLAN_LAUNCH, lat: -17, lon: 179.99 } });
    const { track } = simulateFlight(
      createFlightRequest(plan, createSoundingField([110, 270, 5]), FLAT_TERRAIN)
    );

    const [westPart, eastPart] = splitAtAntimeridian(track);

    expect(eastPart.at(-1).lon).toBeCloseTo(-179.841, 3);
    expect(getLongitudeSpanDeg(westPart) + getLongitudeSpanDeg(eastPart)).toBeCloseTo(0.169, 3);
  });
});

describe("splitRingAtAntimeridian", () => {
  it("gives one narrow ring on each side", () => {
    const ring = getEllipseOutline({
      bearingDeg: 90,
      lat: -17,
      lon: 179.99,
      semiMajorM: 5000,
      semiMinorM: 2000,
    });

    expect(splitRingAtAntimeridian(ring).map((part) => getLongitudeSpanDeg(part) < 0.1)).toEqual([
      true,
      true,
    ]);
  });
});
