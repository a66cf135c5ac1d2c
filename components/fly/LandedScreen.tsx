import { router } from "expo-router";
import { Formik } from "formik";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { PartnerMessage } from "@/components/chase/CrewMessages";
import { SharingCard } from "@/components/chase/SharingStatus";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { FlightHeader } from "@/components/logbook/detail/FlightHeader";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Row } from "@/components/ui/Stacks";
import { Radius } from "@/constants/Layout";
import { getLaunchTimeZone } from "@/domain/logbook/flightList";
import { type Flight, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@/domain/recording/flight";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { flyText } from "@/i18n/fly";
import { logbookText } from "@/i18n/logbook";
import {
  continueRecording,
  discardRecording,
  type FlightDetails,
  saveRecording,
} from "@/store/recording/flightActions";
import { requestConfirmation, showToast } from "@/store/useFeedbackStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { FinalReadingRow } from "./supplies/FinalReadingRow";

const text = flyText.landed;

function SummaryCard({ summary }: { summary: FlightSummary }): ReactNode {
  const { balloonName, distanceM, durationMillis, maxAltitudeM, startedAt, thumbnail } = summary;
  return (
    <Card>
      {thumbnail.length > 0 ? (
        <MapThumbnail kind="flown" style={styles.map} track={thumbnail} />
      ) : null}
      <FlightHeader
        distanceM={summary.pointCount > 0 ? distanceM : null}
        endedAt={startedAt + durationMillis}
        maxAltitudeM={maxAltitudeM}
        remarks={[balloonName, logbookText.flight.sources[summary.source]]}
        startedAt={startedAt}
        timeZone={getLaunchTimeZone(thumbnail)}
      />
    </Card>
  );
}

/** The flight after its recording has ended, until it is saved, discarded or continued. */
export function LandedScreen({ flight }: { flight: Flight }): ReactNode {
  const services = useServices();
  const summary = useRecordingStore((state) => state.summary);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function handleSave({ name, notes }: FlightDetails): Promise<void> {
    return saveRecording(services, { name: name.trim(), notes: notes.trim() }).then(
      () => {
        services.alerts.playHaptic("success");
        router.push(`/logbook/${flight.id}`);
      },
      () => setHasSaveFailed(true)
    );
  }

  async function handleDiscard(): Promise<void> {
    if (await requestConfirmation({ ...text.discardQuestion, isDestructive: true })) {
      await discardRecording(services).catch(() => showToast(commonText.unexpectedError));
    }
  }

  return (
    <Formik<FlightDetails>
      initialValues={{ name: flight.name, notes: flight.notes }}
      onSubmit={handleSave}
    >
      {({ values }) => (
        <Screen
          footer={
            <>
              {hasSaveFailed ? <Notice tone="error" {...text.saveFailed} /> : null}
              <SubmitButton isLarge label={text.save} />
            </>
          }
          kind="tab"
          title={flight.takeoffAt === null ? flyText.titles.stopped : flyText.titles.landed}
        >
          <PartnerMessage />
          {summary ? <SummaryCard summary={summary} /> : null}
          {flight.profile ? <FinalReadingRow flight={flight} profile={flight.profile} /> : null}
          <SharingCard />
          <Row isWrapping>
            <Button
              label={text.continue}
              onPress={() => continueRecording(services, values)}
              style={styles.action}
              variant="secondary"
            />
            <Button
              label={text.discard}
              onPress={handleDiscard}
              style={styles.action}
              variant="danger"
            />
          </Row>
          <TextField label={text.name} maxLength={MAX_NAME_LENGTH} name="name" />
          <TextField
            label={text.notes}
            maxLength={MAX_NOTES_LENGTH}
            multiline
            name="notes"
            style={styles.notes}
          />
        </Screen>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  map: { borderRadius: Radius.icon, height: 150, width: "100%" },
  notes: { minHeight: 72 },
});
