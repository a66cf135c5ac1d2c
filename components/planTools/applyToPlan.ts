import { commonText } from "@/i18n/common";
import { showToast } from "@/store/useFeedbackStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";

/** Runs `applyChange` on the plan draft, and shows `message` with a way to undo it. */
export function applyToPlan(
  message: string,
  applyChange: () => void,
  undoOthers?: () => void
): void {
  const { draft, updateDraft } = usePlanDraftStore.getState();
  applyChange();
  showToast(message, {
    label: commonText.undo,
    onPress: () => {
      updateDraft(draft);
      undoOthers?.();
    },
  });
}
