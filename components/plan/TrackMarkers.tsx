import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapMarker } from "@/components/map/MapMarker";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Radius, Space } from "@/constants/Layout";
import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { getPointAtTime, listMarkMinutes } from "@/domain/planning/trackSampling";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useColorScheme, useColors } from "@/hooks/useColors";
import { formatDuration } from "@/i18n/formatter";
import { planText } from "@/i18n/plan";

/** Marks this close to the start would pile up, as they do in calm air. */
const MIN_MARK_DISTANCE_M = 100;
const LABEL_SIZE = { height: 22, width: 58 };

function TimeMark({
  minute,
  track,
}: {
  minute: number;
  track: readonly TimedPosition[];
}): ReactNode {
  const colors = useColors();
  const scheme = useColorScheme();
  const time = track[0].t + minute * MILLIS_PER_MINUTE;
  const point = getPointAtTime(track, time);
  if (getDistanceM(track[0], point) < MIN_MARK_DISTANCE_M) {
    return null;
  }
  const bearingDeg = getBearingDeg(getPointAtTime(track, (track[0].t + 3 * time) / 4), point);
  const isNorthSouth = Math.abs(Math.cos(bearingDeg * RADIANS_PER_DEGREE)) > 0.5;
  const label = minute % 60 === 0 ? formatDuration(minute) : `${minute} min`;
  // An empty box opposite the label keeps the dot at the marker's centre.
  return (
    <MapMarker
      appearanceKey={`${scheme}${isNorthSouth}`}
      label={planText.map.timeMark(label)}
      position={point}
    >
      <View style={[styles.mark, isNorthSouth && styles.markBeside]}>
        <View style={LABEL_SIZE} />
        <View
          style={[styles.dot, { backgroundColor: colors.background, borderColor: colors.primary }]}
        />
        <View
          style={[
            styles.label,
            { backgroundColor: colors.background, borderColor: colors.outline },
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

export function TimeMarks({ track }: { track: readonly TimedPosition[] }): ReactNode {
  const durationMin = ((track.at(-1) ?? track[0]).t - track[0].t) / MILLIS_PER_MINUTE;
  return listMarkMinutes(durationMin).map((minute) => (
    <TimeMark key={minute} minute={minute} track={track} />
  ));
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
      />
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
      <View
        style={[
          styles.balloon,
          { backgroundColor: colors.balloon, borderColor: colors.background },
        ]}
      >
        <Icon color={colors.onAccent} name="airballoon" size={20} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  balloon: {
    alignItems: "center",
    borderRadius: Radius.pill,
    borderWidth: 2,
    height: 36,
    justifyContent: "center",
    width: 36,
  },
  dot: { borderRadius: Radius.pill, borderWidth: 2.5, height: 12, width: 12 },
  label: {
    ...LABEL_SIZE,
    alignItems: "center",
    borderRadius: Space.sm,
    borderWidth: StyleSheet.hairlineWidth,
    justifyContent: "center",
  },
  labelText: { fontSize: 12 },
  landing: { borderRadius: Radius.pill, borderWidth: 3, height: 18, width: 18 },
  mark: { alignItems: "center", gap: Space.xs },
  markBeside: { flexDirection: "row" },
});
