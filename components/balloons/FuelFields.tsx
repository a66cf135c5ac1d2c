import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { FieldRow } from "@/components/forms/FieldRow";
import { NumberField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { getFuelUnitSizeKg } from "@/domain/consumables/supplyUnits";
import { useServices } from "@/hooks/useServices";
import { balloonText } from "@/i18n/balloons";
import { formatNumber } from "@/i18n/formatter";
import { supplyText } from "@/i18n/supplies";
import type { ProfileFormValues } from "./profileFormValues";
import { changeTankUnit } from "./profileUnits";

const MAX_TANK_COUNT = 12;
const text = balloonText.form;

const SPORT_BURN_RANGE_KG = [25, 35];
const UNIT_OPTIONS = (["kg", "lb", "L", "gal"] as const).map((value) => ({
  label: supplyText.entry.units[value],
  value,
}));

export function FuelFields(): ReactNode {
  const { createId } = useServices();

  const { setFieldValue, setValues, values } = useFormikContext<ProfileFormValues>();
  const { tanks, tankUnit } = values;
  const [lowBurn, highBurn] = SPORT_BURN_RANGE_KG.map((massKg) =>
    formatNumber(massKg / getFuelUnitSizeKg(tankUnit))
  );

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
        onChange={(unit) => setValues(changeTankUnit(values, unit))}
        options={UNIT_OPTIONS}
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
        hint={text.burnRateHint(lowBurn, `${highBurn} ${tankUnit}`)}
        label={text.burnRate}
        name="burnRate"
        unit={`${tankUnit}/h`}
      />
    </Section>
  );
}
