import {
  createObservation,
  createWestWindForecast,
  createWindRequest,
  WIND_TIME,
} from "@/__tests__/support/winds";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { createWindField } from "@/domain/wind/field/windField";
import { thinLayers } from "@/domain/wind/observation";
import {
  createWindInputs,
  getWindStatus,
  selectWinds,
  type WindStatusContext,
} from "@/domain/wind/selectWinds";
import { getHeightWinds, getSteeringRangeDeg } from "@/domain/wind/windTable";

const forecast = createWestWindForecast();
const sounding = createObservation({ kind: "sounding" });
const pibal = createObservation({ kind: "pibal" });
const CONTEXT: WindStatusContext = {
  forecastProblem: "noForecast",
  isOffline: false,
  now: WIND_TIME,
  source: "forecast",
};

describe("selectWinds", () => {
  it("adds a measurement, but not a sounding, to the forecast", () => {
    expect(selectWinds(createWindRequest(), forecast, [sounding, pibal])).toEqual({
      forecast,
      observations: [pibal],
    });
  });

  it("takes only the sounding saved last when the source is manual", () => {
    const earlier = createObservation({ id: "earlier", kind: "sounding" });

    expect(
      selectWinds(createWindRequest({ source: "manual" }), forecast, [sounding, earlier])
    ).toEqual({
      forecast: null,
      observations: [sounding],
    });
  });

  it("falls back to the sounding only for the source 'best'", () => {
    expect(
      selectWinds(createWindRequest({ source: "best" }), null, [sounding]).observations
    ).toEqual([sounding]);
    expect(selectWinds(createWindRequest(), null, [sounding]).observations).toEqual([]);
  });

  it.each([
    ["55 km away", { position: { lat: 54, lon: 13.2 } }],
    ["4 h before the launch", { startAt: WIND_TIME + 4 * MILLIS_PER_HOUR }],
    ["4 h after the launch", { startAt: WIND_TIME - 4 * MILLIS_PER_HOUR }],
    ["by an excluded flight", { excludeObservationId: pibal.id }],
  ])("leaves out a measurement taken %s", (_name, overrides) => {
    expect(selectWinds(createWindRequest(overrides), forecast, [pibal]).observations).toEqual([]);
  });

  it("leaves out the sounding of another flying area", () => {
    const request = createWindRequest({ position: { lat: 50, lon: 11.5 }, source: "manual" });

    expect(createWindInputs(selectWinds(request, forecast, [sounding]))).toBeNull();
  });
});

describe("getWindStatus", () => {
  it.each([
    [3, false, null],
    [3.01, false, "stale"],
    [0, true, "offline"],
    [-0.02, false, null],
    [-1, false, "clock"],
  ])("at an age of %d h and offline %s, has the warning %s", (ageHours, isOffline, warning) => {
    const context = { ...CONTEXT, isOffline, now: WIND_TIME + ageHours * MILLIS_PER_HOUR };

    expect(getWindStatus({ forecast, observations: [] }, context).warning).toBe(warning);
  });

  it("counts the age of an outdated model run from its issue time", () => {
    const issuedAt = WIND_TIME - 48 * MILLIS_PER_HOUR;

    expect(
      getWindStatus({ forecast: { ...forecast, issuedAt }, observations: [] }, CONTEXT)
    ).toMatchObject({
      updatedAt: issuedAt,
      warning: "stale",
    });
  });

  it("labels a sample", () => {
    const selection = { forecast: { ...forecast, isSample: true }, observations: [] };

    expect(getWindStatus(selection, CONTEXT).source).toBe("sample");
  });

  it("reports the missing forecast when only a measurement is known", () => {
    expect(getWindStatus({ forecast: null, observations: [pibal] }, CONTEXT)).toMatchObject({
      problem: "noForecast",
      source: "measured",
    });
  });
});

describe("the wind table", () => {
  function getWinds(inputs: Parameters<typeof createWindField>[0], heightsM: number[]) {
    const field = createWindField(inputs);
    return field
      ? getHeightWinds(field, { ...pibal.position, groundM: 0 }, heightsM, WIND_TIME)
      : [];
  }

  it("shows a fresh measurement at its heights and the forecast above", () => {
    expect(getWinds({ forecast, layers: pibal.layers }, [300, 1500])).toMatchObject([
      { directionDeg: expect.closeTo(180), source: "measured" },
      { directionDeg: expect.closeTo(270), source: "forecast" },
    ]);
  });

  it("marks a wind far above the highest layer as an estimate", () => {
    const winds = getWinds({ forecast: null, layers: sounding.layers }, [300, 1500]);

    expect(winds.map((wind) => wind.isEstimate)).toEqual([false, true]);
  });

  it("measures the steering range across north", () => {
    const layers = [350, 20, 340].map((directionDeg, index) => ({
      ...sounding.layers[0],
      altitudeM: index * 100,
      directionDeg,
    }));

    expect(getSteeringRangeDeg(getWinds({ forecast: null, layers }, [0, 100, 200]))).toBeCloseTo(
      40
    );
  });
});

describe("thinLayers", () => {
  it("reduces a sounding with a layer every 5 m, and keeps 10 m steps near the ground", () => {
    const layers = Array.from({ length: 6000 }, (_, index) => ({
      ...sounding.layers[0],
      altitudeM: index * 5,
    }));

    const altitudes = thinLayers(layers).map((layer) => layer.altitudeM);

    expect(altitudes.length).toBeLessThan(120);
    expect(altitudes.slice(0, 3)).toEqual([0, 10, 20]);
  });
});
