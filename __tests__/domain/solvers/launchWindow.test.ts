import {
  createField,
  createRequest,
  createTurningForecast,
  START,
} from "@/__tests__/support/simulation";
import { getDistanceM } from "@/domain/geo/geodesy";
import { simulateFlight } from "@/domain/simulation/simulateFlight";
import { createLaunchWindowTask, getLaunchTimes } from "@/domain/solvers/launchWindow";
import { runTask } from "@/domain/tasks/task";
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

it("previews a landing within 1% of the plan launched at that time", () => {
  const request = createRequest({ windField: createField([], FORECAST) });
  const start = { ...START, t: START.t + 2 * MILLIS_PER_HOUR };
  const [slot] = runTask(createLaunchWindowTask(request, [start.t]));
  const { distanceM, landing } = simulateFlight({ ...request, start });
  expect(getDistanceM(slot.track.at(-1), landing)).toBeLessThan(0.01 * distanceM);
});
