import { type ColorScheme, Colors, type Palette } from "@/constants/Colors";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { useSystemSchemeStore } from "@/store/useSystemSchemeStore";

export function useColorScheme(): ColorScheme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useSystemSchemeStore((state) => (state.isDark ? "dark" : "light"));
  return preference === "system" ? systemScheme : preference;
}

export function useColors(): Palette {
  return Colors[useColorScheme()];
}
