import { useMemo } from "react";
import type { Overlay } from "@/domain/overlays/overlay";
import { useMapViewStore } from "@/store/useMapViewStore";
import { useOverlayStore } from "@/store/useOverlayStore";
import { useOverlays } from "./useZones";

interface MapOverlays {
  hasUnreadableZones: boolean;
  ringOverlays: readonly Overlay[];
  zoneOverlays: readonly Overlay[];
}

/** Returns the overlays that a map draws: `shownOverlays` when given, and else the user's choice. */
export function useMapOverlays(shownOverlays?: readonly Overlay[]): MapOverlays {
  const overlays = useOverlays();
  const hasFailed = useOverlayStore((state) => state.status === "failed");
  const hiddenLayerIds = useMapViewStore((state) => state.hiddenLayerIds);
  return useMemo(() => {
    if (shownOverlays) {
      return {
        hasUnreadableZones: false,
        ringOverlays: shownOverlays,
        zoneOverlays: shownOverlays,
      };
    }
    const visibleOverlays = overlays.filter(({ isVisible }) => isVisible);
    return {
      hasUnreadableZones: hasFailed || visibleOverlays.some(({ isUnreadable }) => isUnreadable),
      ringOverlays: hiddenLayerIds.includes("rings") ? [] : visibleOverlays,
      zoneOverlays: hiddenLayerIds.includes("zones") ? [] : visibleOverlays,
    };
  }, [hasFailed, hiddenLayerIds, overlays, shownOverlays]);
}
