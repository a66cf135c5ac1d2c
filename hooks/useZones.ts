import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { StoredOverlay } from "@/services/overlays/overlayFiles";
import { useOverlayStore } from "@/store/useOverlayStore";

/** Returns the zones of the visible overlays. */
export function useZones(): ZoneIndex {
  return useOverlayStore((state) => state.zoneIndex);
}

export function useOverlays(): StoredOverlay[] {
  return useOverlayStore((state) => state.overlays);
}
