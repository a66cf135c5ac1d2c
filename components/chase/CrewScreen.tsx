import { router } from "expo-router";
import type { ReactNode } from "react";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { SyncNotices } from "@/components/account/SyncNotices";
import { GroupAvatar } from "@/components/groups/GroupAvatar";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useGroups } from "@/hooks/account/useGroups";
import { useCrew } from "@/hooks/chase/useCrew";
import { chaseText } from "@/i18n/chase";
import { groupsText } from "@/i18n/groups";
import type { Group } from "@/services/account/applyWrites";
import { useTrackingStore } from "@/store/trackingReasons";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { ChaseRequests } from "./ChaseRequests";
import { ClockNotice } from "./ClockNotice";
import { LiveShareSwitch } from "./LiveShareSwitch";
import { PartnerSection } from "./PartnerSection";

const text = chaseText.crew;

function GroupSwitches({ groups }: { groups: Group[] }): ReactNode {
  return (
    <ListGroup>
      {groups.length === 0 ? (
        <ListRow
          icon="account-group-outline"
          onPress={() => router.dismissTo("/groups")}
          title={text.noGroups}
        />
      ) : null}
      {groups.map((group) => (
        <LiveShareSwitch
          groupId={group.id}
          key={group.id}
          leading={<GroupAvatar group={group} size={40} />}
          subtitle={groupsText.memberCount(group.memberCount)}
          title={group.name}
        />
      ))}
    </ListGroup>
  );
}

export function CrewScreen(): ReactNode {
  const { isPilot, isSignedIn, link, sharedGroupIds } = useCrew();
  const groups = useGroups();
  const enqueueWrite = useEnqueueWrite();
  const hasTrackingFailed = useTrackingStore((state) => state.hasStartFailed);
  const title = isPilot ? text.title : text.driverTitle;

  async function stopAllSharing(): Promise<void> {
    if (
      link &&
      !(await requestConfirmation({
        body: text.stopAllBody,
        confirmLabel: text.stopAll,
        isDestructive: true,
        title: text.stopAllTitle,
      }))
    ) {
      return;
    }
    enqueueWrite({ kind: "stopAllLiveShares" });
    if (link) {
      enqueueWrite({ isRecovered: false, kind: "endChase", linkId: link.id });
    }
  }

  if (!isSignedIn) {
    return (
      <Screen title={title}>
        <SignInPrompt />
      </Screen>
    );
  }
  const isSharing = link?.state === "active" || sharedGroupIds.length > 0;
  return (
    <Screen
      footer={
        isSharing ? (
          <Button
            icon="access-point-off"
            isLarge
            label={text.stopAll}
            onPress={stopAllSharing}
            variant="danger"
          />
        ) : null
      }
      title={title}
    >
      <LocationNotice />
      <SyncNotices source={groups} />
      {isSharing && hasTrackingFailed ? <Notice body={text.trackingFailed} tone="warning" /> : null}
      <ChaseRequests />
      <PartnerSection />
      <ClockNotice />
      <Section
        footnote={isPilot ? text.pilotGroupsHint : text.driverGroupsHint}
        title={text.groups}
      >
        <ServerDataView source={groups}>
          {(data) => (
            <GroupSwitches
              groups={data.filter(({ state, status }) => state === "active" && status === "active")}
            />
          )}
        </ServerDataView>
      </Section>
    </Screen>
  );
}
