import { createTurningForecast, START } from "@/__tests__/support/simulation";
import { createWindRequest } from "@/__tests__/support/winds";
import {
  createWindowWindRequest,
  findLaunchIndex,
  getLaunchTimes,
} from "@/domain/solvers/launchWindow";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";

const FORECAST = createTurningForecast(3);

function getLaunchHours(durationMin, nowHour) {
  return getLaunchTimes(FORECAST.times, durationMin, START.t + nowHour * MILLIS_PER_HOUR).map(
    (time) => (time - START.t) / MILLIS_PER_HOUR
  );
}

it("lists each half hour from now at which the flight ends within the forecast", () => {
  expect(getLaunchHours(60, 0.7)).toEqual([1, 1.5, 2]);
});

it("lists the whole of a forecast from the past", () => {
  expect(getLaunchHours(120, 500)).toEqual([0, 0.5, 1]);
});

it("lists nothing when the flight is longer than the forecast", () => {
  expect(getLaunchHours(200, 0)).toEqual([]);
});

it.each([
  [-5, 0],
  [1.1, 2],
  [9, 4],
])("finds the launch nearest to hour %d", (hour, index) => {
  const launchTimes = getLaunchTimes(FORECAST.times, 60, START.t);
  expect(findLaunchIndex(launchTimes, START.t + hour * MILLIS_PER_HOUR)).toBe(index);
});

it.each([
  [20, 6],
  [2, 2],
  [-1, 0],
])("for a launch in %d h asks for winds from %d h earlier", (leadHours, shiftHours) => {
  const request = createWindRequest();
  const { startAt } = createWindowWindRequest(
    request,
    request.startAt - leadHours * MILLIS_PER_HOUR
  );
  expect(request.startAt - startAt).toBe(shiftHours * MILLIS_PER_HOUR);
});
