import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { getAgeMillis } from "@/domain/time/epoch";
import { useNow } from "@/hooks/useNow";
import { formatAge } from "@/i18n/formatter";
import { landingText } from "@/i18n/landing";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { LandingScreen } from "./LandingScreen";
import { LockedLandingScreen } from "./PlanLandingScreen";

const AGE_INTERVAL_MILLIS = 5000;
const STALE_AGE_MILLIS = 30_000;

/** The landing area of the flight in progress, which keeps its assessment if premium lapses. */
export function FlightLandingScreen({ initialFieldId }: { initialFieldId?: string }): ReactNode {
  const landing = useLivePredictionStore((state) => state.landing);
  const now = useNow(AGE_INTERVAL_MILLIS);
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
  const { assessment, request } = landing;
  if (!assessment) {
    return <LockedLandingScreen />;
  }
  const ageMillis = getAgeMillis(request.start.t, now);
  return (
    <LandingScreen
      initialFieldId={initialFieldId}
      isInFlight
      landing={{ ...landing, assessment }}
      warning={
        ageMillis > STALE_AGE_MILLIS ? (
          <Badge
            icon="crosshairs-question"
            label={landingText.stale(formatAge(ageMillis))}
            tone="warning"
          />
        ) : null
      }
    />
  );
}
