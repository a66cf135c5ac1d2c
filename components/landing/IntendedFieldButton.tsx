import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { createIntendedField } from "@/domain/assessment/intendedField";
import type { RankedField } from "@/domain/assessment/rankFields";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { landingText } from "@/i18n/landing";
import { showToast } from "@/store/useFeedbackStore";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";

export function clearIntendedField(): void {
  const { clearField, field, setField } = useIntendedFieldStore.getState();
  if (field) {
    clearField();
    showToast(landingText.intended.cleared, {
      label: commonText.undo,
      onPress: () => setField(field),
    });
  }
}

/** Makes `ranked` the intended field, or clears it when it is that already. */
export function IntendedFieldButton({
  isInFlight,
  ranked,
}: {
  isInFlight: boolean;
  ranked: RankedField;
}): ReactNode {
  const { clock } = useServices();
  const isIntended = useIntendedFieldStore((state) => state.field?.id === ranked.field.id);
  const setField = useIntendedFieldStore((state) => state.setField);
  if (isIntended) {
    return (
      <Button
        icon="flag-off-outline"
        isLarge={isInFlight}
        label={landingText.intended.clear}
        onPress={clearIntendedField}
        variant="secondary"
      />
    );
  }
  return (
    <Button
      icon="flag"
      isLarge={isInFlight}
      label={landingText.intended.choose(ranked.rank)}
      onPress={() => setField(createIntendedField(ranked.field, clock.getTime()))}
    />
  );
}
