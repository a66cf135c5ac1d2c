import { type ReactNode, useDeferredValue } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { flyText } from "@/i18n/fly";
import { abandonUnreadableFlight } from "@/store/recording/flightActions";
import { resumeTracking } from "@/store/tracking";
import { requestConfirmation, showToast } from "@/store/useFeedbackStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { InstrumentsScreen } from "./instruments/InstrumentsScreen";
import { LandedScreen } from "./LandedScreen";
import { PreflightScreen } from "./PreflightScreen";

function UnreadableFlight(): ReactNode {
  const services = useServices();

  async function handleAbandon(): Promise<void> {
    if (await requestConfirmation({ ...flyText.abandonQuestion, isDestructive: true })) {
      await abandonUnreadableFlight(services).catch(() => showToast(commonText.unexpectedError));
    }
  }

  return (
    <EmptyState
      action={{ label: commonText.retry, onPress: () => resumeTracking(services) }}
      icon="alert-outline"
      {...flyText.loadFailed}
    >
      <Button label={flyText.abandon} onPress={handleAbandon} variant="text" />
    </EmptyState>
  );
}

export function FlyScreen(): ReactNode {
  // A change of the flight renders the whole screen, so it is rendered in slices.
  const flight = useDeferredValue(useRecordingStore((state) => state.flight));
  const loadStatus = useDeferredValue(useRecordingStore((state) => state.loadStatus));
  if (loadStatus !== "loaded") {
    return (
      <Screen kind="tab" title={flyText.titles.preflight}>
        {loadStatus === "failed" ? <UnreadableFlight /> : <LoadingState label={flyText.loading} />}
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
