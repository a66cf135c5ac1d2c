import type { MapComponents } from "@/services/map";
import { useServices } from "./useServices";

/** For layers inside `MapCanvas`, which mounts its children only when the build has a map. */
export function useMapComponents(): MapComponents {
  const { map } = useServices();
  if (!map) {
    throw new Error("useMapComponents requires a component inside MapCanvas.");
  }
  return map;
}
