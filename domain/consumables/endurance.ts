import type { Flight } from "@/domain/recording/flight";
import { type EpochMillis, MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getSupplies, getTotalRemaining } from "./supplies";
import { getUsedKg } from "./supplyUsage";

export interface Endurance {
  /** When the fuel or the ballast runs out. */
  endsAt: EpochMillis;
  /** The last landing time that keeps the profile's reserve. It can be in the past. */
  latestLandingAt: EpochMillis;
}

type FlightUsage = Pick<Flight, "events" | "profile" | "startedAt" | "takeoffAt">;

/** Ballast has no hourly rate in the profile, and a shorter average says nothing about one. */
const MIN_BALLAST_AVERAGE_MILLIS = MILLIS_PER_HOUR;

function getEndTime(flight: FlightUsage, now: EpochMillis): EpochMillis | null {
  const { events, profile, takeoffAt } = flight;
  if (!profile) {
    return null;
  }
  const supplies = getSupplies(profile, events);
  if (profile.type === "hotAir") {
    const burningSince = takeoffAt === null ? now : Math.max(takeoffAt, events.at(-1)?.t ?? 0);
    const hours = getTotalRemaining(supplies, "fuel") / profile.burnKgPerHour;
    return burningSince + hours * MILLIS_PER_HOUR;
  }
  const airborneMillis = now - (takeoffAt ?? now);
  const usedKg = getUsedKg(flight);
  if (airborneMillis < MIN_BALLAST_AVERAGE_MILLIS || !usedKg) {
    return null;
  }
  return now + (getTotalRemaining(supplies, "ballast") / usedKg) * airborneMillis;
}

/**
 * Fuel lasts its remainder divided by the burn rate, counted from the last entry or the take-off.
 * Ballast lasts its remainder divided by this flight's average use. Returns null when unknown.
 */
export function getEndurance(flight: FlightUsage, now: EpochMillis): Endurance | null {
  const endsAt = getEndTime(flight, now);
  if (endsAt === null || !flight.profile) {
    return null;
  }
  return { endsAt, latestLandingAt: endsAt - flight.profile.reserveMin * MILLIS_PER_MINUTE };
}

export function isReserveReached(flight: FlightUsage, now: EpochMillis): boolean {
  const endurance = getEndurance(flight, now);
  return flight.takeoffAt !== null && endurance !== null && now >= endurance.latestLandingAt;
}
