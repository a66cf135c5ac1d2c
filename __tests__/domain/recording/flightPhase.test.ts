import { advancePhase, dismissLanding, getPendingTouchdown } from "@/domain/recording/flightPhase";
import {
  createGround,
  createTrack,
  DESCENT_LEG,
  LAUNCH_LEGS,
  START_TIME,
} from "../../support/flightTracks";

const GROUND = createGround(400);
const COARSE_GROUND = createGround(300, 140);
const FLIGHT_LEGS = [...LAUNCH_LEGS, DESCENT_LEG];

/** Returns the last phase, and the seconds after the start at which each prompt came. */
function replayTrack(track, ground, { dismissesPrompts = false } = {}) {
  let phase = { kind: "beforeTakeoff" };
  const promptSeconds: number[] = [];
  for (const [index, point] of track.entries()) {
    const nextPhase = advancePhase(phase, track.slice(0, index + 1), ground);
    if (nextPhase !== phase && nextPhase.kind === "landed") {
      promptSeconds.push(getSeconds(point.t));
    }
    phase = dismissesPrompts ? dismissLanding(nextPhase) : nextPhase;
  }
  return { phase, promptSeconds };
}

function getSeconds(time) {
  return (time - START_TIME) / 1000;
}

test("ten minutes on the launch field give no take-off and no prompt", () => {
  expect(replayTrack(createTrack([{ seconds: 600 }]), GROUND).phase.kind).toBe("beforeTakeoff");
});

test("a stray fix on the launch field is no take-off", () => {
  const track = createTrack([{ seconds: 120 }]);
  track[30] = { ...track[30], altM: 480, lat: 50.01 };
  expect(replayTrack(track, null).phase.kind).toBe("beforeTakeoff");
});

test("driving to the launch field over precise terrain is no take-off", () => {
  const track = createTrack([{ seconds: 300, speedMs: 15 }]);
  expect(replayTrack(track, GROUND).phase.kind).toBe("beforeTakeoff");
});

test("the take-off time is the start of the climb", () => {
  expect(getSeconds(replayTrack(createTrack(LAUNCH_LEGS), GROUND).phase.takeoffAt)).toBeCloseTo(
    60,
    -1
  );
});

test("a recording that starts in level flight is airborne", () => {
  const track = createTrack([{ seconds: 120, speedMs: 4 }], 900);
  expect(replayTrack(track, GROUND).phase.kind).toBe("airborne");
});

test("the prompt comes after 60 s at rest", () => {
  const { promptSeconds } = replayTrack(createTrack([...FLIGHT_LEGS, { seconds: 120 }]), GROUND);
  expect(promptSeconds).toHaveLength(1);
  expect(promptSeconds[0]).toBeCloseTo(420, -1);
});

test("the landing time is the touchdown, not the prompt", () => {
  const { phase } = replayTrack(createTrack([...FLIGHT_LEGS, { seconds: 120 }]), GROUND);
  expect(getSeconds(phase.touchdown.t)).toBeCloseTo(360, -1);
});

test("resting at 1,545 m on 1,545 m terrain prompts", () => {
  const track = createTrack([...FLIGHT_LEGS, { seconds: 70 }], 1545);
  expect(replayTrack(track, createGround(1545)).phase.kind).toBe("landed");
});

test("a GPS altitude 20 m above the terrain still prompts", () => {
  const track = createTrack([...FLIGHT_LEGS, { seconds: 70 }], 420);
  expect(replayTrack(track, GROUND).phase.kind).toBe("landed");
});

test("hovering 200 m above precise terrain does not prompt", () => {
  const track = createTrack([...LAUNCH_LEGS, { seconds: 300 }]);
  expect(replayTrack(track, GROUND).promptSeconds).toEqual([]);
});

test("drifting at 1.5 m/s just above the ground does not prompt", () => {
  const track = createTrack([...FLIGHT_LEGS, { seconds: 300, speedMs: 1.5 }]);
  expect(replayTrack(track, GROUND).promptSeconds).toEqual([]);
});

test("a GPS gap does not count as time at rest", () => {
  const legs = [...FLIGHT_LEGS, { seconds: 20 }, { seconds: 300, isGap: true }, { seconds: 20 }];
  expect(replayTrack(createTrack(legs), GROUND).promptSeconds).toEqual([]);
});

test("over coarse terrain a steady altitude prompts", () => {
  const track = createTrack([...FLIGHT_LEGS, { seconds: 80 }]);
  expect(replayTrack(track, COARSE_GROUND).phase.kind).toBe("landed");
});

test("over coarse terrain a slow vertical descent does not prompt", () => {
  const track = createTrack([...LAUNCH_LEGS, { seconds: 400, climbMs: -0.3 }]);
  expect(replayTrack(track, COARSE_GROUND).promptSeconds).toEqual([]);
});

test("over coarse terrain a receiver that repeats its last fix does not prompt", () => {
  const track = createTrack(LAUNCH_LEGS);
  const stalledFix = track.at(-1);
  const repeats = Array.from({ length: 90 }, (_, index) => ({
    ...stalledFix,
    t: stalledFix.t + (index + 1) * 2000,
  }));
  expect(replayTrack([...track, ...repeats], COARSE_GROUND).promptSeconds).toEqual([]);
});

test("a dismissed prompt does not return at the same place", () => {
  const track = createTrack([...FLIGHT_LEGS, { seconds: 600 }]);
  expect(replayTrack(track, GROUND, { dismissesPrompts: true }).promptSeconds).toHaveLength(1);
});

test("the next landing after a dismissed prompt prompts again", () => {
  const track = createTrack([...FLIGHT_LEGS, { seconds: 60 }, ...FLIGHT_LEGS, { seconds: 90 }]);
  expect(replayTrack(track, GROUND, { dismissesPrompts: true }).promptSeconds).toHaveLength(2);
});

test("taking off again withdraws an unanswered prompt", () => {
  const track = createTrack([...FLIGHT_LEGS, { seconds: 60 }, ...LAUNCH_LEGS]);
  expect(getPendingTouchdown(replayTrack(track, GROUND).phase)).toBeNull();
});

test("driving home with the prompt unanswered keeps the touchdown", () => {
  const drive = [
    { seconds: 100, speedMs: 20 },
    { seconds: 600, speedMs: 20, climbMs: 0.3 },
  ];
  const track = createTrack([...FLIGHT_LEGS, { seconds: 120 }, ...drive, { seconds: 120 }]);
  expect(getSeconds(getPendingTouchdown(replayTrack(track, null).phase).t)).toBeCloseTo(360, -1);
});

test("a phone that is switched on hours later ends the flight at its last fix before", () => {
  const outage = { seconds: 4 * 3600, speedMs: 2, isGap: true };
  const { phase } = replayTrack(createTrack([...FLIGHT_LEGS, outage, { seconds: 90 }]), GROUND);
  expect(getSeconds(phase.touchdown.t)).toBeCloseTo(360, -1);
});
