import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { Radius } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import type { Supply } from "@/domain/consumables/supplies";
import { useColors } from "@/hooks/useColors";
import type { Quantity } from "@/i18n/formatter";
import { supplyText } from "@/i18n/supplies";

const GAUGE_SIZES = {
  regular: { diameter: 84, longVariant: "subheading", strokeWidth: 9, variant: "figure" },
  small: { diameter: 60, longVariant: "captionStrong", strokeWidth: 7, variant: "heading" },
} as const;

const SWEEP_DEG = 270;
const FILL_MILLIS = 400;
const LEVEL_COLORS = { normal: "success", low: "warning", critical: "error" } as const;

type GaugeSize = keyof typeof GAUGE_SIZES;

/** Returns the ring's diameter, which scales with the text inside it. */
export function useGaugeDiameter(size: GaugeSize): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(GAUGE_SIZES[size].diameter * Math.min(fontScale, MAX_FONT_SCALE.large));
}

interface SupplyGaugeProps {
  amount: Quantity;
  name: string;
  onPress: () => void;
  size: GaugeSize;
  supply: Supply;
}

export function SupplyGauge({ amount, name, onPress, size, supply }: SupplyGaugeProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { capacity, level, remaining } = supply;
  const diameter = useGaugeDiameter(size);
  const { longVariant, strokeWidth, variant } = GAUGE_SIZES[size];
  const color = LEVEL_COLORS[level];
  const status = remaining === 0 ? supplyText.empty : supplyText.levels[level];
  const caption = status ? `${name} · ${status}` : name;
  return (
    <Touchable
      aria-label={supplyText.gaugeLabel(caption, amount.text)}
      onPress={onPress}
      style={[styles.gauge, { flexBasis: diameter }]}
    >
      <View aria-hidden>
        <AnimatedCircularProgress
          arcSweepAngle={SWEEP_DEG}
          backgroundColor={colors.outline}
          duration={isMotionReduced ? 0 : FILL_MILLIS}
          fill={capacity > 0 ? (100 * remaining) / capacity : 0}
          lineCap="round"
          rotation={360 - SWEEP_DEG / 2}
          size={diameter}
          tintColor={colors[color]}
          width={strokeWidth}
        />
        <View style={styles.reading}>
          <AppText
            color={level === "critical" ? color : "text"}
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            testID="compact-text"
            variant={amount.value.length > 3 ? longVariant : variant}
          >
            {amount.value}
          </AppText>
          <AppText
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            style={styles.unit}
            testID="compact-text"
            variant="caption"
          >
            {amount.unit}
          </AppText>
        </View>
      </View>
      <AppText
        color={level === "normal" ? "secondaryText" : color}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        style={styles.caption}
        testID="compact-text"
        variant={level === "normal" ? "caption" : "captionStrong"}
      >
        {status && size === "small" ? `${name}\n${status}` : caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -6 },
  gauge: { alignItems: "center", borderRadius: Radius.icon, flexGrow: 1 },
  reading: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
  unit: { marginTop: -4 },
});
