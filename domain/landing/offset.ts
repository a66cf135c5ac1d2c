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

/** Returns the point nearest the origin on the line through non-empty `offsets`: `fraction` past `index`. */
export function findNearestOnPath(offsets: readonly Offset[]) {
  let best = { fraction: 0, index: 0, distanceM: Math.hypot(offsets[0].eastM, offsets[0].northM) };
  for (let index = 0; index < offsets.length - 1; index += 1) {
    const { eastM, northM } = offsets[index];
    const legEastM = offsets[index + 1].eastM - eastM;
    const legNorthM = offsets[index + 1].northM - northM;
    const legSquaredM2 = legEastM ** 2 + legNorthM ** 2;
    const projection =
      legSquaredM2 > 0 ? -(eastM * legEastM + northM * legNorthM) / legSquaredM2 : 0;
    const fraction = Math.min(1, Math.max(0, projection));
    const distanceM = Math.hypot(eastM + fraction * legEastM, northM + fraction * legNorthM);
    if (distanceM < best.distanceM) {
      best = { fraction, index, distanceM };
    }
  }
  return best;
}
