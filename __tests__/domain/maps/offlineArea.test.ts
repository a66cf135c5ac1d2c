import { getOfflineCoverage, isAreaOutdated } from "@/domain/maps/offlineArea";

const createBounds = (west, east) => ({ west, east, south: 50, north: 51 });
const createArea = (west, east, changes = {}) => ({
  bounds: createBounds(west, east),
  downloadedTileCount: 10,
  tileCount: 10,
  regionVersions: { hills: "1" },
  ...changes,
});
const REGIONS = [{ id: "hills", version: "1", bounds: createBounds(10, 14) }];

test.each([
  ["one area that contains the bounds", [createArea(10, 14)], "stored"],
  ["two areas that meet", [createArea(10, 11.5), createArea(11.5, 14)], "stored"],
  ["two areas with a narrow gap", [createArea(10, 11.5), createArea(11.501, 14)], "partial"],
  ["an unfinished download", [createArea(10, 14, { downloadedTileCount: 9 })], "missing"],
  [
    "an area from before the region existed",
    [createArea(10, 14, { regionVersions: {} })],
    "missing",
  ],
])("coverage by %s", (_, areas, expected) => {
  expect(getOfflineCoverage(createBounds(11, 12), REGIONS, areas)).toBe(expected);
});

test("the part of the bounds where the server has no detail needs no download", () => {
  expect(getOfflineCoverage(createBounds(13, 15), REGIONS, [createArea(10, 14)])).toBe("stored");
});

test("coverage is unavailable outside the regions", () => {
  expect(getOfflineCoverage(createBounds(20, 21), REGIONS, [])).toBe("unavailable");
});

test("coverage is unknown until the server has answered", () => {
  expect(getOfflineCoverage(createBounds(11, 12), null, [])).toBe("unknown");
});

test("an area across the antimeridian covers a region on its far side", () => {
  const regions = [{ id: "hills", bounds: createBounds(-180, -178) }];
  expect(getOfflineCoverage(createBounds(179.5, -179.5), regions, [createArea(179, -179)])).toBe(
    "stored"
  );
});

test("an area is outdated when its region has been rebuilt", () => {
  expect(isAreaOutdated(createArea(11, 12), [{ ...REGIONS[0], version: "2" }])).toBe(true);
});
