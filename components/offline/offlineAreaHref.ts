import type { Href } from "expo-router";
import { number, object } from "yup";
import type { Bounds } from "@/domain/geo/position";

const latitude = number().required().min(-90).max(90);
const longitude = number().required().min(-180).max(180);
const boundsSchema = object({ east: longitude, north: latitude, south: latitude, west: longitude });

/** Returns the route that proposes `bounds` as a new offline area. */
export function getNewOfflineAreaHref({ east, north, south, west }: Bounds, name?: string): Href {
  return {
    params: { east, north, south, west, ...(name ? { name } : {}) },
    pathname: "/offline-areas/new",
  };
}

/** Returns the bounds in a route's parameters, or null when they are absent or invalid. */
export function parseBoundsParams(params: object): Bounds | null {
  if (!boundsSchema.isValidSync(params)) {
    return null;
  }
  const bounds = boundsSchema.cast(params, { stripUnknown: true });
  return bounds.south <= bounds.north ? bounds : null;
}
