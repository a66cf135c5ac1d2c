import worldElevationAsset from "@/assets/terrain/world-elevation.zip";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { getTileKey, type Tile } from "@/domain/geo/tiles";
import { createGroundData } from "@/domain/terrain/createGroundData";
import type { GroundData } from "@/domain/terrain/groundData";
import type { GroundTile } from "@/domain/terrain/groundTile";
import { MAX_GROUND_TILE_COUNT, selectGroundTiles } from "@/domain/terrain/selectGroundTiles";
import type { Terrain } from "@/domain/terrain/terrain";
import { createWorldTerrain } from "@/domain/terrain/worldElevation";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { cacheByFileStore } from "@/services/maps/cacheByFileStore";
import type { MapServices } from "@/services/maps/regionCatalog";
import { readGroundTile } from "./readGroundTile";

const MAX_CACHED_TILE_COUNT = 2 * MAX_GROUND_TILE_COUNT;
const MAX_CACHED_RESULT_COUNT = 4;
/** After this time a tile is read again, in case a download has replaced it. */
const TILE_LIFETIME_MILLIS = 10 * MILLIS_PER_MINUTE;
const UNKNOWN_TERRAIN: Terrain = { getElevation: () => null };

interface GroundCache {
  /** The latest results, so that the same tiles give the same object. */
  results: { ground: GroundData; tiles: GroundTile[]; world: Terrain }[];
  /** In the order in which they were read. */
  tiles: Map<string, { readAt: EpochMillis; tile: GroundTile }>;
}

const getCache = cacheByFileStore(() =>
  Promise.resolve<GroundCache>({ results: [], tiles: new Map() })
);
const loadWorldTerrain = cacheByFileStore(async (files) =>
  createWorldTerrain(await files.readAsset(worldElevationAsset))
);

async function loadTile(services: MapServices, { tiles }: GroundCache, address: Tile) {
  const key = getTileKey(address);
  const now = services.clock.getTime();
  const cached = tiles.get(key);
  if (cached && Math.abs(now - cached.readAt) < TILE_LIFETIME_MILLIS) {
    return cached.tile;
  }
  const tile = await readGroundTile(services, address);
  tiles.delete(key);
  if (tile) {
    tiles.set(key, { readAt: now, tile });
  }
  if (tiles.size > MAX_CACHED_TILE_COUNT) {
    const [oldestKey] = tiles.keys();
    tiles.delete(oldestKey);
  }
  return tile;
}

/**
 * Returns the terrain service for `bounds`, which gives coarse elevation outside them too.
 * In bounds that need too many tiles, those under `focus` are loaded.
 */
export function loadGroundData(
  services: MapServices,
  bounds: Bounds,
  focus: readonly LatLon[] = []
): Promise<GroundData> {
  return loadGroundTiles(services, selectGroundTiles(bounds, focus));
}

export async function loadGroundTiles(
  services: MapServices,
  addresses: readonly Tile[]
): Promise<GroundData> {
  const cache = await getCache(services.files);
  const [world, loadedTiles] = await Promise.all([
    // A failed read leaves the elevation unknown, and the next call tries again.
    loadWorldTerrain(services.files).catch(() => UNKNOWN_TERRAIN),
    Promise.all(addresses.map((tile) => loadTile(services, cache, tile))),
  ]);
  const tiles = loadedTiles.filter((tile) => tile !== null);
  const result = cache.results.find(
    (earlier) =>
      earlier.world === world &&
      earlier.tiles.length === tiles.length &&
      earlier.tiles.every((tile, index) => tile === tiles[index])
  ) ?? { ground: createGroundData(tiles, world), tiles, world };
  cache.results = [...new Set([result, ...cache.results])].slice(0, MAX_CACHED_RESULT_COUNT);
  return result.ground;
}
