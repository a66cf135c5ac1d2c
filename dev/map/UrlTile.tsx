import { type Coords, type DoneCallback, GridLayer } from "leaflet";
import { useEffect } from "react";
import { useMap } from "react-leaflet";
import type { MapUrlTileProps } from "react-native-maps";
import { browserFiles } from "@/dev/standIns/browserFiles";
import { DOCUMENTS_PATH } from "@/dev/standIns/memoryFiles";

/** Android looks this many levels up for a missing tile; iOS looks further. */
const MAX_ANCESTOR_LEVELS = 3;
const CANVAS_SIZE = 512;

async function drawTile(
  canvas: HTMLCanvasElement,
  directory: string,
  { x, y, z }: Coords,
  maxNativeZoom: number
): Promise<void> {
  const firstZoom = Math.min(z, maxNativeZoom);
  for (
    let zoom = firstZoom;
    zoom >= Math.max(0, Math.min(firstZoom, z - MAX_ANCESTOR_LEVELS));
    zoom -= 1
  ) {
    const scale = 2 ** (z - zoom);
    const bytes = await browserFiles.readBytes(
      `${directory}/${zoom}/${Math.floor(x / scale)}/${Math.floor(y / scale)}`
    );
    if (bytes) {
      const image = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
      const size = image.width / scale;
      canvas
        .getContext("2d")
        ?.drawImage(
          image,
          (x % scale) * size,
          (y % scale) * size,
          size,
          size,
          0,
          0,
          CANVAS_SIZE,
          CANVAS_SIZE
        );
      return;
    }
  }
}

/** Implements `offlineMode`, which reads `tileCachePath/z/x/y` and never the URL. */
export function UrlTile({
  maximumNativeZ = 30,
  maximumZ,
  minimumZ,
  opacity = 1,
  tileCachePath = "",
  zIndex,
}: MapUrlTileProps): null {
  const map = useMap();
  useEffect(() => {
    const directory = tileCachePath.replace(DOCUMENTS_PATH, "");
    const layer = Object.assign(
      new GridLayer({ maxZoom: maximumZ, minZoom: minimumZ, opacity, zIndex }),
      {
        createTile(coords: Coords, done: DoneCallback): HTMLElement {
          const canvas = Object.assign(document.createElement("canvas"), {
            height: CANVAS_SIZE,
            width: CANVAS_SIZE,
          });
          drawTile(canvas, directory, coords, maximumNativeZ).then(() => done(undefined, canvas));
          return canvas;
        },
      }
    );
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, maximumNativeZ, maximumZ, minimumZ, opacity, tileCachePath, zIndex]);
  return null;
}
