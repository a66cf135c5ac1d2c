import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Radius } from "@/constants/Layout";
import {
  isAreaKind,
  type OverviewPlace,
  type OverviewShape,
} from "@/domain/maps/overview/vectorTile";
import {
  MAX_LABEL_WIDTH_POINTS,
  type VisibleOverview,
} from "@/domain/maps/overview/visibleOverview";
import { useMapColors } from "@/hooks/useMapColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { convertToLatLng } from "./coordinates";
import { MapMarker } from "./MapMarker";

const NAME_HEIGHT_POINTS = 16;
const NAME_FONT_SIZES: Record<OverviewPlace["kind"], number> = { airfield: 10, city: 13, town: 11 };

/** The colours are translucent, because iOS draws the shape that was mounted last over the track. */
function Shape({ shape }: { shape: OverviewShape }): ReactNode {
  const { Polygon, Polyline } = useMapComponents();
  const color = useMapColors().overviewShapes[shape.kind];
  const [outline, ...holes] = shape.paths.map((path) => path.map(convertToLatLng));
  return isAreaKind(shape.kind) ? (
    <Polygon
      coordinates={outline}
      fillColor={color}
      holes={holes}
      strokeColor="transparent"
      strokeWidth={0}
    />
  ) : (
    <Polyline
      coordinates={outline}
      strokeColor={color}
      strokeWidth={shape.kind === "grid" ? 1 : 1.5}
    />
  );
}

function PlaceMarker({ place }: { place: OverviewPlace }): ReactNode {
  const colors = useMapColors();
  const isTown = place.kind !== "airfield";
  const color = isTown ? colors.town : colors.airfield;
  return (
    <MapMarker appearanceKey={color} label={place.name} position={place} testID="overview-place">
      <View style={styles.place}>
        {isTown ? (
          <View style={[styles.dot, { backgroundColor: color }]} />
        ) : (
          <Icon color={color} name="airplane" size={14} />
        )}
        <AppText
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.name, { color, fontSize: NAME_FONT_SIZES[place.kind] }]}
          variant="captionStrong"
        >
          {place.name}
        </AppText>
      </View>
    </MapMarker>
  );
}

/** Water, roads, borders, towns and airfields, where the map has no detailed tiles. */
export function OverviewLayer({ overview }: { overview: VisibleOverview }): ReactNode {
  return (
    <>
      {overview.shapes.map((shape) => (
        <Shape key={shape.key} shape={shape} />
      ))}
      {overview.places.map((place) => (
        <PlaceMarker key={`${place.name} ${place.lat} ${place.lon}`} place={place} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: Radius.pill, height: 6, width: 6 },
  name: { lineHeight: NAME_HEIGHT_POINTS, maxWidth: MAX_LABEL_WIDTH_POINTS },
  // The same space above the symbol as the name takes below keeps the symbol on its position.
  place: { alignItems: "center", paddingTop: NAME_HEIGHT_POINTS },
});
