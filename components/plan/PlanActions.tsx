import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Stacks";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { PlanOutcome } from "@/domain/planning/planOutcome";
import type { PlanRecord } from "@/domain/planning/planRecord";
import { usePlanResult } from "@/hooks/usePlanResult";
import { usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
import { briefingText } from "@/i18n/briefing";
import { describePlanName } from "@/i18n/plan";
import { savedPlanText } from "@/i18n/savedPlans";
import { recordPlan } from "@/store/planRecords";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { shareBriefing } from "./briefing/shareBriefing";
import { SavePlanSheet } from "./saved/SavePlanSheet";

type PlanAction = "save" | "share";

/** Saves the plan, or shares its briefing. */
export function PlanActions({
  outcome,
  plan,
}: {
  outcome: PlanOutcome;
  plan: FlightPlan;
}): ReactNode {
  const { clock, sharing } = useServices();
  const { isGroundLoading, isUpdating, windStatus } = usePlanResult();
  const { isPremium, requirePremium } = usePremium();
  const draft = usePlanDraftStore((state) => state.draft);
  const [recordToSave, setRecordToSave] = useState<PlanRecord | null>(null);
  const [pendingAction, setPendingAction] = useState<PlanAction | null>(null);

  const runAction = useEffectEvent((action: PlanAction) => {
    const record = recordPlan({ draft, outcome, plan, windStatus }, clock.getTime());
    setPendingAction(null);
    if (action === "save") {
      setRecordToSave(record);
    } else {
      shareBriefing(sharing, { hasEllipses: isPremium, name: describePlanName(plan), record });
    }
  });
  // An action waits until the outcome belongs to the current plan and to the ground under it.
  const isSettled = !(isUpdating || isGroundLoading);
  useEffect(() => {
    if (pendingAction && isSettled) {
      runAction(pendingAction);
    }
  }, [isSettled, pendingAction]);

  return (
    <Row gap="sm" isWrapping>
      <Button
        icon={isPremium ? "bookmark-plus-outline" : "lock-outline"}
        isBusy={pendingAction === "save"}
        label={savedPlanText.save}
        onPress={() => requirePremium("savedPlans", () => setPendingAction("save"))}
        style={styles.action}
        variant="secondary"
      />
      <Button
        icon="file-document-outline"
        isBusy={pendingAction === "share"}
        label={briefingText.share}
        onPress={() => setPendingAction("share")}
        style={styles.action}
        variant="secondary"
      />
      {recordToSave ? (
        <SavePlanSheet onClose={() => setRecordToSave(null)} record={recordToSave} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
