import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/Colors";
import type { Level } from "@/domain/assessment/level";

export const LEVEL_TONES: Record<Level, Tone> = {
  good: "success",
  unknown: "neutral",
  caution: "warning",
  poor: "error",
};

export const LEVEL_ICONS: Record<Level, IconName> = {
  good: "check",
  unknown: "help-circle-outline",
  caution: "alert",
  poor: "alert-octagon",
};

/** A field on unmapped ground is still a suggestion, so it takes the accent colour instead of grey. */
export const FIELD_TONES: Record<Level, Tone> = { ...LEVEL_TONES, unknown: "primary" };
