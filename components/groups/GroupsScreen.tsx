import { router } from "expo-router";
import type { ReactNode } from "react";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { SyncNotices } from "@/components/account/SyncNotices";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Fill, Row } from "@/components/ui/Stacks";
import { useEnqueueWrite, useRefetchOnFocus } from "@/hooks/account/useAccountQuery";
import { useGroups } from "@/hooks/account/useGroups";
import { usePremium } from "@/hooks/usePremium";
import { groupsText } from "@/i18n/groups";
import type { Group } from "@/services/account/applyWrites";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { GroupAvatar } from "./GroupAvatar";
import { GroupBadge } from "./GroupBadge";
import { openGroup } from "./routes";

const text = groupsText.list;

function openScanner(): void {
  router.push("/scan");
}

function InvitationCard({ group }: { group: Group }): ReactNode {
  const enqueueWrite = useEnqueueWrite();
  const { requirePremium } = usePremium();
  const isDriver = usePreferencesStore((state) => state.mode === "driver");
  const acceptInvitation = (): Promise<void> =>
    enqueueWrite({ groupId: group.id, kind: "acceptInvitation" });
  return (
    <Card>
      <Row>
        <GroupAvatar group={group} />
        <Fill>
          <AppText variant="bodyStrong">{group.name}</AppText>
          <AppText
            color="secondaryText"
            variant="caption"
          >{`${groupsText.types[group.type]} · ${text.invitedBy(group.owner.displayName)}`}</AppText>
        </Fill>
      </Row>
      <Row>
        <Fill>
          <Button
            label={text.decline}
            onPress={() => enqueueWrite({ groupId: group.id, kind: "leaveGroup" })}
            variant="secondary"
          />
        </Fill>
        <Fill>
          <Button
            label={text.accept}
            onPress={isDriver ? acceptInvitation : () => requirePremium("groups", acceptInvitation)}
          />
        </Fill>
      </Row>
    </Card>
  );
}

function MembershipRow({ group }: { group: Group }): ReactNode {
  const requestBadge =
    group.requestCount > 0 ? (
      <Badge label={groupsText.requestCount(group.requestCount)} tone="balloon" />
    ) : null;
  return (
    <ListRow
      badge={<GroupBadge fallback={requestBadge} group={group} />}
      leading={<GroupAvatar group={group} />}
      onPress={() => openGroup(group.id)}
      subtitle={`${groupsText.types[group.type]} · ${groupsText.memberCount(group.memberCount)}`}
      title={group.name}
    />
  );
}

function GroupSections({ groups, onCreate }: { groups: Group[]; onCreate: () => void }): ReactNode {
  const enqueueWrite = useEnqueueWrite();
  const isDriver = usePreferencesStore((state) => state.mode === "driver");
  const [invitations, requests, memberships] = ["invited", "requested", "active"].map((state) =>
    groups.filter((group) => group.state === state)
  );
  if (groups.length === 0) {
    const create = { label: text.create, onPress: onCreate };
    const scan = { label: text.scan, onPress: openScanner };
    return (
      <EmptyState
        action={isDriver ? scan : create}
        body={text.emptyBody}
        icon="account-group-outline"
        title={text.emptyTitle}
      >
        <Button variant="secondary" {...(isDriver ? create : scan)} />
      </EmptyState>
    );
  }
  return (
    <>
      {invitations.length > 0 ? (
        <Section title={text.invitations}>
          {invitations.map((group) => (
            <InvitationCard group={group} key={group.id} />
          ))}
        </Section>
      ) : null}
      {memberships.length > 0 ? (
        <Section title={text.yours}>
          <ListGroup>
            {memberships.map((group) => (
              <MembershipRow group={group} key={group.id} />
            ))}
          </ListGroup>
        </Section>
      ) : null}
      {requests.length > 0 ? (
        <Section title={text.requests}>
          <ListGroup>
            {requests.map((group) => (
              <ListRow
                actions={
                  <IconButton
                    icon="close"
                    label={text.withdraw(group.name)}
                    onPress={() => enqueueWrite({ groupId: group.id, kind: "leaveGroup" })}
                  />
                }
                key={group.id}
                leading={<GroupAvatar group={group} />}
                subtitle={groupsText.types[group.type]}
                title={group.name}
              />
            ))}
          </ListGroup>
        </Section>
      ) : null}
    </>
  );
}

export function GroupsScreen(): ReactNode {
  const account = useSessionStore(getSignedInAccount);
  const groups = useGroups();
  const { requirePremium } = usePremium();
  const createGroup = (): void => requirePremium("groups", () => router.push("/new-group"));

  useRefetchOnFocus();

  if (!account) {
    return (
      <Screen kind="tab" title={groupsText.title}>
        <SignInPrompt>
          <Button icon="qrcode-scan" label={text.scan} onPress={openScanner} variant="secondary" />
        </SignInPrompt>
      </Screen>
    );
  }
  const actions = (
    <>
      <IconButton icon="qrcode-scan" label={text.scan} onPress={openScanner} />
      <IconButton icon="plus" label={text.create} onPress={createGroup} />
    </>
  );
  return (
    <Screen actions={actions} kind="tab" title={groupsText.title}>
      <SyncNotices source={groups} />
      <ServerDataView source={groups}>
        {(data) => <GroupSections groups={data} onCreate={createGroup} />}
      </ServerDataView>
    </Screen>
  );
}
