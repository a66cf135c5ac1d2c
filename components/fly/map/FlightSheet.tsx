import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { LandingPrompt } from "@/components/fly/LandingPrompt";
import { summarizePrediction, summarizeSteering } from "@/components/fly/predictionSummary";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { Column, Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import type { Flight } from "@/domain/recording/flight";
import { getPendingTouchdown } from "@/domain/recording/flightPhase";
import { useFormatter } from "@/hooks/useFormatter";
import { useInstruments } from "@/hooks/useInstruments";
import { openPaywall } from "@/hooks/usePremium";
import { flyText } from "@/i18n/fly";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { DescentChoice } from "./DescentChoice";

/** A narrower strip leaves the speed to the Fly tab, so that it stays on one line. */
const MIN_FULL_STRIP_WIDTH = 330;

export function openAssessment(fieldId?: string): void {
  router.push({
    pathname: "/landing",
    params: { source: "flight", ...(fieldId ? { field: fieldId } : {}) },
  });
}

function InstrumentStrip(): ReactNode {
  const { color, heightReference, values } = useInstruments();
  const [width, setWidth] = useState(MIN_FULL_STRIP_WIDTH);
  const text = flyText.instruments;
  return (
    <Row
      gap="sm"
      isSpread
      isWrapping
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Stat color={color} isUnitBelow label={text.altitudeShort} quantity={values.altitude} />
      <Stat
        color={color}
        isUnitBelow
        label={text.heightLabels[heightReference]}
        quantity={values.height}
      />
      <Stat color={color} isUnitBelow label={text.vertical} quantity={values.verticalSpeed} />
      {width >= MIN_FULL_STRIP_WIDTH ? (
        <Stat color={color} isUnitBelow label={text.speedShort} quantity={values.groundSpeed} />
      ) : null}
    </Row>
  );
}

export function FlightSheet({ flight }: { flight: Flight }): ReactNode {
  const format = useFormatter();
  const { isStale } = useInstruments();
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
      <Column gap="xs">
        <AppText role="heading" variant="subheading">
          {summary.title}
        </AppText>
        <AppText
          color={
            summary.tone === "warning" || summary.tone === "error" ? summary.tone : "secondaryText"
          }
          variant="caption"
        >
          {summary.subtitle}
        </AppText>
      </Column>
      <InstrumentStrip />
      {steering ? (
        <Notice
          body={steering.subtitle}
          icon="flag-variant"
          title={steering.title}
          tone={steering.tone}
        />
      ) : null}
    </Column>
  );
  if (!landing) {
    return <MapSheet header={header} />;
  }
  return (
    <MapSheet header={header}>
      <DescentChoice landing={landing} />
      <Button
        icon={landing.assessment ? undefined : "lock-outline"}
        isLarge
        label={flyText.prediction.assess}
        onPress={() => (landing.assessment ? openAssessment() : openPaywall("landing"))}
      />
    </MapSheet>
  );
}
