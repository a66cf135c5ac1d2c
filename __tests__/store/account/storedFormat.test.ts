import storedValues from "@/__tests__/fixtures/formats/v1/account-stores.json";
import { createMemoryStorage } from "@/dev/createMemoryServices";
import { useHomeGroupStore } from "@/store/account/useHomeGroupStore";
import { useSessionStore } from "@/store/account/useSessionStore";
import { useSharedCopyStore } from "@/store/account/useSharedCopyStore";
import { useWriteQueueStore } from "@/store/account/writeQueue";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { useOutboxStore } from "@/store/chase/useOutboxStore";
import { loadPersistedStores } from "@/store/persistence";
import { useEntitlementStore } from "@/store/useEntitlementStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";

test.each([
  ["store/preferences", usePreferencesStore],
  ["store/entitlement", useEntitlementStore],
  ["store/session", useSessionStore],
  ["store/writeQueue", useWriteQueueStore],
  ["store/chase", useChaseStore],
  ["store/liveOutbox", useOutboxStore],
  ["store/sharedCopies", useSharedCopyStore],
  ["store/homeGroup", useHomeGroupStore],
])("version 1 of %s opens whole", async (key, store) => {
  await loadPersistedStores(
    createMemoryStorage(new Map([[key, JSON.stringify(storedValues[key])]]))
  );
  expect(store.getState()).toEqual(storedValues[key].state);
});
