import { createPlan, PLAN_LAUNCH, PLAN_TIME, runCheck } from "@/__tests__/support/plans";
import {
  getNextLaunchTime,
  getZonedTime,
  parseClockTime,
  suggestLaunchTimes,
} from "@/domain/planning/launchTime";

describe("parseClockTime", () => {
  it.each([
    ["6:45", "06:45"],
    [" 06.45 ", "06:45"],
    ["6,45", "06:45"],
    ["0645", "06:45"],
    ["645", "06:45"],
    ["130", "01:30"],
    ["6h45", "06:45"],
    ["7", "07:00"],
    ["6:45 PM", "18:45"],
    ["12:10 am", "00:10"],
    ["7pm", "19:00"],
  ])("reads %j as %s", (text, expected) => {
    expect(parseClockTime(text)).toBe(expected);
  });

  it.each(["", "25:00", "24:00", "6:75", "6.5", "dawn"])("refuses %j", (text) => {
    expect(parseClockTime(text)).toBeNull();
  });
});

describe("getZonedTime", () => {
  it("reads the time in the launch site's zone", () => {
    expect(getZonedTime("2023-06-19", "07:00", "America/Denver")).toBe(
      Date.parse("2023-06-19T13:00Z")
    );
  });

  it("refuses a time that the start of summer time skips", () => {
    expect(getZonedTime("2026-03-29", "02:30", "Europe/Berlin")).toBeNull();
  });
});

describe("suggestLaunchTimes", () => {
  it("suggests this evening and then tomorrow's sunrise", () => {
    const kinds = suggestLaunchTimes(createPlan(), PLAN_TIME).map(({ kind }) => kind);

    expect(kinds).toEqual(["evening", "sunrise", "evening"]);
  });

  it("suggests only launches that pass the daylight check", () => {
    const statuses = suggestLaunchTimes(createPlan(), PLAN_TIME).map(
      ({ time }) => runCheck("daylight", createPlan({ launchTime: time })).status
    );

    expect(statuses).toEqual(["pass", "pass", "pass"]);
  });

  it("suggests nothing in the polar day", () => {
    expect(
      suggestLaunchTimes(createPlan({ launch: { ...PLAN_LAUNCH, lat: 78 } }), PLAN_TIME)
    ).toEqual([]);
  });
});

describe("getNextLaunchTime", () => {
  it("keeps a launch time that lies ahead", () => {
    expect(getNextLaunchTime(PLAN_TIME, "Europe/Berlin", PLAN_TIME - 1)).toBe(PLAN_TIME);
  });

  it("moves a launch that is 12 min late to now rather than to tomorrow", () => {
    const now = Date.parse("2026-06-14T08:12+02:00");

    expect(getNextLaunchTime(PLAN_TIME, "Europe/Berlin", now)).toBe(
      Date.parse("2026-06-14T08:15+02:00")
    );
  });

  it("keeps the local time across the end of summer time", () => {
    const now = Date.parse("2026-10-24T12:00+02:00");

    expect(getNextLaunchTime(PLAN_TIME, "Europe/Berlin", now)).toBe(
      Date.parse("2026-10-25T08:00+01:00")
    );
  });
});
