import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { SyncNotices } from "@/components/account/SyncNotices";
import { LiveShareSwitch } from "@/components/chase/LiveShareSwitch";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { useEnqueueWrite, useRefetchOnFocus } from "@/hooks/account/useAccountQuery";
import { useMembers } from "@/hooks/account/useGroups";
import { useCrew } from "@/hooks/chase/useCrew";
import { goBack } from "@/hooks/navigation";
import { groupsText } from "@/i18n/groups";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { ApproveAllButton } from "./ApproveAllButton";
import { ExtendSheet } from "./ExtendSheet";
import { GroupAvatar } from "./GroupAvatar";
import { GroupBadge } from "./GroupBadge";
import type { GroupScreenProps } from "./GroupGate";
import { MemberRow } from "./MemberRow";
import { openGroup } from "./routes";

const text = groupsText.detail;
const MAX_INLINE_REQUEST_COUNT = 5;

function GroupHeader({ group }: GroupScreenProps): ReactNode {
  return (
    <Row gap="lg">
      <GroupAvatar group={group} size={72} />
      <Fill>
        <Column gap="xs">
          <AppText role="heading" variant="heading">
            {group.name}
          </AppText>
          <AppText color="secondaryText" variant="caption">
            {groupsText.dates(group.startDate, group.endDate)}
          </AppText>
          <Row gap="sm" isWrapping>
            <GroupBadge
              fallback={<Badge icon="check" label={groupsText.active} tone="success" />}
              group={group}
            />
            <Badge label={groupsText.roles[group.role]} />
          </Row>
        </Column>
      </Fill>
    </Row>
  );
}

function ManageSection({
  group,
  onExtend,
}: GroupScreenProps & { onExtend: () => void }): ReactNode {
  const enqueueWrite = useEnqueueWrite();

  async function confirmExit(kind: "leaveGroup" | "deleteGroup"): Promise<void> {
    const confirmation =
      kind === "leaveGroup"
        ? { body: text.leaveBody, confirmLabel: text.leave, title: text.leaveTitle(group.name) }
        : { body: text.removeBody, confirmLabel: text.remove, title: text.removeTitle(group.name) };
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
      goBack();
      await enqueueWrite({ groupId: group.id, kind });
    }
  }

  return (
    <Section
      footnote={group.role === "owner" ? text.leaveOwnerHint : undefined}
      title={text.manage}
    >
      {group.role === "owner" ? (
        <ListGroup>
          <ListRow
            icon="calendar-arrow-right"
            onPress={onExtend}
            subtitle={text.extendHint(group.endDate)}
            title={text.extend}
          />
          <ListRow
            icon="crown-outline"
            onPress={() => openGroup(group.id, "transfer")}
            subtitle={text.transferHint}
            title={text.transfer}
          />
          <ListRow
            icon="trash-can-outline"
            onPress={() => confirmExit("deleteGroup")}
            title={text.remove}
            tone="error"
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            icon="logout"
            onPress={() => confirmExit("leaveGroup")}
            title={text.leave}
            tone="error"
          />
        </ListGroup>
      )}
    </Section>
  );
}

export function GroupScreen({ group }: GroupScreenProps): ReactNode {
  useRefetchOnFocus();
  const members = useMembers(group);
  const { isDriver } = useCrew();
  const [isExtending, setIsExtending] = useState(false);
  const isOwner = group.role === "owner";
  const canEdit = group.role !== "member" && group.status === "active";
  const requests = members.data?.filter(({ state }) => state === "requested") ?? [];
  const memberCount =
    members.data?.filter(({ state }) => state === "active").length ?? group.memberCount;
  const editGroup = (): void =>
    router.push({ params: { groupId: group.id }, pathname: "/edit-group" });
  return (
    <Screen
      actions={
        canEdit ? (
          <IconButton
            icon="pencil-outline"
            label={groupsText.editor.editTitle}
            onPress={editGroup}
          />
        ) : null
      }
      title={groupsText.types[group.type]}
    >
      <GroupHeader group={group} />
      <SyncNotices source={members} />
      {group.status === "expired" ? (
        <Notice
          action={isOwner ? { label: text.extend, onPress: () => setIsExtending(true) } : undefined}
          body={isOwner ? text.readOnlyOwner : text.readOnlyMember(group.owner.displayName)}
          title={text.readOnlyTitle}
          tone="warning"
        />
      ) : null}
      {requests.length > 0 ? (
        <Section
          title={text.requests}
          trailing={<Badge label={groupsText.requestCount(requests.length)} tone="balloon" />}
        >
          <ListGroup>
            {requests.slice(0, MAX_INLINE_REQUEST_COUNT).map((member) => (
              <MemberRow group={group} key={member.userId} member={member} />
            ))}
          </ListGroup>
          <ApproveAllButton group={group} members={requests} />
        </Section>
      ) : null}
      <ListGroup>
        <ListRow
          icon="map-outline"
          onPress={() => openGroup(group.id, "map")}
          subtitle={text.mapHint}
          title={text.map}
        />
        {group.status === "active" ? (
          <LiveShareSwitch
            groupId={group.id}
            icon="access-point"
            subtitle={text.shareLiveHints[isDriver ? "driver" : "pilot"]}
            title={text.shareLive}
          />
        ) : null}
        <ListRow
          icon="airballoon-outline"
          onPress={() => openGroup(group.id, "flights")}
          subtitle={groupsText.flightCount(group.flightCount)}
          title={text.flights}
        />
        <ListRow
          icon="account-multiple-outline"
          onPress={() => openGroup(group.id, "members")}
          subtitle={groupsText.memberCount(memberCount)}
          title={text.members}
        />
        {canEdit ? (
          <ListRow
            icon="qrcode"
            onPress={() => openGroup(group.id, "invite")}
            subtitle={text.inviteHint}
            title={text.invite}
          />
        ) : null}
      </ListGroup>
      <LocationNotice />
      <ManageSection group={group} onExtend={() => setIsExtending(true)} />
      {isExtending ? <ExtendSheet group={group} onClose={() => setIsExtending(false)} /> : null}
    </Screen>
  );
}
