import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { PlanRecord } from "@/domain/planning/planRecord";
import { useSavedPlan, useSavedPlanWriter } from "@/hooks/useSavedPlans";
import { useServices } from "@/hooks/useServices";
import { describePlanName } from "@/i18n/plan";
import { savedPlanText as text } from "@/i18n/savedPlans";
import { writeSavedPlan } from "@/services/plans/savedPlans";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { PlanNameForm } from "./PlanNameForm";

export function SavePlanSheet({
  onClose,
  record,
}: {
  onClose: () => void;
  record: PlanRecord;
}): ReactNode {
  const { createId } = useServices();
  const writePlans = useSavedPlanWriter();
  const origin = useSavedPlan(usePlanDraftStore((state) => state.savedPlanId)).data?.summary;

  async function save(id: string, name: string): Promise<void> {
    if (await writePlans((files) => writeSavedPlan(files, id, name, record))) {
      onClose();
      usePlanDraftStore.setState({ savedPlanId: id });
      router.push("/plan/saved");
    }
  }

  return (
    <ModalSheet isVisible onClose={onClose} title={text.save}>
      <PlanNameForm
        initialName={describePlanName(record.plan)}
        onSubmit={(name) => save(createId(), name)}
        submitLabel={origin ? text.saveAsNew : text.save}
      />
      {origin ? (
        <Button
          label={text.replace(origin.name)}
          onPress={() => save(origin.id, origin.name)}
          variant="secondary"
        />
      ) : null}
    </ModalSheet>
  );
}
