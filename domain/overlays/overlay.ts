import type { Feature, LineString, Point, Polygon } from "geojson";
import type { LatLon } from "@/domain/geo/position";
import { convertToBaseUnit } from "@/domain/units/units";

/**
 * - `noOverflight` (red): no launch, no landing, and no flight below `floor`.
 * - `noLanding` (yellow): no launch and no landing.
 * - `unrestricted`: drawn on the map, and never a cause for a warning.
 */
export type ZoneClass = "noOverflight" | "noLanding" | "unrestricted";

/** The lowest permitted altitude over a `noOverflight` zone. */
export interface ZoneFloor {
  altitudeM: number;
  datum: "agl" | "msl";
}

export const DEFAULT_ZONE_FLOOR: ZoneFloor = {
  altitudeM: convertToBaseUnit(500, "ft"),
  datum: "agl",
};

export interface ZoneRule {
  floor: ZoneFloor;
  zoneClass: ZoneClass;
}

export interface OverlayProperties extends ZoneRule {
  /** Plain text. */
  description: string;
  /** True while the class is the default, because the file's colours did not tell it. */
  isClassAssumed: boolean;
  name: string;
}

/** Only polygons restrict a flight. Points and lines are drawn. */
export type OverlayFeature = Feature<Polygon | Point | LineString, OverlayProperties>;

export interface Overlay {
  features: OverlayFeature[];
  id: string;
  name: string;
  ringCenter: LatLon | null;
  ringRadiiM: number[];
  source: "builtin" | "kml";
}

/** A polygon of an overlay that forbids landing, and for `noOverflight` also low flight. */
export interface Zone extends OverlayProperties {
  /** The zone's index in its overlay's `features`. */
  featureIndex: number;
  geometry: Polygon;
  overlayId: string;
}

export function listZones(overlays: readonly Overlay[]): Zone[] {
  return overlays.flatMap((overlay) =>
    overlay.features.flatMap(({ geometry, properties }, featureIndex) =>
      geometry.type === "Polygon" && properties.zoneClass !== "unrestricted"
        ? [{ ...properties, featureIndex, geometry, overlayId: overlay.id }]
        : []
    )
  );
}

/** Returns the vertices that bound `feature`: for a polygon, those of its outer ring. */
export function getFeaturePositions({ geometry }: Pick<OverlayFeature, "geometry">): LatLon[] {
  if (geometry.type === "Point") {
    return toPositions([geometry.coordinates]);
  }
  return toPositions(geometry.type === "Polygon" ? geometry.coordinates[0] : geometry.coordinates);
}

export function toPositions(coordinates: readonly number[][]): LatLon[] {
  return coordinates.map(([lon, lat]) => ({ lat, lon }));
}
