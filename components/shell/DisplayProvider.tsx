import { ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useDeferredValue, useMemo } from "react";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import type { ColorScheme } from "@/constants/Colors";
import { createNavigationTheme, createPaperTheme } from "@/constants/themes";
import { getDisplayUnits } from "@/domain/units/units";
import { ColorSchemeContext } from "@/hooks/useColors";
import { FormatterContext } from "@/hooks/useFormatter";
import { createFormatter, type Formatter } from "@/i18n/formatter";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { useSystemSchemeStore } from "@/store/useSystemSchemeStore";

function usePreferredScheme(): ColorScheme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useSystemSchemeStore((state) => (state.isDark ? "dark" : "light"));
  return preference === "system" ? systemScheme : preference;
}

function usePreferredFormatter(): Formatter {
  const unitSystem = usePreferencesStore((state) => state.unitSystem);
  const altitudeUnit = usePreferencesStore((state) => state.altitudeUnit);
  const speedUnit = usePreferencesStore((state) => state.speedUnit);
  return useMemo(
    () => createFormatter(getDisplayUnits({ altitudeUnit, speedUnit, unitSystem })),
    [altitudeUnit, speedUnit, unitSystem]
  );
}

/** Provides the colours and the units. A change renders every open screen, so it is done in slices. */
export function DisplayProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useDeferredValue(usePreferredScheme());
  const formatter = useDeferredValue(usePreferredFormatter());
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  return (
    <ColorSchemeContext value={scheme}>
      <PaperThemeProvider theme={{ ...createPaperTheme(scheme), animation }}>
        <ThemeProvider value={createNavigationTheme(scheme)}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <FormatterContext value={formatter}>{children}</FormatterContext>
        </ThemeProvider>
      </PaperThemeProvider>
    </ColorSchemeContext>
  );
}
