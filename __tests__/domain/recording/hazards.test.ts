import { getDestination, getDistanceM } from "@/domain/geo/geodesy";
import { FIESTA_OVERLAY } from "@/domain/overlays/fiestaOverlay";
import { listZones } from "@/domain/overlays/overlay";
import { createZoneIndex } from "@/domain/overlays/zoneIndex";
import { findHazards, selectNewHazards } from "@/domain/recording/hazards";
import { createGround, LAUNCH, START_TIME } from "../../support/flightTracks";

const NO_ZONES = createZoneIndex([]);
const FLAT_GROUND = { findObstacles: () => [], getElevation: () => createGround(400) };

function createReading(overrides) {
  const motion = { groundSpeedMs: 4, headingDeg: 90, verticalSpeedMs: 0 };
  return { ...LAUNCH, ...motion, accuracyM: 10, altM: 440, t: START_TIME, ...overrides };
}

describe("a power line 200 m to the east", () => {
  const crossing = getDestination(LAUNCH, 90, 200);
  const path = [getDestination(crossing, 0, 300), getDestination(crossing, 180, 300)];
  const ground = { ...FLAT_GROUND, findObstacles: () => [{ kind: "powerLine", path }] };

  test("is reported with its distance when low", () => {
    expect(findHazards(createReading({}), ground, NO_ZONES)).toMatchObject([
      { distanceM: expect.closeTo(200, 0), kind: "powerLine" },
    ]);
  });

  test("is reported when the descent ends low at the line", () => {
    const reading = createReading({ altM: 560, verticalSpeedMs: -2.5 });
    expect(findHazards(reading, ground, NO_ZONES)).toHaveLength(1);
  });

  test("is not reported from 300 m above it", () => {
    expect(findHazards(createReading({ altM: 700 }), ground, NO_ZONES)).toEqual([]);
  });

  test("is not reported when it lies behind", () => {
    expect(findHazards(createReading({ headingDeg: 270 }), ground, NO_ZONES)).toEqual([]);
  });
});

describe("a ridge 100 m high that starts 500 m ahead", () => {
  const getElevation = (lat, lon) =>
    createGround(getDistanceM(LAUNCH, { lat, lon }) > 500 ? 500 : 400);
  const ground = { ...FLAT_GROUND, getElevation };

  test("is reported from below its top", () => {
    expect(findHazards(createReading({}), ground, NO_ZONES)).toMatchObject([
      { elevationM: 500, kind: "terrain" },
    ]);
  });

  test("is not reported when the climb clears it", () => {
    expect(findHazards(createReading({ verticalSpeedMs: 2 }), ground, NO_ZONES)).toEqual([]);
  });
});

test("a landing approach over flat ground is no terrain warning", () => {
  expect(findHazards(createReading({ verticalSpeedMs: -1.5 }), FLAT_GROUND, NO_ZONES)).toEqual([]);
});

describe("Sandia Pueblo to the north", () => {
  const zones = createZoneIndex(listZones([FIESTA_OVERLAY]));
  const ground = { ...FLAT_GROUND, getElevation: () => createGround(1547) };
  const course = { headingDeg: 0, lat: 35.2, lon: -106.597 };

  test("is reported below its floor", () => {
    expect(findHazards(createReading({ ...course, altM: 1600 }), ground, zones)).toMatchObject([
      { kind: "zone", zoneName: expect.stringContaining("Sandia") },
    ]);
  });

  test("is not reported above its floor", () => {
    expect(findHazards(createReading({ ...course, altM: 1900 }), ground, zones)).toEqual([]);
  });
});

describe("announcements", () => {
  const hazards = [{ distanceM: 200, id: "powerLine", kind: "powerLine" }];
  const { history } = selectNewHazards(hazards, {}, START_TIME);

  test("a hazard that is still ahead is not announced again", () => {
    expect(selectNewHazards(hazards, history, START_TIME + 30_000).newHazards).toEqual([]);
  });

  test("a power line a minute after the last one is announced", () => {
    expect(selectNewHazards(hazards, history, START_TIME + 60_000).newHazards).toEqual(hazards);
  });

  test.each([
    [110_000, 0],
    [130_000, 1],
  ])("rising ground after %d ms without it is announced %d times", (elapsedMillis, count) => {
    const terrain = [{ distanceM: 200, elevationM: 500, id: "terrain", kind: "terrain" }];
    const { newHazards } = selectNewHazards(
      terrain,
      { terrain: START_TIME },
      START_TIME + elapsedMillis
    );
    expect(newHazards).toHaveLength(count);
  });
});
