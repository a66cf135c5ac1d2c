import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { groupsText } from "@/i18n/groups";
import type { Group, Member } from "@/services/account/applyWrites";
import type { Write } from "@/services/account/writes";
import { type Confirmation, requestConfirmation } from "@/store/useFeedbackStore";

const text = groupsText.members;

export function canManageMember(group: Group, member: Member): boolean {
  if (group.status === "expired" || member.role === "owner" || member.state === "requested") {
    return false;
  }
  return group.role === "owner" || (group.role === "admin" && member.role === "member");
}

interface MemberSheetProps {
  group: Group;
  member: Member;
  onClose: () => void;
}

export function MemberSheet({ group, member, onClose }: MemberSheetProps): ReactNode {
  const enqueueWrite = useEnqueueWrite();
  const { displayName, userId } = member;
  const groupId = group.id;
  const canPromote = group.role === "owner" && member.state === "active";
  const isAdmin = member.role === "admin";

  async function applyWrite(write: Write, confirmation?: Confirmation): Promise<void> {
    onClose();
    if (!confirmation || (await requestConfirmation(confirmation))) {
      await enqueueWrite(write);
    }
  }

  const changeRole = (): Promise<void> =>
    applyWrite({ groupId, kind: "changeRole", role: isAdmin ? "member" : "admin", userId });
  const removeMember = (): Promise<void> =>
    applyWrite(
      { groupId, kind: "removeMember", userId },
      member.state === "active"
        ? {
            body: text.removeBody,
            confirmLabel: text.remove,
            isDestructive: true,
            title: text.removeTitle(displayName),
          }
        : undefined
    );

  return (
    <ModalSheet isVisible onClose={onClose} title={displayName}>
      <ListGroup>
        {canPromote ? (
          <ListRow
            icon="shield-account-outline"
            onPress={changeRole}
            subtitle={text.makeAdminHint}
            title={isAdmin ? text.makeMember : text.makeAdmin}
          />
        ) : null}
        <ListRow
          icon="account-remove-outline"
          onPress={removeMember}
          title={member.state === "active" ? text.remove : text.withdraw}
          tone="error"
        />
      </ListGroup>
    </ModalSheet>
  );
}
