import { useEffect, useState } from "react";
import { getTileKey, listTiles } from "@/domain/geo/tiles";
import { VECTOR_TILE_ZOOM, type VectorOverview } from "@/domain/maps/overview/vectorTile";
import {
  getOverviewBounds,
  MIN_VECTOR_OVERVIEW_ZOOM,
  selectVisibleOverview,
  type VisibleOverview,
} from "@/domain/maps/overview/visibleOverview";
import type { Viewport } from "@/domain/maps/viewport";
import { BUNDLE_LAYERS, WORLD_LAYER } from "@/services/maps/bundle";
import { loadVectorOverview } from "@/services/maps/vectorOverview";
import { useMapRegions } from "./useMapRegions";
import { useServices } from "./useServices";

/**
 * Returns the overview's shapes and places around the detailed tiles, or null at a zoom where the
 * world tiles are sharp. With `isDetailMissing` they are drawn within the server's regions too.
 */
export function useVectorOverview(
  viewport: Viewport,
  isDetailMissing: boolean
): VisibleOverview | null {
  const { files } = useServices();
  const regions = useMapRegions();
  const [overview, setOverview] = useState<VectorOverview | null>(null);
  const isShown = viewport.zoom >= MIN_VECTOR_OVERVIEW_ZOOM;
  // A string, so that a pan within the same tiles loads nothing.
  const joinedTileKeys = isShown
    ? listTiles(getOverviewBounds(viewport), VECTOR_TILE_ZOOM).map(getTileKey).join()
    : null;

  useEffect(() => {
    const controller = new AbortController();
    if (joinedTileKeys) {
      loadVectorOverview(files, joinedTileKeys.split(","), controller.signal).then(
        (loadedOverview) => loadedOverview && setOverview(loadedOverview),
        () => setOverview(null)
      );
    }
    return () => controller.abort();
  }, [files, joinedTileKeys]);

  const areaLayers = BUNDLE_LAYERS.filter((layer) => layer !== WORLD_LAYER);
  const detailBounds = [...areaLayers, ...(isDetailMissing ? [] : regions)]
    .filter(({ minZoom }) => Math.round(viewport.zoom) >= minZoom)
    .map(({ bounds }) => bounds);
  return isShown && overview ? selectVisibleOverview(overview, viewport, detailBounds) : null;
}
