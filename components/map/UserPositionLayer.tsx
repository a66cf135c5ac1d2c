import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { addOpacity } from "@/constants/Colors";
import { Radius } from "@/constants/Layout";
import { getAgeMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useColors } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { useNow } from "@/hooks/useNow";
import { formatAge } from "@/i18n/formatter";
import { mapText } from "@/i18n/map";
import { useLocationStore } from "@/store/useLocationStore";
import { convertToLatLng } from "./coordinates";
import { MapMarker } from "./MapMarker";

const STALE_AGE_MILLIS = 2 * MILLIS_PER_MINUTE;
/** A smaller circle would hide behind the marker. */
const MIN_DRAWN_ACCURACY_M = 30;

/** The phone's position. It turns grey when no fix has arrived for a while. */
export function UserPositionLayer(): ReactNode {
  const { Circle } = useMapComponents();
  const colors = useColors();
  const fix = useLocationStore((state) => state.fix);
  const now = useNow(MILLIS_PER_MINUTE);
  if (!fix) {
    return null;
  }
  const ageMillis = getAgeMillis(fix.t, now);
  const isStale = ageMillis > STALE_AGE_MILLIS;
  const color = isStale ? colors.secondaryText : colors.primary;
  return (
    <>
      {fix.accuracyM !== null && fix.accuracyM > MIN_DRAWN_ACCURACY_M ? (
        <Circle
          center={convertToLatLng(fix)}
          fillColor={addOpacity(color, 0.12)}
          radius={fix.accuracyM}
          strokeColor={addOpacity(color, 0.4)}
          strokeWidth={1}
        />
      ) : null}
      <MapMarker
        appearanceKey={color}
        label={isStale ? mapText.staleUserPosition(formatAge(ageMillis)) : mapText.userPosition}
        position={fix}
        testID="user-position"
        zIndex={1}
      >
        <View style={[styles.halo, { backgroundColor: addOpacity(color, 0.22) }]}>
          <View style={[styles.dot, { backgroundColor: color, borderColor: colors.background }]} />
        </View>
      </MapMarker>
    </>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: Radius.pill, borderWidth: 3, height: 20, width: 20 },
  halo: {
    alignItems: "center",
    borderRadius: Radius.pill,
    height: 34,
    justifyContent: "center",
    width: 34,
  },
});
