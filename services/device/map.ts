import { Platform } from "react-native";
import MapView, { Circle, Marker, Polygon, Polyline, UrlTile } from "react-native-maps";
import type { MapComponents } from "@/services/map";

/** Android draws even our own tiles through Google's SDK, which crashes without a key. */
export function getDeviceMap(hasAndroidMapKey: boolean): MapComponents | null {
  if (Platform.OS === "android" && !hasAndroidMapKey) {
    return null;
  }
  return {
    Circle,
    MapView: MapView as MapComponents["MapView"],
    Marker,
    Polygon,
    Polyline,
    UrlTile,
  };
}
