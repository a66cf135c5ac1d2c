import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { createIntendedField } from "@/domain/assessment/intendedField";
import type { CandidateField } from "@/domain/terrain/groundData";
import { useFieldDelivery } from "@/hooks/useFieldDelivery";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { landingText } from "@/i18n/landing";
import { showToast } from "@/store/useFeedbackStore";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";

const text = landingText.intended;

export function clearIntendedField(): void {
  const { clearField, field, setField } = useIntendedFieldStore.getState();
  if (field) {
    clearField();
    showToast(text.cleared, { label: commonText.undo, onPress: () => setField(field) });
  }
}

interface IntendedFieldButtonProps {
  field: CandidateField;
  isInFlight: boolean;
  /** Null for a field that has left the ranking. */
  rank: number | null;
}

/** Makes `field` the intended field, or clears it when it is that already. */
export function IntendedFieldButton({
  field,
  isInFlight,
  rank,
}: IntendedFieldButtonProps): ReactNode {
  const { clock } = useServices();
  const delivery = useFieldDelivery();
  const isIntended = useIntendedFieldStore((state) => state.field?.id === field.id);
  const setField = useIntendedFieldStore((state) => state.setField);

  function chooseField(): void {
    setField(createIntendedField(field, clock.getTime()));
    if (delivery) {
      showToast(delivery);
    }
  }

  return isIntended ? (
    <Button
      icon="flag-off-outline"
      isLarge={isInFlight}
      label={text.clear}
      onPress={clearIntendedField}
      variant="secondary"
    />
  ) : (
    <Button
      icon="flag"
      isLarge={isInFlight}
      label={delivery ? text.send(rank) : text.choose(rank)}
      onPress={chooseField}
    />
  );
}
