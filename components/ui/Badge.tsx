import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getToneColors, type Tone } from "@/constants/Colors";
import { Radius, Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BadgeProps {
  icon?: IconName;
  label: string;
  tone?: Tone;
}

export function Badge({ icon, label, tone = "primary" }: BadgeProps): ReactNode {
  const { container, content } = getToneColors(useColors(), tone);
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      {icon ? <Icon color={content} name={icon} size={15} /> : null}
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        style={[styles.label, { color: content }]}
        testID="compact-text"
        variant="captionStrong"
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    borderRadius: Radius.card,
    flexDirection: "row",
    gap: Space.xs,
    maxWidth: "100%",
    paddingHorizontal: Space.md,
    paddingVertical: Space.xs,
  },
  label: { flexShrink: 1 },
});
