import { router } from "expo-router";
import { formatCoordinates } from "@/domain/geo/coordinates";
import type { LatLon } from "@/domain/geo/position";

export function openNewPlace(position?: LatLon): void {
  const params = position ? { coordinates: formatCoordinates(position, "decimal") } : {};
  router.push({ params, pathname: "/places/new" });
}

export function openPlace(id: string): void {
  router.push({ params: { id }, pathname: "/places/[id]" });
}
