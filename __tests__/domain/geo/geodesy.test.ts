import fc from "fast-check";
import { getTurnDeg } from "@/domain/geo/angles";
import { containsPosition, expandBounds, getBounds, getBoundsCenter } from "@/domain/geo/bounds";
import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  getEllipseOutline,
} from "@/domain/geo/geodesy";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const positions = fc.record({ lat: between(-85, 85), lon: between(-180, 179.999) });

test("one degree of latitude is 111.2 km", () => {
  expect(getDistanceM({ lat: 10, lon: 5 }, { lat: 11, lon: 5 })).toBeCloseTo(111_195, -1);
});

test("a destination lies at the requested distance and bearing", () => {
  fc.assert(
    fc.property(positions, between(0, 359), between(10, 400_000), (from, bearingDeg, distanceM) => {
      const to = getDestination(from, bearingDeg, distanceM);
      expect(getDistanceM(from, to)).toBeCloseTo(distanceM, 2);
      expect(getTurnDeg(bearingDeg, getBearingDeg(from, to))).toBeCloseTo(0, 3);
    }),
    { seed: 1 }
  );
});

test("an exact reversal turns clockwise", () => {
  expect(getTurnDeg(270, 90)).toBe(180);
});

test("an ellipse outline starts at the end of the major axis", () => {
  const ellipse = { lat: 50, lon: 11, semiMajorM: 2000, semiMinorM: 500, bearingDeg: 60 };
  const [firstVertex] = getEllipseOutline(ellipse);
  expect(getDistanceM(firstVertex, getDestination(ellipse, 60, 2000))).toBeLessThan(0.01);
});

test("bounds across the antimeridian stay narrow", () => {
  const bounds = getBounds([
    { lat: -17, lon: 179.9 },
    { lat: -17, lon: -179.7 },
  ]);
  expect(getBoundsCenter(bounds).lon).toBeCloseTo(-179.9);
});

test("expanded bounds contain every position within the margin", () => {
  fc.assert(
    fc.property(positions, between(0, 359), (center, bearingDeg) => {
      const bounds = expandBounds(getBounds([center]), 20_000);
      expect(containsPosition(bounds, getDestination(center, bearingDeg, 19_990))).toBe(true);
    }),
    { seed: 1 }
  );
});
