import { type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MapCanvas } from "@/components/map/MapCanvas";
import { Radius, Space } from "@/constants/Layout";
import { createPadding } from "@/domain/maps/viewport";
import { getFeaturesBounds } from "@/domain/overlays/featureBounds";
import type { Overlay } from "@/domain/overlays/overlay";
import { useColors } from "@/hooks/useColors";

const WINDOW_HEIGHT_FRACTION = 0.36;
const PADDING = { ...createPadding(Space.xl), bottom: Space.xxl + Space.md };

/** A map of one overlay, which must have features. */
export function OverlayMap({ overlay }: { overlay: Overlay }): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const overlays = useMemo(() => [overlay], [overlay]);
  return (
    <View
      style={[
        styles.frame,
        { borderColor: colors.outline, height: Math.round(height * WINDOW_HEIGHT_FRACTION) },
      ]}
    >
      <MapCanvas
        focusBounds={getFeaturesBounds(overlay.features)}
        focusPadding={PADDING}
        hasAccuracyWarnings={false}
        overlays={overlays}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: Radius.card, borderWidth: 1, overflow: "hidden" },
});
