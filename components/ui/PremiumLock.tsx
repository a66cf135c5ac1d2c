import type { ReactNode } from "react";
import { openPaywall } from "@/hooks/usePremium";
import { commonText } from "@/i18n/common";
import { type PremiumFeature, paywallText } from "@/i18n/paywall";
import { Badge } from "./Badge";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";

export function PremiumBadge(): ReactNode {
  return <Badge icon="lock-outline" label={commonText.premium} tone="balloon" />;
}

/** Stands in for a premium feature, says what it gives, and opens the Paywall. */
export function PremiumLock({ feature }: { feature: PremiumFeature }): ReactNode {
  const { title, body } = paywallText.features[feature];
  return (
    <ListGroup>
      <ListRow
        icon="lock-outline"
        onPress={() => openPaywall(feature)}
        subtitle={body}
        title={paywallText.lockedTitle(title)}
        tone="balloon"
      />
    </ListGroup>
  );
}
