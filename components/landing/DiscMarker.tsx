import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapMarker } from "@/components/map/MapMarker";
import { MarkerDisc } from "@/components/map/MarkerDisc";
import type { IconName } from "@/components/ui/Icon";
import type { LatLon } from "@/domain/geo/position";

export const DISC_MARKER_SIZE_POINTS = 32;

interface DiscMarkerProps {
  color: string;
  /** An icon, or a field's rank. */
  content: IconName | number;
  label: string;
  onPress?: () => void;
  position: LatLon;
  zIndex: number;
}

/** A filled disc on the map. One that can be pressed has a larger, transparent touch area. */
export function DiscMarker({ color, content, ...markerProps }: DiscMarkerProps): ReactNode {
  return (
    <MapMarker appearanceKey={`${color}-${content}`} {...markerProps}>
      <View style={markerProps.onPress ? styles.touchArea : null}>
        <MarkerDisc color={color} content={content} size={DISC_MARKER_SIZE_POINTS} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  touchArea: { padding: 6 },
});
