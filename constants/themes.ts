import { DarkTheme, DefaultTheme, type Theme } from "expo-router";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { type ColorScheme, Colors } from "./Colors";
import { FontFamily } from "./Typography";

const fonts = configureFonts({
  config: { fontFamily: FontFamily.regular, fontWeight: "normal", letterSpacing: 0 },
});

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const base = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const colors = Colors[scheme];
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      backdrop: colors.scrim,
      background: colors.background,
      error: colors.error,
      errorContainer: colors.errorContainer,
      inverseOnSurface: colors.background,
      inversePrimary: Colors[scheme === "dark" ? "light" : "dark"].primary,
      inverseSurface: colors.text,
      onBackground: colors.text,
      onError: colors.onAccent,
      onPrimary: colors.onAccent,
      onPrimaryContainer: colors.primary,
      onSecondaryContainer: colors.primary,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outlineStrong,
      outlineVariant: colors.outline,
      primary: colors.primary,
      primaryContainer: colors.primaryContainer,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      surface: colors.surface,
      surfaceVariant: colors.outline,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = Colors[scheme];
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      background: colors.background,
      border: colors.outline,
      card: colors.background,
      notification: colors.error,
      primary: colors.primary,
      text: colors.text,
    },
  };
}
