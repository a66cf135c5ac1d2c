import type { Services } from "@/services/services";
import { useSessionStore } from "./useSessionStore";
import { useSharedCopyStore } from "./useSharedCopyStore";
import { enqueueWrite, useWriteQueueStore } from "./writeQueue";

/** Queues the deletion of the account's server copies whose flights are gone from the phone. */
export async function syncDeletedFlights(services: Services): Promise<void> {
  const { account } = useSessionStore.getState();
  const { queuedWrites } = useWriteQueueStore.getState();
  const isQueued = (flightId: string): boolean =>
    queuedWrites.some(({ write }) => write.kind === "deleteFlight" && write.flightId === flightId);
  const deletedCopies = useSharedCopyStore
    .getState()
    .copies.filter(
      ({ accountId, flightId, isDeleted }) =>
        isDeleted && accountId === account?.id && !isQueued(flightId)
    );
  await Promise.all(
    deletedCopies.map(({ flightId }) => enqueueWrite(services, { flightId, kind: "deleteFlight" }))
  );
}

/** Queues the flight's new name if the current account has shared the flight. Never rejects. */
export async function renameSharedCopy(services: Services, flightId: string): Promise<void> {
  const { account } = useSessionStore.getState();
  const { copies } = useSharedCopyStore.getState();
  if (copies.some((copy) => copy.flightId === flightId && copy.accountId === account?.id)) {
    await enqueueWrite(services, { flightId, kind: "renameFlight" });
  }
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
  useSharedCopyStore.setState(({ copies }) => ({
    copies: copies.map((copy) =>
      copy.flightId === flightId ? { ...copy, isDeleted: true } : copy
    ),
  }));
  return syncDeletedFlights(services);
}
