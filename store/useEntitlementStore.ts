import type { EpochMillis } from "@/domain/time/epoch";
import type { Billing, Entitlement } from "@/services/billing";
import { createPersistedStore } from "./persistence";

export interface EntitlementState {
  /** What the server grants to the signed-in account. */
  accountPremiumUntil: EpochMillis | null;
  /** What was bought on this phone. */
  purchase: Entitlement | null;
}

export const useEntitlementStore = createPersistedStore<EntitlementState>(
  { name: "entitlement", version: 1 },
  () => ({
    accountPremiumUntil: null,
    purchase: null,
  })
);

/** Returns the end of the latest subscription, current or lapsed, or null when there never was one. */
export function getPremiumUntil(state: EntitlementState): EpochMillis | null {
  return Math.max(state.purchase?.premiumUntil ?? 0, state.accountPremiumUntil ?? 0) || null;
}

/** The one entitlement check behind every premium action. */
export function hasPremium(
  now: EpochMillis,
  state: EntitlementState = useEntitlementStore.getState()
): boolean {
  return (getPremiumUntil(state) ?? 0) > now;
}

export function savePurchase(purchase: Entitlement | null): void {
  useEntitlementStore.setState({ purchase });
}

export async function refreshPurchase(billing: Billing): Promise<void> {
  try {
    savePurchase(await billing.entitlement());
  } catch {
    // The store cannot be reached, so the saved purchase stays in force.
  }
}
