import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { FieldRow } from "@/components/forms/FieldRow";
import { NumberField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { getFuelUnitSizeKg } from "@/domain/consumables/supplyUnits";
import { parseDecimal } from "@/domain/units/parseDecimal";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { balloonText } from "@/i18n/balloons";
import { formatInputNumber } from "@/i18n/formatter";
import type { ProfileFormValues, TankUnit } from "./profileFormValues";

const MAX_TANK_COUNT = 12;
const text = balloonText.form;

function convertCapacityText(capacity: string, fromUnit: TankUnit, toUnit: TankUnit): string {
  const parsed = parseDecimal(capacity);
  return parsed.kind === "number"
    ? formatInputNumber((parsed.value * getFuelUnitSizeKg(fromUnit)) / getFuelUnitSizeKg(toUnit))
    : capacity;
}

export function FuelFields(): ReactNode {
  const { createId } = useServices();
  const format = useFormatter();
  const { setFieldValue, setValues, values } = useFormikContext<ProfileFormValues>();
  const { tanks, tankUnit } = values;
  const unitChoices: TankUnit[] = format.units.mass === "kg" ? ["kg", "L"] : ["lb", "gal"];

  function changeTankUnit(unit: TankUnit): void {
    const convertedTanks = tanks.map(({ capacity, id }) => ({
      capacity: convertCapacityText(capacity, tankUnit, unit),
      id,
    }));
    setValues({ ...values, tanks: convertedTanks, tankUnit: unit });
  }

  function addTank(): void {
    setFieldValue("tanks", [...tanks, { capacity: tanks.at(-1)?.capacity ?? "", id: createId() }]);
  }

  function removeTank(id: string): void {
    setFieldValue(
      "tanks",
      tanks.filter((tank) => tank.id !== id)
    );
  }

  return (
    <Section title={text.fuel}>
      <SegmentedControl
        label={text.tankUnit}
        onChange={changeTankUnit}
        options={unitChoices.map((unit) => ({ label: text.tankUnits[unit], value: unit }))}
        value={tankUnit}
      />
      {tanks.map((tank, index) => (
        <FieldRow
          key={tank.id}
          removal={
            tanks.length > 1
              ? { label: text.removeTank(index + 1), onPress: () => removeTank(tank.id) }
              : undefined
          }
        >
          <NumberField
            hint={index === 0 ? text.tankHint : undefined}
            label={text.tank(index + 1)}
            name={`tanks.${index}.capacity`}
            unit={tankUnit}
          />
        </FieldRow>
      ))}
      {tanks.length < MAX_TANK_COUNT ? (
        <Button icon="plus" label={text.addTank} onPress={addTank} variant="tonal" />
      ) : null}
      <NumberField
        hint={text.burnRateHint(format.mass(25).value, format.mass(35).text)}
        label={text.burnRate}
        name="burnRate"
        unit={`${format.units.mass}/h`}
      />
    </Section>
  );
}
