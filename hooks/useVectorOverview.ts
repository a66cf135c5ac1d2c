import { startTransition, useEffect, useState } from "react";
import {
  listVectorTiles,
  MIN_VECTOR_OVERVIEW_ZOOM,
  type VectorOverview,
} from "@/domain/maps/overview/vectorTile";
import {
  getOverviewBounds,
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
  const tilesJson = JSON.stringify(listVectorTiles(getOverviewBounds(viewport), viewport.zoom));

  useEffect(() => {
    if (!isShown) {
      return;
    }
    let isCurrent = true;
    loadVectorOverview(files, JSON.parse(tilesJson)).then(
      (loadedOverview) => isCurrent && startTransition(() => setOverview(loadedOverview)),
      () => setOverview(null)
    );
    return () => {
      isCurrent = false;
    };
  }, [files, isShown, tilesJson]);

  const areaLayers = BUNDLE_LAYERS.filter((layer) => layer !== WORLD_LAYER);
  const detailBounds = [...areaLayers, ...(isDetailMissing ? [] : regions)]
    .filter(({ minZoom }) => Math.round(viewport.zoom) >= minZoom)
    .map(({ bounds }) => bounds);
  return isShown && overview ? selectVisibleOverview(overview, viewport, detailBounds) : null;
}
