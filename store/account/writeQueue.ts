import { accountText } from "@/i18n/account";
import { sendWrite } from "@/services/account/sendWrite";
import type { Write } from "@/services/account/writes";
import { getErrorMessage, isTemporaryError } from "@/services/api/errors";
import type { Services } from "@/services/services";
import { applyWriteToChaseState } from "@/store/chase/useChaseStore";
import { createPersistedStore, flushPersistedStores } from "@/store/persistence";
import { showToast } from "@/store/useFeedbackStore";
import { callSignedIn, isUnauthorizedError } from "./connection";
import { applyWriteToCache, refetchAccountData } from "./queries";
import { type Account, getSignedInAccount, useSessionStore } from "./useSessionStore";
import { removeSharedCopy, saveSharedCopy } from "./useSharedCopyStore";

export interface QueuedWrite {
  /** The idempotency key. */
  id: string;
  write: Write;
}

export interface Refusal {
  id: string;
  reason: string;
  title: string;
}

interface WriteQueueState {
  queuedWrites: QueuedWrite[];
  /** Refused writes that the user has not dismissed. */
  refusals: Refusal[];
}

export const useWriteQueueStore = createPersistedStore<WriteQueueState>(
  { name: "writeQueue", version: 1 },
  () => ({
    queuedWrites: [],
    refusals: [],
  })
);

let lastFlush = Promise.resolve();
let isFlushWaiting = false;

function removeWrite(id: string): void {
  useWriteQueueStore.setState(({ queuedWrites }) => ({
    queuedWrites: queuedWrites.filter((queued) => queued.id !== id),
  }));
}

function recordRefusal({ id, write }: QueuedWrite, error: unknown): void {
  const refusal = {
    id,
    reason: getErrorMessage(error),
    title: accountText.refusedWrites[write.kind],
  };
  useWriteQueueStore.setState(({ refusals }) => ({ refusals: [...refusals, refusal] }));
  showToast(`${refusal.title}. ${refusal.reason}`);
}

/** A sign-out, or the deletion of a flight, can discard a write while it is being sent. */
function isQueued(queuedWrite: QueuedWrite): boolean {
  return useWriteQueueStore.getState().queuedWrites.includes(queuedWrite);
}

function applyAcceptedWrite(write: Write, account: Account): void {
  applyWriteToCache(write, account);
  applyWriteToChaseState(write, account);
  if (write.kind === "deleteFlight") {
    removeSharedCopy(account.id, write.flightId);
  } else if (write.kind === "renameFlight") {
    saveSharedCopy(account.id, write.flightId);
  }
}

/** Returns whether the server has answered, so that the next write may follow. */
async function sendFirstWrite(services: Services): Promise<boolean> {
  const account = getSignedInAccount();
  const [queuedWrite] = useWriteQueueStore.getState().queuedWrites;
  if (!(account && queuedWrite)) {
    return false;
  }
  try {
    await callSignedIn(services, (connection) =>
      sendWrite(connection, queuedWrite.write, queuedWrite.id)
    );
    if (isQueued(queuedWrite)) {
      applyAcceptedWrite(queuedWrite.write, account);
    }
  } catch (error) {
    if (isTemporaryError(error) || isUnauthorizedError(error)) {
      return false;
    }
    if (isQueued(queuedWrite)) {
      recordRefusal(queuedWrite, error);
    }
  }
  removeWrite(queuedWrite.id);
  return true;
}

async function sendQueuedWrites(services: Services): Promise<void> {
  await flushPersistedStores();
  let answeredCount = 0;
  while (await sendFirstWrite(services)) {
    answeredCount += 1;
  }
  if (answeredCount > 0) {
    refetchAccountData();
  }
}

/** Sends the queued writes in order, and resolves when the queue is empty or the server does not answer. */
export function flushWriteQueue(services: Services): Promise<void> {
  // One waiting flush covers every later call, so retries do not pile up behind a slow server.
  if (!isFlushWaiting) {
    isFlushWaiting = true;
    lastFlush = lastFlush.then(() => {
      isFlushWaiting = false;
      return sendQueuedWrites(services);
    });
  }
  return lastFlush;
}

/** Stores `write` and starts sending it. Resolves as `flushWriteQueue` does, and never rejects. */
export function enqueueWrite(services: Services, write: Write): Promise<void> {
  const { account } = useSessionStore.getState();
  if (account && write.kind === "shareFlight") {
    saveSharedCopy(account.id, write.flightId);
  }
  useWriteQueueStore.setState(({ queuedWrites }) => ({
    queuedWrites: [...queuedWrites, { id: services.createId(), write }],
  }));
  return flushWriteQueue(services);
}

export function dismissRefusal(id: string): void {
  useWriteQueueStore.setState(({ refusals }) => ({
    refusals: refusals.filter((refusal) => refusal.id !== id),
  }));
}
