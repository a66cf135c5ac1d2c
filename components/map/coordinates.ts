import type { LatLng } from "react-native-maps";
import type { LatLon } from "@/domain/geo/position";

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}
