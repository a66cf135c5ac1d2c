import { SAMPLE_HOT_AIR_BALLOON } from "@/dev/sampleBalloons";
import { useSimulatorStore } from "@/dev/simulator";
import { getDestination } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { createImportedFlightTask } from "@/domain/logbook/importedFlight";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { runTask } from "@/domain/tasks/task";
import { MILLIS_PER_DAY, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { importFlight } from "@/services/flights/savedFlights";
import type { Services } from "@/services/services";
import { refetchLogbook } from "@/store/logbook";

const FIX_INTERVAL_SECONDS = 10;

interface SampleFlightOptions {
  ageDays?: number;
  bearingDeg?: number;
  durationMin?: number;
  name?: string;
  notes?: string;
}

/** Returns a climb, cruise and descent through a wind that turns right with height. */
function createSampleTrack(
  startedAt: number,
  durationMin: number,
  bearingDeg: number
): TrackPoint[] {
  const launch = useSimulatorStore.getState().position;
  const lastIndex = (durationMin * 60) / FIX_INTERVAL_SECONDS;
  let position: LatLon = { lat: launch.lat, lon: launch.lon };
  return Array.from({ length: lastIndex + 1 }, (_, index) => {
    const angle = (Math.PI * index) / lastIndex;
    const heightM = Math.sin(angle) * (650 + 200 * Math.sin(5 * angle));
    const headingDeg = bearingDeg + heightM / 14;
    const speedMs = 1.2 + heightM / 300;
    position = getDestination(position, headingDeg, speedMs * FIX_INTERVAL_SECONDS);
    const t = startedAt + index * FIX_INTERVAL_SECONDS * MILLIS_PER_SECOND;
    return { ...position, accuracyM: 5, altM: launch.altitudeM + heightM, headingDeg, speedMs, t };
  });
}

/** Adds a finished flight from the simulated position to the logbook, and returns its id. */
export async function addSampleFlight(
  services: Services,
  options: SampleFlightOptions = {}
): Promise<string> {
  const {
    ageDays = 1,
    bearingDeg = 20,
    durationMin = 60,
    name = "Sample flight",
    notes = "",
  } = options;
  const startedAt = services.clock.getTime() - ageDays * MILLIS_PER_DAY;
  const points = createSampleTrack(startedAt, durationMin, bearingDeg);
  const source = { landingAt: points.at(-1)?.t ?? null, name, notes, points, takeoffAt: startedAt };
  const flight = runTask(createImportedFlightTask(services.createId(), source));
  await importFlight(services.files, { ...flight, profile: SAMPLE_HOT_AIR_BALLOON }, points);
  await refetchLogbook();
  return flight.id;
}
