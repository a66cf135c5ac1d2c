import { normalizeLongitude } from "@/domain/geo/angles";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { isPreciseElevation, type Terrain } from "@/domain/terrain/terrain";
import type { Zone } from "./overlay";
import { findEdgeCrossings, polygonContains } from "./polygonIndex";
import type { ZoneIndex } from "./zoneIndex";

/** A flight over a `noOverflight` zone that is, or may be, below the zone's floor. */
export interface ZoneViolation {
  /** Null where the ground elevation is unknown. */
  heightAglM: number | null;
  /** False when the ground elevation is unknown, or too coarse to rule out a permitted height. */
  isCertain: boolean;
  /** The first point of the track that is too low over the zone. */
  point: TimedPosition;
  zone: Zone;
}

function interpolatePoint(from: TimedPosition, to: TimedPosition, fraction: number): TimedPosition {
  return {
    altM: from.altM + (to.altM - from.altM) * fraction,
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: normalizeLongitude(from.lon + normalizeLongitude(to.lon - from.lon) * fraction),
    t: Math.round(from.t + (to.t - from.t) * fraction),
  };
}

/** `point` must be over `zone`. */
function checkFloor(zone: Zone, point: TimedPosition, terrain: Terrain): ZoneViolation | null {
  const ground = terrain.getElevation(point.lat, point.lon);
  const heightAglM = ground ? point.altM - ground.elevationM : null;
  if (zone.floor.datum === "msl") {
    return point.altM < zone.floor.altitudeM ? { heightAglM, isCertain: true, point, zone } : null;
  }
  if (!ground) {
    return { heightAglM, isCertain: false, point, zone };
  }
  const clearanceM = point.altM - ground.elevationM - zone.floor.altitudeM;
  const marginM = isPreciseElevation(ground) ? 0 : ground.uncertaintyM;
  return clearanceM < marginM
    ? { heightAglM, isCertain: clearanceM < -marginM, point, zone }
    : null;
}

/** Returns both ends of each part of the segment that lies over `zone`. */
function findPointsOverZone(
  index: ZoneIndex,
  zone: Zone,
  from: TimedPosition,
  to: TimedPosition
): TimedPosition[] {
  const polygon = index.getPolygon(zone);
  const fractions = [0, ...findEdgeCrossings(polygon, from, to), 1];
  return fractions.slice(1).flatMap((end, partIndex) => {
    const start = fractions[partIndex];
    return polygonContains(polygon, interpolatePoint(from, to, (start + end) / 2))
      ? [interpolatePoint(from, to, start), interpolatePoint(from, to, end)]
      : [];
  });
}

/**
 * Returns one violation for each `noOverflight` zone that `track` crosses too low, in time order.
 * A zone that lies between two points of the track counts. A track can be a single point.
 */
export function findZoneViolations(
  index: ZoneIndex,
  track: readonly TimedPosition[],
  terrain: Terrain
): ZoneViolation[] {
  const violations = new Map<Zone, ZoneViolation>();
  for (const [pointIndex, to] of track.entries()) {
    const from = track[Math.max(0, pointIndex - 1)];
    for (const zone of index.searchZones(from, to)) {
      const previous = violations.get(zone);
      if (zone.zoneClass !== "noOverflight" || previous?.isCertain) {
        continue;
      }
      const candidates = findPointsOverZone(index, zone, from, to).flatMap(
        (point) => checkFloor(zone, point, terrain) ?? []
      );
      const violation = candidates.find(({ isCertain }) => isCertain) ?? previous ?? candidates[0];
      if (violation) {
        violations.set(zone, violation);
      }
    }
  }
  return [...violations.values()].sort((a, b) => a.point.t - b.point.t);
}
