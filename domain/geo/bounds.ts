import { normalizeBearing, normalizeLongitude, RADIANS_PER_DEGREE } from "./angles";
import { METERS_PER_DEGREE } from "./geodesy";
import type { Bounds, LatLon } from "./position";

/** Returns the box around `positions`, which must be non-empty and span less than 180° of longitude. */
export function getBounds(positions: readonly LatLon[]): Bounds {
  const referenceLon = positions[0].lon;
  let south = 90;
  let north = -90;
  let westOffset = 0;
  let eastOffset = 0;
  for (const { lat, lon } of positions) {
    const offset = normalizeLongitude(lon - referenceLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    westOffset = Math.min(westOffset, offset);
    eastOffset = Math.max(eastOffset, offset);
  }
  return {
    east: normalizeLongitude(referenceLon + eastOffset),
    north,
    south,
    west: normalizeLongitude(referenceLon + westOffset),
  };
}

export function getLongitudeSpanDeg(bounds: Bounds): number {
  const spanDeg = bounds.east - bounds.west;
  return spanDeg < 0 ? spanDeg + 360 : spanDeg;
}

export function getBoundsCenter(bounds: Bounds): LatLon {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: normalizeLongitude(bounds.west + getLongitudeSpanDeg(bounds) / 2),
  };
}

/** Returns `bounds` with at least `marginM` added on every side. */
export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const latMarginDeg = marginM / METERS_PER_DEGREE;
  const north = Math.min(90, bounds.north + latMarginDeg);
  const south = Math.max(-90, bounds.south - latMarginDeg);
  const lonMarginDeg = latMarginDeg / Math.cos(Math.max(north, -south) * RADIANS_PER_DEGREE);
  if (getLongitudeSpanDeg(bounds) + 2 * lonMarginDeg >= 360) {
    return { east: 180, north, south, west: -180 };
  }
  return {
    east: normalizeLongitude(bounds.east + lonMarginDeg),
    north,
    south,
    west: normalizeLongitude(bounds.west - lonMarginDeg),
  };
}

export function containsPosition(bounds: Bounds, { lat, lon }: LatLon): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    normalizeBearing(lon - bounds.west) <= getLongitudeSpanDeg(bounds)
  );
}
