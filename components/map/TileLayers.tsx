import type { ReactNode } from "react";
import { MAX_MAP_ZOOM } from "@/domain/maps/visibleTiles";
import { useColorScheme } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { useServices } from "@/hooks/useServices";
import { BUNDLE_LAYERS } from "@/services/maps/bundle";
import { BUNDLE_DIRECTORY } from "@/services/maps/bundleExtractor";
import { getDetailDirectory } from "@/services/maps/tileFiles";
import { useMapDataStore } from "@/store/useMapDataStore";

const DETAIL_TILE_SIZE_PIXELS = 768;

/**
 * The bundled layers and the detailed one above them, all read from the disk.
 *
 * In offline mode `urlTemplate` is never requested, but a change to it makes both platforms read
 * the files again. iOS then moves that layer to the top, so the revision of each layer includes
 * those of the layers below it.
 */
export function TileLayers(): ReactNode {
  const { UrlTile } = useMapComponents();
  const { files } = useServices();
  const theme = useColorScheme();
  const bundleRevision = useMapDataStore((state) => state.bundleRevision);
  const detailRevision = useMapDataStore((state) => state.detailRevision);
  const layers = [
    ...BUNDLE_LAYERS.map((layer) => ({
      ...layer,
      directory: `${BUNDLE_DIRECTORY}/${layer.id}/${theme}`,
      revision: bundleRevision,
    })),
    {
      directory: getDetailDirectory(theme),
      id: "detail",
      maxZoom: MAX_MAP_ZOOM,
      revision: bundleRevision + detailRevision,
      tileSize: DETAIL_TILE_SIZE_PIXELS,
    },
  ];
  return layers.map(({ directory, id, maxZoom, revision, tileSize }, index) => (
    <UrlTile
      key={id}
      maximumNativeZ={maxZoom}
      offlineMode
      shouldReplaceMapContent={index === 0}
      tileCachePath={files.getAbsolutePath(directory)}
      tileSize={tileSize}
      urlTemplate={`https://tiles.invalid/${revision}/{z}/{x}/{y}`}
      zIndex={index - layers.length}
    />
  ));
}
