import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/account/Avatar";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Fill, Row } from "@/components/ui/Stacks";
import { getDistanceM } from "@/domain/geo/geodesy";
import { useEnqueueWrite, useIsPending } from "@/hooks/account/useAccountQuery";
import { useCrew } from "@/hooks/chase/useCrew";
import { useFormatter } from "@/hooks/useFormatter";
import { usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
import { chaseText } from "@/i18n/chase";
import type { ApiSchemas } from "@/services/api/client";
import type { ChaseLink } from "@/services/realtime/protocol";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { useOutboxStore } from "@/store/chase/useOutboxStore";
import { useLocationStore } from "@/store/useLocationStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { EndedLinkNotice } from "./ChaseRequests";
import { MessageButtons, PartnerMessage } from "./CrewMessages";
import { EndChaseButton } from "./EndChaseButton";
import { SignalBadge } from "./SignalBadge";

const COMPLETED_REASONS: ChaseLink["endReason"][] = ["recovered", "ended"];
const text = chaseText.crew;

interface PartnerProps {
  linkId: string;
  name: string;
}

function WaitingCard({ linkId, name }: PartnerProps): ReactNode {
  const enqueueWrite = useEnqueueWrite();
  const isUnsent = useIsPending((write) => write.kind === "requestChase");
  return (
    <Card>
      <Row>
        <Avatar name={name} />
        <Fill>
          <AppText variant="bodyStrong">{text.asked(name)}</AppText>
        </Fill>
      </Row>
      <AppText color="secondaryText" variant="caption">
        {isUnsent ? text.askedOffline : text.askedHint}
      </AppText>
      <Button
        label={text.withdraw}
        onPress={() => enqueueWrite({ isRecovered: false, kind: "endChase", linkId })}
        variant="tonal"
      />
    </Card>
  );
}

function ActiveCard({ linkId, name }: PartnerProps): ReactNode {
  const format = useFormatter();
  const position = useChaseStore((state) => state.partnerPosition);
  const fix = useLocationStore((state) => state.fix);
  const hasTakenOff = useOutboxStore((state) => state.flight?.hasTakenOff === true);
  const isRecording = useRecordingStore((state) => state.flight?.state === "recording");
  return (
    <>
      <Card>
        <Row>
          <Avatar name={name} size={56} />
          <Fill>
            <AppText variant="subheading">{name}</AppText>
            <Row gap="sm" isWrapping>
              <SignalBadge time={position?.t} />
              {fix && position ? (
                <AppText color="secondaryText" variant="caption">
                  {text.away(format.distance(getDistanceM(fix, position)).text)}
                </AppText>
              ) : null}
            </Row>
          </Fill>
        </Row>
        <PartnerMessage isNameHidden />
        <MessageButtons linkId={linkId} />
      </Card>
      <EndChaseButton
        hasLanded={position?.phase === "landed" || (hasTakenOff && !isRecording)}
        linkId={linkId}
        partnerName={name}
      />
    </>
  );
}

function DriverChoice(): ReactNode {
  const { createId } = useServices();
  const { requirePremium } = usePremium();
  const enqueueWrite = useEnqueueWrite();
  const hasLocation = useLocationStore((state) => state.permission === "granted");
  const previousDriver = useChaseStore(({ accountId, endedLink }) =>
    endedLink?.pilot.id === accountId && COMPLETED_REASONS.includes(endedLink.endReason)
      ? endedLink.driver
      : null
  );

  function askDriver(driver: ApiSchemas["Person"]): void {
    requirePremium("groups", () =>
      enqueueWrite({ driver, kind: "requestChase", linkId: createId() })
    );
  }

  const openPicker = (): void => requirePremium("groups", () => router.push("/choose-driver"));
  return (
    <ListGroup>
      {previousDriver && hasLocation ? (
        <ListRow
          leading={<Avatar name={previousDriver.displayName} />}
          onPress={() => askDriver(previousDriver)}
          subtitle={text.askAgainHint}
          title={text.askAgain(previousDriver.displayName)}
        />
      ) : null}
      <ListRow
        icon="car-outline"
        onPress={hasLocation ? openPicker : undefined}
        subtitle={text.chooseHint}
        title={text.choose}
        tone={hasLocation ? "primary" : "neutral"}
      />
    </ListGroup>
  );
}

export function PartnerSection(): ReactNode {
  const { isPilot, link, partner } = useCrew();
  if (link && partner) {
    const PartnerCard = link.state === "active" ? ActiveCard : WaitingCard;
    return (
      <Section title={isPilot ? text.yourDriver : text.yourPilot}>
        <PartnerCard linkId={link.id} name={partner.displayName} />
      </Section>
    );
  }
  return isPilot ? (
    <Section title={text.yourDriver}>
      <EndedLinkNotice />
      <DriverChoice />
    </Section>
  ) : null;
}
