import { useColorScheme as useSystemColorScheme } from "react-native";
import { type ColorScheme, Colors, type Palette } from "@/constants/Colors";
import { usePreferencesStore } from "@/store/usePreferencesStore";

export function useColorScheme(): ColorScheme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useSystemColorScheme() === "dark" ? "dark" : "light";
  return preference === "system" ? systemScheme : preference;
}

export function useColors(): Palette {
  return Colors[useColorScheme()];
}
