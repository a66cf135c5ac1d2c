import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { formText } from "@/i18n/common";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { goBack } from "./navigation";

/**
 * Asks before the screen closes with unsaved input, by any means.
 * After saving, call the returned function, which closes the screen without the question.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean
): (navigate?: () => void) => void {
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
  return (navigate = goBack) => {
    if (!isSaved.current) {
      isSaved.current = true;
      // The saved data and the navigator each render in one block, so they get a task each.
      setTimeout(navigate);
    }
  };
}
