import { getLight, getSunTimes } from "@/domain/planning/sun";
import { MILLIS_PER_DAY } from "@/domain/time/epoch";
import { getLocalMoment, getTimeZone } from "@/domain/time/timeZone";

const LOCATIONS = {
  Anchorage: { lat: 61.2167, lon: -149.8667 },
  Auckland: { lat: -36.8333, lon: 174.8 },
  Brasília: { lat: -15.8, lon: -47.85 },
  Longyearbyen: { lat: 78.2167, lon: 15.6333 },
  Singapore: { lat: 1.2833, lon: 103.8333 },
};

function getLocalSunTimes(position, time) {
  return getSunTimes(position, time, getTimeZone(position));
}

describe("getSunTimes", () => {
  // US Naval Observatory tables, in UTC.
  it.each([
    ["Anchorage", "sunrise", "2020-10-05T16:18Z"],
    ["Anchorage", "sunset", "2020-10-05T03:19Z"],
    ["Anchorage", "dawn", "2020-10-05T15:35Z"],
    ["Anchorage", "dusk", "2020-10-05T04:02Z"],
    ["Anchorage", "sunrise", "2020-06-25T12:22Z"],
    ["Anchorage", "sunset", "2020-06-25T07:42Z"],
    ["Auckland", "sunrise", "2020-12-25T17:01Z"],
    ["Auckland", "sunset", "2020-12-25T07:41Z"],
    ["Brasília", "sunrise", "2020-06-25T09:38Z"],
    ["Brasília", "sunset", "2020-06-25T20:50Z"],
    ["Singapore", "sunrise", "2020-10-05T22:50Z"],
    ["Singapore", "sunset", "2020-10-05T10:56Z"],
  ] as const)("gives %s its %s within 90 s of %s", (location, event, expectedText) => {
    const expectedTime = Date.parse(expectedText);

    const eventTime = getLocalSunTimes(LOCATIONS[location], expectedTime)[event];

    expect(Math.abs(Number(eventTime) - expectedTime)).toBeLessThanOrEqual(90_000);
  });

  it("has no dawn or dusk when civil twilight lasts all night", () => {
    const times = getLocalSunTimes(LOCATIONS.Anchorage, Date.parse("2020-06-25T12:00Z"));

    expect(times).toMatchObject({ dawn: null, dusk: null, polar: null });
  });

  it.each([
    ["2020-06-25T12:00Z", "day"],
    ["2020-12-25T12:00Z", "night"],
  ])("reports %s in Longyearbyen as polar %s", (timeText, polar) => {
    const times = getLocalSunTimes(LOCATIONS.Longyearbyen, Date.parse(timeText));

    expect(times).toMatchObject({ polar, sunrise: null, sunset: null });
  });

  it("returns the sunset of the local calendar day shortly before midnight", () => {
    const time = Date.parse("2022-04-14T23:40+08:00");

    const { sunset } = getLocalSunTimes({ lat: -14.415, lon: 128.525 }, time);

    expect(getLocalMoment(Number(sunset), "Australia/Perth").format("MM-DD")).toBe("04-14");
    expect(time - Number(sunset)).toBeLessThan(MILLIS_PER_DAY);
  });
});

describe("getLight", () => {
  it.each([
    ["Anchorage", "2020-10-05T15:30Z", "night"],
    ["Anchorage", "2020-10-05T15:40Z", "twilight"],
    ["Anchorage", "2020-10-05T16:22Z", "day"],
    ["Anchorage", "2020-10-05T03:25Z", "twilight"],
    ["Anchorage", "2020-06-25T10:00Z", "twilight"],
    ["Longyearbyen", "2020-06-25T23:00Z", "day"],
    ["Longyearbyen", "2020-12-25T11:00Z", "night"],
  ] as const)("in %s at %s is %s", (location, timeText, expected) => {
    expect(getLight(LOCATIONS[location], Date.parse(timeText))).toBe(expected);
  });
});
