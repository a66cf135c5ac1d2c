import { router } from "expo-router";
import { type ReactNode, useDeferredValue, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { StyleSheet, View } from "react-native";
import { SharingCard } from "@/components/chase/SharingStatus";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, TouchTarget } from "@/constants/Layout";
import { usePlanResult } from "@/hooks/usePlanResult";
import { balloonText } from "@/i18n/balloons";
import { planText } from "@/i18n/plan";
import { savedPlanText } from "@/i18n/savedPlans";
import { AltitudeCard } from "./altitude/AltitudeCard";
import { CheckList } from "./checks/CheckList";
import { CheckSummaryBadge } from "./checks/CheckSummaryBadge";
import { LandingCard } from "./LandingCard";
import { LockedPlanNotice } from "./LockedPlanNotice";
import { MissingWindNotice } from "./MissingWindNotice";
import { PlanActions } from "./PlanActions";
import { NoPlanState } from "./PlanEditorGate";
import { PlanSetupCard } from "./PlanSetupCard";
import { PlanTools } from "./PlanTools";

export function PlanScreen(): ReactNode {
  // The cards render in the background, so that they do not slow a drag or a keystroke.
  const { bounds, checks, outcome, plan, windStatus } = useDeferredValue(usePlanResult());
  const [isDragging, setIsDragging] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const checkListY = useRef(0);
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
      actions={
        <>
          <Touchable
            accessibilityHint={planText.checks.title}
            onPress={() => scrollRef.current?.scrollTo({ animated: false, y: checkListY.current })}
            style={styles.summary}
          >
            <CheckSummaryBadge checks={checks} />
          </Touchable>
          {actions}
        </>
      }
      footer={<Button label={planText.showOnMap} onPress={() => router.navigate("/")} />}
      kind="tab"
      scrollEnabled={!isDragging}
      scrollRef={scrollRef}
      title={planText.title}
    >
      <LockedPlanNotice />
      <PlanSetupCard plan={plan} windStatus={windStatus} />
      {outcome ? (
        <LandingCard plan={plan} prediction={outcome.prediction} />
      ) : (
        <MissingWindNotice />
      )}
      <AltitudeCard onDraggingChange={setIsDragging} outcome={outcome} plan={plan} />
      <View
        onLayout={({ nativeEvent }) => {
          checkListY.current = nativeEvent.layout.y;
        }}
      >
        <CheckList bounds={bounds} checks={checks} plan={plan} />
      </View>
      {outcome ? <PlanActions outcome={outcome} plan={plan} /> : null}
      <SharingCard />
      <PlanTools />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { borderRadius: Radius.card, justifyContent: "center", minHeight: TouchTarget.standard },
});
