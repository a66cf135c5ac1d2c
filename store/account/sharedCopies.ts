import type { Services } from "@/services/services";
import { useSessionStore } from "./useSessionStore";
import { markSharedCopies, useSharedCopyStore } from "./useSharedCopyStore";
import { enqueueWrite, useWriteQueueStore } from "./writeQueue";

/** Queues the renames and deletions that the account's copies on the server have missed. Both are idempotent. */
export async function syncSharedCopies(services: Services, flightId?: string): Promise<void> {
  const { account } = useSessionStore.getState();
  const writes = useSharedCopyStore
    .getState()
    .copies.filter((copy) => copy.accountId === account?.id)
    .filter((copy) => flightId === undefined || copy.flightId === flightId)
    .flatMap((copy) =>
      copy.pendingKind ? { flightId: copy.flightId, kind: copy.pendingKind } : []
    );
  await Promise.all(writes.map((write) => enqueueWrite(services, write)));
}

/** Sends a flight's new name to its groups, now or at the next sign-in. Never rejects. */
export function renameSharedCopy(services: Services, flightId: string): Promise<void> {
  markSharedCopies(flightId, "renameFlight");
  return syncSharedCopies(services, flightId);
}

/** Takes a deleted flight out of its groups, now or at the next sign-in. Never rejects. */
export function deleteSharedCopy(services: Services, flightId: string): Promise<void> {
  useWriteQueueStore.setState(({ queuedWrites }) => ({
    queuedWrites: queuedWrites.filter(
      ({ write }) =>
        (write.kind !== "shareFlight" && write.kind !== "renameFlight") ||
        write.flightId !== flightId
    ),
  }));
  markSharedCopies(flightId, "deleteFlight");
  return syncSharedCopies(services, flightId);
}
