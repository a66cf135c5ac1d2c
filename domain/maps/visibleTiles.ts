import { containsPosition } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { listTiles, type Tile } from "@/domain/geo/tiles";
import { boundsTouchTile } from "./mapRegion";
import { createPadding, getPaddedBounds, type Viewport } from "./viewport";

/** A set of tiles: a region on the server, or a layer of the app's bundle. */
export interface TileSource {
  bounds: Bounds;
  maxZoom: number;
  minZoom: number;
}

export const MAX_MAP_ZOOM = 16;

/** Beyond this zoom, the part of an overview tile that the native map enlarges is under a pixel. */
const MAX_OVERVIEW_ZOOM = 13;

/** Android looks three levels up for a missing tile, and may ask one level above the map's zoom. */
const MAX_OVERZOOM_LEVELS = 2;
const PREFETCH_MARGIN_POINTS = 48;

/**
 * Returns the tiles of `source` that the native map may ask for, coarsest first.
 * Which zoom it asks for depends on the platform and the pixel density, so three are covered.
 */
export function listVisibleTiles(viewport: Viewport, source: TileSource): Tile[] {
  const { zoom } = viewport;
  const bounds = getPaddedBounds(viewport, createPadding(-PREFETCH_MARGIN_POINTS));
  const zooms = [Math.floor(zoom) - 1, Math.floor(zoom), Math.round(zoom)]
    .map((z) => Math.min(z, source.maxZoom))
    .filter((z) => z >= source.minZoom);
  return [...new Set(zooms)]
    .flatMap((z) => listTiles(bounds, z))
    .filter((tile) => boundsTouchTile(source.bounds, tile));
}

/** Returns how far the map may zoom in on `position` and still draw something. */
export function getMaxZoom(regions: readonly TileSource[], position: LatLon): number {
  const zooms = regions
    .filter(({ bounds }) => containsPosition(bounds, position))
    .map(({ maxZoom }) => maxZoom + MAX_OVERZOOM_LEVELS);
  return Math.min(MAX_MAP_ZOOM, Math.max(MAX_OVERVIEW_ZOOM, ...zooms));
}
