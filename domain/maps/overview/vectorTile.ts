import { getBounds } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { listTiles, type Tile } from "@/domain/geo/tiles";
import type { Task } from "@/domain/tasks/task";

/** From this zoom on, the world tiles are enlarged too far to read, and shapes replace them. */
export const MIN_VECTOR_OVERVIEW_ZOOM = 6;

/** The tiles of zoom 5 are generalised, and those of zoom 8 only add the smaller places. */
const LEVELS = [
  { maxZoom: 8, minZoom: MIN_VECTOR_OVERVIEW_ZOOM, tileZoom: 5 },
  { maxZoom: Number.POSITIVE_INFINITY, minZoom: 8, tileZoom: 6 },
  { maxZoom: Number.POSITIVE_INFINITY, minZoom: 10, tileZoom: 8 },
];
const UNITS_PER_DEGREE = 1000;

export type ShapeKind = "builtUp" | "water" | "river" | "road" | "border" | "grid";

export interface OverviewShape {
  bounds: Bounds;
  key: string;
  kind: ShapeKind;
  /** A line, or a polygon's outline followed by its holes. */
  paths: LatLon[][];
}

export interface OverviewPlace extends LatLon {
  kind: "city" | "town" | "airfield";
  /** The lowest zoom at which the place is labelled, which also ranks it. */
  minZoom: number;
  name: string;
}

export interface VectorOverview {
  places: OverviewPlace[];
  shapes: OverviewShape[];
}

/** As server/driftline/maps/builder/vector_overview.py writes it. */
export interface EncodedVectorTile {
  places: OverviewPlace[];
  shapes: { kind: ShapeKind; paths: number[][] }[];
}

/** Returns the tiles that a map at `zoom` draws within `bounds`. */
export function listVectorTiles(bounds: Bounds, zoom: number): Tile[] {
  return LEVELS.filter(({ maxZoom, minZoom }) => zoom >= minZoom && zoom < maxZoom).flatMap(
    ({ tileZoom }) => listTiles(bounds, tileZoom)
  );
}

export function isAreaKind(kind: ShapeKind): boolean {
  return kind === "builtUp" || kind === "water";
}

function decodePath(deltas: readonly number[]): LatLon[] {
  const path: LatLon[] = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index];
    y += deltas[index + 1];
    path.push({ lat: y / UNITS_PER_DEGREE, lon: x / UNITS_PER_DEGREE });
  }
  return path;
}

export function* decodeVectorTile(tile: EncodedVectorTile, tileKey: string): Task<VectorOverview> {
  const shapes: OverviewShape[] = [];
  for (const { kind, paths: encodedPaths } of tile.shapes) {
    const paths = encodedPaths.map(decodePath);
    shapes.push({ bounds: getBounds(paths[0]), key: `${tileKey}/${shapes.length}`, kind, paths });
    yield;
  }
  return { places: tile.places, shapes };
}
