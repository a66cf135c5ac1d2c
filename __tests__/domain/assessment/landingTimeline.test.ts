import {
  assessSubject,
  createSubject,
  createZones,
  SUMMER_MORNING,
} from "@/__tests__/support/landingAssessment";
import { getSampleBox, getSamplePosition, sampleGround } from "@/__tests__/support/sampleGround";
import { findLandingWindows } from "@/domain/assessment/landingTimeline";

/** Starts at y = 40 m and drifts south at 120 m a minute, along x = 1,800 m. */
function createTimeline(options = {}, overrides = {}) {
  const subject = createSubject(sampleGround, getSamplePosition(1800, 1000), {
    directionDeg: 0,
    ...options,
  });
  return assessSubject(sampleGround, subject, overrides).timeline;
}

test("the segments follow the ground along the track", () => {
  expect(createTimeline().segments.map(({ kind }) => kind)).toEqual([
    "unmapped",
    "open",
    "unmapped",
    "forest",
    "water",
    "forest",
    "unmapped",
    "notAssessed",
  ]);
});

test("the lake lies at the minutes that the drift takes to reach and leave it", () => {
  const lake = createTimeline().segments.find(({ kind }) => kind === "water");
  expect(Math.abs(lake.fromMin - (2200 - 40) / 120)).toBeLessThan(1);
  expect(Math.abs(lake.toMin - (2800 - 40) / 120)).toBeLessThan(1);
});

test("a zone overrides the cover", () => {
  const zones = createZones(getSampleBox(1400, 400, 2000, 900));
  expect(createTimeline({}, { zones }).segments[1].kind).toBe("zone");
});

test("the timeline ends where the fuel does", () => {
  const { segments } = createTimeline({
    limits: { enduranceEndsAt: SUMMER_MORNING + 30 * 60_000 },
  });
  expect(Math.abs(segments.at(-1).toMin - 30)).toBeLessThan(1.5);
});

test("the timeline ends at sunset", () => {
  const { segments, sunsetMin } = createTimeline({
    speedMs: 0.5,
    startTime: Date.parse("2026-06-20T19:10:00Z"),
  });
  expect(sunsetMin).toBeLessThan(50);
  expect(Math.abs(segments.at(-1).toMin - sunsetMin)).toBeLessThan(1.5);
});

test("a landing window ends where the reserve starts", () => {
  const timeline = createTimeline({ limits: { enduranceEndsAt: SUMMER_MORNING + 40 * 60_000 } });
  expect(findLandingWindows(timeline)).toEqual([
    expect.objectContaining({ hasUnmappedGround: true, toMin: 10 }),
  ]);
});

test("there is no landing window in the dark", () => {
  expect(
    findLandingWindows(createTimeline({ startTime: Date.parse("2026-06-20T00:30:00Z") }))
  ).toEqual([]);
});

test("there is no landing window in polar night", () => {
  const longyearbyen = { lat: 78.2167, lon: 15.6333 };
  const openGround = {
    ...sampleGround,
    getSurface: () => ({ cover: "open", isNearPowerLine: false }),
  };
  const subject = createSubject(openGround, longyearbyen, {
    startTime: Date.parse("2026-12-25T11:00:00Z"),
  });
  expect(findLandingWindows(assessSubject(openGround, subject).timeline)).toEqual([]);
});
