import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getToneColors, type Tone } from "@/constants/Colors";
import { Space, TouchTarget } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { getFloatingStyle } from "./floatingStyle";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface FloatingChipProps {
  accessibilityLabel?: string;
  icon: IconName;
  label: string;
  onPress?: () => void;
  tone?: Tone;
}

/** A status or a back button over the map. */
export function FloatingChip({
  accessibilityLabel,
  icon,
  label,
  onPress,
  tone = "primary",
}: FloatingChipProps): ReactNode {
  const colors = useColors();
  const style = [styles.chip, getFloatingStyle(colors)];
  const content = (
    <>
      <Icon color={getToneColors(colors, tone).content} name={icon} size={20} />
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        style={styles.label}
        testID="compact-text"
        variant="captionStrong"
      >
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    alignSelf: "flex-start",
    borderRadius: TouchTarget.standard / 2,
    flexDirection: "row",
    gap: Space.sm,
    maxWidth: "100%",
    minHeight: TouchTarget.standard,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.xs,
  },
  label: { flexShrink: 1 },
});
