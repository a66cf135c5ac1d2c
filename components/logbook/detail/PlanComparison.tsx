import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Row } from "@/components/ui/Stacks";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import type { PlannedFlight } from "@/domain/recording/flight";
import { type FlightSummary, getTrackDistanceM } from "@/domain/recording/flightSummary";
import { getEndpoints } from "@/domain/recording/trackWindow";
import { useFormatter } from "@/hooks/useFormatter";
import { commonText } from "@/i18n/common";
import { formatDuration } from "@/i18n/formatter";
import { formatFlightDuration, logbookText } from "@/i18n/logbook";

/** Three columns do not fit a phone at the full text scale. */
const CELL_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE.large, testID: "compact-text" };

const text = logbookText.plan;

interface PlanComparisonProps {
  landing: LatLon;
  plan: PlannedFlight;
  summary: FlightSummary;
}

export function PlanComparison({ landing, plan, summary }: PlanComparisonProps): ReactNode {
  const format = useFormatter();
  const missM = getDistanceM(getEndpoints(plan.track).last, landing);
  const rows = [
    {
      flown: formatFlightDuration(summary.durationMillis),
      label: logbookText.flight.duration,
      planned: formatDuration(plan.durationMin),
    },
    {
      flown: format.distance(summary.distanceM).text,
      label: logbookText.flight.distance,
      planned: format.distance(getTrackDistanceM(plan.track)).text,
    },
    {
      flown:
        summary.maxAltitudeM === null
          ? commonText.unknown
          : format.altitude(summary.maxAltitudeM).text,
      label: logbookText.flight.highest,
      planned: format.altitude(Math.max(...plan.track.map(({ altM }) => altM))).text,
    },
  ];
  return (
    <Section title={text.title}>
      <Card title={text.miss(format.distance(missM).text)}>
        <Row aria-hidden gap="xs" style={styles.headings}>
          <AppText {...CELL_PROPS} color="secondaryText" style={styles.figure} variant="label">
            {text.planned}
          </AppText>
          <AppText {...CELL_PROPS} color="secondaryText" style={styles.figure} variant="label">
            {text.flown}
          </AppText>
        </Row>
        {rows.map(({ flown, label, planned }) => (
          <Row
            accessible
            aria-label={text.comparison(label, planned, flown)}
            gap="xs"
            key={label}
            role="group"
          >
            <AppText {...CELL_PROPS} color="secondaryText" style={styles.label}>
              {label}
            </AppText>
            <AppText {...CELL_PROPS} style={styles.figure}>
              {planned}
            </AppText>
            <AppText {...CELL_PROPS} style={styles.figure} variant="bodyStrong">
              {flown}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: { textAlign: "right", width: "30%" },
  headings: { justifyContent: "flex-end" },
  label: { flex: 1 },
});
