/** Each saved flight has its own directory. The index repeats their summaries and can be rebuilt. */
import pLimit from "p-limit";
import { type Flight, getRecordedTimes } from "@/domain/recording/flight";
import {
  createSummaryTask,
  type FlightSummary,
  summarizeTimes,
} from "@/domain/recording/flightSummary";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import { FLIGHTS_DIRECTORY, getFlightDirectory, getFlightPath, INDEX_PATH } from "./paths";
import {
  findUnsavedTrack,
  readStoredTrack,
  recoverFinishedFlight,
  type StoredTrack,
} from "./recoverFlight";
import { writeTrack } from "./trackFile";
import { ignoreDamagedFile, readVersionedFile, writeVersionedFile } from "./versionedFile";

export interface SavedFlight {
  flight: Flight;
  summary: FlightSummary;
}

export type FlightEdits = Pick<Flight, "correctedTimes" | "name" | "notes">;

const FLIGHT_ID_PATTERN = /^[\w-]+$/;

// Every change reads and rewrites the index, so changes run one at a time.
const runExclusively = pLimit(1);

function readIndex(files: FileStore): Promise<FlightSummary[] | null> {
  return readVersionedFile<FlightSummary[]>(files, INDEX_PATH).catch(ignoreDamagedFile);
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
  return (await readIndex(files)) ?? rebuildIndex(files);
}

/** The index still has the name, the notes, the times and the figures, unless it is damaged too. */
async function recoverSavedFlight(files: FileStore, track: StoredTrack): Promise<SavedFlight> {
  const flight = await recoverFinishedFlight(track);
  const summary =
    (await readIndex(files))?.find(({ id }) => id === flight.id) ??
    (await runTaskInSlices(createSummaryTask(flight, track.points)));
  const { durationMillis, name, notes, startedAt } = summary;
  const times = { landedAt: startedAt + durationMillis, takeoffAt: startedAt };
  const { landedAt, takeoffAt } = getRecordedTimes(flight);
  const isCorrected = times.landedAt !== landedAt || times.takeoffAt !== takeoffAt;
  return {
    flight: { ...flight, correctedTimes: isCorrected ? times : null, name, notes },
    summary,
  };
}

/**
 * Returns null when no flight has `flightId`, which can come from a link.
 * A flight with a damaged record is rebuilt from its track; without one, the call rejects.
 */
export async function readSavedFlight(
  files: FileStore,
  flightId: string
): Promise<SavedFlight | null> {
  if (!FLIGHT_ID_PATTERN.test(flightId)) {
    return null;
  }
  try {
    return await readVersionedFile<SavedFlight>(files, getFlightPath(flightId));
  } catch (error) {
    const track = error instanceof SyntaxError && (await readStoredTrack(files, flightId));
    if (!track) {
      throw error;
    }
    return recoverSavedFlight(files, track);
  }
}

/** Adds a flight whose track file already holds `points`. Saving it again replaces the entry. */
export async function saveFlight(
  files: FileStore,
  flight: Flight,
  points: readonly TrackPoint[]
): Promise<SavedFlight> {
  const summary = await runTaskInSlices(createSummaryTask(flight, points));
  return runExclusively(() =>
    writeSavedFlight(files, { flight: { ...flight, state: "saved" }, summary })
  );
}

/** Adds the track of a recording whose record cannot be read. */
export async function saveUnsavedTrack(files: FileStore): Promise<void> {
  const track = await findUnsavedTrack(files);
  if (track) {
    await saveFlight(files, await recoverFinishedFlight(track), track.points);
  }
}

/** Adds a flight that was recorded elsewhere. `points` must be in time order. */
export async function importFlight(
  files: FileStore,
  flight: Flight,
  points: readonly TrackPoint[]
): Promise<SavedFlight> {
  await writeTrack(files, flight, points);
  try {
    return await saveFlight(files, flight, points);
  } catch (error) {
    // Files that the index does not list would take space, and could not be deleted.
    await files.delete(getFlightDirectory(flight.id));
    throw error;
  }
}

export function updateSavedFlight(
  files: FileStore,
  flightId: string,
  changes: Partial<FlightEdits>
): Promise<SavedFlight> {
  return runExclusively(async () => {
    const saved = await readSavedFlight(files, flightId);
    if (!saved) {
      throw new Error(`No saved flight has flightId "${flightId}".`);
    }
    const flight = { ...saved.flight, ...changes };
    const times = summarizeTimes(flight.correctedTimes ?? getRecordedTimes(flight));
    return writeSavedFlight(files, {
      flight,
      summary: { ...saved.summary, ...times, name: flight.name, notes: flight.notes },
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
