import type { Supply } from "@/domain/consumables/supplies";
import { getSupplyUnit, type SupplyUnit } from "@/domain/consumables/supplyUnits";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import { useFormatter } from "./useFormatter";

/** Returns a function that gives the unit in which the pilot reads and logs a supply. */
export function useSupplyUnit(): (supply: Supply) => SupplyUnit {
  const { units } = useFormatter();
  const fuelUnit = useSupplyEntryStore((state) => state.fuelUnit);
  return (supply) => getSupplyUnit(supply, units, fuelUnit);
}
