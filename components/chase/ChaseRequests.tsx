import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/account/Avatar";
import { ActionPair } from "@/components/fly/ActionPair";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Fill, Row } from "@/components/ui/Stacks";
import { MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useCrew } from "@/hooks/chase/useCrew";
import { useServerNow } from "@/hooks/chase/useSignal";
import { useServices } from "@/hooks/useServices";
import { chaseText } from "@/i18n/chase";
import { getPartner } from "@/store/chase/notices";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { showToast } from "@/store/useFeedbackStore";
import { requestLocationPermission } from "@/store/useLocationStore";
import { updatePreferences, usePreferencesStore } from "@/store/usePreferencesStore";

const text = chaseText.request;

export function ChaseRequests(): ReactNode {
  const { location } = useServices();
  const { requests } = useCrew();
  const enqueueWrite = useEnqueueWrite();
  const isDriverMode = usePreferencesStore((state) => state.mode === "driver");

  async function acceptRequest(linkId: string): Promise<void> {
    if ((await requestLocationPermission(location)) === "granted") {
      updatePreferences({ mode: "driver" });
      enqueueWrite({ kind: "acceptChase", linkId });
      router.dismissTo("/chase");
    } else {
      showToast(text.needsLocation);
    }
  }

  return requests.map(({ id, pilot }) => (
    <Card key={id}>
      <Row>
        <Avatar name={pilot.displayName} size={56} />
        <Fill>
          <AppText role="heading" variant="subheading">
            {text.title(pilot.displayName)}
          </AppText>
        </Fill>
      </Row>
      <AppText color="secondaryText">
        {isDriverMode ? text.body : `${text.body} ${text.switchesMode}`}
      </AppText>
      <ActionPair
        primary={{ label: text.accept, onPress: () => acceptRequest(id) }}
        secondary={{
          label: text.decline,
          onPress: () => enqueueWrite({ isRecovered: false, kind: "endChase", linkId: id }),
        }}
      />
    </Card>
  ));
}

/** Says for an hour why the partner ended the last link. */
export function EndedLinkNotice(): ReactNode {
  const accountId = useChaseStore((state) => state.accountId);
  const endedLink = useChaseStore((state) => state.endedLink);
  const now = useServerNow(MILLIS_PER_MINUTE);
  if (
    !endedLink?.endReason ||
    endedLink.endedBy === accountId ||
    now - (endedLink.endedAt ?? 0) > MILLIS_PER_HOUR
  ) {
    return null;
  }
  return (
    <Notice
      title={chaseText.ended[endedLink.endReason](getPartner(endedLink, accountId).displayName)}
      tone={endedLink.endReason === "recovered" ? "success" : "primary"}
    />
  );
}
