import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";

interface SliderProps {
  label: string;
  max: number;
  min: number;
  onChange: (value: number) => void;
  step?: number;
  value: number;
  /** The value with its unit, for screen readers. */
  valueText: string;
}

export function Slider({
  label,
  max,
  min,
  onChange,
  step,
  value,
  valueText,
}: SliderProps): ReactNode {
  const colors = useColors();
  return (
    // The native component ignores aria-* props, which only View, Text and Pressable translate.
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuemax={max}
      aria-valuemin={min}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      maximumTrackTintColor={colors.outline}
      maximumValue={max}
      minimumTrackTintColor={colors.primary}
      minimumValue={min}
      onValueChange={onChange}
      step={step}
      style={styles.slider}
      tapToSeek
      thumbTintColor={colors.primary}
      value={value}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 0, flexBasis: "auto", height: TouchTarget.standard, width: "100%" },
});
