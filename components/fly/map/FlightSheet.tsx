import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { LandingPrompt } from "@/components/fly/LandingPrompt";
import { summarizePrediction, summarizeSteering } from "@/components/fly/predictionSummary";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import type { Flight } from "@/domain/recording/flight";
import { getPendingTouchdown } from "@/domain/recording/flightPhase";
import { useFormatter } from "@/hooks/useFormatter";
import { useInstruments } from "@/hooks/useInstruments";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { openPaywall } from "@/hooks/usePremium";
import { flyText } from "@/i18n/fly";
import { describeWindStatus } from "@/i18n/winds";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { DescentChoice } from "./DescentChoice";
import { InstrumentStrip } from "./InstrumentStrip";

const COMPACT_TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE.large, testID: "compact-text" };

export function openAssessment(fieldId?: string): void {
  router.push({
    pathname: "/landing",
    params: { source: "flight", ...(fieldId ? { field: fieldId } : {}) },
  });
}

function AssessButton({ isLocked }: { isLocked: boolean }): ReactNode {
  return (
    <Button
      accessibilityLabel={flyText.prediction.assessLabel}
      icon={isLocked ? "lock-outline" : undefined}
      isLarge
      label={flyText.prediction.assess}
      onPress={() => (isLocked ? openPaywall("landing") : openAssessment())}
      style={styles.assess}
    />
  );
}

function WindSourceLine(): ReactNode {
  const { now } = useInstruments();
  const status = useLivePredictionStore((state) => state.windStatus);
  const hasOtherWinds = status !== null && status.updatedAt !== null;
  return (
    <AppText
      {...COMPACT_TEXT_PROPS}
      color={status?.warning ? "warning" : "secondaryText"}
      variant="caption"
    >
      {hasOtherWinds
        ? flyText.prediction.winds(describeWindStatus(status, now))
        : flyText.prediction.ownWinds}
    </AppText>
  );
}

export function FlightSheet({ flight }: { flight: Flight }): ReactNode {
  const format = useFormatter();
  const { isStale } = useInstruments();
  const isShortWindow = useIsShortWindow();
  const touchdown = useRecordingStore((state) => getPendingTouchdown(state.phase));
  const landing = useLivePredictionStore((state) => state.landing);
  if (touchdown) {
    return <MapSheet header={<LandingPrompt touchdown={touchdown} />} />;
  }
  const summary = summarizePrediction(
    landing,
    { hasTakenOff: flight.takeoffAt !== null, isStale },
    format
  );
  const steering = landing && !isStale ? summarizeSteering(landing, format) : null;
  const header = (
    <Column gap="sm">
      <Row gap="sm">
        <Fill>
          <AppText {...COMPACT_TEXT_PROPS} role="heading" variant="subheading">
            {summary.title}
          </AppText>
          <AppText
            {...COMPACT_TEXT_PROPS}
            color={
              summary.tone === "warning" || summary.tone === "error"
                ? summary.tone
                : "secondaryText"
            }
            variant="caption"
          >
            {summary.subtitle}
          </AppText>
        </Fill>
        {landing ? <AssessButton isLocked={landing.assessment === null} /> : null}
      </Row>
      <InstrumentStrip />
      {steering ? (
        <Notice
          body={isShortWindow ? undefined : steering.subtitle}
          icon="flag-variant"
          title={steering.title}
          tone={steering.tone}
        />
      ) : null}
    </Column>
  );
  return (
    <MapSheet header={header}>
      {landing ? (
        <Column gap="xs">
          <DescentChoice landing={landing} />
          <WindSourceLine />
        </Column>
      ) : null}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  assess: { paddingHorizontal: Space.md },
});
