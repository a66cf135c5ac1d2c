import type { ReactNode } from "react";
import { DiscMarker } from "@/components/landing/DiscMarker";
import { convertToLatLng } from "@/components/map/coordinates";
import { addOpacity } from "@/constants/Colors";
import type { PilotPlace } from "@/domain/assessment/pilotPlace";
import { containsPosition, expandBounds } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { placesText } from "@/i18n/places";
import { usePilotPlaceStore } from "@/store/usePilotPlaceStore";
import { PLACE_APPEARANCE } from "./placeAppearance";
import { openPlace } from "./placeNavigation";

const DRAWN_MARGIN_M = 10_000;

export function PlaceCircle({
  onPress,
  place,
}: {
  onPress?: () => void;
  place: Omit<PilotPlace, "id" | "notes">;
}): ReactNode {
  const { Circle } = useMapComponents();
  const { icon, tone } = PLACE_APPEARANCE[place.kind];
  const color = useColors()[tone];
  return (
    <>
      <Circle
        center={convertToLatLng(place)}
        fillColor={addOpacity(color, 0.14)}
        radius={place.radiusM}
        strokeColor={color}
        strokeWidth={1.5}
      />
      <DiscMarker
        color={color}
        content={icon}
        label={placesText.marker(placesText.kinds[place.kind], place.name)}
        onPress={onPress}
        position={place}
        zIndex={10}
      />
    </>
  );
}

/** The pilot's places in and around `bounds`. */
export function PlaceLayer({ bounds }: { bounds: Bounds }): ReactNode {
  const places = usePilotPlaceStore((state) => state.places);
  const drawnBounds = expandBounds(bounds, DRAWN_MARGIN_M);
  return places
    .filter((place) => containsPosition(drawnBounds, place))
    .map((place) => (
      <PlaceCircle key={place.id} onPress={() => openPlace(place.id)} place={place} />
    ));
}
