import type { Billing } from "@/services/billing";

/** The billing of a build without a store adapter: it sells nothing, and the Paywall says so. */
export const unavailableBilling: Billing = {
  entitlement: () => Promise.resolve(null),
  getPlans: () => Promise.resolve([]),
  purchase: (planId) =>
    Promise.reject(
      new Error(`Cannot purchase planId "${planId}": this build has no store adapter.`)
    ),
  restore: () => Promise.resolve(null),
};
