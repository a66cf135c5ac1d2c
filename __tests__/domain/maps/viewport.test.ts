import fc from "fast-check";
import { expandBounds, getBounds, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import { getScaleBar } from "@/domain/maps/scaleBar";
import { fitViewport, getMetersPerPoint, getScreenPoint } from "@/domain/maps/viewport";
import { getMaxZoom, listVisibleTiles } from "@/domain/maps/visibleTiles";
import { convertFromRegion } from "@/services/maps/nativeRegion";

const FRAME = {
  maxZoom: 15,
  padding: { top: 100, right: 70, bottom: 40, left: 30 },
  size: { width: 390, height: 500 },
};
const REGION = { bounds: { west: 13, south: 53, east: 14, north: 54 }, minZoom: 8, maxZoom: 14 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test("fitted bounds lie inside the padding, also across the antimeridian", () => {
  const centers = fc.record({ lat: between(-75, 75), lon: between(-180, 179.999) });
  fc.assert(
    fc.property(centers, between(10, 300_000), (center, radiusM) => {
      const bounds = expandBounds(getBounds([center]), radiusM);
      const viewport = fitViewport(bounds, FRAME);
      const topLeft = getScreenPoint(viewport, { lat: bounds.north, lon: bounds.west });
      const bottomRight = getScreenPoint(viewport, { lat: bounds.south, lon: bounds.east });
      const margins = [topLeft.x - 30, topLeft.y - 100, 320 - bottomRight.x, 460 - bottomRight.y];
      expect(Math.min(...margins)).toBeGreaterThan(-0.01);
    }),
    { seed: 1 }
  );
});

test("a single position is fitted at the zoom limit", () => {
  expect(fitViewport(getBounds([{ lat: 50, lon: 11 }]), FRAME).zoom).toBeCloseTo(15);
});

test("Android's negative longitude delta at the antimeridian is a narrow region", () => {
  const region = { latitude: -17, latitudeDelta: 1, longitude: 180, longitudeDelta: -359 };
  expect(getLongitudeSpanDeg(convertFromRegion(region))).toBeCloseTo(1);
});

test("at zoom 14 and 60° north a point is 4.8 m", () => {
  const bounds = { west: 10, east: 10.1, south: 59.99, north: 60.01 };
  expect(getMetersPerPoint({ bounds, zoom: 14 })).toBeCloseTo(4.77, 2);
});

test.each([
  [30, { distance: "km", length: "m" }, { value: 2, unit: "km" }],
  [8, { distance: "km", length: "m" }, { value: 500, unit: "m" }],
  [30, { distance: "mi", length: "ft" }, { value: 1, unit: "mi" }],
  [8, { distance: "mi", length: "ft" }, { value: 2000, unit: "ft" }],
])("the scale bar at %d m a point in %j is %j", (metersPerPoint, units, expected) => {
  expect(getScaleBar(metersPerPoint, 84, units)).toMatchObject(expected);
});

test.each([
  [6.2, []],
  [12.6, [11, 12, 13]],
  [16, [14]],
])("a map at zoom %d needs a region's tiles of zooms %j", (zoom, expectedZooms) => {
  const viewport = fitViewport(getBounds([{ lat: 53.5, lon: 13.5 }]), { ...FRAME, maxZoom: zoom });
  const zooms = listVisibleTiles(viewport, REGION).map(({ z }) => z);
  expect([...new Set(zooms)]).toEqual(expectedZooms);
});

test.each([
  [53.5, 16],
  [40, 13],
])("at latitude %d the map zooms in to %d", (lat, expectedZoom) => {
  expect(getMaxZoom([REGION], { lat, lon: 13.5 })).toBe(expectedZoom);
});
