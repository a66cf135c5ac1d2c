import { Fragment, type ReactNode } from "react";
import { getToneColors } from "@/constants/Colors";
import type { RankedField } from "@/domain/assessment/rankFields";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeField } from "@/i18n/fields";
import { landingText } from "@/i18n/landing";
import { DiscMarker } from "./DiscMarker";
import { FieldOutline } from "./FieldOutline";
import { FIELD_TONES } from "./levelAppearance";

const TOP_Z_INDEX = 30;

interface FieldMarkersProps {
  fields: readonly RankedField[];
  onSelect: (fieldId: string) => void;
  selectedId?: string;
}

/** The ranked fields, outlined and numbered. */
export function FieldMarkers({ fields, onSelect, selectedId }: FieldMarkersProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  return fields.map(({ field, level, outline, rank }) => {
    const color = getToneColors(colors, FIELD_TONES[level]).content;
    const isSelected = field.id === selectedId;
    return (
      <Fragment key={field.id}>
        <FieldOutline color={color} isEmphasized={isSelected} outline={outline} />
        <DiscMarker
          color={color}
          content={rank}
          label={landingText.fields.marker(rank, describeField(field, format))}
          onPress={() => onSelect(field.id)}
          position={field}
          zIndex={TOP_Z_INDEX - rank}
        />
      </Fragment>
    );
  });
}
