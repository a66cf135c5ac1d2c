import { formatQuantityInput } from "@/components/forms/quantityRules";
import type { TankUnit } from "@/domain/balloon/tankUnit";
import { getFuelUnitSizeKg } from "@/domain/consumables/supplyUnits";
import { parseDecimal } from "@/domain/units/parseDecimal";
import { convertToBaseUnit } from "@/domain/units/units";
import { formatFuelInput, type ProfileFormValues, type VolumeUnit } from "./profileFormValues";
import { createEnvelopeVolumeSchema } from "./profileSchema";

/** Returns `values` with the same tanks and fuel use in `tankUnit`. Text that is not a number is kept. */
export function changeTankUnit(values: ProfileFormValues, tankUnit: TankUnit): ProfileFormValues {
  const convertText = (text: string): string => {
    const parsed = parseDecimal(text);
    return parsed.kind === "number"
      ? formatFuelInput(parsed.value * getFuelUnitSizeKg(values.tankUnit), tankUnit)
      : text;
  };
  return {
    ...values,
    burnRate: convertText(values.burnRate),
    tanks: values.tanks.map(({ capacity, id }) => ({ capacity: convertText(capacity), id })),
    tankUnit,
  };
}

/**
 * Returns `values` with the same volumes in `volumeUnit`. A figure that is no valid volume in the
 * previous unit is kept, because it was typed for the new one.
 */
export function changeVolumeUnit(
  values: ProfileFormValues,
  volumeUnit: VolumeUnit
): ProfileFormValues {
  const schema = createEnvelopeVolumeSchema(values.volumeUnit);
  const convertText = (text: string): string =>
    schema.isValidSync(text)
      ? formatQuantityInput(convertToBaseUnit(schema.cast(text), values.volumeUnit), volumeUnit, 0)
      : text;
  return {
    ...values,
    envelopeVolume: convertText(values.envelopeVolume),
    gasVolume: convertText(values.gasVolume),
    volumeUnit,
  };
}
