import type { ActiveFlight } from "@/domain/recording/flight";
import type { FileStore } from "@/services/files";
import { ACTIVE_FLIGHT_BACKUP_PATH, ACTIVE_FLIGHT_PATH } from "./paths";
import { findUnsavedTrack, recoverActiveFlight } from "./recoverFlight";
import { ignoreDamagedFile, readVersionedFile, writeVersionedFile } from "./versionedFile";

async function restoreActiveFlight(files: FileStore): Promise<ActiveFlight | null> {
  const backup = await readVersionedFile<ActiveFlight>(files, ACTIVE_FLIGHT_BACKUP_PATH).catch(
    ignoreDamagedFile
  );
  if (backup) {
    return backup;
  }
  const track = await findUnsavedTrack(files);
  return track && recoverActiveFlight(track);
}

/** A damaged file is replaced by its backup, or else by what the track alone can tell. */
export async function readActiveFlight(files: FileStore): Promise<ActiveFlight | null> {
  try {
    return await readVersionedFile<ActiveFlight>(files, ACTIVE_FLIGHT_PATH);
  } catch (error) {
    if (!(error instanceof SyntaxError)) {
      throw error;
    }
    const active = await restoreActiveFlight(files);
    // After a failed repair the next read restores the flight again.
    await Promise.allSettled([
      active ? writeActiveFlight(files, active) : deleteActiveFlight(files),
    ]);
    return active;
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
