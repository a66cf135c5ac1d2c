import type { ApiSchemas } from "@/services/api/client";

/** A change to server data. It is stored as it stands until the server has answered. */
export type Write =
  | { kind: "updateAccount"; changes: ApiSchemas["AccountUpdate"] }
  | { kind: "submitReceipt"; receipt: string }
  | { kind: "uploadImage"; imageId: string }
  | { kind: "createGroup"; group: ApiSchemas["GroupCreation"] }
  | { kind: "updateGroup"; groupId: string; changes: ApiSchemas["GroupUpdate"] }
  | { kind: "extendGroup"; groupId: string; endDate: string }
  | { kind: "deleteGroup" | "leaveGroup" | "acceptInvitation" | "regenerateCode"; groupId: string }
  | { kind: "inviteByEmail"; groupId: string; email: string }
  | { kind: "transferGroup"; groupId: string; owner: ApiSchemas["Person"] }
  | { kind: "approveMember" | "removeMember"; groupId: string; userId: string }
  | { kind: "approveMembers"; groupId: string; userIds: string[] }
  | { kind: "changeRole"; groupId: string; userId: string; role: ApiSchemas["RoleChange"]["role"] }
  | { kind: "shareFlight" | "unshareFlight"; groupId: string; flightId: string }
  | { kind: "deleteFlight" | "renameFlight"; flightId: string }
  | { kind: "startLiveShare"; groupId: string; role: ApiSchemas["LiveShareCreation"]["role"] }
  | { kind: "stopLiveShare"; groupId: string }
  | { kind: "stopAllLiveShares" }
  | { kind: "requestChase"; linkId: string; driver: ApiSchemas["Person"] }
  | { kind: "acceptChase"; linkId: string }
  | { kind: "endChase"; linkId: string; isRecovered: boolean };
