import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/Colors";
import type { FeatureKind } from "@/domain/overlays/overlaySummary";

export const FEATURE_ICONS: Record<FeatureKind, { icon: IconName; tone: Tone }> = {
  line: { icon: "vector-polyline", tone: "neutral" },
  noLanding: { icon: "alert-outline", tone: "warning" },
  noOverflight: { icon: "cancel", tone: "error" },
  point: { icon: "map-marker-outline", tone: "neutral" },
  unrestricted: { icon: "vector-polygon", tone: "neutral" },
};
