import { spawnSync } from "node:child_process";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { readFlights } from "@/scripts/hindcast/flights";
import { importGpxFile } from "@/services/flights/importGpx";
import { createTrack, START_TIME } from "../support/flightTracks";
import { createPickedFile, writeGpx } from "../support/gpxFiles";
import { getReferencePath } from "../support/referenceData";

const FLIGHTS = readFlights(getReferencePath("flights"));
const TRACK = createTrack([{ seconds: 10 }, { isGap: true, seconds: 120 }, { seconds: 10 }]);
const MAX_TAKEOFF_ERROR_MILLIS = 60_000;
const MAX_LANDING_ERROR_MILLIS = 180_000;
/** From this time the track moves about 10 m until the index's landing time, 235 s later. */
const CORRECTED_LANDING_TIMES = { "flight_01.csv": Date.parse("2017-10-15T13:43:42Z") };

function validateGpx(input) {
  const options = ["--nonet", "--noout", "--schema", getReferencePath("gpx_1_1.xsd"), "-"];
  const { error, stderr } = spawnSync("xmllint", options, { encoding: "utf8", input });
  return error?.message ?? stderr.trim();
}

async function importTrack(track) {
  const { added } = await importGpxFile(createMemoryServices(), createPickedFile(writeGpx(track)));
  return added[0];
}

test.each([
  [
    "waypoints and a gap",
    writeGpx(TRACK, { endedAt: START_TIME + 140_000, takeoffAt: START_TIME }),
  ],
  ["markup and control characters", writeGpx(TRACK, { name: "A & B <\u0001>", notes: "]]> 🎈" })],
  ["a point on the antimeridian", writeGpx([{ ...TRACK[0], lon: 179.999_999_9 }])],
  ["no points", writeGpx([])],
])("an export with %s validates against the schema", (_, gpx) => {
  expect(validateGpx(gpx)).toBe("- validates");
});

test("the validator rejects a decimal comma", () => {
  expect(validateGpx(writeGpx(TRACK).replace("50.0", "50,0"))).toContain("fails to validate");
});

describe.each(FLIGHTS)("$fileName", ({ fileName, landingAt, launchAt, track }) => {
  test("its export validates against the schema", () => {
    expect(validateGpx(writeGpx(track, { endedAt: landingAt, takeoffAt: launchAt }))).toBe(
      "- validates"
    );
  });

  test("its import keeps a point for every time", async () => {
    expect((await importTrack(track)).pointCount).toBe(new Set(track.map(({ t }) => t)).size);
  });

  test("its import finds the take-off and the landing", async () => {
    const { durationMillis, startedAt } = await importTrack(track);
    expect(Math.abs(startedAt - launchAt)).toBeLessThanOrEqual(MAX_TAKEOFF_ERROR_MILLIS);
    const expectedLandingAt = CORRECTED_LANDING_TIMES[fileName] ?? landingAt;
    expect(Math.abs(startedAt + durationMillis - expectedLandingAt)).toBeLessThanOrEqual(
      MAX_LANDING_ERROR_MILLIS
    );
  });
});
