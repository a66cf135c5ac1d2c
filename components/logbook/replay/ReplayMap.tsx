import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FlownTrackLayer, PlannedTrackLayer } from "@/components/fly/map/FlightTrackLayers";
import { MapCanvas } from "@/components/map/MapCanvas";
import { MapMarker } from "@/components/map/MapMarker";
import { BalloonMarker } from "@/components/plan/TrackMarkers";
import { Icon } from "@/components/ui/Icon";
import { Radius, Space } from "@/constants/Layout";
import { getBounds } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";
import type { Replay } from "@/domain/logbook/replay";
import { getEndpoints } from "@/domain/recording/trackWindow";
import { useColors } from "@/hooks/useColors";
import { logbookText } from "@/i18n/logbook";

/** Keeps the track clear of the scale bar and the credits. */
const FOCUS_PADDING = {
  bottom: Space.xxl + Space.xl,
  left: Space.xxl,
  right: Space.xxl,
  top: Space.xxl,
};

const text = logbookText.replay;

interface TrackProps {
  plannedTrack: readonly LatLon[];
  replay: Replay;
}

function TrackLayers({ plannedTrack, replay }: TrackProps): ReactNode {
  const colors = useColors();
  const { first, last } = getEndpoints(replay.points);
  const paint = { backgroundColor: colors.background, borderColor: colors.balloon };
  return (
    <>
      {plannedTrack.length > 0 ? <PlannedTrackLayer track={plannedTrack} /> : null}
      <FlownTrackLayer path={replay.path} />
      <MapMarker appearanceKey={colors.balloon} label={text.launch} position={first}>
        <View style={[styles.launch, paint]} />
      </MapMarker>
      <MapMarker appearanceKey={colors.balloon} label={text.landing} position={last}>
        <View style={[styles.landing, paint]}>
          <Icon color={colors.balloon} name="flag-checkered" size={16} />
        </View>
      </MapMarker>
    </>
  );
}

export function ReplayMap({
  plannedTrack,
  position,
  replay,
}: TrackProps & { position: LatLon }): ReactNode {
  const { east, north, south, west } = replay.bounds;
  const bounds = getBounds([{ lat: south, lon: west }, { lat: north, lon: east }, ...plannedTrack]);
  return (
    <View style={styles.map}>
      <MapCanvas focusBounds={bounds} focusPadding={FOCUS_PADDING} hasAccuracyWarnings={false}>
        <TrackLayers plannedTrack={plannedTrack} replay={replay} />
        <BalloonMarker label={text.balloon} position={position} testID="replay-balloon" />
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  landing: {
    alignItems: "center",
    borderRadius: Radius.pill,
    borderWidth: 2,
    height: 26,
    justifyContent: "center",
    width: 26,
  },
  launch: { borderRadius: Radius.pill, borderWidth: 3, height: 14, width: 14 },
  map: { height: 260 },
});
