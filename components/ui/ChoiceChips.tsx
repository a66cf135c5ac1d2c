import { type ReactNode, startTransition } from "react";
import { StyleSheet } from "react-native";
import { Space, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import type { ChoiceProps } from "./SegmentedControl";
import { Row } from "./Stacks";
import { Touchable } from "./Touchable";

/** One choice among many options, as wrapping chips. */
export function ChoiceChips<Value extends string | number>({
  label,
  onChange,
  options,
  value,
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row aria-label={label} gap="sm" isWrapping role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        const fill = isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline };
        return (
          <Touchable
            aria-checked={isSelected}
            key={option.value}
            onPress={() => startTransition(() => onChange(option.value))}
            role="radio"
            style={[styles.chip, fill]}
          >
            <AppText color={isSelected ? "primary" : "text"} isCentered variant="bodyStrong">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: TouchTarget.standard / 2,
    borderWidth: 1,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: TouchTarget.standard,
    minWidth: TouchTarget.standard,
    paddingHorizontal: Space.lg,
  },
});
