import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { Notice } from "@/components/ui/Notice";
import type { Reason } from "@/domain/assessment/verdict";
import { useFormatter } from "@/hooks/useFormatter";
import { describeReason } from "@/i18n/assessment";
import { landingText } from "@/i18n/landing";
import { getReasonKey, ReasonRow } from "./ReasonRow";

export function ReasonList({ reasons }: { reasons: readonly Reason[] }): ReactNode {
  const format = useFormatter();
  // The verdict says so already when no landing is on the map.
  const listedReasons = reasons.filter(
    (reason) => !(reason.kind === "outsideMap" && reason.share === 1)
  );
  return (
    <>
      <ListGroup>
        {listedReasons.map((reason) => (
          <ReasonRow
            key={getReasonKey(reason)}
            reason={reason}
            text={describeReason(reason, format)}
          />
        ))}
      </ListGroup>
      <Notice {...landingText.method} tone="neutral" />
    </>
  );
}
