import type { WindForecast } from "@/domain/wind/forecast";
import {
  type ForecastCoverage,
  type ForecastRequest,
  findForecast,
  getForecastCoverage,
  isEquivalentRequest,
  isForecastCurrent,
} from "@/domain/wind/forecastCoverage";
import { ApiRefusalError } from "@/services/api/errors";
import { readVersionedFile, writeVersionedFile } from "@/services/flights/versionedFile";
import type { Services } from "@/services/services";
import { fetchForecast } from "@/services/winds/forecastApi";
import { createPersistedStore } from "./persistence";

const MAX_FORECAST_COUNT = 8;

export type ForecastOutcome = "current" | "noForecast" | "unreachable";

interface ForecastEntry extends ForecastCoverage {
  id: string;
}

interface ForecastState {
  /** The stored forecasts, newest first. Their winds are in files, being too large for storage. */
  entries: ForecastEntry[];
  /** The winds of the entries that have been read or fetched since the app started, by id. */
  forecasts: Record<string, WindForecast | undefined>;
}

export const useForecastStore = createPersistedStore<ForecastState>(
  { name: "forecasts", partialize: ({ entries }) => ({ entries }), version: 1 },
  () => ({ entries: [], forecasts: {} })
);

function getForecastPath(id: string): string {
  return `winds/${id}.json`;
}

async function removeEntry({ files }: Services, id: string): Promise<void> {
  useForecastStore.setState(({ entries, forecasts: { [id]: _removed, ...forecasts } }) => ({
    entries: entries.filter((entry) => entry.id !== id),
    forecasts,
  }));
  // A file that cannot be deleted costs only space.
  await files.delete(getForecastPath(id)).catch(() => undefined);
}

/** Returns the stored forecast that covers `request`. An entry with a missing or damaged file is dropped. */
export async function loadStoredForecast(
  services: Services,
  request: ForecastRequest
): Promise<WindForecast | null> {
  const entry = findForecast(useForecastStore.getState().entries, request);
  if (!entry) {
    return null;
  }
  const loadedForecast = useForecastStore.getState().forecasts[entry.id];
  if (loadedForecast) {
    return loadedForecast;
  }
  const path = getForecastPath(entry.id);
  let forecast: WindForecast | null = null;
  try {
    forecast = await readVersionedFile<WindForecast>(services.files, path);
  } catch (error) {
    if (!(error instanceof SyntaxError)) {
      // The file may be readable next time, as after the phone's first unlock.
      return null;
    }
  }
  if (forecast) {
    // A concurrent call may have loaded it first; its object keeps its identity.
    useForecastStore.setState(({ forecasts }) => ({
      forecasts: { [entry.id]: forecast, ...forecasts },
    }));
  } else {
    await removeEntry(services, entry.id);
  }
  return loadStoredForecast(services, request);
}

async function storeForecast(
  services: Services,
  forecast: WindForecast,
  request: ForecastRequest
): Promise<void> {
  const id = services.createId();
  const coverage = getForecastCoverage(forecast, request);
  const previousEntries = useForecastStore.getState().entries;
  useForecastStore.setState(({ forecasts }) => ({
    entries: [{ ...coverage, id }, ...previousEntries],
    forecasts: { ...forecasts, [id]: forecast },
  }));
  // Parsing and serializing a large forecast each take most of the 50 ms that one task may block.
  await new Promise((resolve) => setTimeout(resolve, 0));
  try {
    await writeVersionedFile(services.files, getForecastPath(id), forecast);
  } catch {
    // On a full disk the new forecast lasts until the app ends, so the earlier files must stay.
    return;
  }
  const keptEntries = previousEntries
    .filter((entry) => !isEquivalentRequest(coverage, entry.request))
    .slice(0, MAX_FORECAST_COUNT - 1);
  for (const entry of previousEntries.filter((previous) => !keptEntries.includes(previous))) {
    await removeEntry(services, entry.id);
  }
}

/** Fetches and stores a forecast. A failure leaves the stored forecasts as they are. */
export async function refreshForecast(
  services: Services,
  request: ForecastRequest
): Promise<ForecastOutcome> {
  try {
    await storeForecast(services, await fetchForecast(services, request), request);
    return "current";
  } catch (error) {
    const isMissing = error instanceof ApiRefusalError && error.code === "no_forecast";
    return isMissing ? "noForecast" : "unreachable";
  }
}

/** Loads the stored forecast, and fetches a new one unless that is current. */
export async function ensureForecast(
  services: Services,
  request: ForecastRequest
): Promise<ForecastOutcome> {
  const forecast = await loadStoredForecast(services, request);
  const entry = findForecast(useForecastStore.getState().entries, request);
  return forecast && isForecastCurrent(entry, request, services.clock.getTime())
    ? "current"
    : refreshForecast(services, request);
}
