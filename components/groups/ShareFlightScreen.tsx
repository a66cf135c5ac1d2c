import { router } from "expo-router";
import type { ReactNode } from "react";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { SyncNotices } from "@/components/account/SyncNotices";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { SwitchRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useFlightShares, useGroups } from "@/hooks/account/useGroups";
import { goBack } from "@/hooks/navigation";
import { usePremium } from "@/hooks/usePremium";
import { accountText } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { groupsText } from "@/i18n/groups";
import { applyWriteToShares, type Group } from "@/services/account/applyWrites";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { useWriteQueueStore } from "@/store/account/writeQueue";
import { GroupAvatar } from "./GroupAvatar";

const text = groupsText.sharing;

function ShareToggles({ flightId, groups }: { flightId: string; groups: Group[] }): ReactNode {
  const shares = useFlightShares(flightId);
  const enqueueWrite = useEnqueueWrite();
  const { requirePremium } = usePremium();
  const writes = useWriteQueueStore((state) => state.queuedWrites).map(({ write }) => write);
  // At the landing field there is often no signal, and a flight can still be queued for sharing.
  const sharedGroupIds =
    shares.data ??
    writes.reduce<string[]>((groupIds, write) => applyWriteToShares(groupIds, write, flightId), []);

  function setShared(groupId: string, isShared: boolean): void {
    if (isShared) {
      requirePremium("groups", () => enqueueWrite({ flightId, groupId, kind: "shareFlight" }));
    } else {
      enqueueWrite({ flightId, groupId, kind: "unshareFlight" });
    }
  }

  function describeShare({ id, status }: Group): string {
    if (
      writes.some(
        (write) =>
          "flightId" in write &&
          write.flightId === flightId &&
          "groupId" in write &&
          write.groupId === id
      )
    ) {
      return accountText.sync.pending;
    }
    if (sharedGroupIds.includes(id)) {
      return text.shared;
    }
    return status === "expired" ? text.expiredHint : text.notShared;
  }

  if (groups.length === 0) {
    return (
      <EmptyState
        action={{ label: groupsText.title, onPress: () => router.dismissTo("/groups") }}
        body={text.noGroupsBody}
        icon="account-group-outline"
        title={text.noGroupsTitle}
      />
    );
  }
  if (!(shares.data || shares.error)) {
    return <LoadingState />;
  }
  return (
    <>
      <AppText color="secondaryText">{text.hint}</AppText>
      {shares.data ? null : <Notice body={text.unknown} />}
      <ListGroup>
        {groups.map((group) => (
          <SwitchRow
            isDisabled={group.status === "expired" && !sharedGroupIds.includes(group.id)}
            key={group.id}
            leading={<GroupAvatar group={group} size={40} />}
            onChange={(isShared) => setShared(group.id, isShared)}
            subtitle={describeShare(group)}
            title={group.name}
            value={sharedGroupIds.includes(group.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function ShareFlightScreen({ flightId }: { flightId: string }): ReactNode {
  const account = useSessionStore(getSignedInAccount);
  const groups = useGroups();
  if (!account) {
    return (
      <Screen kind="modal" title={text.title}>
        <SignInPrompt />
      </Screen>
    );
  }
  return (
    <Screen
      footer={<Button label={commonText.done} onPress={goBack} variant="secondary" />}
      kind="modal"
      title={text.title}
    >
      <SyncNotices source={groups} />
      <ServerDataView source={groups}>
        {(data) => (
          <ShareToggles
            flightId={flightId}
            groups={data.filter(({ state }) => state === "active")}
          />
        )}
      </ServerDataView>
    </Screen>
  );
}
