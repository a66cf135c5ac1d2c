import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stacks";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { FontFamily, MAX_FONT_SCALE } from "@/constants/Typography";
import { useColorScheme, useColors } from "@/hooks/useColors";

export interface TextBoxProps extends TextInputProps {
  error?: string;
  hint?: string;
  /** Keeps the label for screen readers only, as in a table row or a search box. */
  isLabelHidden?: boolean;
  label: string;
  unit?: string;
}

/** A labelled text input with its unit, hint and error. `TextField` binds it to a form. */
export function TextBox({
  error,
  hint,
  isLabelHidden = false,
  label,
  onBlur,
  onFocus,
  style,
  unit,
  ...inputProps
}: TextBoxProps): ReactNode {
  const colors = useColors();
  const scheme = useColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outlineStrong;
  return (
    <Column gap="xs">
      {isLabelHidden ? null : (
        <AppText aria-hidden color="secondaryText" variant="captionStrong">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.background,
            borderColor: error ? colors.error : idleBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={unit ? `${label}, ${unit}` : label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE.body}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          placeholderTextColor={colors.secondaryText}
          style={[
            styles.input,
            inputProps.multiline ? styles.multiline : null,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {unit ? (
          <AppText aria-hidden color="secondaryText" style={styles.unit} variant="captionStrong">
            {unit}
          </AppText>
        ) : null}
      </View>
      {error ? (
        <AppText color="error" role="alert" variant="caption">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText color="secondaryText" variant="caption">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", borderRadius: Radius.button, borderWidth: 1, flexDirection: "row" },
  input: {
    flex: 1,
    fontFamily: FontFamily.regular,
    fontSize: 16,
    minHeight: TouchTarget.standard,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: Space.md,
    paddingVertical: Space.sm,
  },
  multiline: { minHeight: 120, paddingVertical: Space.md, textAlignVertical: "top" },
  unit: { paddingRight: Space.md },
});
