import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import type { EpochMillis } from "@/domain/time/epoch";
import { useFormatter } from "@/hooks/useFormatter";
import { formatFlightTimes, getDurationQuantity, logbookText } from "@/i18n/logbook";

const text = logbookText.flight;

interface FlightHeaderProps {
  /** Null is unknown. */
  distanceM: number | null;
  endedAt: EpochMillis;
  maxAltitudeM: number | null;
  /** Short facts under the date, such as the balloon's name. Null entries are omitted. */
  remarks: (string | null)[];
  startedAt: EpochMillis;
  timeZone: string | undefined;
}

export function FlightHeader({
  distanceM,
  endedAt,
  maxAltitudeM,
  remarks,
  startedAt,
  timeZone,
}: FlightHeaderProps): ReactNode {
  const format = useFormatter();
  const lines = [
    formatFlightTimes(startedAt, endedAt, timeZone),
    remarks.filter(Boolean).join(" · "),
  ];
  return (
    <Column gap="sm">
      <AppText color="secondaryText" variant="caption">
        {lines.filter(Boolean).join("\n")}
      </AppText>
      <Row isSpread isWrapping>
        <Stat label={text.duration} quantity={getDurationQuantity(endedAt - startedAt)} />
        <Stat
          label={text.distance}
          quantity={distanceM === null ? null : format.distance(distanceM)}
        />
        <Stat
          label={text.highest}
          quantity={maxAltitudeM === null ? null : format.altitude(maxAltitudeM)}
        />
      </Row>
    </Column>
  );
}
