import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Column } from "@/components/ui/Stacks";
import { usePlanResult } from "@/hooks/usePlanResult";
import { commonText } from "@/i18n/common";
import { planText } from "@/i18n/plan";
import { windsText } from "@/i18n/winds";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";

const TYPE_WINDS = {
  label: planText.windSource.type,
  onPress: () => router.push("/winds/sounding"),
};

/** Returns why the plan has no wind and the way to a forecast, or null while the winds load. */
function useWindProblem() {
  const { refreshWinds, windStatus } = usePlanResult();
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);
  const { problem, source } = windStatus;
  if (source !== "none" || problem === null || problem === "loading") {
    return null;
  }
  const actions = {
    noForecast: { label: planText.checks.changeTime, onPress: () => router.push("/plan/time") },
    noSounding: {
      label: planText.windSource.chooseForecast,
      onPress: () => updateDraft({ windSource: "forecast" }),
    },
    unreachable: { label: commonText.retry, onPress: refreshWinds },
  };
  return { ...windsText.problem[problem], action: actions[problem] };
}

/** Explains why a plan has no track yet, and leads to a wind source. */
export function MissingWindNotice(): ReactNode {
  const problem = useWindProblem();
  return problem ? (
    <Column>
      <Notice {...problem} icon="weather-windy" tone="warning" />
      <Button {...TYPE_WINDS} variant="tonal" />
    </Column>
  ) : (
    <Notice icon="weather-windy" title={planText.result.simulating} tone="neutral" />
  );
}

/** `MissingWindNotice` as a whole screen. */
export function MissingWindState(): ReactNode {
  const problem = useWindProblem();
  if (!problem) {
    return <LoadingState label={planText.result.simulating} />;
  }
  return (
    <EmptyState {...problem} icon="weather-windy">
      <Button {...TYPE_WINDS} variant="secondary" />
    </EmptyState>
  );
}
