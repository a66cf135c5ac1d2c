import type { LivePosition } from "@/services/realtime/protocol";

const MIN_TREND_SPEED_MS = 0.3;

export function getTrend({ verticalSpeedMs }: LivePosition): "climbing" | "descending" | "level" {
  if (verticalSpeedMs === null || Math.abs(verticalSpeedMs) < MIN_TREND_SPEED_MS) {
    return "level";
  }
  return verticalSpeedMs > 0 ? "climbing" : "descending";
}
