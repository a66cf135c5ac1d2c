import sample from "@/__tests__/fixtures/formats/v1/deviceStores.json";
import { createMemoryStorage } from "@/dev/createMemoryServices";
import { loadPersistedStores } from "@/store/persistence";
import { useReserveAlertStore } from "@/store/recording/useReserveAlertStore";
import { useTrackingStore } from "@/store/trackingReasons";
import { useMapViewStore } from "@/store/useMapViewStore";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";

test.each([
  ["store/mapView", useMapViewStore],
  ["store/reserveAlert", useReserveAlertStore],
  ["store/supplyEntry", useSupplyEntryStore],
  ["store/tracking", useTrackingStore],
])("version 1 of %s opens whole", async (key, store) => {
  await loadPersistedStores(createMemoryStorage(new Map([[key, JSON.stringify(sample[key])]])));
  expect(store.getState()).toMatchObject(sample[key].state);
});
