import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { createFlight } from "@/domain/recording/flight";
import { FlightRecorder } from "@/services/flights/FlightRecorder";
import { listFlightSummaries, readSavedFlight } from "@/services/flights/savedFlights";
import { readTrack } from "@/services/flights/trackFile";
import { createTrack, DESCENT_LEG, LAUNCH_LEGS, START_TIME } from "../../support/flightTracks";

const FLIGHT = createFlight({ id: "flight-1", startedAt: START_TIME });
const getTimes = (track) => track.map(({ t }) => t);

async function addPoints(recorder, points) {
  for (const point of points) {
    await recorder.addPoint(point, 2000, null);
  }
}

async function recordPoints(files, points) {
  const recorder = await FlightRecorder.start(files, FLIGHT);
  await addPoints(recorder, points);
  return recorder;
}

test("a repeated fix is stored once", async () => {
  const files = createMemoryFiles();
  const track = createTrack([{ seconds: 4 }]);
  await recordPoints(files, [track[0], track[1], track[1], track[2]]);
  expect(getTimes(await readTrack(files, FLIGHT))).toEqual(getTimes(track));
});

test("a late batch fills its gap, and the track stays in time order", async () => {
  const files = createMemoryFiles();
  const track = createTrack([{ seconds: 240 }]);
  const recorder = await recordPoints(files, [...track.slice(0, 10), ...track.slice(100)]);
  expect(recorder.getPath()).toHaveLength(2);
  await addPoints(recorder, track.slice(10, 100));
  expect(recorder.getPath()).toHaveLength(1);
  expect(getTimes(await readTrack(files, FLIGHT))).toEqual(getTimes(track));
});

test("a cached fix from before the start is dropped", async () => {
  const [point] = createTrack([]);
  const recorder = await recordPoints(createMemoryFiles(), [{ ...point, t: START_TIME - 60_000 }]);
  expect(recorder.track).toEqual([]);
});

test("fixes from while the disk was full are written once it has space", async () => {
  let isDiskFull = false;
  const files = createMemoryFiles({ isDiskFull: () => isDiskFull });
  const track = createTrack([{ seconds: 1000 }]);
  const recorder = await recordPoints(files, track.slice(0, 5));
  isDiskFull = true;
  await addPoints(recorder, track.slice(5, -1));
  expect(recorder.hasUnsavedData).toBe(true);
  isDiskFull = false;
  await addPoints(recorder, track.slice(-1));
  expect(recorder.hasUnsavedData).toBe(false);
  expect(getTimes(await readTrack(files, FLIGHT))).toEqual(getTimes(track));
});

test("an altitude correction applies to earlier fixes and survives a restart", async () => {
  const files = createMemoryFiles();
  const recorder = await recordPoints(files, createTrack([]));
  await recorder.shiftAltitudes(-35);
  expect((await FlightRecorder.resume(files)).track[0].altM).toBe(365);
});

test("an unanswered landing prompt survives a restart", async () => {
  const files = createMemoryFiles();
  const recorder = await recordPoints(
    files,
    createTrack([...LAUNCH_LEGS, DESCENT_LEG, { seconds: 90 }])
  );
  expect((await FlightRecorder.resume(files)).phase).toEqual({ ...recorder.phase, kind: "landed" });
});

test("a saved flight keeps the winds that it measured", async () => {
  const files = createMemoryFiles();
  const recorder = await recordPoints(
    files,
    createTrack([...LAUNCH_LEGS, { seconds: 200, speedMs: 3 }])
  );
  await recorder.markLanding(START_TIME + 400_000);
  await recorder.save();
  const { flight } = await readSavedFlight(files, FLIGHT.id);
  expect(flight.measuredWinds.at(-1)).toMatchObject({
    directionDeg: expect.closeTo(270, 0),
    speedMs: expect.closeTo(3, 1),
  });
});

test("a landing that is marked ten minutes after GPS failed in the air is at that time", async () => {
  const recorder = await recordPoints(createMemoryFiles(), createTrack(LAUNCH_LEGS));
  const now = recorder.track.at(-1).t + 600_000;
  await recorder.markLanding(now);
  expect(recorder.flight.endedAt).toBe(now);
});

test("a landing that is marked a day after the last fix is at that fix", async () => {
  const recorder = await recordPoints(createMemoryFiles(), createTrack(LAUNCH_LEGS));
  const { t } = recorder.track.at(-1);
  await recorder.markLanding(t + 86_400_000);
  expect(recorder.flight.endedAt).toBe(t);
});

test("the path of a flight with a hundred gaps has the 50 longest", async () => {
  const legs = Array.from({ length: 100 }, () => [{ isGap: true, seconds: 80 }, { seconds: 2 }]);
  const recorder = await recordPoints(createMemoryFiles(), createTrack(legs.flat()));
  expect(recorder.getPath()).toHaveLength(51);
});

describe("a process that is killed during a write", () => {
  const TRACK = createTrack([{ seconds: 20 }, { seconds: 40, speedMs: 3, climbMs: 2 }]);
  const [LATER_POINT] = createTrack([]).map((point) => ({ ...point, t: START_TIME + 600_000 }));

  /** Lets `unitCount` units reach `files`: a byte of an append, or one atomic write or deletion. */
  function limitWrites(files, unitCount) {
    let remainingCount = unitCount;
    function spendUnits(count) {
      const allowedCount = Math.max(0, Math.min(count, remainingCount));
      remainingCount -= count;
      return allowedCount;
    }
    const limitedFiles = {
      ...files,
      appendText: (path, text) => files.appendText(path, text.slice(0, spendUnits(text.length))),
      delete: async (path) => spendUnits(1) && (await files.delete(path)),
      write: async (path, content) => spendUnits(1) && (await files.write(path, content)),
    };
    return { isKilled: () => remainingCount < 0, limitedFiles };
  }

  /** Records, lands and saves. Returns the fixes that were handled before the kill, or null without one. */
  async function recordUntilKilled(files, unitCount) {
    const { isKilled, limitedFiles } = limitWrites(files, unitCount);
    const recorder = await FlightRecorder.start(limitedFiles, FLIGHT);
    for (const [index, point] of TRACK.entries()) {
      await recorder.addPoint(point, 2000, null);
      if (isKilled()) {
        return TRACK.slice(0, index);
      }
    }
    await recorder.markLanding(START_TIME + 60_000);
    await recorder.save();
    return isKilled() ? TRACK : null;
  }

  test("loses at most that fix, and the flight resumes and saves once", async () => {
    let unitCount = 1;
    for (; ; unitCount += 1) {
      const files = createMemoryFiles();
      const handledPoints = await recordUntilKilled(files, unitCount);
      if (!handledPoints) {
        break;
      }
      const recorder = await FlightRecorder.resume(files);
      await recorder.addPoint(LATER_POINT, 2000, null);
      await recorder.markLanding(LATER_POINT.t);
      await recorder.save();

      const storedTimes = getTimes(await readTrack(files, FLIGHT));
      expect(storedTimes.slice(0, handledPoints.length)).toEqual(getTimes(handledPoints));
      expect(storedTimes.at(-1)).toBe(LATER_POINT.t);
      expect(await listFlightSummaries(files)).toHaveLength(1);
    }
    expect(unitCount).toBeGreaterThan(40 * TRACK.length);
  });
});
