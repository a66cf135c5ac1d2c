import { execFileSync } from "node:child_process";
import { getReferencePath } from "@/__tests__/support/referenceData";
import { WIND_ERROR_MODEL } from "@/domain/wind/field/windErrorModel";

// A child process runs the fit several times faster than Jest's sandbox does.
const output = execFileSync(
  process.execPath,
  [
    "--import",
    "tsx",
    "scripts/hindcast/run.ts",
    getReferencePath("flights"),
    "--json",
    "--cross-validate",
  ],
  { encoding: "utf8" }
);
const { cases, model, scores } = JSON.parse(output);

it("has the protocol's 451 cases", () => {
  expect(cases).toHaveLength(451);
});

it("reproduces the published misses of dead reckoning", () => {
  const misses = scores.horizons.map((score) => Math.round(score.medianDeadReckoningMissM));
  expect(misses).toEqual([219, 581, 1378, 2619]);
});

it("misses by at most 0.53 of dead reckoning", () => {
  expect(scores.overall.missRatio).toBeLessThanOrEqual(0.53);
});

it("covers 85 to 95% of true positions", () => {
  expect(scores.overall.coverage).toBeGreaterThanOrEqual(0.85);
  expect(scores.overall.coverage).toBeLessThanOrEqual(0.95);
});

it("covers at least 80% at each horizon", () => {
  expect(Math.min(...scores.horizons.map((score) => score.coverage))).toBeGreaterThanOrEqual(0.8);
});

it("keeps the mean radius within 2.2 times the mean miss", () => {
  expect(scores.overall.radiusRatio).toBeLessThanOrEqual(2.2);
});

it("ships the model that the fit to all flights gives", () => {
  expect(WIND_ERROR_MODEL).toEqual(model);
});
