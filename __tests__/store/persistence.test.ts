import { createMemoryStorage } from "@/dev/createMemoryServices";
import {
  createPersistedStore,
  flushPersistedStores,
  loadPersistedStores,
  useStorageStatusStore,
} from "@/store/persistence";

const KEY = "store/counter";
const STORED_VALUE = '{"state":{"count":7},"version":1}';
const createCounterStore = () =>
  createPersistedStore({ name: "counter", version: 1 }, () => ({ count: 0 }));
const useCounterStore = createCounterStore();

test("a store that exists before the load gets its stored state", async () => {
  await loadPersistedStores(createMemoryStorage(new Map([[KEY, STORED_VALUE]])));
  expect(useCounterStore.getState().count).toBe(7);
});

test("a store that is created after the load starts with its stored state", async () => {
  await loadPersistedStores(createMemoryStorage(new Map([[KEY, STORED_VALUE]])));
  expect(createCounterStore().getState().count).toBe(7);
});

test("a failed read never leads to a write", async () => {
  const values = new Map([[KEY, STORED_VALUE]]);
  const storage = {
    ...createMemoryStorage(values),
    getItem: () => Promise.reject(new Error("I/O error")),
  };
  await expect(loadPersistedStores(storage)).rejects.toThrow("I/O error");
  useCounterStore.setState({ count: 1 });
  await flushPersistedStores();
  expect(values.get(KEY)).toBe(STORED_VALUE);
});

test("a truncated value is read from its mirror", async () => {
  const values = new Map();
  await loadPersistedStores(createMemoryStorage(values));
  useCounterStore.setState({ count: 7 });
  await flushPersistedStores();
  values.set(KEY, STORED_VALUE.slice(0, 12));
  await loadPersistedStores(createMemoryStorage(values));
  expect(useCounterStore.getState().count).toBe(7);
});

test("a truncated value without a mirror is kept and reported", async () => {
  const truncatedValue = STORED_VALUE.slice(0, 12);
  const values = new Map([[KEY, truncatedValue]]);
  await loadPersistedStores(createMemoryStorage(values));
  useCounterStore.setState({ count: 1 });
  await flushPersistedStores();
  expect([...values.values()]).toContain(truncatedValue);
  expect(useStorageStatusStore.getState().hasUnreadableData).toBe(true);
});

test("a write that failed on a full disk is reported and then retried", async () => {
  const values = new Map();
  const storage = createMemoryStorage(values);
  await loadPersistedStores(storage);
  const setItem = jest.spyOn(storage, "setItem").mockRejectedValue(new Error("No space left"));
  useCounterStore.setState({ count: 7 });
  await flushPersistedStores();
  expect(useStorageStatusStore.getState().hasFailedWrite).toBe(true);
  setItem.mockRestore();
  await flushPersistedStores();
  expect(values.get(KEY)).toBe(STORED_VALUE);
});
