import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LoadingState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Column } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { getLaunchTimeZone } from "@/domain/logbook/flightList";
import type { Flight } from "@/domain/recording/flight";
import { type EpochMillis, MILLIS_PER_DAY } from "@/domain/time/epoch";
import { useSavedReplay } from "@/hooks/logbook/useLogbook";
import { commonText } from "@/i18n/common";
import { formatTime } from "@/i18n/formatter";
import { getFlightTitle, logbookText as text } from "@/i18n/logbook";
import type { SavedFlight } from "@/services/flights/savedFlights";
import { ReplayCard } from "../replay/ReplayCard";
import { openFlightEditor, openFlightSharing } from "../routes";
import { DeleteFlightButton } from "./DeleteFlightButton";
import { FlightActions } from "./FlightActions";
import { FlightHeader } from "./FlightHeader";
import { MeasuredWinds } from "./MeasuredWinds";
import { PlanComparison } from "./PlanComparison";
import { SavedFlightGate } from "./SavedFlightGate";
import { SupplyEvents } from "./SupplyEvents";

function SavedReplay({
  saved,
  timeZone,
}: {
  saved: SavedFlight;
  timeZone: string | undefined;
}): ReactNode {
  const { data, isError, refetch } = useSavedReplay(saved);
  // React renders a query's result in one block, and a deferred value in slices.
  const replay = useDeferredValue(data);
  if (replay === undefined && !isError) {
    return (
      <Card style={styles.pendingReplay}>
        <LoadingState label={text.flight.loadingTrack} />
      </Card>
    );
  }
  if (isError) {
    return (
      <Notice
        action={{ label: commonText.retry, onPress: refetch }}
        title={text.flight.trackFailed}
        tone="error"
      />
    );
  }
  const { events, plan } = saved.flight;
  return replay ? (
    <ReplayCard events={events} plan={plan} replay={replay} timeZone={timeZone} />
  ) : (
    <Notice {...text.flight.noTrack} icon="map-marker-off-outline" />
  );
}

function Notes({ flight: { id, notes } }: { flight: Flight }): ReactNode {
  return (
    <Section title={text.notes.title}>
      {notes === "" ? (
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            onPress={() => openFlightEditor(id)}
            subtitle={text.notes.hint}
            title={text.notes.add}
          />
        </ListGroup>
      ) : (
        <Card>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
    </Section>
  );
}

function FlightDetail({ saved }: { saved: SavedFlight }): ReactNode {
  const { flight, summary } = saved;
  const { id, landing, measuredWinds, plan, profile } = flight;
  const { durationMillis, startedAt, thumbnail } = summary;
  const timeZone = getLaunchTimeZone(thumbnail);
  const hasTrack = summary.pointCount > 0;
  const formatClock = (time: EpochMillis): string =>
    formatTime(time, durationMillis > MILLIS_PER_DAY ? "weekdayTime" : "time", timeZone);
  return (
    <Screen
      actions={
        <>
          {hasTrack ? (
            <IconButton
              icon="share-variant-outline"
              label={text.share.short}
              onPress={() => openFlightSharing(id)}
            />
          ) : null}
          <IconButton
            icon="pencil-outline"
            label={text.edit.action}
            onPress={() => openFlightEditor(id)}
          />
        </>
      }
      title={getFlightTitle(summary, timeZone)}
    >
      <FlightHeader
        distanceM={hasTrack ? summary.distanceM : null}
        endedAt={startedAt + durationMillis}
        maxAltitudeM={summary.maxAltitudeM}
        remarks={[
          summary.balloonName,
          text.flight.sources[flight.source],
          flight.correctedTimes && text.flight.corrected,
        ]}
        startedAt={startedAt}
        timeZone={timeZone}
      />
      <SavedReplay saved={saved} timeZone={timeZone} />
      <Notes flight={flight} />
      {plan && landing ? <PlanComparison landing={landing} plan={plan} summary={summary} /> : null}
      {profile ? (
        <SupplyEvents flight={flight} formatClock={formatClock} profile={profile} />
      ) : null}
      {measuredWinds.length > 0 ? (
        <MeasuredWinds
          durationMillis={durationMillis}
          formatClock={formatClock}
          layers={measuredWinds}
        />
      ) : null}
      <Column style={styles.actions}>
        {hasTrack ? <FlightActions saved={saved} /> : null}
        <DeleteFlightButton flightId={id} />
      </Column>
    </Screen>
  );
}

export function FlightScreen({ flightId }: { flightId: string }): ReactNode {
  return (
    <SavedFlightGate flightId={flightId}>
      {(saved) => <FlightDetail key={flightId} saved={saved} />}
    </SavedFlightGate>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: Space.sm },
  // About the height of the replay, so that the page does not jump when the track arrives.
  pendingReplay: { height: 560 },
});
