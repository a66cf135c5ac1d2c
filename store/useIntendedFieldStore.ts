import type { IntendedField } from "@/domain/assessment/intendedField";
import { type EpochMillis, getAgeMillis, MILLIS_PER_DAY } from "@/domain/time/epoch";
import { createPersistedStore } from "./persistence";

interface IntendedFieldState {
  clearField: () => void;
  field: IntendedField | null;
  setField: (field: IntendedField) => void;
}

export const useIntendedFieldStore = createPersistedStore<IntendedFieldState>(
  { name: "intendedField", version: 1 },
  (set) => ({
    field: null,
    clearField: () => set({ field: null }),
    setField: (field) => set({ field }),
  })
);

/** Keeps the field of a plan that was never flown from leading the crew of a later flight there. */
export function clearExpiredIntendedField(now: EpochMillis): void {
  const { clearField, field } = useIntendedFieldStore.getState();
  if (field && getAgeMillis(field.chosenAt, now) > MILLIS_PER_DAY) {
    clearField();
  }
}
