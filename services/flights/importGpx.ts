import { checkGpxFileSize } from "@/domain/gpx/gpxFileError";
import { createGpxParseTask, type GpxPointCounts } from "@/domain/gpx/parseGpx";
import { createImportedFlightTask, isTrackCopy } from "@/domain/logbook/importedFlight";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { getEndpoints } from "@/domain/recording/trackWindow";
import type { PickedFile } from "@/services/exchange";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import type { Services } from "@/services/services";
import { importFlight, listFlightSummaries, readSavedFlight } from "./savedFlights";
import { readTrack } from "./trackFile";

/** The share of the progress that parsing takes. Storing the flights takes the rest. */
const PARSE_FRACTION = 0.75;

export interface GpxImportReport {
  added: FlightSummary[];
  /** The logbook's own entries for the flights that it already had. */
  duplicates: FlightSummary[];
  pointCounts: GpxPointCounts;
}

interface ImportOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

async function findDuplicate(
  files: FileStore,
  summaries: readonly FlightSummary[],
  points: readonly TrackPoint[]
): Promise<FlightSummary | null> {
  const { first, last } = getEndpoints(points);
  const simultaneous = summaries.filter(
    ({ recordedTimes: { landedAt, takeoffAt } }) => takeoffAt <= last.t && landedAt >= first.t
  );
  for (const summary of simultaneous) {
    const saved = await readSavedFlight(files, summary.id);
    if (saved && isTrackCopy(points, await readTrack(files, saved.flight))) {
      return summary;
    }
  }
  return null;
}

/**
 * Adds the flights of a GPX file to the logbook. A refused file throws a `GpxFileError` and adds
 * nothing. Resolves to null once `signal` is aborted; flights that were already stored remain.
 */
export async function importGpxFile(
  { createId, files }: Pick<Services, "createId" | "files">,
  file: Pick<PickedFile, "readBytes" | "sizeBytes">,
  { onProgress, signal }: ImportOptions = {}
): Promise<GpxImportReport | null> {
  checkGpxFileSize(file.sizeBytes);
  const parsed = await runTaskInSlices(
    createGpxParseTask(await file.readBytes(), (fraction) =>
      onProgress?.(PARSE_FRACTION * fraction)
    ),
    signal
  );
  if (!parsed) {
    return null;
  }
  const summaries = await listFlightSummaries(files);
  const report: GpxImportReport = { added: [], duplicates: [], pointCounts: parsed.pointCounts };
  for (const [index, source] of parsed.flights.entries()) {
    const duplicate = await findDuplicate(files, [...summaries, ...report.added], source.points);
    if (duplicate) {
      report.duplicates.push(duplicate);
    } else {
      const flight = await runTaskInSlices(createImportedFlightTask(createId(), source), signal);
      if (!flight) {
        return null;
      }
      report.added.push((await importFlight(files, flight, source.points)).summary);
    }
    onProgress?.(PARSE_FRACTION + ((1 - PARSE_FRACTION) * (index + 1)) / parsed.flights.length);
  }
  return report;
}
