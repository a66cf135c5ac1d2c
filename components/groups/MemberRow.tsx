import type { ReactNode } from "react";
import { Avatar } from "@/components/account/Avatar";
import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useEnqueueWrite, useIsPending } from "@/hooks/account/useAccountQuery";
import { groupsText } from "@/i18n/groups";
import type { Group, Member } from "@/services/account/applyWrites";
import { useSessionStore } from "@/store/account/useSessionStore";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { PendingBadge } from "./PendingBadge";

const text = groupsText.members;

interface MemberRowProps {
  group: Group;
  member: Member;
  onPress?: () => void;
}

export function MemberRow({ group, member, onPress }: MemberRowProps): ReactNode {
  const enqueueWrite = useEnqueueWrite();
  const { displayName, isDriver, role, state, userId } = member;
  const isSelf = useSessionStore((session) => session.account?.id === userId);
  const isPending = useIsPending(
    (write) =>
      (("userId" in write && write.userId === userId) ||
        ("userIds" in write && write.userIds.includes(userId))) &&
      write.groupId === group.id
  );
  const canAnswer = state === "requested" && group.status === "active";
  const roleBadge = role === "member" ? null : <Badge label={groupsText.roles[role]} />;

  async function rejectRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      body: text.rejectBody,
      confirmLabel: text.rejectAction,
      isDestructive: true,
      title: text.rejectTitle(displayName),
    });
    if (isConfirmed) {
      await enqueueWrite({ groupId: group.id, kind: "removeMember", userId });
    }
  }

  const answerButtons = (
    <>
      <IconButton
        color="error"
        icon="close"
        label={text.reject(displayName)}
        onPress={rejectRequest}
      />
      <IconButton
        color="success"
        icon="check"
        label={text.approve(displayName)}
        onPress={() => enqueueWrite({ groupId: group.id, kind: "approveMember", userId })}
      />
    </>
  );
  return (
    <ListRow
      actions={canAnswer ? answerButtons : undefined}
      badge={isPending ? <PendingBadge /> : roleBadge}
      leading={<Avatar name={displayName} />}
      onPress={onPress}
      subtitle={
        state === "invited"
          ? text.states.invited
          : `${isDriver ? text.driver : text.pilot} · ${text.states[state]}`
      }
      title={isSelf ? text.you(displayName) : displayName}
    />
  );
}
