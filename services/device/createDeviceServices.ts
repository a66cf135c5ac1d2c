import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { unavailableBilling } from "@/services/billing";
import type { Services } from "@/services/services";
import { createDeviceAlerts } from "./alerts";
import { deviceClock } from "./clock";
import { deviceClipboard, deviceLinks, devicePickers, deviceSharing } from "./exchange";
import { deviceFiles } from "./files";
import { deviceLifecycle } from "./lifecycle";
import { deviceLocation } from "./location";
import { getDeviceMap } from "./map";
import { createDeviceNetwork } from "./network";
import { deviceScanner } from "./scanner";
import { keychainTokenStore } from "./tokenStore";

/** The `extra` field of app.config.ts. */
interface BuildSettings {
  hasAndroidMapKey: boolean;
  serverUrl: string;
}

export function createDeviceServices(): Services {
  const { hasAndroidMapKey, serverUrl } = (Constants.expoConfig?.extra ?? {}) as BuildSettings;
  return {
    alerts: createDeviceAlerts(),
    billing: unavailableBilling,
    clipboard: deviceClipboard,
    clock: deviceClock,
    createId: randomUUID,
    files: deviceFiles,
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    location: deviceLocation,
    map: getDeviceMap(hasAndroidMapKey),
    network: createDeviceNetwork(serverUrl),
    pickers: devicePickers,
    scanner: deviceScanner,
    sharing: deviceSharing,
    storage: AsyncStorage,
    tokenStore: keychainTokenStore,
  };
}
