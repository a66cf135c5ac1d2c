import "leaflet/dist/leaflet.css";
import { type LeafletMouseEvent, latLngBounds } from "leaflet";
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from "react";
import { MapContainer, useMap, useMapEvents } from "react-leaflet";
import { View } from "react-native";
import type { LongPressEvent, MapPressEvent, MapViewProps, PanDragEvent } from "react-native-maps";
import { normalizeLongitude } from "@/domain/geo/angles";
import type { MapHandle } from "@/services/map";
import { convertFromBounds, convertToBounds } from "./coordinates";

const LONG_PRESS_MILLIS = 500;
const MAX_ZOOM = 18;

type Props = MapViewProps & { ref?: Ref<MapHandle> };

function createPressEvent({
  containerPoint,
  latlng,
}: LeafletMouseEvent): LongPressEvent & MapPressEvent {
  const coordinate = { latitude: latlng.lat, longitude: normalizeLongitude(latlng.lng) };
  return { nativeEvent: { coordinate, position: containerPoint } } as unknown as LongPressEvent &
    MapPressEvent;
}

function MapController({
  mapPadding,
  maxZoomLevel = MAX_ZOOM,
  onLongPress,
  onMapReady,
  onPanDrag,
  onPress,
  onRegionChangeComplete,
  ref,
}: Props): null {
  const map = useMap();
  const paddingBottom = mapPadding?.bottom ?? 0;
  const longPressTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelLongPress = (): void => clearTimeout(longPressTimer.current);
  const reportGesture = (): void => onPanDrag?.({ nativeEvent: {} } as PanDragEvent);

  /** As on a phone, the region leaves out `mapPadding`. */
  function reportRegion(): void {
    const { x: width, y: height } = map.getSize();
    const bounds = latLngBounds(
      map.containerPointToLatLng([0, 0]),
      map.containerPointToLatLng([width, height - paddingBottom])
    );
    onRegionChangeComplete?.(convertFromBounds(bounds), {});
  }
  const handleMoveEnd = useEffectEvent(reportRegion);
  const handleWheel = useEffectEvent(reportGesture);
  const handleReady = useEffectEvent(() => onMapReady?.());

  useMapEvents({
    click: (event) => onPress?.(createPressEvent(event)),
    contextmenu: (event) => {
      cancelLongPress();
      onLongPress?.(createPressEvent(event));
    },
    dblclick: reportGesture,
    dragstart: reportGesture,
    mousedown: (event) => {
      longPressTimer.current = setTimeout(
        () => onLongPress?.(createPressEvent(event)),
        LONG_PRESS_MILLIS
      );
    },
    mouseup: cancelLongPress,
    movestart: cancelLongPress,
  });

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      map.fitBounds(convertToBounds(region), {
        animate: false,
        paddingBottomRight: [0, paddingBottom],
      });
    },
  }));

  useEffect(() => {
    const container = map.getContainer();
    const onMoveEnd = (): void => handleMoveEnd();
    const onWheel = (): void => handleWheel();
    map.on("moveend", onMoveEnd);
    container.addEventListener("wheel", onWheel, { passive: true });
    // A screen that is hidden behind another has no size, and its camera must stay where it is.
    const observer = new ResizeObserver(
      ([entry]) => entry.contentRect.width > 0 && map.invalidateSize()
    );
    observer.observe(container);
    handleReady();
    handleMoveEnd();
    return () => {
      map.off("moveend", onMoveEnd);
      container.removeEventListener("wheel", onWheel);
      observer.disconnect();
    };
  }, [map]);

  useEffect(() => {
    map.setMaxZoom(maxZoomLevel);
  }, [map, maxZoomLevel]);

  // The camera's target stays at the centre of the part that the padding leaves.
  const appliedPaddingBottom = useRef(0);
  useEffect(() => {
    map.panBy([0, (paddingBottom - appliedPaddingBottom.current) / 2], { animate: false });
    appliedPaddingBottom.current = paddingBottom;
  }, [map, paddingBottom]);

  return null;
}

export function MapView(props: Props): ReactNode {
  const {
    children,
    initialRegion,
    maxZoomLevel = MAX_ZOOM,
    minZoomLevel = 1,
    scrollEnabled = true,
    style,
    testID,
    zoomEnabled = true,
  } = props;
  return (
    <View style={style} testID={testID}>
      <MapContainer
        attributionControl={false}
        bounds={initialRegion && convertToBounds(initialRegion)}
        dragging={scrollEnabled}
        fadeAnimation={false}
        keyboard={false}
        maxZoom={maxZoomLevel}
        minZoom={minZoomLevel}
        scrollWheelZoom={zoomEnabled}
        style={{ background: "transparent", flex: 1 }}
        trackResize={false}
        zoomAnimation={false}
        zoomControl={false}
        zoomSnap={0}
      >
        <MapController {...props} />
        {children}
      </MapContainer>
    </View>
  );
}
