import { convertToBaseUnit } from "@/domain/units/units";
import type { Supply } from "./supplies";

export type FuelUnit = "kg" | "lb" | "L" | "gal" | "%";
export type SupplyUnit = FuelUnit | "m³" | "ft³";

const PROPANE_KG_PER_LITER = 0.503;
const LITERS_PER_US_GALLON = 3.785_411_784;

/** Returns the size of `unit` in the supply's base unit. A percentage is of its capacity. */
function getUnitSize(unit: SupplyUnit, { capacity }: Pick<Supply, "capacity">): number {
  switch (unit) {
    case "L":
      return PROPANE_KG_PER_LITER;
    case "gal":
      return PROPANE_KG_PER_LITER * LITERS_PER_US_GALLON;
    case "%":
      return capacity / 100;
    default:
      return convertToBaseUnit(1, unit);
  }
}

export function convertToSupplyAmount(value: number, unit: SupplyUnit, supply: Supply): number {
  return value * getUnitSize(unit, supply);
}

export function convertFromSupplyAmount(amount: number, unit: SupplyUnit, supply: Supply): number {
  const unitSize = getUnitSize(unit, supply);
  return unitSize > 0 ? amount / unitSize : 0;
}
