import type { Flight } from "@/domain/recording/flight";
import type { ConsumableEvent } from "./consumableEvent";

type FlightEvents = Pick<Flight, "events" | "startedAt" | "takeoffAt">;

/** An event up to the take-off sets the load at launch, as with tanks that were not refilled. */
export function isLaunchEvent({ t }: ConsumableEvent, flight: FlightEvents): boolean {
  return t <= (flight.takeoffAt ?? flight.startedAt);
}

/** Returns the fuel or ballast used since the take-off, or null when none was logged. */
export function getUsedKg(flight: FlightEvents): number | null {
  const uses = flight.events.filter(
    (event) => event.kind !== "gas" && !isLaunchEvent(event, flight)
  );
  return uses.length > 0 ? uses.reduce((sum, { amount }) => sum + amount, 0) : null;
}
