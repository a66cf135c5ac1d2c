import type { FuelUnit } from "@/domain/consumables/supplyUnits";
import type { DisplayUnits } from "@/domain/units/units";

export type TankUnit = Exclude<FuelUnit, "%">;

/** Returns the unit of tank sizes and fuel use for a pilot who reads fuel in `fuelUnit`. */
export function getTankUnit(fuelUnit: FuelUnit | null, { mass }: DisplayUnits): TankUnit {
  return fuelUnit === null || fuelUnit === "%" ? mass : fuelUnit;
}
