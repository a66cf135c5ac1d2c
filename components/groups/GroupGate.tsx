import { router, useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { DeferredUpdate } from "@/components/ui/DeferredUpdate";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useGroups } from "@/hooks/account/useGroups";
import { groupsText } from "@/i18n/groups";
import type { Group } from "@/services/account/applyWrites";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";

export interface GroupScreenProps {
  group: Group;
}

/** Renders `screen` for the group that the route's `groupId` names, or the reason why it cannot. */
export function GroupGate({
  screen: GroupScreen,
}: {
  screen: ComponentType<GroupScreenProps>;
}): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const account = useSessionStore(getSignedInAccount);
  const groups = useGroups();
  const group = groups.data?.find(({ id, state }) => id === groupId && state === "active");
  if (group) {
    return (
      <DeferredUpdate>
        <GroupScreen group={group} />
      </DeferredUpdate>
    );
  }
  const { action, body, title } = groupsText.missing;
  const missingState = (
    <EmptyState
      action={{ label: action, onPress: () => router.dismissTo("/groups") }}
      body={body}
      icon="account-off-outline"
      title={title}
    />
  );
  return (
    <Screen title={groupsText.title}>
      {account ? (
        <ServerDataView source={groups}>
          {() => (groups.isFetching ? <LoadingState /> : missingState)}
        </ServerDataView>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
