import { createMemoryServices } from "@/dev/createMemoryServices";
import { importGpxFile } from "@/services/flights/importGpx";
import {
  listFlightSummaries,
  readSavedFlight,
  updateSavedFlight,
} from "@/services/flights/savedFlights";
import { createTrack, DESCENT_LEG, LAUNCH_LEGS, START_TIME } from "../../support/flightTracks";
import { createPickedFile, writeGpx } from "../../support/gpxFiles";

const TRACK = createTrack([...LAUNCH_LEGS, DESCENT_LEG, { seconds: 1200 }]);

function importTrack(services, track = TRACK, options = {}) {
  return importGpxFile(services, createPickedFile(writeGpx(track)), options);
}

test("points on the ground are stored too", async () => {
  const { added } = await importTrack(createMemoryServices());
  expect(added[0].pointCount).toBe(TRACK.length);
});

test("the duration leaves out the time on the ground", async () => {
  const { added } = await importTrack(createMemoryServices());
  expect(Math.abs(added[0].durationMillis - 300_000)).toBeLessThan(20_000);
});

test("an exported flight keeps its take-off and landing times", async () => {
  const file = createPickedFile(
    writeGpx(TRACK, { endedAt: START_TIME + 100_000, takeoffAt: START_TIME + 10_000 })
  );
  const { added } = await importGpxFile(createMemoryServices(), file);
  expect(added[0]).toMatchObject({ durationMillis: 90_000, startedAt: START_TIME + 10_000 });
});

test("the winds are measured from the track", async () => {
  const services = createMemoryServices();
  const { added } = await importTrack(services);
  const { flight } = await readSavedFlight(services.files, added[0].id);
  expect(flight.measuredWinds.at(-1)).toMatchObject({
    directionDeg: expect.closeTo(270, 0),
    speedMs: expect.closeTo(3, 1),
  });
});

test.each([
  ["the same file", TRACK, 1],
  ["a thinned copy", TRACK.filter((_, index) => index % 5 === 0), 1],
  [
    "another balloon at the same time",
    TRACK.map((point) => ({ ...point, lat: point.lat + 0.001 })),
    2,
  ],
  ["the same route a day later", TRACK.map((point) => ({ ...point, t: point.t + 86_400_000 })), 2],
])(
  "importing %s after the original gives the expected flight count",
  async (_, track, expectedCount) => {
    const services = createMemoryServices();
    await importTrack(services);
    await importTrack(services, track);
    expect(await listFlightSummaries(services.files)).toHaveLength(expectedCount);
  }
);

test("an oversize file is refused before it is read", async () => {
  const file = { readBytes: jest.fn(), sizeBytes: 51 * 1024 * 1024 };
  await expect(importGpxFile(createMemoryServices(), file)).rejects.toMatchObject({
    fault: { code: "fileTooLarge" },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("progress rises to 1", async () => {
  const fractions = [];
  await importTrack(createMemoryServices(), TRACK, {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test("a cancelled import adds nothing", async () => {
  const services = createMemoryServices();
  const controller = new AbortController();
  await importTrack(services, TRACK, {
    onProgress: () => controller.abort(),
    signal: controller.signal,
  });
  expect(await listFlightSummaries(services.files)).toEqual([]);
});

test("a flight with corrected times is not imported twice", async () => {
  const services = createMemoryServices();
  const { added } = await importTrack(services);
  const correctedTimes = { landedAt: START_TIME - 3_600_000, takeoffAt: START_TIME - 7_200_000 };
  await updateSavedFlight(services.files, added[0].id, { correctedTimes });
  expect((await importTrack(services)).added).toEqual([]);
});
