import { getBoundsCenter } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { countTiles, getTileAt, getTileKey, listTiles, type Tile } from "@/domain/geo/tiles";
import { GROUND_TILE_ZOOM } from "./groundData";

export const MAX_GROUND_TILE_COUNT = 64;
const WORLD_SIZE = 2 ** GROUND_TILE_ZOOM;

/**
 * Returns the tiles that cover `bounds`. When those are too many, returns the tiles under `focus`
 * in its order, followed by their neighbours. An empty `focus` stands for the centre of `bounds`.
 */
export function selectGroundTiles(bounds: Bounds, focus: readonly LatLon[]): Tile[] {
  if (countTiles(bounds, GROUND_TILE_ZOOM) <= MAX_GROUND_TILE_COUNT) {
    return listTiles(bounds, GROUND_TILE_ZOOM);
  }
  const tiles = new Map<string, Tile>();
  const addTile = (tile: Tile) => {
    if (tiles.size < MAX_GROUND_TILE_COUNT) {
      tiles.set(getTileKey(tile), tile);
    }
  };
  for (const position of focus.length > 0 ? focus : [getBoundsCenter(bounds)]) {
    addTile(getTileAt(position, GROUND_TILE_ZOOM));
  }
  for (const { x, y, z } of [...tiles.values()]) {
    for (const row of [y - 1, y, y + 1].filter((index) => index >= 0 && index < WORLD_SIZE)) {
      for (const column of [x - 1, x, x + 1]) {
        addTile({ x: (column + WORLD_SIZE) % WORLD_SIZE, y: row, z });
      }
    }
  }
  return [...tiles.values()];
}
