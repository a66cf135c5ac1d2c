import { toBase64 } from "@exodus/bytes/base64.js";
import { countTiles, getAncestorTile, getTileKey, listTiles, type Tile } from "@/domain/geo/tiles";
import { boundsTouchTile, type TileLayer } from "@/domain/maps/mapRegion";
import { MIN_VECTOR_OVERVIEW_ZOOM } from "@/domain/maps/overview/vectorTile";
import type { Viewport } from "@/domain/maps/viewport";
import type { FileStore } from "@/services/files";
import { BUNDLE_LAYERS, bundleExtractor, WORLD_LAYER } from "./bundle";
import { getImageType } from "./mapServer";
import type { MapServices } from "./regionCatalog";
import { cacheTiles } from "./tileCache";
import { getTilePath } from "./tileFiles";

/** A tile enlarged further than this is a blur. */
const MAX_OVERZOOM_LEVELS = 3;
const MAX_SMALL_TILE_COUNT = 4;

export const MAX_THUMBNAIL_ZOOM = 14;

export interface TileImage {
  key: string;
  tile: Tile;
  /** A data URI: on iOS, `Image` appends ".png" to a file name without an extension. */
  uri: string;
}

/** A small picture takes the next zoom, whose place names are half the size. */
function getTileZoom({ bounds, zoom }: Viewport): number {
  const nearestZoom = Math.max(0, Math.round(zoom));
  const isSmall = countTiles(bounds, nearestZoom + 1) <= MAX_SMALL_TILE_COUNT;
  return Math.min(MAX_THUMBNAIL_ZOOM, isSmall ? nearestZoom + 1 : nearestZoom);
}

function createImage(source: string, tile: Tile, bytes: Uint8Array): TileImage {
  return {
    key: `${source}/${getTileKey(tile)}`,
    tile,
    uri: `data:${getImageType(bytes)};base64,${toBase64(bytes)}`,
  };
}

async function readBundleImages(
  files: FileStore,
  viewport: Viewport,
  theme: TileLayer
): Promise<TileImage[]> {
  const zoom = getTileZoom(viewport);
  const images: TileImage[] = [];
  for (const { bounds, id, maxZoom, minZoom } of BUNDLE_LAYERS) {
    const isSharp =
      id === WORLD_LAYER.id
        ? viewport.zoom < MIN_VECTOR_OVERVIEW_ZOOM
        : zoom <= maxZoom + MAX_OVERZOOM_LEVELS;
    const tiles =
      zoom >= minZoom && isSharp ? listTiles(viewport.bounds, Math.min(zoom, maxZoom)) : [];
    for (const tile of tiles.filter((candidate) => boundsTouchTile(bounds, candidate))) {
      const bytes = await bundleExtractor.readEntry(files, `${id}/${theme}/${getTileKey(tile)}`);
      if (bytes) {
        images.push(createImage(id, tile, bytes));
      }
    }
  }
  return images;
}

async function readDetailImage(
  files: FileStore,
  tile: Tile,
  layer: TileLayer
): Promise<TileImage[]> {
  for (let { z } = tile; z >= Math.max(0, tile.z - MAX_OVERZOOM_LEVELS); z -= 1) {
    const ancestor = getAncestorTile(tile, z);
    const bytes = await files.readBytes(getTilePath({ ...ancestor, layer }));
    if (bytes) {
      return [createImage("detail", ancestor, bytes)];
    }
  }
  return [];
}

/** Returns the images that cover `viewport`, bottom first. Detailed tiles are fetched when online. */
export async function loadThumbnailImages(
  services: MapServices,
  viewport: Viewport,
  theme: TileLayer,
  signal: AbortSignal
): Promise<TileImage[]> {
  const tiles = listTiles(viewport.bounds, getTileZoom(viewport));
  await cacheTiles(
    services,
    tiles.map((tile) => ({ ...tile, layer: theme })),
    signal
  );
  const detailImages = await Promise.all(
    tiles.map((tile) => readDetailImage(services.files, tile, theme))
  );
  const distinctImages = new Map(detailImages.flat().map((image) => [image.key, image]));
  return [
    ...(await readBundleImages(services.files, viewport, theme)),
    ...[...distinctImages.values()].sort((a, b) => a.tile.z - b.tile.z),
  ];
}
