import { getTotalRemaining, type Supply } from "@/domain/consumables/supplies";
import {
  convertFromSupplyAmount,
  roundSupplyValue,
  type SupplyCapacity,
  type SupplyUnit,
} from "@/domain/consumables/supplyUnits";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { formatAge, formatNumber, type Quantity } from "./formatter";

export const supplyText = {
  cardTitles: { hotAir: "Fuel", gas: "Ballast and gas" },
  logActions: { hotAir: "Log fuel", gas: "Log ballast" },
  names: { ballast: "Ballast", gas: "Gas" },
  tank: (tankNumber: number): string => `Tank ${tankNumber}`,
  levels: { normal: null, low: "Low", critical: "Critical" },
  gaugeLabel: (name: string, amount: string): string => `${name}, ${amount} left`,
  left: "left",
  empty: "Empty",
  landBy: (time: string, countdown: string, reserveMin: number): string =>
    `Land by ${time} (in ${countdown}) for ${reserveMin} min reserve`,
  averageUse: (time: string): string => `Land by ${time} at your average use`,
  longEndurance: (days: number): string =>
    `Over ${days} days at your use so far. Nights take more.`,
  belowReserve: (reserveMin: number): string => `Less than your ${reserveMin} min reserve`,
  enduranceUnknown: "Endurance shows after an hour of ballast use",
  reserveNote: (reserveMin: number): string => `Includes your ${reserveMin} min reserve`,
  inReserve: {
    hotAir: "In your reserve, at your burn rate. Read the gauges.",
    gas: "In your reserve, at your average use",
  },
  finalReading: (usedAmount: string | null): string =>
    usedAmount ? `${usedAmount} used so far. Add what’s left.` : "Add what’s left, for the logbook",
  entry: {
    titles: { fuel: "Log fuel", ballast: "Log ballast", gas: "Log gas" },
    supply: "Log for",
    mode: "Kind of entry",
    modes: { used: "Amount used", remaining: "Amount left" },
    unit: "Unit",
    units: { kg: "kg", lb: "lb", L: "litres", gal: "gal", "%": "%" },
    remainder: (name: string, amount: string): string => `${name}: ${amount} left`,
    presetLabels: {
      used: (amount: string): string => `Log ${amount} used`,
      remaining: (amount: string): string => `Log ${amount} left`,
    },
    other: "Other amount",
    otherHint: "Other",
    submit: "Log",
    submitLabel: "Log this amount",
    undoLast: "Undo last entry",
    aboveRemaining: (name: string, amount: string): string => `${name} has only ${amount} left`,
    invalid: "Enter an amount above zero",
    logged: (name: string, used: string, left: string): string =>
      `${name}: ${used} used, ${left} left`,
    lastEntry: (ageMillis: number): string =>
      `Last entry, ${ageMillis < MILLIS_PER_MINUTE ? "just now" : `${formatAge(ageMillis)} ago`}`,
  },
};

/** `supplies` is the whole list that `supply` is from, which gives a tank its number. */
export function getSupplyName(supply: Supply, supplies: readonly Supply[]): string {
  return supply.kind === "fuel"
    ? supplyText.tank(supplies.findIndex(({ id }) => id === supply.id) + 1)
    : supplyText.names[supply.kind];
}

export function formatSupplyAmount(
  amount: number,
  unit: SupplyUnit,
  supply: SupplyCapacity
): Quantity {
  const rounded = roundSupplyValue(convertFromSupplyAmount(amount, unit, supply));
  const value = formatNumber(rounded, Number.isInteger(rounded) ? 0 : 1);
  return { text: unit === "%" ? `${value}%` : `${value} ${unit}`, unit, value };
}

export function describeCriticalSupply(
  supply: Supply,
  supplies: readonly Supply[],
  unit: SupplyUnit
): { body: string; title: string } {
  const name = getSupplyName(supply, supplies);
  const sameKind = supplies.filter(({ kind }) => kind === supply.kind);
  const total = getTotalRemaining(supplies, supply.kind);
  const capacity = sameKind.reduce((sum, other) => sum + other.capacity, 0);
  const left = formatSupplyAmount(total, unit, { ...supply, capacity }).text;
  if (sameKind.some(({ level }) => level !== "critical")) {
    const title = `${name} is ${supply.remaining > 0 ? "nearly empty" : "empty"}`;
    return { title, body: `Switch tanks. ${left} left in all.` };
  }
  return {
    title: `${supply.kind === "fuel" ? "Fuel" : name} is critically low`,
    body: `${left} left. Land as soon as you can.`,
  };
}
