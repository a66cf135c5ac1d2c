import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";
import { createSearchIndexTask, searchFlights } from "@/domain/logbook/flightList";
import { createReplayTask, type Replay } from "@/domain/logbook/replay";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { runTask } from "@/domain/tasks/task";
import { useServices } from "@/hooks/useServices";
import { useTaskResult } from "@/hooks/useTaskResult";
import { getFlightSearchText } from "@/i18n/logbook";
import { readReplay } from "@/services/flights/readReplay";
import {
  listFlightSummaries,
  readSavedFlight,
  type SavedFlight,
} from "@/services/flights/savedFlights";
import { LOGBOOK_QUERY_KEY } from "@/store/logbook";

/** Structural sharing would compare every point of the old and the new result in one block. */
const FILE_QUERY_OPTIONS = { retry: false, structuralSharing: false };

/** Returns the flights, newest first, and reads them again whenever the screen gains focus. */
export function useFlightSummaries(): UseQueryResult<FlightSummary[]> {
  const { files } = useServices();
  const query = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryFn: () => listFlightSummaries(files),
    queryKey: [LOGBOOK_QUERY_KEY],
  });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch])
  );
  return query;
}

/** Returns the flights that match `query`, or all of them until the search index is ready. */
export function useFlightSearch(summaries: FlightSummary[], query: string): FlightSummary[] {
  const isSearching = query.trim() !== "";
  const createIndexTask = useMemo(
    () => (isSearching ? () => createSearchIndexTask(summaries, getFlightSearchText) : null),
    [isSearching, summaries]
  );
  const { result: index } = useTaskResult(createIndexTask);
  return index ? searchFlights(index, query) : summaries;
}

/** The data is null when the logbook has no flight with `flightId`. */
export function useSavedFlight(flightId: string): UseQueryResult<SavedFlight | null> {
  const { files } = useServices();
  return useQuery({
    ...FILE_QUERY_OPTIONS,
    gcTime: 0,
    queryFn: () => readSavedFlight(files, flightId),
    queryKey: [LOGBOOK_QUERY_KEY, flightId],
  });
}

export function useSavedReplay(saved: SavedFlight): UseQueryResult<Replay | null> {
  const { files } = useServices();
  return useQuery({
    ...FILE_QUERY_OPTIONS,
    gcTime: 0,
    queryFn: () => readReplay(files, saved),
    queryKey: ["replay", saved.flight.id],
    staleTime: "static",
  });
}

/** A shared track has at most 10,000 points, which are prepared within one frame. */
export function useSharedReplay(
  points: TrackPoint[],
  { endedAt, startedAt }: { endedAt: number; startedAt: number }
): Replay | null {
  return useMemo(
    () => runTask(createReplayTask(points, startedAt, endedAt)),
    [endedAt, points, startedAt]
  );
}
