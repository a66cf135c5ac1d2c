import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import { addOpacity } from "@/constants/Colors";
import type { LatLon } from "@/domain/geo/position";
import { useMapComponents } from "@/hooks/useMapComponents";

interface FieldOutlineProps {
  color: string;
  isEmphasized: boolean;
  outline: readonly LatLon[];
  testID?: string;
}

export function FieldOutline({
  color,
  isEmphasized,
  outline,
  testID,
}: FieldOutlineProps): ReactNode {
  const { Polygon } = useMapComponents();
  return (
    <Polygon
      coordinates={outline.map(convertToLatLng)}
      fillColor={addOpacity(color, isEmphasized ? 0.22 : 0.12)}
      holes={[]}
      strokeColor={color}
      strokeWidth={isEmphasized ? 3 : 1}
      testID={testID}
    />
  );
}
