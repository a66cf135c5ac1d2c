import type { ApiSchemas } from "@/services/api/client";
import { createPersistedStore } from "@/store/persistence";

export type Account = ApiSchemas["Account"];

interface SessionState {
  account: Account | null;
  /** True after a sign-out without a connection, until the server has revoked the token. */
  hasTokenToRevoke: boolean;
  /** True after a 401. The account, its cache and its queue stay for the next sign-in. */
  isExpired: boolean;
  /** The store receipt that was last queued for this account. */
  submittedReceipt: string | null;
}

export const useSessionStore = createPersistedStore<SessionState>(
  { name: "session", version: 1 },
  () => ({
    account: null,
    hasTokenToRevoke: false,
    isExpired: false,
    submittedReceipt: null,
  })
);

/** Returns the account while its token is believed to be valid. */
export function getSignedInAccount(
  state: SessionState = useSessionStore.getState()
): Account | null {
  return state.isExpired ? null : state.account;
}
