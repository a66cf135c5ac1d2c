import type { WindObservation } from "@/domain/wind/observation";
import { windEntryText } from "@/i18n/windEntry";
import { showToast } from "@/store/useFeedbackStore";
import { saveObservation } from "@/store/windInputs";
import { useServices } from "./useServices";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

type NewObservation = Omit<WindObservation, "id"> & { id?: string };

/** Guards a wind entry screen's input, and returns the function that saves it and closes the screen. */
export function useSaveObservation(
  hasUnsavedChanges: boolean
): (observation: NewObservation) => void {
  const { createId } = useServices();
  const closeScreen = useUnsavedChangesGuard(hasUnsavedChanges);
  return (observation) => {
    saveObservation({ ...observation, id: observation.id ?? createId() });
    showToast(
      observation.kind === "sounding" ? windEntryText.soundingSaved : windEntryText.measurementSaved
    );
    closeScreen();
  };
}
