import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FloatingChip } from "@/components/ui/FloatingChip";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { getAgeMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useCrew } from "@/hooks/chase/useCrew";
import { useServerNow } from "@/hooks/chase/useSignal";
import { useServices } from "@/hooks/useServices";
import { chaseText } from "@/i18n/chase";
import { formatAge } from "@/i18n/formatter";
import type { ChaseMessage } from "@/services/realtime/protocol";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { useOutboxStore } from "@/store/chase/useOutboxStore";
import { sendCrewMessage } from "@/store/liveSharing";

const PILOT_MESSAGES: ChaseMessage["kind"][] = ["launching", "landingSoon", "landed", "needHelp"];
const DRIVER_MESSAGES: ChaseMessage["kind"][] = ["onMyWay", "atTheField"];
/** A call for help stays until the next message. */
const MAX_SHOWN_AGE_MILLIS = 10 * MILLIS_PER_MINUTE;
const text = chaseText.messaging;

function useLatestMessage(isFromPartner: boolean): ChaseMessage | undefined {
  return useChaseStore(({ accountId, messages }) =>
    messages.filter(({ senderId }) => (senderId !== accountId) === isFromPartner).at(-1)
  );
}

/** Returns the partner's latest message while it is worth showing. */
function usePartnerMessage(): {
  age: string;
  isUrgent: boolean;
  label: string;
  name: string;
} | null {
  const { partner } = useCrew();
  const message = useLatestMessage(true);
  const hasPartnerLanded = useChaseStore((state) => state.partnerPosition?.phase === "landed");
  const now = useServerNow();
  if (!(message && partner) || (hasPartnerLanded && message.kind === "landingSoon")) {
    return null;
  }
  const ageMillis = getAgeMillis(message.t, now);
  const isUrgent = message.kind === "needHelp";
  return isUrgent || ageMillis <= MAX_SHOWN_AGE_MILLIS
    ? {
        age: chaseText.ago(formatAge(ageMillis)),
        isUrgent,
        label: chaseText.messages[message.kind],
        name: partner.displayName,
      }
    : null;
}

/** `isNameHidden` makes it one line, for use under the partner's name. */
export function PartnerMessage({ isNameHidden = false }: { isNameHidden?: boolean }): ReactNode {
  const message = usePartnerMessage();
  return message ? (
    <Notice
      body={isNameHidden ? undefined : message.age}
      icon={message.isUrgent ? undefined : "message-text-outline"}
      title={
        isNameHidden
          ? text.quoted(message.label, message.age)
          : text.received(message.name, message.label)
      }
      tone={message.isUrgent ? "error" : "primary"}
    />
  ) : null;
}

export function PartnerMessageChip(): ReactNode {
  const message = usePartnerMessage();
  return message ? (
    <View style={styles.chip}>
      <FloatingChip
        icon={message.isUrgent ? "alert-octagon-outline" : "message-text-outline"}
        label={text.quoted(message.label, message.age)}
        tone={message.isUrgent ? "error" : "primary"}
      />
    </View>
  ) : null;
}

function DeliveryStatus(): ReactNode {
  const unsent = useOutboxStore((state) => state.unsentMessages.at(-1));
  const sent = useLatestMessage(false);
  const now = useServerNow();
  if (unsent) {
    return (
      <AppText color="warning" variant="caption">
        {text.unsent(chaseText.messages[unsent.kind])}
      </AppText>
    );
  }
  return sent && getAgeMillis(sent.t, now) <= MAX_SHOWN_AGE_MILLIS ? (
    <AppText color="secondaryText" variant="caption">
      {text.sent(chaseText.messages[sent.kind], formatAge(getAgeMillis(sent.t, now)))}
    </AppText>
  ) : null;
}

export function MessageButtons({ linkId }: { linkId: string }): ReactNode {
  const services = useServices();
  const { isPilot } = useCrew();

  function sendMessage(kind: ChaseMessage["kind"]): void {
    services.alerts.playHaptic("action");
    sendCrewMessage(services, linkId, kind);
  }

  return (
    <>
      <Row gap="sm" isWrapping>
        {(isPilot ? PILOT_MESSAGES : DRIVER_MESSAGES).map((kind) => (
          <Button
            accessibilityLabel={text.send(chaseText.messages[kind])}
            isLarge
            key={kind}
            label={chaseText.messages[kind]}
            onPress={() => sendMessage(kind)}
            style={styles.button}
            variant={kind === "needHelp" ? "danger" : "tonal"}
          />
        ))}
      </Row>
      <DeliveryStatus />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: "45%", paddingHorizontal: Space.xs },
  // The text takes two lines before the chip takes a row of its own.
  chip: { flexBasis: 160, flexGrow: 1, pointerEvents: "box-none" },
});
