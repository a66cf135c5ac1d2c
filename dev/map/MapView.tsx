import "leaflet/dist/leaflet.css";
import type { LeafletMouseEvent } from "leaflet";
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
import type { LongPressEvent, MapPressEvent, MapViewProps } from "react-native-maps";
import { normalizeLongitude } from "@/domain/geo/angles";
import type { MapHandle } from "@/services/map";
import { convertFromBounds, convertPath, convertToBounds } from "./coordinates";

const LONG_PRESS_MILLIS = 500;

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
  onLongPress,
  onMapReady,
  onPress,
  onRegionChangeComplete,
  ref,
}: Props): null {
  const map = useMap();
  const longPressTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelLongPress = (): void => clearTimeout(longPressTimer.current);
  const reportRegion = (): void => onRegionChangeComplete?.(convertFromBounds(map.getBounds()), {});

  useMapEvents({
    click: (event) => onPress?.(createPressEvent(event)),
    contextmenu: (event) => {
      cancelLongPress();
      onLongPress?.(createPressEvent(event));
    },
    mousedown: (event) => {
      longPressTimer.current = setTimeout(
        () => onLongPress?.(createPressEvent(event)),
        LONG_PRESS_MILLIS
      );
    },
    mouseup: cancelLongPress,
    moveend: reportRegion,
    movestart: cancelLongPress,
  });

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => map.fitBounds(convertToBounds(region), { animate: false }),
    fitToCoordinates: (coordinates = [], { edgePadding } = {}) => {
      const { bottom = 0, left = 0, right = 0, top = 0 } = edgePadding ?? {};
      map.fitBounds(convertPath(coordinates, coordinates[0].longitude), {
        animate: false,
        paddingBottomRight: [right, bottom],
        paddingTopLeft: [left, top],
      });
    },
  }));

  const reportReady = useEffectEvent(() => {
    onMapReady?.();
    reportRegion();
  });

  useEffect(() => {
    reportReady();
    // A screen that is hidden behind another has no size, and its camera must stay where it is.
    const observer = new ResizeObserver(
      ([entry]) => entry.contentRect.width > 0 && map.invalidateSize()
    );
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  return null;
}

export function MapView(props: Props): ReactNode {
  const {
    children,
    initialRegion,
    maxZoomLevel = 18,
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
