import type { ApiSchemas } from "@/services/api/client";
import type { Services } from "@/services/services";
import { startSession } from "@/store/account/session";

interface TestLogin {
  displayName: string;
  email: string;
}

/** Signs in without a code, through a route that only the development server has. */
export async function signInForTest(
  services: Services,
  login: TestLogin
): Promise<ApiSchemas["SignInResult"]> {
  const { fetch, serverUrl } = services.network;
  const response = await fetch(`${serverUrl}/dev/logins`, {
    body: JSON.stringify(login),
    headers: { "Content-Type": "application/json" },
    method: "POST",
  });
  const result: ApiSchemas["SignInResult"] = await response.json();
  await startSession(services, result);
  return result;
}
