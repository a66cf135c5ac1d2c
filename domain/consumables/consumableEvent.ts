import type { EpochMillis } from "@/domain/time/epoch";

export type ConsumableKind = "fuel" | "ballast" | "gas";

/** One logged use. Amounts are in kg for fuel and ballast, and in m³ for gas. */
export interface ConsumableEvent {
  amount: number;
  kind: ConsumableKind;
  /** What the tank, the ballast or the gas holds after this event. */
  remaining: number;
  t: EpochMillis;
  /** Null for ballast and gas. */
  tankId: string | null;
}
