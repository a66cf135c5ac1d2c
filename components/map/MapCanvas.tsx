import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type { EdgePadding } from "react-native-maps";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { useServices } from "@/hooks/useServices";
import type { MapHandle } from "@/services/map";
import { convertFromLatLng, convertToLatLng, convertToRegion } from "./coordinates";

const WORLD_BOUNDS: Bounds = { east: 60, north: 65, south: -20, west: -40 };

export interface MapCanvasProps {
  /** Map layers. */
  children?: ReactNode;
  /** The camera moves to these bounds whenever their values change. */
  focusBounds?: Bounds | null;
  /** The margins that controls cover, which `focusBounds` stays clear of. */
  focusPadding?: EdgePadding;
  onLongPress?: (position: LatLon) => void;
  onPress?: (position: LatLon) => void;
}

/** The map itself, filling its parent. */
export function MapCanvas({
  children,
  focusBounds,
  focusPadding,
  onLongPress,
  onPress,
}: MapCanvasProps): ReactNode {
  const { map } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const focusKey = JSON.stringify([focusBounds, focusPadding]);

  useEffect(() => {
    const [bounds, edgePadding]: [Bounds | null, EdgePadding | null] = JSON.parse(focusKey);
    if (isReady && bounds) {
      const corners = [
        { lat: bounds.south, lon: bounds.west },
        { lat: bounds.north, lon: bounds.east },
      ];
      mapRef.current?.fitToCoordinates(corners.map(convertToLatLng), {
        animated: false,
        edgePadding: edgePadding ?? undefined,
      });
    }
  }, [focusKey, isReady]);

  if (!map) {
    return null;
  }
  return (
    <map.MapView
      initialRegion={convertToRegion(focusBounds ?? WORLD_BOUNDS)}
      onLongPress={(event) => onLongPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
      onMapReady={() => setIsReady(true)}
      onPress={(event) => onPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      testID="map"
    >
      {children}
    </map.MapView>
  );
}
