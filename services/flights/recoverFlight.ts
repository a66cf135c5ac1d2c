/** Rebuilds a flight from its track file. The profile, entries and plan were in the lost record. */
import { createImportedFlightTask, detectPhase } from "@/domain/logbook/importedFlight";
import { type ActiveFlight, createFlight, type Flight } from "@/domain/recording/flight";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { getEndpoints } from "@/domain/recording/trackWindow";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import { FLIGHTS_DIRECTORY, getFlightPath } from "./paths";
import { readTrack } from "./trackFile";

export interface StoredTrack {
  flightId: string;
  /** At least one. */
  points: TrackPoint[];
}

export async function readStoredTrack(
  files: FileStore,
  flightId: string
): Promise<StoredTrack | null> {
  const points = await readTrack(files, { altitudeOffsetM: 0, id: flightId, timeOffsetMillis: 0 });
  return points.length > 0 ? { flightId, points } : null;
}

/** Returns the track that ends last among those of no saved flight, or null. */
export async function findUnsavedTrack(files: FileStore): Promise<StoredTrack | null> {
  const tracks: StoredTrack[] = [];
  for (const { isDirectory, name } of await files.list(FLIGHTS_DIRECTORY)) {
    const isUnsaved = isDirectory && (await files.getSizeBytes(getFlightPath(name))) === null;
    const track = isUnsaved && (await readStoredTrack(files, name));
    if (track) {
      tracks.push(track);
    }
  }
  const getEndTime = ({ points }: StoredTrack): number => getEndpoints(points).last.t;
  return tracks.sort((first, second) => getEndTime(second) - getEndTime(first))[0] ?? null;
}

export async function recoverActiveFlight({
  flightId,
  points,
}: StoredTrack): Promise<ActiveFlight> {
  const phase = await runTaskInSlices(detectPhase(points));
  const flight = createFlight({
    id: flightId,
    source: "recovered",
    startedAt: points[0].t,
    takeoffAt: phase.kind === "beforeTakeoff" ? null : phase.takeoffAt,
  });
  return { flight, phase };
}

export async function recoverFinishedFlight({ flightId, points }: StoredTrack): Promise<Flight> {
  const source = { landingAt: null, name: "", notes: "", points, takeoffAt: null };
  const flight = await runTaskInSlices(createImportedFlightTask(flightId, source));
  return { ...flight, source: "recovered", state: "saved" };
}
