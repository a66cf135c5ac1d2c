import { GroundColors } from "@/constants/GroundColors";
import type { TimelineKind } from "@/domain/assessment/landingTimeline";
import { useColorScheme } from "./useColors";

export function useGroundColors(): Record<TimelineKind, string> {
  return GroundColors[useColorScheme()];
}
