import type { ConsumableEvent } from "@/domain/consumables/consumableEvent";
import {
  createSupplyEvent,
  findNewlyCritical,
  getSupplies,
  type SupplyEntry,
  type SupplyEntryResult,
} from "@/domain/consumables/supplies";
import { getSupplyUnit } from "@/domain/consumables/supplyUnits";
import { describeCriticalSupply } from "@/i18n/supplies";
import type { Services } from "@/services/services";
import { getFormatter } from "@/store/usePreferencesStore";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import { checkReserve, raiseAlert, scheduleReserveAlert } from "./flightAlerts";
import { getFlightTime } from "./flightClock";
import { type RecordingSession, updateSession } from "./session";

async function replaceEvents(
  services: Services,
  session: RecordingSession,
  events: ConsumableEvent[]
) {
  await session.recorder.updateFlight({ events });
  await checkReserve(services, session);
  await scheduleReserveAlert(services, session);
}

/** Resolves to null when the flight has no supply with `supplyId`. */
export function logSupplyEntry(
  services: Services,
  supplyId: string,
  entry: SupplyEntry
): Promise<SupplyEntryResult | null> {
  return updateSession(services, async (session) => {
    const { events, profile } = session.recorder.flight;
    const before = profile ? getSupplies(profile, events) : [];
    const supply = before.find(({ id }) => id === supplyId);
    const result = supply
      ? createSupplyEvent(supply, entry, getFlightTime(services, session))
      : null;
    if (!(profile && result?.status === "accepted")) {
      return result;
    }
    await replaceEvents(services, session, [...events, result.event]);
    const after = getSupplies(profile, session.recorder.flight.events);
    const [critical] = findNewlyCritical(before, after);
    if (critical && session.recorder.flight.state === "recording") {
      const { fuelUnit } = useSupplyEntryStore.getState();
      const unit = getSupplyUnit(critical, getFormatter().units, fuelUnit);
      await raiseAlert(services, "supply", describeCriticalSupply(critical, after, unit));
    }
    return result;
  });
}

/** Removes `event` if it is still the last one: later events hold remainders that depend on it. */
export async function undoSupplyEvent(services: Services, event: ConsumableEvent): Promise<void> {
  await updateSession(services, async (session) => {
    const { events } = session.recorder.flight;
    if (events.at(-1) === event) {
      await replaceEvents(services, session, events.slice(0, -1));
    }
  });
}
