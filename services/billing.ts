import type { EpochMillis } from "@/domain/time/epoch";

export interface BillingPlan {
  currencyCode: string;
  id: string;
  period: "month" | "year";
  price: number;
}

export interface Entitlement {
  premiumUntil: EpochMillis;
  /** The store's proof of purchase, which the server verifies. */
  receipt: string;
}

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "cancelled" };

/** The app store's billing. Every method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** Returns the latest subscription, current or lapsed, or null when there is none. */
  entitlement: () => Promise<Entitlement | null>;
  getPlans: () => Promise<BillingPlan[]>;
  purchase: (planId: string) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement | null>;
}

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
