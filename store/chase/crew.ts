import { applyWriteToCrew, type CrewState } from "@/services/realtime/crewState";
import { type Account, getSignedInAccount } from "@/store/account/useSessionStore";
import { type QueuedWrite, useWriteQueueStore } from "@/store/account/writeQueue";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { type ChaseState, useChaseStore } from "./useChaseStore";

export interface ResolvedCrew extends Omit<CrewState, "shares"> {
  /** True while a queued write changes who may see the user. */
  hasPendingChange: boolean;
  /** The user's side of the active link, or else their mode. */
  isDriver: boolean;
  /** Only the groups chosen in the current role: a pilot's consent does not cover a drive. */
  sharedGroupIds: string[];
}

const NO_CREW: CrewState = { link: null, requests: [], shares: [] };

/** Applies the queued writes, so that stopping takes effect on the phone at once, also offline. */
export function resolveCrew(
  state: CrewState & Pick<ChaseState, "accountId">,
  queuedWrites: QueuedWrite[],
  account: Account | null,
  isDriverMode: boolean
): ResolvedCrew {
  const confirmedCrew = state.accountId === account?.id ? state : NO_CREW;
  const crew = account
    ? queuedWrites.reduce(
        (result, { write }) => applyWriteToCrew(result, write, account),
        confirmedCrew
      )
    : NO_CREW;
  const { link, requests, shares } = crew;
  const isDriver = link?.state === "active" ? link.driver.id === account?.id : isDriverMode;
  return {
    hasPendingChange: crew !== confirmedCrew,
    isDriver,
    link,
    requests,
    sharedGroupIds: shares
      .filter(({ role }) => role === (isDriver ? "driver" : "pilot"))
      .map(({ groupId }) => groupId),
  };
}

export function getCrew(): ResolvedCrew {
  return resolveCrew(
    useChaseStore.getState(),
    useWriteQueueStore.getState().queuedWrites,
    getSignedInAccount(),
    usePreferencesStore.getState().mode === "driver"
  );
}
