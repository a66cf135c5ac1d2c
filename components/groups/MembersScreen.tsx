import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SyncNotices } from "@/components/account/SyncNotices";
import { TextBox } from "@/components/forms/TextBox";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { useMembers } from "@/hooks/account/useGroups";
import { groupsText } from "@/i18n/groups";
import type { Member } from "@/services/account/applyWrites";
import type { GroupScreenProps } from "./GroupGate";
import { MemberRow } from "./MemberRow";
import { canManageMember, MemberSheet } from "./MemberSheet";

const text = groupsText.members;

export function MembersScreen({ group }: GroupScreenProps): ReactNode {
  const members = useMembers(group);
  const [search, setSearch] = useState("");
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const searchTerm = search.trim().toLowerCase();
  return (
    <Screen scroll="none" title={groupsText.detail.members}>
      <Column style={styles.header}>
        <SyncNotices source={members} />
        <TextBox
          autoCorrect={false}
          isLabelHidden
          label={text.search}
          onChangeText={setSearch}
          placeholder={text.search}
          value={search}
        />
      </Column>
      <ServerDataView source={members}>
        {(data) => (
          <FlashList
            data={data.filter(({ displayName }) => displayName.toLowerCase().includes(searchTerm))}
            ItemSeparatorComponent={Divider}
            keyboardShouldPersistTaps="handled"
            keyExtractor={(member) => member.userId}
            ListEmptyComponent={
              <AppText color="secondaryText" isCentered>
                {text.noMatch}
              </AppText>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <MemberRow
                group={group}
                member={item}
                onPress={canManageMember(group, item) ? () => setSelectedMember(item) : undefined}
              />
            )}
            tabIndex={0}
          />
        )}
      </ServerDataView>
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

const styles = StyleSheet.create({
  header: { paddingBottom: Space.sm, paddingHorizontal: Space.lg },
});
