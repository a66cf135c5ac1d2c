import { normalizeBearing, normalizeLongitude, RADIANS_PER_DEGREE } from "./angles";
import type { Ellipse, LatLon } from "./position";

export const EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const halfLatDelta = ((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2;
  const halfLonDelta = ((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2;
  const haversine =
    Math.sin(halfLatDelta) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(halfLonDelta) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing in [0, 360), from true north. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the position `distanceM` from `from` on the great circle that starts at `bearingDeg`. */
export function getDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const arc = distanceM / EARTH_RADIUS_M;
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS_PER_DEGREE,
    lon: normalizeLongitude(from.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

/** Returns a closed ring of `segmentCount` segments on the ellipse. */
export function getEllipseOutline(ellipse: Ellipse, segmentCount = 72): LatLon[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % segmentCount)) / segmentCount;
    const alongM = ellipse.semiMajorM * Math.cos(angle);
    const acrossM = ellipse.semiMinorM * Math.sin(angle);
    const bearingDeg = ellipse.bearingDeg + Math.atan2(acrossM, alongM) / RADIANS_PER_DEGREE;
    return getDestination(ellipse, bearingDeg, Math.hypot(alongM, acrossM));
  });
}
