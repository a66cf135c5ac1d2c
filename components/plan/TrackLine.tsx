import type { ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import { convertToLatLng } from "@/components/map/coordinates";
import { splitAtAntimeridian } from "@/domain/geo/antimeridian";
import type { LatLon } from "@/domain/geo/position";
import { useMapComponents } from "@/hooks/useMapComponents";

/** Android takes the pattern in pixels, and iOS in points. */
const DASH_PATTERN = [8, 6].map((points) =>
  Platform.OS === "android" ? PixelRatio.getPixelSizeForLayoutSize(points) : points
);

interface TrackLineProps {
  color: string;
  isDashed?: boolean;
  points: readonly LatLon[];
  testID?: string;
  width: number;
}

/** A line on the map that may cross the antimeridian. */
export function TrackLine({
  color,
  isDashed = false,
  points,
  testID,
  width,
}: TrackLineProps): ReactNode {
  const { Polyline } = useMapComponents();
  return splitAtAntimeridian(points).map((part, index) => (
    <Polyline
      coordinates={part.map(convertToLatLng)}
      // biome-ignore lint/suspicious/noArrayIndexKey: parts have no identity, and reusing the native line avoids a flicker.
      key={index}
      lineCap={isDashed ? "butt" : "round"}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      strokeColor={color}
      strokeWidth={width}
      testID={testID}
    />
  ));
}
