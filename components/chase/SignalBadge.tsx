import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import type { EpochMillis } from "@/domain/time/epoch";
import { useSignal } from "@/hooks/chase/useSignal";
import { chaseText } from "@/i18n/chase";

const APPEARANCE = {
  live: { icon: "access-point", tone: "success" },
  delayed: { icon: "clock-outline", tone: "warning" },
  lost: { icon: "access-point-off", tone: "error" },
} as const;

/** The age of a shared position. `time` is undefined before the first one. */
export function SignalBadge({ time }: { time: EpochMillis | undefined }): ReactNode {
  const { age, state } = useSignal(time ?? 0);
  if (time === undefined) {
    return <Badge label={chaseText.noPosition} tone="neutral" />;
  }
  return (
    <Badge label={`${chaseText.signals[state]} · ${chaseText.ago(age)}`} {...APPEARANCE[state]} />
  );
}
