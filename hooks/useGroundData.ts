import { useEffect, useState } from "react";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { getTileKey, parseTileKey } from "@/domain/geo/tiles";
import type { GroundData } from "@/domain/terrain/groundData";
import { selectGroundTiles } from "@/domain/terrain/selectGroundTiles";
import { loadGroundTiles } from "@/services/ground/loadGroundData";
import { RETRY_DELAY_MILLIS } from "@/services/ground/readGroundTile";
import { useServices } from "./useServices";

interface GroundLoad {
  ground: GroundData | null;
  /** True while `ground` is missing, or belongs to earlier bounds. */
  isLoading: boolean;
}

/**
 * Returns the terrain service for `bounds`: null until the first load, and the previous one during
 * a reload. Tiles that were missing are looked for again at intervals, and when the connection
 * changes.
 */
export function useGroundLoad(bounds: Bounds | null, focus: readonly LatLon[] = []): GroundLoad {
  const services = useServices();
  const [loaded, setLoaded] = useState<{ ground: GroundData; tileKeys: string } | null>(null);
  const tileKeys = bounds && selectGroundTiles(bounds, focus).map(getTileKey).join();

  useEffect(() => {
    if (!tileKeys) {
      return;
    }
    let isCurrent = true;
    const loadGround = async (): Promise<void> => {
      const loadedGround = await loadGroundTiles(services, tileKeys.split(",").map(parseTileKey));
      if (isCurrent) {
        setLoaded((previous) =>
          previous?.ground === loadedGround && previous.tileKeys === tileKeys
            ? previous
            : { ground: loadedGround, tileKeys }
        );
      }
    };
    loadGround();
    const unsubscribe = services.network.subscribe(loadGround);
    const timer = setInterval(loadGround, RETRY_DELAY_MILLIS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
      unsubscribe();
    };
  }, [services, tileKeys]);

  return {
    ground: bounds && (loaded?.ground ?? null),
    isLoading: tileKeys !== null && tileKeys !== loaded?.tileKeys,
  };
}

export function useGroundData(bounds: Bounds | null, focus?: readonly LatLon[]): GroundData | null {
  return useGroundLoad(bounds, focus).ground;
}
