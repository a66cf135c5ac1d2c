import pLimit from "p-limit";
import { getLayerTileKey, type LayerTile } from "@/domain/maps/mapRegion";
import type { FileStore } from "@/services/files";
import { readVersionedFile, writeVersionedFile } from "@/services/flights/versionedFile";
import { isTileInAreas, loadAreas } from "./areaList";
import { cacheByFileStore } from "./cacheByFileStore";
import { forEachInSlices } from "./forEachInSlices";
import { getTilePath } from "./tileFiles";

const MAX_CACHE_BYTES = 150_000_000;

const INDEX_PATH = "maps/cache.json";

/** A tile that was fetched for the map on screen or for a landing assessment. */
export interface CacheEntry extends LayerTile {
  byteCount: number;
  version: string;
}

/** `entries` is ordered from the least to the most recently used. */
export const loadCacheIndex = cacheByFileStore(async (files) => {
  // Without its entry a tile is fetched again, so an unreadable index loses no data.
  const entries = await readVersionedFile<CacheEntry[]>(files, INDEX_PATH).catch(() => null);
  return {
    entries: new Map((entries ?? []).map((entry) => [getLayerTileKey(entry), entry])),
    runExclusively: pLimit(1),
  };
});

/** Adds `entry`, or marks it as the most recently used. `trimCache` saves the change. */
export async function touchCacheEntry(files: FileStore, entry: CacheEntry): Promise<void> {
  const { entries } = await loadCacheIndex(files);
  entries.delete(getLayerTileKey(entry));
  entries.set(getLayerTileKey(entry), entry);
}

/** Leaves the tile's file in place. `trimCache` saves the change. */
export async function removeCacheEntry(files: FileStore, tile: LayerTile): Promise<void> {
  (await loadCacheIndex(files)).entries.delete(getLayerTileKey(tile));
}

export async function getCacheSizeBytes(files: FileStore): Promise<number> {
  const { entries } = await loadCacheIndex(files);
  return [...entries.values()].reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/**
 * Evicts the least recently used tiles down to `maxBytes` and saves the index.
 * A tile in an offline area loses its entry and keeps its file, which the area now owns.
 */
export async function trimCache(files: FileStore, maxBytes = MAX_CACHE_BYTES): Promise<void> {
  const { entries, runExclusively } = await loadCacheIndex(files);
  await runExclusively(async () => {
    let excessBytes = (await getCacheSizeBytes(files)) - maxBytes;
    const evictedEntries: CacheEntry[] = [];
    for (const entry of entries.values()) {
      if (excessBytes <= 0) {
        break;
      }
      excessBytes -= entry.byteCount;
      evictedEntries.push(entry);
    }
    await forEachInSlices(evictedEntries, async (entry) => {
      if (!isTileInAreas(await loadAreas(files), entry)) {
        await files.delete(getTilePath(entry));
      }
      entries.delete(getLayerTileKey(entry));
    });
    await writeVersionedFile(files, INDEX_PATH, [...entries.values()]);
  });
}
