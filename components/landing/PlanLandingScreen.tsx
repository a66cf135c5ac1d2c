import { router } from "expo-router";
import type { ReactNode } from "react";
import { MissingWindNotice } from "@/components/plan/MissingWindNotice";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { WindStatusBadge } from "@/components/winds/WindStatusChip";
import type { LandingSubject } from "@/domain/assessment/landingSubject";
import { useLandingAssessment } from "@/hooks/useLandingAssessment";
import { usePlanResult } from "@/hooks/usePlanResult";
import { openPaywall, usePremium } from "@/hooks/usePremium";
import { commonText } from "@/i18n/common";
import { landingText } from "@/i18n/landing";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { LandingScreen } from "./LandingScreen";

export function LockedLandingScreen(): ReactNode {
  return (
    <Screen title={landingText.title}>
      <EmptyState
        {...landingText.locked}
        action={{ label: commonText.seePremium, onPress: () => openPaywall("landing") }}
        icon="lock-outline"
      />
    </Screen>
  );
}

function AssessedPlanScreen({ subject }: { subject: LandingSubject }): ReactNode {
  const landing = useLandingAssessment(subject);
  const { windStatus } = usePlanResult();
  return landing ? (
    <LandingScreen
      isInFlight={false}
      landing={landing}
      warning={windStatus.warning ? <WindStatusBadge status={windStatus} /> : null}
    />
  ) : (
    <Screen title={landingText.title}>
      <LoadingState label={landingText.assessing} />
    </Screen>
  );
}

/** The landing area of the plan draft. */
export function PlanLandingScreen(): ReactNode {
  const { isPremium } = usePremium();
  const { outcome } = usePlanResult();
  const hasLaunch = usePlanDraftStore((state) => state.draft.launch !== null);
  if (!isPremium) {
    return <LockedLandingScreen />;
  }
  if (outcome) {
    return <AssessedPlanScreen subject={outcome} />;
  }
  const { action, ...text } = landingText.noPlan;
  return (
    <Screen title={landingText.title}>
      {hasLaunch ? (
        <MissingWindNotice />
      ) : (
        <EmptyState
          {...text}
          action={{ label: action, onPress: () => router.dismissTo("/plan") }}
          icon="target"
        />
      )}
    </Screen>
  );
}
