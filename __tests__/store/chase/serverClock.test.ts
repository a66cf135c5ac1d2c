import { START_TIME } from "@/__tests__/support/flightTracks";
import { convertFixTime, getServerTime, updateServerOffset } from "@/store/chase/serverClock";

const FIX_TIME = START_TIME - 40_000;

describe.each([
  ["an hour slow", -3_600_000],
  ["an hour fast", 3_600_000],
  ["correct", 0],
])("with a phone clock that is %s", (_name, errorMillis) => {
  const services = { clock: { getTime: () => START_TIME + errorMillis } };
  beforeEach(() => updateServerOffset(services, START_TIME));

  test("the server's time is known", () => {
    expect(getServerTime(services)).toBe(START_TIME);
  });

  test("a fix dated by that clock gets its true time", () => {
    expect(convertFixTime(services, FIX_TIME + errorMillis)).toBe(FIX_TIME);
  });

  test("a fix dated by the satellites keeps its time", () => {
    expect(convertFixTime(services, FIX_TIME)).toBe(FIX_TIME);
  });
});
