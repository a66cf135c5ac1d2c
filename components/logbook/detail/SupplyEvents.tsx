import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { ConsumableEvent, ConsumableKind } from "@/domain/consumables/consumableEvent";
import { getSupplies, getSupplyId } from "@/domain/consumables/supplies";
import type { EpochMillis } from "@/domain/time/epoch";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useSupplyUnit } from "@/hooks/useSupplyUnit";
import { logbookText } from "@/i18n/logbook";
import { formatSupplyAmount, getSupplyName, supplyText } from "@/i18n/supplies";
import { TimedList, type TimedRow } from "./TimedList";

const PREVIEW_ROW_COUNT = 6;
const ICONS: Record<ConsumableKind, IconName> = {
  ballast: "sack",
  fuel: "propane-tank-outline",
  gas: "gas-balloon",
};

const text = logbookText.supplies;

interface SupplyEventsProps {
  events: readonly ConsumableEvent[];
  formatClock: (time: EpochMillis) => string;
  profile: BalloonProfile;
  /** An event at this time records a launch with less than a full load, and is not a use. */
  recordingStartedAt: EpochMillis;
}

export function SupplyEvents({
  events,
  formatClock,
  profile,
  recordingStartedAt,
}: SupplyEventsProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const getUnit = useSupplyUnit();
  const supplies = getSupplies(profile, events);
  const usedKg = events
    .filter(({ kind, t }) => kind !== "gas" && t !== recordingStartedAt)
    .reduce((sum, { amount }) => sum + amount, 0);

  function formatTotal(): string {
    const unit = getUnit(supplies[0]);
    // A percentage is of one tank, so it cannot express a total.
    return (unit === "%" ? format.mass(usedKg) : formatSupplyAmount(usedKg, unit, supplies[0]))
      .text;
  }

  function createRow(event: ConsumableEvent, index: number): TimedRow {
    const supply = supplies.find(({ id }) => id === getSupplyId(event)) ?? supplies[0];
    const name = getSupplyName(supply, supplies);
    const used = formatSupplyAmount(event.amount, getUnit(supply), supply).text;
    const left = formatSupplyAmount(event.remaining, getUnit(supply), supply).text;
    return {
      key: index,
      leading: <Icon color={colors.primary} name={ICONS[event.kind]} />,
      time: formatClock(event.t),
      ...(event.t === recordingStartedAt
        ? { title: text.atLaunch(name, left) }
        : { subtitle: text.left(left), title: text.used(name, used) }),
    };
  }

  const rows = events.map(createRow);
  return (
    <Section
      title={supplyText.cardTitles[profile.type]}
      trailing={
        usedKg > 0 ? (
          <AppText color="secondaryText" variant="captionStrong">
            {text.total(formatTotal())}
          </AppText>
        ) : null
      }
    >
      {rows.length > 0 ? (
        <TimedList previewRows={rows.slice(0, PREVIEW_ROW_COUNT)} rows={rows} />
      ) : (
        <Card>
          <AppText color="secondaryText">{text.none}</AppText>
        </Card>
      )}
    </Section>
  );
}
