import { convertFromBaseUnit, type Unit } from "@/domain/units/units";
import { formatInputNumber } from "@/i18n/formatter";
import type { NumberRules } from "./numberSchema";

/** Returns the rules of a field that is typed in `unit`, from limits in the base unit. */
export function getQuantityRules(unit: Unit, min: number, max: number): NumberRules {
  return { max: convertFromBaseUnit(max, unit), min: convertFromBaseUnit(min, unit), unit };
}

/** Returns a value in the base unit as the text of a field that is typed in `unit`. */
export function formatQuantityInput(
  baseValue: number | null,
  unit: Unit,
  fractionDigits: 0 | 1 | 2 = 1
): string {
  return baseValue === null
    ? ""
    : formatInputNumber(convertFromBaseUnit(baseValue, unit), fractionDigits);
}
