import type { IntendedField } from "@/domain/assessment/intendedField";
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
