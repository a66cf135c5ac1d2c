import { useMutation, useQuery } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { paywallText } from "@/i18n/paywall";
import type { BillingPlan, Entitlement } from "@/services/billing";
import { savePurchase } from "@/store/useEntitlementStore";
import { showToast } from "@/store/useFeedbackStore";
import { closePaywallAndResume } from "./usePremium";
import { useServices } from "./useServices";

interface Purchase {
  errorMessage: string | null;
  hasPlanError: boolean;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Undefined until the store has answered. */
  plans: BillingPlan[] | undefined;
  purchasePlan: (planId: string) => void;
  reloadPlans: () => void;
  restorePurchase: () => void;
}

/** Drives the Paywall, and closes it when premium becomes active. */
export function usePurchase(): Purchase {
  const { alerts, billing, clock } = useServices();
  const navigation = useNavigation();
  const plans = useQuery({
    gcTime: 0,
    queryFn: billing.getPlans,
    queryKey: ["billingPlans"],
    retry: false,
  });

  function activatePremium(entitlement: Entitlement): void {
    savePurchase(entitlement);
    alerts.playHaptic("success");
    showToast(paywallText.purchased);
    // The unlocked screens and the navigator each render in one block, so they get a task each.
    setTimeout(() => {
      // The store can answer after the user has closed the Paywall.
      if (navigation.isFocused()) {
        closePaywallAndResume();
      }
    });
  }

  const purchase = useMutation({
    mutationFn: (planId: string) => billing.purchase(planId),
    onSuccess: (result) => result.status === "purchased" && activatePremium(result.entitlement),
  });
  const restore = useMutation({
    mutationFn: async () => {
      const entitlement = await billing.restore();
      return entitlement && entitlement.premiumUntil > clock.getTime() ? entitlement : null;
    },
    onSuccess: (entitlement) => entitlement && activatePremium(entitlement),
  });

  function getErrorMessage(): string | null {
    if (purchase.isError) {
      return paywallText.purchaseFailed;
    }
    if (restore.isError) {
      return paywallText.restoreFailed;
    }
    return restore.data === null ? paywallText.nothingToRestore : null;
  }

  return {
    errorMessage: getErrorMessage(),
    hasPlanError: plans.isError,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    plans: plans.data,
    purchasePlan: (planId) => {
      restore.reset();
      purchase.mutate(planId);
    },
    reloadPlans: () => plans.refetch(),
    restorePurchase: () => {
      purchase.reset();
      restore.mutate();
    },
  };
}
