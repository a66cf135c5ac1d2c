import type { Bounds } from "@/domain/geo/position";
import { getTileRange, rangeContainsTile } from "@/domain/geo/tiles";
import {
  getLayerTileKey,
  type LayerTile,
  TILE_LAYERS,
  type TileLayer,
} from "@/domain/maps/mapRegion";
import type { FileStore } from "@/services/files";
import { forEachInSlices } from "./forEachInSlices";

/** Offline areas and the cache share one directory, which the map draws as one layer. */
export const DETAIL_DIRECTORY = "maps/detail";

/** Tiles never take the last of the disk, which a flight's recording needs. */
export const DISK_RESERVE_BYTES = 100_000_000;

export function getDetailDirectory(layer: TileLayer): string {
  return `${DETAIL_DIRECTORY}/${layer}`;
}

export function getTilePath(tile: LayerTile): string {
  return `${DETAIL_DIRECTORY}/${getLayerTileKey(tile)}`;
}

export async function hasTileFile(files: FileStore, tile: LayerTile): Promise<boolean> {
  return (await files.getSizeBytes(getTilePath(tile))) !== null;
}

async function listNumbers(files: FileStore, directory: string): Promise<number[]> {
  return (await files.list(directory)).map(({ name }) => Number(name)).filter(Number.isInteger);
}

/** Returns the tiles on the disk that touch `bounds`, in every layer and at every zoom. */
export async function listStoredTiles(files: FileStore, bounds: Bounds): Promise<LayerTile[]> {
  const tiles: LayerTile[] = [];
  for (const layer of TILE_LAYERS) {
    for (const z of await listNumbers(files, getDetailDirectory(layer))) {
      const range = getTileRange(bounds, z);
      const directory = `${getDetailDirectory(layer)}/${z}`;
      const columns = (await listNumbers(files, directory)).filter((x) =>
        rangeContainsTile(range, { x, y: range.firstY, z })
      );
      await forEachInSlices(columns, async (x) => {
        const rows = await listNumbers(files, `${directory}/${x}`);
        tiles.push(
          ...rows.map((y) => ({ layer, x, y, z })).filter((tile) => rangeContainsTile(range, tile))
        );
      });
    }
  }
  return tiles;
}
