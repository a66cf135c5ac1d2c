import type { ReactNode } from "react";
import { boundsOverlap } from "@/domain/maps/offlineArea";
import { MIN_VECTOR_OVERVIEW_ZOOM } from "@/domain/maps/overview/vectorTile";
import type { Viewport } from "@/domain/maps/viewport";
import { MAX_MAP_ZOOM } from "@/domain/maps/visibleTiles";
import { useColorScheme } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { useServices } from "@/hooks/useServices";
import { BUNDLE_LAYERS, WORLD_LAYER } from "@/services/maps/bundle";
import { BUNDLE_DIRECTORY } from "@/services/maps/bundleExtractor";
import { getDetailDirectory } from "@/services/maps/tileFiles";
import { LAND_DIRECTORY } from "@/services/maps/vectorOverview";
import { useMapDataStore } from "@/store/useMapDataStore";

const DETAIL_TILE_SIZE_PIXELS = 768;

/**
 * The bundled layers and the detailed one above them, all read from the disk. Where the world
 * tiles would blur, plain land replaces them, and `OverviewLayer` draws on it.
 *
 * In offline mode `urlTemplate` is never requested, but a change to it makes both platforms read
 * the files again. iOS then moves that layer above the other tile layers and keeps the shapes
 * on top (`update` in AIRMapUrlTile.m), so each layer's revision includes those of the layers below.
 * Every layer stays mounted, because iOS draws one that mounts later over the shapes.
 */
export function TileLayers({ viewport }: { viewport: Viewport }): ReactNode {
  const { UrlTile } = useMapComponents();
  const { files } = useServices();
  const theme = useColorScheme();
  const bundleRevision = useMapDataStore((state) => state.bundleRevision);
  const detailRevision = useMapDataStore((state) => state.detailRevision);
  const isPlainLand = viewport.zoom >= MIN_VECTOR_OVERVIEW_ZOOM;
  // Beyond a layer's bounds, the native map would enlarge its coarse tiles over the overview.
  const opacities = BUNDLE_LAYERS.map((layer) =>
    layer === WORLD_LAYER || boundsOverlap(layer.bounds, viewport.bounds) ? 1 : 0
  );
  const baseRevision = [isPlainLand ? "land" : "world", ...opacities, bundleRevision].join("-");
  const layers = [
    ...BUNDLE_LAYERS.map((layer, index) => ({
      ...layer,
      directory:
        layer === WORLD_LAYER && isPlainLand
          ? `${LAND_DIRECTORY}/${theme}`
          : `${BUNDLE_DIRECTORY}/${layer.id}/${theme}`,
      opacity: opacities[index],
      revision: baseRevision,
    })),
    {
      directory: getDetailDirectory(theme),
      id: "detail",
      maxZoom: MAX_MAP_ZOOM,
      opacity: 1,
      revision: `${baseRevision}-${detailRevision}`,
      tileSize: DETAIL_TILE_SIZE_PIXELS,
    },
  ];
  return layers.map(({ directory, id, maxZoom, opacity, revision, tileSize }, index) => (
    <UrlTile
      key={id}
      maximumNativeZ={maxZoom}
      offlineMode
      opacity={opacity}
      shouldReplaceMapContent={index === 0}
      tileCachePath={files.getAbsolutePath(directory)}
      tileSize={tileSize}
      urlTemplate={`https://tiles.invalid/${revision}/{z}/{x}/{y}`}
      zIndex={index - layers.length}
    />
  ));
}
