import { unwrapResponse } from "@/services/api/client";
import { type Connection, uploadMedia } from "./media";
import { publishFlight, republishFlight } from "./sharedTracks";
import type { Write } from "./writes";

/** Sends one write. The server applies a repeated `idempotencyKey` once. */
export async function sendWrite(
  connection: Connection,
  write: Write,
  idempotencyKey: string
): Promise<unknown> {
  const { api } = connection;
  const headers = { "Idempotency-Key": idempotencyKey };
  const getOptions = <Path>(path: Path) => ({ headers, params: { path } });

  switch (write.kind) {
    case "updateAccount":
      return unwrapResponse(api.PATCH("/users/me", { body: write.changes, headers }));
    case "submitReceipt":
      return unwrapResponse(
        api.POST("/subscriptions/receipts", { body: { receipt: write.receipt } })
      );
    case "uploadImage":
      return uploadMedia(
        { ...connection, headers: { ...connection.headers, ...headers } },
        { id: write.imageId, kind: "image" }
      );
    case "createGroup":
      return unwrapResponse(api.POST("/groups", { body: write.group, headers }));
    case "updateGroup":
      return unwrapResponse(
        api.PATCH("/groups/{groupId}", { ...getOptions(write), body: write.changes })
      );
    case "extendGroup":
      return unwrapResponse(
        api.POST("/groups/{groupId}/extend", {
          ...getOptions(write),
          body: { endDate: write.endDate },
        })
      );
    case "deleteGroup":
      return unwrapResponse(api.DELETE("/groups/{groupId}", getOptions(write)));
    case "leaveGroup":
      return unwrapResponse(api.POST("/groups/{groupId}/leave", getOptions(write)));
    case "acceptInvitation":
      return unwrapResponse(api.POST("/groups/{groupId}/accept", getOptions(write)));
    case "regenerateCode":
      return unwrapResponse(api.POST("/groups/{groupId}/regenerate-code", getOptions(write)));
    case "inviteByEmail":
      return unwrapResponse(
        api.POST("/groups/{groupId}/invitations", {
          ...getOptions(write),
          body: { email: write.email },
        })
      );
    case "transferGroup":
      return unwrapResponse(
        api.POST("/groups/{groupId}/transfer", {
          ...getOptions(write),
          body: { userId: write.owner.id },
        })
      );
    case "approveMember":
      return unwrapResponse(
        api.POST("/groups/{groupId}/members/{userId}/approve", getOptions(write))
      );
    case "approveMembers":
      return unwrapResponse(
        api.POST("/groups/{groupId}/approvals", {
          ...getOptions(write),
          body: { userIds: write.userIds },
        })
      );
    case "removeMember":
      return unwrapResponse(api.DELETE("/groups/{groupId}/members/{userId}", getOptions(write)));
    case "changeRole":
      return unwrapResponse(
        api.PATCH("/groups/{groupId}/members/{userId}", {
          ...getOptions(write),
          body: { role: write.role },
        })
      );
    case "shareFlight":
      await publishFlight(connection, write.flightId);
      return unwrapResponse(api.PUT("/flights/{flightId}/shares/{groupId}", getOptions(write)));
    case "unshareFlight":
      return unwrapResponse(api.DELETE("/flights/{flightId}/shares/{groupId}", getOptions(write)));
    case "renameFlight":
      return republishFlight(connection, write.flightId);
    case "deleteFlight":
      return unwrapResponse(api.DELETE("/flights/{flightId}", getOptions(write)));
    case "startLiveShare":
      return unwrapResponse(
        api.PUT("/live/shares/{groupId}", { ...getOptions(write), body: { role: write.role } })
      );
    case "stopLiveShare":
      return unwrapResponse(api.DELETE("/live/shares/{groupId}", getOptions(write)));
    case "stopAllLiveShares":
      return unwrapResponse(api.DELETE("/live/shares", { headers }));
    case "requestChase":
      return unwrapResponse(
        api.POST("/chase/links", { body: { driverId: write.driver.id, id: write.linkId }, headers })
      );
    case "acceptChase":
      return unwrapResponse(api.POST("/chase/links/{linkId}/accept", getOptions(write)));
    case "endChase":
      return unwrapResponse(
        api.POST("/chase/links/{linkId}/end", {
          ...getOptions(write),
          body: { isRecovered: write.isRecovered },
        })
      );
    default:
      return write satisfies never;
  }
}
