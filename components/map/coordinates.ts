import type { LatLng, Region } from "react-native-maps";
import { getBoundsCenter, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function convertToRegion(bounds: Bounds): Region {
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: getLongitudeSpanDeg(bounds),
  };
}
