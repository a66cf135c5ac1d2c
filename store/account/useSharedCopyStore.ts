import { createPersistedStore } from "@/store/persistence";

interface SharedCopy {
  accountId: string;
  flightId: string;
  /** True once the flight is deleted on the phone, until the server has deleted its copy. */
  isDeleted: boolean;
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

export function addSharedCopy(accountId: string, flightId: string): void {
  removeSharedCopy(accountId, flightId);
  useSharedCopyStore.setState(({ copies }) => ({
    copies: [...copies, { accountId, flightId, isDeleted: false }],
  }));
}
