import { createReplayTask, type Replay } from "@/domain/logbook/replay";
import { getRecordedTimes } from "@/domain/recording/flight";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import type { SavedFlight } from "./savedFlights";
import { readTrack } from "./trackFile";

/** Resolves to null for a flight with fewer than two fixes. */
export async function readReplay(
  files: FileStore,
  { flight }: SavedFlight
): Promise<Replay | null> {
  const track = await readTrack(files, flight);
  const { landedAt, takeoffAt } = getRecordedTimes(flight, track);
  return runTaskInSlices(createReplayTask(track, takeoffAt, landedAt));
}
