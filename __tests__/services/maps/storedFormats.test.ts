import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { getOfflineCoverage } from "@/domain/maps/offlineArea";
import { findZonesAt } from "@/domain/overlays/zoneIndex";
import { loadAreas } from "@/services/maps/areaList";
import { getCacheSizeBytes } from "@/services/maps/cacheIndex";
import { loadRegions } from "@/services/maps/regionCatalog";
import { loadZones } from "@/store/overlays";

function openFixtures(directory) {
  const fixtureDirectory = path.join("__tests__/fixtures/formats/v1", directory);
  const contents = new Map(
    readdirSync(fixtureDirectory).map((name) => [
      `${directory}/${name}`,
      readFileSync(path.join(fixtureDirectory, name)),
    ])
  );
  return createMemoryServices({ files: createMemoryFiles({ contents }) });
}

test("version 1 regions and areas give their coverage", async () => {
  const services = openFixtures("maps");
  const areas = await loadAreas(services.files);
  expect(getOfflineCoverage(areas[0].bounds, await loadRegions(services), areas)).toBe("stored");
});

test("a version 1 cache index gives its size", async () => {
  expect(await getCacheSizeBytes(openFixtures("maps").files)).toBe(61_000);
});

test("version 1 overlays give their zones", async () => {
  const index = await loadZones(openFixtures("overlays"));
  expect(index.zones).toHaveLength(1);
  expect(findZonesAt(index, { lat: 53.502, lon: 13.208 })).toMatchObject([
    { name: "Stud farm", description: "Horses", floor: { altitudeM: 300, datum: "agl" } },
  ]);
});
