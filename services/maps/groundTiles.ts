import type { Tile } from "@/domain/geo/tiles";
import type { LayerTile } from "@/domain/maps/mapRegion";
import type { MapServices } from "./regionCatalog";
import { cacheTile, saveCache } from "./tileCache";
import { getTilePath } from "./tileFiles";

async function fetchGroundTile(services: MapServices, tile: LayerTile): Promise<Uint8Array | null> {
  const bytes = await cacheTile(services, tile).catch(() => null);
  if (bytes) {
    saveCache(services.files);
  }
  return bytes;
}

/**
 * Returns a ground tile from the disk, or else from the server. Returns null where the server has
 * none or cannot be reached. A stored tile of an earlier build is replaced in the background.
 */
export async function readGroundTile(
  services: MapServices,
  { x, y, z }: Tile
): Promise<Uint8Array | null> {
  const tile: LayerTile = { layer: "ground", x, y, z };
  const storedBytes = await services.files.readBytes(getTilePath(tile));
  const fetchedBytes = fetchGroundTile(services, tile);
  return storedBytes ?? fetchedBytes;
}
