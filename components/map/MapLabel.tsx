import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, type ColorName } from "@/components/ui/AppText";
import { addOpacity } from "@/constants/Colors";
import { Radius, Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { useColors } from "@/hooks/useColors";

const MAX_WIDTH_POINTS = 210;

/** A short text on the map, for use inside a `MapMarker`. */
export function MapLabel({ color = "text", text }: { color?: ColorName; text: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.label, { backgroundColor: addOpacity(colors.background, 0.94) }]}>
      <AppText
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        numberOfLines={1}
        style={styles.text}
        variant="captionStrong"
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    borderRadius: Radius.icon,
    maxWidth: MAX_WIDTH_POINTS,
    paddingHorizontal: Space.sm,
    paddingVertical: 2,
  },
  text: { fontSize: 11, lineHeight: 16 },
});
