import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { chaseText } from "@/i18n/chase";
import { formatDuration } from "@/i18n/formatter";
import { useChaseStore } from "@/store/chase/useChaseStore";

const MIN_REPORTED_OFFSET_MIN = 2;

/** Says that the phone's clock differs from the server's, which is known only while signed in. */
export function ClockNotice(): ReactNode {
  const offsetMin = useChaseStore((state) => state.serverOffsetMillis) / MILLIS_PER_MINUTE;
  return Math.abs(offsetMin) >= MIN_REPORTED_OFFSET_MIN ? (
    <Notice
      body={chaseText.clock.body}
      icon="clock-alert-outline"
      title={chaseText.clock.title(formatDuration(Math.abs(offsetMin)), offsetMin > 0)}
      tone="warning"
    />
  ) : null;
}
