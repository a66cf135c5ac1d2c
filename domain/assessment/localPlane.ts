import { normalizeLongitude, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { METERS_PER_DEGREE } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";

/** Metres from the plane's origin: `along` its bearing, and `across` to the right of it. */
export interface PlanePoint {
  across: number;
  along: number;
}

export interface LocalPlane {
  toPoint: (position: LatLon) => PlanePoint;
  toPosition: (along: number, across: number) => LatLon;
}

/** Returns a flat approximation around `origin`: within 0.1% at 5 km, and without trigonometry per point. */
export function createLocalPlane(origin: LatLon, bearingDeg = 0): LocalPlane {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sin = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return {
    toPoint({ lat, lon }) {
      const eastM = normalizeLongitude(lon - origin.lon) * metersPerLonDegree;
      const northM = (lat - origin.lat) * METERS_PER_DEGREE;
      return { across: eastM * cos - northM * sin, along: eastM * sin + northM * cos };
    },
    toPosition: (along, across) => ({
      lat: origin.lat + (along * cos - across * sin) / METERS_PER_DEGREE,
      lon: normalizeLongitude(origin.lon + (along * sin + across * cos) / metersPerLonDegree),
    }),
  };
}

/** Returns the fraction of the segment at which it is nearest to `point`. */
export function getNearestFraction(point: PlanePoint, from: PlanePoint, to: PlanePoint): number {
  const along = to.along - from.along;
  const across = to.across - from.across;
  const projection = (point.along - from.along) * along + (point.across - from.across) * across;
  return Math.max(0, Math.min(1, projection / (along * along + across * across || 1)));
}

/** Returns the distance from `point` to the segment's point at `fraction`. */
export function getSegmentDistanceM(
  point: PlanePoint,
  from: PlanePoint,
  to: PlanePoint,
  fraction = getNearestFraction(point, from, to)
): number {
  const along = from.along + fraction * (to.along - from.along) - point.along;
  const across = from.across + fraction * (to.across - from.across) - point.across;
  return Math.sqrt(along * along + across * across);
}

/** Returns the `along` of every point at which the open `ring` crosses the plane's axis. */
export function findAxisCrossings(ring: readonly PlanePoint[]): number[] {
  const crossings: number[] = [];
  for (let index = 0; index < ring.length; index += 1) {
    const from = ring[index];
    const to = ring[(index + 1) % ring.length];
    if (from.across > 0 !== to.across > 0) {
      crossings.push(
        from.along + ((to.along - from.along) * from.across) / (from.across - to.across)
      );
    }
  }
  return crossings;
}

/** Returns the distance from `position` to the open ring `outline`; 0 inside it. */
export function getDistanceToOutlineM(position: LatLon, outline: readonly LatLon[]): number {
  const ring = outline.map(createLocalPlane(position).toPoint);
  if (findAxisCrossings(ring).filter((along) => along > 0).length % 2 === 1) {
    return 0;
  }
  const origin = { across: 0, along: 0 };
  return Math.min(
    ...ring.map((from, index) => getSegmentDistanceM(origin, from, ring[(index + 1) % ring.length]))
  );
}
