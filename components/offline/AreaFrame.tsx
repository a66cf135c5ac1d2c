import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { MapCanvas } from "@/components/map/MapCanvas";
import { addOpacity } from "@/constants/Colors";
import { Space } from "@/constants/Layout";
import type { Bounds } from "@/domain/geo/position";
import { createPadding, getPaddedBounds, type Viewport } from "@/domain/maps/viewport";
import { useColors } from "@/hooks/useColors";
import { useServices } from "@/hooks/useServices";

const FRAME_MARGIN_POINTS = Space.xl;
const FRAME_PADDING = createPadding(FRAME_MARGIN_POINTS);
/** A little more than the frame, so that rounding in the native camera cannot cut off an edge. */
const FOCUS_PADDING = createPadding(FRAME_MARGIN_POINTS + Space.xs);

interface AreaFrameProps {
  focusBounds: Bounds | null;
  onChange: (bounds: Bounds) => void;
}

/** A map under a fixed frame. The user chooses bounds by moving the map. */
export function AreaFrame({ focusBounds, onChange }: AreaFrameProps): ReactNode {
  const colors = useColors();
  const { map } = useServices();
  const [viewport, setViewport] = useState<Viewport | null>(null);

  useEffect(() => {
    if (viewport) {
      onChange(getPaddedBounds(viewport, FRAME_PADDING));
    }
  }, [onChange, viewport]);

  return (
    <View style={styles.map}>
      <MapCanvas
        focusBounds={focusBounds}
        focusPadding={FOCUS_PADDING}
        onViewportChange={setViewport}
      />
      {map ? (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.mask,
            { borderColor: addOpacity(colors.primary, 0.16) },
          ]}
        >
          <View style={[styles.frame, { borderColor: colors.primary }]} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, flex: 1 },
  map: { flex: 1, minHeight: 120, overflow: "hidden" },
  mask: { borderWidth: FRAME_MARGIN_POINTS, pointerEvents: "none" },
});
