import { getDistanceM } from "@/domain/geo/geodesy";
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

const SAME_POINT_DISTANCE_M = 5;
const SAME_FIELD_DISTANCE_M = 1000;

/** Returns the site that saving `point` edits: one at the same point, or one nearby with the same name. */
export function findSameSite(sites: readonly LaunchSite[], point: LaunchPoint): LaunchSite | null {
  const isSameSite = (site: LaunchSite): boolean =>
    getDistanceM(site, point) <=
    (site.name === point.name ? SAME_FIELD_DISTANCE_M : SAME_POINT_DISTANCE_M);
  return sites.find(isSameSite) ?? null;
}
