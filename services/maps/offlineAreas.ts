import pLimit from "p-limit";
import { getTileVersion, type LayerTile } from "@/domain/maps/mapRegion";
import { isAreaOutdated, type OfflineArea } from "@/domain/maps/offlineArea";
import { commonText } from "@/i18n/common";
import { ServerUnavailableError } from "@/services/api/errors";
import type { FileStore } from "@/services/files";
import type { Network } from "@/services/network";
import { deleteAreaList, isTileInAreas, loadAreas, updateArea, updateAreas } from "./areaList";
import { removeCacheEntry, trimCache } from "./cacheIndex";
import { forEachInSlices } from "./forEachInSlices";
import { type AreaListing, fetchAreaListing, fetchTile } from "./mapServer";
import type { MapServices } from "./regionCatalog";
import { saveCache } from "./tileCache";
import {
  DETAIL_DIRECTORY,
  DISK_RESERVE_BYTES,
  getTilePath,
  hasTileFile,
  listStoredTiles,
} from "./tileFiles";

const TILE_TIMEOUT_MILLIS = 20_000;
/** A crowded network drops single requests, which must not stop a download of thousands. */
const MAX_ATTEMPT_COUNT = 3;
const CONCURRENT_REQUEST_COUNT = 6;
/** Progress is saved after each batch, so an interrupted download repeats at most one. */
const BATCH_TILE_COUNT = 24;

export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super("The disk has no room for the offline area's tiles.", options);
    this.name = "StorageFullError";
  }
}

export class NoDetailError extends Error {
  constructor() {
    super("The server lists no tiles for the offline area's bounds.");
    this.name = "NoDetailError";
  }
}

export interface AreaUsage {
  byteCount: number;
  tileCount: number;
}

interface DownloadOptions {
  onProgress: (storedFraction: number) => void;
  signal: AbortSignal;
}

export function summarizeListing({ byteCount, coveredFraction, regions, tiles }: AreaListing) {
  return {
    byteCount,
    coveredFraction,
    regionVersions: Object.fromEntries(regions.map(({ id, version }) => [id, version])),
    tileCount: tiles.length,
  };
}

export async function hasRoomFor(files: FileStore, byteCount: number): Promise<boolean> {
  return (await files.getAvailableBytes()) >= byteCount + DISK_RESERVE_BYTES;
}

function throwStorageFullError(cause: unknown): never {
  throw new StorageFullError({ cause });
}

async function fetchTileWithRetries(
  network: Network,
  tile: LayerTile,
  version: string,
  cancelSignal: AbortSignal
): Promise<Uint8Array | null> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const signal = AbortSignal.any([cancelSignal, AbortSignal.timeout(TILE_TIMEOUT_MILLIS)]);
    try {
      return await fetchTile(network, tile, { signal, version });
    } catch (error) {
      if (cancelSignal.aborted || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

async function downloadTile(
  { files, network }: MapServices,
  tile: LayerTile,
  version: string,
  cancelSignal: AbortSignal
): Promise<void> {
  const bytes = await fetchTileWithRetries(network, tile, version, cancelSignal);
  if (!bytes) {
    throw new ServerUnavailableError(commonText.serverFailed);
  }
  if (!(await hasRoomFor(files, bytes.length))) {
    throw new StorageFullError();
  }
  await files.write(getTilePath(tile), bytes).catch(throwStorageFullError);
  await removeCacheEntry(files, tile);
}

/** Waits for every started call before it rejects, so that nothing is written after a failure. */
async function runConcurrently<Item>(items: Item[], run: (item: Item) => Promise<void>) {
  const errors: unknown[] = [];
  await pLimit(CONCURRENT_REQUEST_COUNT).map(items, async (item) => {
    if (errors.length === 0) {
      await run(item).catch((error: unknown) => errors.push(error));
    }
  });
  if (errors.length > 0) {
    throw errors[0];
  }
}

/**
 * Stores the tiles of a saved area, continuing where an earlier call stopped. When the server's
 * tiles have changed it starts again, and each old tile stays usable until it is replaced.
 * Rejects when `signal` is aborted.
 */
export async function downloadArea(
  services: MapServices,
  area: OfflineArea,
  { onProgress, signal }: DownloadOptions
): Promise<void> {
  const { clock, files, network } = services;
  const listing = await fetchAreaListing(network, area.bounds, signal);
  const { regions, tiles } = listing;
  if (tiles.length === 0) {
    throw new NoDetailError();
  }
  const isSameListing = !isAreaOutdated(area, regions) && tiles.length === area.tileCount;
  const resumeIndex = isSameListing ? area.downloadedTileCount : 0;
  const saveProgress = (downloadedTileCount: number): Promise<void> =>
    updateArea(files, area.id, {
      ...summarizeListing(listing),
      downloadedTileCount,
      updatedAt: clock.getTime(),
    }).catch(throwStorageFullError);

  const pendingIndexes: number[] = [];
  await forEachInSlices(tiles.keys(), async (index) => {
    if (index >= resumeIndex || !(await hasTileFile(files, tiles[index]))) {
      pendingIndexes.push(index);
    }
  });
  let storedTileCount = tiles.length - pendingIndexes.length;
  try {
    for (let offset = 0; offset < pendingIndexes.length; offset += BATCH_TILE_COUNT) {
      const batch = pendingIndexes.slice(offset, offset + BATCH_TILE_COUNT);
      await saveProgress(batch[0]);
      await runConcurrently(batch, async (index) => {
        const tile = tiles[index];
        await downloadTile(services, tile, getTileVersion(regions, tile) ?? "", signal);
        storedTileCount += 1;
        onProgress(storedTileCount / tiles.length);
      });
    }
    await saveProgress(tiles.length);
  } finally {
    await saveCache(files);
  }
}

/** Counts the files on the disk, not the download's own record. */
export async function measureArea(files: FileStore, area: OfflineArea): Promise<AreaUsage> {
  const tiles = await listStoredTiles(files, area.bounds);
  let byteCount = 0;
  await forEachInSlices(tiles, async (tile) => {
    byteCount += (await files.getSizeBytes(getTilePath(tile))) ?? 0;
  });
  return { byteCount, tileCount: tiles.length };
}

/** Deletes the tiles that no other area needs. The area goes last, so a failure can be repeated. */
export async function deleteArea(files: FileStore, area: OfflineArea): Promise<void> {
  // On a full disk this cannot be saved, and the deletion must still free the space.
  await updateArea(files, area.id, { downloadedTileCount: 0 }).catch(() => undefined);
  await forEachInSlices(await listStoredTiles(files, area.bounds), async (tile) => {
    const otherAreas = (await loadAreas(files)).filter(({ id }) => id !== area.id);
    if (!isTileInAreas(otherAreas, tile)) {
      await files.delete(getTilePath(tile));
      await removeCacheEntry(files, tile);
    }
  });
  await updateAreas(files, (areas) => areas.filter(({ id }) => id !== area.id));
  await saveCache(files);
}

/** Deletes a list of areas that cannot be read, and every detailed tile, since none has an owner then. */
export async function deleteUnreadableAreas(files: FileStore): Promise<void> {
  await files.delete(DETAIL_DIRECTORY);
  await deleteAreaList(files);
  await trimCache(files, 0);
}
