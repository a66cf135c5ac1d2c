import { router } from "expo-router";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { PremiumFeature } from "@/i18n/paywall";
import { hasPremium, useEntitlementStore } from "@/store/useEntitlementStore";
import { useNow } from "./useNow";
import { useServices } from "./useServices";

interface Premium {
  isPremium: boolean;
  /** Runs `action` for a subscriber, and opens the Paywall on `feature` for anyone else. */
  requirePremium: (feature: PremiumFeature, action: () => void) => void;
}

export function openPaywall(feature?: PremiumFeature): void {
  router.push({ pathname: "/paywall", params: feature ? { feature } : {} });
}

export function usePremium(): Premium {
  const { clock } = useServices();
  const now = useNow(MILLIS_PER_MINUTE);
  const isPremium = useEntitlementStore((state) =>
    hasPremium(Math.max(now, clock.getTime()), state)
  );
  return {
    isPremium,
    requirePremium: (feature, action) =>
      hasPremium(clock.getTime()) ? action() : openPaywall(feature),
  };
}
