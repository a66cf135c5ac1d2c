import { convertToTrueBearing, getDeclinationDeg } from "@/domain/wind/conventions";
import { DEFAULT_ASCENT_RATE_MS, getPibalLayers, type PibalReading } from "@/domain/wind/pibal";

const READINGS = [
  { azimuthDeg: 90, elapsedSeconds: 60, elevationDeg: 45 },
  { azimuthDeg: 90, elapsedSeconds: 120, elevationDeg: 30 },
  { azimuthDeg: 120, elapsedSeconds: 180, elevationDeg: 25 },
];

function getLayers(readings: PibalReading[], groundM = 0) {
  return getPibalLayers({ ascentRateMs: DEFAULT_ASCENT_RATE_MS, groundM, readings, releasedAt: 0 });
}

describe("getPibalLayers", () => {
  it.each([
    [1, 45.7, 270, 1.52],
    [2, 137.2, 270, 3.76],
    [3, 228.6, 326.8, 5.86],
  ])(
    "finds the wind of minute %d at %d m: from %d° at %d m/s",
    (minute, heightM, fromDeg, speedMs) => {
      expect(getLayers(READINGS)[minute - 1]).toEqual({
        altitudeM: expect.closeTo(heightM, 1),
        directionDeg: expect.closeTo(fromDeg, 1),
        source: "measured",
        speedMs: expect.closeTo(speedMs, 2),
        validAt: minute * 60_000,
      });
    }
  );

  it("places the layers above the ground of the release", () => {
    expect(getLayers(READINGS, 1547)[0].altitudeM).toBeCloseTo(1592.7, 1);
  });

  it("spans a missed reading with one layer", () => {
    expect(getLayers([READINGS[1]])[0].speedMs).toBeCloseTo((1.52 + 3.76) / 2, 2);
  });

  it("finds calm air for a pibal straight overhead", () => {
    expect(getLayers([{ ...READINGS[0], elevationDeg: 90 }])[0].speedMs).toBeCloseTo(0);
  });

  it("refuses an elevation at the horizon", () => {
    expect(() => getLayers([{ ...READINGS[0], elevationDeg: 0 }])).toThrow(/elevationDeg/);
  });

  it("refuses a repeated time", () => {
    expect(() => getLayers([READINGS[0], READINGS[0]])).toThrow(/elapsedSeconds/);
  });
});

describe("magnetic bearings", () => {
  it("adds an east declination", () => {
    expect(convertToTrueBearing(355, "magnetic", 8)).toBe(3);
  });

  it("finds about 7.5° east at Albuquerque", () => {
    const declinationDeg = getDeclinationDeg({ lat: 35.2, lon: -106.6 }, Date.UTC(2026, 9, 3));

    expect(declinationDeg).toBeCloseTo(7.5, 0);
  });
});
