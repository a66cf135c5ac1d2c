import { createSubject } from "@/__tests__/support/landingAssessment";
import {
  getSamplePosition,
  SAMPLE_TILE,
  SAMPLE_TILE_BYTES,
  sampleGround,
} from "@/__tests__/support/sampleGround";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { createZoneIndex } from "@/domain/overlays/zoneIndex";
import { MAX_GROUND_TILE_COUNT } from "@/domain/terrain/selectGroundTiles";
import { loadGroundData } from "@/services/ground/loadGroundData";
import { loadLandingAssessment } from "@/services/ground/loadLandingAssessment";
import { getTilePath } from "@/services/maps/tileFiles";

const MEADOW = getSamplePosition(700, 650);
const BOUNDS = expandBounds(getBounds([MEADOW]), 300);
const TILE_PATH = getTilePath({ ...SAMPLE_TILE, layer: "ground" });

async function createServicesWithTile(bytes = SAMPLE_TILE_BYTES) {
  const services = createMemoryServices();
  await services.files.write(TILE_PATH, bytes);
  return services;
}

async function loadSurface(services, bounds = BOUNDS) {
  return (await loadGroundData(services, bounds, [MEADOW])).getSurface(MEADOW.lat, MEADOW.lon);
}

test("a stored tile is used offline", async () => {
  expect(await loadSurface(await createServicesWithTile())).toMatchObject({ cover: "open" });
});

test("a phone without tiles has coarse elevation everywhere", async () => {
  const ground = await loadGroundData(createMemoryServices(), BOUNDS);
  expect(ground.getElevation(35.196_52, -106.597_17).elevationM).toBeGreaterThan(1400);
});

test("a damaged tile leaves its ground unassessed", async () => {
  expect(
    await loadSurface(await createServicesWithTile(SAMPLE_TILE_BYTES.slice(0, 5000)))
  ).toBeNull();
});

test("a tile that arrives later is found by the next load", async () => {
  const services = createMemoryServices();
  await loadSurface(services);
  await services.files.write(TILE_PATH, SAMPLE_TILE_BYTES);
  expect(await loadSurface(services)).not.toBeNull();
});

test("the same tiles give the same object", async () => {
  const services = await createServicesWithTile();
  expect(await loadGroundData(services, BOUNDS)).toBe(
    await loadGroundData(services, expandBounds(BOUNDS, 50))
  );
});

test("bounds of a thousand kilometres read a bounded number of files, the focus among them", async () => {
  const services = await createServicesWithTile();
  const readBytes = jest.spyOn(services.files, "readBytes");
  expect(await loadSurface(services, { east: 19, north: 55, south: 45, west: 4 })).not.toBeNull();
  expect(readBytes.mock.calls.length).toBeLessThanOrEqual(MAX_GROUND_TILE_COUNT);
});

test("the elevation is unknown after a failed asset read, and known after the next load", async () => {
  const services = createMemoryServices();
  jest.spyOn(services.files, "readAsset").mockRejectedValueOnce(new Error("read failed"));
  expect((await loadGroundData(services, BOUNDS)).getElevation(50, 11)).toBeNull();
  expect((await loadGroundData(services, BOUNDS)).getElevation(50, 11)).not.toBeNull();
});

describe("loadLandingAssessment", () => {
  const input = {
    ...createSubject(sampleGround, MEADOW, { directionDeg: 0 }),
    intendedFieldId: null,
    places: [],
    zones: createZoneIndex([]),
  };

  test("ranks the fields of the stored tile", async () => {
    const { fields } = await loadLandingAssessment(await createServicesWithTile(), input);
    expect(fields[0].field.kind).toBe("meadow");
  });

  test("gives nothing once it is aborted", async () => {
    expect(
      await loadLandingAssessment(await createServicesWithTile(), input, AbortSignal.abort())
    ).toBeNull();
  });
});
