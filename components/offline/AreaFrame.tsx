import type { ReactNode, Ref } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { MapCanvas, type MapCanvasHandle } from "@/components/map/MapCanvas";
import { addOpacity } from "@/constants/Colors";
import { MAX_CONTENT_WIDTH, Space } from "@/constants/Layout";
import type { Bounds } from "@/domain/geo/position";
import { getPaddedBounds, type Padding, type Viewport } from "@/domain/maps/viewport";
import { useColors } from "@/hooks/useColors";
import { useServices } from "@/hooks/useServices";

/** The bottom margin holds the scale bar and the credits. */
const FRAME_PADDING: Padding = { bottom: 44, left: Space.xl, right: Space.xl, top: Space.xl };
/** A little more than the frame, so that rounding in the native camera cannot cut off an edge. */
const FOCUS_PADDING: Padding = { bottom: 48, left: 28, right: 28, top: 28 };

export function getFramedBounds(viewport: Viewport): Bounds {
  return getPaddedBounds(viewport, FRAME_PADDING);
}

interface AreaFrameProps {
  /** Floats over the map. Beside it, a notice would resize the frame and so change its own cause. */
  children: ReactNode;
  focusBounds: Bounds | null;
  onViewportChange: (viewport: Viewport) => void;
  ref: Ref<MapCanvasHandle>;
}

/** A map under a fixed frame. The user chooses bounds by moving the map. */
export function AreaFrame({ children, ...canvasProps }: AreaFrameProps): ReactNode {
  const colors = useColors();
  const { map } = useServices();
  return (
    <View onTouchStart={Keyboard.dismiss} style={styles.map}>
      <MapCanvas focusPadding={FOCUS_PADDING} hasAccuracyWarnings={false} {...canvasProps} />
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
      <View style={styles.notice}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, flex: 1 },
  map: { flex: 1, overflow: "hidden" },
  mask: {
    borderBottomWidth: FRAME_PADDING.bottom,
    borderLeftWidth: FRAME_PADDING.left,
    borderRightWidth: FRAME_PADDING.right,
    borderTopWidth: FRAME_PADDING.top,
    pointerEvents: "none",
  },
  notice: {
    alignSelf: "center",
    maxWidth: MAX_CONTENT_WIDTH,
    padding: Space.xxl,
    pointerEvents: "box-none",
    width: "100%",
  },
});
