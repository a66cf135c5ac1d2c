import type { IconName } from "@/components/ui/Icon";
import type { PilotPlaceKind } from "@/domain/assessment/pilotPlace";

export const PLACE_APPEARANCE = {
  welcome: { icon: "handshake-outline", tone: "success" },
  avoid: { icon: "cancel", tone: "error" },
} as const satisfies Record<PilotPlaceKind, { icon: IconName; tone: string }>;
