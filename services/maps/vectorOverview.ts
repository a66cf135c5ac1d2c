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

/** Holds tiles of one colour, which are the ground that the overview's shapes are drawn on. */
export const LAND_DIRECTORY = "maps/land";

/** The archive holds one inner archive for each tile of this zoom, which keeps every directory short. */
const GROUP_ZOOM = 4;

const loadArchive = cacheByFileStore((files) => files.readAsset(archiveAsset));

function readEntry(archive: Uint8Array, entryName: string): Uint8Array | undefined {
  return unzipSync(archive, { filter: ({ name }) => name === entryName })[entryName];
}

function* readVectorTiles(archive: Uint8Array, tiles: readonly Tile[]): Task<VectorOverview> {
  const overview: VectorOverview = { places: [], shapes: [] };
  for (const tile of tiles) {
    const group = readEntry(archive, getTileKey(getAncestorTile(tile, GROUP_ZOOM)));
    yield;
    // The archive has no entry for a tile without features.
    const bytes = group && readEntry(group, getTileKey(tile));
    yield;
    if (bytes) {
      const encodedTile = JSON.parse(new TextDecoder().decode(bytes));
      const { places, shapes } = yield* decodeVectorTile(encodedTile, getTileKey(tile));
      overview.places.push(...places);
      overview.shapes.push(...shapes);
    }
  }
  return overview;
}

/** Returns the features of `tiles`, or null once `signal` is aborted. */
export async function loadVectorOverview(
  files: FileStore,
  tiles: readonly Tile[],
  signal?: AbortSignal
): Promise<VectorOverview | null> {
  return runTaskInSlices(readVectorTiles(await loadArchive(files), tiles), signal);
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
