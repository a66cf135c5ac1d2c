import {
  deleteFlight,
  type FlightEdits,
  readSavedFlight,
  updateSavedFlight,
} from "@/services/flights/savedFlights";
import type { Services } from "@/services/services";
import { deleteSharedCopy, renameSharedCopy } from "./account/sharedCopies";
import { queryClient } from "./queryClient";

export const LOGBOOK_QUERY_KEY = "logbook";

export function refetchLogbook(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LOGBOOK_QUERY_KEY] });
}

export async function editLogbookFlight(
  services: Services,
  flightId: string,
  { correctedTimes, name, notes }: FlightEdits
): Promise<void> {
  const previous = await readSavedFlight(services.files, flightId);
  const changes = { correctedTimes, name: name.trim(), notes: notes.trim() };
  await updateSavedFlight(services.files, flightId, changes);
  if (changes.name !== previous?.flight.name) {
    renameSharedCopy(services, flightId);
  }
  await refetchLogbook();
}

/** Deletes the flight from the phone and queues its removal from its groups. */
export async function deleteLogbookFlight(services: Services, flightId: string): Promise<void> {
  await deleteFlight(services.files, flightId);
  deleteSharedCopy(services, flightId);
}
