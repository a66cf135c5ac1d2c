import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTrack, START_TIME } from "@/__tests__/support/flightTracks";
import { WIND_ERROR_MODEL } from "@/domain/wind/field/windErrorModel";
import { createCases } from "@/scripts/hindcast/cases";
import { createEvaluator } from "@/scripts/hindcast/evaluate";
import { readFlights } from "@/scripts/hindcast/flights";

function createFlight(legs) {
  const track = createTrack(legs);
  return {
    dayGroup: "day",
    fileName: "a.csv",
    landingAt: track.at(-1).t,
    launchAt: START_TIME,
    track,
  };
}

const getMinutes = ({ cutoffAt, horizonMin }) => [(cutoffAt - START_TIME) / 60_000, horizonMin];

describe("cases", () => {
  const flight = createFlight([{ seconds: 1200, speedMs: 4 }]);

  it("start at least 10 min after launch", () => {
    expect(createCases(flight).map(getMinutes)).toEqual([
      [15, 5],
      [10, 10],
      [10, 5],
    ]);
  });

  it("hold no fix after the cutoff", () => {
    const [{ cutoffAt, pastTrack }] = createCases(flight);
    expect(pastTrack.at(-1).t).toBe(cutoffAt);
  });

  it("are predicted the same when every position after the cutoff moves", () => {
    const [{ cutoffAt }] = createCases(flight);
    const movedTrack = flight.track.map((fix) =>
      fix.t > cutoffAt ? { ...fix, lat: fix.lat + 0.1 } : fix
    );
    const [original, moved] = [flight.track, movedTrack].map((track) => {
      const [{ calibratedEllipse, lat, lon }] = createEvaluator(createCases({ ...flight, track }))(
        WIND_ERROR_MODEL
      );
      return { calibratedEllipse, lat, lon };
    });
    expect(moved).toEqual(original);
  });

  it("are skipped where a gap touches them", () => {
    const legs = [
      { seconds: 600, speedMs: 4 },
      { isGap: true, seconds: 130, speedMs: 4 },
      { seconds: 470, speedMs: 4 },
    ];
    expect(createCases(createFlight(legs)).map(getMinutes)).toEqual([[15, 5]]);
  });

  it.each([0, 4])("are predicted within 5 m in a steady wind of %d m/s", (speedMs) => {
    const cases = createCases(createFlight([{ seconds: 1200, speedMs }]));
    const misses = createEvaluator(cases)(WIND_ERROR_MODEL).map((result) => result.missM);
    expect(Math.max(...misses)).toBeLessThan(5);
  });
});

describe("flight files", () => {
  const directory = mkdtempSync(path.join(tmpdir(), "hindcast-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  function readTrack(text) {
    const index = "file,launch_utc,landing_utc\na.csv,2026-07-02T05:00:00Z,2026-07-02T06:00:00Z\n";
    writeFileSync(path.join(directory, "index.csv"), index);
    writeFileSync(path.join(directory, "a.csv"), text);
    return readFlights(directory)[0].track;
  }

  it.each([
    "time_utc,lat,lon,altitude_m\n2026-07-02T05:00:00Z,50.125,11.5,400\n",
    "\uFEFFTime_UTC;Lat;Lon;Altitude_m\r\n\r\n2026-07-02 05:00:00;50,125;11,5;400\r\n",
  ])("reads %j", (text) => {
    expect(readTrack(text)).toEqual([{ altM: 400, lat: 50.125, lon: 11.5, t: START_TIME }]);
  });

  it("names the row and column of a bad value", () => {
    expect(() =>
      readTrack("time_utc,lat,lon,altitude_m\n2026-07-02T05:00:00Z,north,11,400\n")
    ).toThrow(/a\.csv, data row 1: lat must be a number, got "north"/);
  });
});
