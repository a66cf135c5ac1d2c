import fc from "fast-check";
import { containsPosition, expandBounds, getBounds } from "@/domain/geo/bounds";
import {
  countTiles,
  getAncestorTile,
  getTileAt,
  getTileBounds,
  getTileRange,
  listTiles,
  rangeContainsTile,
} from "@/domain/geo/tiles";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const positions = fc.record({ lat: between(-84, 84), lon: between(-180, 179.999) });
const zooms = fc.integer({ min: 0, max: 15 });

test("the Brandenburg Gate is in tile 14/8800/5373", () => {
  expect(getTileAt({ lat: 52.5163, lon: 13.3777 }, 14)).toEqual({ z: 14, x: 8800, y: 5373 });
});

test("a pole falls in the outermost row", () => {
  expect(getTileAt({ lat: -90, lon: 0 }, 3).y).toBe(7);
});

test("a position lies within the bounds of its tile", () => {
  fc.assert(
    fc.property(positions, zooms, (position, z) => {
      const bounds = expandBounds(getTileBounds(getTileAt(position, z)), 0.001);
      expect(containsPosition(bounds, position)).toBe(true);
    }),
    { seed: 1 }
  );
});

test("the bounds of a tile list that tile alone", () => {
  fc.assert(
    fc.property(positions, zooms, (position, z) => {
      const tile = getTileAt(position, z);
      expect(listTiles(getTileBounds(tile), z)).toEqual([tile]);
    }),
    { seed: 1 }
  );
});

test("the range around a position contains the position's tile", () => {
  fc.assert(
    fc.property(positions, zooms, (position, z) => {
      const range = getTileRange(expandBounds(getBounds([position]), 5000), z);
      expect(rangeContainsTile(range, getTileAt(position, z))).toBe(true);
    }),
    { seed: 1 }
  );
});

test("bounds across the antimeridian take the last and the first column", () => {
  const tiles = listTiles({ west: 179.9, east: -179.9, south: -17.01, north: -17 }, 8);
  expect(tiles.map(({ x }) => x)).toEqual([255, 0]);
});

test("the world counts every tile once", () => {
  expect(countTiles({ west: -180, east: 180, south: -90, north: 90 }, 3)).toBe(64);
});

test("an ancestor tile contains the same position", () => {
  const position = { lat: 35.2, lon: -106.6 };
  expect(getAncestorTile(getTileAt(position, 14), 9)).toEqual(getTileAt(position, 9));
});
