import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import { addOpacity } from "@/constants/Colors";
import { splitRingAtAntimeridian } from "@/domain/geo/antimeridian";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import type { Ellipse } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { TrackLine } from "./TrackLine";

export type EllipseKind = "nominal" | "calibrated";

const FILL_OPACITY = { calibrated: 0.08, nominal: 0.16 };

/** The nominal ellipse is solid and the calibrated one dashed. Polygons have no dashes on Android. */
export function EllipseLayer({
  ellipse,
  isFilled = true,
  kind,
}: {
  ellipse: Ellipse;
  /** False for an ellipse that covers the whole view, where a fill would only tint the map. */
  isFilled?: boolean;
  kind: EllipseKind;
}): ReactNode {
  const { Polygon } = useMapComponents();
  const { primary } = useColors();
  const outline = getEllipseOutline(ellipse);
  const rings = isFilled ? splitRingAtAntimeridian(outline) : [];
  return (
    <>
      {rings.map((ring, index) => (
        <Polygon
          coordinates={ring.map(convertToLatLng)}
          fillColor={addOpacity(primary, FILL_OPACITY[kind])}
          holes={[]}
          key={index === 0 ? "near" : "far"}
          strokeColor={addOpacity(primary, 0)}
          strokeWidth={0}
        />
      ))}
      <TrackLine
        color={primary}
        isDashed={kind === "calibrated"}
        points={outline}
        testID={`${kind}-ellipse`}
        width={2}
      />
    </>
  );
}
