import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PartnerMessageChip } from "@/components/chase/CrewMessages";
import { SharingChip } from "@/components/chase/SharingStatus";
import { WarningNotice } from "@/components/fly/WarningNotice";
import { FieldMarkers } from "@/components/landing/FieldMarkers";
import { IntendedFieldLayer } from "@/components/landing/IntendedFieldLayer";
import { MapScaffold } from "@/components/map/MapScaffold";
import { PredictionLayer } from "@/components/plan/PredictionLayer";
import { BalloonMarker } from "@/components/plan/TrackMarkers";
import { FloatingChip } from "@/components/ui/FloatingChip";
import { Row } from "@/components/ui/Stacks";
import type { Flight } from "@/domain/recording/flight";
import { useFlightBounds } from "@/hooks/useFlightBounds";
import { useFlightWarnings } from "@/hooks/useFlightWarnings";
import { useRecordingLabel } from "@/hooks/useInstruments";
import { flyText } from "@/i18n/fly";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { FlightSheet, openAssessment } from "./FlightSheet";
import { FlownTrackLayer, PlannedTrackLayer } from "./FlightTrackLayers";

/** More markers than this hide the ellipses. The assessment screen lists the rest. */
const MAX_FIELD_COUNT = 3;

/** The most urgent warning replaces the recording chip, so that little of the map is covered. */
function FlightStatus({ flight }: { flight: Flight }): ReactNode {
  const label = useRecordingLabel(flight);
  const warning = useFlightWarnings().at(0);
  return (
    <>
      {warning ? <WarningNotice isBrief warning={warning} /> : null}
      <Row gap="sm" isWrapping style={styles.chips}>
        {warning ? null : (
          <FloatingChip
            icon="record"
            label={label}
            onPress={() => router.navigate("/fly")}
            tone="error"
          />
        )}
        <SharingChip />
        <PartnerMessageChip />
      </Row>
    </>
  );
}

/** The home map while a flight is recording. `children` are further layers. */
export function FlightMap({
  children,
  flight,
}: {
  children: ReactNode;
  flight: Flight;
}): ReactNode {
  const getPath = useRecordingStore((state) => state.getPath);
  const reading = useRecordingStore((state) => state.reading);
  const landing = useLivePredictionStore((state) => state.landing);
  const field = useIntendedFieldStore((state) => state.field);
  const focusBounds = useFlightBounds();
  return (
    <MapScaffold
      focusBounds={focusBounds}
      isUserPositionHidden
      sheet={<FlightSheet flight={flight} />}
      status={<FlightStatus flight={flight} />}
    >
      {flight.plan ? <PlannedTrackLayer track={flight.plan.track} /> : null}
      {landing ? (
        <PredictionLayer
          prediction={landing.assessment ? landing.prediction : null}
          track={landing.prediction.track}
        />
      ) : null}
      <FlownTrackLayer path={getPath()} />
      {field ? <IntendedFieldLayer field={field} /> : null}
      {landing?.assessment ? (
        <FieldMarkers
          fields={landing.assessment.fields.slice(0, MAX_FIELD_COUNT)}
          onSelect={openAssessment}
          reservedPositions={field ? [field] : []}
        />
      ) : null}
      {reading ? (
        <BalloonMarker label={flyText.map.balloon} position={reading} testID="own-balloon" />
      ) : null}
      {children}
    </MapScaffold>
  );
}

const styles = StyleSheet.create({ chips: { pointerEvents: "box-none" } });
