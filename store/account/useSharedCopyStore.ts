import { createPersistedStore } from "@/store/persistence";

interface SharedCopy {
  accountId: string;
  flightId: string;
  /** The write that the server's copy still needs. */
  pendingKind: "deleteFlight" | "renameFlight" | null;
}

/** The flights that may have a copy on the server. Like the logbook, the list outlasts a sign-out. */
export const useSharedCopyStore = createPersistedStore<{ copies: SharedCopy[] }>(
  { name: "sharedCopies", version: 1 },
  () => ({ copies: [] })
);

export function removeSharedCopy(accountId: string, flightId: string): void {
  useSharedCopyStore.setState(({ copies }) => ({
    copies: copies.filter((copy) => copy.accountId !== accountId || copy.flightId !== flightId),
  }));
}

/** Records a copy that needs no write. */
export function saveSharedCopy(accountId: string, flightId: string): void {
  removeSharedCopy(accountId, flightId);
  useSharedCopyStore.setState(({ copies }) => ({
    copies: [...copies, { accountId, flightId, pendingKind: null }],
  }));
}

/** Records that the copies of `flightId` need a write of `pendingKind`, in every account. */
export function markSharedCopies(flightId: string, pendingKind: SharedCopy["pendingKind"]): void {
  useSharedCopyStore.setState(({ copies }) => ({
    copies: copies.map((copy) => (copy.flightId === flightId ? { ...copy, pendingKind } : copy)),
  }));
}
