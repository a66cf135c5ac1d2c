import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { unzipSync } from "fflate";
import archiveAsset from "@/assets/map/vectors.zip";
import { getAncestorTile, getTileKey, type Tile } from "@/domain/geo/tiles";
import type { TileLayer } from "@/domain/maps/mapRegion";
import { decodeVectorTile, type VectorOverview } from "@/domain/maps/overview/vectorTile";
import type { Task } from "@/domain/tasks/task";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import { cacheByFileStore } from "./cacheByFileStore";
import { forEachInSlices } from "./forEachInSlices";

/** Holds tiles of one colour, which are the ground that the overview's shapes are drawn on. */
export const LAND_DIRECTORY = "maps/land";

/** The archive holds one inner archive for each tile of this zoom, which keeps every directory short. */
const GROUP_ZOOM = 4;
const MAX_DECODED_TILE_COUNT = 24;

const loadArchive = cacheByFileStore((files) => files.readAsset(archiveAsset));

function readEntry(archive: Uint8Array, entryName: string): Uint8Array | undefined {
  return unzipSync(archive, { filter: ({ name }) => name === entryName })[entryName];
}

function* readVectorTile(archive: Uint8Array, tile: Tile): Task<VectorOverview> {
  const group = readEntry(archive, getTileKey(getAncestorTile(tile, GROUP_ZOOM)));
  // The archive has no entry for a tile without features.
  const bytes = group && readEntry(group, getTileKey(tile));
  if (!bytes) {
    return { places: [], shapes: [] };
  }
  yield;
  return yield* decodeVectorTile(JSON.parse(new TextDecoder().decode(bytes)), getTileKey(tile));
}

/** By tile key, oldest first. A list of thumbnails asks for the same few tiles in every row. */
const decodedTiles = new Map<string, Promise<VectorOverview>>();

function loadVectorTile(archive: Uint8Array, tile: Tile): Promise<VectorOverview> {
  const key = getTileKey(tile);
  const decodedTile = decodedTiles.get(key) ?? runTaskInSlices(readVectorTile(archive, tile));
  decodedTiles.set(key, decodedTile);
  if (decodedTiles.size > MAX_DECODED_TILE_COUNT) {
    const [oldestKey] = decodedTiles.keys();
    decodedTiles.delete(oldestKey);
  }
  return decodedTile;
}

export async function loadVectorOverview(
  files: FileStore,
  tiles: readonly Tile[]
): Promise<VectorOverview> {
  const archive = await loadArchive(files);
  // Inflating a tile must not extend the event-loop turn of the render that asked for it.
  await new Promise((resolve) => setTimeout(resolve, 0));
  const overview: VectorOverview = { places: [], shapes: [] };
  await forEachInSlices(tiles, async (tile) => {
    const { places, shapes } = await loadVectorTile(archive, tile);
    overview.places.push(...places);
    overview.shapes.push(...shapes);
  });
  return overview;
}

/** Resolves to whether any of `tiles` was missing from the disk. */
export async function writeLandTiles(
  files: FileStore,
  tiles: readonly Tile[],
  theme: TileLayer
): Promise<boolean> {
  let image: Uint8Array | undefined;
  for (const tile of tiles) {
    const path = `${LAND_DIRECTORY}/${theme}/${getTileKey(tile)}`;
    if ((await files.getSizeBytes(path)) === null) {
      image ??= readEntry(await loadArchive(files), `land/${theme}`) as Uint8Array;
      await files.write(path, image);
    }
  }
  return image !== undefined;
}
