import { ACCOUNT_DIRECTORY } from "@/services/account/media";
import { type ApiSchemas, createApiClient, unwrapResponse } from "@/services/api/client";
import { isTemporaryError } from "@/services/api/errors";
import type { Services } from "@/services/services";
import { queryClient } from "@/store/queryClient";
import { useEntitlementStore } from "@/store/useEntitlementStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { callSignedIn } from "./connection";
import { ACCOUNT_QUERY_KEY, refetchAccountData } from "./queries";
import { syncSharedCopies } from "./sharedCopies";
import { useHomeGroupStore } from "./useHomeGroupStore";
import { type Account, getSignedInAccount, useSessionStore } from "./useSessionStore";
import { enqueueWrite, useWriteQueueStore } from "./writeQueue";

const SIGN_OUT_TIMEOUT_MILLIS = 5000;

function saveAccount(account: Account): void {
  useSessionStore.setState({ account });
  useEntitlementStore.setState({
    accountPremiumUntil: account.premium ? account.premiumUntil : null,
  });
}

/** Forgets the account, its cache and its queue. Flights and plans belong to the phone and stay. */
async function clearAccountData(services: Services): Promise<void> {
  useSessionStore.setState({ account: null, isExpired: false, submittedReceipt: null });
  useWriteQueueStore.setState(useWriteQueueStore.getInitialState());
  useEntitlementStore.setState({ accountPremiumUntil: null });
  useHomeGroupStore.setState({ groupId: null });
  queryClient.removeQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
  await services.files.delete(ACCOUNT_DIRECTORY);
}

export async function requestSignInCode(services: Services, email: string): Promise<void> {
  await unwrapResponse(
    createApiClient(services.network).POST("/auth/request-code", { body: { email } })
  );
}

/** Queues the preferences that differ from the account. The server needs the mode to admit a free driver. */
export function syncPreferences(services: Services): Promise<void> {
  const { account } = useSessionStore.getState();
  const { mode, theme, unitSystem: units } = usePreferencesStore.getState();
  if (!account || (account.mode === mode && account.theme === theme && account.units === units)) {
    return Promise.resolve();
  }
  return updateAccount(services, { mode, theme, units });
}

export function updateAccount(
  services: Services,
  changes: Partial<Pick<Account, "displayName" | "mode" | "theme" | "units">>
): Promise<void> {
  useSessionStore.setState(({ account }) => ({ account: account && { ...account, ...changes } }));
  return enqueueWrite(services, { changes, kind: "updateAccount" });
}

/** Queues the receipt of a purchase on this phone, once. */
export function syncPurchase(services: Services): Promise<void> {
  const { account, submittedReceipt } = useSessionStore.getState();
  const receipt = useEntitlementStore.getState().purchase?.receipt;
  if (!(account && receipt) || receipt === submittedReceipt) {
    return Promise.resolve();
  }
  useSessionStore.setState({ submittedReceipt: receipt });
  return enqueueWrite(services, { kind: "submitReceipt", receipt });
}

/** Reads the account again. A queued change to it stays in force. */
export async function refreshAccount(services: Services): Promise<Account> {
  const account = await callSignedIn(services, ({ api }) => unwrapResponse(api.GET("/users/me")));
  const hasQueuedChange = useWriteQueueStore
    .getState()
    .queuedWrites.some(({ write }) => write.kind === "updateAccount");
  if (!hasQueuedChange && getSignedInAccount()?.id === account.id) {
    saveAccount(account);
  }
  return account;
}

export async function startSession(
  services: Services,
  { account, token }: ApiSchemas["SignInResult"]
): Promise<void> {
  await revokeStoredToken(services);
  if (useSessionStore.getState().account?.id !== account.id) {
    await clearAccountData(services);
  }
  await services.tokenStore.setToken(token);
  saveAccount(account);
  useSessionStore.setState({ hasTokenToRevoke: false, isExpired: false });
  await Promise.all([
    syncPreferences(services),
    syncPurchase(services),
    syncSharedCopies(services),
  ]);
  refetchAccountData();
}

/** Returns whether the code created a new account. */
export async function signIn(services: Services, email: string, code: string): Promise<boolean> {
  const result = await unwrapResponse(
    createApiClient(services.network).POST("/auth/verify-code", { body: { code, email } })
  );
  await startSession(services, result);
  return result.isNewAccount;
}

/** Finishes a sign-out on the server. Without a connection, the next call tries again. */
export async function revokeStoredToken(services: Services): Promise<void> {
  if (!useSessionStore.getState().hasTokenToRevoke) {
    return;
  }
  try {
    await callSignedIn(
      services,
      ({ api }) => unwrapResponse(api.POST("/auth/sign-out")),
      SIGN_OUT_TIMEOUT_MILLIS
    );
  } catch (error) {
    if (isTemporaryError(error)) {
      return;
    }
  }
  if (useSessionStore.getState().hasTokenToRevoke) {
    useSessionStore.setState({ hasTokenToRevoke: false });
    await services.tokenStore.deleteToken();
  }
}

export async function signOut(services: Services): Promise<void> {
  useSessionStore.setState({ hasTokenToRevoke: true });
  await clearAccountData(services);
  await revokeStoredToken(services);
}

export async function deleteAccount(services: Services): Promise<void> {
  await callSignedIn(services, ({ api }) => unwrapResponse(api.DELETE("/users/me")));
  await clearAccountData(services);
  await services.tokenStore.deleteToken();
}
