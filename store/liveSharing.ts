import type { LocationFix } from "@/domain/recording/locationFix";
import type { ChaseMessage, SharedPlan } from "@/services/realtime/protocol";
import type { Services } from "@/services/services";
import { getSignedInAccount } from "./account/useSessionStore";
import { flushWriteQueue, useWriteQueueStore } from "./account/writeQueue";
import {
  hasAudience,
  isSharedFlightLoading,
  resolveAudience,
  updateTrackingReasons,
} from "./chase/audience";
import { listOutgoingMessages, type OutgoingMessage, type SenderState } from "./chase/outgoing";
import { receiveFix } from "./chase/positionTime";
import { followClockChange, getServerTime } from "./chase/serverClock";
import { sendMessages } from "./chase/transport";
import { useOutboxStore } from "./chase/useOutboxStore";

/** Refusals after which the same message can succeed later. */
const TEMPORARY_REFUSALS = ["storage_unavailable", "rate_limited", "no_audience", "pilot_required"];
/** A fix from a cell tower would send the crew to the wrong field. */
const MAX_SHARED_ACCURACY_M = 100;
const MAX_BATCH_SIZE = 50;
/** Bounds one call, so that a long backlog never holds the background task past its time limit. */
const MAX_ROUND_COUNT = 5;

const senders = new WeakMap<Services, SenderState & { isSending: boolean }>();

function getSender(services: Services): SenderState & { isSending: boolean } {
  const sender = senders.get(services) ?? {
    deliveredSources: {},
    fix: null,
    isSending: false,
    plan: undefined,
  };
  senders.set(services, sender);
  return sender;
}

/** Returns whether the server has dealt with every message. */
async function deliverMessages(services: Services, batch: OutgoingMessage[]): Promise<boolean> {
  const acknowledgements = await sendMessages(
    services,
    batch.map(({ message }) => message)
  );
  const isTemporary = acknowledgements.map(
    ({ refusal }) => refusal !== null && TEMPORARY_REFUSALS.includes(refusal.code)
  );
  for (const { onDelivered } of batch.filter((_, index) => !isTemporary[index])) {
    onDelivered();
  }
  return !isTemporary.includes(true);
}

async function sendOutgoingMessages(services: Services, sender: SenderState): Promise<void> {
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const audience = resolveAudience();
    if (hasAudience(audience) && !useOutboxStore.getState().hasSharedPosition) {
      useOutboxStore.setState({ hasSharedPosition: true });
    }
    const batch = (await listOutgoingMessages(services, sender, audience)).slice(0, MAX_BATCH_SIZE);
    if (batch.length === 0 || !(await deliverMessages(services, batch))) {
      return;
    }
  }
}

/** Sends whatever the audience has not received. Never rejects: what fails is sent by the next call. */
export async function syncLiveSharing(services: Services): Promise<void> {
  const sender = getSender(services);
  followClockChange(services);
  await updateTrackingReasons(services, resolveAudience());
  if (sender.isSending || !getSignedInAccount() || isSharedFlightLoading()) {
    return;
  }
  sender.isSending = true;
  await sendOutgoingMessages(services, sender).catch(() => undefined);
  sender.isSending = false;
}

/** Shares the newest of `fixes`, after the recorder has stored them. */
export function shareTrackedFixes(services: Services, fixes: LocationFix[]): Promise<void> {
  const sender = getSender(services);
  const fix = fixes
    .filter(({ accuracyM }) => (accuracyM ?? 0) <= MAX_SHARED_ACCURACY_M)
    .sort((first, second) => first.t - second.t)
    .at(-1);
  if (fix) {
    sender.fix = receiveFix(services, fix, sender.fix);
  }
  // Timers do not run in Android's background, so fixes drive the write queue too.
  if (useWriteQueueStore.getState().queuedWrites.length > 0 && !services.lifecycle.isForeground()) {
    flushWriteQueue(services);
  }
  return syncLiveSharing(services);
}

export function sharePlan(services: Services, plan: SharedPlan | null): Promise<void> {
  getSender(services).plan = plan;
  return syncLiveSharing(services);
}

export function sendCrewMessage(
  services: Services,
  linkId: string,
  kind: ChaseMessage["kind"]
): Promise<void> {
  const message = {
    id: services.createId(),
    kind,
    linkId,
    t: getServerTime(services),
    type: "message",
  } as const;
  useOutboxStore.setState(({ unsentMessages }) => ({
    unsentMessages: [...unsentMessages, message],
  }));
  return syncLiveSharing(services);
}
