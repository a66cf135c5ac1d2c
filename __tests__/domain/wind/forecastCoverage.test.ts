import { createWestWindForecast, createWindRequest, WIND_TIME } from "@/__tests__/support/winds";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import {
  findForecast,
  getForecastCoverage,
  isForecastCurrent,
} from "@/domain/wind/forecastCoverage";

const coverage = getForecastCoverage(createWestWindForecast(), createWindRequest());

describe("findForecast", () => {
  it.each([
    ["outside the grid", { position: { lat: 54.1, lon: 13.2 } }],
    ["after the last time", { startAt: WIND_TIME + 37 * MILLIS_PER_HOUR }],
    ["before the first time", { startAt: WIND_TIME - 1 }],
  ])("finds none for a launch %s", (_name, overrides) => {
    expect(findForecast([coverage], createWindRequest(overrides))).toBeNull();
  });

  it("finds a grid across the antimeridian", () => {
    const request = createWindRequest({ position: { lat: 53.5, lon: -179.9 } });
    const crossing = getForecastCoverage(createWestWindForecast({ lons: [179.5, 180.5] }), request);

    expect(findForecast([crossing], request)).toBe(crossing);
  });

  it("prefers the forecast fetched for this launch to a newer one that only covers it", () => {
    const distantRequest = createWindRequest({ position: { lat: 53.9, lon: 13.6 } });
    const newer = getForecastCoverage(createWestWindForecast(), distantRequest);

    expect(findForecast([newer, coverage], createWindRequest())).toBe(coverage);
  });
});

describe("isForecastCurrent", () => {
  it.each([
    ["a launch 5 km away", { position: { lat: 53.545, lon: 13.2 } }, true],
    ["a launch 30 km away", { position: { lat: 53.77, lon: 13.2 } }, false],
    ["a launch 20 h later", { startAt: WIND_TIME + 20 * MILLIS_PER_HOUR }, false],
    ["a 24 h flight", { endAt: WIND_TIME + 24 * MILLIS_PER_HOUR }, false],
  ])("for %s", (_name, overrides, expected) => {
    expect(isForecastCurrent(coverage, createWindRequest(overrides), WIND_TIME)).toBe(expected);
  });

  it("is false an hour after the fetch", () => {
    expect(isForecastCurrent(coverage, createWindRequest(), WIND_TIME + MILLIS_PER_HOUR)).toBe(
      false
    );
  });
});
