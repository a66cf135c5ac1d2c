import { createSubject, createZones, SUMMER_MORNING } from "@/__tests__/support/landingAssessment";
import { getSampleBox, getSamplePosition, sampleGround } from "@/__tests__/support/sampleGround";
import { assessLandingArea } from "@/domain/assessment/assessLandingArea";
import { findMainConcern } from "@/domain/assessment/verdict";
import { createZoneIndex } from "@/domain/overlays/zoneIndex";

const MEADOW = [700, 650];
const UNTAGGED = [300, 1500];
const BY_POWER_LINE = [1050, 1500];
const FOREST = [500, 2500];
const LAKE = [1800, 2500];
const TOWN = [3000, 1000];
const HILLSIDE = [2000, 3500];
const OUTSIDE = [9000, 1000];
const TOWN_ZONE = createZones(getSampleBox(2900, 900, 3100, 1100));

/** Assesses one run at each of `points`. */
function assessRuns(points, { zones = createZoneIndex([]), ...options } = {}) {
  const { limits, prediction } = createSubject(sampleGround, getSamplePosition(...MEADOW), options);
  const runs = points.map(([xM, yM]) => getSamplePosition(xM, yM));
  return assessLandingArea({
    ground: sampleGround,
    limits,
    prediction: { ...prediction, calibrated: { runs } },
    zones,
  });
}

function findReason({ verdict }, kind) {
  return verdict.reasons.find((reason) => reason.kind === kind);
}

test("shares count every run once", () => {
  const { shares } = assessRuns([
    MEADOW,
    MEADOW,
    MEADOW,
    BY_POWER_LINE,
    FOREST,
    LAKE,
    TOWN,
    HILLSIDE,
    OUTSIDE,
    OUTSIDE,
  ]);
  expect(shares).toMatchObject({
    cover: { builtUp: 0.1, forest: 0.1, open: 0.3, unmapped: 0.2, water: 0.1 },
    nearPowerLine: 0.1,
    notAssessed: 0.2,
    onSteepSlope: 0.1,
  });
});

test.each([
  ["mostlyOpen", "good", [MEADOW, MEADOW, MEADOW, FOREST]],
  ["probablyOpen", "unknown", [MEADOW, UNTAGGED, UNTAGGED, FOREST]],
  ["mixed", "caution", [MEADOW, MEADOW, FOREST, TOWN]],
  ["fewFields", "poor", [MEADOW, FOREST, FOREST, TOWN]],
  ["mostlyForest", "poor", [MEADOW, FOREST, FOREST]],
  ["mostlyWater", "poor", [LAKE]],
  ["mostlyBuiltUp", "poor", [TOWN]],
  ["notAssessed", "unknown", [MEADOW, OUTSIDE, OUTSIDE]],
])("the verdict is %s and %s", (kind, level, points) => {
  expect(assessRuns(points).verdict).toMatchObject({ kind, level });
});

test("a power line lowers the level of open fields and is the first reason", () => {
  const { verdict } = assessRuns([MEADOW, MEADOW, MEADOW, BY_POWER_LINE]);
  expect(verdict).toMatchObject({ kind: "mostlyOpen", level: "caution" });
  expect(verdict.reasons[0].kind).toBe("powerLine");
});

test("mixed ground names its largest obstruction, however small", () => {
  const { verdict } = assessRuns([...new Array(6).fill(MEADOW), FOREST, FOREST, FOREST, TOWN]);
  expect(verdict.reasons[0]).toMatchObject({ kind: "forest", level: "caution" });
});

test("an area without a mapped power line is not rated free of them", () => {
  expect(findReason(assessRuns([MEADOW]), "powerLine").level).toBe("unknown");
});

test("a few landings near a power line are not rated good", () => {
  const assessment = assessRuns([...new Array(19).fill(MEADOW), BY_POWER_LINE]);
  expect(findReason(assessment, "powerLine").level).toBe("unknown");
});

test("an area is not rated clear of zones when none is loaded", () => {
  expect(findReason(assessRuns([MEADOW]), "noZones").level).toBe("unknown");
});

test("an area is not rated clear of zones by the overlay of another region", () => {
  const zones = createZones(getSampleBox(200_000, 0, 201_000, 1000));
  expect(findReason(assessRuns([MEADOW], { zones }), "noZones").level).toBe("unknown");
});

test("a single landing in a zone is not rated good", () => {
  const assessment = assessRuns([...new Array(199).fill(MEADOW), TOWN], { zones: TOWN_ZONE });
  expect(findReason(assessment, "zone").level).toBe("unknown");
});

test("open fields are not rated good when many landings are off the map", () => {
  const { verdict } = assessRuns([MEADOW, MEADOW, OUTSIDE]);
  expect(verdict).toMatchObject({ groundLevel: "unknown", kind: "mostlyOpen" });
});

test("the main concern does not repeat the verdict", () => {
  expect(findMainConcern(assessRuns([FOREST, FOREST, FOREST, LAKE]).verdict).kind).toBe("water");
});

describe("without a detailed map", () => {
  test("power lines and slope are unknown rather than zero", () => {
    expect(assessRuns([OUTSIDE]).shares).toMatchObject({ nearPowerLine: null, onSteepSlope: null });
  });

  test("zones, wind, daylight and fuel are still reported", () => {
    const kinds = assessRuns([OUTSIDE], { zones: TOWN_ZONE }).verdict.reasons.map(
      ({ kind }) => kind
    );
    expect(kinds).toEqual(["outsideMap", "zone", "surfaceWind", "daylight", "endurance"]);
  });

  test("a zone decides the verdict", () => {
    const zones = createZones(getSampleBox(8000, 0, 10_000, 2000));
    expect(assessRuns([OUTSIDE], { zones }).verdict.kind).toBe("prohibitedZone");
  });

  test("a few runs on the map do not clear the area of power lines", () => {
    expect(findReason(assessRuns([MEADOW, OUTSIDE, OUTSIDE]), "powerLine")).toBeUndefined();
  });
});

test.each([
  [2, "good"],
  [4.5, "caution"],
  [6, "poor"],
])("a wind of %d m/s against a limit of 5 is %s", (speedMs, level) => {
  expect(findReason(assessRuns([MEADOW], { speedMs }), "surfaceWind").level).toBe(level);
});

test("a strong wind lowers the verdict's level but not the ground's", () => {
  expect(assessRuns([MEADOW], { speedMs: 6 }).verdict).toMatchObject({
    groundLevel: "good",
    level: "poor",
  });
});

test.each([
  ["2026-06-20T12:00:00Z", "good"],
  ["2026-06-20T19:35:00Z", "caution"],
  ["2026-06-20T23:00:00Z", "poor"],
])("the light for a flight from %s is %s", (time, level) => {
  expect(findReason(assessRuns([MEADOW], { startTime: Date.parse(time) }), "daylight").level).toBe(
    level
  );
});

test.each([
  [SUMMER_MORNING + 60 * 60_000, "good"],
  [SUMMER_MORNING + 20 * 60_000, "caution"],
  [SUMMER_MORNING + 5 * 60_000, "poor"],
  [null, "unknown"],
])("an endurance that ends at %s is %s", (enduranceEndsAt, level) => {
  expect(findReason(assessRuns([MEADOW], { limits: { enduranceEndsAt } }), "endurance").level).toBe(
    level
  );
});

test.each([
  [120, "good"],
  [40, "caution"],
  [-10, "poor"],
])("%d kg of ballast against a reserve of 70 kg is %s", (remainingKg, level) => {
  const limits = { ballastBudget: { remainingKg, reserveKg: 70 } };
  expect(findReason(assessRuns([MEADOW], { limits }), "ballast").level).toBe(level);
});
