import type { Bounds } from "@/domain/geo/position";
import { createPersistedStore } from "./persistence";

export type MapLayerId = "zones" | "rings" | "plan";

interface MapViewState {
  /** Hiding a layer changes the picture only: warnings about hidden zones continue. */
  hiddenLayerIds: MapLayerId[];
  /** What a full-screen map showed last, for a map that has nothing else to start from. */
  lastBounds: Bounds | null;
}

export const useMapViewStore = createPersistedStore<MapViewState>(
  { name: "mapView", version: 1 },
  () => ({
    hiddenLayerIds: [],
    lastBounds: null,
  })
);

export function setLayerVisible(layerId: MapLayerId, isVisible: boolean): void {
  useMapViewStore.setState(({ hiddenLayerIds }) => {
    const otherIds = hiddenLayerIds.filter((id) => id !== layerId);
    return { hiddenLayerIds: isVisible ? otherIds : [...otherIds, layerId] };
  });
}
