import type { LatLon } from "@/domain/geo/position";
import type { Terrain } from "./terrain";

/** `open` is tagged as open land. `unmapped` is inside a detailed map, but has no tag. */
export type LandCover = "open" | "forest" | "water" | "builtUp" | "unmapped";
export type FieldKind = "meadow" | "farmland" | "unmapped";
export type RoadKind = "road" | "track";
export type ObstacleKind =
  | "powerLine"
  | "mast"
  | "windTurbine"
  | "treeRow"
  | "railway"
  | "motorway";

/** The nearest point on a road or track that a chase vehicle can use. */
export interface AccessPoint extends LatLon {
  distanceM: number;
  kind: RoadKind;
}

export interface Obstacle {
  kind: ObstacleKind;
  /** One position for a mast or a wind turbine. */
  path: LatLon[];
}

/** Land that is clear of every mapped obstacle. `lat` and `lon` are its point farthest from the edge. */
export interface CandidateField extends LatLon {
  /** `distanceM` is from the edge. Null when no road or track is mapped nearby. */
  access: AccessPoint | null;
  areaM2: number;
  /** Decodes the outline, an open ring without holes. */
  getOutline: () => LatLon[];
  /** Stable until the region is rebuilt. */
  id: string;
  kind: FieldKind;
  /** From the edge. Null when no power line is mapped nearby. */
  powerLineDistanceM: number | null;
  /** Null without a fine elevation grid. */
  slopePercent: number | null;
}

export interface Surface {
  cover: LandCover;
  /** Whether a mapped power line is within `POWER_LINE_RADIUS_M`. */
  isNearPowerLine: boolean;
}

/** The terrain service: detailed ground tiles where they are loaded, and coarse elevation everywhere. */
export interface GroundData extends Terrain {
  /** Returns the fields whose centre is in the same ground tile as any of `positions`. */
  findFields: (positions: readonly LatLon[]) => CandidateField[];
  /** Returns the obstacles whose bounding box is within `radiusM` of `center`. */
  findObstacles: (center: LatLon, radiusM: number) => Obstacle[];
  /** Returns null without a fine elevation grid. */
  getSlopePercent: (lat: number, lon: number) => number | null;
  /** Returns null outside the detailed map. */
  getSurface: (lat: number, lon: number) => Surface | null;
}

export const GROUND_TILE_ZOOM = 12;
export const POWER_LINE_RADIUS_M = 100;
