import { type ReactNode, type Ref, useEffect, useImperativeHandle, useMemo, useState } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import type { MapPressEvent } from "react-native-maps";
import { ZoneSheet } from "@/components/overlays/ZoneSheet";
import { DeferredMount } from "@/components/ui/DeferredMount";
import { Space } from "@/constants/Layout";
import type { Bounds, LatLon } from "@/domain/geo/position";
import {
  createPadding,
  getMetersPerPoint,
  type Padding,
  type Size,
  type Viewport,
} from "@/domain/maps/viewport";
import { FIESTA_OVERLAY_ID } from "@/domain/overlays/fiestaOverlay";
import type { Overlay } from "@/domain/overlays/overlay";
import {
  findPolygonAt,
  type LocatedFeature,
  locateFeatures,
  selectVisibleFeatures,
} from "@/domain/overlays/visibleFeatures";
import { useColorScheme } from "@/hooks/useColors";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useMapCamera } from "@/hooks/useMapCamera";
import { useMapColors } from "@/hooks/useMapColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { useMapOverlays } from "@/hooks/useMapOverlays";
import { MapScaleContext } from "@/hooks/useMapScale";
import { type TileStatus, useMapTiles } from "@/hooks/useMapTiles";
import { useServices } from "@/hooks/useServices";
import { useVectorOverview } from "@/hooks/useVectorOverview";
import { mapText } from "@/i18n/map";
import { convertFromLatLng } from "./coordinates";
import { MapFooter } from "./MapFooter";
import { MapUnavailable } from "./MapUnavailable";
import { OverlayLayer } from "./OverlayLayer";
import { OverviewLayer } from "./OverviewLayer";
import { RingLayer } from "./RingLayer";
import { TileLayers } from "./TileLayers";

const DEFAULT_PADDING = createPadding(Space.xxl);
const MIN_MAP_ZOOM = 2;
/** On iOS the library counts zoom levels in tiles of 512 points (`getZoomLevel` in AIRMap.mm). */
const NATIVE_ZOOM_OFFSET = Platform.OS === "ios" ? -1 : 0;
/** From this zoom on, a pilot could take the overview's empty land for open fields. */
const MIN_DETAIL_WARNING_ZOOM = 10;
const MIN_ZONE_WARNING_ZOOM = 7;

export interface MapCanvasHandle {
  moveTo: (bounds: Bounds) => void;
}

export interface MapCanvasProps {
  /** The height that a sheet covers. The scale bar, the credits and `focusBounds` stay above it. */
  bottomInset?: number;
  /** Map layers. */
  children?: ReactNode;
  /** The camera moves to these bounds whenever their values change. */
  focusBounds?: Bounds | null;
  /** The margins that controls cover, which `focusBounds` stays clear of. */
  focusPadding?: Padding;
  /** False where the screen has its own words for missing detail and approximate zones. */
  hasAccuracyWarnings?: boolean;
  onLongPress?: (position: LatLon) => void;
  /** Without it, a tap on a zone shows the zone's details. */
  onPress?: (position: LatLon) => void;
  /** Called when the camera has come to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Drawn instead of the user's overlays. */
  overlays?: readonly Overlay[];
  ref?: Ref<MapCanvasHandle>;
}

function getTileWarning(status: TileStatus, { zoom }: Viewport): string | false {
  const isRelevant = status === "storageFull" || zoom >= MIN_DETAIL_WARNING_ZOOM;
  return isRelevant && status !== "stored" && mapText.tileStatus[status];
}

function hasFiestaZones(shapes: readonly LocatedFeature[], { zoom }: Viewport): boolean {
  return (
    zoom >= MIN_ZONE_WARNING_ZOOM && shapes.some(({ overlayId }) => overlayId === FIESTA_OVERLAY_ID)
  );
}

function MapSurface({
  bottomInset = 0,
  children,
  focusBounds = null,
  focusPadding = DEFAULT_PADDING,
  hasAccuracyWarnings = true,
  onLongPress,
  onPress,
  onViewportChange,
  overlays,
  ref,
  size,
}: MapCanvasProps & { size: Size }): ReactNode {
  const { MapView } = useMapComponents();
  const theme = useColorScheme();
  const {
    handleReady,
    handleRegionChange,
    initialRegion,
    mapRef,
    maxZoom,
    moveTo,
    releaseFocus,
    viewport,
  } = useMapCamera({
    focusBounds,
    padding: focusPadding,
    size: { height: size.height - bottomInset, width: size.width },
  });
  const { isLoading, status: tileStatus } = useMapTiles(viewport);
  const overview = useVectorOverview(viewport, tileStatus === "missing");
  const { hasUnreadableZones, ringOverlays, zoneOverlays } = useMapOverlays(overlays);
  const features = useMemo(() => locateFeatures(zoneOverlays), [zoneOverlays]);
  const visibleFeatures = useMemo(
    () => selectVisibleFeatures(features, viewport),
    [features, viewport]
  );
  const [selection, setSelection] = useState<LocatedFeature | null>(null);

  useImperativeHandle(ref, () => ({ moveTo }));
  useEffect(() => {
    onViewportChange?.(viewport);
  }, [onViewportChange, viewport]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === "marker-press") {
      return;
    }
    const position = convertFromLatLng(nativeEvent.coordinate);
    if (onPress) {
      onPress(position);
    } else {
      setSelection(findPolygonAt(features, position));
    }
  }

  const warnings = [
    hasUnreadableZones && mapText.zonesUnreadable,
    hasAccuracyWarnings &&
      hasFiestaZones(visibleFeatures.shapes, viewport) &&
      mapText.approximateZones,
    visibleFeatures.isTruncated && mapText.zoomInForZones,
    hasAccuracyWarnings && getTileWarning(tileStatus, viewport),
  ].filter((warning) => warning !== false);

  return (
    <>
      <MapView
        initialRegion={initialRegion}
        mapPadding={{ bottom: bottomInset, left: 0, right: 0, top: 0 }}
        mapType="none"
        maxZoomLevel={maxZoom + NATIVE_ZOOM_OFFSET}
        minZoomLevel={MIN_MAP_ZOOM + NATIVE_ZOOM_OFFSET}
        moveOnMarkerPress={false}
        onDoublePress={releaseFocus}
        onLongPress={(event) => onLongPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
        onMapReady={handleReady}
        onPanDrag={releaseFocus}
        onPress={handlePress}
        onRegionChangeComplete={handleRegionChange}
        pitchEnabled={false}
        ref={mapRef}
        rotateEnabled={false}
        style={StyleSheet.absoluteFill}
        testID="map"
        toolbarEnabled={false}
        userInterfaceStyle={theme}
      >
        <TileLayers viewport={viewport} />
        {overview ? <OverviewLayer overview={overview} /> : null}
        {ringOverlays.map(({ id, ringCenter, ringRadiiM }) =>
          ringCenter ? (
            <RingLayer center={ringCenter} key={id} radiiM={ringRadiiM} viewport={viewport} />
          ) : null
        )}
        <DeferredMount>
          <OverlayLayer features={visibleFeatures} onSelect={setSelection} zoom={viewport.zoom} />
          <MapScaleContext value={getMetersPerPoint(viewport)}>{children}</MapScaleContext>
        </DeferredMount>
      </MapView>
      <MapFooter
        bottom={bottomInset}
        isLoading={isLoading}
        nearestTown={overview?.nearestTown ?? null}
        viewport={viewport}
        warnings={warnings}
      />
      {selection ? <ZoneSheet onClose={() => setSelection(null)} selection={selection} /> : null}
    </>
  );
}

/** The map with its tiles, overlays, scale bar and credits, filling its parent. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { map } = useServices();
  const { overview } = useMapColors();
  const windowSize = useWindowDimensions();
  const { handleLayout, ...layoutSize } = useLayoutSize();
  const size = layoutSize.height > 0 ? layoutSize : windowSize;

  if (!map) {
    return (
      <MapUnavailable bottom={props.bottomInset ?? 0} top={props.focusPadding?.top ?? Space.lg} />
    );
  }
  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, { backgroundColor: overview }]}>
      <MapSurface {...props} size={size} />
    </View>
  );
}
