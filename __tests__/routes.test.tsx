import { readdirSync, readFileSync } from "node:fs";
import { screen } from "expo-router/testing-library";
import { getGenericPassword } from "react-native-keychain";
import mapManifest from "@/assets/map/manifest.json";
import { addSamplePlan } from "@/dev/commands/plan";
import { commonText } from "@/i18n/common";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { writeSavedPlan } from "@/services/plans/savedPlans";
import { useSessionStore } from "@/store/account/useSessionStore";
import { loadPersistedStores } from "@/store/persistence";
import { queryClient } from "@/store/queryClient";
import { markLanding, saveRecording, startRecording } from "@/store/recording/flightActions";
import { handleTrackedFixes } from "@/store/tracking";
import { useBalloonStore } from "@/store/useBalloonStore";
import { useEntitlementStore } from "@/store/useEntitlementStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { saveObservation } from "@/store/windInputs";
import { ACCOUNT, fetchAccountData } from "./support/accountServer";
import { createFix, createTrack, LAUNCH, LAUNCH_LEGS, START_TIME } from "./support/flightTracks";
import { createRecord } from "./support/planRecords";
import { listRawStrings, renderRoute } from "./support/renderRoute";
import { createObservation } from "./support/winds";

// The preset lacks this package's Android modules.
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelScheduledNotificationAsync: () => Promise.resolve(),
  getLastNotificationResponse: () => null,
  requestPermissionsAsync: () => Promise.resolve({ granted: true }),
  SchedulableTriggerInputTypes: {},
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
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
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: () => Promise.resolve({ isConnected: true }),
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: () => Promise.resolve({ granted: true }),
  hasStartedLocationUpdatesAsync: () => Promise.resolve(false),
  requestForegroundPermissionsAsync: () => Promise.resolve({ granted: true }),
  startLocationUpdatesAsync: () => Promise.resolve(),
  watchPositionAsync: () => Promise.resolve({ remove: jest.fn() }),
}));
jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: () => Promise.resolve({ granted: true }),
    requestCameraPermissionsAsync: () => Promise.resolve({ granted: true }),
  },
  CameraView: () => null,
}));

const ROUTES = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+not-found/.test(file))
  .map(
    (file) =>
      `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, "").replace(/\[\w+\]/g, "unknown")}`
  );
const TRACK = createTrack(LAUNCH_LEGS);

let services;
let consoleError;

/** Renders `route`, and returns its console errors, raw strings and failure screen titles. */
async function listRenderErrors(route) {
  await renderRoute(services, route);
  const failureTitles = [commonText.crash.title, commonText.notFound.title];
  return [
    ...consoleError.mock.calls,
    ...listRawStrings(),
    ...failureTitles.filter((title) => screen.queryByText(title)),
  ];
}

async function recordLaunch() {
  jest.setSystemTime(START_TIME);
  const [profile] = useBalloonStore.getState().profiles;
  await startRecording(services, { launchKg: null, plan: null, profile });
  jest.setSystemTime(TRACK.at(-1).t);
  await handleTrackedFixes(
    services,
    TRACK.map((point) => createFix(point))
  );
}

beforeAll(async () => {
  jest.useFakeTimers({ now: START_TIME });
  consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  globalThis.fetch = fetchAccountData;
  globalThis.WebSocket = jest.fn(() => ({ addEventListener: jest.fn(), close: jest.fn() }));
  services = createDeviceServices();
  // The mocked map draws no tiles. With their extraction marked as finished, one asset is left.
  await services.files.write("maps/bundle/extracted", mapManifest.version);
  jest
    .spyOn(services.files, "readAsset")
    .mockResolvedValue(new Uint8Array(readFileSync("assets/terrain/world-elevation.zip")));
  await loadPersistedStores(services.storage);
  usePreferencesStore.setState({ hasCompletedOnboarding: true });
  useEntitlementStore.setState({ accountPremiumUntil: ACCOUNT.premiumUntil });
  // The first render compiles the whole app.
  await renderRoute(services, "/");
  screen.unmount();
}, 600_000);

afterEach(() => {
  queryClient.clear();
  consoleError.mockClear();
});

// Each block adds to the data of the blocks before it.
describe("without data", () => {
  test.each(ROUTES)("%s renders", async (route) => {
    expect(await listRenderErrors(route)).toEqual([]);
    expect(screen.getAllByText(/\w/)).not.toHaveLength(0);
  });
});

describe("with a plan, a saved flight and an account", () => {
  beforeAll(async () => {
    addSamplePlan(services, {
      launch: { ...LAUNCH, elevationM: 400, name: "North field" },
      launchTime: START_TIME + 3_600_000,
    });
    saveObservation(
      createObservation({ kind: "sounding", observedAt: START_TIME, position: LAUNCH })
    );
    await writeSavedPlan(services.files, "saved", "Sunday flight", createRecord());
    jest.spyOn(services, "createId").mockReturnValueOnce("flight");
    await recordLaunch();
    await markLanding(services);
    await saveRecording(services, { name: "Morning flight", notes: "" });
    getGenericPassword.mockResolvedValue({ password: "token" });
    useSessionStore.setState({ account: ACCOUNT });
  });

  test.each([
    ["/", "Assess landing area"],
    ["/plan", "Before you fly"],
    ["/plan/steps", "Landing wind"],
    ["/plan/load", "Take-off mass"],
    ["/plan/time", "Europe/Berlin"],
    ["/plan/compare", "Your plan"],
    ["/plan/reach", "Farthest"],
    ["/plan/window", "needs a forecast"],
    ["/plan/target?lat=50.03&lon=11.5", "Out of reach"],
    ["/plan/saved", "Sunday flight"],
    ["/plan/saved/saved", "Sunday flight"],
    ["/landing", "Ground not assessed"],
    ["/winds", "Steering"],
    ["/balloons/sample-hot-air", "Add tank"],
    ["/fly", "Blue Heron"],
    ["/logbook", "Morning flight"],
    ["/logbook/flight", "Morning flight"],
    ["/edit-flight?flightId=flight", "Edit flight"],
    ["/account", ACCOUNT.email],
    ["/groups", "Summer meet"],
    ["/groups/group", "Summer meet"],
    ["/groups/group/members", "Test Driver"],
    ["/groups/group/transfer", "Test Driver"],
    ["/groups/group/flights", "Shared flight"],
    ["/groups/group/invite", "ABCD"],
    ["/groups/group/map", "Summer meet"],
    ["/choose-driver", "Test Driver"],
    ["/share-flight?flightId=flight", "Summer meet"],
  ])("%s shows %j", async (route, text) => {
    expect(await listRenderErrors(route)).toEqual([]);
    expect(screen.getAllByText(text, { exact: false })).not.toHaveLength(0);
  });
});

describe("while recording", () => {
  beforeAll(recordLaunch);

  test.each([
    ["/", "Aloft"],
    ["/fly", "Ground speed"],
    ["/landing?source=flight", "Ground not assessed"],
  ])("%s shows %j", async (route, text) => {
    expect(await listRenderErrors(route)).toEqual([]);
    expect(screen.getAllByText(text, { exact: false })).not.toHaveLength(0);
  });
});
