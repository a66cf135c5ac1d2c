import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";
import { type ColorScheme, Colors, type Palette } from "@/constants/Colors";
import { usePreferencesStore } from "@/store/usePreferencesStore";

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useColorScheme(): ColorScheme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme =
    useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme) === "dark"
      ? "dark"
      : "light";
  return preference === "system" ? systemScheme : preference;
}

export function useColors(): Palette {
  return Colors[useColorScheme()];
}
