import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { createTrackPoint, FOREGROUND_INTERVAL_MILLIS } from "@/domain/recording/fixFilter";
import { createFlight } from "@/domain/recording/flight";
import { getPendingTouchdown } from "@/domain/recording/flightPhase";
import { FlightRecorder } from "@/services/flights/FlightRecorder";
import { readTrack } from "@/services/flights/trackFile";
import { createFix, createGround } from "../support/flightTracks";
import { getReferencePath } from "../support/referenceData";

const PROMPT_TOLERANCE_MILLIS = 180_000;

function readRows(fileName) {
  const text = readFileSync(getReferencePath("flights", fileName), "utf8");
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function readFlight({ file, landing_utc, launch_utc }) {
  const fixes = readRows(file).map(({ altitude_m, lat, lon, time_utc }) =>
    createFix({
      accuracyM: 10,
      altM: Number(altitude_m),
      headingDeg: null,
      lat: Number(lat),
      lon: Number(lon),
      speedMs: null,
      t: Date.parse(time_utc),
    })
  );
  const landedAt = Date.parse(landing_utc);
  const groundM = fixes.find(({ t }) => t >= landedAt).altitudeM;
  return { file, fixes, groundM, landedAt, launchedAt: Date.parse(launch_utc) };
}

/** Leaves every prompt unanswered, as a pilot who is busy would. */
async function replayFlight({ fixes }, terrain) {
  const files = createMemoryFiles();
  const recorder = await FlightRecorder.start(
    files,
    createFlight({ id: "replay", startedAt: fixes[0].t })
  );
  const prompts: { altM: number; t: number }[] = [];
  for (const fix of fixes) {
    const wasPrompting = getPendingTouchdown(recorder.phase) !== null;
    const point = createTrackPoint(fix, () => 0, 0);
    await recorder.addPoint(point, FOREGROUND_INTERVAL_MILLIS, terrain);
    if (!wasPrompting && getPendingTouchdown(recorder.phase)) {
      prompts.push(point);
    }
  }
  return { flight: recorder.flight, prompts, storedTrack: await readTrack(files, recorder.flight) };
}

const FLIGHTS = readRows("index.csv").map(readFlight);

test.each(FLIGHTS)("$file keeps a fix every 2 s wherever it has one", async (flight) => {
  const expectedTimes: number[] = [];
  for (const { t } of flight.fixes) {
    if (t - (expectedTimes.at(-1) ?? 0) >= 2000) {
      expectedTimes.push(t);
    }
  }
  const { storedTrack } = await replayFlight(flight, null);
  expect(storedTrack.map(({ t }) => t)).toEqual(expectedTimes);
});

test.each(FLIGHTS)("$file takes off within 30 s of the real launch", async (flight) => {
  const { takeoffAt } = (await replayFlight(flight, null)).flight;
  expect(Math.abs(takeoffAt - flight.launchedAt)).toBeLessThanOrEqual(30_000);
});

describe.each([
  {
    early: ["flight_01.csv", "flight_06.csv", "flight_06.csv"],
    hasGround: true,
    missed: ["flight_01.csv"],
  },
  { early: ["flight_06.csv"], hasGround: false, missed: ["flight_02.csv"] },
])("the landing prompt with hasGround $hasGround", ({ early, hasGround, missed }) => {
  let replays: {
    file: string;
    groundM: number;
    landedAt: number;
    prompts: { altM: number; t: number }[];
  }[];

  beforeAll(async () => {
    replays = await Promise.all(
      FLIGHTS.map(async (flight) => {
        const terrain = hasGround ? { getElevation: () => createGround(flight.groundM) } : null;
        return { ...flight, ...(await replayFlight(flight, terrain)) };
      })
    );
  });

  test(`comes within 3 min of the landing on ${FLIGHTS.length - missed.length} of ${FLIGHTS.length} flights`, () => {
    const withoutPrompt = replays.filter(({ landedAt, prompts }) =>
      prompts.every(({ t }) => Math.abs(t - landedAt) > PROMPT_TOLERANCE_MILLIS)
    );
    expect(withoutPrompt.map(({ file }) => file)).toEqual(missed);
  });

  test(`has an early prompt count of ${early.length}`, () => {
    const earlyFiles = replays.flatMap(({ file, landedAt, prompts }) =>
      prompts.filter(({ t }) => t < landedAt - PROMPT_TOLERANCE_MILLIS).map(() => file)
    );
    expect(earlyFiles).toEqual(early);
  });

  test("never comes more than 50 m above the ground", () => {
    const heightsM = replays.flatMap(({ groundM, prompts }) =>
      prompts.map(({ altM }) => altM - groundM)
    );
    expect(Math.max(...heightsM)).toBeLessThanOrEqual(50);
  });
});
