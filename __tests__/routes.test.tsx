import { readdirSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { ServicesContext } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { queryClient } from "@/store/queryClient";

jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: {
    expoConfig: {
      extra: { hasAndroidMapKey: true, serverUrl: "http://localhost" },
      scheme: "driftline",
    },
  },
}));
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: () => Promise.resolve({ isConnected: false }),
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: () => Promise.resolve({ granted: true }),
  hasStartedLocationUpdatesAsync: () => Promise.resolve(false),
  watchPositionAsync: () => Promise.resolve({ remove: jest.fn() }),
}));
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: () => Promise.resolve({ granted: true }) },
  CameraView: () => null,
}));

const ROUTES = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+not-found/.test(file))
  .map(
    (file) =>
      `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, "").replace(/\[\w+\]/g, "unknown")}`
  );

beforeAll(async () => {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  await AsyncStorage.multiSet([
    ["store/preferences", JSON.stringify({ state: { hasCompletedOnboarding: true }, version: 1 })],
    [
      "store/entitlement",
      JSON.stringify({ state: { accountPremiumUntil: Date.UTC(2100, 0) }, version: 1 }),
    ],
  ]);
});

afterEach(() => queryClient.clear());

test.each(ROUTES)(
  "%s renders with the phone entry's services",
  async (route) => {
    const services = createDeviceServices();
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    );
    renderRouter("./app", { initialUrl: route, wrapper });
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.queryByText(commonText.crash.title)).toBeNull();
    expect(screen.queryByText(commonText.notFound.title)).toBeNull();
    expect(screen.getAllByRole("button").length).toBeGreaterThan(0);
  },
  // The first route compiles the whole app.
  600_000
);
