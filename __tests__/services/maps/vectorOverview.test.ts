import { createMemoryServices } from "@/dev/createMemoryServices";
import { containsPosition } from "@/domain/geo/bounds";
import { getTileAt } from "@/domain/geo/tiles";
import { getImageType } from "@/services/maps/mapServer";
import { loadVectorOverview, writeLandTiles } from "@/services/maps/vectorOverview";

const LAKE_CONSTANCE = { lat: 47.6, lon: 9.4 };
const LAND_TILE = { x: 16, y: 11, z: 5 };

function loadOverviewAt(position, tileZoom = 6) {
  return loadVectorOverview(createMemoryServices().files, [getTileAt(position, tileZoom)]);
}

test("the bundled overview has Munich where it lies", async () => {
  const { places } = await loadOverviewAt({ lat: 48.14, lon: 11.58 });
  expect(places.find(({ kind, name }) => kind === "city" && name === "Munich")).toMatchObject({
    lat: expect.closeTo(48.14, 1),
    lon: expect.closeTo(11.58, 1),
  });
});

test("the bundled overview names a small town", async () => {
  const { places } = await loadOverviewAt({ lat: 47.69, lon: 9.27 }, 8);
  expect(places.map(({ name }) => name)).toContain("Meersburg");
});

test("the bundled overview has water at Lake Constance", async () => {
  const { shapes } = await loadOverviewAt(LAKE_CONSTANCE);
  const kinds = shapes
    .filter(({ bounds }) => containsPosition(bounds, LAKE_CONSTANCE))
    .map(({ kind }) => kind);
  expect(kinds).toContain("water");
});

test("a land tile is an image that the native map can decode", async () => {
  const { files } = createMemoryServices();
  await writeLandTiles(files, [LAND_TILE], "dark");
  expect(getImageType(await files.readBytes("maps/land/dark/5/16/11"))).toBe("image/png");
});

test("a stored land tile is not written again", async () => {
  const { files } = createMemoryServices();
  await writeLandTiles(files, [LAND_TILE], "dark");
  expect(await writeLandTiles(files, [LAND_TILE], "dark")).toBe(false);
});
