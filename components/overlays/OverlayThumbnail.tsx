import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Circle, Polygon } from "react-native-svg";
import { getSvgPoints, samplePositions } from "@/components/map/svgPoints";
import { TileBackdrop } from "@/components/map/TileBackdrop";
import { Radius } from "@/constants/Layout";
import { getScreenPoint, type Viewport } from "@/domain/maps/viewport";
import { getFeaturesBounds } from "@/domain/overlays/featureBounds";
import { getFeaturePositions, type Overlay } from "@/domain/overlays/overlay";
import { locateFeatures } from "@/domain/overlays/visibleFeatures";
import { useMapColors } from "@/hooks/useMapColors";

const MAX_SHAPE_COUNT = 40;

export function OverlayThumbnail({ overlay }: { overlay: Overlay }): ReactNode {
  const colors = useMapColors();
  const features = overlay.features.filter(({ geometry }) => geometry.type !== "LineString");

  function renderShapes(viewport: Viewport): ReactNode {
    return locateFeatures([{ features: features.slice(0, MAX_SHAPE_COUNT), id: overlay.id }]).map(
      ({ feature, featureIndex }) => {
        const color = colors[feature.properties.zoneClass];
        const positions = getFeaturePositions(feature);
        const { x, y } = getScreenPoint(viewport, positions[0]);
        return feature.geometry.type === "Point" ? (
          <Circle cx={x} cy={y} fill={color} key={featureIndex} r={1.5} />
        ) : (
          <Polygon
            fill={color}
            fillOpacity={0.35}
            key={featureIndex}
            points={getSvgPoints(viewport, samplePositions(positions))}
            stroke={color}
          />
        );
      }
    );
  }

  return (
    <TileBackdrop
      bounds={features.length > 0 ? getFeaturesBounds(features) : null}
      renderShapes={renderShapes}
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: Radius.icon, height: 56, width: 56 },
});
