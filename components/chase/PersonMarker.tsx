import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapLabel } from "@/components/map/MapLabel";
import { MapMarker } from "@/components/map/MapMarker";
import { DISC_SIZE_POINTS, MarkerDisc } from "@/components/map/MarkerDisc";
import type { LatLon } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";

const ICONS = { driver: "car", pilot: "airballoon" } as const;
const CAPTION_HEIGHT = 26;

interface PersonMarkerProps {
  caption?: string;
  /** A number stands for that many people close together. */
  content: "pilot" | "driver" | number;
  isLost?: boolean;
  label: string;
  onPress?: () => void;
  position: LatLon;
  testID?: string;
}

/** A balloon or a chase vehicle on the map. It turns grey when its signal is lost. */
export function PersonMarker({
  caption,
  content,
  isLost = false,
  ...markerProps
}: PersonMarkerProps): ReactNode {
  const colors = useColors();
  const liveColor = content === "driver" ? colors.text : colors.balloon;
  const color = isLost ? colors.secondaryText : liveColor;
  return (
    <MapMarker
      appearanceKey={`${color} ${content} ${caption}`}
      zIndex={content === "driver" ? 30 : 31}
      {...markerProps}
    >
      <View style={[styles.marker, caption ? styles.captioned : null]}>
        <MarkerDisc
          color={color}
          content={typeof content === "number" ? content : ICONS[content]}
        />
        {caption ? <MapLabel text={caption} /> : null}
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  // The same space above the disc as the caption takes below keeps the disc on its position.
  captioned: { height: DISC_SIZE_POINTS + 2 * CAPTION_HEIGHT, paddingTop: CAPTION_HEIGHT },
  marker: { alignItems: "center", gap: 2 },
});
