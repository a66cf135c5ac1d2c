import { getEndurance } from "@/domain/consumables/endurance";
import { getDestination } from "@/domain/geo/geodesy";
import { shiftTime } from "@/domain/recording/timeShift";
import { readTrack } from "@/services/flights/trackFile";
import { markLanding } from "@/store/recording/flightActions";
import { recordFixes } from "@/store/recording/recordFixes";
import { updateSession } from "@/store/recording/session";
import { logSupplyEntry } from "@/store/recording/supplyActions";
import { useRecordingStore } from "@/store/useRecordingStore";
import {
  createFix,
  createHotAirProfile,
  createTrack,
  DESCENT_LEG,
  LAUNCH_LEGS,
} from "../../support/flightTracks";
import { createRecordingPhone } from "../../support/recordingPhone";

const { getState } = useRecordingStore;
const HOUR_MILLIS = 3_600_000;
const TRACK = createTrack([...LAUNCH_LEGS, { seconds: 60, speedMs: 3 }]).map((point, index) => ({
  ...point,
  speedMs: index > 30 ? 3 : 0,
}));
const CHANGE_INDEX = 90;

function recordBatch({ services, state }, fixes) {
  return updateSession(services, (session) => recordFixes(services, session, fixes, state.now));
}

/** Delivers each point when it is taken. Both offsets are from the true time. */
async function deliverEach(phone, points, { phoneMillis = 0, receiverMillis = 0 } = {}) {
  for (const point of points) {
    phone.setTime(point.t, phoneMillis);
    await recordBatch(phone, [createFix(point, { t: point.t + receiverMillis })]);
  }
}

async function startFlight() {
  const phone = await createRecordingPhone();
  await phone.start({ profile: createHotAirProfile(40) });
  await deliverEach(phone, TRACK.slice(0, CHANGE_INDEX));
  return phone;
}

function getTimes(points, shiftMillis = 0) {
  return points.map(({ t }) => t + shiftMillis);
}

async function readStoredTimes(phone) {
  return getTimes(await readTrack(phone.services.files, getState().flight));
}

describe.each([
  ["back an hour", -HOUR_MILLIS],
  ["back 20 s", -20_000],
  ["back a year", -365 * 24 * HOUR_MILLIS],
  ["forward an hour", HOUR_MILLIS],
])("with the clock set %s in flight", (_change, phoneMillis) => {
  describe.each([
    ["GPS time", 0],
    ["that clock", phoneMillis],
  ])("and fixes dated by %s", (_source, receiverMillis) => {
    const finishFlight = (phone) =>
      deliverEach(phone, TRACK.slice(CHANGE_INDEX), { phoneMillis, receiverMillis });

    test("every fix is stored at its true interval, on the new clock", async () => {
      const phone = await startFlight();
      await finishFlight(phone);
      expect(await readStoredTimes(phone)).toEqual(getTimes(TRACK, phoneMillis));
    });

    test("a kill at the change loses no fix", async () => {
      const phone = await startFlight();
      phone.killProcess();
      await finishFlight(phone);
      expect(await readStoredTimes(phone)).toEqual(getTimes(TRACK, phoneMillis));
    });

    test("the take-off moves with the clock", async () => {
      const phone = await startFlight();
      const { takeoffAt } = getState().flight;
      await finishFlight(phone);
      expect(getState().flight.takeoffAt).toBe(takeoffAt + phoneMillis);
    });

    test("the fuel lasts as long as before", async () => {
      const phone = await startFlight();
      await logSupplyEntry(phone.services, "tank-1", { mode: "used", value: 2 });
      const { endsAt } = getEndurance(getState().flight, phone.state.now);
      await finishFlight(phone);
      expect(getEndurance(getState().flight, phone.state.now).endsAt).toBe(endsAt + phoneMillis);
    });
  });
});

describe.each([
  ["back an hour", -HOUR_MILLIS, 600_000],
  ["back an hour", -HOUR_MILLIS, 2 * HOUR_MILLIS],
  ["forward an hour", HOUR_MILLIS, 600_000],
  ["forward an hour", HOUR_MILLIS, 2 * HOUR_MILLIS],
])(
  "with the clock set %s (%d ms) during a GPS outage of %d ms",
  (_change, phoneMillis, outageMillis) => {
    const laterPoints = TRACK.slice(CHANGE_INDEX).map((point) => ({
      ...shiftTime(point, outageMillis),
      ...getDestination(point, 90, 1000),
    }));

    test.each([
      ["GPS time", 0],
      ["that clock", phoneMillis],
    ])("the gap keeps its length when fixes are dated by %s", async (_source, receiverMillis) => {
      const phone = await startFlight();
      await deliverEach(phone, laterPoints, { phoneMillis, receiverMillis });
      expect(await readStoredTimes(phone)).toEqual(
        getTimes([...TRACK.slice(0, CHANGE_INDEX), ...laterPoints], phoneMillis)
      );
    });

    test("a fuel entry from the outage moves once", async () => {
      const phone = await startFlight();
      const entryTime = laterPoints[0].t - 60_000;
      phone.setTime(entryTime, phoneMillis);
      await logSupplyEntry(phone.services, "tank-1", { mode: "used", value: 2 });
      await deliverEach(phone, laterPoints, { phoneMillis, receiverMillis: phoneMillis });
      expect(getState().flight.events.at(-1).t).toBe(entryTime + phoneMillis);
    });
  }
);

test.each([-HOUR_MILLIS, HOUR_MILLIS])(
  "a landing marked without GPS after a clock change of %d ms has the true duration",
  async (phoneMillis) => {
    const phone = await startFlight();
    const landingTime = TRACK[CHANGE_INDEX].t + 600_000;
    phone.setTime(landingTime, phoneMillis);
    await markLanding(phone.services);
    expect(getState().summary.durationMillis).toBe(landingTime - getState().flight.takeoffAt);
  }
);

test.each([-HOUR_MILLIS, HOUR_MILLIS])(
  "a batch that spans a change of %d ms loses no fix",
  async (phoneMillis) => {
    const phone = await startFlight();
    const laterPoints = TRACK.slice(CHANGE_INDEX + 10).map((point) =>
      shiftTime(point, phoneMillis)
    );
    phone.setTime(TRACK.at(-1).t, phoneMillis);
    const batch = [...TRACK.slice(CHANGE_INDEX, CHANGE_INDEX + 10), ...laterPoints];
    await recordBatch(
      phone,
      batch.map((point) => createFix(point))
    );
    expect(await readStoredTimes(phone)).toEqual(getTimes(TRACK, phoneMillis));
  }
);

test("a clock that is set back before the first fix loses no fix", async () => {
  const phone = await createRecordingPhone();
  await phone.start();
  await deliverEach(phone, TRACK, { phoneMillis: -HOUR_MILLIS, receiverMillis: -HOUR_MILLIS });
  expect(await readStoredTimes(phone)).toEqual(getTimes(TRACK, -HOUR_MILLIS));
});

test("a clock that is slow from the start loses no fix, and its error is measured", async () => {
  const phone = await createRecordingPhone();
  await phone.start();
  await deliverEach(phone, TRACK, { receiverMillis: HOUR_MILLIS });
  expect(await readStoredTimes(phone)).toEqual(getTimes(TRACK));
  expect(getState().flight.clockOffsetMillis).toBe(-HOUR_MILLIS);
});

test("a clock that is fast from the start records after the receiver's cached fixes", async () => {
  const phone = await createRecordingPhone();
  await phone.start();
  await deliverEach(phone, TRACK, { receiverMillis: -HOUR_MILLIS });
  expect(await readStoredTimes(phone)).toEqual(getTimes(TRACK.slice(3)));
});

test("a measured clock error survives a kill", async () => {
  const phone = await createRecordingPhone();
  await phone.start();
  await deliverEach(phone, TRACK.slice(0, 10), { receiverMillis: -HOUR_MILLIS });
  phone.killProcess();
  await deliverEach(phone, [TRACK[10]], { receiverMillis: -HOUR_MILLIS });
  expect(getState().reading.t).toBe(TRACK[10].t);
});

test("a backlog that arrives late, fix by fix, is no clock change", async () => {
  const phone = await startFlight();
  phone.state.now = TRACK.at(-1).t;
  for (const point of TRACK.slice(CHANGE_INDEX)) {
    await recordBatch(phone, [createFix(point)]);
  }
  expect(await readStoredTimes(phone)).toEqual(getTimes(TRACK));
});

test("a gap in which the balloon drifted on is no clock change", async () => {
  const phone = await createRecordingPhone();
  await phone.start();
  const points = [...TRACK.slice(0, 60), ...TRACK.slice(100)];
  await deliverEach(phone, points);
  expect(await readStoredTimes(phone)).toEqual(getTimes(points));
});

test("an inaccurate fix near the last stored one is no clock change", async () => {
  const phone = await startFlight();
  const { takeoffAt } = getState().flight;
  const inaccuratePoint = { ...shiftTime(TRACK[CHANGE_INDEX + 2], 120_000), accuracyM: 200 };
  await deliverEach(phone, [inaccuratePoint]);
  expect(getState().flight.takeoffAt).toBe(takeoffAt);
});

test("a gap while the pilot walks around the landed balloon is no clock change", async () => {
  const phone = await createRecordingPhone();
  await phone.start();
  const track = createTrack([...LAUNCH_LEGS, DESCENT_LEG, { seconds: 120 }]);
  const beforeGap = { ...shiftTime(track.at(-1), 2000), speedMs: 1.3 };
  const afterGap = { ...shiftTime(beforeGap, 1_200_000), ...getDestination(beforeGap, 0, 10) };
  await deliverEach(phone, [...track, beforeGap]);
  const { takeoffAt } = getState().flight;
  await deliverEach(phone, [afterGap]);
  expect(getState().flight.takeoffAt).toBe(takeoffAt);
});
