import { Fragment, type ReactNode } from "react";
import { getToneColors } from "@/constants/Colors";
import type { RankedField } from "@/domain/assessment/rankFields";
import { getDistanceM } from "@/domain/geo/geodesy";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useMapScale } from "@/hooks/useMapScale";
import { describeField } from "@/i18n/fields";
import { landingText } from "@/i18n/landing";
import { DiscMarker } from "./DiscMarker";
import { FieldOutline } from "./FieldOutline";
import { FIELD_TONES } from "./levelAppearance";

const TOP_Z_INDEX = 30;
/** Discs closer than this cover each other's number. */
const MIN_DISC_SPACING_POINTS = 22;

interface FieldMarkersProps {
  fields: readonly RankedField[];
  onSelect: (fieldId: string) => void;
  selectedId?: string;
}

/** Returns the IDs of the fields that are at least `spacingM` from each better field that is kept. */
function getSpacedFieldIds(fields: readonly RankedField[], spacingM: number): string[] {
  const keptFields: RankedField["field"][] = [];
  for (const { field } of fields) {
    if (keptFields.every((keptField) => getDistanceM(keptField, field) >= spacingM)) {
      keptFields.push(field);
    }
  }
  return keptFields.map(({ id }) => id);
}

/** The ranked fields, outlined, and numbered where the zoom leaves room. */
export function FieldMarkers({ fields, onSelect, selectedId }: FieldMarkersProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const numberedIds = getSpacedFieldIds(fields, MIN_DISC_SPACING_POINTS * useMapScale());
  return fields.map(({ field, level, outline, rank }) => {
    const color = getToneColors(colors, FIELD_TONES[level]).content;
    const isSelected = field.id === selectedId;
    return (
      <Fragment key={field.id}>
        <FieldOutline color={color} isEmphasized={isSelected} outline={outline} />
        {isSelected || numberedIds.includes(field.id) ? (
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
