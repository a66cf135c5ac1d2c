import { Appearance } from "react-native";
import { create } from "zustand";

/** One subscription for the whole app, so that every component changes theme in the same render. */
export const useSystemSchemeStore = create<{ isDark: boolean }>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set({ isDark: colorScheme === "dark" }));
  return { isDark: Appearance.getColorScheme() === "dark" };
});
