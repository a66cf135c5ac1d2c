import { useEffect } from "react";
import { loadOfflineAreas } from "@/store/offlineAreas";
import { loadZones } from "@/store/overlays";
import { updateRegions } from "@/store/useMapDataStore";
import { useServices } from "./useServices";

/** Loads the overlays and the offline areas, and keeps the list of the server's regions current. */
export function useMapStartup(): void {
  const services = useServices();
  useEffect(() => {
    loadZones(services);
    loadOfflineAreas(services.files);
    updateRegions(services);
    return services.network.subscribe(() => updateRegions(services));
  }, [services]);
}
