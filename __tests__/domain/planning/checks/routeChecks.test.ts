import { createGasProfile, createGround } from "@/__tests__/support/flightTracks";
import { createPlan, createSoundingField, PLAN_LAUNCH, runCheck } from "@/__tests__/support/plans";
import { createWestWindForecast } from "@/__tests__/support/winds";
import { getDestination } from "@/domain/geo/geodesy";
import { DEFAULT_ZONE_FLOOR } from "@/domain/overlays/overlay";
import { createZoneIndex } from "@/domain/overlays/zoneIndex";
import { createWindField } from "@/domain/wind/field/windField";

/** The default flight drifts east at 3 m/s: 180 m a minute, and 10.8 km in all. */
function getLongitudeAfter(distanceM) {
  return getDestination(PLAN_LAUNCH, 90, distanceM).lon;
}

function createRidge(elevationM, uncertaintyM = 10) {
  const isOnRidge = (lon) => lon > getLongitudeAfter(5400) && lon < getLongitudeAfter(6000);
  return {
    getElevation: (_lat, lon) => createGround(isOnRidge(lon) ? elevationM : 100, uncertaintyM),
  };
}

function createZoneAcrossTrack(zoneClass, fromM, toM) {
  const [west, east] = [fromM, toM].map(getLongitudeAfter);
  const ring = [
    [west, 53.4],
    [east, 53.4],
    [east, 53.6],
    [west, 53.6],
    [west, 53.4],
  ];
  const geometry = { coordinates: [ring], type: "Polygon" };
  return createZoneIndex([{ floor: DEFAULT_ZONE_FLOOR, geometry, name: "Stud farm", zoneClass }]);
}

describe("surface wind check", () => {
  it.each([
    [3, "pass"],
    [6, "fail"],
  ])("rates %d m/s against a limit of 5 m/s as %s", (speedMs, status) => {
    const windField = createSoundingField([110, 270, speedMs]);

    expect(runCheck("surfaceWind", createPlan(), { windField }).status).toBe(status);
  });

  it("does not pass a light wind that is known only far above the ground", () => {
    const check = runCheck("surfaceWind", createPlan(), {
      windField: createSoundingField([1000, 270, 1]),
    });

    expect(check).toMatchObject({
      launchWind: { dataHeightAglM: 900, isEstimate: true },
      status: "unknown",
    });
  });

  it("still passes on the forecast after a calm pibal before the launch", () => {
    const layers = [
      {
        altitudeM: 110,
        directionDeg: 270,
        source: "measured",
        speedMs: 1,
        validAt: createPlan().launchTime,
      },
    ];
    const windField = createWindField({ forecast: createWestWindForecast(), layers });

    expect(runCheck("surfaceWind", createPlan(), { windField }).status).toBe("pass");
  });

  it("does not pass a landing wind that was measured before the launch", () => {
    const layers = [
      {
        altitudeM: 110,
        directionDeg: 270,
        source: "measured",
        speedMs: 1,
        validAt: createPlan().launchTime,
      },
    ];
    const windField = createWindField({ forecast: null, layers });

    expect(runCheck("surfaceWind", createPlan(), { windField }).status).toBe("unknown");
  });

  it("is a caution when only the gusts exceed the limit", () => {
    const levels = [{ altitudeM: 110, directionDeg: 270, speedMs: 3 }];
    const profile = { gustMs: 8, levels, surfaceElevationM: null, surfaceLevels: [] };
    const row = [profile, profile];
    const forecast = createWestWindForecast({
      profiles: [
        [row, row],
        [row, row],
      ],
    });
    const plan = createPlan({ launchTime: forecast.times[0] });

    const check = runCheck("surfaceWind", plan, {
      windField: createWindField({ forecast, layers: [] }),
    });

    expect(check).toMatchObject({ launchWind: { gustMs: 8 }, status: "caution" });
  });
});

describe("wind reversal check", () => {
  it("reports opposite layers that the flight climbs through", () => {
    const windField = createSoundingField([110, 90, 3], [400, 270, 3]);

    expect(runCheck("windReversal", createPlan(), { windField })).toMatchObject({
      status: "caution",
      turnDeg: 180,
    });
  });

  it("is absent in a steady wind", () => {
    expect(runCheck("windReversal", createPlan())).toBeUndefined();
  });
});

describe("daylight check", () => {
  it.each([
    ["08:00", "day", "pass"],
    ["04:15", "twilight", "caution"],
    ["02:00", "night", "fail"],
    ["21:00", "twilight", "caution"],
    ["22:00", "night", "fail"],
  ])("finds that an hour from %s in June reaches %s: %s", (time, darkestLight, status) => {
    const launchTime = Date.parse(`2026-06-14T${time}+02:00`);

    expect(runCheck("daylight", createPlan({ launchTime }))).toMatchObject({
      darkestLight,
      status,
    });
  });

  it("passes at midnight in the polar day", () => {
    const launch = { ...PLAN_LAUNCH, lat: 78.2167, lon: 15.6333 };

    const check = runCheck(
      "daylight",
      createPlan({ launch, launchTime: Date.parse("2020-06-25T22:00Z") })
    );

    expect(check).toMatchObject({ status: "pass", sunTimes: { polar: "day" } });
  });

  it("is a caution for a gas flight through the night that lands by day", () => {
    const plan = createPlan({ durationMin: 24 * 60, profile: createGasProfile(600) });

    expect(runCheck("daylight", plan)).toMatchObject({ darkestLight: "night", status: "caution" });
  });
});

describe("terrain check", () => {
  it("ignores the climb from the launch and the descent to the landing", () => {
    expect(runCheck("terrain", createPlan())).toMatchObject({
      lowestPoint: { clearanceM: 400 },
      status: "pass",
    });
  });

  it("fails with the time and depth of a ridge above the track", () => {
    const { lowestPoint, status } = runCheck("terrain", createPlan(), {
      terrain: createRidge(600),
    });

    expect(status).toBe("fail");
    expect(lowestPoint).toMatchObject({ clearanceM: -100, minute: expect.closeTo(30, 0) });
  });

  it("is a caution just above a ridge", () => {
    expect(runCheck("terrain", createPlan(), { terrain: createRidge(480) }).status).toBe("caution");
  });

  it("does not pass a clearance within the error of coarse terrain", () => {
    expect(runCheck("terrain", createPlan(), { terrain: createRidge(400, 140) }).status).toBe(
      "caution"
    );
  });

  it("is unknown without terrain", () => {
    expect(
      runCheck("terrain", createPlan(), { terrain: { getElevation: () => null } }).status
    ).toBe("unknown");
  });
});

describe("zone check", () => {
  it("reports the time and height of a crossing above the floor", () => {
    const zones = createZoneAcrossTrack("noOverflight", 3600, 4500);

    expect(runCheck("zones", createPlan(), { zones })).toMatchObject({
      encounters: [{ heightAglM: 400, kind: "overflight", minute: expect.closeTo(20, 0) }],
      status: "pass",
    });
  });

  it("fails a crossing below the floor", () => {
    const zones = createZoneAcrossTrack("noOverflight", 3600, 4500);
    const plan = createPlan({ altitudeSteps: [{ altitudeM: 200, fromMin: 0 }] });

    expect(runCheck("zones", plan, { zones })).toMatchObject({
      encounters: [{ heightAglM: 100, kind: "tooLow" }],
      status: "fail",
    });
  });

  it.each([
    ["launch", -500, 500],
    ["landing", 10_000, 12_000],
  ])("fails a %s inside a no-landing zone", (kind, fromM, toM) => {
    const zones = createZoneAcrossTrack("noLanding", fromM, toM);

    expect(runCheck("zones", createPlan(), { zones })).toMatchObject({
      encounters: [{ kind }],
      status: "fail",
    });
  });
});
