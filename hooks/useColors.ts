import { createContext, use } from "react";
import { type ColorScheme, Colors, type Palette } from "@/constants/Colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Palette {
  return Colors[useColorScheme()];
}
