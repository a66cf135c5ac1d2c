import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Space } from "@/constants/Layout";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { type Endurance, getEndurance } from "@/domain/consumables/endurance";
import type { Supply } from "@/domain/consumables/supplies";
import type { Flight } from "@/domain/recording/flight";
import { type EpochMillis, MILLIS_PER_DAY, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useFlightTime } from "@/hooks/useInstruments";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useSupplyUnit } from "@/hooks/useSupplyUnit";
import { formatDuration, formatTime } from "@/i18n/formatter";
import { formatSupplyAmount, getSupplyName, supplyText } from "@/i18n/supplies";
import { SupplyGauge, useGaugeDiameter } from "./SupplyGauge";

interface SupplyCardProps {
  flight: Flight;
  onSelect: (supplyId: string) => void;
  profile: BalloonProfile;
  supplies: Supply[];
}

/** A few hours of light ballast use extrapolate to weeks, which no weekday names and no flight lasts. */
const MAX_ENDURANCE_DAYS = 4;

function isBeyondAnyFlight({ endsAt }: Endurance, now: EpochMillis): boolean {
  return endsAt - now > MAX_ENDURANCE_DAYS * MILLIS_PER_DAY;
}

function formatTimeLeft(time: EpochMillis, now: EpochMillis): string {
  return formatDuration(Math.max(0, (time - now) / MILLIS_PER_MINUTE));
}

function describeReserve(
  { profile, flight }: SupplyCardProps,
  endurance: Endurance | null,
  now: EpochMillis
): string {
  if (!endurance) {
    return supplyText.enduranceUnknown;
  }
  const { latestLandingAt } = endurance;
  if (flight.takeoffAt === null) {
    return latestLandingAt > now
      ? supplyText.reserveNote(profile.reserveMin)
      : supplyText.belowReserve(profile.reserveMin);
  }
  if (latestLandingAt <= now) {
    return supplyText.inReserve[profile.type];
  }
  if (isBeyondAnyFlight(endurance, now)) {
    return supplyText.longEndurance(MAX_ENDURANCE_DAYS);
  }
  return profile.type === "gas"
    ? supplyText.averageUse(formatTime(latestLandingAt, "weekdayTime"))
    : supplyText.landBy(
        formatTime(latestLandingAt, "time"),
        formatTimeLeft(latestLandingAt, now),
        profile.reserveMin
      );
}

export function SupplyCard(props: SupplyCardProps): ReactNode {
  const { flight, onSelect, profile, supplies } = props;
  const now = useFlightTime();
  const getUnit = useSupplyUnit();
  const { handleLayout, width } = useLayoutSize();
  const regularDiameter = useGaugeDiameter("regular");
  const isCrowded = width > 0 && supplies.length * (regularDiameter + Space.xs) > width + Space.xs;
  // Small gauges keep five tanks on one line, and the card on the screen of a small phone.
  const gaugeSize = useIsShortWindow() || isCrowded ? "small" : "regular";
  const endurance = getEndurance(flight, now);
  const isInReserve = endurance !== null && endurance.latestLandingAt <= now;
  const timeLeft = endurance && !isBeyondAnyFlight(endurance, now) && (
    <AppText color="secondaryText" variant="caption">
      <AppText color={isInReserve ? "error" : "text"} variant="bodyStrong">
        {formatTimeLeft(endurance.endsAt, now)}
      </AppText>
      {` ${supplyText.left}`}
    </AppText>
  );
  return (
    <Card style={styles.card} title={supplyText.cardTitles[profile.type]} trailing={timeLeft}>
      <View onLayout={handleLayout} style={styles.gauges}>
        {supplies.map((supply) => (
          <SupplyGauge
            amount={formatSupplyAmount(supply.remaining, getUnit(supply), supply)}
            key={supply.id}
            name={getSupplyName(supply, supplies)}
            onPress={() => onSelect(supply.id)}
            size={gaugeSize}
            supply={supply}
          />
        ))}
      </View>
      <AppText
        color={isInReserve ? "error" : "secondaryText"}
        isCentered
        variant={isInReserve ? "captionStrong" : "caption"}
      >
        {describeReserve(props, endurance, now)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Space.sm, paddingVertical: Space.md },
  gauges: {
    alignItems: "flex-start",
    columnGap: Space.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -Space.sm,
    rowGap: Space.md,
  },
});
