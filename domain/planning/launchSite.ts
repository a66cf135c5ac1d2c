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
/** Within this distance of a saved site, the pilot stands on it and has its elevation. */
const ON_SITE_DISTANCE_M = 300;

/** Returns the site that saving `point` edits: one at the same point, or one nearby with the same name. */
export function findSameSite(sites: readonly LaunchSite[], point: LaunchPoint): LaunchSite | null {
  const isSameSite = (site: LaunchSite): boolean =>
    getDistanceM(site, point) <=
    (site.name === point.name ? SAME_FIELD_DISTANCE_M : SAME_POINT_DISTANCE_M);
  return sites.find(isSameSite) ?? null;
}

/** Returns a launch from `position`, with the name and elevation of the nearest site that it is on. */
export function createLaunchAt({ lat, lon }: LatLon, sites: readonly LaunchSite[]): LaunchPoint {
  const getSiteDistanceM = (site: LaunchSite): number => getDistanceM(site, { lat, lon });
  const [nearest] = sites
    .filter((site) => getSiteDistanceM(site) <= ON_SITE_DISTANCE_M)
    .sort((first, second) => getSiteDistanceM(first) - getSiteDistanceM(second));
  return { elevationM: nearest?.elevationM ?? null, lat, lon, name: nearest?.name ?? null };
}
