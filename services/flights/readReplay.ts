import { createReplayTask, type Replay } from "@/domain/logbook/replay";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import type { SavedFlight } from "./savedFlights";
import { readTrack } from "./trackFile";

/** Resolves to null for a flight with fewer than two fixes. */
export async function readReplay(
  files: FileStore,
  { flight, summary }: SavedFlight
): Promise<Replay | null> {
  const { durationMillis, startedAt } = summary;
  const track = await readTrack(files, flight);
  return runTaskInSlices(createReplayTask(track, startedAt, startedAt + durationMillis));
}
