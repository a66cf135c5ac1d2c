import { useShallow } from "zustand/react/shallow";
import type { ApiSchemas } from "@/services/api/client";
import type { CrewState } from "@/services/realtime/crewState";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { useWriteQueueStore } from "@/store/account/writeQueue";
import { getPartner } from "@/store/chase/notices";
import { resolveCrew, useChaseStore } from "@/store/chase/useChaseStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";

export interface Crew extends CrewState {
  /** The user's side of the link, or their mode when there is none. */
  isPilot: boolean;
  isSignedIn: boolean;
  partner: ApiSchemas["Person"] | null;
}

export function useCrew(): Crew {
  const account = useSessionStore(getSignedInAccount);
  const isPilotMode = usePreferencesStore((state) => state.mode !== "driver");
  const queuedWrites = useWriteQueueStore((state) => state.queuedWrites);
  const confirmedCrew = useChaseStore(
    useShallow(({ accountId, link, requests, sharedGroupIds }) => ({
      accountId,
      link,
      requests,
      sharedGroupIds,
    }))
  );
  const crew = resolveCrew(confirmedCrew, queuedWrites, account);
  return {
    ...crew,
    isPilot: crew.link ? crew.link.pilot.id === account?.id : isPilotMode,
    isSignedIn: account !== null,
    partner: crew.link && getPartner(crew.link, account?.id),
  };
}
