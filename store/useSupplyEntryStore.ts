import type { SupplyEntry } from "@/domain/consumables/supplies";
import type { FuelUnit } from "@/domain/consumables/supplyUnits";
import { createPersistedStore } from "./persistence";

/** How the pilot last logged fuel, so that the next entry takes two taps. */
interface SupplyEntryState {
  /** Null follows the mass unit of the preferences. */
  fuelUnit: FuelUnit | null;
  mode: SupplyEntry["mode"];
}

export const useSupplyEntryStore = createPersistedStore<SupplyEntryState>(
  { name: "supplyEntry", version: 1 },
  () => ({ fuelUnit: null, mode: "used" })
);
