import { useShallow } from "zustand/react/shallow";
import type { ApiSchemas } from "@/services/api/client";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { useWriteQueueStore } from "@/store/account/writeQueue";
import { type ResolvedCrew, resolveCrew } from "@/store/chase/crew";
import { getPartner } from "@/store/chase/notices";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";

export interface Crew extends ResolvedCrew {
  isPilot: boolean;
  isSignedIn: boolean;
  partner: ApiSchemas["Person"] | null;
}

export function useCrew(): Crew {
  const account = useSessionStore(getSignedInAccount);
  const isDriverMode = usePreferencesStore((state) => state.mode === "driver");
  const queuedWrites = useWriteQueueStore((state) => state.queuedWrites);
  const confirmedCrew = useChaseStore(
    useShallow(({ accountId, link, requests, shares }) => ({
      accountId,
      link,
      requests,
      shares,
    }))
  );
  const crew = resolveCrew(confirmedCrew, queuedWrites, account, isDriverMode);
  return {
    ...crew,
    isPilot: !crew.isDriver,
    isSignedIn: account !== null,
    partner: crew.link && getPartner(crew.link, account?.id),
  };
}
