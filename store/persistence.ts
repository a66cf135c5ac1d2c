import { create, type StateCreator, type StoreApi, type UseBoundStore } from "zustand";
import {
  type PersistOptions,
  type PersistStorage,
  persist,
  type StorageValue,
} from "zustand/middleware";
import type { KeyValueStorage } from "@/services/storage";

const KEY_PREFIX = "store/";
/** Each value is written twice, so that damage to one of the two loses nothing. */
const MIRROR_KEY_PREFIX = "mirror/";
const UNREADABLE_KEY_PREFIX = "unreadable/";

interface StorageStatus {
  hasFailedWrite: boolean;
  hasUnreadableData: boolean;
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  hasFailedWrite: false,
  hasUnreadableData: false,
}));

/** Null until the stored values have been read, so that nothing overwrites unread data. */
let loadedStorage: KeyValueStorage | null = null;
const storedValues = new Map<string, StorageValue<unknown>>();
const unwrittenKeys = new Set<string>();
const rehydrators: (() => void)[] = [];
const loadPromises = new WeakMap<KeyValueStorage, Promise<void>>();
let lastWrite = Promise.resolve();

async function writeChangedValues(): Promise<void> {
  let hasFailedWrite = false;
  for (const key of [...unwrittenKeys]) {
    unwrittenKeys.delete(key);
    try {
      const text = JSON.stringify(storedValues.get(key));
      await loadedStorage?.setItem(key, text);
      await loadedStorage?.setItem(MIRROR_KEY_PREFIX + key, text);
    } catch {
      unwrittenKeys.add(key);
      hasFailedWrite = true;
    }
  }
  useStorageStatusStore.setState({ hasFailedWrite });
}

/** Resolves when every change has been written or has failed. A failed write is retried by the next call. */
export function flushPersistedStores(): Promise<void> {
  lastWrite = lastWrite.then(writeChangedValues);
  return lastWrite;
}

function parseStoredValue(text: string): StorageValue<unknown> | null {
  try {
    const value = JSON.parse(text);
    return value.state && typeof value.state === "object" ? value : null;
  } catch {
    return null;
  }
}

async function readStoredValues(storage: KeyValueStorage): Promise<void> {
  loadedStorage = null;
  storedValues.clear();
  unwrittenKeys.clear();
  useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
  const keys = await storage.getAllKeys();
  for (const key of keys.filter((candidate) => candidate.startsWith(KEY_PREFIX))) {
    const text = (await storage.getItem(key)) ?? "";
    const value =
      parseStoredValue(text) ??
      parseStoredValue((await storage.getItem(MIRROR_KEY_PREFIX + key)) ?? "");
    if (value) {
      storedValues.set(key, value);
    } else {
      // The key count makes the name unique, so an earlier unreadable value is never replaced.
      await storage.setItem(`${UNREADABLE_KEY_PREFIX}${key}/${keys.length}`, text);
      await storage.removeItem(key);
      useStorageStatusStore.setState({ hasUnreadableData: true });
    }
  }
  for (const rehydrate of rehydrators) {
    rehydrate();
  }
  loadedStorage = storage;
}

/**
 * Fills every persisted store from `storage`, once for each storage object.
 * Rejects when the storage cannot be read; the next call then tries again.
 */
export function loadPersistedStores(storage: KeyValueStorage): Promise<void> {
  const loadPromise =
    loadPromises.get(storage) ??
    readStoredValues(storage).catch((error: unknown) => {
      loadPromises.delete(storage);
      throw error;
    });
  loadPromises.set(storage, loadPromise);
  return loadPromise;
}

const persistStorage: PersistStorage<unknown> = {
  getItem: (key) => storedValues.get(key) ?? null,
  removeItem: (key) => storedValues.delete(key),
  setItem: (key, value) => {
    if (loadedStorage) {
      storedValues.set(key, value);
      unwrittenKeys.add(key);
      flushPersistedStores();
    }
  },
};

type StoreOptions<State> = Pick<PersistOptions<State, unknown>, "migrate" | "partialize"> & {
  name: string;
  version: number;
};

/** Creates a Zustand store that is saved on every change. It may be created before or after the load. */
export function createPersistedStore<State>(
  options: StoreOptions<State>,
  initializer: StateCreator<State>
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(initializer, { ...options, name: KEY_PREFIX + options.name, storage: persistStorage })
  );
  rehydrators.push(() => {
    store.setState(store.getInitialState(), true);
    store.persist.rehydrate();
  });
  return store;
}
