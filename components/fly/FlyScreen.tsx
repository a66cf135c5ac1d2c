import type { ReactNode } from "react";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { flyText } from "@/i18n/fly";
import { resumeTracking } from "@/store/tracking";
import { useRecordingStore } from "@/store/useRecordingStore";
import { InstrumentsScreen } from "./instruments/InstrumentsScreen";
import { LandedScreen } from "./LandedScreen";
import { PreflightScreen } from "./PreflightScreen";

export function FlyScreen(): ReactNode {
  const services = useServices();
  const flight = useRecordingStore((state) => state.flight);
  const loadStatus = useRecordingStore((state) => state.loadStatus);
  if (loadStatus !== "loaded") {
    const action = { label: commonText.retry, onPress: () => resumeTracking(services) };
    return (
      <Screen kind="tab" title={flyText.titles.preflight}>
        {loadStatus === "failed" ? (
          <EmptyState action={action} icon="alert-outline" {...flyText.loadFailed} />
        ) : (
          <LoadingState label={flyText.loading} />
        )}
      </Screen>
    );
  }
  if (!flight) {
    return <PreflightScreen />;
  }
  return flight.state === "recording" ? (
    <InstrumentsScreen flight={flight} />
  ) : (
    <LandedScreen flight={flight} />
  );
}
