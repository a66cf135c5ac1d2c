import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useMembers } from "@/hooks/account/useGroups";
import { goBack } from "@/hooks/navigation";
import { groupsText } from "@/i18n/groups";
import type { Member } from "@/services/account/applyWrites";
import { requestConfirmation } from "@/store/useFeedbackStore";
import type { GroupScreenProps } from "./GroupGate";
import { MemberList } from "./MemberList";
import { MemberRow } from "./MemberRow";

const text = groupsText.members;

export function TransferScreen({ group }: GroupScreenProps): ReactNode {
  const members = useMembers(group);
  const enqueueWrite = useEnqueueWrite();
  const candidates = members.data?.filter(
    ({ role, state }) => state === "active" && role !== "owner"
  );

  async function transferGroup({ displayName, userId }: Member): Promise<void> {
    const isConfirmed = await requestConfirmation({
      body: text.makeOwnerBody,
      confirmLabel: text.makeOwner,
      title: text.makeOwnerTitle(displayName),
    });
    if (isConfirmed) {
      goBack();
      const owner = { displayName, id: userId };
      await enqueueWrite({ groupId: group.id, kind: "transferGroup", owner });
    }
  }

  return (
    <Screen scroll="none" title={text.chooseOwner}>
      <MemberList
        renderMember={(member) => (
          <MemberRow group={group} member={member} onPress={() => transferGroup(member)} />
        )}
        source={{ ...members, data: candidates }}
      />
    </Screen>
  );
}
