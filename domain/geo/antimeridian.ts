import { normalizeLongitude } from "./angles";
import type { LatLon } from "./position";

/** Splits a line into parts that end on the antimeridian, so that no map draws it around the globe. */
export function splitAtAntimeridian(line: readonly LatLon[]): LatLon[][] {
  let part: LatLon[] = [];
  const parts = [part];
  for (const point of line) {
    const previous = part.at(-1);
    if (previous && Math.abs(point.lon - previous.lon) > 180) {
      const edgeLon = previous.lon > 0 ? 180 : -180;
      const spanDeg = normalizeLongitude(point.lon - previous.lon);
      const fraction = spanDeg === 0 ? 0 : (edgeLon - previous.lon) / spanDeg;
      const lat = previous.lat + fraction * (point.lat - previous.lat);
      part.push({ lat, lon: edgeLon });
      part = [{ lat, lon: -edgeLon }];
      parts.push(part);
    }
    part.push(point);
  }
  return parts;
}

/** Splits a closed convex ring into one ring for each side of the antimeridian that it lies on. */
export function splitRingAtAntimeridian(ring: readonly LatLon[]): LatLon[][] {
  const [start, farSide, end = []] = splitAtAntimeridian(ring);
  return farSide ? [[...start, ...end], farSide] : [start];
}
