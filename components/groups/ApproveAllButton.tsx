import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { groupsText } from "@/i18n/groups";
import type { Group, Member } from "@/services/account/applyWrites";
import { requestConfirmation } from "@/store/useFeedbackStore";

const text = groupsText.members;

/** Approves the requests among `members`, and none that arrives after the tap. Needs at least two. */
export function ApproveAllButton({
  group,
  members,
}: {
  group: Group;
  members: readonly Member[];
}): ReactNode {
  const enqueueWrite = useEnqueueWrite();
  const userIds = members.filter(({ state }) => state === "requested").map(({ userId }) => userId);
  const label = text.approveAll(userIds.length);

  async function approveAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      body: text.approveAllBody,
      confirmLabel: label,
      title: text.approveAllTitle(userIds.length),
    });
    if (isConfirmed) {
      await enqueueWrite({ groupId: group.id, kind: "approveMembers", userIds });
    }
  }

  return userIds.length > 1 && group.status === "active" ? (
    <Button icon="check-all" label={label} onPress={approveAll} variant="tonal" />
  ) : null;
}
