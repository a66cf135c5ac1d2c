import type { EpochMillis } from "@/domain/time/epoch";
import type { ApiSchemas } from "@/services/api/client";
import type { TrackOwner } from "@/services/flights/trackFile";
import { createPersistedStore } from "@/store/persistence";

export interface SharedFlight extends TrackOwner {
  /** Null while recording. */
  endedAt: EpochMillis | null;
  hasTakenOff: boolean;
}

/** What still has to reach the server. The track itself stays in the flight's file. */
interface OutboxState {
  /** Names the link or the groups that `trackCursor` counts for. */
  audienceKey: string | null;
  /** The flight being shared. It outlasts the landing, until the recovery ends. */
  flight: SharedFlight | null;
  /** True while the server may hold a position from this phone. */
  hasSharedPosition: boolean;
  /** The byte offset in the track file up to which the server has acknowledged. */
  trackCursor: number;
  unsentMessages: ApiSchemas["CrewMessage"][];
}

export const useOutboxStore = createPersistedStore<OutboxState>(
  { name: "liveOutbox", version: 1 },
  () => ({
    audienceKey: null,
    flight: null,
    hasSharedPosition: false,
    trackCursor: 0,
    unsentMessages: [],
  })
);
