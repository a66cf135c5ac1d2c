import type { Flight } from "@/domain/recording/flight";
import type { FlightPhase } from "@/domain/recording/flightPhase";
import type { FileStore } from "@/services/files";
import { ACTIVE_FLIGHT_BACKUP_PATH, ACTIVE_FLIGHT_PATH } from "./paths";
import { readVersionedFile, writeVersionedFile } from "./versionedFile";

/** A flight that was started and is neither saved nor discarded. */
export interface ActiveFlight {
  flight: Flight;
  phase: FlightPhase;
}

/** Reads the backup when the file is damaged, and rejects when that is missing or damaged too. */
export async function readActiveFlight(files: FileStore): Promise<ActiveFlight | null> {
  try {
    return await readVersionedFile<ActiveFlight>(files, ACTIVE_FLIGHT_PATH);
  } catch (error) {
    const backup =
      error instanceof SyntaxError &&
      (await readVersionedFile<ActiveFlight>(files, ACTIVE_FLIGHT_BACKUP_PATH));
    if (backup) {
      return backup;
    }
    throw error;
  }
}

export async function writeActiveFlight(files: FileStore, active: ActiveFlight): Promise<void> {
  await writeVersionedFile(files, ACTIVE_FLIGHT_PATH, active);
  // The flight is stored whether or not its backup can be.
  await Promise.allSettled([writeVersionedFile(files, ACTIVE_FLIGHT_BACKUP_PATH, active)]);
}

export async function deleteActiveFlight(files: FileStore): Promise<void> {
  await files.delete(ACTIVE_FLIGHT_BACKUP_PATH);
  await files.delete(ACTIVE_FLIGHT_PATH);
}
