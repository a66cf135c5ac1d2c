import { useFormikContext } from "formik";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NumberField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { Space, TouchTarget } from "@/constants/Layout";
import { windEntryText } from "@/i18n/windEntry";
import { MAX_FORM_ROWS, type RowValues, type SoundingValues } from "./soundingValues";

const text = windEntryText.sounding;
const FIELD_NAMES = ["height", "direction", "speed"] as const;

interface LevelProps {
  conventions: SoundingValues["conventions"];
  index: number;
  isRemovable: boolean;
  onRemove: (index: number) => void;
}

function Level({ conventions, index, isRemovable, onRemove }: LevelProps): ReactNode {
  const headers = text.getHeaders(conventions);
  return (
    <Row gap="sm" style={styles.row}>
      {FIELD_NAMES.map((name) => (
        <Fill key={name}>
          <NumberField
            isLabelHidden
            isSigned={name === "height" && conventions.altitudeReference === "msl"}
            label={`${headers[name].label} ${index + 1}, ${headers[name].unit}`}
            name={`rows[${index}].${name}`}
          />
        </Fill>
      ))}
      <View style={styles.action}>
        <IconButton
          color="secondaryText"
          icon="close"
          isDisabled={!isRemovable}
          label={text.removeRow(index + 1)}
          onPress={() => onRemove(index)}
        />
      </View>
    </Row>
  );
}

const LevelRow = memo(Level);

export function SoundingRows(): ReactNode {
  const { setTouched, setValues, values } = useFormikContext<SoundingValues>();
  const { conventions, rows } = values;
  const headers = text.getHeaders(conventions);

  // It does not depend on `rows`, so that a keystroke leaves the other rows as they are.
  function updateRows(update: (previous: RowValues[]) => RowValues[]): void {
    setTouched({}, false);
    setValues((previous) => ({ ...previous, rows: update(previous.rows) }));
  }

  function addRow(): void {
    const key = Math.max(...rows.map((row) => row.key)) + 1;
    updateRows((previous) => [...previous, { direction: "", height: "", key, speed: "" }]);
  }

  function removeRow(index: number): void {
    updateRows((previous) => previous.filter((_, rowIndex) => rowIndex !== index));
  }

  return (
    <Column gap="sm">
      <Row aria-hidden gap="sm" style={styles.header}>
        {FIELD_NAMES.map((name) => (
          <Fill key={name}>
            <AppText variant="captionStrong">{headers[name].label}</AppText>
            <AppText color="secondaryText" variant="caption">
              {headers[name].unit}
            </AppText>
          </Fill>
        ))}
        <View style={styles.action} />
      </Row>
      {rows.map((row, index) => (
        <LevelRow
          conventions={conventions}
          index={index}
          isRemovable={rows.length > 1}
          key={row.key}
          onRemove={removeRow}
        />
      ))}
      <Button
        icon="plus"
        isDisabled={rows.length >= MAX_FORM_ROWS}
        label={text.addRow}
        onPress={addRow}
        variant="text"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: -Space.sm, width: TouchTarget.standard },
  header: { alignItems: "flex-end" },
  row: { alignItems: "flex-start" },
});
