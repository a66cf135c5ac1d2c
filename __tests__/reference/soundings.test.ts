import { readFileSync } from "node:fs";
import { getReferencePath } from "@/__tests__/support/referenceData";
import { parseSounding } from "@/domain/wind/parseSounding";

const KNOT_MS = 1852 / 3600;

function parseFile(name: string, station?: string) {
  return parseSounding(readFileSync(getReferencePath("soundings", name), "utf8"), { station });
}

describe("parseSounding on real files", () => {
  it.each([
    ["wyoming_list_oun_1999050400.txt", undefined, 345, 160, 18 * KNOT_MS],
    ["wyoming_list_boi_2010120912.txt", undefined, 874, 240, 3 * KNOT_MS],
    ["wyoming_list_no_station_header.txt", undefined, 438, 80, 15 * KNOT_MS],
    ["wyoming_csv_oun_1999050400.csv", undefined, 345, 160, 9.3],
    ["wyoming_csv_82244_2012010100.csv", undefined, 74, 0, 2.1],
    ["fb_fd1us1.txt", "ABQ", 2743.2, 300, 23 * KNOT_MS],
    ["fb_fd1us1_control_characters.txt", "ABQ", 2743.2, 250, 26 * KNOT_MS],
    ["fb_fd0hw9_hawaii.txt", "LIH", 9144, 270, 109 * KNOT_MS],
  ])("finds the lowest wind of %s", (name, station, altitudeM, directionDeg, speedMs) => {
    expect(parseFile(name, station)[0]).toMatchObject({
      altitudeM: expect.closeTo(altitudeM),
      directionDeg,
      speedMs: expect.closeTo(speedMs),
    });
  });

  it("reads the same ascent from the list in knots and the CSV file in m/s", () => {
    const expected = parseFile("wyoming_list_oun_1999050400.txt").map((layer) => ({
      altitudeM: layer.altitudeM,
      directionDeg: layer.directionDeg,
      speedMs: expect.closeTo(layer.speedMs, 0),
    }));

    expect(parseFile("wyoming_csv_oun_1999050400.csv").slice(0, 15)).toMatchObject(
      expected.slice(0, 15)
    );
  });

  it("dates a CSV file with its launch time", () => {
    expect(parseFile("wyoming_csv_oun_1999050400.csv")[0].validAt).toBe(
      Date.UTC(1999, 4, 3, 23, 2)
    );
  });

  it.each(["fb_fd1us1.txt", "fb_fd1us1_control_characters.txt"])(
    "reads every station of %s",
    (name) => {
      const text = readFileSync(getReferencePath("soundings", name), "utf8");
      const rows = [...text.matchAll(/^\W?(\w{3})((?: +\d{4}\S*)+) *$/gm)];

      expect(rows.length).toBeGreaterThan(150);
      for (const [, station, groups] of rows) {
        expect(parseSounding(text, { station })).toHaveLength(groups.trim().split(/ +/).length);
      }
    }
  );
});
