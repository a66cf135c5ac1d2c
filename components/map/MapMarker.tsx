import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import type { LatLon } from "@/domain/geo/position";
import { useMapComponents } from "@/hooks/useMapComponents";
import { convertToLatLng } from "./coordinates";

const CENTER = { x: 0.5, y: 0.5 };
const RASTER_SETTLE_MILLIS = 300;

interface MapMarkerProps {
  /** Changes whenever the look of `children` does, so that Android draws them again. */
  appearanceKey?: string | number;
  /** Centred on `position`. */
  children: ReactNode;
  label: string;
  onPress?: () => void;
  position: LatLon;
  testID?: string;
  zIndex?: number;
}

export function MapMarker({
  appearanceKey = "",
  children,
  label,
  onPress,
  position,
  testID,
  zIndex,
}: MapMarkerProps): ReactNode {
  const { Marker } = useMapComponents();
  const [settledKey, setSettledKey] = useState<string | number | null>(null);

  // Android rasterises a marker every 40 ms for as long as it tracks view changes.
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(appearanceKey), RASTER_SETTLE_MILLIS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      accessibilityLabel={label}
      anchor={CENTER}
      coordinate={convertToLatLng(position)}
      onPress={onPress}
      testID={testID}
      tracksViewChanges={settledKey !== appearanceKey}
      zIndex={zIndex}
    >
      {/* Both platforms size the marker by its first native child, so this view must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
