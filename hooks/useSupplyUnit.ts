import { useDeferredValue } from "react";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { getSupplies, type Supply } from "@/domain/consumables/supplies";
import { getSupplyUnit, type SupplyUnit } from "@/domain/consumables/supplyUnits";
import { getUsedKg } from "@/domain/consumables/supplyUsage";
import type { Flight } from "@/domain/recording/flight";
import { formatSupplyAmount } from "@/i18n/supplies";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import { useFormatter } from "./useFormatter";

/** Returns a function that gives the unit in which the pilot reads and logs a supply. */
export function useSupplyUnit(): (supply: Supply) => SupplyUnit {
  const { units } = useFormatter();
  const fuelUnit = useDeferredValue(useSupplyEntryStore((state) => state.fuelUnit));
  return (supply) => getSupplyUnit(supply, units, fuelUnit);
}

/** Returns the fuel or ballast used since the take-off, or null when none was logged. */
export function useUsedAmountText(flight: Flight, profile: BalloonProfile): string | null {
  const format = useFormatter();
  const [supply] = getSupplies(profile, []);
  const unit = useSupplyUnit()(supply);
  const usedKg = getUsedKg(flight);
  if (usedKg === null) {
    return null;
  }
  // A percentage is of one tank, so it cannot express a total.
  return (unit === "%" ? format.mass(usedKg) : formatSupplyAmount(usedKg, unit, supply)).text;
}
