import type { ReactNode } from "react";
import type { IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { type PremiumFeature, paywallText } from "@/i18n/paywall";

export const FEATURE_ICONS: Record<PremiumFeature, IconName> = {
  landing: "target",
  altitudeSteps: "chart-timeline-variant",
  winds: "weather-windy",
  planningTools: "map-marker-path",
  savedPlans: "bookmark-outline",
  groups: "account-group-outline",
  gas: "gas-balloon",
};

export const FEATURES = Object.keys(FEATURE_ICONS) as PremiumFeature[];

export function FeatureList(): ReactNode {
  return (
    <Section footnote={paywallText.alwaysFree} title={paywallText.included}>
      <ListGroup>
        {FEATURES.map((feature) => (
          <ListRow
            icon={FEATURE_ICONS[feature]}
            key={feature}
            subtitle={paywallText.features[feature].body}
            title={paywallText.features[feature].title}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
