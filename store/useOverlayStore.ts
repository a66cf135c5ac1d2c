import { create } from "zustand";
import { createZoneIndex, type ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { StoredOverlay } from "@/services/overlays/overlayFiles";

interface OverlayState {
  overlays: StoredOverlay[];
  status: "loading" | "ready" | "failed";
  /** The zones of the visible overlays. */
  zoneIndex: ZoneIndex;
}

/** Filled and changed by the functions in `overlays.ts`. */
export const useOverlayStore = create<OverlayState>(() => ({
  overlays: [],
  status: "loading",
  zoneIndex: createZoneIndex([]),
}));
