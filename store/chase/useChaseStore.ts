import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";
import { applyWriteToCrew, type CrewState } from "@/services/realtime/crewState";
import type {
  ChaseLink,
  ChaseMessage,
  LivePosition,
  SharedPlan,
  SharedPrediction,
} from "@/services/realtime/protocol";
import { type Account, getSignedInAccount } from "@/store/account/useSessionStore";
import { type QueuedWrite, useWriteQueueStore } from "@/store/account/writeQueue";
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
    sharedGroupIds: [],
  })
);

const NO_CREW: CrewState = { link: null, requests: [], sharedGroupIds: [] };

/** Applies the queued writes, so that stopping takes effect on the phone at once, also offline. */
export function resolveCrew(
  state: CrewState & Pick<ChaseState, "accountId">,
  queuedWrites: QueuedWrite[],
  account: Account | null
): CrewState {
  if (!account) {
    return NO_CREW;
  }
  const confirmedCrew = state.accountId === account.id ? state : NO_CREW;
  return queuedWrites.reduce(
    (crew, { write }) => applyWriteToCrew(crew, write, account),
    confirmedCrew
  );
}

export function getCrew(): CrewState {
  return resolveCrew(
    useChaseStore.getState(),
    useWriteQueueStore.getState().queuedWrites,
    getSignedInAccount()
  );
}
