import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/Colors";
import type { CheckStatus } from "@/domain/planning/checks/checkStatus";
import type { PlanCheck } from "@/domain/planning/checks/planChecks";

export const CHECK_ICONS: Record<PlanCheck["kind"], IconName> = {
  ballast: "sack",
  briefing: "clipboard-check-outline",
  daylight: "weather-sunset-up",
  fuel: "gas-cylinder",
  landingArea: "target",
  load: "weight",
  offlineMap: "map-outline",
  pastLaunch: "clock-alert-outline",
  profile: "airballoon-outline",
  surfaceWind: "windsock",
  terrain: "terrain",
  thermals: "white-balance-sunny",
  windAge: "weather-windy",
  windReversal: "swap-horizontal",
  zones: "map-marker-alert-outline",
};

export const CHECK_STATUS_TONES: Record<CheckStatus, Tone> = {
  caution: "warning",
  fail: "error",
  pass: "success",
  unknown: "neutral",
};

export const CHECK_STATUS_ICONS: Record<CheckStatus, IconName> = {
  caution: "alert",
  fail: "alert-octagon",
  pass: "check-circle",
  unknown: "help-circle",
};
