import pLimit from "p-limit";
import { create } from "zustand";
import { mergeTrack } from "@/domain/chase/mergeTrack";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { unwrapResponse } from "@/services/api/client";
import type { Services } from "@/services/services";
import { callSignedIn } from "@/store/account/connection";

interface LiveTrack {
  /** The server's cursor, which follows the order of arrival. */
  cursor: number;
  points: TimedPosition[];
}

/** Other pilots' tracks in progress, by flight id. */
export const useLiveTrackStore = create<Record<string, LiveTrack | undefined>>(() => ({}));

const fetchExclusively = pLimit(1);
const waitingReads = new Map<string, Promise<void>>();

export function addLiveTrackPoints(
  flightId: string,
  points: TimedPosition[],
  cursor?: number
): void {
  useLiveTrackStore.setState((tracks) => {
    const track = tracks[flightId] ?? { cursor: 0, points: [] };
    return {
      [flightId]: { cursor: cursor ?? track.cursor, points: mergeTrack(track.points, points) },
    };
  });
}

async function fetchNewPages(services: Services, userId: string, flightId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const params = {
      path: { flightId, userId },
      query: { cursor: useLiveTrackStore.getState()[flightId]?.cursor ?? 0 },
    };
    const page = await callSignedIn(services, ({ api }) =>
      unwrapResponse(api.GET("/live/tracks/{userId}/{flightId}", { params }))
    );
    addLiveTrackPoints(flightId, page.points, page.cursor);
    ({ hasMore } = page);
  }
}

/** Reads what the server has received since the last call. After a failure, the next call continues. */
export function updateLiveTrack(
  services: Services,
  userId: string,
  flightId: string
): Promise<void> {
  // One waiting read covers every later call, so reads do not pile up on a dead connection.
  const read =
    waitingReads.get(flightId) ??
    fetchExclusively(() => {
      waitingReads.delete(flightId);
      return fetchNewPages(services, userId, flightId);
    }).catch(() => undefined);
  waitingReads.set(flightId, read);
  return read;
}
