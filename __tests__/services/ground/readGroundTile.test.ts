import { createMapSetup } from "@/__tests__/support/mapServer";
import { SAMPLE_TILE_BYTES } from "@/__tests__/support/sampleGround";
import { getTileAt } from "@/domain/geo/tiles";
import { RETRY_DELAY_MILLIS, readGroundTile } from "@/services/ground/readGroundTile";
import { getTilePath } from "@/services/maps/tileFiles";

const TILE = getTileAt({ lat: 53.5, lon: 13.2 }, 12);
const TILE_PATH = getTilePath({ ...TILE, layer: "ground" });
const CORRUPT_BYTES = SAMPLE_TILE_BYTES.slice().fill(0, 4096, 8192);

function createSetup(servedBytes = SAMPLE_TILE_BYTES) {
  const setup = createMapSetup();
  setup.state.onTileRequest = () =>
    new Response(servedBytes, { headers: { "Content-Type": "application/octet-stream" } });
  return setup;
}

test("a tile that was fetched earlier is read offline", async () => {
  const { services, state } = createSetup();
  await readGroundTile(services, TILE);
  state.isConnected = false;
  expect(await readGroundTile(services, TILE)).toMatchObject(TILE);
});

test("a tile that is not stored is missing offline", async () => {
  const { services, state } = createSetup();
  state.isConnected = false;
  expect(await readGroundTile(services, TILE)).toBeNull();
});

test("a fetched tile is used although the disk is full", async () => {
  const { services, state } = createSetup();
  state.isDiskFull = true;
  expect(await readGroundTile(services, TILE)).toMatchObject(TILE);
});

test("concurrent reads make one request", async () => {
  const { services, state } = createSetup();
  await Promise.all([readGroundTile(services, TILE), readGroundTile(services, TILE)]);
  expect(state.tileRequests).toHaveLength(1);
});

test("a corrupt stored tile is fetched again", async () => {
  const { services } = createSetup();
  await readGroundTile(services, TILE);
  await services.files.write(TILE_PATH, CORRUPT_BYTES);
  expect(await readGroundTile(services, TILE)).toMatchObject(TILE);
  expect(await services.files.readBytes(TILE_PATH)).toEqual(SAMPLE_TILE_BYTES);
});

test("a corrupt tile from the server is not used", async () => {
  const { services } = createSetup(CORRUPT_BYTES);
  expect(await readGroundTile(services, TILE)).toBeNull();
});

test("a failed request is repeated only after the retry delay", async () => {
  const { services, state } = createSetup();
  state.onTileRequest = () => new Response("<html>Bad gateway</html>", { status: 502 });
  await readGroundTile(services, TILE);
  await readGroundTile(services, TILE);
  expect(state.tileRequests).toHaveLength(1);

  state.now += RETRY_DELAY_MILLIS;
  await readGroundTile(services, TILE);
  expect(state.tileRequests).toHaveLength(2);
});
