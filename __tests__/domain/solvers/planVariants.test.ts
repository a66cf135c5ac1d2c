import { createPlan, FLAT_TERRAIN, PLAN_TIME } from "@/__tests__/support/plans";
import { createField, createLayers, TURNING_WIND } from "@/__tests__/support/simulation";
import { getDistanceM } from "@/domain/geo/geodesy";
import { createZoneIndex } from "@/domain/overlays/zoneIndex";
import { createFlightRequest } from "@/domain/planning/planRequest";
import { simulateFlight } from "@/domain/simulation/simulateFlight";
import { applyHeightSteps, suggestProfile } from "@/domain/solvers/comparison";
import { createPreviewsTask, createSummaryTask, listProblems } from "@/domain/solvers/planVariants";
import { runTask } from "@/domain/tasks/task";
import { createGroundData } from "@/domain/terrain/createGroundData";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";

const windField = createField(createLayers(TURNING_WIND, "manual", PLAN_TIME));

function listProblemKinds(plan) {
  const windStatus = {
    measuredAt: null,
    problem: null,
    source: "manual",
    updatedAt: 0,
    warning: "stale",
  };
  const inputs = {
    ground: createGroundData([], FLAT_TERRAIN),
    windField,
    windStatus,
    zones: createZoneIndex([]),
  };
  return listProblems(runTask(createSummaryTask(plan, inputs))).map(({ kind }) => kind);
}

it("previews a landing within 1% of the full simulation", () => {
  const altitudeSteps = [
    { altitudeM: 1200, fromMin: 0 },
    { altitudeM: 300, fromMin: 37 },
  ];
  const plan = createPlan({ altitudeSteps, durationMin: 85 });
  const [preview] = runTask(createPreviewsTask([plan], windField, FLAT_TERRAIN));
  const { distanceM, landing } = simulateFlight(createFlightRequest(plan, windField, FLAT_TERRAIN));
  expect(getDistanceM(preview.landing, landing)).toBeLessThan(0.01 * distanceM);
});

it("leaves out the wind's age, which all variants share", () => {
  expect(listProblemKinds(createPlan({ launchTime: PLAN_TIME - MILLIS_PER_HOUR }))).toEqual([]);
});

it("fails a launch at night on daylight", () => {
  expect(
    listProblemKinds({ ...createPlan(), launchTime: PLAN_TIME + 17 * MILLIS_PER_HOUR })
  ).toEqual(["daylight"]);
});

it("flies a compared profile above the launch point, without steps after the landing", () => {
  const steps = [
    { fromMin: 0, heightM: 200 },
    { fromMin: 90, heightM: 700 },
  ];
  expect(applyHeightSteps(createPlan(), steps).altitudeSteps).toEqual([
    { altitudeM: 300, fromMin: 0 },
  ]);
});

it("suggests a height that is not compared yet", () => {
  const profiles = [150, 900].map((heightM) => [{ fromMin: 0, heightM }]);
  expect(suggestProfile(profiles, [150, 900, 450, 1500])).toEqual([{ fromMin: 0, heightM: 450 }]);
});
