import pLimit from "p-limit";
import { getLayerTileKey, getTileVersion, type LayerTile } from "@/domain/maps/mapRegion";
import type { FileStore } from "@/services/files";
import { isTileInAreas, loadAreas } from "./areaList";
import { cacheByFileStore } from "./cacheByFileStore";
import { loadCacheIndex, touchCacheEntry, trimCache } from "./cacheIndex";
import { fetchTile } from "./mapServer";
import { loadRegions, type MapServices } from "./regionCatalog";
import { DISK_RESERVE_BYTES, getTilePath, hasTileFile } from "./tileFiles";

const TILE_TIMEOUT_MILLIS = 8000;
const CONCURRENT_REQUEST_COUNT = 6;

const getPendingRequests = cacheByFileStore(() =>
  Promise.resolve(new Map<string, Promise<Uint8Array | null>>())
);

async function isTileCurrent(files: FileStore, tile: LayerTile, version: string): Promise<boolean> {
  if (!(await hasTileFile(files, tile))) {
    return false;
  }
  const entry = (await loadCacheIndex(files)).entries.get(getLayerTileKey(tile));
  if (entry?.version === version) {
    await touchCacheEntry(files, entry);
    return true;
  }
  // An offline area is updated as a whole, when the user asks for it.
  return isTileInAreas(await loadAreas(files), tile);
}

async function storeTile(files: FileStore, tile: LayerTile, bytes: Uint8Array, version: string) {
  if ((await files.getAvailableBytes()) > DISK_RESERVE_BYTES) {
    await files.write(getTilePath(tile), bytes);
    await touchCacheEntry(files, { ...tile, byteCount: bytes.length, version });
  }
}

async function updateTile(services: MapServices, tile: LayerTile): Promise<Uint8Array | null> {
  const { files, network } = services;
  const version = getTileVersion((await loadRegions(services)) ?? [], tile);
  if (!version || (await isTileCurrent(files, tile, version)) || !(await network.isConnected())) {
    return null;
  }
  const signal = AbortSignal.timeout(TILE_TIMEOUT_MILLIS);
  const bytes = await fetchTile(network, tile, { signal, version });
  if (bytes) {
    // The caller can use the bytes even when the disk does not take them.
    await storeTile(files, tile, bytes, version).catch(() => undefined);
  }
  return bytes;
}

/**
 * Fetches and caches `tile`. Returns null without a request when the stored tile is current, the
 * phone is offline or the server has no detail there. Rejects when the request fails.
 */
export async function cacheTile(
  services: MapServices,
  tile: LayerTile
): Promise<Uint8Array | null> {
  const requests = await getPendingRequests(services.files);
  const key = getLayerTileKey(tile);
  const request =
    requests.get(key) ?? updateTile(services, tile).finally(() => requests.delete(key));
  requests.set(key, request);
  return request;
}

/** Applies the cache's size limit. A failure is harmless, because the next call repeats the work. */
export function saveCache(files: FileStore): Promise<void> {
  return trimCache(files).catch(() => undefined);
}

/**
 * Caches `tiles` in order and returns how many were fetched.
 * Once `signal` is aborted or a request fails, no other request starts.
 */
export async function cacheTiles(
  services: MapServices,
  tiles: readonly LayerTile[],
  signal: AbortSignal
): Promise<number> {
  let fetchedCount = 0;
  let hasFailed = false;
  await pLimit(CONCURRENT_REQUEST_COUNT).map(tiles, async (tile) => {
    try {
      if (!(signal.aborted || hasFailed) && (await cacheTile(services, tile))) {
        fetchedCount += 1;
      }
    } catch {
      hasFailed = true;
    }
  });
  if (fetchedCount > 0) {
    await saveCache(services.files);
  }
  return fetchedCount;
}
