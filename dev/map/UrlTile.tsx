import { type Coords, type DoneCallback, GridLayer } from "leaflet";
import { useEffect } from "react";
import { useMap } from "react-leaflet";
import type { MapUrlTileProps } from "react-native-maps";
import { browserFiles } from "@/dev/standIns/browserFiles";
import { DOCUMENTS_PATH } from "@/dev/standIns/memoryFiles";
import { getAncestorTile, getTileKey, type Tile } from "@/domain/geo/tiles";
import { TILE_SIZE_POINTS } from "@/domain/maps/viewport";

/** Android looks this many levels up for a missing tile; iOS looks further. */
const MAX_ANCESTOR_LEVELS = 3;
/** Tiles overlap a little, because the browser leaves seams between them at fractional zooms. */
const TILE_STYLE = { height: `${TILE_SIZE_POINTS + 0.5}px`, width: `${TILE_SIZE_POINTS + 0.5}px` };

interface TileDirectory {
  maxNativeZoom: number;
  path: string;
  tileSize: number;
}

async function findSource(tile: Tile, { maxNativeZoom, path }: TileDirectory) {
  const firstZoom = Math.min(tile.z, maxNativeZoom);
  const lastZoom = Math.max(0, Math.min(firstZoom, tile.z - MAX_ANCESTOR_LEVELS));
  for (let z = firstZoom; z >= lastZoom; z -= 1) {
    const filePath = `${path}/${getTileKey(getAncestorTile(tile, z))}`;
    const bytes = await browserFiles.readBytes(filePath);
    if (bytes) {
      return { bytes: bytes as Uint8Array<ArrayBuffer>, filePath, scale: 2 ** (tile.z - z) };
    }
  }
  return null;
}

/** A drawn tile names its file in `data-tile-path`, for the browser tests. */
async function drawTile(
  canvas: HTMLCanvasElement,
  tile: Tile,
  directory: TileDirectory
): Promise<void> {
  const source = await findSource(tile, directory);
  // Both platforms crop by the declared `tileSize`, in whole pixels.
  const cropSize = source ? Math.floor(directory.tileSize / source.scale) : 0;
  if (!source || cropSize === 0) {
    return;
  }
  const { bytes, filePath, scale } = source;
  const image = await createImageBitmap(new Blob([bytes]));
  Object.assign(canvas, { height: cropSize, width: cropSize });
  Object.assign(canvas.style, TILE_STYLE);
  canvas
    .getContext("2d")
    ?.drawImage(image, -(tile.x % scale) * cropSize, -(tile.y % scale) * cropSize);
  canvas.dataset.tilePath = filePath;
  image.close();
}

/**
 * Implements `offlineMode`, which reads `tileCachePath/z/x/y` and never the URL. As on a phone,
 * a tile that is on screen is read again only when a prop changes, `urlTemplate` included.
 */
export function UrlTile({
  maximumNativeZ = 30,
  opacity = 1,
  tileCachePath = "",
  tileSize = 256,
  urlTemplate,
  zIndex,
}: MapUrlTileProps): null {
  const map = useMap();
  useEffect(() => {
    const directory = {
      maxNativeZoom: maximumNativeZ,
      path: tileCachePath.replace(DOCUMENTS_PATH, ""),
      tileSize,
    };
    const layer = Object.assign(new GridLayer({ opacity, updateWhenIdle: false, zIndex }), {
      createTile(coords: Coords, done: DoneCallback): HTMLElement {
        const canvas = Object.assign(document.createElement("canvas"), { height: 1, width: 1 });
        drawTile(canvas, coords, directory).then(() => done(undefined, canvas));
        return canvas;
      },
      urlTemplate,
    });
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, maximumNativeZ, opacity, tileCachePath, tileSize, urlTemplate, zIndex]);
  return null;
}
