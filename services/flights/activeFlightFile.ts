import type { Flight } from "@/domain/recording/flight";
import type { FlightPhase } from "@/domain/recording/flightPhase";
import type { FileStore } from "@/services/files";
import { ACTIVE_FLIGHT_PATH } from "./paths";
import { readVersionedFile, writeVersionedFile } from "./versionedFile";

/** A flight that was started and is neither saved nor discarded. */
export interface ActiveFlight {
  flight: Flight;
  phase: FlightPhase;
}

export function readActiveFlight(files: FileStore): Promise<ActiveFlight | null> {
  return readVersionedFile<ActiveFlight>(files, ACTIVE_FLIGHT_PATH);
}

export function writeActiveFlight(files: FileStore, active: ActiveFlight): Promise<void> {
  return writeVersionedFile(files, ACTIVE_FLIGHT_PATH, active);
}

export function deleteActiveFlight(files: FileStore): Promise<void> {
  return files.delete(ACTIVE_FLIGHT_PATH);
}
