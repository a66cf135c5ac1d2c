import { getDisplayUnits, type UnitPreferences } from "@/domain/units/units";
import { createFormatter, type Formatter } from "@/i18n/formatter";
import { createPersistedStore } from "./persistence";

export type UserMode = "hotAir" | "gas" | "driver";
export type ThemePreference = "system" | "light" | "dark";

export interface Preferences extends UnitPreferences {
  hasCompletedOnboarding: boolean;
  isTelemetryEnabled: boolean;
  mode: UserMode;
  theme: ThemePreference;
}

export const usePreferencesStore = createPersistedStore<Preferences>(
  { name: "preferences", version: 1 },
  () => ({
    altitudeUnit: null,
    hasCompletedOnboarding: false,
    isTelemetryEnabled: false,
    mode: "hotAir",
    speedUnit: null,
    theme: "system",
    unitSystem: "metric",
  })
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

/** Returns a formatter in the user's units, for code that runs without React. */
export function getFormatter(): Formatter {
  return createFormatter(getDisplayUnits(usePreferencesStore.getState()));
}
