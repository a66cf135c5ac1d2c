import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ActionPair } from "@/components/fly/ActionPair";
import { FlightNotices } from "@/components/fly/FlightNotices";
import { LandingPrompt } from "@/components/fly/LandingPrompt";
import { SupplyCard } from "@/components/fly/supplies/SupplyCard";
import { SupplyEntrySheet } from "@/components/fly/supplies/SupplyEntrySheet";
import { Button } from "@/components/ui/Button";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Screen } from "@/components/ui/Screen";
import { Column, Row } from "@/components/ui/Stacks";
import { findSupplyInUse, getSupplies } from "@/domain/consumables/supplies";
import type { Flight } from "@/domain/recording/flight";
import { getPendingTouchdown } from "@/domain/recording/flightPhase";
import { isMoving } from "@/domain/recording/instruments";
import { useServices } from "@/hooks/useServices";
import { flyText } from "@/i18n/fly";
import { supplyText } from "@/i18n/supplies";
import { markLanding } from "@/store/recording/flightActions";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { FieldElevationRow } from "./FieldElevationRow";
import { InstrumentCards } from "./InstrumentCards";
import { PredictionRows } from "./PredictionRows";
import { RecordingBadge } from "./RecordingBadge";

export function InstrumentsScreen({ flight }: { flight: Flight }): ReactNode {
  const services = useServices();
  const { height, width } = useWindowDimensions();
  const touchdown = useRecordingStore((state) => getPendingTouchdown(state.phase));
  const [openSupplyId, setOpenSupplyId] = useState<string | null>(null);
  const { events, profile } = flight;
  const supplies = profile ? getSupplies(profile, events) : [];
  const hasTakenOff = flight.takeoffAt !== null;
  const isLandscape = width > height;

  async function handleEnd(): Promise<void> {
    const { reading } = useRecordingStore.getState();
    const isStillFlying = hasTakenOff && reading !== null && isMoving(reading);
    if (!isStillFlying || (await requestConfirmation(flyText.stopQuestion))) {
      await markLanding(services);
    }
  }

  const actions = touchdown ? (
    <LandingPrompt touchdown={touchdown} />
  ) : (
    <ActionPair
      primary={{
        label: hasTakenOff ? flyText.markLanding : flyText.stopRecording,
        onPress: handleEnd,
      }}
      secondary={
        profile && {
          label: supplyText.logActions[profile.type],
          onPress: () => setOpenSupplyId(findSupplyInUse(supplies, events).id),
        }
      }
    />
  );
  const details = (
    <>
      {profile ? (
        <SupplyCard
          flight={flight}
          onSelect={setOpenSupplyId}
          profile={profile}
          supplies={supplies}
        />
      ) : null}
      {hasTakenOff ? null : <FieldElevationRow offsetM={flight.altitudeOffsetM} />}
      {hasTakenOff && !touchdown ? (
        <>
          <PredictionRows />
          <Button label={flyText.stopRecording} onPress={handleEnd} variant="text" />
        </>
      ) : null}
    </>
  );

  return (
    <Screen
      actions={<RecordingBadge flight={flight} />}
      footer={isLandscape ? null : actions}
      isFullWidth={isLandscape}
      kind="tab"
      title={hasTakenOff ? flyText.titles.airborne : flyText.titles.beforeTakeoff}
    >
      <LocationNotice />
      <FlightNotices />
      {isLandscape ? (
        <Row style={styles.columns}>
          <Column style={styles.column}>
            <InstrumentCards />
          </Column>
          <Column style={styles.column}>
            {actions}
            {details}
          </Column>
        </Row>
      ) : (
        <>
          <InstrumentCards />
          {details}
        </>
      )}
      {profile && openSupplyId ? (
        <SupplyEntrySheet
          events={events}
          onClose={() => setOpenSupplyId(null)}
          onSelect={setOpenSupplyId}
          profile={profile}
          supplyId={openSupplyId}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  columns: { alignItems: "flex-start" },
});
