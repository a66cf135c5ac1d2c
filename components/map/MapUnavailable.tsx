import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/Icon";
import { Space } from "@/constants/Layout";
import type { Padding } from "@/domain/maps/viewport";
import { useColors } from "@/hooks/useColors";
import { mapText } from "@/i18n/map";

/** Takes the place of the map in an Android build without a Google Maps key. */
export function MapUnavailable({ bottom, top }: Pick<Padding, "bottom" | "top">): ReactNode {
  const colors = useColors();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + Space.lg, paddingTop: top },
      ]}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}
      tabIndex={0}
    >
      <IconTile name="map-marker-off-outline" tone="neutral" />
      <AppText isCentered role="heading" variant="subheading">
        {mapText.noMapKey.title}
      </AppText>
      <AppText color="secondaryText" isCentered variant="caption">
        {mapText.noMapKey.body}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    alignSelf: "center",
    flexGrow: 1,
    gap: Space.sm,
    justifyContent: "center",
    maxWidth: 400,
    paddingHorizontal: Space.xxl,
  },
});
