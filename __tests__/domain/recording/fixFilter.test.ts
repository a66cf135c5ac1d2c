import { createTrackPoint, findInsertionIndex, sortFixes } from "@/domain/recording/fixFilter";
import { createFix, createTrack, START_TIME } from "../../support/flightTracks";

const [POINT] = createTrack([]);
const getGeoidHeightM = () => -33.4;

function convertFix(overrides) {
  return createTrackPoint(createFix(POINT, overrides), getGeoidHeightM, 0);
}

function selectKeptTimes(times, intervalMillis) {
  const track: { t: number }[] = [];
  for (const t of times) {
    if (findInsertionIndex(track, t, intervalMillis) !== null) {
      track.push({ t });
    }
  }
  return track.map(({ t }) => t);
}

function createTimes(count, stepMillis) {
  return Array.from({ length: count }, (_, index) => index * stepMillis);
}

test("an ellipsoid height of 14.0 m over a geoid of -33.4 m is 47.4 m MSL", () => {
  expect(convertFix({ altitudeDatum: "ellipsoid", altitudeM: 14 }).altM).toBeCloseTo(47.4);
});

test("an MSL altitude is not converted again", () => {
  expect(convertFix({ altitudeM: 14 }).altM).toBe(14);
});

test("an accuracy of exactly 50 m is kept", () => {
  expect(convertFix({ accuracyM: 50 })).not.toBeNull();
});

test.each([
  { accuracyM: 50.1 },
  { accuracyM: 0 },
  { accuracyM: null },
  { altitudeM: null },
  { altitudeM: Number.NaN },
  { lat: Number.NaN },
  { lon: 181 },
])("a fix with %o is dropped", (overrides) => {
  expect(convertFix(overrides)).toBeNull();
});

test("fixes every second are kept every 2 s in the foreground", () => {
  expect(selectKeptTimes(createTimes(7, 1000), 2000)).toEqual([0, 2000, 4000, 6000]);
});

test("jitter around 2 s loses no fix", () => {
  const times = [0, 1950, 4080, 5900, 8100];
  expect(selectKeptTimes(times, 2000)).toEqual(times);
});

test("fixes every 2 s average 5 s in the background", () => {
  expect(selectKeptTimes(createTimes(11, 2000), 5000)).toEqual([0, 6000, 10_000, 16_000, 20_000]);
});

test("a fix dated next year gets the current time", () => {
  const fix = createFix(POINT, { t: Date.UTC(2027, 6, 2) });
  expect(sortFixes([fix], START_TIME)[0].t).toBe(START_TIME);
});

test("a batch on a phone whose clock is an hour slow keeps its intervals", () => {
  const fixes = createTimes(3, 5000).map((t) =>
    createFix(POINT, { t: START_TIME + 3_600_000 + t })
  );
  expect(sortFixes(fixes, START_TIME).map(({ t }) => t - START_TIME)).toEqual([-10_000, -5000, 0]);
});
