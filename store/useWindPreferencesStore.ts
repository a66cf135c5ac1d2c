import type { DirectionSense } from "@/domain/wind/conventions";
import { createPersistedStore } from "./persistence";

interface WindPreferencesState {
  /** How directions are quoted. Layers are always stored as "from". */
  directionSense: DirectionSense;
}

export const useWindPreferencesStore = createPersistedStore<WindPreferencesState>(
  { name: "windPreferences", version: 1 },
  () => ({ directionSense: "from" })
);

export function setDirectionSense(directionSense: DirectionSense): void {
  useWindPreferencesStore.setState({ directionSense });
}
