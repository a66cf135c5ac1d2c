import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { describeClockError } from "@/i18n/fly";
import { useChaseStore } from "@/store/chase/useChaseStore";

/** Says that the phone's clock differs from the server's, which is known only while signed in. */
export function ClockNotice(): ReactNode {
  const offsetMillis = useChaseStore((state) => state.serverOffsetMillis);
  return Math.abs(offsetMillis) >= MILLIS_PER_MINUTE ? (
    <Notice icon="clock-alert-outline" tone="warning" {...describeClockError(-offsetMillis)} />
  ) : null;
}
