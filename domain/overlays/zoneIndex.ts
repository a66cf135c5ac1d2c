import Flatbush from "flatbush";
import { normalizeLongitude } from "@/domain/geo/angles";
import { getLongitudeSpanDeg } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";
import { getFeatureBounds } from "./featureBounds";
import type { Zone } from "./overlay";
import { getPolygonIndex, type PolygonIndex, polygonContains } from "./polygonIndex";

export interface ZoneIndex {
  /** Returns the index of a zone's edges, which is built on first use. */
  getPolygon: (zone: Zone) => PolygonIndex;
  /** Returns the zones whose bounding box meets that of the segment. */
  searchZones: (from: LatLon, to: LatLon) => Zone[];
  zones: readonly Zone[];
}

function createBoundsTree(zones: readonly Zone[]): Flatbush {
  const tree = new Flatbush(zones.length);
  for (const zone of zones) {
    const bounds = getFeatureBounds(zone);
    tree.add(bounds.west, bounds.south, bounds.west + getLongitudeSpanDeg(bounds), bounds.north);
  }
  tree.finish();
  return tree;
}

export function createZoneIndex(zones: readonly Zone[]): ZoneIndex {
  const tree = zones.length > 0 ? createBoundsTree(zones) : null;
  return {
    getPolygon: (zone) => getPolygonIndex(zone.geometry),
    searchZones(from, to) {
      if (!tree) {
        return [];
      }
      const lonDelta = normalizeLongitude(to.lon - from.lon);
      const west = normalizeLongitude(from.lon + Math.min(0, lonDelta));
      const east = west + Math.abs(lonDelta);
      const south = Math.min(from.lat, to.lat);
      const north = Math.max(from.lat, to.lat);
      let indexes = tree.search(west, south, east, north);
      // A box across the antimeridian extends past 180°, be it a zone's or the segment's.
      if (tree.maxX > 180 || east > 180) {
        indexes = [
          ...new Set([
            ...indexes,
            ...tree.search(west + 360, south, east + 360, north),
            ...tree.search(west - 360, south, east - 360, north),
          ]),
        ];
      }
      return indexes.map((index) => zones[index]);
    },
    zones,
  };
}

/** Returns the zones that contain `position`. Each of them forbids a launch or a landing there. */
export function findZonesAt(index: ZoneIndex, position: LatLon): Zone[] {
  return index
    .searchZones(position, position)
    .filter((zone) => polygonContains(index.getPolygon(zone), position));
}
