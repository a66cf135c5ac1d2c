import { createPlan, PLAN_TIME } from "@/__tests__/support/plans";
import { listPlanChecks } from "@/domain/planning/checks/planChecks";
import { BRIEFING_ITEMS } from "@/domain/planning/planDraft";
import { MILLIS_PER_DAY, MILLIS_PER_HOUR } from "@/domain/time/epoch";

const FRESH_FORECAST = {
  measuredAt: null,
  problem: null,
  source: "forecast",
  updatedAt: PLAN_TIME,
  warning: null,
};

function getStatus(kind, plan, overrides = {}) {
  const circumstances = {
    coverage: "stored",
    isPremium: true,
    now: PLAN_TIME,
    windStatus: FRESH_FORECAST,
    ...overrides,
  };
  return listPlanChecks(plan, null, circumstances).find((check) => check.kind === kind)?.status;
}

describe("listPlanChecks", () => {
  it.each([
    [{}, "pass"],
    [{ warning: "stale" }, "caution"],
    [{ warning: "offline" }, "caution"],
    [{ source: "sample" }, "caution"],
    [{ problem: "noForecast", source: "none" }, "unknown"],
  ])("rates winds with %j as %s", (changes, expected) => {
    expect(
      getStatus("windAge", createPlan(), { windStatus: { ...FRESH_FORECAST, ...changes } })
    ).toBe(expected);
  });

  it.each([
    ["stored", "pass"],
    ["partial", "caution"],
    ["unknown", "unknown"],
  ])("rates %s map coverage as %s", (coverage, expected) => {
    expect(getStatus("offlineMap", createPlan(), { coverage })).toBe(expected);
  });

  it("warns of a launch time that has passed", () => {
    expect(getStatus("pastLaunch", createPlan(), { now: PLAN_TIME + MILLIS_PER_HOUR })).toBe(
      "caution"
    );
  });

  it.each([
    ["every item", { launchTime: PLAN_TIME, value: BRIEFING_ITEMS }, "pass"],
    ["some items", { launchTime: PLAN_TIME, value: ["rain"] }, "unknown"],
    [
      "every item of yesterday's launch",
      { launchTime: PLAN_TIME - MILLIS_PER_DAY, value: BRIEFING_ITEMS },
      "unknown",
    ],
  ])("rates the pilot's confirmation of %s", (_, confirmedItems, expected) => {
    expect(getStatus("briefing", createPlan({ confirmedItems }))).toBe(expected);
  });
});
