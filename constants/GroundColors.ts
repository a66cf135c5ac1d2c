import type { TimelineKind } from "@/domain/assessment/landingTimeline";
import { type ColorScheme, Colors } from "./Colors";

/** Fills for the share bar and the landing timeline. A label always names them too. */
export const GroundColors: Record<ColorScheme, Record<TimelineKind, string>> = {
  light: {
    open: "#7fae45",
    unmapped: "#d6c48a",
    forest: "#2f6847",
    water: "#3f8fd2",
    builtUp: "#8f8396",
    powerLine: Colors.light.powerLine,
    zone: "#e2662c",
    notAssessed: "#c9d2da",
  },
  dark: {
    open: "#9ccc65",
    unmapped: "#c2b280",
    forest: "#35805a",
    water: "#4aa3e8",
    builtUp: "#9d92a6",
    powerLine: Colors.dark.powerLine,
    zone: "#f0803c",
    notAssessed: "#3d4f60",
  },
};
