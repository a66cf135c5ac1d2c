import { createThinningTask } from "@/domain/groups/trackOutlines";
import type { Task } from "@/domain/tasks/task";
import {
  applyWriteToGroups,
  applyWriteToMembers,
  applyWriteToShares,
  type Group,
  type Member,
} from "@/services/account/applyWrites";
import type { Connection } from "@/services/account/media";
import type { Write } from "@/services/account/writes";
import { type ApiSchemas, unwrapResponse } from "@/services/api/client";
import { fetchAllPages } from "@/services/api/pages";
import { queryClient } from "@/store/queryClient";
import type { Account } from "./useSessionStore";

/** A read of the signed-in account's data. Its result is kept on the phone for use offline. */
export interface AccountQuery<Data> {
  fetch: (connection: Connection) => Promise<Data>;
  key: string[];
  /** Returns the smaller form of `data` that is stored on the phone. */
  reduceForCache?: (data: Data) => Task<Data>;
  /** Replaces the default deep comparison, which reuses the unchanged parts of `previous`. */
  reuseUnchanged?: (previous: Data | undefined, next: Data) => Data;
}

export const ACCOUNT_QUERY_KEY = "account";

export const groupsQuery: AccountQuery<Group[]> = {
  fetch: ({ api }) =>
    fetchAllPages((query) => unwrapResponse(api.GET("/groups", { params: { query } }))),
  key: ["groups"],
};

export const driverCandidatesQuery: AccountQuery<ApiSchemas["DriverCandidate"][]> = {
  fetch: ({ api }) =>
    fetchAllPages((query) => unwrapResponse(api.GET("/chase/candidates", { params: { query } }))),
  key: ["driverCandidates"],
};

export function getMembersKey(groupId: string): string[] {
  return ["members", groupId];
}

/** Only admins may read the pending members. */
export function createMembersQuery({ id: groupId, role }: Group): AccountQuery<Member[]> {
  const states =
    role === "member" ? (["active"] as const) : (["requested", "active", "invited"] as const);
  return {
    async fetch({ api }) {
      const lists = states.map((state) =>
        fetchAllPages((page) =>
          unwrapResponse(
            api.GET("/groups/{groupId}/members", {
              params: { path: { groupId }, query: { ...page, state } },
            })
          )
        )
      );
      return (await Promise.all(lists)).flat();
    },
    key: getMembersKey(groupId),
  };
}

/** A track file never changes, and comparing an event's outlines point by point would block. */
export function reuseOutlines(
  previous: ApiSchemas["SharedTrack"][] | undefined,
  next: ApiSchemas["SharedTrack"][]
): ApiSchemas["SharedTrack"][] {
  const outlines = new Map(previous?.map(({ flight, outline }) => [flight.trackId, outline]));
  return next.map(({ flight, outline }) => {
    const knownOutline = outlines.get(flight.trackId);
    // An outline from the cache can be thinned.
    return { flight, outline: knownOutline?.length === outline.length ? knownOutline : outline };
  });
}

export function createTracksQuery(groupId: string): AccountQuery<ApiSchemas["SharedTrack"][]> {
  return {
    fetch: ({ api }) =>
      fetchAllPages((query) =>
        unwrapResponse(
          api.GET("/groups/{groupId}/tracks", { params: { path: { groupId }, query } })
        )
      ),
    key: ["tracks", groupId],
    reduceForCache: createThinningTask,
    reuseUnchanged: reuseOutlines,
  };
}

export function createSharesQuery(flightId: string): AccountQuery<string[]> {
  return {
    fetch: async ({ api }) =>
      (
        await unwrapResponse(
          api.GET("/flights/{flightId}/shares", { params: { path: { flightId } } })
        )
      ).groupIds,
    key: ["shares", flightId],
  };
}

export function createSharedFlightQuery(
  userId: string,
  flightId: string
): AccountQuery<ApiSchemas["SharedFlight"]> {
  return {
    fetch: ({ api }) =>
      unwrapResponse(
        api.GET("/users/{userId}/flights/{flightId}", { params: { path: { flightId, userId } } })
      ),
    key: ["sharedFlight", userId, flightId],
  };
}

export function refetchAccountData(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
}

function updateCache<Data>(key: string[], update: (data: Data) => Data): void {
  queryClient.setQueryData<Data>([ACCOUNT_QUERY_KEY, ...key], (data) => data && update(data));
}

/** Keeps an accepted write visible until the next read confirms it. */
export function applyWriteToCache(write: Write, account: Account): void {
  updateCache<Group[]>(groupsQuery.key, (groups) => applyWriteToGroups(groups, write, account));
  if ("groupId" in write) {
    updateCache<Member[]>(getMembersKey(write.groupId), (members) =>
      applyWriteToMembers(members, write, write.groupId)
    );
  }
  if ("flightId" in write) {
    updateCache<string[]>(["shares", write.flightId], (groupIds) =>
      applyWriteToShares(groupIds, write, write.flightId)
    );
  }
}
