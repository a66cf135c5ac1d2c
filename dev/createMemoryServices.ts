import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { Services } from "@/services/services";
import type { KeyValueStorage, TokenStore } from "@/services/storage";
import { createMemoryFiles } from "./standIns/memoryFiles";

const ignoreCall = (): Promise<void> => Promise.resolve();
const ignoreListener = (): (() => void) => () => undefined;
const returnNull = (): Promise<null> => Promise.resolve(null);
const rejectOffline = (): Promise<never> =>
  Promise.reject(new TypeError("The memory services have no network."));

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    removeItem: (key) => {
      values.delete(key);
      return Promise.resolve();
    },
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
  };
}

function createMemoryTokenStore(): TokenStore {
  const storage = createMemoryStorage();
  return {
    deleteToken: () => storage.removeItem("token"),
    getToken: () => storage.getItem("token"),
    setToken: (token) => storage.setItem("token", token),
  };
}

/** Services for Node: an offline phone with empty storage, for unit tests and benchmarks. */
export function createMemoryServices(overrides: Partial<Services> = {}): Services {
  let isTracking = false;
  return {
    alerts: {
      cancelNotification: ignoreCall,
      playAlertSound: ignoreCall,
      playHaptic: () => undefined,
      requestNotificationPermission: () => Promise.resolve(true),
      showNotification: ignoreCall,
      subscribeToNotificationTaps: ignoreListener,
    },
    billing: {
      entitlement: rejectOffline,
      getPlans: rejectOffline,
      purchase: rejectOffline,
      restore: rejectOffline,
    },
    clipboard: { getText: () => Promise.resolve(""), setText: ignoreCall },
    clock: { getMonotonicMillis: () => 0, getTime: () => Date.UTC(2026, 5, 14, 5) },
    createId: () => randomUUID(),
    // Jest and the benchmark bundler turn an imported asset into its path.
    files: createMemoryFiles({
      readAsset: async (assetPath) => new Uint8Array(await readFile(String(assetPath))),
    }),
    lifecycle: {
      isForeground: () => true,
      keepScreenAwake: ignoreListener,
      subscribe: ignoreListener,
    },
    links: { openAppSettings: ignoreCall, openDirections: ignoreCall },
    location: {
      getPermission: () => Promise.resolve("granted"),
      isTracking: () => Promise.resolve(isTracking),
      requestPermission: () => Promise.resolve("granted"),
      startTracking: () => {
        isTracking = true;
        return Promise.resolve();
      },
      stopTracking: () => {
        isTracking = false;
        return Promise.resolve();
      },
      watchPosition: () => Promise.resolve(ignoreListener()),
    },
    map: null,
    network: {
      createSocket: () => {
        throw new TypeError("The memory services have no network.");
      },
      fetch: rejectOffline,
      isConnected: () => Promise.resolve(false),
      serverUrl: "http://localhost",
      subscribe: ignoreListener,
      uploadFile: rejectOffline,
    },
    pickers: { pickDocument: returnNull, pickImage: returnNull },
    scanner: {
      hasPermission: () => Promise.resolve(false),
      requestPermission: () => Promise.resolve(false),
      ScannerView: () => null,
    },
    sharing: { shareFile: ignoreCall, sharePdf: ignoreCall, shareText: ignoreCall },
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    ...overrides,
  };
}
