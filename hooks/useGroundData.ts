import { useEffect, useState } from "react";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { getTileKey, parseTileKey } from "@/domain/geo/tiles";
import type { GroundData } from "@/domain/terrain/groundData";
import { selectGroundTiles } from "@/domain/terrain/selectGroundTiles";
import { loadGroundTiles } from "@/services/ground/loadGroundData";
import { useServices } from "./useServices";

/**
 * Returns the terrain service for `bounds`: null until the first load, and the previous one during
 * a reload. Tiles that were missing are looked for again when the connection returns.
 */
export function useGroundData(
  bounds: Bounds | null,
  focus: readonly LatLon[] = []
): GroundData | null {
  const services = useServices();
  const [ground, setGround] = useState<GroundData | null>(null);
  const tileKeys = bounds && selectGroundTiles(bounds, focus).map(getTileKey).join();

  useEffect(() => {
    if (!tileKeys) {
      return;
    }
    let isCurrent = true;
    const loadGround = async (): Promise<void> => {
      const loadedGround = await loadGroundTiles(services, tileKeys.split(",").map(parseTileKey));
      if (isCurrent) {
        setGround(loadedGround);
      }
    };
    loadGround();
    const unsubscribe = services.network.subscribe(loadGround);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [services, tileKeys]);

  return bounds && ground;
}
