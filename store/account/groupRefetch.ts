import type { ApiSchemas } from "@/services/api/client";
import { queryClient } from "@/store/queryClient";
import {
  ACCOUNT_QUERY_KEY,
  createTracksQuery,
  driverCandidatesQuery,
  getMembersKey,
  groupsQuery,
} from "./queries";

type GroupChange = Pick<ApiSchemas["GroupChangedEvent"], "change" | "groupId">;

/** Many members can act at once, and one read covers them all. */
const REFETCH_DELAY_MILLIS = 1000;

const staleKeys = new Map<string, string[]>();
let isScheduled = false;

/** An event's tracks and members are large, so each is read again only when it has changed. */
function listAffectedKeys({ change, groupId }: GroupChange): string[][] {
  return change === "flights"
    ? [groupsQuery.key, createTracksQuery(groupId).key, ["shares"], ["sharedFlight"]]
    : [groupsQuery.key, getMembersKey(groupId), driverCandidatesQuery.key];
}

/** A refetch cancels the one in progress, so the next waits, or a slow link would never finish one. */
function scheduleRefetch(): void {
  if (isScheduled || staleKeys.size === 0) {
    return;
  }
  isScheduled = true;
  setTimeout(async () => {
    const keys = [...staleKeys.values()];
    staleKeys.clear();
    await Promise.all(
      keys.map((key) => queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY, ...key] }))
    );
    isScheduled = false;
    scheduleRefetch();
  }, REFETCH_DELAY_MILLIS);
}

export function scheduleGroupRefetch(groupChange: GroupChange): void {
  for (const key of listAffectedKeys(groupChange)) {
    staleKeys.set(key.join(), key);
  }
  scheduleRefetch();
}
