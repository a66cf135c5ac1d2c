import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Stacks";
import type { OverlayFeature } from "@/domain/overlays/overlay";
import { countFeatureKinds } from "@/domain/overlays/overlaySummary";
import { formatKindCount } from "@/i18n/overlays";
import { FEATURE_ICONS } from "./featureIcons";

export function FeatureCounts({ features }: { features: readonly OverlayFeature[] }): ReactNode {
  return (
    <Row gap="sm" isWrapping>
      {countFeatureKinds(features).map(({ count, kind }) => (
        <Badge {...FEATURE_ICONS[kind]} key={kind} label={formatKindCount(kind, count)} />
      ))}
    </Row>
  );
}
