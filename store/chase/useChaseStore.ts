import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";
import type { Write } from "@/services/account/writes";
import { applyWriteToCrew, type CrewState } from "@/services/realtime/crewState";
import type {
  ChaseLink,
  ChaseMessage,
  LivePosition,
  SharedPlan,
  SharedPrediction,
} from "@/services/realtime/protocol";
import type { Account } from "@/store/account/useSessionStore";
import { createPersistedStore } from "@/store/persistence";

/** What the server last said. It is stored, so the last known position outlasts a restart without signal. */
export interface ChaseState extends CrewState {
  /** The account that the state belongs to. */
  accountId: string | null;
  endedLink: ChaseLink | null;
  /** The destination that the driver was last told about. */
  landingAnchor: LatLon | null;
  landingMove: { bearingDeg: number; distanceM: number; t: EpochMillis } | null;
  messages: ChaseMessage[];
  partnerPlan: SharedPlan | null;
  partnerPosition: LivePosition | null;
  partnerPrediction: SharedPrediction | null;
  /** The server's time minus the phone's. */
  serverOffsetMillis: number;
}

export const useChaseStore = createPersistedStore<ChaseState>(
  { name: "chase", version: 1 },
  () => ({
    accountId: null,
    endedLink: null,
    landingAnchor: null,
    landingMove: null,
    link: null,
    messages: [],
    partnerPlan: null,
    partnerPosition: null,
    partnerPrediction: null,
    requests: [],
    serverOffsetMillis: 0,
    shares: [],
  })
);

/** Returns the stored state, after dropping one that belongs to another account. */
export function claimChaseState(accountId: string): ChaseState {
  if (useChaseStore.getState().accountId !== accountId) {
    useChaseStore.setState({ ...useChaseStore.getInitialState(), accountId });
  }
  return useChaseStore.getState();
}

/** Keeps an accepted write in force until the server's event confirms it. */
export function applyWriteToChaseState(write: Write, account: Account): void {
  const state = claimChaseState(account.id);
  // The event can also come first, and a declined request must stay declined.
  if (!("linkId" in write && write.linkId === state.endedLink?.id)) {
    useChaseStore.setState(applyWriteToCrew(state, write, account));
  }
}
