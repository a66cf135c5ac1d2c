import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { ConsumableEvent, ConsumableKind } from "@/domain/consumables/consumableEvent";
import { getSupplies, getSupplyId } from "@/domain/consumables/supplies";
import { isLaunchEvent } from "@/domain/consumables/supplyUsage";
import type { Flight } from "@/domain/recording/flight";
import type { EpochMillis } from "@/domain/time/epoch";
import { useColors } from "@/hooks/useColors";
import { useSupplyUnit, useUsedAmountText } from "@/hooks/useSupplyUnit";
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
  flight: Flight;
  formatClock: (time: EpochMillis) => string;
  profile: BalloonProfile;
}

export function SupplyEvents({ flight, formatClock, profile }: SupplyEventsProps): ReactNode {
  const colors = useColors();
  const getUnit = useSupplyUnit();
  const usedAmount = useUsedAmountText(flight, profile);
  const { events } = flight;
  const supplies = getSupplies(profile, events);

  function createRow(event: ConsumableEvent, index: number): TimedRow {
    const supply = supplies.find(({ id }) => id === getSupplyId(event)) ?? supplies[0];
    const name = getSupplyName(supply, supplies);
    const used = formatSupplyAmount(event.amount, getUnit(supply), supply).text;
    const left = formatSupplyAmount(event.remaining, getUnit(supply), supply).text;
    return {
      key: index,
      leading: <Icon color={colors.primary} name={ICONS[event.kind]} />,
      time: formatClock(event.t),
      ...(isLaunchEvent(event, flight)
        ? { title: text.atLaunch(name, left) }
        : { subtitle: text.left(left), title: text.used(name, used) }),
    };
  }

  const rows = events.map(createRow);
  return (
    <Section
      title={supplyText.cardTitles[profile.type]}
      trailing={
        usedAmount ? (
          <AppText color="secondaryText" variant="captionStrong">
            {text.total(usedAmount)}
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
