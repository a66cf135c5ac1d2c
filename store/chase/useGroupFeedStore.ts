import { create } from "zustand";
import type { ApiSchemas } from "@/services/api/client";

export type LiveMember = ApiSchemas["GroupSharer"] & ApiSchemas["GroupPosition"];

interface GroupFeedState {
  membersByGroupId: Record<string, Map<string, LiveMember> | undefined>;
  /** One entry for each mounted map that shows the group. */
  watchedGroupIds: string[];
}

export const useGroupFeedStore = create<GroupFeedState>(() => ({
  membersByGroupId: {},
  watchedGroupIds: [],
}));

export function applyGroupPositions(event: ApiSchemas["GroupPositionsEvent"]): void {
  const { membersByGroupId } = useGroupFeedStore.getState();
  const members = new Map(event.isSnapshot ? [] : membersByGroupId[event.groupId]);
  // The server sends a new sharer and their first position in the same event.
  for (const change of [...event.sharers, ...event.positions]) {
    members.set(change.userId, { ...members.get(change.userId), ...change } as LiveMember);
  }
  for (const userId of event.removedUserIds) {
    members.delete(userId);
  }
  useGroupFeedStore.setState({
    membersByGroupId: { ...membersByGroupId, [event.groupId]: members },
  });
}

/** Asks for the group's live positions until the returned function is called. */
export function watchGroup(groupId: string): () => void {
  useGroupFeedStore.setState(({ watchedGroupIds }) => ({
    watchedGroupIds: [...watchedGroupIds, groupId],
  }));
  return () =>
    useGroupFeedStore.setState(({ watchedGroupIds }) => ({
      watchedGroupIds: watchedGroupIds.filter(
        (_, index) => index !== watchedGroupIds.indexOf(groupId)
      ),
    }));
}
