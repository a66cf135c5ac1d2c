import type { ReactNode } from "react";
import type { IntendedField } from "@/domain/assessment/intendedField";
import type { LatLon } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { landingText } from "@/i18n/landing";
import { DiscMarker } from "./DiscMarker";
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

/** The intended field with a flag, and the crew's access point. */
export function IntendedFieldLayer({ field }: IntendedFieldLayerProps): ReactNode {
  const { success } = useColors();
  return (
    <>
      <FieldOutline color={success} isEmphasized outline={field.outline} testID="intended-field" />
      {field.access ? <AccessMarker position={field.access} /> : null}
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
