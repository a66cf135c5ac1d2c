import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { Radius } from "@/constants/Layout";
import type { Supply } from "@/domain/consumables/supplies";
import { useColors } from "@/hooks/useColors";
import type { Quantity } from "@/i18n/formatter";
import { supplyText } from "@/i18n/supplies";

const SIZE = 84;
const SWEEP_DEG = 270;
const FILL_MILLIS = 400;
const LEVEL_COLORS = { normal: "success", low: "warning", critical: "error" } as const;

interface SupplyGaugeProps {
  amount: Quantity;
  name: string;
  onPress: () => void;
  supply: Supply;
}

export function SupplyGauge({ amount, name, onPress, supply }: SupplyGaugeProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { capacity, level, remaining } = supply;
  const color = LEVEL_COLORS[level];
  const status = remaining === 0 ? supplyText.empty : supplyText.levels[level];
  const caption = status ? `${name} · ${status}` : name;
  return (
    <Touchable
      aria-label={supplyText.gaugeLabel(caption, amount.text)}
      onPress={onPress}
      style={styles.gauge}
    >
      <View aria-hidden>
        <AnimatedCircularProgress
          arcSweepAngle={SWEEP_DEG}
          backgroundColor={colors.outline}
          duration={isMotionReduced ? 0 : FILL_MILLIS}
          fill={capacity > 0 ? (100 * remaining) / capacity : 0}
          lineCap="round"
          rotation={360 - SWEEP_DEG / 2}
          size={SIZE}
          tintColor={colors[color]}
          width={9}
        />
        <View style={styles.reading}>
          <AppText
            color={level === "critical" ? color : "text"}
            maxFontSizeMultiplier={1.2}
            testID="compact-text"
            variant={amount.value.length > 3 ? "subheading" : "figure"}
          >
            {amount.value}
          </AppText>
          <AppText
            color="secondaryText"
            maxFontSizeMultiplier={1.2}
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
        style={styles.caption}
        variant={level === "normal" ? "caption" : "captionStrong"}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -6 },
  gauge: { alignItems: "center", borderRadius: Radius.icon, flexBasis: SIZE, flexGrow: 1 },
  reading: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
  unit: { marginTop: -4 },
});
