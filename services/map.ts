import type { ComponentType, Ref } from "react";
import type NativeMapView from "react-native-maps";
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolygonProps,
  MapPolylineProps,
  MapUrlTileProps,
  MapViewProps,
} from "react-native-maps";

export type MapHandle = Pick<NativeMapView, "animateToRegion">;

/** The react-native-maps primitives that the app draws with. */
export interface MapComponents {
  Circle: ComponentType<MapCircleProps>;
  MapView: ComponentType<MapViewProps & { ref?: Ref<MapHandle> }>;
  Marker: ComponentType<MapMarkerProps>;
  Polygon: ComponentType<MapPolygonProps>;
  Polyline: ComponentType<MapPolylineProps>;
  UrlTile: ComponentType<MapUrlTileProps>;
}
