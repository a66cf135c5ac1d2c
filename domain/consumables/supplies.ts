import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { EpochMillis } from "@/domain/time/epoch";
import type { ConsumableEvent, ConsumableKind } from "./consumableEvent";

export type SupplyLevel = "normal" | "low" | "critical";

/** One tank, the ballast or the gas. Amounts are in kg, and in m³ for gas. */
export interface Supply {
  capacity: number;
  /** The tank's id, or the kind for ballast and gas. */
  id: string;
  kind: ConsumableKind;
  level: SupplyLevel;
  remaining: number;
}

/** An amount that was used, or a gauge reading of what is left. */
export interface SupplyEntry {
  mode: "used" | "remaining";
  value: number;
}

export type SupplyEntryResult =
  | { status: "accepted"; event: ConsumableEvent }
  | { status: "rejected"; reason: "invalid" | "aboveRemaining" };

const LOW_FRACTION = 0.2;
const CRITICAL_FRACTION = 0.1;
/** About ten minutes of flight, whatever the size of the tanks. */
const CRITICAL_TOTAL_FUEL_KG = 5;
/** Absorbs floating-point error in sums and unit conversions. */
const TOLERANCE = 1e-6;

function getSupplyLevel(remaining: number, capacity: number): SupplyLevel {
  if (remaining <= capacity * CRITICAL_FRACTION + TOLERANCE) {
    return "critical";
  }
  return remaining <= capacity * LOW_FRACTION + TOLERANCE ? "low" : "normal";
}

export function getTotalRemaining(supplies: readonly Supply[], kind: ConsumableKind): number {
  return supplies.reduce((sum, supply) => (supply.kind === kind ? sum + supply.remaining : sum), 0);
}

export function getSupplyId(event: ConsumableEvent): string {
  return event.tankId ?? event.kind;
}

function createSupply(
  id: string,
  kind: ConsumableKind,
  capacity: number,
  events: readonly ConsumableEvent[]
): Supply {
  const used = events
    .filter((event) => getSupplyId(event) === id)
    .reduce((sum, event) => sum + event.amount, 0);
  const remaining = Math.max(0, capacity - used);
  return { capacity, id, kind, level: getSupplyLevel(remaining, capacity), remaining };
}

/** Returns each tank in the profile's order, or the ballast and then the gas. */
export function getSupplies(profile: BalloonProfile, events: readonly ConsumableEvent[]): Supply[] {
  if (profile.type === "gas") {
    return [
      createSupply("ballast", "ballast", profile.ballastKg, events),
      createSupply("gas", "gas", profile.gasM3, events),
    ];
  }
  const tanks = profile.tanks.map((tank) => createSupply(tank.id, "fuel", tank.capacityKg, events));
  return getTotalRemaining(tanks, "fuel") <= CRITICAL_TOTAL_FUEL_KG + TOLERANCE
    ? tanks.map((tank) => ({ ...tank, level: "critical" }))
    : tanks;
}

export function createSupplyEvent(
  supply: Supply,
  { mode, value }: SupplyEntry,
  t: EpochMillis
): SupplyEntryResult {
  if (!Number.isFinite(value) || value < 0 || (mode === "used" && value === 0)) {
    return { status: "rejected", reason: "invalid" };
  }
  if (value > supply.remaining + TOLERANCE) {
    return { status: "rejected", reason: "aboveRemaining" };
  }
  const boundedValue = Math.min(value, supply.remaining);
  const amount = mode === "used" ? boundedValue : supply.remaining - boundedValue;
  return {
    status: "accepted",
    event: {
      amount,
      kind: supply.kind,
      remaining: supply.remaining - amount,
      t,
      tankId: supply.kind === "fuel" ? supply.id : null,
    },
  };
}

/** Returns the supplies that turned critical between `before` and `after`. */
export function findNewlyCritical(before: readonly Supply[], after: readonly Supply[]): Supply[] {
  const wasFuelAboveMinimum =
    getTotalRemaining(before, "fuel") > CRITICAL_TOTAL_FUEL_KG + TOLERANCE;
  const hasCrossedMinimum =
    wasFuelAboveMinimum && getTotalRemaining(after, "fuel") <= CRITICAL_TOTAL_FUEL_KG + TOLERANCE;
  return after.filter(
    (supply, index) =>
      supply.level === "critical" && (hasCrossedMinimum || before[index].level !== "critical")
  );
}

/** Returns the events that bring full tanks or full ballast down to `launchKg`, shared evenly. */
export function createLaunchEvents(
  profile: BalloonProfile,
  launchKg: number,
  t: EpochMillis
): ConsumableEvent[] {
  const supplies = getSupplies(profile, []).filter(({ kind }) => kind !== "gas");
  const fraction = launchKg / supplies.reduce((sum, { capacity }) => sum + capacity, 0);
  return supplies.flatMap((supply) => {
    const result = createSupplyEvent(
      supply,
      { mode: "used", value: supply.capacity * (1 - fraction) },
      t
    );
    return result.status === "accepted" ? [result.event] : [];
  });
}

/** Returns the supply that the next entry is most likely for. `supplies` must be non-empty. */
export function findSupplyInUse(
  supplies: readonly Supply[],
  events: readonly ConsumableEvent[]
): Supply {
  const usable = supplies.filter(({ kind, level }) => kind !== "gas" && level !== "critical");
  return (
    usable.find(({ id }) => id === events.at(-1)?.tankId) ??
    usable[0] ??
    supplies.find(({ remaining }) => remaining > 0) ??
    supplies[0]
  );
}
