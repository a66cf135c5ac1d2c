import fc from "fast-check";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { getTrackPath } from "@/services/flights/paths";
import {
  appendTrackPoints,
  readTrack,
  readTrackPage,
  writeTrack,
} from "@/services/flights/trackFile";
import { createTrack } from "../../support/flightTracks";

const FLIGHT = { altitudeOffsetM: 0, id: "flight-1", timeOffsetMillis: 0 };
const TRACK = createTrack([{ seconds: 100, speedMs: 4, climbMs: 1 }]);
const getTimes = (track) => track.map(({ t }) => t);

async function readAllPages(files, maxBytes, cursor = 0) {
  const { nextCursor, points } = await readTrackPage(files, FLIGHT, cursor, maxBytes);
  return nextCursor === cursor
    ? []
    : [...points, ...(await readAllPages(files, maxBytes, nextCursor))];
}

test("a long track reads back whole, to about 0.1 m", async () => {
  const files = createMemoryFiles();
  const track = createTrack([{ seconds: 12_000, speedMs: 4 }]);
  await writeTrack(files, FLIGHT, track);
  const storedTrack = await readTrack(files, FLIGHT);
  expect(getTimes(storedTrack)).toEqual(getTimes(track));
  expect(storedTrack.at(-1).lon).toBeCloseTo(track.at(-1).lon, 5);
});

test("pages of any size return every fix once", async () => {
  const files = createMemoryFiles();
  await writeTrack(files, FLIGHT, TRACK);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 80, max: 3000 }), async (maxBytes) => {
      expect(getTimes(await readAllPages(files, maxBytes))).toEqual(getTimes(TRACK));
    }),
    { seed: 1 }
  );
});

test("a cursor at the end finds the fixes that are appended later", async () => {
  const files = createMemoryFiles();
  await appendTrackPoints(files, FLIGHT, TRACK.slice(0, 3));
  const { nextCursor } = await readTrackPage(files, FLIGHT, 0);
  await appendTrackPoints(files, FLIGHT, TRACK.slice(3, 5));
  const { points } = await readTrackPage(files, FLIGHT, nextCursor);
  expect(getTimes(points)).toEqual(getTimes(TRACK.slice(3, 5)));
});

test("a block of zeros from a power loss costs no fix after it", async () => {
  const files = createMemoryFiles();
  await files.appendText(getTrackPath(FLIGHT.id), `\n[1782968${"\0".repeat(4096)}`);
  await appendTrackPoints(files, FLIGHT, TRACK);
  expect(getTimes(await readTrack(files, FLIGHT))).toEqual(getTimes(TRACK));
  expect(getTimes(await readAllPages(files, 500))).toEqual(getTimes(TRACK));
});

test("a block of zeros directly after a fix does not cost that fix", async () => {
  const files = createMemoryFiles();
  await appendTrackPoints(files, FLIGHT, TRACK);
  await files.appendText(getTrackPath(FLIGHT.id), "\0".repeat(50));
  expect(getTimes(await readTrack(files, FLIGHT))).toEqual(getTimes(TRACK));
});

test("a damaged line costs only that fix", async () => {
  const files = createMemoryFiles();
  await appendTrackPoints(files, FLIGHT, TRACK.slice(0, 5));
  await files.appendText(getTrackPath(FLIGHT.id), "\n[17829#0,,5]");
  await appendTrackPoints(files, FLIGHT, TRACK.slice(5));
  expect(getTimes(await readTrack(files, FLIGHT))).toEqual(getTimes(TRACK));
});
