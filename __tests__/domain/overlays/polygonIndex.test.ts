import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import fc from "fast-check";
import {
  findEdgeCrossings,
  getPolygonIndex,
  polygonContains,
} from "@/domain/overlays/polygonIndex";

const VERTEX_COUNT = 3001;

/** A wavy ring with so many edges that several share each box of the index. */
const ring = Array.from({ length: VERTEX_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / VERTEX_COUNT;
  const radius = 0.7 + 0.3 * Math.sin(41 * angle);
  return [11 + radius * Math.cos(angle), 50 + radius * Math.sin(angle)];
});
const geometry = { type: "Polygon", coordinates: [[...ring, ring[0]]] };
const polygon = getPolygonIndex(geometry);

const offsets = fc.integer({ min: -100_000, max: 100_000 }).map((value) => value / 100_003);
const positions = fc.tuple(offsets, offsets).map(([x, y]) => ({ lat: 50 + y, lon: 11 + x }));
const isInside = ({ lat, lon }) => booleanPointInPolygon([lon, lat], geometry);

test("containment in a large polygon agrees with Turf", () => {
  fc.assert(
    fc.property(positions, (position) => {
      expect(polygonContains(polygon, position)).toBe(isInside(position));
    }),
    { seed: 1, numRuns: 300 }
  );
});

test("a segment crosses an odd number of edges when exactly one end is inside", () => {
  fc.assert(
    fc.property(positions, positions, (from, to) => {
      const crossingCount = findEdgeCrossings(polygon, from, to).length;
      expect(crossingCount % 2 === 1).toBe(isInside(from) !== isInside(to));
    }),
    { seed: 1, numRuns: 300 }
  );
});
