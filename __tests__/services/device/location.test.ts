import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { defineLocationTask, deviceLocation } from "@/services/device/location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const COORDINATES = {
  accuracy: 4,
  altitude: 120,
  altitudeAccuracy: 6,
  heading: 80,
  latitude: 53.5,
  longitude: 13.2,
  speed: 3,
};

async function runTask(event) {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  await defineTask.mock.lastCall[1](event);
  return handleFixes.mock.lastCall?.[0];
}

test("a task fix is tagged as ellipsoid height", async () => {
  const [fix] = await runTask({ data: { locations: [{ coords: COORDINATES, timestamp: 1000 }] } });
  expect(fix).toMatchObject({ altitudeDatum: "ellipsoid", altitudeM: 120, t: 1000 });
});

test("the platform's marks for unknown values become null", async () => {
  const mark = Platform.OS === "ios" ? -1 : 0;
  const coords = {
    ...COORDINATES,
    accuracy: mark,
    altitude: 0,
    altitudeAccuracy: mark,
    heading: mark,
    speed: mark,
  };
  const [fix] = await runTask({ data: { locations: [{ coords, timestamp: 1000 }] } });
  expect(fix).toMatchObject({ accuracyM: null, altitudeM: null, headingDeg: null, speedMs: null });
});

test("a task error delivers no fixes", async () => {
  expect(
    await runTask({ data: null, error: { message: "kCLErrorLocationUnknown" } })
  ).toBeUndefined();
});

test("only the iOS watch reports MSL", async () => {
  const listener = jest.fn();
  await deviceLocation.watchPosition(listener);
  Location.watchPositionAsync.mock.lastCall[1]({ coords: COORDINATES, timestamp: 1000 });
  expect(listener.mock.lastCall[0].altitudeDatum).toBe(Platform.OS === "ios" ? "msl" : "ellipsoid");
});

test.each([{ android: { accuracy: "coarse" } }, { ios: { accuracy: "reduced" } }])(
  "%j is an approximate permission",
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
    expect(await deviceLocation.getPermission()).toBe("approximate");
  }
);

test("tracking continues while the balloon stands still", async () => {
  await deviceLocation.startTracking("flight");
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});
