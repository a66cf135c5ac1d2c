import type { Bounds } from "@/domain/geo/position";
import { getTileKey, getTileRange, rangeContainsTile, type Tile } from "@/domain/geo/tiles";
import { GROUND_TILE_ZOOM } from "@/domain/terrain/groundData";

export const TILE_LAYERS = ["light", "dark", "ground"] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

export interface LayerTile extends Tile {
  layer: TileLayer;
}

/** An area for which the server has detailed tiles. */
export interface MapRegion {
  attribution: string;
  bounds: Bounds;
  hasGround: boolean;
  id: string;
  maxZoom: number;
  minZoom: number;
  name: string;
  /** Changes when the region's tiles change. */
  version: string;
}

export function getLayerTileKey(tile: LayerTile): string {
  return `${tile.layer}/${getTileKey(tile)}`;
}

export function boundsTouchTile(bounds: Bounds, tile: Tile): boolean {
  return rangeContainsTile(getTileRange(bounds, tile.z), tile);
}

function regionHasTile(region: MapRegion, tile: LayerTile): boolean {
  const hasZoom =
    tile.layer === "ground"
      ? region.hasGround && tile.z === GROUND_TILE_ZOOM
      : tile.z >= region.minZoom && tile.z <= region.maxZoom;
  return hasZoom && boundsTouchTile(region.bounds, tile);
}

/** Returns a value that changes with the server's content for `tile`, or null where it has none. */
export function getTileVersion(regions: readonly MapRegion[], tile: LayerTile): string | null {
  const versions = regions
    .filter((region) => regionHasTile(region, tile))
    .map(({ version }) => version);
  return versions.length > 0 ? versions.join("-") : null;
}
