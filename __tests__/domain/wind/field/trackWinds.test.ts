import { randomLcg, randomNormal } from "d3-random";
import { createTrack, LAUNCH_LEGS } from "@/__tests__/support/flightTracks";
import { createField, createForecast, createProfile } from "@/__tests__/support/simulation";
import { applyOffset } from "@/domain/landing/offset";
import { addTrackFix, createTrackWinds, getTrackWindLayers } from "@/domain/wind/field/trackWinds";

/** A climb at 3 m/s of drift from 400 to 600 m, then ten minutes at 5 m/s. */
const TRACK = createTrack([...LAUNCH_LEGS, { seconds: 600, speedMs: 5 }]);

function getWind(track, altM, forecast = null) {
  const field = createField([], forecast, createTrackWinds(track));
  return field.getWind({ ...track.at(-1), altM, groundM: 400 });
}

function getErrorMs(track) {
  const { eastMs, northMs } = getWind(track, 600);
  return Math.hypot(eastMs - 5, northMs);
}

const moveNorth = (fix, northM) => ({ ...fix, ...applyOffset(fix, { eastM: 0, northM }) });

it("measures the wind of each altitude flown", () => {
  expect([450, 600].map((altM) => getWind(TRACK, altM))).toMatchObject([
    { directionDeg: expect.closeTo(270, 0), source: "track", speedMs: expect.closeTo(3, 0) },
    { directionDeg: expect.closeTo(270, 0), source: "track", speedMs: expect.closeTo(5, 1) },
  ]);
});

it("measures nothing while the balloon stands on the ground", () => {
  expect(createTrackWinds(createTrack([{ seconds: 900 }])).samples).toEqual([]);
});

it("prefers the newer of two winds at one altitude", () => {
  const track = createTrack([
    { seconds: 1800, speedMs: 2 },
    { seconds: 300, speedMs: 5 },
  ]);
  expect(getWind(track, 400).speedMs).toBeGreaterThan(4.5);
});

it("leaves altitudes far from those flown to the forecast", () => {
  const forecast = {
    ...createForecast(() =>
      createProfile([
        [400, 180, 9],
        [4000, 180, 9],
      ])
    ),
    times: [0, 1, 2, 3, 4, 5, 6].map((hour) => TRACK[0].t + hour * 3_600_000),
  };
  const sources = [600, 3000].map((altM) => getWind(TRACK, altM, forecast).source);
  expect(sources).toEqual(["track", "forecast"]);
});

describe("poor fixes", () => {
  it("averages out jitter", () => {
    const drawJitterM = randomNormal.source(randomLcg(1))(0, 8);
    expect(getErrorMs(TRACK.map((fix) => moveNorth(fix, drawJitterM())))).toBeLessThan(0.5);
  });

  it("ignores repeated timestamps", () => {
    expect(createTrackWinds(TRACK.flatMap((fix) => [fix, fix]))).toEqual(createTrackWinds(TRACK));
  });

  it("does not take a frozen position for a calm", () => {
    const { lat, lon } = TRACK.at(-30);
    const frozen = TRACK.slice(-30).map((fix) => ({ ...fix, lat, lon }));
    expect(getErrorMs([...TRACK.slice(0, -30), ...frozen])).toBeLessThan(0.1);
  });

  it.each([1, 2, 3, 8, 30])("ignores a position jump that lasts %d fixes", (fixCount) => {
    const jumpIndex = TRACK.length - 30;
    const track = TRACK.map((fix, index) =>
      index >= jumpIndex && index < jumpIndex + fixCount ? moveNorth(fix, 400) : fix
    );
    expect(getErrorMs(track)).toBeLessThan(0.1);
  });

  it("takes no sample across a gap", () => {
    const gap = { isGap: true, seconds: 600, speedMs: 12 };
    const track = createTrack([...LAUNCH_LEGS, gap, { seconds: 60, speedMs: 5 }]);
    const speeds = getTrackWindLayers(createTrackWinds(track)).map((layer) => layer.speedMs);
    expect(Math.max(...speeds)).toBeCloseTo(5);
  });

  it("recovers from a fix dated next year", () => {
    const wrongFix = { ...TRACK[100], t: TRACK[100].t + 3e10 };
    expect(getErrorMs([...TRACK.slice(0, 100), wrongFix, ...TRACK.slice(100)])).toBeLessThan(0.1);
  });
});

describe("state", () => {
  it("continues after a restart as if there had been none", () => {
    const rebuilt = createTrackWinds(TRACK.slice(0, 200));
    expect(TRACK.slice(200).reduce(addTrackFix, rebuilt)).toEqual(createTrackWinds(TRACK));
  });

  it("does not grow with the flight", () => {
    const winds = createTrackWinds(createTrack([{ climbMs: 0.2, seconds: 18_000, speedMs: 5 }]));
    expect(winds.samples.length + winds.recentFixes.length).toBe(30);
  });

  it("lists one measured layer per 50 m in ascending order", () => {
    const layers = getTrackWindLayers(createTrackWinds(TRACK));
    expect(layers.map((layer) => Math.round(layer.altitudeM / 50) * 50)).toEqual([
      400, 450, 500, 550, 600,
    ]);
  });
});
