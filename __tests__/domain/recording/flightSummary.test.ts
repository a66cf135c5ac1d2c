import { createFlight } from "@/domain/recording/flight";
import { getTrackDistanceM, summarizeFlight } from "@/domain/recording/flightSummary";
import { splitAtGaps } from "@/domain/recording/trackGaps";
import { createTrack, DESCENT_LEG, LAUNCH_LEGS, START_TIME } from "../../support/flightTracks";

const FLIGHT = createFlight({
  endedAt: START_TIME + 360_000,
  id: "flight-1",
  startedAt: START_TIME,
  takeoffAt: START_TIME + 60_000,
});

test("the summary covers the take-off to the touchdown, without the drive home", () => {
  const track = createTrack([...LAUNCH_LEGS, DESCENT_LEG, { seconds: 600, speedMs: 20 }]);
  expect(summarizeFlight(FLIGHT, track)).toMatchObject({ distanceM: 900, durationMillis: 300_000 });
});

test("a flight without fixes has an unknown altitude and no thumbnail", () => {
  expect(summarizeFlight(FLIGHT, [])).toMatchObject({ maxAltitudeM: null, thumbnail: [] });
});

test("a gauge reading before the take-off is not fuel used", () => {
  const events = [
    { amount: 15, kind: "fuel", t: START_TIME + 30_000 },
    { amount: 4, kind: "fuel", t: START_TIME + 200_000 },
  ];
  expect(summarizeFlight({ ...FLIGHT, events }, []).usedKg).toBe(4);
});

test("an hour of jitter on the ground adds no distance", () => {
  const track = createTrack([{ seconds: 3600 }]).map((point, index) => ({
    ...point,
    lat: point.lat + (index % 3) * 0.000_05,
  }));
  expect(getTrackDistanceM(track)).toBeLessThan(15);
});

test("a thinned track is still split at its gap, and keeps the ends of both parts", () => {
  const track = createTrack([{ seconds: 600 }, { seconds: 100, isGap: true }, { seconds: 600 }]);
  const endpointSeconds = splitAtGaps(track, 10).map((segment) =>
    [segment[0], segment.at(-1)].map(({ t }) => (t - START_TIME) / 1000)
  );
  expect(endpointSeconds).toEqual([
    [0, 600],
    [702, 1300],
  ]);
});
