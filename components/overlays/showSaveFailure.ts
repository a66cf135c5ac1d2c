import { overlayText } from "@/i18n/overlays";
import { showToast } from "@/store/useFeedbackStore";

export function showSaveFailure(): void {
  showToast(overlayText.saveFailed);
}
