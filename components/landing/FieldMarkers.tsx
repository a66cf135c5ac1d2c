import { Fragment, type ReactNode } from "react";
import { selectSpacedPositions } from "@/components/map/markerSpacing";
import { getToneColors } from "@/constants/Colors";
import type { RankedField } from "@/domain/assessment/rankFields";
import type { LatLon } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useMapScale } from "@/hooks/useMapScale";
import { describeField } from "@/i18n/fields";
import { landingText } from "@/i18n/landing";
import { DISC_MARKER_SIZE_POINTS, DiscMarker } from "./DiscMarker";
import { FieldOutline } from "./FieldOutline";
import { FIELD_TONES } from "./levelAppearance";

const TOP_Z_INDEX = 30;

interface FieldMarkersProps {
  fields: readonly RankedField[];
  onSelect: (fieldId: string) => void;
  /** The positions of other discs, which no number may cover. */
  reservedPositions: readonly LatLon[];
  selectedId?: string;
}

/** The ranked fields, outlined, and numbered where the zoom leaves room. */
export function FieldMarkers({
  fields,
  onSelect,
  reservedPositions,
  selectedId,
}: FieldMarkersProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const positions = fields.map(({ field }) => field);
  const spacedPositions = selectSpacedPositions(
    [...reservedPositions, ...positions.filter(({ id }) => id === selectedId), ...positions],
    DISC_MARKER_SIZE_POINTS * useMapScale()
  );
  return fields.map(({ field, level, outline, rank }) => {
    const color = getToneColors(colors, FIELD_TONES[level]).content;
    const isSelected = field.id === selectedId;
    return (
      <Fragment key={field.id}>
        <FieldOutline color={color} isEmphasized={isSelected} outline={outline} />
        {isSelected || spacedPositions.includes(field) ? (
          <DiscMarker
            color={color}
            content={rank}
            label={landingText.fields.marker(rank, describeField(field, format))}
            onPress={() => onSelect(field.id)}
            position={field}
            zIndex={TOP_Z_INDEX - rank}
          />
        ) : null}
      </Fragment>
    );
  });
}
