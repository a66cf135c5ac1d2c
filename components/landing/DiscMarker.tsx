import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapMarker } from "@/components/map/MapMarker";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { LatLon } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";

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
  const colors = useColors();
  return (
    <MapMarker appearanceKey={`${color}-${content}`} {...markerProps}>
      <View style={markerProps.onPress ? styles.touchArea : null}>
        <View style={[styles.disc, { backgroundColor: color, borderColor: colors.background }]}>
          {typeof content === "number" ? (
            <AppText allowFontScaling={false} color="onAccent" variant="bodyStrong">
              {content}
            </AppText>
          ) : (
            <Icon color={colors.onAccent} name={content} size={17} />
          )}
        </View>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    borderRadius: 16,
    borderWidth: 2,
    height: 32,
    justifyContent: "center",
    width: 32,
  },
  touchArea: { padding: 6 },
});
