import type { Bounds } from "@/domain/geo/position";
import { getOfflineCoverage, type OfflineCoverage } from "@/domain/maps/offlineArea";
import { useMapDataStore } from "@/store/useMapDataStore";
import { useOfflineAreaStore } from "@/store/useOfflineAreaStore";

/** Returns how much of the server's detail for `bounds` is in downloaded areas. */
export function useOfflineCoverage(bounds: Bounds | null): OfflineCoverage {
  const regions = useMapDataStore((state) => state.regions);
  const areas = useOfflineAreaStore((state) => state.areas);
  const isReady = useOfflineAreaStore((state) => state.status === "ready");
  return bounds && isReady ? getOfflineCoverage(bounds, regions, areas) : "unknown";
}
