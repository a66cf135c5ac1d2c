import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { SharingCard } from "@/components/chase/SharingStatus";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { usePlanResult } from "@/hooks/usePlanResult";
import { balloonText } from "@/i18n/balloons";
import { planText } from "@/i18n/plan";
import { savedPlanText } from "@/i18n/savedPlans";
import { AltitudeCard } from "./altitude/AltitudeCard";
import { CheckList } from "./checks/CheckList";
import { LandingCard } from "./LandingCard";
import { LockedPlanNotice } from "./LockedPlanNotice";
import { MissingWindNotice } from "./MissingWindNotice";
import { PlanActions } from "./PlanActions";
import { NoPlanState } from "./PlanEditorGate";
import { PlanSetupCard } from "./PlanSetupCard";
import { PlanTools } from "./PlanTools";

export function PlanScreen(): ReactNode {
  const { outcome, plan } = usePlanResult();
  const [isDragging, setIsDragging] = useState(false);
  const actions = (
    <IconButton
      icon="bookmark-outline"
      label={savedPlanText.title}
      onPress={() => router.push("/plan/saved")}
    />
  );
  if (!plan) {
    return (
      <Screen actions={actions} kind="tab" title={planText.title}>
        <NoPlanState>
          <Button
            label={balloonText.title}
            onPress={() => router.push("/balloons")}
            variant="secondary"
          />
        </NoPlanState>
      </Screen>
    );
  }
  return (
    <Screen
      actions={actions}
      footer={<Button label={planText.showOnMap} onPress={() => router.navigate("/")} />}
      kind="tab"
      scrollEnabled={!isDragging}
      title={planText.title}
    >
      <LockedPlanNotice />
      <PlanSetupCard plan={plan} />
      {outcome ? (
        <LandingCard plan={plan} prediction={outcome.prediction} />
      ) : (
        <MissingWindNotice />
      )}
      <AltitudeCard onDraggingChange={setIsDragging} plan={plan} />
      <CheckList plan={plan} />
      {outcome ? <PlanActions outcome={outcome} plan={plan} /> : null}
      <SharingCard />
      <PlanTools />
    </Screen>
  );
}
