import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { landingText } from "@/i18n/landing";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { LandingScreen } from "./LandingScreen";
import { LockedLandingScreen } from "./PlanLandingScreen";

/** The landing area of the flight in progress, which keeps its assessment if premium lapses. */
export function FlightLandingScreen({ initialFieldId }: { initialFieldId?: string }): ReactNode {
  const landing = useLivePredictionStore((state) => state.landing);
  if (!landing) {
    const { action, ...text } = landingText.noFlight;
    return (
      <Screen title={landingText.title}>
        <EmptyState
          {...text}
          action={{ label: action, onPress: () => router.dismissTo("/fly") }}
          icon="target"
        />
      </Screen>
    );
  }
  const { assessment } = landing;
  return assessment ? (
    <LandingScreen
      initialFieldId={initialFieldId}
      isInFlight
      landing={{ ...landing, assessment }}
    />
  ) : (
    <LockedLandingScreen />
  );
}
