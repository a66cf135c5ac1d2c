import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { addOpacity } from "@/constants/Colors";
import { getBoundsCenter } from "@/domain/geo/bounds";
import type { OverlayFeature } from "@/domain/overlays/overlay";
import {
  type LocatedFeature,
  type selectVisibleFeatures,
  simplifyLine,
} from "@/domain/overlays/visibleFeatures";
import { useColorScheme, useColors } from "@/hooks/useColors";
import { useMapColors } from "@/hooks/useMapColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { overlayText } from "@/i18n/overlays";
import { convertToLatLng } from "./coordinates";
import { MapLabel } from "./MapLabel";
import { MapMarker } from "./MapMarker";

const FILL_OPACITIES = { noLanding: 0.24, noOverflight: 0.18, unrestricted: 0.08 };

function getKey({ featureIndex, overlayId }: LocatedFeature): string {
  return `${overlayId}/${featureIndex}`;
}

function OverlayShape({ feature, zoom }: { feature: OverlayFeature; zoom: number }): ReactNode {
  const { Polygon, Polyline } = useMapComponents();
  const { geometry, properties } = feature;
  const color = useMapColors()[properties.zoneClass];
  const [outline, ...holes] = useMemo(() => {
    const lines =
      geometry.type === "Polygon" ? geometry.coordinates : [geometry.coordinates as number[][]];
    return lines.map((line) => simplifyLine(line, zoom).map(convertToLatLng));
  }, [geometry, zoom]);
  if (geometry.type !== "Polygon") {
    return (
      <Polyline coordinates={outline} strokeColor={color} strokeWidth={2} testID="overlay-line" />
    );
  }
  return (
    <Polygon
      coordinates={outline}
      fillColor={addOpacity(color, FILL_OPACITIES[properties.zoneClass])}
      holes={holes}
      strokeColor={color}
      strokeWidth={1.5}
      testID="overlay-zone"
    />
  );
}

interface OverlayLayerProps {
  features: ReturnType<typeof selectVisibleFeatures>;
  onSelect: (feature: LocatedFeature) => void;
  zoom: number;
}

/** The zones, lines and points of overlays, with the names of the larger zones. */
export function OverlayLayer({ features, onSelect, zoom }: OverlayLayerProps): ReactNode {
  const colors = useColors();
  const mapColors = useMapColors();
  const theme = useColorScheme();
  return (
    <>
      {features.shapes.map((shape) => (
        <OverlayShape feature={shape.feature} key={getKey(shape)} zoom={Math.ceil(zoom)} />
      ))}
      {[...features.labelled, ...features.points].map((item) => (
        <MapMarker
          appearanceKey={theme}
          key={`marker/${getKey(item)}`}
          label={item.feature.properties.name || overlayText.unnamed}
          onPress={() => onSelect(item)}
          position={getBoundsCenter(item.bounds)}
        >
          {item.feature.geometry.type === "Point" ? (
            <View style={styles.pointTarget}>
              <View
                style={[
                  styles.point,
                  { backgroundColor: mapColors.unrestricted, borderColor: colors.background },
                ]}
              />
            </View>
          ) : (
            <MapLabel text={item.feature.properties.name} />
          )}
        </MapMarker>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  point: {
    borderRadius: 3,
    borderWidth: 2,
    height: 14,
    transform: [{ rotate: "45deg" }],
    width: 14,
  },
  pointTarget: { alignItems: "center", height: 44, justifyContent: "center", width: 44 },
});
