import { router } from "expo-router";
import type { ReactNode } from "react";
import { useState } from "react";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { findLaunchIndex } from "@/domain/solvers/launchWindow";
import { goBack } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/useFormatter";
import { useLaunchWindow } from "@/hooks/useLaunchWindow";
import type { PlanVariant } from "@/hooks/usePlanVariants";
import { formatTime } from "@/i18n/formatter";
import { planToolsText, windowText } from "@/i18n/planTools";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { applyToPlan } from "../applyToPlan";
import { PlanToolGate, type PlanToolProps } from "../PlanToolGate";
import { SheetHeading } from "../SheetHeading";
import { ToolMap } from "../ToolMap";
import { ToolSheet } from "../ToolSheet";
import { VariantChecks } from "../VariantChecks";
import { describeDrift, getVariantStatus } from "../variantStatus";
import { LaunchStrip } from "./LaunchStrip";
import { MissingForecastState } from "./MissingForecastState";
import { WindowLayer } from "./WindowLayer";
import { WindowOverview } from "./WindowOverview";

const ICON = "calendar-clock";

function WindowMap({
  initialTime,
  variants,
}: {
  initialTime: number;
  variants: PlanVariant[];
}): ReactNode {
  const format = useFormatter();
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);
  const [chosenTime, setChosenTime] = useState(initialTime);
  const launchTimes = variants.map((variant) => variant.plan.launchTime);
  const selectedIndex = findLaunchIndex(launchTimes, chosenTime);
  const selected = variants[selectedIndex];
  const { launch, launchTime, timeZone } = selected.plan;
  const time = formatTime(launchTime, "weekdayTime", timeZone);
  const selectSlot = (index: number): void => setChosenTime(launchTimes[index]);
  const landingWind = selected.summary && format.speed(selected.summary.landingWind.speedMs).text;

  function applyLaunchTime(): void {
    applyToPlan(windowText.used(time), () => updateDraft({ launchTime }));
    goBack();
  }

  const sheet = (
    <ToolSheet
      footer={<Button label={windowText.use(time)} onPress={applyLaunchTime} />}
      header={
        <>
          <SheetHeading
            badge={<Badge {...getVariantStatus(selected.summary)} />}
            subtitle={windowText.lands(describeDrift(selected, format).text, landingWind)}
            title={time}
          />
          <LaunchStrip onSelect={selectSlot} selectedIndex={selectedIndex} variants={variants} />
        </>
      }
    >
      <WindowOverview onSelect={selectSlot} selectedIndex={selectedIndex} variants={variants} />
      <VariantChecks variant={selected} />
    </ToolSheet>
  );
  return (
    <ToolMap
      focusPoints={variants.map(({ landing }) => landing)}
      launch={launch}
      sheet={sheet}
      title={windowText.title}
    >
      <WindowLayer selected={selected} variants={variants} />
    </ToolMap>
  );
}

function LaunchWindow({ inputs, plan }: PlanToolProps): ReactNode {
  const { problem, variants } = useLaunchWindow(plan, inputs);
  if (problem === null && variants.length > 0) {
    return <WindowMap initialTime={plan.launchTime} variants={variants} />;
  }
  const changeDuration = {
    label: windowText.tooShort.action,
    onPress: () => router.push("/plan/steps"),
  };
  return (
    <Screen title={windowText.title}>
      {problem === "noForecast" ? <MissingForecastState /> : null}
      {problem === "tooShort" ? (
        <EmptyState {...windowText.tooShort} action={changeDuration} icon={ICON} />
      ) : null}
      {problem === null ? <LoadingState label={planToolsText.working} /> : null}
    </Screen>
  );
}

export function LaunchWindowScreen(): ReactNode {
  return (
    <PlanToolGate
      description={windowText.description}
      icon={ICON}
      missingWind={<MissingForecastState />}
      renderTool={(props) => <LaunchWindow {...props} />}
      title={windowText.title}
    />
  );
}
