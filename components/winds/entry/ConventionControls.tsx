import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column, Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import type { WindConventions } from "@/domain/wind/conventions";
import { windEntryText } from "@/i18n/windEntry";
import { SENSE_OPTIONS } from "../SenseControl";

const text = windEntryText.conventions;

export type ConventionKey = keyof WindConventions;

const OPTIONS: {
  [Key in ConventionKey]: readonly { label: string; value: WindConventions[Key] }[];
} = {
  altitudeReference: [
    { label: text.agl, value: "agl" },
    { label: text.msl, value: "msl" },
  ],
  altitudeUnit: (["m", "ft"] as const).map((value) => ({ label: value, value })),
  directionSense: SENSE_OPTIONS,
  north: [
    { label: text.true, value: "true" },
    { label: text.magnetic, value: "magnetic" },
  ],
  speedUnit: (["kt", "km/h", "mph", "m/s"] as const).map((value) => ({ label: value, value })),
};

export const ALL_CONVENTIONS: readonly ConventionKey[] = [
  "altitudeUnit",
  "altitudeReference",
  "directionSense",
  "north",
  "speedUnit",
];

interface ConventionControlsProps {
  declinationDeg: number;
  keys?: readonly ConventionKey[];
  onChange: (changes: Partial<WindConventions>) => void;
  /** A missing value has no selected option. */
  values: Partial<WindConventions>;
}

/** Makes the units, the height reference and the meaning of directions explicit. */
export function ConventionControls({
  declinationDeg,
  keys = ALL_CONVENTIONS,
  onChange,
  values,
}: ConventionControlsProps): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        {keys.map((key) => (
          <View key={key} style={[styles.control, key === "speedUnit" && styles.wide]}>
            <AppText aria-hidden color="secondaryText" variant="captionStrong">
              {text.labels[key]}
            </AppText>
            <SegmentedControl<string>
              label={text.labels[key]}
              onChange={(value) => onChange({ [key]: value })}
              options={OPTIONS[key]}
              value={values[key] ?? null}
            />
          </View>
        ))}
      </Row>
      {keys.includes("north") && values.north === "magnetic" ? (
        <AppText color="secondaryText" variant="caption">
          {text.declination(declinationDeg)}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, gap: Space.xs, maxWidth: "100%", minWidth: "45%" },
  wide: { minWidth: "100%" },
});
