import { MapColors, type MapPalette } from "@/constants/MapColors";
import { useColorScheme } from "./useColors";

export function useMapColors(): MapPalette {
  return MapColors[useColorScheme()];
}
