require("react-native-gesture-handler/jestSetup");

// Only native modules are replaced here. The app's own adapters run as they do on a phone.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  getGenericPassword: jest.fn(() => Promise.resolve(false)),
  resetGenericPassword: jest.fn(() => Promise.resolve(true)),
  setGenericPassword: jest.fn(() => Promise.resolve(true)),
}));

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const monotonicClock = { getMillis: () => Math.round(performance.now()) };
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === "MonotonicClock" ? monotonicClock : expo.requireNativeModule(name),
  };
});

jest.mock("react-native-maps", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    Circle: View,
    default: View,
    Marker: View,
    Polygon: View,
    Polyline: View,
    UrlTile: View,
  };
});

// expo-router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureFirstChildLayout: () => ({ height: 900, width: 400, x: 0, y: 0 }),
  measureItemLayout: () => ({ height: 100, width: 400, x: 0, y: 0 }),
  measureParentSize: () => ({ height: 900, width: 400, x: 0, y: 0 }),
}));

// When it finds Node's `Buffer` at load time, @exodus/bytes takes Expo's UTF-8-only `TextDecoder`
// for a complete one. A phone has no `Buffer`.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = nodeBuffer;
