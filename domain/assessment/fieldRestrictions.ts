import { getBounds } from "@/domain/geo/bounds";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { findEdgeCrossings, polygonContains } from "@/domain/overlays/polygonIndex";
import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import { getDistanceToOutlineM } from "./localPlane";
import type { PilotPlace } from "./pilotPlace";

/** No field is wider than this, so a place that is farther from its centre cannot touch it. */
const MAX_FIELD_WIDTH_M = 1800;

export function overlapsZone(outline: readonly LatLon[], zones: ZoneIndex): boolean {
  const { east, north, south, west } = getBounds(outline);
  return zones.searchZones({ lat: south, lon: west }, { lat: north, lon: east }).some((zone) => {
    const polygon = zones.getPolygon(zone);
    const [[[lon, lat]]] = zone.geometry.coordinates;
    // Either one contains a vertex of the other, or their edges cross.
    return (
      polygonContains(polygon, outline[0]) ||
      getDistanceToOutlineM({ lat, lon }, outline) === 0 ||
      outline.some(
        (from, index) =>
          findEdgeCrossings(polygon, from, outline[(index + 1) % outline.length]).length > 0
      )
    );
  });
}

/** Returns the places whose circle touches the field. */
export function findTouchingPlaces(
  center: LatLon,
  outline: readonly LatLon[],
  places: readonly PilotPlace[]
): PilotPlace[] {
  return places.filter(
    (place) =>
      getDistanceM(center, place) <= place.radiusM + MAX_FIELD_WIDTH_M &&
      getDistanceToOutlineM(place, outline) <= place.radiusM
  );
}
