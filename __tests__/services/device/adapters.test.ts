import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { setGenericPassword } from "react-native-keychain";
import { deviceSharing } from "@/services/device/exchange";
import { getDeviceMap } from "@/services/device/map";
import { createDeviceNetwork } from "@/services/device/network";
import { keychainTokenStore } from "@/services/device/tokenStore";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("only Android needs a key to show the map", () => {
  expect(getDeviceMap(false) === null).toBe(Platform.OS === "android");
});

test("the token stays readable while the screen is locked", async () => {
  await keychainTokenStore.setToken("token");
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    "AccessibleAfterFirstUnlockThisDeviceOnly"
  );
});

test("a socket carries the token in its handshake header", () => {
  globalThis.WebSocket = jest.fn();
  createDeviceNetwork("https://example.com").createSocket("wss://example.com/live", "token");
  expect(WebSocket).toHaveBeenCalledWith("wss://example.com/live", null, {
    headers: { Authorization: "Bearer token" },
  });
});

test("a shared file's name cannot leave the cache directory", async () => {
  await deviceSharing.shareFile({
    content: "<gpx/>",
    mimeType: "application/gpx+xml",
    name: "../a/b.gpx",
  });
  expect(shareAsync.mock.lastCall[0]).toBe("file:///mock/cache/.._a_b.gpx");
});
