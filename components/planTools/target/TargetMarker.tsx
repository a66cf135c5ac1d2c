import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapMarker } from "@/components/map/MapMarker";
import { Icon } from "@/components/ui/Icon";
import { Radius } from "@/constants/Layout";
import type { LatLon } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { targetText } from "@/i18n/planTools";

export function TargetMarker({ position }: { position: LatLon }): ReactNode {
  const { background, text } = useColors();
  return (
    <MapMarker
      appearanceKey={text}
      label={targetText.marker}
      position={position}
      testID="target-marker"
      zIndex={3}
    >
      <View style={[styles.disc, { backgroundColor: background }]}>
        <Icon color={text} name="bullseye" size={28} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: Radius.pill, padding: 2 } });
