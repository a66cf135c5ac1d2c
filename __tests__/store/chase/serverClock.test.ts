import { START_TIME } from "@/__tests__/support/flightTracks";
import { getServerTime, updateServerOffset } from "@/store/chase/serverClock";

test.each([
  ["an hour slow", -3_600_000],
  ["an hour fast", 3_600_000],
  ["correct", 0],
])("the server's time is known with a phone clock that is %s", (_name, errorMillis) => {
  const clock = { getMonotonicMillis: () => 0, getTime: () => START_TIME + errorMillis };
  updateServerOffset({ clock }, START_TIME);
  expect(getServerTime({ clock })).toBe(START_TIME);
});
