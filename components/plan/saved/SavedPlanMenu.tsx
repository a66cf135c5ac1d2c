import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { PlanRecord, SavedPlanSummary } from "@/domain/planning/planRecord";
import { usePremium } from "@/hooks/usePremium";
import { useSavedPlan, useSavedPlanWriter } from "@/hooks/useSavedPlans";
import { useServices } from "@/hooks/useServices";
import { briefingText } from "@/i18n/briefing";
import { commonText } from "@/i18n/common";
import { savedPlanText as text } from "@/i18n/savedPlans";
import { deleteSavedPlan, writeSavedPlan, writeSummary } from "@/services/plans/savedPlans";
import { getUpcomingDraft } from "@/store/planRecords";
import { requestConfirmation, showToast } from "@/store/useFeedbackStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { shareBriefing } from "../briefing/shareBriefing";
import { PlanNameForm } from "./PlanNameForm";

interface SavedPlanMenuProps {
  onClose: () => void;
  onDelete?: () => void;
  /** A rerun that is on screen and not yet kept. The briefing shows it instead of the saved result. */
  rerunRecord?: PlanRecord | null;
  summary: SavedPlanSummary;
}

/** Reading, sharing, renaming and deleting stay available after premium has lapsed. */
export function SavedPlanMenu({
  onClose,
  onDelete,
  rerunRecord,
  summary,
}: SavedPlanMenuProps): ReactNode {
  const { clock, createId, sharing } = useServices();
  const { requirePremium } = usePremium();
  const writePlans = useSavedPlanWriter();
  const savedRecord = useSavedPlan(summary.id).data?.record;
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name } = summary;

  function editPlan(record: PlanRecord): void {
    const { draft, savedPlanId } = usePlanDraftStore.getState();
    usePlanDraftStore.setState({
      draft: getUpcomingDraft(record, clock.getTime()),
      savedPlanId: id,
    });
    router.dismissTo("/plan");
    showToast(text.opened(name), {
      label: commonText.undo,
      onPress: () => usePlanDraftStore.setState({ draft, savedPlanId }),
    });
  }

  function duplicatePlan(record: PlanRecord): void {
    writePlans((files) => writeSavedPlan(files, createId(), text.copyName(name), record));
  }

  function runPremiumAction(action: (record: PlanRecord) => void, record: PlanRecord): void {
    onClose();
    requirePremium("savedPlans", () => action(record));
  }

  async function renamePlan(newName: string): Promise<void> {
    if (await writePlans((files) => writeSummary(files, { ...summary, name: newName }))) {
      onClose();
    }
  }

  async function confirmDeletion(): Promise<void> {
    onClose();
    const confirmation = {
      body: text.deleteBody,
      confirmLabel: commonText.delete,
      isDestructive: true,
      title: text.deleteTitle(name),
    };
    if (await requestConfirmation(confirmation)) {
      onDelete?.();
      await writePlans((files) => deleteSavedPlan(files, id));
    }
  }

  if (isRenaming) {
    return (
      <ModalSheet isVisible onClose={onClose} title={text.rename}>
        <PlanNameForm initialName={name} onSubmit={renamePlan} submitLabel={commonText.save} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet isVisible onClose={onClose} title={name}>
      {savedRecord ? (
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            onPress={() => runPremiumAction(editPlan, savedRecord)}
            title={text.edit}
          />
          <ListRow
            icon="file-document-outline"
            onPress={() => {
              onClose();
              shareBriefing(sharing, {
                hasEllipses: true,
                name,
                record: rerunRecord ?? savedRecord,
              });
            }}
            title={briefingText.share}
          />
          <ListRow
            icon="content-copy"
            onPress={() => runPremiumAction(duplicatePlan, savedRecord)}
            title={text.duplicate}
          />
        </ListGroup>
      ) : null}
      <ListGroup>
        <ListRow icon="form-textbox" onPress={() => setIsRenaming(true)} title={text.rename} />
        <ListRow
          icon="delete-outline"
          onPress={confirmDeletion}
          title={commonText.delete}
          tone="error"
        />
      </ListGroup>
    </ModalSheet>
  );
}
