import type { LatLon } from "@/domain/geo/position";

export interface LaunchPoint extends LatLon {
  /** The pilot's own figure, above mean sea level. Null takes the elevation from the terrain. */
  elevationM: number | null;
  name: string | null;
}

export interface LaunchSite extends LaunchPoint {
  id: string;
  name: string;
}
