import { type LatLngBounds, type LatLngTuple, latLngBounds } from "leaflet";
import type { LatLng, Region } from "react-native-maps";
import { normalizeLongitude } from "@/domain/geo/angles";

/** Leaflet does not wrap, so each longitude is shifted to within 180° of the one before it. */
export function convertPath(coordinates: LatLng[], referenceLon: number): LatLngTuple[] {
  let previousLon = referenceLon;
  return coordinates.map(({ latitude, longitude }) => {
    previousLon += normalizeLongitude(longitude - previousLon);
    return [latitude, previousLon];
  });
}

export function convertToBounds({
  latitude,
  latitudeDelta,
  longitude,
  longitudeDelta,
}: Region): LatLngBounds {
  return latLngBounds(
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2]
  );
}

export function convertFromBounds(bounds: LatLngBounds): Region {
  return {
    latitude: bounds.getCenter().lat,
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitude: normalizeLongitude(bounds.getCenter().lng),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}
