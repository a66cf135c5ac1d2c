import { predictStepByStep } from "@/__tests__/support/referencePrediction";
import {
  createField,
  createLayers,
  createRequest,
  createTerrain,
  createTurningForecast,
  START,
  TURNING_WIND,
} from "@/__tests__/support/simulation";
import { getDistanceM } from "@/domain/geo/geodesy";
import { fitEllipse, getEllipseRadiusM, isInsideEllipse } from "@/domain/landing/ellipse";
import { getOffset } from "@/domain/landing/offset";
import { predictLanding } from "@/domain/landing/predictLanding";
import { simulateFlight } from "@/domain/simulation/simulateFlight";
import { createTrackWinds } from "@/domain/wind/field/trackWinds";

const getRadiusM = (overrides) =>
  getEllipseRadiusM(predictLanding(createRequest(overrides)).calibrated.ellipse);

it("repeats its result", () => {
  expect(predictLanding(createRequest())).toEqual(predictLanding(createRequest()));
});

describe("the nominal ellipse", () => {
  it("comes from 50 runs within ±15% and ±10°", () => {
    const offsets = predictLanding(createRequest()).nominal.runs.map((run) =>
      getOffset(START, run)
    );
    const isWithinBounds = ({ eastM, northM }) =>
      Math.abs(Math.hypot(eastM, northM) / 18_000 - 1) <= 0.151 &&
      Math.abs(Math.atan2(northM, eastM)) <= (10.2 * Math.PI) / 180;
    expect(offsets.filter(isWithinBounds)).toHaveLength(50);
  });

  it("is the same at the antimeridian as at longitude 0", () => {
    const [crossing, plain] = [179.99, 0].map(
      (lon) => predictLanding(createRequest({ start: { ...START, lat: -17, lon } })).nominal.ellipse
    );
    expect(crossing).toEqual({
      ...plain,
      lat: expect.closeTo(plain.lat, 6),
      lon: expect.closeTo(plain.lon - 180.01, 6),
    });
  });
});

describe("the calibrated ellipse", () => {
  const forecast = createTurningForecast();

  it("has a real size in calm air, where the nominal one has none", () => {
    const windField = createField(createLayers([[500, 0, 0]], "measured"));
    const { calibrated, nominal } = predictLanding(createRequest({ windField }));
    expect(nominal.ellipse.semiMajorM).toBe(0);
    expect(calibrated.ellipse.semiMinorM).toBeGreaterThan(1000);
  });

  it("shrinks when a pibal is added", () => {
    const pibal = createLayers(TURNING_WIND, "measured");
    expect(getRadiusM({ windField: createField(pibal, forecast) })).toBeLessThan(
      0.8 * getRadiusM({ windField: createField([], forecast) })
    );
  });

  it("shrinks once the balloon has flown through the layers", () => {
    const windField = createField([], forecast);
    const flown = simulateFlight(
      createRequest({ end: { durationMin: 10, kind: "stopAfter" }, windField })
    );
    const descent = { end: { kind: "descendAfter", startMin: 0 }, start: flown.landing, steps: [] };
    const measuredField = createField([], forecast, createTrackWinds(flown.track));
    expect(getRadiusM({ ...descent, windField: measuredField })).toBeLessThan(
      0.7 * getRadiusM({ ...descent, windField })
    );
  });

  describe("for a descent now in a wind of 10 m/s", () => {
    const predictOver = (terrain, altM = 370) =>
      predictLanding(
        createRequest({
          end: { kind: "descendAfter", startMin: 0 },
          start: { ...START, altM },
          steps: [],
          terrain,
          windField: createField(
            createLayers(
              [
                [100, 270, 10],
                [500, 270, 10],
              ],
              "measured"
            )
          ),
        })
      );

    it("holds the landing on ground that is 140 m above the coarse terrain", () => {
      const { ellipse } = predictOver(createTerrain(() => 100, 140)).calibrated;
      expect(isInsideEllipse(ellipse, predictOver(createTerrain(() => 240)).landing)).toBe(true);
    });

    it("lands no run far upwind from 30 m above coarse terrain", () => {
      const { runs } = predictOver(
        createTerrain(() => 100, 140),
        130
      ).calibrated;
      const upwindRuns = runs.filter(
        (run) => run.lon < START.lon && getDistanceM(START, run) > 100
      );
      expect(upwindRuns).toEqual([]);
    });

    it("does not depend on the uncertainty of precise terrain", () => {
      expect(predictOver(createTerrain(() => 100, 20)).calibrated).toEqual(
        predictOver(createTerrain(() => 100, 0)).calibrated
      );
    });
  });

  it("is longer along the wind when the descent is only intended", () => {
    const windField = createField(
      createLayers(
        [
          [100, 270, 10],
          [500, 270, 10],
        ],
        "measured"
      )
    );
    const start = { ...START, altM: 370 };
    const getLengthM = (end, steps) =>
      predictLanding(createRequest({ end, start, steps, windField })).calibrated.ellipse.semiMajorM;
    const flownM = getLengthM({ durationMin: 3, kind: "stopAfter" }, [
      { altitudeM: 100, fromMin: 0 },
    ]);
    expect(getLengthM({ kind: "descendAfter", startMin: 0 }, [])).toBeGreaterThan(1.5 * flownM);
  });
});

describe("against the step-by-step reference", () => {
  const SEED = 7;
  const request = createRequest({
    end: { kind: "descendAfter", startMin: 20 },
    steps: [
      { altitudeM: 900, fromMin: 0 },
      { altitudeM: 550, fromMin: 12 },
    ],
    windField: createField(createLayers(TURNING_WIND, "measured")),
  });
  const prediction = predictLanding(request, SEED);
  const reference = predictStepByStep(request, 20, SEED);

  it("lands within a metre", () => {
    expect(getDistanceM(prediction.landing, reference.landing)).toBeLessThan(1);
  });

  it("ends every nominal run within 5 m", () => {
    const distances = prediction.nominal.runs.map((run, index) =>
      getDistanceM(run, reference.nominalRuns[index])
    );
    expect(Math.max(...distances)).toBeLessThan(5);
  });

  it("has a calibrated ellipse of the same size", () => {
    const offsets = reference.calibratedRuns.map((run) => getOffset(reference.landing, run));
    const expectedM = getEllipseRadiusM(fitEllipse(reference.landing, offsets));
    expect(getEllipseRadiusM(prediction.calibrated.ellipse) / expectedM).toBeCloseTo(1, 0.8);
  });

  it("contains nine in ten of the reference's calibrated runs", () => {
    const inside = reference.calibratedRuns.filter((run) =>
      isInsideEllipse(prediction.calibrated.ellipse, run)
    );
    expect(inside.length / 500).toBeCloseTo(0.9, 1);
  });
});
