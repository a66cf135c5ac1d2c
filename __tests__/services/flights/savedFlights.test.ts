import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { createFlight } from "@/domain/recording/flight";
import { FlightRecorder } from "@/services/flights/FlightRecorder";
import { getFlightPath, INDEX_PATH } from "@/services/flights/paths";
import { readReplay } from "@/services/flights/readReplay";
import {
  deleteFlight,
  importFlight,
  listFlightSummaries,
  readSavedFlight,
  updateSavedFlight,
} from "@/services/flights/savedFlights";
import { readTrack } from "@/services/flights/trackFile";
import { createTrack, LAUNCH_LEGS, START_TIME } from "../../support/flightTracks";

const TRACK = createTrack(LAUNCH_LEGS);

async function createLogbook(contents = new Map()) {
  const files = createMemoryFiles({ contents });
  await Promise.all([
    importFlight(files, createFlight({ id: "older", startedAt: START_TIME - 1000 }), TRACK),
    importFlight(files, createFlight({ id: "newer", startedAt: START_TIME }), TRACK),
  ]);
  return files;
}

async function listIds(files) {
  return (await listFlightSummaries(files)).map(({ id }) => id);
}

test("flights that are saved at the same time are both listed, newest first", async () => {
  expect(await listIds(await createLogbook())).toEqual(["newer", "older"]);
});

test("listing reads only the index", async () => {
  const files = await createLogbook();
  const readText = jest.spyOn(files, "readText");
  await listFlightSummaries(files);
  expect(readText.mock.calls).toEqual([[INDEX_PATH]]);
});

test("a damaged index is rebuilt from the flights", async () => {
  const files = await createLogbook();
  await files.write(INDEX_PATH, '{"version":1,"cont');
  expect(await listIds(files)).toEqual(["newer", "older"]);
});

test("an index from a newer version is refused and left unchanged", async () => {
  const files = await createLogbook();
  await files.write(INDEX_PATH, '{"version":2}');
  await expect(deleteFlight(files, "older")).rejects.toThrow("format version 2");
  expect(await files.readText(INDEX_PATH)).toBe('{"version":2}');
});

test("edited notes reach the flight and the list", async () => {
  const files = await createLogbook();
  await updateSavedFlight(files, "newer", { notes: "Gate code 41" });
  expect((await readSavedFlight(files, "newer")).flight.notes).toBe("Gate code 41");
  expect((await listFlightSummaries(files))[0].notes).toBe("Gate code 41");
});

describe("corrected times", () => {
  const correctedTimes = { landedAt: START_TIME - 60_000, takeoffAt: START_TIME - 3_660_000 };

  test("reach the list and its order", async () => {
    const files = await createLogbook();
    await updateSavedFlight(files, "newer", { correctedTimes });
    expect((await listFlightSummaries(files))[1]).toMatchObject({
      durationMillis: 3_600_000,
      id: "newer",
      startedAt: correctedTimes.takeoffAt,
    });
  });

  test("leave the replay whole", async () => {
    const files = await createLogbook();
    const saved = await updateSavedFlight(files, "newer", { correctedTimes });
    expect((await readReplay(files, saved)).points).toHaveLength(TRACK.length);
  });

  test("survive an edit of a flight whose record is damaged", async () => {
    const files = await createLogbook();
    await updateSavedFlight(files, "newer", { correctedTimes });
    await files.write(getFlightPath("newer"), "{");
    const { summary } = await updateSavedFlight(files, "newer", { notes: "Calm" });
    expect(summary.startedAt).toBe(correctedTimes.takeoffAt);
  });

  test("can be removed", async () => {
    const files = createMemoryFiles();
    const flight = createFlight({ endedAt: TRACK.at(-1).t, id: "flight", startedAt: START_TIME });
    const original = await importFlight(files, flight, TRACK);
    await updateSavedFlight(files, "flight", { correctedTimes });
    expect(await updateSavedFlight(files, "flight", { correctedTimes: null })).toEqual(original);
  });
});

test("deleting a flight removes its entry and its files", async () => {
  const contents = new Map();
  const files = await createLogbook(contents);
  await deleteFlight(files, "older");
  expect(await listIds(files)).toEqual(["newer"]);
  expect([...contents.keys()].filter((filePath) => filePath.includes("older"))).toEqual([]);
});

test("an import that fills the disk leaves no file behind", async () => {
  const contents = new Map();
  const files = createMemoryFiles({ contents, isDiskFull: () => contents.size > 0 });
  const flight = createFlight({ id: "imported", startedAt: START_TIME });
  await expect(importFlight(files, flight, TRACK)).rejects.toThrow("No space");
  expect(contents.size).toBe(0);
});

test.each(["", "..", "newer/../older"])('the id "%s" deletes nothing', async (flightId) => {
  const files = await createLogbook();
  await expect(deleteFlight(files, flightId)).rejects.toThrow("not a valid id");
  expect(await listIds(files)).toHaveLength(2);
});

describe("format version 1", () => {
  const directory = path.resolve("__tests__/fixtures/formats/v1/flights");
  const filePaths = readdirSync(directory, { recursive: true }).filter((name) =>
    name.includes(".json")
  );
  const files = createMemoryFiles({
    contents: new Map(
      filePaths.map((name) => [`flights/${name}`, readFileSync(path.join(directory, name))])
    ),
  });

  test("opens a saved flight with its summary and track", async () => {
    const { flight, summary } = await readSavedFlight(files, "sample-saved");
    expect(await listFlightSummaries(files)).toEqual([summary]);
    expect(Object.keys(flight).sort()).toEqual(
      Object.keys(createFlight({ id: "", startedAt: 0 })).sort()
    );
    expect(await readTrack(files, flight)).toEqual([
      {
        accuracyM: 5,
        altM: 398,
        headingDeg: null,
        lat: 50,
        lon: 11.5,
        speedMs: null,
        t: START_TIME,
      },
      {
        accuracyM: 5,
        altM: 428.5,
        headingDeg: 90,
        lat: 50,
        lon: 11.5014,
        speedMs: 3.3,
        t: START_TIME + 30_000,
      },
    ]);
  });

  test("resumes an active flight whose last record is incomplete", async () => {
    const recorder = await FlightRecorder.resume(files);
    expect(recorder.isAirborne).toBe(true);
    expect(recorder.track).toHaveLength(2);
  });
});
