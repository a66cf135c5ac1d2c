import {
  createField,
  createForecast,
  createLayers,
  createProfile,
  START,
} from "@/__tests__/support/simulation";
import { assessSurfaceWind } from "@/domain/assessment/landingConditions";
import { getSurfaceWind } from "@/domain/wind/field/surfaceWind";

/** Assesses a landing `ageMin` after 1 m/s was measured at the surface, against a limit of 5 m/s. */
function assessMeasuredWind(ageMin, forecast = null) {
  const field = createField(createLayers([[110, 270, 1]], "measured"), forecast);
  const wind = getSurfaceWind(field, { ...START, groundM: 100, t: START.t + ageMin * 60_000 });
  return assessSurfaceWind(wind, { surfaceWindLimitMs: 5 });
}

test("a fresh, light surface wind is good", () => {
  expect(assessMeasuredWind(10).level).toBe("good");
});

test("a light surface wind that was measured an hour before the landing is not good", () => {
  expect(assessMeasuredWind(60).level).toBe("unknown");
});

test("a light measurement does not hide a forecast above the limit", () => {
  const forecast = createForecast(() => createProfile([[110, 270, 8]]));
  expect(assessMeasuredWind(10, forecast)).toMatchObject({
    level: "caution",
    wind: { speedMs: 1 },
  });
});

test("a light wind after the forecast's last hour is not good", () => {
  const forecast = createForecast(() => createProfile([[110, 270, 1]]));
  const position = { ...START, groundM: 100, t: forecast.times.at(-1) + 3 * 3_600_000 };
  const wind = getSurfaceWind(createField([], forecast), position);
  expect(assessSurfaceWind(wind, { surfaceWindLimitMs: 5 }).level).toBe("unknown");
});
