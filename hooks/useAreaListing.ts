import { useEffect, useState } from "react";
import type { Bounds } from "@/domain/geo/position";
import { getErrorMessage } from "@/services/api/errors";
import { type AreaListing, fetchAreaListing } from "@/services/maps/mapServer";
import { hasRoomFor } from "@/services/maps/offlineAreas";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { useServices } from "./useServices";

const DEBOUNCE_MILLIS = 250;

export type AreaListingResult =
  | { status: "loading" | "offline" }
  | { message: string; status: "failed" }
  | { bounds: Bounds; hasRoom: boolean; listing: AreaListing; status: "ready" };

/** Asks the server what a download of `bounds` would contain. Never returns the answer for other bounds. */
export function useAreaListing(bounds: Bounds | null): {
  result: AreaListingResult;
  retry: () => void;
} {
  const { files, network } = useServices();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const [attemptCount, setAttemptCount] = useState(0);
  const [answer, setAnswer] = useState<{ requestKey: string; result: AreaListingResult } | null>(
    null
  );
  const requestKey = bounds && isConnected ? JSON.stringify({ attemptCount, bounds }) : null;

  useEffect(() => {
    if (!requestKey) {
      return;
    }
    const controller = new AbortController();
    async function requestListing(requestedBounds: Bounds): Promise<AreaListingResult> {
      const listing = await fetchAreaListing(network, requestedBounds, controller.signal);
      return {
        bounds: requestedBounds,
        hasRoom: await hasRoomFor(files, listing.byteCount),
        listing,
        status: "ready",
      };
    }
    const timer = setTimeout(async () => {
      const result = await requestListing(JSON.parse(requestKey).bounds).catch(
        (error: unknown): AreaListingResult => ({
          message: getErrorMessage(error),
          status: "failed",
        })
      );
      if (!controller.signal.aborted) {
        setAnswer({ requestKey, result });
      }
    }, DEBOUNCE_MILLIS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [files, network, requestKey]);

  return {
    result:
      answer?.requestKey === requestKey
        ? answer.result
        : { status: isConnected ? "loading" : "offline" },
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
