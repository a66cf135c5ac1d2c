import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { FuelUnitControl } from "@/components/fly/supplies/FuelUnitControl";
import { FieldRow } from "@/components/forms/FieldRow";
import { NumberField } from "@/components/forms/TextField";
import { Section } from "@/components/ui/Section";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { FuelUnit } from "@/domain/consumables/supplyUnits";
import { getConsumableCapacityKg } from "@/domain/planning/loadSheet";
import { useFormatter } from "@/hooks/useFormatter";
import { loadText } from "@/i18n/plan";
import { formatSupplyAmount } from "@/i18n/supplies";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import { changeConsumableUnit, type LoadFormValues } from "./loadForm";

/** Fuel or ballast, and equipment. The fuel unit is shared with the Fly tab. */
export function CargoFields({ profile }: { profile: BalloonProfile }): ReactNode {
  const format = useFormatter();
  const { setValues, values } = useFormikContext<LoadFormValues>();
  const unit = values.consumableUnit;
  const isGas = profile.type === "gas";
  const capacityKg = getConsumableCapacityKg(profile);
  const fullAmount =
    unit === "%" || unit === format.units.mass
      ? format.mass(capacityKg)
      : formatSupplyAmount(capacityKg, unit, { capacity: capacityKg });

  function selectFuelUnit(fuelUnit: FuelUnit): void {
    setValues(changeConsumableUnit(values, fuelUnit, profile));
    useSupplyEntryStore.setState({ fuelUnit });
  }

  return (
    <>
      <FieldRow>
        <NumberField
          hint={loadText.fullHint(fullAmount.text)}
          label={isGas ? loadText.ballast : loadText.fuel}
          name="consumable"
          placeholder={loadText.full}
          unit={unit}
        />
        <NumberField label={loadText.equipment} name="equipment" unit={format.units.mass} />
      </FieldRow>
      {isGas ? null : (
        <Section title={loadText.fuelUnit}>
          <FuelUnitControl onChange={selectFuelUnit} unit={unit} />
        </Section>
      )}
    </>
  );
}
