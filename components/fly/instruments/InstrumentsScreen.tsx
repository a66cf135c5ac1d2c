import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SharingCard } from "@/components/chase/SharingStatus";
import { ActionPair } from "@/components/fly/ActionPair";
import { LandingPrompt } from "@/components/fly/LandingPrompt";
import { SupplyCard } from "@/components/fly/supplies/SupplyCard";
import { SupplyEntrySheet } from "@/components/fly/supplies/SupplyEntrySheet";
import { Button } from "@/components/ui/Button";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Column, Row } from "@/components/ui/Stacks";
import { MAX_CONTENT_WIDTH } from "@/constants/Layout";
import { findSupplyInUse, getSupplies } from "@/domain/consumables/supplies";
import type { Flight } from "@/domain/recording/flight";
import { getPendingTouchdown } from "@/domain/recording/flightPhase";
import { isMoving } from "@/domain/recording/instruments";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useServices } from "@/hooks/useServices";
import { flyText } from "@/i18n/fly";
import { supplyText } from "@/i18n/supplies";
import { markLanding } from "@/store/recording/flightActions";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { FieldElevationRow } from "./FieldElevationRow";
import { FlightNotices } from "./FlightNotices";
import { InstrumentCards } from "./InstrumentCards";
import { PredictionRows } from "./PredictionRows";
import { RecordingBadge } from "./RecordingBadge";
import { TabletInstrumentCards } from "./TabletInstrumentCards";

export function InstrumentsScreen({ flight }: { flight: Flight }): ReactNode {
  const services = useServices();
  const { handleLayout, height, width } = useLayoutSize();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= MAX_CONTENT_WIDTH;
  const touchdown = useRecordingStore((state) => getPendingTouchdown(state.phase));
  const [openSupplyId, setOpenSupplyId] = useState<string | null>(null);
  const { events, profile } = flight;
  const supplies = profile ? getSupplies(profile, events) : [];
  const hasTakenOff = flight.takeoffAt !== null;
  const isAirborne = hasTakenOff && !touchdown;

  async function handleEnd(): Promise<void> {
    // The screen can lag a moment behind the recording.
    const { flight: current, reading } = useRecordingStore.getState();
    const isStillFlying = current?.takeoffAt !== null && reading !== null && isMoving(reading);
    if (!isStillFlying || (await requestConfirmation(flyText.stopQuestion))) {
      await markLanding(services);
    }
  }

  const cards = isTablet ? <TabletInstrumentCards /> : <InstrumentCards />;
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
      {flight.source === "recovered" ? <Notice tone="warning" {...flyText.recovered} /> : null}
      {hasTakenOff ? null : <FieldElevationRow offsetM={flight.altitudeOffsetM} />}
      {isAirborne ? <PredictionRows /> : null}
      <SharingCard />
      {isAirborne ? (
        <Button label={flyText.stopRecording} onPress={handleEnd} variant="text" />
      ) : null}
    </>
  );

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <Screen
        actions={<RecordingBadge flight={flight} />}
        footer={isLandscape ? null : actions}
        isFullWidth={isLandscape}
        kind="tab"
        title={hasTakenOff ? flyText.titles.airborne : flyText.titles.beforeTakeoff}
      >
        <LocationNotice />
        <FlightNotices flight={flight} />
        {isLandscape ? (
          <Row style={isTablet ? styles.tabletColumns : styles.columns}>
            <Column style={styles.fill}>{cards}</Column>
            <Column style={styles.fill}>
              {actions}
              {details}
            </Column>
          </Row>
        ) : (
          <>
            {cards}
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
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  fill: { flex: 1 },
  tabletColumns: { alignItems: "stretch", flexGrow: 1 },
});
