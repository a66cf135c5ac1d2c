import { getHeight, isReadingStale, readInstruments } from "@/domain/recording/instruments";
import { createGround, createTrack, START_TIME } from "../../support/flightTracks";

const [FIRST_POINT] = createTrack([]);

test("a repeated timestamp gives 2 m/s, never NaN", () => {
  const track = [
    [0, 100],
    [2, 104],
    [2, 104],
    [4, 108],
  ].map(([seconds, altM]) => ({ ...FIRST_POINT, altM, t: START_TIME + seconds * 1000 }));
  expect(readInstruments(track).verticalSpeedMs).toBeCloseTo(2);
});

test("a single fix has an altitude and no speeds", () => {
  expect(readInstruments([FIRST_POINT])).toMatchObject({
    altM: 400,
    groundSpeedMs: null,
    headingDeg: null,
    verticalSpeedMs: null,
  });
});

test("a sudden descent shows in full after 8 s", () => {
  const reading = readInstruments(createTrack([{ seconds: 60 }, { seconds: 8, climbMs: -4 }]));
  expect(reading.verticalSpeedMs).toBeCloseTo(-4, 1);
  expect(reading.altM).toBeCloseTo(368, 0);
});

test("altitude jitter of 3 m stays below 0.5 m/s", () => {
  const track = createTrack([{ seconds: 60 }]).map((point, index) => ({
    ...point,
    altM: 400 + (index % 2) * 3,
  }));
  expect(Math.abs(readInstruments(track).verticalSpeedMs)).toBeLessThan(0.5);
});

test("speed and heading come from the positions when the receiver gives none", () => {
  const reading = readInstruments(createTrack([{ seconds: 20, speedMs: 5 }]));
  expect(reading.groundSpeedMs).toBeCloseTo(5);
  expect(reading.headingDeg).toBeCloseTo(90, 1);
});

test("the receiver's heading is ignored while stationary", () => {
  const track = createTrack([{ seconds: 20 }]).map((point) => ({ ...point, headingDeg: 123 }));
  expect(readInstruments(track).headingDeg).toBeNull();
});

test("no speed is computed across a gap", () => {
  const track = createTrack([{ seconds: 120, climbMs: 2, isGap: true }, { seconds: 2 }]);
  expect(readInstruments(track).verticalSpeedMs).toBeNull();
});

test("a reading is stale when fixes stop", () => {
  expect(isReadingStale(FIRST_POINT, START_TIME + 6000)).toBe(false);
  expect(isReadingStale(FIRST_POINT, START_TIME + 15_000)).toBe(true);
});

test("1,545 m on 1,545 m terrain is 0 m above the ground", () => {
  expect(getHeight(1545, createGround(1545), 1500)).toEqual({ heightM: 0, reference: "ground" });
});

test("well above coarse terrain the height is an estimate", () => {
  expect(getHeight(900, createGround(300, 140), 400)).toEqual({
    heightM: 600,
    reference: "coarseGround",
  });
});

test("near coarse terrain the height is above the launch point", () => {
  expect(getHeight(380, createGround(300, 140), 400)).toEqual({
    heightM: -20,
    reference: "launch",
  });
});
