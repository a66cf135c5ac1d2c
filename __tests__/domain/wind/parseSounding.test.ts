import fc from "fast-check";
import { parseSounding, type SoundingOptions } from "@/domain/wind/parseSounding";
import { SoundingError } from "@/domain/wind/sounding/soundingError";

const KNOT_MS = 1852 / 3600;
const METRIC: SoundingOptions = { altitudeUnit: "m", speedUnit: "m/s" };
const BULLETIN = [
  "VALID 311800Z   FOR USE 1400-2100Z. TEMPS NEG ABV 24000",
  "FT  3000    6000    9000   30000",
  "AAA 3127 9900+10 2012-01 731960",
  "BBB              3023-04 275045",
].join("\n");
const WYOMING_LIST = [
  "10184 Greifswald Observations at 06Z 01 Jun 2026",
  "   PRES   HGHT   TEMP   DWPT   DRCT   SKNT",
  "    hPa     m      C      C     deg   knot",
  " 1000.0     20",
  "  990.0    110   12.0    9.0    200      6",
  "  950.0    450   10.5           230     12",
].join("\n");

function parseRows(text: string, options?: SoundingOptions) {
  return parseSounding(text, options).map(({ altitudeM, directionDeg, speedMs }) =>
    [altitudeM, directionDeg, speedMs].map((value) => Number(value.toFixed(2)))
  );
}

describe("tables", () => {
  it.each([
    ["slash rows", "300 250/4.5\n1500 270/10"],
    ["rows with decimal commas", "300 250/4,5\n1500 270/10"],
    ["rows with grouped heights", "300 250/4.5\n1,500 270/10"],
    ["rows from the top down", "1500 270/10\n300 250/4.5"],
    ["rows with spaced slashes", "300 250 / 4.5\n1500 270 @ 10"],
    ["rows with a colon", "300: 250° at 4.5\n1500: 270° at 10"],
    ["comma rows", "300,250,4.5\n1500,270,10"],
    ["comma and space rows", "300, 250, 4.5\n1500, 270, 10"],
    ["semicolon rows", "300;250;4,5\n1 500;270;10"],
    ["tab rows", "300\t250\t4.5\r\n1500\t270\t10\r\n"],
    [
      "titles, notes and empty rows",
      "01.06.2026 06:00\nFt Collins\n\n300 250/4.5\n;;\n1500 270/10\nBy Ana",
    ],
    ["three decimals", "300.000 250.000 4.500\n1500.000 270.000 10.000"],
    ["a header", "Height,Direction,Speed\n300,250,4.5\n1500,270,10"],
    ["a title above a header", "Altitude winds\nAlt;Dir;Speed\n300;250;4,5\n1.500;270;10"],
    ["quoted cells", '"Height","Direction","Speed"\n"300","250","4,5"\n"1,500","270","10"'],
    ["columns in another order", "Speed;Temp °C;Dir;Alt\n4,5;12;250;300\n10;4;270;1500"],
    ["a gust column", "Alt,Gust speed,Dir,Speed\n300,9,250,4.5\n1500,15,270,10"],
    ["a combined wind column", "Altitude\tWind\n300\t250/4.5\n1500\t270/10"],
    ["a header above slash rows", "Alt Dir Speed\n300 250/4.5\n1500 270/10"],
    [
      "a Markdown table",
      "| Alt | Dir | Speed |\n|---|---|---|\n| 300 | 250 | 4.5 |\n| 1500 | 270 | 10 |",
    ],
    ["a level without a wind", "Alt,Dir,Speed\n100,,\n300,250,4.5\n1500,270,10"],
    ["a byte order mark", "\ufeffAlt,Dir,Speed\n300,250,4.5\n1500,270,10"],
  ])("reads %s", (_name, text) => {
    expect(parseRows(text, METRIC)).toEqual([
      [300, 250, 4.5],
      [1500, 270, 10],
    ]);
  });

  it.each([
    ["in the header", "Height (ft),Wind direction (°),Wind speed (kt)\n1000,270,10"],
    ["in a spaced header", "Height (ft) Wind direction Wind speed (kt)\n1000 270 10"],
    ["in identifiers", "altitude_ft,directionDeg,speedKt\n1000,270,10"],
    ["in a row below the header", "Height;Direction;Speed\nft;deg;knots\n1000;270;10"],
    ["as the only column names", "ft deg kt\n1000 270 10"],
    ["beside the numbers", "1000 ft 270°/10 kt"],
    ["in a coded wind", "1000' 27010KT"],
  ])("takes the units stated %s over the options", (_name, text) => {
    expect(parseRows(text, METRIC)).toEqual([[304.8, 270, 5.14]]);
  });

  it("does not take m/s for a height in metres", () => {
    expect(() => parseSounding("Height,Direction,Speed (m/s)\n1000,270,10")).toThrow(/height unit/);
  });

  it("reverses directions that the header gives as 'to'", () => {
    expect(parseRows("Alt,Direction to,Speed\n300,090,5", METRIC)).toEqual([[300, 270, 5]]);
  });

  it("corrects magnetic directions by the declination", () => {
    const options = { ...METRIC, declinationDeg: 8 };

    expect(parseRows("Alt,Dir (mag),Speed\n300,355,5", options)).toEqual([[300, 3, 5]]);
  });

  it("adds the ground to AGL heights and to the surface row", () => {
    expect(parseRows("Heights AGL\nSFC calm\n300 NW 5", { ...METRIC, groundM: 1547 })).toEqual([
      [1547, 0, 0],
      [1847, 315, 5],
    ]);
  });

  it("dates a table with the current time", () => {
    expect(parseSounding("300 250/4", { ...METRIC, now: 5000 })).toMatchObject([
      { source: "manual", validAt: 5000 },
    ]);
  });
});

describe("errors", () => {
  it.each([
    ["a direction above 360", "300 250/4\n\n600 370/5", /^Line 3: the direction.*"370"/],
    ["a negative speed", "300 250 -4", /^Line 1: the speed/],
    ["a typing error in the first row", "300 25O/4\n600 270/5", /^Line 1: the direction/],
    ["a typing error in a height", "300 250/4\nl000 270/5", /^Line 2: the height/],
    ["a row without a speed", "300 250/4\n600 270", /^Line 2: expected/],
    ["a blank speed cell", "Alt,Dir,Speed\n300,250,", /^Line 2: the speed/],
    ["a decimal comma between commas", "Alt,Dir,Speed\n300,250,4,5", /^Line 2: the row does not/],
    ["two winds at one height", "300 250/4\n300 270/5", /^Line 2: an earlier line/],
    ["columns for two times", "Alt,Dir 6h,Speed 6h,Dir 7h,Speed 7h\n300,250,4,260,5", /^Line 1/],
    ["AGL without the ground", "300 m AGL 250/4", /^Line 1: .*groundM/],
    [
      "an ambiguous date",
      "time,geopotential height_m,dir,speed\n03/05/1999,345,160,9",
      /^Line 2: the time/,
    ],
    ["prose", "Light winds today", /^Line 1: no row/],
    ["an empty text", "", /^Line 1: no row/],
    ["an oversize text", "300 250/4\n".repeat(100_001), /character limit/],
  ])("names the line of %s", (_name, text, message) => {
    expect(() => parseSounding(text, METRIC)).toThrow(message);
  });

  it("does not guess units", () => {
    expect(() => parseSounding("1000 270/10")).toThrow(/^Line 1: the height unit is not stated/);
  });
});

describe("FB bulletins", () => {
  it("decodes ordinary, light and variable, and 100 kt groups", () => {
    const winds = parseSounding(BULLETIN, { station: "aaa" }).map((layer) => [
      layer.directionDeg,
      Math.round(layer.speedMs / KNOT_MS),
    ]);

    expect(winds).toEqual([
      [310, 27],
      [0, 0],
      [200, 12],
      [230, 119],
    ]);
  });

  it.each([
    ["aligned", BULLETIN],
    ["collapsed", BULLETIN.replace(/ +/g, " ")],
  ])("skips the blank columns of %s text", (_name, text) => {
    expect(parseRows(text, { station: "BBB" })[0]).toEqual([2743.2, 300, 11.83]);
  });

  it("asks for a station", () => {
    expect(() => parseSounding(BULLETIN)).toThrow(/several stations.*AAA BBB/);
  });

  it("dates the winds in the nearest month", () => {
    const [layer] = parseSounding(BULLETIN, { now: Date.UTC(2027, 0, 1, 2), station: "AAA" });

    expect(layer.validAt).toBe(Date.UTC(2026, 11, 31, 18));
  });
});

describe("Wyoming lists", () => {
  it("reads the wind columns past blank cells", () => {
    expect(parseRows(WYOMING_LIST)).toEqual([
      [110, 200, 3.09],
      [450, 230, 6.17],
    ]);
  });

  it("takes the time of the observation", () => {
    expect(parseSounding(WYOMING_LIST)[0].validAt).toBe(Date.UTC(2026, 5, 1, 6));
  });

  it("refuses a row whose blank cell was collapsed", () => {
    expect(() => parseSounding(WYOMING_LIST.replace(/ +/g, " "))).toThrow(/^Line 6/);
  });

  it("refuses two soundings in one text", () => {
    expect(() => parseSounding(`${WYOMING_LIST}\n${WYOMING_LIST}`)).toThrow(
      /^Line 8: .*more than one/
    );
  });
});

describe("properties", () => {
  it("reads back any table, with any separator and decimal mark", () => {
    const row = fc.tuple(fc.nat(9000), fc.nat(359), fc.nat(400));
    const rows = fc.uniqueArray(row, { minLength: 1, selector: ([heightM]) => heightM });
    const marks = fc.constantFrom([",", "."], [";", ","], ["\t", ","], [" ", ","], ["|", "."]);
    fc.assert(
      fc.property(rows, marks, fc.boolean(), (winds, [separator, decimalMark], hasHeader) => {
        const expected = winds.map(([heightM, fromDeg, tenths]) => [heightM, fromDeg, tenths / 10]);
        const cells = expected.map((wind) =>
          wind.map((value) => `${value}`.replace(".", decimalMark))
        );
        const lines = hasHeader ? [["Height", "Direction", "Speed"], ...cells] : cells;

        expect(parseRows(lines.map((line) => line.join(separator)).join("\n"), METRIC)).toEqual(
          expected.sort((first, second) => first[0] - second[0])
        );
      }),
      { seed: 1 }
    );
  });

  it("throws nothing but a SoundingError for damaged text", () => {
    const source = fc.constantFrom(BULLETIN, WYOMING_LIST, "Alt,Dir,Speed\n300,250,4\n600,270,5");
    fc.assert(
      fc.property(
        source,
        fc.nat(200),
        fc.nat(20),
        fc.string(),
        (text, start, length, insertion) => {
          const damaged = text.slice(0, start) + insertion + text.slice(start + length);
          let isSound: boolean;
          try {
            isSound = parseRows(damaged, { ...METRIC, station: "AAA" })
              .flat()
              .every(Number.isFinite);
          } catch (error) {
            isSound = error instanceof SoundingError;
          }

          expect(isSound).toBe(true);
        }
      ),
      { numRuns: 500, seed: 1 }
    );
  });
});
