import { createGpxWriteTask } from "@/domain/gpx/writeGpx";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import type { DisplayUnits } from "@/domain/units/units";
import { getGpxFileName, logbookText } from "@/i18n/logbook";
import type { SavedFlight } from "@/services/flights/savedFlights";
import { readTrack } from "@/services/flights/trackFile";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import type { Services } from "@/services/services";
import { createLogbookCsvTask } from "./logbookCsv";

export async function shareFlightGpx(
  { files, sharing }: Services,
  { flight, summary }: SavedFlight
): Promise<void> {
  const points = await readTrack(files, flight);
  const content = await runTaskInSlices(createGpxWriteTask(flight, points));
  await sharing.shareFile({
    content,
    mimeType: "application/gpx+xml",
    name: getGpxFileName(summary),
  });
}

export async function shareLogbookCsv(
  { sharing }: Services,
  summaries: readonly FlightSummary[],
  units: DisplayUnits
): Promise<void> {
  const content = await runTaskInSlices(createLogbookCsvTask(summaries, units));
  await sharing.shareFile({ content, mimeType: "text/csv", name: logbookText.csv.fileName });
}
