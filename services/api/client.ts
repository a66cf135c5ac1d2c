import createClient, { type Client } from "openapi-fetch";
import { commonText } from "@/i18n/common";
import type { Network } from "@/services/network";
import { createResponseError, ServerUnavailableError } from "./errors";
import type { components, paths } from "./generated/schema";

export type ApiClient = Client<paths>;
export type ApiSchemas = components["schemas"];

interface ClientOptions {
  headers?: Record<string, string>;
  timeoutMillis?: number;
}

export function createApiClient(
  network: Network,
  { headers, timeoutMillis = 20_000 }: ClientOptions = {}
): ApiClient {
  return createClient<paths>({
    baseUrl: network.serverUrl,
    headers,
    fetch: (request) =>
      network.fetch(request, {
        signal: AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMillis)]),
      }),
  });
}

/** Returns the body of a successful call. Throws `ApiRefusalError` or `ServerUnavailableError` otherwise. */
export async function unwrapResponse<Body>(
  call: Promise<{ data?: Body; error?: unknown; response: Response }>
): Promise<Body> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new ServerUnavailableError(commonText.serverUnreachable, { cause });
  });
  if (!response.ok) {
    throw createResponseError(response.status, error);
  }
  return data as Body;
}
