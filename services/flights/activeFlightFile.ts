import type { Flight } from "@/domain/recording/flight";
import type { FileStore } from "@/services/files";
import { ACTIVE_FLIGHT_PATH } from "./paths";
import { readVersionedFile, writeVersionedFile } from "./versionedFile";

/** Returns the flight that was started and is neither saved nor discarded. */
export function readActiveFlight(files: FileStore): Promise<Flight | null> {
  return readVersionedFile<Flight>(files, ACTIVE_FLIGHT_PATH);
}

export function writeActiveFlight(files: FileStore, flight: Flight): Promise<void> {
  return writeVersionedFile(files, ACTIVE_FLIGHT_PATH, flight);
}

export function deleteActiveFlight(files: FileStore): Promise<void> {
  return files.delete(ACTIVE_FLIGHT_PATH);
}
