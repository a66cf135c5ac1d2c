import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { chaseText } from "@/i18n/chase";
import { requestConfirmation } from "@/store/useFeedbackStore";

const text = chaseText.end;

interface EndChaseButtonProps {
  hasLanded: boolean;
  isPrimary?: boolean;
  linkId: string;
  partnerName: string;
}

export function EndChaseButton({
  hasLanded,
  isPrimary = false,
  linkId,
  partnerName,
}: EndChaseButtonProps): ReactNode {
  const enqueueWrite = useEnqueueWrite();
  const label = hasLanded ? text.recovered : text.action;

  async function endChase(): Promise<void> {
    const title = hasLanded ? text.recoveredTitle : text.title;
    if (
      await requestConfirmation({
        body: text.body(partnerName),
        confirmLabel: label,
        isDestructive: !hasLanded,
        title,
      })
    ) {
      await enqueueWrite({ isRecovered: hasLanded, kind: "endChase", linkId });
    }
  }

  return (
    <Button
      icon={hasLanded ? "check" : undefined}
      isLarge
      label={label}
      onPress={endChase}
      variant={isPrimary ? "primary" : "secondary"}
    />
  );
}
