import { router } from "expo-router";
import type { ReactNode } from "react";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { EmptyState } from "@/components/ui/EmptyState";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Screen } from "@/components/ui/Screen";
import { useCrew } from "@/hooks/chase/useCrew";
import { chaseText } from "@/i18n/chase";
import { ChaseRequests, EndedLinkNotice } from "./ChaseRequests";
import { DriverMap } from "./DriverMap";
import { SharingCard } from "./SharingStatus";

export function ChaseScreen(): ReactNode {
  const { isPilot, isSignedIn, link, requests } = useCrew();
  if (link?.state === "active" && !isPilot) {
    return <DriverMap link={link} />;
  }
  if (!isSignedIn) {
    return (
      <Screen kind="tab" title={chaseText.title}>
        <SignInPrompt />
      </Screen>
    );
  }
  const { action, body, title } = chaseText.waiting;
  return (
    <Screen kind="tab" title={chaseText.title}>
      <LocationNotice />
      <EndedLinkNotice />
      {requests.length > 0 ? (
        <ChaseRequests />
      ) : (
        <EmptyState
          action={{ label: action, onPress: () => router.navigate("/groups") }}
          body={body}
          icon="car-outline"
          title={title}
        />
      )}
      {requests.length > 0 ? null : <SharingCard />}
    </Screen>
  );
}
