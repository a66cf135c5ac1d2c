import { type ReactNode, startTransition, useEffect, useState } from "react";
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg from "react-native-svg";
import { DeferredMount } from "@/components/ui/DeferredMount";
import { getBoundsCenter } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import { getTileBounds, type Tile } from "@/domain/geo/tiles";
import {
  createPadding,
  fitViewport,
  getScreenPoint,
  getWorldSizePoints,
  type Viewport,
} from "@/domain/maps/viewport";
import { useColorScheme } from "@/hooks/useColors";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useMapColors } from "@/hooks/useMapColors";
import { useServices } from "@/hooks/useServices";
import {
  loadThumbnailImages,
  MAX_THUMBNAIL_ZOOM,
  type TileImage,
} from "@/services/maps/thumbnailTiles";
import { OverviewBackdrop } from "./OverviewBackdrop";

const PADDING_FRACTION = 0.16;

function getTileFrame(viewport: Viewport, tile: Tile) {
  const bounds = getTileBounds(tile);
  const size = getWorldSizePoints(viewport.zoom - tile.z);
  const { x, y } = getScreenPoint(viewport, {
    lat: bounds.north,
    lon: getBoundsCenter(bounds).lon,
  });
  return { height: size, left: x - size / 2, top: y, width: size };
}

function TileImages({ viewport }: { viewport: Viewport }): ReactNode {
  const services = useServices();
  const theme = useColorScheme();
  const viewportKey = JSON.stringify(viewport);
  const [images, setImages] = useState<TileImage[] | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    // The drawing above the tiles is the content, so it stands alone when they cannot be read.
    loadThumbnailImages(services, JSON.parse(viewportKey), theme, controller.signal)
      .catch(() => [])
      .then((loadedImages) => {
        if (!controller.signal.aborted) {
          startTransition(() => setImages(loadedImages));
        }
      });
    return () => {
      controller.abort();
      setImages(null);
    };
  }, [services, theme, viewportKey]);

  if (images?.length === 0) {
    return <OverviewBackdrop viewport={viewport} />;
  }
  return images?.map(({ key, tile, uri }) => (
    <Image
      fadeDuration={0}
      key={key}
      source={{ uri }}
      style={[styles.tile, getTileFrame(viewport, tile)]}
    />
  ));
}

interface TileBackdropProps {
  bounds: Bounds | null;
  /** Returns the SVG elements to draw over the tiles. */
  renderShapes: (viewport: Viewport) => ReactNode;
  /** Must give the view a size. */
  style?: StyleProp<ViewStyle>;
}

/** A still, decorative picture of the map around `bounds`. It is cheap enough for a list row. */
export function TileBackdrop({ bounds, renderShapes, style }: TileBackdropProps): ReactNode {
  const colors = useMapColors();
  const { handleLayout, ...size } = useLayoutSize();
  const viewport =
    bounds && size.width > 0
      ? fitViewport(bounds, {
          maxZoom: MAX_THUMBNAIL_ZOOM,
          padding: createPadding(Math.min(size.width, size.height) * PADDING_FRACTION),
          size,
        })
      : null;

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.frame, { backgroundColor: colors.overview }, style]}
    >
      {viewport ? (
        // A list reuses its rows. The key clears the old picture, and the new one renders in slices.
        <DeferredMount key={JSON.stringify(bounds)}>
          <TileImages viewport={viewport} />
          <Svg {...size} style={StyleSheet.absoluteFill}>
            {renderShapes(viewport)}
          </Svg>
        </DeferredMount>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  tile: { position: "absolute" },
});
