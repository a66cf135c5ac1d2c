import {
  createField,
  createLayers,
  createRequest,
  START,
  TURNING_WIND,
} from "@/__tests__/support/simulation";
import { getDestination, getDistanceM } from "@/domain/geo/geodesy";
import { getEllipseRadiusM } from "@/domain/landing/ellipse";
import { predictLanding } from "@/domain/landing/predictLanding";
import { createTouchdownsTask, findDescentToTarget } from "@/domain/landing/touchdowns";
import { runTask } from "@/domain/tasks/task";

const REQUEST = createRequest({
  start: { ...START, altM: 900 },
  steps: [],
  windField: createField(createLayers(TURNING_WIND)),
});
const touchdowns = runTask(createTouchdownsTask(REQUEST, 30));
const predictDescent = (startMin) =>
  predictLanding({ ...REQUEST, end: { kind: "descendAfter", startMin } });

it("touches down where the full prediction of that descent does", () => {
  expect(getDistanceM(touchdowns[20], predictDescent(20).landing)).toBeLessThan(15);
});

it("has the spread of that prediction", () => {
  const expectedM = getEllipseRadiusM(predictDescent(20).calibrated.ellipse);
  expect(touchdowns[20].radiusM / expectedM).toBeCloseTo(1, 0.7);
});

it("thins the minutes of a long flight", () => {
  expect(runTask(createTouchdownsTask(REQUEST, 72 * 60))).toHaveLength(181);
});

it("finds the start of the descent between two minutes", () => {
  const advice = findDescentToTarget(touchdowns, predictDescent(12.5).landing);
  expect(advice.descentStartMin).toBeCloseTo(12.5, 1);
});

it("says to descend now, with the miss, for a target that is behind", () => {
  const advice = findDescentToTarget(touchdowns, getDestination(touchdowns[0], 265, 800));
  expect(advice).toMatchObject({ descentStartMin: 0, missM: expect.closeTo(800, 0) });
});
