import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SyncNotices } from "@/components/account/SyncNotices";
import { TextBox } from "@/components/forms/TextBox";
import { AppText } from "@/components/ui/AppText";
import { RecyclingList } from "@/components/ui/RecyclingList";
import { Column } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { filterByName } from "@/domain/groups/filterByName";
import type { ServerData } from "@/hooks/account/useAccountQuery";
import { groupsText } from "@/i18n/groups";
import type { Member } from "@/services/account/applyWrites";

const text = groupsText.members;

interface MemberListProps {
  /** Applies to the whole list, so it is hidden during a search. */
  action?: ReactNode;
  renderMember: (member: Member) => ReactElement;
  source: ServerData<Member[]>;
}

/** A search box above the members that match it. */
export function MemberList({ action, renderMember, source }: MemberListProps): ReactNode {
  const [search, setSearch] = useState("");
  return (
    <>
      <Column style={styles.header}>
        <SyncNotices source={source} />
        <TextBox
          autoCorrect={false}
          isLabelHidden
          label={text.search}
          onChangeText={setSearch}
          placeholder={text.search}
          value={search}
        />
        {search === "" ? action : null}
      </Column>
      <ServerDataView source={source}>
        {(data) => (
          <RecyclingList
            data={filterByName(data, search)}
            ItemSeparatorComponent={Divider}
            keyboardShouldPersistTaps="handled"
            keyExtractor={(member) => member.userId}
            ListEmptyComponent={
              <AppText color="secondaryText" isCentered style={styles.empty}>
                {search ? text.noMatch : text.noOtherMember}
              </AppText>
            }
            renderItem={({ item }) => renderMember(item)}
            tabIndex={0}
          />
        )}
      </ServerDataView>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { padding: Space.xl },
  header: { paddingBottom: Space.sm, paddingHorizontal: Space.lg },
});
