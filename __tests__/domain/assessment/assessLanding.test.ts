import { assessSubject, createSubject } from "@/__tests__/support/landingAssessment";
import { getSamplePosition, sampleGround } from "@/__tests__/support/sampleGround";
import { getDistanceM } from "@/domain/geo/geodesy";

const MEADOW = getSamplePosition(700, 650);

function measurePathM({ segments }) {
  const path = segments.flatMap((segment) => segment.path);
  return path.slice(1).reduce((sumM, point, index) => sumM + getDistanceM(path[index], point), 0);
}

function assessAt(landing, options = {}) {
  return assessSubject(sampleGround, createSubject(sampleGround, landing, options));
}

test("a landing days ahead has no ranked fields", () => {
  expect(assessAt(MEADOW, { durationMin: 72 * 60, speedMs: 0 }).fields).toEqual([]);
});

test("in calm air the field below is ranked first", () => {
  const [{ field }] = assessAt(MEADOW, { speedMs: 0 }).fields;
  expect(getDistanceM(field, MEADOW)).toBeLessThan(100);
});

test.each([
  ["across the antimeridian", { lat: 60, lon: 179.999 }],
  ["near the pole", { lat: 88, lon: 0 }],
])("the timeline %s is as long as the drift", (_, landing) => {
  const { timeline } = assessAt(landing, { speedMs: 2 });
  const seconds = 60 * (timeline.segments.at(-1).toMin - timeline.segments[0].fromMin);
  expect(measurePathM(timeline) / seconds).toBeCloseTo(2, 1);
});
