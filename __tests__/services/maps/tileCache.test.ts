import { getTileAt, listTiles } from "@/domain/geo/tiles";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { updateAreas } from "@/services/maps/areaList";
import { getCacheSizeBytes, trimCache } from "@/services/maps/cacheIndex";
import { refreshRegions } from "@/services/maps/regionCatalog";
import { cacheTiles } from "@/services/maps/tileCache";
import { getTilePath } from "@/services/maps/tileFiles";
import { createMapSetup, REGION_BOUNDS, TILE_BYTE_COUNT } from "../../support/mapServer";

const tiles = listTiles(REGION_BOUNDS, 13).map((tile) => ({ ...tile, layer: "light" }));
const [first, second, third] = tiles;
const groundTile = getTileAt({ lat: 53.5, lon: 13.2 }, 12);
const fetchTiles = (services, requestedTiles) =>
  cacheTiles(services, requestedTiles, new AbortController().signal);

test("a cached tile is not requested again after a restart", async () => {
  const { contents, services } = createMapSetup();
  await fetchTiles(services, [first]);
  const restarted = createMapSetup(contents);
  await fetchTiles(restarted.services, [first]);
  expect(restarted.state.tileRequests).toEqual([]);
});

test("a tile outside the server's regions is not requested", async () => {
  const { services, state } = createMapSetup();
  await fetchTiles(services, [{ layer: "light", z: 13, x: 1, y: 1 }]);
  expect(state.tileRequests).toEqual([]);
});

test("a tile of an earlier build is fetched again", async () => {
  const { services, state } = createMapSetup();
  await fetchTiles(services, [first]);
  state.region.version = "2";
  state.now += MILLIS_PER_HOUR;
  await refreshRegions(services);
  expect(await fetchTiles(services, [first])).toBe(1);
});

test("the regions are requested again after the clock was set back", async () => {
  const { services, state } = createMapSetup();
  await refreshRegions(services);
  state.region.version = "2";
  state.now -= MILLIS_PER_HOUR;
  expect(await refreshRegions(services)).toMatchObject([{ version: "2" }]);
});

test("a sign-in page is not stored as a tile", async () => {
  const { listTilePaths, services, state } = createMapSetup();
  state.onTileRequest = () => new Response("<html>Hotel Wi-Fi</html>");
  await fetchTiles(services, [first, { ...groundTile, layer: "ground" }]);
  expect(listTilePaths()).toEqual([]);
});

test("a failed request stops the requests that have not started", async () => {
  const { services, state } = createMapSetup();
  state.onTileRequest = () => Promise.reject(new TypeError("Network request failed"));
  await fetchTiles(services, tiles);
  expect(state.tileRequests.length).toBeLessThan(tiles.length / 2);
});

test("the least recently used tile is evicted first", async () => {
  const { listTilePaths, services } = createMapSetup();
  for (const tile of [first, second, third, first]) {
    await fetchTiles(services, [tile]);
  }
  await trimCache(services.files, 2 * TILE_BYTE_COUNT);
  expect(listTilePaths()).toEqual([first, third].map(getTilePath));
});

test("eviction spares the tiles of an offline area", async () => {
  const { listTilePaths, services } = createMapSetup();
  await fetchTiles(services, [first]);
  await updateAreas(services.files, () => [{ id: "area", bounds: REGION_BOUNDS }]);
  await trimCache(services.files, 0);
  expect(listTilePaths()).toEqual([getTilePath(first)]);
  expect(await getCacheSizeBytes(services.files)).toBe(0);
});

test("nothing is evicted while the list of areas cannot be read", async () => {
  const { contents, listTilePaths, services } = createMapSetup();
  await fetchTiles(services, [first]);
  await services.files.write("maps/areas.json", "{");
  await expect(trimCache(createMapSetup(contents).services.files, 0)).rejects.toThrow();
  expect(listTilePaths()).toHaveLength(1);
});
