import type { MapRegion } from "@/domain/maps/mapRegion";
import { useMapDataStore } from "@/store/useMapDataStore";

const NO_REGIONS: MapRegion[] = [];

/** Returns the server's regions as last known, and none when it has never answered. */
export function useMapRegions(): MapRegion[] {
  return useMapDataStore((state) => state.regions ?? NO_REGIONS);
}
