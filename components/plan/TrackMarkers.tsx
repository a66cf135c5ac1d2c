import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapMarker } from "@/components/map/MapMarker";
import { MarkerDisc } from "@/components/map/MarkerDisc";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Radius, Space } from "@/constants/Layout";
import type { LatLon } from "@/domain/geo/position";
import { MARK_LABEL_SIZE, type TimeMark } from "@/domain/planning/timeMarks";
import { useColors } from "@/hooks/useColors";
import { formatDuration } from "@/i18n/formatter";
import { planText } from "@/i18n/plan";

export function TimeMarker({ labelOffset, minute, position }: TimeMark): ReactNode {
  const colors = useColors();
  const label = minute % 60 === 0 ? formatDuration(minute) : `${minute} min`;
  const { x, y } = labelOffset;
  // The box is symmetric about the dot, because a marker is centred on its position.
  const boxSize = {
    height: MARK_LABEL_SIZE.height + 2 * y,
    width: MARK_LABEL_SIZE.width + 2 * Math.abs(x),
  };
  return (
    <MapMarker
      appearanceKey={`${colors.primary} ${x} ${y}`}
      label={planText.map.timeMark(label)}
      position={position}
    >
      <View style={[styles.mark, boxSize]}>
        <View
          style={[styles.dot, { backgroundColor: colors.background, borderColor: colors.primary }]}
        />
        <View
          style={[
            styles.label,
            {
              backgroundColor: colors.background,
              borderColor: colors.outline,
              left: Math.abs(x) + x,
            },
          ]}
        >
          <AppText allowFontScaling={false} style={styles.labelText} variant="captionStrong">
            {label}
          </AppText>
        </View>
      </View>
    </MapMarker>
  );
}

export function LandingMarker({ position }: { position: LatLon }): ReactNode {
  const colors = useColors();
  return (
    <MapMarker
      appearanceKey={colors.primary}
      label={planText.map.landingPoint}
      position={position}
      testID="landing-marker"
      zIndex={1}
    >
      <View
        style={[
          styles.landing,
          { backgroundColor: colors.primary, borderColor: colors.background },
        ]}
      >
        <Icon color={colors.onAccent} name="arrow-down-bold" size={14} />
      </View>
    </MapMarker>
  );
}

interface BalloonMarkerProps {
  label: string;
  position: LatLon;
  testID?: string;
}

export function BalloonMarker({ label, position, testID }: BalloonMarkerProps): ReactNode {
  const colors = useColors();
  return (
    <MapMarker
      appearanceKey={colors.balloon}
      label={label}
      position={position}
      testID={testID}
      zIndex={2}
    >
      <MarkerDisc color={colors.balloon} content="airballoon" />
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: Radius.pill, borderWidth: 2.5, height: 12, width: 12 },
  label: {
    ...MARK_LABEL_SIZE,
    bottom: 0,
    position: "absolute",
    alignItems: "center",
    borderRadius: Space.sm,
    borderWidth: StyleSheet.hairlineWidth,
    justifyContent: "center",
  },
  labelText: { fontSize: 12 },
  landing: {
    alignItems: "center",
    borderRadius: Radius.pill,
    borderWidth: 2,
    height: 26,
    justifyContent: "center",
    width: 26,
  },
  mark: { alignItems: "center", justifyContent: "center" },
});
