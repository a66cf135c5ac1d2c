import { commonText } from "@/i18n/common";
import type { Connection } from "@/services/account/media";
import { createApiClient } from "@/services/api/client";
import { ApiRefusalError, ServerUnavailableError } from "@/services/api/errors";
import type { Services } from "@/services/services";
import { useSessionStore } from "./useSessionStore";

export function expireSession(): void {
  useSessionStore.setState(({ account }) => ({ isExpired: account !== null }));
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiRefusalError && error.status === 401;
}

/** Runs `request` with the session token. A 401 expires the session. */
export async function callSignedIn<Result>(
  services: Services,
  request: (connection: Connection) => Promise<Result>,
  timeoutMillis?: number
): Promise<Result> {
  const token = await services.tokenStore.getToken().catch((cause: unknown) => {
    // The keychain can be unreadable for a while, which is no reason to sign out.
    throw new ServerUnavailableError(commonText.unexpectedError, { cause });
  });
  const headers = { Authorization: `Bearer ${token}` };
  try {
    return await request({
      api: createApiClient(services.network, { headers, timeoutMillis }),
      headers,
      services,
    });
  } catch (error) {
    // A late answer to a request with the previous token must not end the new session.
    if (isUnauthorizedError(error) && token === (await services.tokenStore.getToken())) {
      expireSession();
    }
    throw error;
  }
}
