import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import { TrackLine } from "@/components/plan/TrackLine";
import { addOpacity } from "@/constants/Colors";
import { splitRingAtAntimeridian } from "@/domain/geo/antimeridian";
import type { LatLon } from "@/domain/geo/position";
import { useMapComponents } from "@/hooks/useMapComponents";

interface AreaLayerProps {
  color: string;
  /** A closed convex ring. */
  outline: readonly LatLon[];
  testID: string;
}

const FILL_OPACITY = 0.18;

export function AreaLayer({ color, outline, testID }: AreaLayerProps): ReactNode {
  const { Polygon } = useMapComponents();
  return (
    <>
      {splitRingAtAntimeridian(outline).map((ring, index) => (
        <Polygon
          coordinates={ring.map(convertToLatLng)}
          fillColor={addOpacity(color, FILL_OPACITY)}
          holes={[]}
          key={index === 0 ? "near" : "far"}
          strokeColor={addOpacity(color, 0)}
          strokeWidth={0}
        />
      ))}
      <TrackLine color={color} points={outline} testID={testID} width={2} />
    </>
  );
}
