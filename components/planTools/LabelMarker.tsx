import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapMarker } from "@/components/map/MapMarker";
import { AppText } from "@/components/ui/AppText";
import { Radius, Space } from "@/constants/Layout";
import type { LatLon } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";

export const MIN_LABEL_SIZE_POINTS = 30;

interface LabelProps {
  color: string;
  text: string;
}

/** A short text on a coloured pill, the same on the map and in a table. */
export function ColorLabel({ color, text }: LabelProps): ReactNode {
  const { background } = useColors();
  return (
    <View style={[styles.label, { backgroundColor: color, borderColor: background }]}>
      <AppText
        allowFontScaling={false}
        color="onAccent"
        numberOfLines={1}
        testID="compact-text"
        variant="captionStrong"
      >
        {text}
      </AppText>
    </View>
  );
}

interface LabelMarkerProps extends LabelProps {
  label: string;
  onPress?: () => void;
  position: LatLon;
}

export function LabelMarker({ color, text, ...markerProps }: LabelMarkerProps): ReactNode {
  return (
    <MapMarker {...markerProps} appearanceKey={color + text} zIndex={1}>
      <ColorLabel color={color} text={text} />
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: "center",
    borderRadius: Radius.pill,
    borderWidth: 2,
    justifyContent: "center",
    maxWidth: 160,
    minHeight: MIN_LABEL_SIZE_POINTS,
    minWidth: MIN_LABEL_SIZE_POINTS,
    paddingHorizontal: Space.sm,
  },
});
