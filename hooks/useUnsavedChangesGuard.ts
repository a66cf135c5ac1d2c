import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { formText } from "@/i18n/common";
import { requestConfirmation } from "@/store/useFeedbackStore";

/**
 * Asks before the screen closes with unsaved input, by any means.
 * Call the returned function after saving, so that the screen can close without the question.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef<boolean>(false);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const { title, body, confirm, cancel } = formText.discard;
    if (
      isSaved.current ||
      (await requestConfirmation({
        title,
        body,
        confirmLabel: confirm,
        cancelLabel: cancel,
        isDestructive: true,
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSaved.current = true;
  };
}
