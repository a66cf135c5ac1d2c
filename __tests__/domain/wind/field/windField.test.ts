import {
  createField,
  createForecast,
  createLayers,
  createProfile,
  START,
  WEST_WIND,
} from "@/__tests__/support/simulation";
import { MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getSurfaceWind } from "@/domain/wind/field/surfaceWind";
import { createWindField } from "@/domain/wind/field/windField";

const QUERY = { ...START, groundM: 100 };
const getWind = (field, altM, overrides = {}) => field.getWind({ ...QUERY, altM, ...overrides });
const matchWind = (directionDeg, speedMs) => ({
  directionDeg: expect.closeTo(directionDeg),
  speedMs: expect.closeTo(speedMs),
});

it("has no field without any wind", () => {
  expect(createWindField({ forecast: null, layers: [] })).toBeNull();
});

describe("a sounding", () => {
  it.each([
    [
      "by the shortest arc across north",
      [
        [200, 340, 2],
        [400, 40, 6],
      ],
      10,
      4,
    ],
    [
      "clockwise through an exact reversal",
      [
        [200, 270, 4],
        [400, 90, 4],
      ],
      0,
      4,
    ],
    [
      "without a turn out of a calm",
      [
        [200, 0, 0],
        [400, 200, 6],
      ],
      200,
      3,
    ],
    [
      "from layers in any order",
      [
        [400, 100, 6],
        [200, 80, 2],
      ],
      90,
      4,
    ],
  ])("is interpolated %s", (_, rows, directionDeg, speedMs) => {
    const wind = getWind(createField(createLayers(rows)), 300);
    expect(wind).toMatchObject(matchWind(directionDeg, speedMs));
  });

  it("holds the nearest layer outside its altitudes", () => {
    const field = createField(
      createLayers([
        [200, 80, 2],
        [400, 100, 6],
      ])
    );
    expect([getWind(field, 0), getWind(field, 900)]).toMatchObject([
      matchWind(80, 2),
      matchWind(100, 6),
    ]);
  });

  it("takes the newer of two readings at one altitude", () => {
    const older = createLayers([[300, 90, 3]], "measured", START.t - 5 * MILLIS_PER_MINUTE);
    const field = createField([...older, ...createLayers([[305, 120, 4]], "measured")]);
    expect(getWind(field, 300)).toMatchObject(matchWind(120, 4));
  });
});

describe("a forecast", () => {
  const valleyProfile = createProfile([
    [200, 90, 9],
    [800, 270, 4],
    [1600, 270, 8],
  ]);

  it("is interpolated between nodes and times", () => {
    const forecast = createForecast((hour, northDeg, eastDeg) =>
      createProfile([[500, 270, 10 + hour + 4 * northDeg + 8 * eastDeg]])
    );
    const query = { lat: 50.1, lon: 10.7, t: START.t + 1.5 * MILLIS_PER_HOUR };
    expect(getWind(createField([], forecast), 500, query)).toMatchObject(matchWind(270, 9.5));
  });

  it("is found across the antimeridian", () => {
    const forecast = {
      ...createForecast((_hour, _northDeg, eastDeg) =>
        createProfile([[500, 270, 5 + 4 * eastDeg]])
      ),
      lons: [179.5, 179.75, 180, 180.25, 180.5],
    };
    expect(getWind(createField([], forecast), 500, { lon: -179.75 }).speedMs).toBeCloseTo(6);
  });

  it("ignores a level below the ground", () => {
    const field = createField(
      [],
      createForecast(() => valleyProfile)
    );
    expect(getWind(field, 650, { groundM: 600 })).toMatchObject(matchWind(270, 4));
  });

  it("uses that level where the ground is lower", () => {
    const field = createField(
      [],
      createForecast(() => valleyProfile)
    );
    expect(getWind(field, 200, { groundM: 150 })).toMatchObject(matchWind(90, 9));
  });

  it("places surface levels on the ground under the balloon", () => {
    const surfaceLevels = [{ directionDeg: 270, heightAglM: 10, speedMs: 2 }];
    const field = createField(
      [],
      createForecast(() => ({ ...valleyProfile, surfaceLevels }))
    );
    expect(getWind(field, 700, { groundM: 590 })).toMatchObject(matchWind(270, 3));
  });

  it("says when the time is past its end", () => {
    const field = createField(
      [],
      createForecast(() => valleyProfile)
    );
    expect(getWind(field, 500, { t: START.t + 8 * MILLIS_PER_HOUR }).isOutsideForecast).toBe(true);
  });

  it("is not used when a node has no wind", () => {
    const forecast = createForecast(() => createProfile([]));
    expect(createWindField({ forecast, layers: [] })).toBeNull();
  });
});

describe("a pibal with a forecast", () => {
  const forecast = createForecast(
    () =>
      createProfile([
        [110, 270, 5],
        [3000, 270, 5],
      ]),
    12
  );
  const field = createField(
    createLayers(
      [
        [150, 180, 3],
        [450, 180, 3],
      ],
      "measured"
    ),
    forecast
  );

  it("overrides the forecast at its heights while it is fresh", () => {
    const wind = getWind(field, 300, { t: START.t + 30 * MILLIS_PER_MINUTE });
    expect(wind).toMatchObject({ ...matchWind(180, 3), source: "measured", validAt: START.t });
  });

  it("leaves the forecast alone 200 m above its top", () => {
    expect(getWind(field, 650)).toMatchObject({ ...matchWind(270, 5), source: "forecast" });
  });

  it("gives way to the forecast with age", () => {
    const wind = getWind(field, 300, { t: START.t + 12 * MILLIS_PER_HOUR });
    expect(wind).toMatchObject({ ...matchWind(270, 5), source: "forecast" });
  });

  it("leaves the forecast alone between two readings far apart", () => {
    const readings = createLayers(
      [
        [200, 180, 3],
        [1400, 180, 3],
      ],
      "measured"
    );
    expect(getWind(createField(readings, forecast), 800)).toMatchObject(matchWind(270, 5));
  });

  it("blends without a jump in between", () => {
    const eastSpeeds = Array.from({ length: 900 }, (_, altM) => getWind(field, altM).eastMs);
    const changes = eastSpeeds
      .slice(1)
      .map((eastMs, index) => Math.abs(eastMs - eastSpeeds[index]));
    expect(Math.max(...changes)).toBeLessThan(0.2);
  });
});

describe("the surface wind", () => {
  it("is an estimate when the lowest layer is far above the ground", () => {
    const wind = getSurfaceWind(createField(createLayers(WEST_WIND)), QUERY);
    expect(wind).toMatchObject({ dataHeightAglM: 400, isEstimate: true });
  });

  it("has the forecast's gust", () => {
    const forecast = createForecast(() => ({ ...createProfile([[110, 270, 3]]), gustMs: 7 }));
    const wind = getSurfaceWind(createField([], forecast), QUERY);
    expect(wind).toMatchObject({ gustMs: 7, isEstimate: false });
  });
});
