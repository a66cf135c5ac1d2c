import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { usePlanResult } from "@/hooks/usePlanResult";
import { commonText } from "@/i18n/common";
import { planText } from "@/i18n/plan";
import { windowText as text } from "@/i18n/planTools";
import { windsText } from "@/i18n/winds";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";

/** Says why the launch window has no forecast, and leads to one. */
export function MissingForecastState(): ReactNode {
  const { refreshWinds, windStatus } = usePlanResult();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const windSource = usePlanDraftStore((state) => state.draft.windSource);
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);
  if (windSource === "manual") {
    const action = {
      label: text.needsForecast.action,
      onPress: () => updateDraft({ windSource: "forecast" }),
    };
    return <EmptyState {...text.needsForecast} action={action} icon="weather-windy" />;
  }
  if (!isConnected || windStatus.problem === "unreachable") {
    return (
      <EmptyState
        {...(isConnected ? text.unreachable : text.offline)}
        action={{ label: commonText.retry, onPress: refreshWinds }}
        icon="cloud-off-outline"
      />
    );
  }
  if (windStatus.problem !== "noForecast") {
    return <LoadingState label={windsText.problem.loading.title} />;
  }
  const action = { label: planText.checks.changeTime, onPress: () => router.push("/plan/time") };
  return <EmptyState {...text.noForecast} action={action} icon="weather-windy" />;
}
