import type { Flight } from "@/domain/recording/flight";
import type { FileStore } from "@/services/files";
import { deleteFlight, updateSavedFlight } from "@/services/flights/savedFlights";
import type { Services } from "@/services/services";
import { deleteSharedCopy } from "./account/sharedCopies";
import { queryClient } from "./queryClient";

export const LOGBOOK_QUERY_KEY = "logbook";

export function refetchLogbook(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LOGBOOK_QUERY_KEY] });
}

export async function editLogbookFlight(
  files: FileStore,
  flightId: string,
  { name, notes }: Pick<Flight, "name" | "notes">
): Promise<void> {
  await updateSavedFlight(files, flightId, { name: name.trim(), notes: notes.trim() });
  await refetchLogbook();
}

/** Deletes the flight from the phone and queues its removal from its groups. */
export async function deleteLogbookFlight(services: Services, flightId: string): Promise<void> {
  await deleteFlight(services.files, flightId);
  deleteSharedCopy(services, flightId);
}
