import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import type { EpochMillis } from "@/domain/time/epoch";
import { useServices } from "@/hooks/useServices";
import type { Write } from "@/services/account/writes";
import { ApiRefusalError, isTemporaryError } from "@/services/api/errors";
import { callSignedIn } from "@/store/account/connection";
import { ACCOUNT_QUERY_KEY, type AccountQuery, refetchAccountData } from "@/store/account/queries";
import { createQueryPersister } from "@/store/account/queryCache";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { enqueueWrite, useWriteQueueStore } from "@/store/account/writeQueue";

export interface ServerData<Data> {
  /** Undefined until the first answer, and after the server has refused access. */
  data: Data | undefined;
  /** The failure of the latest read. `data` can still hold an earlier answer. */
  error: Error | null;
  isFetching: boolean;
  refetch: () => void;
  updatedAt: EpochMillis;
}

/** Reads `query` from the phone's cache and then from the server, with the queued writes applied. */
export function useAccountQuery<Data>(
  query: AccountQuery<Data> | null,
  applyWrite?: (data: Data, write: Write) => Data
): ServerData<Data> {
  const services = useServices();
  const isSignedIn = useSessionStore((state) => getSignedInAccount(state) !== null);
  const queuedWrites = useWriteQueueStore((state) => state.queuedWrites);
  const { data, dataUpdatedAt, error, failureReason, isFetching, refetch } = useQuery<Data>({
    enabled: isSignedIn && query !== null,
    persister: createQueryPersister(services.files, query?.reduceForCache).persisterFn,
    queryFn: () => callSignedIn(services, (query as AccountQuery<Data>).fetch),
    queryKey: [ACCOUNT_QUERY_KEY, ...(query?.key ?? [])],
    structuralSharing:
      (query?.reuseUnchanged as ((previous: unknown, next: unknown) => unknown) | undefined) ??
      true,
  });
  const isRefused = error instanceof ApiRefusalError && !isTemporaryError(error);
  const visibleData = isRefused || !isSignedIn ? undefined : data;
  return {
    data:
      visibleData && applyWrite
        ? queuedWrites.reduce<Data>((result, { write }) => applyWrite(result, write), visibleData)
        : visibleData,
    error: error ?? failureReason,
    isFetching,
    refetch: () => refetch(),
    updatedAt: dataUpdatedAt,
  };
}

export function useRefetchOnFocus(): void {
  useFocusEffect(
    useCallback(() => {
      refetchAccountData();
    }, [])
  );
}

export function useEnqueueWrite(): (write: Write) => Promise<void> {
  const services = useServices();
  return (write) => enqueueWrite(services, write);
}

/** Returns whether a queued write satisfies `isMatch`. */
export function useIsPending(isMatch: (write: Write) => boolean): boolean {
  return useWriteQueueStore((state) => state.queuedWrites.some(({ write }) => isMatch(write)));
}
