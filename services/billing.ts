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
