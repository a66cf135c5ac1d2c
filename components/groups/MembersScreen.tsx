import { type ReactNode, useState } from "react";
import { Screen } from "@/components/ui/Screen";
import { useMembers } from "@/hooks/account/useGroups";
import { groupsText } from "@/i18n/groups";
import type { Member } from "@/services/account/applyWrites";
import { ApproveAllButton } from "./ApproveAllButton";
import type { GroupScreenProps } from "./GroupGate";
import { MemberList } from "./MemberList";
import { MemberRow } from "./MemberRow";
import { canManageMember, MemberSheet } from "./MemberSheet";

export function MembersScreen({ group }: GroupScreenProps): ReactNode {
  const members = useMembers(group);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  return (
    <Screen scroll="none" title={groupsText.detail.members}>
      <MemberList
        action={<ApproveAllButton group={group} members={members.data ?? []} />}
        renderMember={(member) => (
          <MemberRow
            group={group}
            member={member}
            onPress={canManageMember(group, member) ? () => setSelectedMember(member) : undefined}
          />
        )}
        source={members}
      />
      {selectedMember ? (
        <MemberSheet
          group={group}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      ) : null}
    </Screen>
  );
}
