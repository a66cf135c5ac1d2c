import type { ReactNode } from "react";
import type { IntendedField } from "@/domain/assessment/intendedField";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { useMapScale } from "@/hooks/useMapScale";
import { landingText } from "@/i18n/landing";
import { DISC_MARKER_SIZE_POINTS, DiscMarker } from "./DiscMarker";
import { FieldOutline } from "./FieldOutline";

export function AccessMarker({ position }: { position: LatLon }): ReactNode {
  const colors = useColors();
  return (
    <DiscMarker
      color={colors.text}
      content="car"
      label={landingText.field.access}
      position={position}
      zIndex={20}
    />
  );
}

interface IntendedFieldLayerProps {
  field: Pick<IntendedField, "lat" | "lon" | "outline"> & { access: LatLon | null };
}

/** The intended field with a flag, and the crew's access point where the zoom leaves room. */
export function IntendedFieldLayer({ field }: IntendedFieldLayerProps): ReactNode {
  const { success } = useColors();
  const spacingM = DISC_MARKER_SIZE_POINTS * useMapScale();
  const { access } = field;
  return (
    <>
      <FieldOutline color={success} isEmphasized outline={field.outline} testID="intended-field" />
      {access && getDistanceM(field, access) >= spacingM ? (
        <AccessMarker position={access} />
      ) : null}
      <DiscMarker
        color={success}
        content="flag"
        label={landingText.intended.marker}
        position={field}
        zIndex={21}
      />
    </>
  );
}
