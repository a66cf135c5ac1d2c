import { getEllipseOutline } from "@/domain/geo/geodesy";
import {
  findPolygonAt,
  locateFeatures,
  selectVisibleFeatures,
  simplifyLine,
} from "@/domain/overlays/visibleFeatures";

const VIEWPORT = { bounds: { west: 10.9, east: 11.1, south: 49.9, north: 50.1 }, zoom: 11 };

function createRing(radiusM, lon = 11, segmentCount = 8) {
  const ellipse = { lat: 50, lon, bearingDeg: 0, semiMajorM: radiusM, semiMinorM: radiusM };
  return getEllipseOutline(ellipse, segmentCount).map((vertex) => [vertex.lon, vertex.lat]);
}

function locateRings(rings) {
  const features = rings.map((ring) => ({
    geometry: { type: "Polygon", coordinates: [ring] },
    properties: { name: "Zone" },
  }));
  return locateFeatures([{ id: "club", features }]);
}

test("a tap selects the smallest polygon under it", () => {
  const features = locateRings([createRing(5000), createRing(200), createRing(900)]);
  expect(findPolygonAt(features, { lat: 50, lon: 11 }).featureIndex).toBe(1);
});

test("a polygon far from the viewport is not drawn", () => {
  const features = locateRings([createRing(500, 14), createRing(500)]);
  expect(selectVisibleFeatures(features, VIEWPORT)).toMatchObject({
    isTruncated: false,
    shapes: [{ featureIndex: 1 }],
  });
});

test("a zone whose centre is at the edge of the map has no label", () => {
  const features = locateRings([createRing(5000, 10.91), createRing(5000)]);
  expect(selectVisibleFeatures(features, VIEWPORT).labelled).toMatchObject([{ featureIndex: 1 }]);
});

test("more polygons than the map can draw are reported", () => {
  const features = locateRings(Array.from({ length: 401 }, () => createRing(500)));
  expect(selectVisibleFeatures(features, VIEWPORT).isTruncated).toBe(true);
});

test("a ring smaller than a screen point is still a polygon when simplified", () => {
  expect(simplifyLine(createRing(50, 11, 500), 3)).toHaveLength(4);
});
