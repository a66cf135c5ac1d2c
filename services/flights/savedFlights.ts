/** Each saved flight has its own directory. The index repeats their summaries and can be rebuilt. */
import pLimit from "p-limit";
import type { Flight } from "@/domain/recording/flight";
import { type FlightSummary, summarizeFlight } from "@/domain/recording/flightSummary";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import type { FileStore } from "@/services/files";
import { FLIGHTS_DIRECTORY, getFlightDirectory, getFlightPath, INDEX_PATH } from "./paths";
import { writeTrack } from "./trackFile";
import { readVersionedFile, writeVersionedFile } from "./versionedFile";

export interface SavedFlight {
  flight: Flight;
  summary: FlightSummary;
}

const FLIGHT_ID_PATTERN = /^[\w-]+$/;

// Every change reads and rewrites the index, so changes run one at a time.
const runExclusively = pLimit(1);

function ignoreDamagedFile(error: unknown): null {
  if (error instanceof SyntaxError) {
    return null;
  }
  throw error;
}

function sortNewestFirst(summaries: FlightSummary[]): FlightSummary[] {
  return summaries.sort((first, second) => second.startedAt - first.startedAt);
}

async function rebuildIndex(files: FileStore): Promise<FlightSummary[]> {
  const summaries: FlightSummary[] = [];
  for (const { isDirectory, name } of await files.list(FLIGHTS_DIRECTORY)) {
    const saved = isDirectory ? await readSavedFlight(files, name).catch(ignoreDamagedFile) : null;
    if (saved) {
      summaries.push(saved.summary);
    }
  }
  return sortNewestFirst(summaries);
}

async function listOtherSummaries(files: FileStore, flightId: string): Promise<FlightSummary[]> {
  return (await listFlightSummaries(files)).filter(({ id }) => id !== flightId);
}

async function writeSavedFlight(files: FileStore, saved: SavedFlight): Promise<SavedFlight> {
  await writeVersionedFile(files, getFlightPath(saved.flight.id), saved);
  const others = await listOtherSummaries(files, saved.flight.id);
  await writeVersionedFile(files, INDEX_PATH, sortNewestFirst([...others, saved.summary]));
  return saved;
}

/** Returns the saved flights, newest first. Reads no track file. */
export async function listFlightSummaries(files: FileStore): Promise<FlightSummary[]> {
  const index = await readVersionedFile<FlightSummary[]>(files, INDEX_PATH).catch(
    ignoreDamagedFile
  );
  return index ?? rebuildIndex(files);
}

/** Returns null when no flight has `flightId`, which can come from a link. */
export function readSavedFlight(files: FileStore, flightId: string): Promise<SavedFlight | null> {
  return FLIGHT_ID_PATTERN.test(flightId)
    ? readVersionedFile<SavedFlight>(files, getFlightPath(flightId))
    : Promise.resolve(null);
}

/** Adds a flight whose track file already holds `points`. Saving it again replaces the entry. */
export function saveFlight(
  files: FileStore,
  flight: Flight,
  points: readonly TrackPoint[]
): Promise<SavedFlight> {
  return runExclusively(() =>
    writeSavedFlight(files, {
      flight: { ...flight, state: "saved" },
      summary: summarizeFlight(flight, points),
    })
  );
}

/** Adds a flight that was recorded elsewhere. `points` must be in time order. */
export async function importFlight(
  files: FileStore,
  flight: Flight,
  points: readonly TrackPoint[]
): Promise<SavedFlight> {
  await writeTrack(files, flight, points);
  return saveFlight(files, flight, points);
}

export function updateSavedFlight(
  files: FileStore,
  flightId: string,
  changes: Partial<Pick<Flight, "name" | "notes">>
): Promise<SavedFlight> {
  return runExclusively(async () => {
    const saved = await readSavedFlight(files, flightId);
    if (!saved) {
      throw new Error(`No saved flight has flightId "${flightId}".`);
    }
    return writeSavedFlight(files, {
      flight: { ...saved.flight, ...changes },
      summary: { ...saved.summary, ...changes },
    });
  });
}

/** Deletes the flight's index entry, record and track. */
export function deleteFlight(files: FileStore, flightId: string): Promise<void> {
  return runExclusively(async () => {
    if (!FLIGHT_ID_PATTERN.test(flightId)) {
      throw new Error(`flightId "${flightId}" is not a valid id.`);
    }
    const others = await listOtherSummaries(files, flightId);
    // On a full disk the index cannot be rewritten. Without it, the next read rebuilds it.
    await writeVersionedFile(files, INDEX_PATH, others).catch(() => files.delete(INDEX_PATH));
    await files.delete(getFlightDirectory(flightId));
  });
}
