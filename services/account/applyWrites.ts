// Shows server data as it will be once the queued writes are applied. Removing a write rolls it back.
import { getExpiryTime } from "@/domain/groups/groupDates";
import type { ApiSchemas } from "@/services/api/client";
import type { Write } from "./writes";

export type Group = ApiSchemas["GroupView"];
export type Member = ApiSchemas["Member"];

function createOwnedGroup(
  creation: ApiSchemas["GroupCreation"],
  owner: ApiSchemas["Person"]
): Group {
  return {
    ...creation,
    expiresAt: getExpiryTime(creation.endDate, creation.timeZone),
    flightCount: 0,
    imageId: creation.imageId ?? null,
    invite: null,
    memberCount: 1,
    owner,
    requestCount: 0,
    role: "owner",
    state: "active",
    status: "active",
  };
}

function changeGroup(group: Group, changes: ApiSchemas["GroupUpdate"]): Group {
  const endDate = changes.endDate ?? group.endDate;
  return {
    ...group,
    endDate,
    expiresAt: getExpiryTime(endDate, group.timeZone),
    imageId: changes.imageId === undefined ? group.imageId : changes.imageId,
    name: changes.name ?? group.name,
    startDate: changes.startDate ?? group.startDate,
  };
}

function applyWriteToGroup(group: Group, write: Write): Group[] {
  if (!("groupId" in write) || write.groupId !== group.id) {
    return [group];
  }
  switch (write.kind) {
    case "updateGroup":
      return [changeGroup(group, write.changes)];
    case "extendGroup":
      return [changeGroup(group, { endDate: write.endDate })];
    case "acceptInvitation":
      return [{ ...group, state: "active" }];
    case "regenerateCode":
      return [{ ...group, invite: null }];
    case "transferGroup":
      return [{ ...group, owner: write.owner, role: "admin" }];
    case "deleteGroup":
    case "leaveGroup":
      return [];
    default:
      return [group];
  }
}

export function applyWriteToGroups(
  groups: Group[],
  write: Write,
  user: ApiSchemas["Person"]
): Group[] {
  if (write.kind === "createGroup" && !groups.some(({ id }) => id === write.group.id)) {
    return [createOwnedGroup(write.group, user), ...groups];
  }
  return groups.flatMap((group) => applyWriteToGroup(group, write));
}

function applyWriteToMember(member: Member, write: Write): Member[] {
  if (write.kind === "transferGroup") {
    const otherRole = member.role === "owner" ? "admin" : member.role;
    return [{ ...member, role: member.userId === write.owner.id ? "owner" : otherRole }];
  }
  if (!("userId" in write) || write.userId !== member.userId) {
    return [member];
  }
  if (write.kind === "changeRole") {
    return [{ ...member, role: write.role }];
  }
  return write.kind === "approveMember" ? [{ ...member, state: "active" }] : [];
}

function approveMembers(members: Member[], userIds: string[]): Member[] {
  const approvedIds = new Set(userIds);
  return members.map((member) =>
    member.state === "requested" && approvedIds.has(member.userId)
      ? { ...member, state: "active" }
      : member
  );
}

export function applyWriteToMembers(members: Member[], write: Write, groupId: string): Member[] {
  if (!("groupId" in write) || write.groupId !== groupId) {
    return members;
  }
  return write.kind === "approveMembers"
    ? approveMembers(members, write.userIds)
    : members.flatMap((member) => applyWriteToMember(member, write));
}

/** `groupIds` are the groups with which `flightId` is shared. */
export function applyWriteToShares(groupIds: string[], write: Write, flightId: string): string[] {
  if (
    (write.kind !== "shareFlight" && write.kind !== "unshareFlight") ||
    write.flightId !== flightId
  ) {
    return groupIds;
  }
  const otherGroupIds = groupIds.filter((groupId) => groupId !== write.groupId);
  return write.kind === "shareFlight" ? [...otherGroupIds, write.groupId] : otherGroupIds;
}
