import type { ReactNode } from "react";
import { selectSpacedPositions } from "@/components/map/markerSpacing";
import type { LatLon } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { useMapScale } from "@/hooks/useMapScale";
import { compareText } from "@/i18n/planTools";
import { LabelMarker, MIN_LABEL_SIZE_POINTS } from "../LabelMarker";
import { PROFILE_LETTERS } from "./profileNames";

interface ProfileMarkersProps {
  landings: readonly LatLon[];
  onSelect: (index: number) => void;
  selectedIndex: number;
}

/** The selected profile's letter at its landing, and the other letters where the zoom leaves room. */
export function ProfileMarkers({
  landings,
  onSelect,
  selectedIndex,
}: ProfileMarkersProps): ReactNode {
  const colors = useColors();
  const positions = landings.map(({ lat, lon }, index) => ({ index, lat, lon }));
  const spacedPositions = selectSpacedPositions(
    [...positions.filter(({ index }) => index === selectedIndex), ...positions],
    MIN_LABEL_SIZE_POINTS * useMapScale()
  );
  return spacedPositions.map(({ index, ...position }) => (
    <LabelMarker
      color={colors.series[index]}
      key={PROFILE_LETTERS[index]}
      label={compareText.name(PROFILE_LETTERS[index])}
      onPress={() => onSelect(index)}
      position={position}
      text={PROFILE_LETTERS[index]}
    />
  ));
}
