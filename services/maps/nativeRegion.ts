import type { Region } from "react-native-maps";
import { normalizeLongitude } from "@/domain/geo/angles";
import { getBoundsCenter, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";

/** Android wraps the edges of a region, so one of 360° would have no width. */
const MAX_LONGITUDE_SPAN_DEG = 359;

export function convertToRegion(bounds: Bounds): Region {
  const { lat, lon } = getBoundsCenter(bounds);
  return {
    latitude: lat,
    latitudeDelta: bounds.north - bounds.south,
    longitude: lon,
    longitudeDelta: Math.min(MAX_LONGITUDE_SPAN_DEG, getLongitudeSpanDeg(bounds)),
  };
}

export function convertFromRegion({
  latitude,
  latitudeDelta,
  longitude,
  longitudeDelta,
}: Region): Bounds {
  // Across the antimeridian Android subtracts the wrapped edges, which gives a negative delta.
  const spanDeg = Math.min(
    MAX_LONGITUDE_SPAN_DEG,
    longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta
  );
  return {
    east: normalizeLongitude(longitude + spanDeg / 2),
    north: Math.min(90, latitude + latitudeDelta / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    west: normalizeLongitude(longitude - spanDeg / 2),
  };
}
