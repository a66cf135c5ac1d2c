import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Column } from "@/components/ui/Stacks";
import { usePlanResult } from "@/hooks/usePlanResult";
import { commonText } from "@/i18n/common";
import { planText } from "@/i18n/plan";
import { windsText } from "@/i18n/winds";

/** Explains why a plan has no track yet, and leads to a wind source. */
export function MissingWindNotice(): ReactNode {
  const { refreshWinds, windStatus } = usePlanResult();
  const { problem, source } = windStatus;
  if (source !== "none" || problem === null || problem === "loading") {
    return <Notice icon="weather-windy" title={planText.result.simulating} tone="neutral" />;
  }
  const retry =
    problem === "unreachable" ? { label: commonText.retry, onPress: refreshWinds } : undefined;
  return (
    <Column>
      <Notice {...windsText.problem[problem]} action={retry} icon="weather-windy" tone="warning" />
      <Button
        label={planText.windSource.type}
        onPress={() => router.push("/winds/sounding")}
        variant="tonal"
      />
    </Column>
  );
}
