import type { Supply } from "@/domain/consumables/supplies";
import type { SupplyUnit } from "@/domain/consumables/supplyUnits";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import { useFormatter } from "./useFormatter";

/** Returns a function that gives the unit in which the pilot reads and logs a supply. */
export function useSupplyUnit(): (supply: Supply) => SupplyUnit {
  const { mass, volume } = useFormatter().units;
  const fuelUnit = useSupplyEntryStore((state) => state.fuelUnit);
  return ({ kind }) => ({ ballast: mass, fuel: fuelUnit ?? mass, gas: volume })[kind];
}
