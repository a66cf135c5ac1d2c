import { containsPosition, getBoundsCenter } from "@/domain/geo/bounds";
import { getTileAt, getTileKey } from "@/domain/geo/tiles";
import type { MapRegion, TileLayer } from "@/domain/maps/mapRegion";
import { MIN_VECTOR_OVERVIEW_ZOOM } from "@/domain/maps/overview/vectorTile";
import type { Viewport } from "@/domain/maps/viewport";
import { listVisibleTiles } from "@/domain/maps/visibleTiles";
import type { FileStore } from "@/services/files";
import { BUNDLE_LAYERS, bundleExtractor, WORLD_LAYER } from "@/services/maps/bundle";
import { cacheByFileStore } from "@/services/maps/cacheByFileStore";
import type { MapServices } from "@/services/maps/regionCatalog";
import { cacheTiles } from "@/services/maps/tileCache";
import { hasTileFile } from "@/services/maps/tileFiles";
import { writeLandTiles } from "@/services/maps/vectorOverview";
import { incrementRevision } from "./useMapDataStore";

/**
 * The detail at the centre of a map.
 * - `unavailable`: the server has none there, or has never listed its regions.
 * - `missing`: the server has some, and it is not on the phone.
 */
export type DetailStatus = "stored" | "unavailable" | "missing";

/** Extracts every bundled tile, once. Rejects when the disk is full. */
export const extractBundle = cacheByFileStore(async (files) => {
  if (await bundleExtractor.extractAll(files)) {
    incrementRevision("bundleRevision");
  }
});

/** Extracts the bundled tiles of `viewport`. Rejects when the disk is full. */
export async function loadBundledTiles(
  files: FileStore,
  viewport: Viewport,
  theme: TileLayer
): Promise<void> {
  if (
    viewport.zoom >= MIN_VECTOR_OVERVIEW_ZOOM &&
    (await writeLandTiles(files, listVisibleTiles(viewport, WORLD_LAYER), theme))
  ) {
    incrementRevision("bundleRevision");
  }
  const names = BUNDLE_LAYERS.flatMap((layer) =>
    listVisibleTiles(viewport, layer).map((tile) => `${layer.id}/${theme}/${getTileKey(tile)}`)
  );
  if (await bundleExtractor.extractEntries(files, names)) {
    incrementRevision("bundleRevision");
  }
}

/** Fetches the detailed tiles of `viewport` that are not on the phone, and has the maps draw them. */
export async function loadDetailTiles(
  services: MapServices,
  {
    regions,
    theme,
    viewport,
  }: { regions: readonly MapRegion[]; theme: TileLayer; viewport: Viewport },
  signal: AbortSignal
): Promise<DetailStatus> {
  const tiles = regions
    .flatMap((region) => listVisibleTiles(viewport, region))
    .map((tile) => ({ ...tile, layer: theme }));
  if ((await cacheTiles(services, tiles, signal)) > 0) {
    incrementRevision("detailRevision");
  }
  const center = getBoundsCenter(viewport.bounds);
  const centerRegion = regions.find(({ bounds }) => containsPosition(bounds, center));
  if (!centerRegion) {
    return "unavailable";
  }
  const centerTile = getTileAt(center, Math.min(Math.floor(viewport.zoom), centerRegion.maxZoom));
  const isStored =
    centerTile.z < centerRegion.minZoom ||
    (await hasTileFile(services.files, { ...centerTile, layer: theme }));
  return isStored ? "stored" : "missing";
}
