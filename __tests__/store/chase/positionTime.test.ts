import { createFix } from "@/__tests__/support/flightTracks";
import { createLinkedPhone, DRIVER, TRACK } from "@/__tests__/support/linkedPhone";
import { getServerTime, updateServerOffset } from "@/store/chase/serverClock";
import { syncLiveSharing } from "@/store/liveSharing";
import { handleTrackedFixes } from "@/store/tracking";

const HOUR_MILLIS = 3_600_000;
const POINTS = TRACK.slice(0, 100);
const LAST_FIX_TIME = POINTS.at(-1).t;

/** Returns a phone whose clock is `phoneMillis` ahead, which it has learned from the server. */
async function createSender(isRecording, phoneMillis, receiverMillis) {
  const { getMessages, phone, server } = await createLinkedPhone(isRecording ? undefined : DRIVER);
  phone.setTime(POINTS[0].t, phoneMillis);
  updateServerOffset(phone.services, POINTS[0].t);
  if (isRecording) {
    await phone.start();
  }
  async function deliverEach(points, delayMillis = 0) {
    for (const point of points) {
      phone.setTime(point.t + delayMillis, phoneMillis);
      await handleTrackedFixes(phone.services, [createFix(point, { t: point.t + receiverMillis })]);
    }
  }
  const getSharedTime = () => getMessages("position").at(-1).position.t;
  return { deliverEach, getSharedTime, phone, server };
}

describe.each([
  ["an hour slow", -HOUR_MILLIS, "GPS time", 0],
  ["an hour slow", -HOUR_MILLIS, "that clock", -HOUR_MILLIS],
  ["an hour fast", HOUR_MILLIS, "GPS time", 0],
  ["an hour fast", HOUR_MILLIS, "that clock", HOUR_MILLIS],
  ["correct", 0, "that clock", 0],
])(
  "with a clock that is %s (%d ms) and fixes dated by %s",
  (_error, phoneMillis, _source, receiverMillis) => {
    describe.each([
      ["recording", true],
      ["not recording", false],
    ])("while %s", (_state, isRecording) => {
      test("a fresh position has its true time", async () => {
        const { deliverEach, getSharedTime } = await createSender(
          isRecording,
          phoneMillis,
          receiverMillis
        );
        await deliverEach(POINTS.slice(0, 10));
        expect(getSharedTime()).toBe(POINTS[9].t);
      });

      test.each([0, -HOUR_MILLIS, HOUR_MILLIS])(
        "a position that is sent an hour late, after a clock change of %d ms, has its true time",
        async (changeMillis) => {
          const { deliverEach, getSharedTime, phone, server } = await createSender(
            isRecording,
            phoneMillis,
            receiverMillis
          );
          server.isReachable = false;
          await deliverEach(POINTS);
          phone.setTime(LAST_FIX_TIME + HOUR_MILLIS, phoneMillis + changeMillis);
          server.isReachable = true;
          await syncLiveSharing(phone.services);
          expect(getSharedTime()).toBe(LAST_FIX_TIME);
        }
      );
    });

    test("a receiver's cached fix is never dated later than it was taken", async () => {
      const { deliverEach, getSharedTime } = await createSender(false, phoneMillis, receiverMillis);
      await deliverEach([POINTS[0]], HOUR_MILLIS);
      expect(getSharedTime()).toBeLessThanOrEqual(POINTS[0].t);
    });
  }
);

test.each([-HOUR_MILLIS, HOUR_MILLIS])(
  "after a restart and a clock change of %d ms, a stored position is never dated later than it was taken",
  async (changeMillis) => {
    const { deliverEach, getSharedTime, phone, server } = await createSender(true, 0, 0);
    server.isReachable = false;
    await deliverEach(POINTS);
    phone.killProcess();
    phone.setTime(LAST_FIX_TIME + HOUR_MILLIS, changeMillis);
    server.isReachable = true;
    updateServerOffset(phone.services, LAST_FIX_TIME + HOUR_MILLIS);
    await handleTrackedFixes(phone.services, []);
    expect(getSharedTime()).toBeLessThanOrEqual(LAST_FIX_TIME);
  }
);

test("a viewer's ages do not shrink when its clock is set back without a connection", async () => {
  const { phone, server } = await createSender(false, 0, 0);
  server.isReachable = false;
  phone.setTime(LAST_FIX_TIME, -HOUR_MILLIS);
  await syncLiveSharing(phone.services);
  expect(getServerTime(phone.services)).toBe(LAST_FIX_TIME);
});
