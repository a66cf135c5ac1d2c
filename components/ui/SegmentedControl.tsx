import { type ReactNode, startTransition } from "react";
import { StyleSheet, View } from "react-native";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { useServices } from "@/hooks/useServices";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  onChange: (value: Value) => void;
  options: readonly { label: string; value: Value }[];
  value: Value | null;
}

/** One choice among two to four short options. The options wrap when the text is large. */
export function SegmentedControl<Value extends string | number>({
  label,
  onChange,
  options,
  value,
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  const { alerts } = useServices();
  return (
    <View
      aria-label={label}
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-checked={isSelected}
            hitSlop={{ top: Space.xs, bottom: Space.xs }}
            key={option.value}
            onPress={() => {
              alerts.playHaptic("selection");
              startTransition(() => onChange(option.value));
            }}
            role="radio"
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText
              color={isSelected ? "onAccent" : "secondaryText"}
              isCentered
              variant="bodyStrong"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderRadius: Radius.icon,
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: TouchTarget.standard - Space.sm,
    minWidth: TouchTarget.standard,
    paddingHorizontal: Space.sm,
  },
  track: {
    borderRadius: Radius.button,
    borderWidth: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    padding: Space.xs,
    rowGap: Space.sm,
  },
});
