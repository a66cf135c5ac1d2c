import { convertToBaseUnit, type DisplayUnits } from "@/domain/units/units";
import type { Supply } from "./supplies";

export type FuelUnit = "kg" | "lb" | "L" | "gal" | "%";
export type SupplyUnit = FuelUnit | "m³" | "ft³";
export type SupplyCapacity = Pick<Supply, "capacity">;

const PROPANE_KG_PER_LITER = 0.503;
const LITERS_PER_US_GALLON = 3.785_411_784;

const FUEL_UNIT_SIZES_KG = {
  gal: PROPANE_KG_PER_LITER * LITERS_PER_US_GALLON,
  kg: 1,
  L: PROPANE_KG_PER_LITER,
  lb: convertToBaseUnit(1, "lb"),
};

export function getFuelUnitSizeKg(unit: Exclude<FuelUnit, "%">): number {
  return FUEL_UNIT_SIZES_KG[unit];
}

/** Returns the unit in which the pilot reads and logs `supply`. A null `fuelUnit` follows `units`. */
export function getSupplyUnit(
  { kind }: Supply,
  { mass, volume }: DisplayUnits,
  fuelUnit: FuelUnit | null
): SupplyUnit {
  return { ballast: mass, fuel: fuelUnit ?? mass, gas: volume }[kind];
}

/** Returns the size of `unit` in the supply's base unit. A percentage is of its capacity. */
function getUnitSize(unit: SupplyUnit, supply: SupplyCapacity): number {
  if (unit === "%") {
    return supply.capacity / 100;
  }
  return unit === "m³" || unit === "ft³" ? convertToBaseUnit(1, unit) : getFuelUnitSizeKg(unit);
}

export function convertToSupplyAmount(
  value: number,
  unit: SupplyUnit,
  supply: SupplyCapacity
): number {
  return value * getUnitSize(unit, supply);
}

export function convertFromSupplyAmount(
  amount: number,
  unit: SupplyUnit,
  supply: SupplyCapacity
): number {
  const unitSize = getUnitSize(unit, supply);
  return unitSize > 0 ? amount / unitSize : 0;
}

/** Rounds `value`, in the pilot's unit, as it is displayed: to tenths below 20, else to integers. */
export function roundSupplyValue(value: number): number {
  const tenths = Math.round(value * 10);
  return tenths >= 200 ? Math.round(tenths / 10) : tenths / 10;
}

/** Converts a typed `value`. The displayed remainder means all of it, though it can be rounded up. */
export function convertTypedAmount(value: number, unit: SupplyUnit, supply: Supply): number {
  return value === roundSupplyValue(convertFromSupplyAmount(supply.remaining, unit, supply))
    ? Math.min(supply.remaining, convertToSupplyAmount(value, unit, supply))
    : convertToSupplyAmount(value, unit, supply);
}
