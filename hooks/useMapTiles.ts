import { useEffect, useState } from "react";
import type { ColorScheme } from "@/constants/Colors";
import type { Viewport } from "@/domain/maps/viewport";
import {
  type DetailStatus,
  extractBundle,
  loadBundledTiles,
  loadDetailTiles,
} from "@/store/mapTiles";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { updateRegions, useMapDataStore } from "@/store/useMapDataStore";
import { useColorScheme } from "./useColors";
import { useServices } from "./useServices";

const RETRY_DELAY_MILLIS = 15_000;

export type TileStatus = DetailStatus | "storageFull";

interface DetailResult {
  status: DetailStatus;
  theme: ColorScheme;
  viewport: Viewport;
}

/**
 * Puts the tiles of `viewport` on the disk, where the native map reads them.
 * While `isLoading`, `status` is that of the previous viewport.
 */
export function useMapTiles(viewport: Viewport): { isLoading: boolean; status: TileStatus } {
  const services = useServices();
  const theme = useColorScheme();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const [detail, setDetail] = useState<DetailResult | null>(null);
  const [bundledViewport, setBundledViewport] = useState<Viewport | null>(null);
  const [isStorageFull, setIsStorageFull] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    loadBundledTiles(services.files, viewport, theme)
      .finally(() => isCurrent && setBundledViewport(viewport))
      .then(() => extractBundle(services.files))
      .then(
        () => setIsStorageFull(false),
        () => setIsStorageFull(true)
      );
    return () => {
      isCurrent = false;
    };
  }, [services, theme, viewport]);

  useEffect(() => {
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    async function loadTiles(): Promise<void> {
      await updateRegions(services);
      const { regions } = useMapDataStore.getState();
      const status = regions
        ? await loadDetailTiles(services, { regions, theme, viewport }, controller.signal)
        : "unavailable";
      if (controller.signal.aborted) {
        return;
      }
      setDetail({ status, theme, viewport });
      if ((status === "missing" || !regions) && isConnected) {
        retryTimer = setTimeout(loadTiles, RETRY_DELAY_MILLIS);
      }
    }
    loadTiles();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [isConnected, services, theme, viewport]);

  return {
    isLoading:
      bundledViewport !== viewport || detail?.viewport !== viewport || detail.theme !== theme,
    status: isStorageFull ? "storageFull" : (detail?.status ?? "stored"),
  };
}
