import type { ReactNode } from "react";
import { PartnerMessage } from "@/components/chase/CrewMessages";
import { WarningNotice } from "@/components/fly/WarningNotice";
import { Notice } from "@/components/ui/Notice";
import type { Flight } from "@/domain/recording/flight";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useFlightWarnings } from "@/hooks/useFlightWarnings";
import { describeClockError } from "@/i18n/fly";

/** It is of no use in the air, so it shows only before the take-off. */
function GpsClockNotice({ flight }: { flight: Flight }): ReactNode {
  const { clockOffsetMillis, takeoffAt } = flight;
  return takeoffAt === null && Math.abs(clockOffsetMillis) >= MILLIS_PER_MINUTE ? (
    <Notice icon="clock-alert-outline" tone="warning" {...describeClockError(clockOffsetMillis)} />
  ) : null;
}

export function FlightNotices({ flight }: { flight: Flight }): ReactNode {
  const warnings = useFlightWarnings();
  return (
    <>
      {warnings.map((warning) => (
        <WarningNotice key={warning.hazardId ?? warning.kind} warning={warning} />
      ))}
      <GpsClockNotice flight={flight} />
      <PartnerMessage />
    </>
  );
}
