import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { FieldRow } from "@/components/forms/FieldRow";
import { NumberField, TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { useFormatter } from "@/hooks/useFormatter";
import { loadText } from "@/i18n/plan";
import type { LoadFormValues } from "./loadForm";

const MAX_OCCUPANT_COUNT = 40;
const MAX_NAME_LENGTH = 40;

export function OccupantFields(): ReactNode {
  const { units } = useFormatter();
  const { setFieldValue, values } = useFormikContext<LoadFormValues>();
  const { occupants } = values;

  function addOccupant(): void {
    const rowId = Math.max(...occupants.map((occupant) => occupant.rowId)) + 1;
    setFieldValue("occupants", [...occupants, { mass: "", name: "", rowId }]);
  }

  function removeOccupant(rowId: number): void {
    setFieldValue(
      "occupants",
      occupants.filter((occupant) => occupant.rowId !== rowId)
    );
  }

  const pilotRemoval = occupants.length > 1 ? null : undefined;
  return (
    <Section title={loadText.people}>
      {occupants.map(({ rowId }, index) => (
        <FieldRow
          key={rowId}
          removal={
            index === 0
              ? pilotRemoval
              : { label: loadText.removePerson(index + 1), onPress: () => removeOccupant(rowId) }
          }
        >
          <TextField
            autoCapitalize="words"
            label={loadText.name(index + 1)}
            maxLength={MAX_NAME_LENGTH}
            name={`occupants.${index}.name`}
            placeholder={loadText.namePlaceholder}
          />
          <NumberField
            label={loadText.mass(index + 1)}
            name={`occupants.${index}.mass`}
            unit={units.mass}
          />
        </FieldRow>
      ))}
      {occupants.length < MAX_OCCUPANT_COUNT ? (
        <Button icon="plus" label={loadText.addPerson} onPress={addOccupant} variant="tonal" />
      ) : null}
    </Section>
  );
}
