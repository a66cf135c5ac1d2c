import { unwrapResponse } from "@/services/api/client";
import type { Services } from "@/services/services";
import { callSignedIn } from "./connection";
import { refetchAccountData } from "./queries";
import { flushWriteQueue } from "./writeQueue";

/** Asks to join the group of an invite. A queued receipt or mode goes first, because it decides the answer. */
export async function joinGroup(services: Services, code: string): Promise<void> {
  await flushWriteQueue(services);
  await callSignedIn(services, ({ api }) =>
    unwrapResponse(api.POST("/invites/{code}/join", { params: { path: { code } } }))
  );
  await refetchAccountData();
}
