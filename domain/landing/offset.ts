import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getBearingDeg, getDestination, getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";

/** A position in the azimuthal equidistant plane around an origin. */
export interface Offset {
  eastM: number;
  northM: number;
}

export function applyOffset(origin: LatLon, { eastM, northM }: Offset): LatLon {
  const bearingDeg = Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
  return getDestination(origin, bearingDeg, Math.hypot(eastM, northM));
}

export function getOffset(origin: LatLon, position: LatLon): Offset {
  const distanceM = getDistanceM(origin, position);
  const bearing = getBearingDeg(origin, position) * RADIANS_PER_DEGREE;
  return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
}
