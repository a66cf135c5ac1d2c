import fc from "fast-check";
import {
  createField,
  createLayers,
  createRequest,
  createTerrain,
  createTurningForecast,
  START,
  TURNING_WIND,
} from "@/__tests__/support/simulation";
import { getDestination, getDistanceM } from "@/domain/geo/geodesy";
import { simulateFlight } from "@/domain/simulation/simulateFlight";
import { createTargetTask } from "@/domain/solvers/flyToTarget";
import {
  createLaunchAreaTask,
  createReachableAreaTask,
  isInsideOutline,
  measureReach,
} from "@/domain/solvers/reachableArea";
import { createSteeringTask } from "@/domain/solvers/steerToTarget";
import { runTask } from "@/domain/tasks/task";

const LIMITS = { maxAltitudeM: 1600, minAltitudeM: 250 };
const TURNING_FIELD = createField(createLayers(TURNING_WIND));

function createSolverRequest(overrides = {}) {
  return {
    ...createRequest({ windField: TURNING_FIELD }),
    ...LIMITS,
    durationMin: 60,
    ...overrides,
  };
}

function flyProfile(request, { durationMin, steps }) {
  return simulateFlight({ ...request, end: { durationMin, kind: "landAfter" }, steps });
}

const layerWindArbitrary = fc.tuple(
  fc.integer({ max: 359, min: 0 }),
  fc.integer({ max: 10, min: 1 })
);
const windFieldArbitrary = fc.oneof(
  fc.constant(createField([], createTurningForecast())),
  fc
    .array(layerWindArbitrary, { maxLength: 5, minLength: 2 })
    .map((winds) =>
      createField(createLayers(winds.map((wind, index) => [100 + 400 * index, ...wind])))
    )
);
const profileArbitrary = fc
  .record({
    altitudes: fc.array(fc.integer({ max: 1600, min: 250 }), { maxLength: 4, minLength: 1 }),
    durationMin: fc.integer({ max: 120, min: 30 }),
  })
  .map(({ altitudes, durationMin }) => ({
    durationMin,
    steps: altitudes.map((altitudeM, index) => ({
      altitudeM,
      fromMin: Math.round((index * durationMin) / altitudes.length),
    })),
  }));
const PROPERTY_OPTIONS = { numRuns: 40, seed: 4 };

describe("fly to a target", () => {
  it("reaches the landing of any feasible profile within 2% of the distance flown", () => {
    const property = fc.property(windFieldArbitrary, profileArbitrary, (windField, profile) => {
      const request = createSolverRequest({ durationMin: profile.durationMin, windField });
      const { distanceM, landing } = flyProfile(request, profile);
      const solution = runTask(createTargetTask(request, landing));
      expect(solution.missM).toBeLessThanOrEqual(0.02 * distanceM);
      expect(getDistanceM(flyProfile(request, solution).landing, landing)).toBe(solution.missM);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("keeps one altitude and the planned duration when they suffice", () => {
    const request = createSolverRequest();
    const profile = { durationMin: 60, steps: [{ altitudeM: 730, fromMin: 0 }] };
    const solution = runTask(createTargetTask(request, flyProfile(request, profile).landing));
    expect(solution).toMatchObject({ ...profile, isReachable: true });
  });

  it("answers a pilot who flies in feet in multiples of 25 ft", () => {
    const request = createSolverRequest({ altitudeUnit: "ft" });
    const { landing } = flyProfile(request, {
      durationMin: 60,
      steps: [{ altitudeM: 730, fromMin: 0 }],
    });

    const [{ altitudeM }] = runTask(createTargetTask(request, landing)).steps;

    expect((altitudeM - LIMITS.minAltitudeM) / 0.3048).toBeCloseTo(1575);
  });

  it("reaches a target that needs a step's altitude and start to move together", () => {
    const windField = createField(
      createLayers([
        [100, 356, 8],
        [500, 45, 2],
      ])
    );
    const request = createSolverRequest({ durationMin: 65, windField });
    const steps = [
      { altitudeM: 325, fromMin: 0 },
      { altitudeM: 1354, fromMin: 33 },
    ];
    const { distanceM, landing } = flyProfile(request, { durationMin: 65, steps });

    expect(runTask(createTargetTask(request, landing)).missM).toBeLessThan(0.02 * distanceM);
  });

  it("reaches a target that the four most promising profiles narrowly miss", () => {
    const windField = createField(
      createLayers([
        [100, 341, 5],
        [500, 219, 1],
        [900, 76, 2],
        [1300, 318, 1],
      ])
    );
    const request = createSolverRequest({ durationMin: 46, windField });
    const steps = [
      { altitudeM: 902, fromMin: 0 },
      { altitudeM: 250, fromMin: 23 },
    ];
    const { distanceM, landing } = flyProfile(request, { durationMin: 46, steps });

    expect(runTask(createTargetTask(request, landing)).missM).toBeLessThan(0.02 * distanceM);
  });

  it("lands early for a near target", () => {
    const request = createSolverRequest({ windField: createRequest().windField });
    const solution = runTask(createTargetTask(request, getDestination(START, 90, 6000)));
    expect(solution).toMatchObject({ durationMin: 20, isReachable: true });
  });

  it("says that an upwind target is out of reach", () => {
    const solution = runTask(
      createTargetTask(createSolverRequest(), getDestination(START, 250, 5000))
    );
    expect(solution.isReachable).toBe(false);
  });

  it("stays within the altitude limits for a target beyond them", () => {
    const { steps } = runTask(
      createTargetTask(createSolverRequest(), getDestination(START, 130, 60_000))
    );
    expect(steps).toEqual([{ altitudeM: 1600, fromMin: 0 }]);
  });

  it("climbs over a ridge on the way", () => {
    const terrain = createTerrain((_, lon) => (lon > 11.1 && lon < 11.15 ? 600 : 100));
    const request = createSolverRequest({ terrain, windField: createRequest().windField });
    const solution = runTask(createTargetTask(request, getDestination(START, 90, 18_000)));
    expect(solution).toMatchObject({ flight: { warnings: [] }, isReachable: true });
  });
});

describe("the reachable area", () => {
  it("contains the landing of any feasible profile, to within 2% of the distance flown", () => {
    const property = fc.property(windFieldArbitrary, profileArbitrary, (windField, profile) => {
      const request = createSolverRequest({ durationMin: profile.durationMin, windField });
      const { distanceM, landing } = flyProfile(request, profile);
      const { outline } = runTask(createReachableAreaTask(request));
      const nearby = [0, 45, 90, 135, 180, 225, 270, 315].map((bearingDeg) =>
        getDestination(landing, bearingDeg, 0.02 * distanceM)
      );
      return [landing, ...nearby].some((position) => isInsideOutline(outline, position));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("has only corners that the target solver reaches", () => {
    const request = createSolverRequest();
    const corners = runTask(createReachableAreaTask(request)).outline.filter(
      (_, index) => index % 5 === 0
    );
    const unreached = corners.filter(
      (corner) => !runTask(createTargetTask(request, corner)).isReachable
    );
    expect(unreached).toEqual([]);
  });

  it("reports its extent and bearings across the antimeridian", () => {
    const start = { ...START, lon: 179.95 };
    const request = createSolverRequest({ start, windField: createRequest().windField });
    expect(measureReach(runTask(createReachableAreaTask(request)), start)).toEqual({
      bearings: { leftDeg: expect.closeTo(90, 0), rightDeg: expect.closeTo(90, 0) },
      farthestM: expect.closeTo(18_000, -1),
    });
  });

  it("is a narrow strip when every layer blows the same way", () => {
    const request = createSolverRequest({ windField: createRequest().windField });
    const { outline } = runTask(createReachableAreaTask(request));
    const onTrack = { lat: START.lat, lon: 11.15 };
    const positions = [onTrack, getDestination(onTrack, 0, 200)];
    expect(positions.map((position) => isInsideOutline(outline, position))).toEqual([true, false]);
  });
});

describe("the launch area", () => {
  const request = createSolverRequest({ windField: createField([], createTurningForecast()) });
  const field = flyProfile(request, {
    durationMin: 45,
    steps: [{ altitudeM: 700, fromMin: 0 }],
  }).landing;
  const outline = runTask(createLaunchAreaTask(request, field));

  it("contains a launch point that leads to the field", () => {
    expect(isInsideOutline(outline, START)).toBe(true);
  });

  it("leaves out a point downwind of the field", () => {
    expect(isInsideOutline(outline, getDestination(field, 80, 3000))).toBe(false);
  });
});

describe("steering in flight", () => {
  const request = { ...createSolverRequest(), maxMin: 30, start: { ...START, altM: 500 } };
  const steerToLandingFrom = (altitudeM) => {
    const end = { kind: "descendAfter", startMin: 15 };
    const target = simulateFlight({ ...request, end, steps: [{ altitudeM, fromMin: 0 }] }).landing;
    return runTask(createSteeringTask({ ...request, target }));
  };

  it("finds the altitude and the start of the descent", () => {
    expect(steerToLandingFrom(900)).toMatchObject({
      altitudeM: expect.closeTo(900, -2),
      descentStartMin: expect.closeTo(15, -0.3),
      missM: expect.closeTo(0, -2.3),
    });
  });

  it("keeps the current altitude when a change gains little", () => {
    expect(steerToLandingFrom(504).altitudeM).toBe(500);
  });
});
