import { type RefObject, startTransition, useEffect, useRef, useState } from "react";
import type { Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { normalizeLongitude } from "@/domain/geo/angles";
import { getBoundsCenter } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import {
  createViewport,
  fitViewport,
  type Padding,
  type Size,
  type Viewport,
} from "@/domain/maps/viewport";
import { getMaxZoom } from "@/domain/maps/visibleTiles";
import type { MapHandle } from "@/services/map";
import { convertFromRegion, convertToRegion } from "@/services/maps/nativeRegion";
import { useMapRegions } from "./useMapRegions";

const MINUTES_PER_LONGITUDE_DEG = 4;
const ANIMATION_MILLIS = 400;

interface CameraOptions {
  focusBounds: Bounds | null;
  padding: Padding;
  /** The part of the map that no sheet covers. */
  size: Size;
}

interface MapCamera {
  handleReady: () => void;
  handleRegionChange: (region: Region) => void;
  initialRegion: Region;
  mapRef: RefObject<MapHandle | null>;
  maxZoom: number;
  moveTo: (bounds: Bounds) => void;
  /** Stops following the present `focusBounds`, because the user has moved the map. */
  releaseFocus: () => void;
  viewport: Viewport;
}

/** Without a position, the phone's time zone tells which continents to show. */
function getTimeZoneBounds(): Bounds {
  const lon = -new Date().getTimezoneOffset() / MINUTES_PER_LONGITUDE_DEG;
  return {
    east: normalizeLongitude(lon + 30),
    north: 60,
    south: 0,
    west: normalizeLongitude(lon - 30),
  };
}

/** Keeps `focusBounds` in view as the layout changes, until the user moves the map. */
export function useMapCamera({ focusBounds, padding, size }: CameraOptions): MapCamera {
  const regions = useMapRegions();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapHandle>(null);
  const fitBounds = (bounds: Bounds): Viewport => {
    // At the zoom limit the tiles are enlarged fourfold, so only the user zooms that far.
    const maxFitZoom = getMaxZoom(regions, getBoundsCenter(bounds)) - 1;
    return fitViewport(bounds, { maxZoom: maxFitZoom, padding, size });
  };
  const [initialViewport] = useState(() => fitBounds(focusBounds ?? getTimeZoneBounds()));
  const [viewport, setViewport] = useState(initialViewport);
  // When its screen returns, Android restores the earlier camera and reports ready again.
  const [readyCount, setReadyCount] = useState(0);
  const [releasedFocusKey, setReleasedFocusKey] = useState<string | null>(null);

  const maxZoom = getMaxZoom(regions, getBoundsCenter(viewport.bounds));

  // Callers pass new objects on every render, so the camera compares their values. The zoom limit
  // counts too: a move into a detailed region stops at the limit of the place it started from.
  const focusKey = JSON.stringify(focusBounds);
  const targetKey =
    readyCount > 0 && focusBounds && focusKey !== releasedFocusKey
      ? JSON.stringify({
          maxZoom,
          readyCount,
          region: convertToRegion(fitBounds(focusBounds).bounds),
        })
      : null;
  useEffect(() => {
    if (targetKey) {
      mapRef.current?.animateToRegion(JSON.parse(targetKey).region, 0);
    }
  }, [targetKey]);

  return {
    handleReady: () => startTransition(() => setReadyCount((count) => count + 1)),
    handleRegionChange(region) {
      // A map without a size, such as one behind another screen, reports an empty region.
      if (region.longitudeDelta !== 0 && region.latitudeDelta > 0) {
        startTransition(() => setViewport(createViewport(convertFromRegion(region), size.width)));
      }
    },
    initialRegion: convertToRegion(initialViewport.bounds),
    mapRef,
    maxZoom,
    moveTo(bounds) {
      setReleasedFocusKey(focusKey);
      const region = convertToRegion(fitBounds(bounds).bounds);
      mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : ANIMATION_MILLIS);
    },
    releaseFocus: () => setReleasedFocusKey(focusKey),
    viewport,
  };
}
