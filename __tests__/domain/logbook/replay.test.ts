import { createReplayTask, getReplayFrame } from "@/domain/logbook/replay";
import { runTask } from "@/domain/tasks/task";
import { createTrack, START_TIME } from "../../support/flightTracks";

const createReplay = (track) => runTask(createReplayTask(track, track[0].t, track.at(-1).t));
const CLIMB = createTrack([{ climbMs: 2, seconds: 600, speedMs: 5 }]);
const WITH_GAP = createTrack([
  { seconds: 60 },
  { isGap: true, seconds: 120, speedMs: 5 },
  { seconds: 60 },
]);

test("a replay covers only the given times", () => {
  const replay = runTask(createReplayTask(CLIMB, START_TIME + 10_000, START_TIME + 20_000));
  expect(replay).toMatchObject({ durationMillis: 10_000, startedAt: START_TIME + 10_000 });
});

test("a single fix has no replay", () => {
  expect(createReplay(CLIMB.slice(0, 1))).toBeNull();
});

test("a frame between two fixes is interpolated", () => {
  expect(getReplayFrame(createReplay(CLIMB), 101_000).altM).toBeCloseTo(602, 0);
});

test.each([0, 300_000, 600_000])("the frame at %d ms has the speeds", (elapsedMillis) => {
  expect(getReplayFrame(createReplay(CLIMB), elapsedMillis)).toMatchObject({
    groundSpeedMs: expect.closeTo(5, 1),
    verticalSpeedMs: expect.closeTo(2, 0),
  });
});

test("inside a gap the balloon stays at its last fix, with unknown speeds", () => {
  expect(getReplayFrame(createReplay(WITH_GAP), 120_000)).toMatchObject({
    groundSpeedMs: null,
    isInGap: true,
    lon: expect.closeTo(11.5, 6),
  });
});

test("a gap splits the path and the profile", () => {
  const { path, profile } = createReplay(WITH_GAP);
  expect([path.length, profile.length]).toEqual([2, 2]);
});

test("a track with a fix every two minutes is one line", () => {
  expect(createReplay(CLIMB.filter((_, index) => index % 60 === 0)).path).toHaveLength(1);
});

test("the thinned profile keeps a peak of one fix", () => {
  const track = createTrack([{ seconds: 20_000, speedMs: 5 }]);
  track[4321].altM = 3000;
  const [profile] = createReplay(track).profile;
  expect(profile.length).toBeLessThan(500);
  expect(profile).toContain(track[4321]);
});

test("the balloon crosses the antimeridian by the short way", () => {
  const track = [
    { ...CLIMB[0], lon: 179.999 },
    { ...CLIMB[1], lon: -179.997 },
  ];
  expect(getReplayFrame(createReplay(track), 1000).lon).toBeCloseTo(-179.999, 6);
});
