import AsyncStorage from "@react-native-async-storage/async-storage";
import { unavailableBilling } from "@/services/billing";
import type { AppLifecycle, Services } from "@/services/services";
import type { KeyValueStorage, TokenStore } from "@/services/storage";
import { leafletMap } from "./map/leafletMap";
import { getSimulatedMonotonicMillis, getSimulatedTime, useSimulatorStore } from "./simulator";
import { createRecordedAlerts } from "./standIns/alerts";
import { fakeBilling } from "./standIns/billing";
import { browserFiles } from "./standIns/browserFiles";
import {
  browserPickers,
  recordedClipboard,
  recordedLinks,
  recordedSharing,
} from "./standIns/exchange";
import { simulatedLocation } from "./standIns/location";
import { browserNetwork } from "./standIns/network";
import { simulatedScanner } from "./standIns/scanner";

const lifecycle: AppLifecycle = {
  isForeground: () => useSimulatorStore.getState().isForeground,
  keepScreenAwake: () => () => undefined,
  // On a phone, the user leaves the app to change a permission or a subscription, and then returns.
  subscribe: (listener) =>
    useSimulatorStore.subscribe((state, previous) => {
      const keys = ["isForeground", "permission", "subscription"] as const;
      if (keys.some((key) => state[key] !== previous[key])) {
        listener(state.isForeground);
      }
    }),
};

const storage: KeyValueStorage = {
  getAllKeys: AsyncStorage.getAllKeys,
  getItem: AsyncStorage.getItem,
  removeItem: AsyncStorage.removeItem,
  setItem: (key, value) =>
    useSimulatorStore.getState().isDiskFull
      ? Promise.reject(new Error(`No space left on device while writing key "${key}".`))
      : AsyncStorage.setItem(key, value),
};

const tokenStore: TokenStore = {
  deleteToken: () => AsyncStorage.removeItem("token"),
  getToken: () => AsyncStorage.getItem("token"),
  setToken: (token) => AsyncStorage.setItem("token", token),
};

export function createDevelopmentServices(): Services {
  return {
    alerts: createRecordedAlerts(),
    billing: useSimulatorStore.getState().hasBilling ? fakeBilling : unavailableBilling,
    clipboard: recordedClipboard,
    clock: { getMonotonicMillis: getSimulatedMonotonicMillis, getTime: getSimulatedTime },
    createId: () => crypto.randomUUID(),
    files: browserFiles,
    lifecycle,
    links: recordedLinks,
    location: simulatedLocation,
    map: useSimulatorStore.getState().hasMapKey ? leafletMap : null,
    network: browserNetwork,
    pickers: browserPickers,
    scanner: simulatedScanner,
    sharing: recordedSharing,
    storage,
    tokenStore,
  };
}
