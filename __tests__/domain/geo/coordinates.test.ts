import fc from "fast-check";
import { formatCoordinates, parseCoordinates } from "@/domain/geo/coordinates";

function createExpectedResult(lat, lon) {
  return {
    kind: "position",
    position: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
  };
}

describe("parseCoordinates", () => {
  it.each([
    "35.19652, -106.59717",
    "35.19652,-106.59717",
    "35.19652 −106.59717",
    "(35.19652; -106.59717)",
    "35,19652 -106,59717",
    "35,19652, -106,59717",
    "35,19652; -106,59717",
    "35.19652° N, 106.59717° W",
    "n35.19652 w106.59717",
    "W 106.59717 N 35.19652",
    "lat: 35.19652 lon: -106.59717",
    "Longitude -106.59717, Latitude 35.19652",
    "geo:35.19652,-106.59717",
    "35° 11.791′ N, 106° 35.830′ W",
    "N 35° 11,791' W 106° 35,830'",
    "35°11.791' -106°35.830'",
    "35 11.791 -106 35.830",
    "35°11'47.5\"N 106°35'49.8\"W",
    "35:11:47.5N 106:35:49.8W",
  ])("reads %s as the fiesta field", (text) => {
    expect(parseCoordinates(text)).toEqual(createExpectedResult(35.196_52, -106.597_17));
  });

  it("keeps the sign of an angle below one degree", () => {
    expect(parseCoordinates("−0° 30′, −0° 30′")).toEqual(createExpectedResult(-0.5, -0.5));
  });

  it.each([
    ["  ", "empty"],
    ["35.19652", "syntax"],
    ["Albuquerque", "syntax"],
    ["35.5 11 106.5 35", "syntax"],
    ["1".repeat(500), "syntax"],
    ["35,106", "ambiguous"],
    ["35 N 106 N", "ambiguous"],
    ["-35 N 106 W", "ambiguous"],
    ["35° 61′ N 106° 5′ W", "minutes"],
    ["-106.59717, 35.19652", "latitude"],
    ["35.2, 253.4", "longitude"],
  ])("refuses %j with the error %s", (text, error) => {
    expect(parseCoordinates(text)).toEqual({ error, kind: "error" });
  });

  it("never returns a position out of range", () => {
    const text = fc.string({ unit: fc.constantFrom(..."0123456789 .,-°'NSEW") });
    fc.assert(
      fc.property(text, (input) => {
        const result = parseCoordinates(input);
        const { lat, lon } = result.kind === "position" ? result.position : { lat: 0, lon: 0 };
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      }),
      { numRuns: 1000, seed: 1 }
    );
  });
});

describe("formatCoordinates", () => {
  it("carries rounded minutes into the degrees", () => {
    expect(formatCoordinates({ lat: 49.999_999_9, lon: -0.5 }, "degreesMinutes")).toBe(
      "50° 00.000′ N, 0° 30.000′ W"
    );
  });

  it.each(["decimal", "degreesMinutes"] as const)("writes %s text that parses back", (format) => {
    const position = fc.record({
      lat: fc.double({ max: 90, min: -90, noNaN: true }),
      lon: fc.double({ max: 180, min: -180, noNaN: true }),
    });
    fc.assert(
      fc.property(position, ({ lat, lon }) => {
        expect(parseCoordinates(formatCoordinates({ lat, lon }, format))).toEqual(
          createExpectedResult(lat, lon)
        );
      }),
      { seed: 1 }
    );
  });
});
