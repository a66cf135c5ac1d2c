import { START_TIME } from "@/__tests__/support/flightTracks";
import { getPilotView } from "@/store/chase/pilotView";

const HOUR_MILLIS = 3_600_000;
const EVENING_TIME = START_TIME + 10 * HOUR_MILLIS;
const ESTIMATE = { landing: { lat: 51, lon: 12 } };

/** Returns the view at `now` of a pilot who landed at `START_TIME` and still reports positions. */
function getLandedView(now, launchTime = START_TIME - HOUR_MILLIS) {
  const chase = {
    partnerPlan: { estimate: ESTIMATE, launch: { t: launchTime } },
    partnerPosition: { landedAt: START_TIME, lat: 50, lon: 11, phase: "landed", t: now },
    partnerPrediction: { intendedField: { access: { lat: 50.001, lon: 11 }, lat: 50, lon: 11 } },
  };
  return getPilotView(chase, now);
}

test("a pilot counts as landed for six hours", () => {
  expect(getLandedView(START_TIME + 6 * HOUR_MILLIS).phase).toBe("landed");
});

test("a later view is waiting, without the finished flight's field and plan", () => {
  expect(getLandedView(EVENING_TIME)).toMatchObject({
    estimate: null,
    field: null,
    phase: "waiting",
    plan: null,
  });
});

test("a waiting view has the next plan's landing area", () => {
  expect(getLandedView(EVENING_TIME, EVENING_TIME + HOUR_MILLIS).estimate).toBe(ESTIMATE);
});

test("a waiting view navigates to the pilot, and not to the next plan's landing", () => {
  expect(getLandedView(EVENING_TIME, EVENING_TIME + HOUR_MILLIS).destination.kind).toBe("balloon");
});
