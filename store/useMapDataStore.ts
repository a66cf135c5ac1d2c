import { create } from "zustand";
import type { MapRegion } from "@/domain/maps/mapRegion";
import { loadRegions, type MapServices, refreshRegions } from "@/services/maps/regionCatalog";

interface MapDataState {
  /** Incremented when tiles of the app's bundle have been written, so that maps read them. */
  bundleRevision: number;
  /** Incremented when detailed tiles have been written or deleted. */
  detailRevision: number;
  /** True once the stored regions are read, or else the first request has ended in any way. */
  hasRequestedRegions: boolean;
  /** Null until the server has answered once. */
  regions: MapRegion[] | null;
}

export const useMapDataStore = create<MapDataState>(() => ({
  bundleRevision: 0,
  detailRevision: 0,
  hasRequestedRegions: false,
  regions: null,
}));

export function incrementRevision(name: "bundleRevision" | "detailRevision"): void {
  useMapDataStore.setState((state) => ({ [name]: state[name] + 1 }));
}

/** Shows the stored regions at once, and the server's when it answers. */
export async function updateRegions(services: MapServices): Promise<void> {
  useMapDataStore.setState({ hasRequestedRegions: true, regions: await loadRegions(services) });
  useMapDataStore.setState({ regions: await refreshRegions(services) });
}
