import { router } from "expo-router";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { PremiumFeature } from "@/i18n/paywall";
import { hasPremium, useEntitlementStore } from "@/store/useEntitlementStore";
import { goBack } from "./navigation";
import { useNow } from "./useNow";
import { useServices } from "./useServices";

interface Premium {
  isPremium: boolean;
  /** Runs `action` for a subscriber. Anyone else gets the Paywall on `feature` first. */
  requirePremium: (feature: PremiumFeature, action: () => void) => void;
}

/** The action that the open Paywall interrupted. */
let lockedAction: (() => void) | undefined;

export function openPaywall(feature?: PremiumFeature, onUnlock?: () => void): void {
  lockedAction = onUnlock;
  router.push({ pathname: "/paywall", params: feature ? { feature } : {} });
}

export function clearLockedAction(): void {
  lockedAction = undefined;
}

/** Closes the Paywall once Premium is active, and resumes the action that opened it. */
export function closePaywallAndResume(): void {
  goBack();
  lockedAction?.();
  clearLockedAction();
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
      hasPremium(clock.getTime()) ? action() : openPaywall(feature, action),
  };
}
