import { getTileKey, type Tile } from "@/domain/geo/tiles";
import type { LayerTile } from "@/domain/maps/mapRegion";
import { type GroundTile, openGroundTile } from "@/domain/terrain/groundTile";
import { type EpochMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { FileStore } from "@/services/files";
import { cacheByFileStore } from "@/services/maps/cacheByFileStore";
import type { MapServices } from "@/services/maps/regionCatalog";
import { cacheTile, saveCache } from "@/services/maps/tileCache";
import { getTilePath } from "@/services/maps/tileFiles";

/** Keeps a stalled connection from delaying every live prediction by the request's timeout. */
export const RETRY_DELAY_MILLIS = 30 * MILLIS_PER_SECOND;

const getFailureTimes = cacheByFileStore(() => Promise.resolve(new Map<string, EpochMillis>()));

/** Deletes a corrupt file, so that the tile is fetched again and its offline area counts as incomplete. */
async function readStoredTile(files: FileStore, tile: LayerTile): Promise<GroundTile | null> {
  const bytes = await files.readBytes(getTilePath(tile));
  try {
    return bytes && openGroundTile(tile, bytes);
  } catch {
    await files.delete(getTilePath(tile));
    return null;
  }
}

async function fetchTile(services: MapServices, tile: LayerTile): Promise<GroundTile | null> {
  const { clock, files } = services;
  const failureTimes = await getFailureTimes(files);
  const failedAt = failureTimes.get(getTileKey(tile)) ?? Number.NEGATIVE_INFINITY;
  if (Math.abs(clock.getTime() - failedAt) < RETRY_DELAY_MILLIS) {
    return null;
  }
  try {
    const bytes = await cacheTile(services, tile);
    if (bytes) {
      saveCache(files);
    }
    return bytes && openGroundTile(tile, bytes);
  } catch {
    failureTimes.set(getTileKey(tile), clock.getTime());
    return null;
  }
}

/**
 * Returns a ground tile from the disk, or else from the server, or null when neither has an intact
 * one. A stored tile of an earlier build is replaced in the background.
 */
export async function readGroundTile(
  services: MapServices,
  { x, y, z }: Tile
): Promise<GroundTile | null> {
  const tile: LayerTile = { layer: "ground", x, y, z };
  const storedTile = await readStoredTile(services.files, tile).catch(() => null);
  const fetchedTile = fetchTile(services, tile);
  return storedTile ?? fetchedTile;
}
