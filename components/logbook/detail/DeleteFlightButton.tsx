import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { logbookText } from "@/i18n/logbook";
import { useSessionStore } from "@/store/account/useSessionStore";
import { useSharedCopyStore } from "@/store/account/useSharedCopyStore";
import { deleteLogbookFlight } from "@/store/logbook";
import { requestConfirmation, showToast } from "@/store/useFeedbackStore";
import { returnToLogbook } from "../routes";

const text = logbookText.deletion;

export function DeleteFlightButton({ flightId }: { flightId: string }): ReactNode {
  const services = useServices();
  const hasAccount = useSessionStore((state) => state.account !== null);
  const hasSharedCopy = useSharedCopyStore((state) =>
    state.copies.some((copy) => copy.flightId === flightId)
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      body: hasAccount || hasSharedCopy ? text.groupsBody : text.body,
      confirmLabel: commonText.delete,
      isDestructive: true,
      title: text.title,
    });
    if (isConfirmed) {
      await deleteLogbookFlight(services, flightId).then(
        () => {
          returnToLogbook();
          showToast(text.done);
        },
        () => showToast(text.failed)
      );
    }
  }

  return (
    <Button icon="delete-outline" label={text.action} onPress={confirmDeletion} variant="danger" />
  );
}
