import { getSimulatedTime, updateSimulator, useSimulatorStore } from "@/dev/simulator";
import { type EpochMillis, MILLIS_PER_DAY } from "@/domain/time/epoch";
import type { Billing, BillingPlan, Entitlement } from "@/services/billing";

const PLANS: BillingPlan[] = [
  { currencyCode: "EUR", id: "yearly", period: "year", price: 79.99 },
  { currencyCode: "EUR", id: "monthly", period: "month", price: 9.99 },
];

/** Records a subscription in the simulated store. The development server accepts its receipt. */
export function setSubscriptionEnd(premiumUntil: EpochMillis): Entitlement {
  const purchaseId =
    useSimulatorStore.getState().subscription?.receipt.split(":")[2] ?? crypto.randomUUID();
  const subscription = { premiumUntil, receipt: `dev:${premiumUntil}:${purchaseId}` };
  updateSimulator({ subscription });
  return subscription;
}

function callStore<Result>(getResult: () => Result): Promise<Result> {
  return useSimulatorStore.getState().isOffline
    ? Promise.reject(new Error("The simulated store is offline."))
    : Promise.resolve().then(getResult);
}

const getSubscription = (): Promise<Entitlement | null> =>
  callStore(() => useSimulatorStore.getState().subscription);

export const fakeBilling: Billing = {
  entitlement: getSubscription,
  getPlans: () => callStore(() => PLANS),
  purchase: (planId) =>
    callStore(() => {
      const { billingOutcome } = useSimulatorStore.getState();
      if (billingOutcome === "failure") {
        throw new Error(`The simulated store declined planId "${planId}".`);
      }
      if (billingOutcome === "cancel") {
        return { status: "cancelled" };
      }
      const dayCount = planId === "yearly" ? 365 : 30;
      return {
        entitlement: setSubscriptionEnd(getSimulatedTime() + dayCount * MILLIS_PER_DAY),
        status: "purchased",
      };
    }),
  restore: getSubscription,
};
