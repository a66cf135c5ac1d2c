import { getTileAt } from "@/domain/geo/tiles";
import { MAX_GROUND_TILE_COUNT, selectGroundTiles } from "@/domain/terrain/selectGroundTiles";

const EUROPE = { east: 25, north: 58, south: 42, west: -5 };

test("small bounds get all their tiles", () => {
  expect(
    selectGroundTiles({ east: 11.605, north: 50.047, south: 49.972, west: 11.481 }, [])
  ).toHaveLength(6);
});

test("wide bounds get the tile under the focus and its neighbours", () => {
  const landing = { lat: 52, lon: 20 };
  const tiles = selectGroundTiles(EUROPE, [landing]);
  expect(tiles[0]).toEqual(getTileAt(landing, 12));
  expect(tiles).toHaveLength(9);
});

test("a widely scattered focus stays within the tile limit", () => {
  const runs = Array.from({ length: 500 }, (_, index) => ({ lat: 50, lon: index / 25 }));
  expect(selectGroundTiles(EUROPE, runs)).toHaveLength(MAX_GROUND_TILE_COUNT);
});
