import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { RefusalNotices } from "@/components/account/SyncNotices";
import { EmptyState } from "@/components/ui/EmptyState";
import { Illustration } from "@/components/ui/Illustration";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Screen } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stacks";
import { useGroups } from "@/hooks/account/useGroups";
import { useCrew } from "@/hooks/chase/useCrew";
import { chaseText } from "@/i18n/chase";
import { groupsText } from "@/i18n/groups";
import { ChaseRequests, EndedLinkNotice } from "./ChaseRequests";
import { ClockNotice } from "./ClockNotice";
import { DriverMap } from "./DriverMap";
import { SharingCard } from "./SharingStatus";

/** Names the next step toward a chase: join a group, be approved, or be picked. */
function NoPilotState(): ReactNode {
  const groups = useGroups().data;
  const { noGroup, unapproved, waiting } = chaseText;
  if (groups?.length === 0) {
    const action = { label: groupsText.list.scan, onPress: () => router.push("/scan") };
    return <EmptyState action={action} icon="qrcode" {...noGroup} />;
  }
  const isUnapproved = groups?.every(({ state }) => state === "requested");
  return (
    <EmptyState
      action={{ label: waiting.action, onPress: () => router.navigate("/groups") }}
      body={groups && isUnapproved ? unapproved.body(groups[0].name) : waiting.body}
      icon="car-outline"
      title={isUnapproved ? unapproved.title : waiting.title}
    />
  );
}

export function ChaseScreen(): ReactNode {
  const { isDriver, isSignedIn, link, requests } = useCrew();
  if (link?.state === "active" && isDriver) {
    return <DriverMap link={link} />;
  }
  if (!isSignedIn) {
    return (
      <Screen kind="tab" title={chaseText.title}>
        <SignInPrompt />
      </Screen>
    );
  }
  return (
    <Screen kind="tab" title={chaseText.title}>
      <LocationNotice />
      <RefusalNotices />
      <ClockNotice />
      {requests.length > 0 ? (
        <Column gap="xl" style={styles.requests}>
          <Illustration icon="car-outline" />
          <ChaseRequests />
        </Column>
      ) : (
        <>
          <EndedLinkNotice />
          <NoPilotState />
          <SharingCard />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ requests: { flexGrow: 1, justifyContent: "center" } });
