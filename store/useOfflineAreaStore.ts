import { create } from "zustand";
import type { OfflineArea } from "@/domain/maps/offlineArea";
import type { AreaUsage } from "@/services/maps/offlineAreas";

export type DownloadFailure = "connection" | "storageFull" | "noDetail";

export type AreaActivity =
  | { kind: "downloading"; storedFraction: number }
  | { kind: "failed"; failure: DownloadFailure }
  | { kind: "deleting" };

interface OfflineAreaState {
  /** By area id. An idle area has no entry. */
  activities: Record<string, AreaActivity | undefined>;
  areas: OfflineArea[];
  cacheByteCount: number;
  status: "loading" | "ready" | "failed";
  /** What is on the disk, by area id. An area that has not been measured has no entry. */
  usages: Record<string, AreaUsage | undefined>;
}

/** Filled and changed by the functions in `offlineAreas.ts`. */
export const useOfflineAreaStore = create<OfflineAreaState>(() => ({
  activities: {},
  areas: [],
  cacheByteCount: 0,
  status: "loading",
  usages: {},
}));
