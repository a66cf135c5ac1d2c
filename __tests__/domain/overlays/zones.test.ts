import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import fc from "fast-check";
import { FIESTA_OVERLAY } from "@/domain/overlays/fiestaOverlay";
import { DEFAULT_ZONE_FLOOR, listZones } from "@/domain/overlays/overlay";
import { createZoneIndex, findZonesAt } from "@/domain/overlays/zoneIndex";
import { findZoneViolations } from "@/domain/overlays/zoneViolations";

const createRing = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

function createIndex(rings, properties = {}) {
  const feature = {
    geometry: { type: "Polygon", coordinates: rings },
    properties: { zoneClass: "noOverflight", floor: DEFAULT_ZONE_FLOOR, ...properties },
  };
  return createZoneIndex(listZones([{ id: "test", features: [feature] }]));
}

const createTerrain = (uncertaintyM) => ({
  getElevation: () => ({ elevationM: 400, resolutionM: 90, uncertaintyM }),
});
const preciseTerrain = createTerrain(10);
const strip = [createRing(11.004, 49.9, 11.005, 50.1)];
const createTrack = (altM, fromLon = 11, toLon = 11.01) => [
  { lat: 50, lon: fromLon, altM, t: 0 },
  { lat: 50, lon: toLon, altM, t: 100_000 },
];

describe("findZonesAt", () => {
  const fiestaIndex = createZoneIndex(listZones([FIESTA_OVERLAY]));

  test("the fiesta launch field is in no zone", () => {
    expect(findZonesAt(fiestaIndex, FIESTA_OVERLAY.ringCenter)).toEqual([]);
  });

  test("agrees with Turf on the fiesta zones", () => {
    const offsets = fc.integer({ min: 0, max: 50_000 }).map((value) => value / 100_003);
    fc.assert(
      fc.property(offsets, offsets, (latOffset, lonOffset) => {
        const position = { lat: 34.9 + latOffset, lon: -106.85 + lonOffset };
        const expected = fiestaIndex.zones.filter(({ geometry }) =>
          booleanPointInPolygon([position.lon, position.lat], geometry)
        );
        expect(new Set(findZonesAt(fiestaIndex, position))).toEqual(new Set(expected));
      }),
      { seed: 1, numRuns: 500 }
    );
  });

  test("a hole is outside its zone", () => {
    const index = createIndex([createRing(10, 49, 12, 51), createRing(10.9, 49.9, 11.1, 50.1)]);
    expect(findZonesAt(index, { lat: 50, lon: 11 })).toEqual([]);
  });

  test.each([
    [179.95, 1],
    [-179.95, 1],
    [0, 0],
  ])("at longitude %d a zone across the antimeridian is found %d times", (lon, zoneCount) => {
    const index = createIndex([createRing(179.9, -18, -179.9, -16)]);
    expect(findZonesAt(index, { lat: -17, lon })).toHaveLength(zoneCount);
  });

  test("an unrestricted polygon is no zone", () => {
    const index = createIndex(strip, { zoneClass: "unrestricted" });
    expect(findZonesAt(index, { lat: 50, lon: 11.0045 })).toEqual([]);
  });
});

describe("findZoneViolations", () => {
  test("a zone between two track points is reported with the time and height of entry", () => {
    expect(findZoneViolations(createIndex(strip), createTrack(500), preciseTerrain)).toMatchObject([
      { heightAglM: 100, isCertain: true, point: { t: 40_000 } },
    ]);
  });

  test("a track above the floor is permitted", () => {
    expect(findZoneViolations(createIndex(strip), createTrack(560), preciseTerrain)).toEqual([]);
  });

  test("a no-landing zone may be crossed low", () => {
    const index = createIndex(strip, { zoneClass: "noLanding" });
    expect(findZoneViolations(index, createTrack(410), preciseTerrain)).toEqual([]);
  });

  test("a floor above sea level needs no ground elevation", () => {
    const index = createIndex(strip, { floor: { altitudeM: 900, datum: "msl" } });
    expect(findZoneViolations(index, createTrack(800), { getElevation: () => null })).toMatchObject(
      [{ isCertain: true }]
    );
  });

  test("unknown ground is never reported as clear", () => {
    expect(
      findZoneViolations(createIndex(strip), createTrack(3000), { getElevation: () => null })
    ).toMatchObject([{ heightAglM: null, isCertain: false }]);
  });

  test("a height within the error of coarse ground is an uncertain violation", () => {
    expect(
      findZoneViolations(createIndex(strip), createTrack(600), createTerrain(139))
    ).toMatchObject([{ isCertain: false }]);
  });

  test("a single position is checked", () => {
    const position = { lat: 50, lon: 11.0045, altM: 450, t: 0 };
    expect(findZoneViolations(createIndex(strip), [position], preciseTerrain)).toHaveLength(1);
  });

  test("a track across the antimeridian meets a zone on its far side", () => {
    const index = createIndex([createRing(-179.998, 49, -179.997, 51)]);
    const track = createTrack(450, 179.995, -179.995);
    expect(findZoneViolations(index, track, preciseTerrain)).toHaveLength(1);
  });
});
