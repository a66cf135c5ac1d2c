import {
  createField,
  createForecast,
  createLayers,
  createProfile,
  createRequest,
  createTerrain,
  START,
  WEST_WIND,
} from "@/__tests__/support/simulation";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import { createSimulationTask, simulateFlight } from "@/domain/simulation/simulateFlight";

const getAltitudeAt = (flight, minute) => flight.track[minute * 6].altM;
const getWarningKinds = (request) => simulateFlight(request).warnings.map(({ kind }) => kind);

describe("drift", () => {
  it.each([0, 50, -45, 78])("ends 18.0 km east in 270° at 5 m/s at latitude %d", (lat) => {
    const start = { ...START, lat };
    const { landing } = simulateFlight(createRequest({ start }));
    expect(getDistanceM(start, landing)).toBeCloseTo(18_000, -1);
    expect(getBearingDeg(start, landing)).toBeCloseTo(90, -0.3);
  });

  it("follows a typed sounding whatever its age", () => {
    const windField = createField(createLayers(WEST_WIND, "manual", 0));
    expect(simulateFlight(createRequest({ windField })).distanceM).toBeCloseTo(18_000);
  });

  it("crosses the antimeridian", () => {
    const start = { ...START, lat: -17, lon: 179.99 };
    expect(simulateFlight(createRequest({ start })).landing.lon).toBeCloseTo(-179.841, 3);
  });

  it("stays on the globe at the pole", () => {
    const windField = createField(createLayers([[500, 180, 5]]));
    const { track } = simulateFlight(createRequest({ start: { ...START, lat: 89.95 }, windField }));
    expect(track.every(({ lat, lon }) => lat <= 90 && Number.isFinite(lon))).toBe(true);
  });

  it("follows a forecast that changes during the flight", () => {
    const forecast = createForecast((hour) => createProfile([[500, 270, 2 + 4 * hour]]));
    const flight = simulateFlight(createRequest({ windField: createField([], forecast) }));
    expect(flight.distanceM).toBeCloseTo(4 * 3600, -1.5);
  });
});

describe("altitude", () => {
  it("climbs at the climb rate", () => {
    expect(getAltitudeAt(simulateFlight(createRequest()), 2)).toBe(340);
  });

  it("follows steps given in any order, descending at the descent rate", () => {
    const steps = [
      { altitudeM: 200, fromMin: 20 },
      { altitudeM: 500, fromMin: 0 },
    ];
    const flight = simulateFlight(createRequest({ steps }));
    expect([20, 22, 30].map((minute) => getAltitudeAt(flight, minute))).toEqual([500, 320, 200]);
  });

  it("lands a plan at its duration on ground far below the launch", () => {
    const start = { ...START, altM: 1500 };
    const terrain = createTerrain((_, lon) => (lon < 11.05 ? 1500 : 600));
    const steps = [{ altitudeM: 1950, fromMin: 0 }];
    const flight = simulateFlight(createRequest({ start, steps, terrain }));
    expect(flight).toMatchObject({ descentStartMin: 45, durationMin: 60, landing: { altM: 600 } });
  });

  it("cuts the climb short when the duration does not allow it", () => {
    const steps = [{ altitudeM: 5000, fromMin: 0 }];
    const end = { durationMin: 7, kind: "landAfter" };
    const { track } = simulateFlight(createRequest({ end, steps }));
    expect(Math.max(...track.map((point) => point.altM))).toBe(460);
  });

  it("descends after the given minutes until it meets the terrain", () => {
    const request = createRequest({
      end: { kind: "descendAfter", startMin: 3 },
      start: { ...START, altM: 700 },
      steps: [],
      terrain: createTerrain(() => 250),
    });
    expect(simulateFlight(request)).toMatchObject({ durationMin: 8, landing: { altM: 250 } });
  });

  it("lands where it is when told to descend on the ground", () => {
    const end = { kind: "descendAfter", startMin: 0 };
    expect(simulateFlight(createRequest({ end }))).toMatchObject({ distanceM: 0, durationMin: 0 });
  });

  it("stops aloft when there is no final descent", () => {
    const end = { durationMin: 10.25, kind: "stopAfter" };
    const flight = simulateFlight(createRequest({ end }));
    expect(flight).toMatchObject({ durationMin: 10.25, landing: { altM: 500 } });
  });
});

describe("warnings", () => {
  const createRidge = (uncertaintyM) =>
    createTerrain((_, lon) => (lon > 11.1 && lon < 11.15 ? 600 : 100), uncertaintyM);

  it("has none for a clear flight", () => {
    expect(getWarningKinds(createRequest({ terrain: createTerrain(() => 100) }))).toEqual([]);
  });

  it("reports when and how far the profile is below terrain", () => {
    const [warning] = simulateFlight(createRequest({ terrain: createRidge(10) })).warnings;
    expect(warning).toEqual({
      depthM: 100,
      fromMin: expect.closeTo(24, 0),
      kind: "belowTerrain",
      toMin: expect.closeTo(35.7, 0),
    });
  });

  it("does not claim contact within the terrain's uncertainty", () => {
    expect(getWarningKinds(createRequest({ terrain: createRidge(140) }))).toEqual([]);
  });

  it("reports a reversal that the flight climbs through", () => {
    const windField = createField(
      createLayers([
        [200, 0, 3],
        [400, 170, 3],
      ])
    );
    expect(simulateFlight(createRequest({ windField })).warnings).toMatchObject([
      { kind: "windReversal", lowerAltitudeM: 200, upperAltitudeM: 400 },
    ]);
  });

  it("ignores a reversal above the flight", () => {
    const windField = createField(
      createLayers([
        [900, 0, 3],
        [1200, 170, 3],
      ])
    );
    expect(getWarningKinds(createRequest({ windField }))).toEqual([]);
  });

  it("reports when the flight leaves the forecast's grid", () => {
    const forecast = createForecast(() => createProfile(WEST_WIND), 6, 0.05);
    const { warnings } = simulateFlight(createRequest({ windField: createField([], forecast) }));
    expect(warnings).toEqual([{ fromMin: expect.closeTo(36, -0.5), kind: "outsideForecast" }]);
  });
});

describe("limits", () => {
  it.each([
    [{ end: { durationMin: 1e6, kind: "landAfter" } }, /end must be within/],
    [{ end: { kind: "descendAfter", startMin: -1 } }, /end must be within/],
    [{ descentRateMs: 0 }, /must be positive/],
    [{ start: { ...START, lat: Number.NaN } }, /must be finite/],
    [{ steps: [{ altitudeM: Number.NaN, fromMin: 0 }] }, /step must be finite/],
  ])("refuses %j", (overrides, message) => {
    expect(() => simulateFlight(createRequest(overrides))).toThrow(message);
  });

  it("yields at least twice per simulated hour of a 72 h flight", () => {
    const end = { durationMin: 72 * 60, kind: "landAfter" };
    expect([...createSimulationTask(createRequest({ end }))].length).toBeGreaterThan(144);
  });
});
