import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { ClockNotice } from "@/components/chase/ClockNotice";
import { PartnerMessage } from "@/components/chase/CrewMessages";
import { SharingCard } from "@/components/chase/SharingStatus";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Illustration } from "@/components/ui/Illustration";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { type PlanOffer, useFlightSetup } from "@/hooks/useFlightSetup";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useServices } from "@/hooks/useServices";
import { flyText } from "@/i18n/fly";
import { type Formatter, formatDuration, formatTime } from "@/i18n/formatter";
import { type StartResult, startRecording } from "@/store/recording/flightActions";
import { useLocationStore } from "@/store/useLocationStore";
import { BalloonRow, GpsRow } from "./PreflightRows";

const text = flyText.preflight;

function describePlanOffer(offer: PlanOffer, format: Formatter): string {
  const { distanceM, durationMin, otherLaunchTime, remoteDistanceM } = offer;
  if (remoteDistanceM !== null) {
    return text.planElsewhere(format.distance(remoteDistanceM).text);
  }
  return otherLaunchTime === null
    ? text.planSummary(formatDuration(durationMin), format.distance(distanceM).text)
    : text.planOtherTime(formatTime(otherLaunchTime, "weekdayTime"));
}

export function PreflightScreen(): ReactNode {
  const services = useServices();
  const format = useFormatter();
  const { planOffer, setIsPlanUsed, setup } = useFlightSetup();
  const hasPermission = useLocationStore((state) => state.permission === "granted");
  const isShortWindow = useIsShortWindow();
  const [status, setStatus] = useState<StartResult | "idle" | "starting">("idle");

  async function handleStart(): Promise<void> {
    setStatus("starting");
    setStatus(await startRecording(services, setup));
  }

  const hasFailed =
    status === "trackingFailed" ||
    status === "storageFailed" ||
    (status === "noPermission" && !hasPermission);
  const footer = (
    <>
      {hasFailed ? <Notice tone="error" {...flyText.startFailed[status]} /> : null}
      <Button
        icon="record-circle-outline"
        isBusy={status === "starting"}
        isLarge
        label={text.start}
        onPress={handleStart}
      />
    </>
  );

  return (
    <Screen footer={footer} kind="tab" title={flyText.titles.preflight}>
      <LocationNotice />
      <PartnerMessage />
      <ClockNotice />
      {hasPermission && !isShortWindow ? (
        <Column gap="sm" style={styles.introduction}>
          <Illustration />
          <AppText isCentered role="heading" variant="heading">
            {text.title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {text.body}
          </AppText>
        </Column>
      ) : null}
      <ListGroup>
        <GpsRow />
        <BalloonRow launchKg={setup.launchKg} profile={setup.profile} />
        {planOffer ? (
          <SwitchRow
            icon="vector-polyline"
            onChange={setIsPlanUsed}
            subtitle={describePlanOffer(planOffer, format)}
            title={text.flyPlan}
            value={setup.plan !== null}
          />
        ) : (
          <ListRow
            icon="vector-polyline"
            onPress={() => router.navigate("/plan")}
            subtitle={text.noPlanBody}
            title={text.noPlan}
            tone="neutral"
          />
        )}
      </ListGroup>
      <SharingCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: "center", paddingBottom: Space.md },
});
