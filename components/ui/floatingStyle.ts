import type { ViewStyle } from "react-native";
import type { Palette } from "@/constants/Colors";

/** Returns the fill and shadow of anything that floats over the map. */
export function getFloatingStyle(colors: Palette): ViewStyle {
  return { backgroundColor: colors.background, boxShadow: `0 2px 10px ${colors.shadow}` };
}
