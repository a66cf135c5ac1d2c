import type { WindInputs } from "@/domain/wind/forecast";
import type { WindObservation } from "@/domain/wind/observation";
import { createWindInputs, getWindStatus, selectWinds } from "@/domain/wind/selectWinds";
import type { WindRequest } from "@/domain/wind/windRequest";
import type { WindProblem, WindStatus } from "@/domain/wind/windStatus";
import type { Services } from "@/services/services";
import { loadPersistedStores } from "./persistence";
import { useConnectivityStore } from "./useConnectivityStore";
import { ensureForecast, loadStoredForecast } from "./useForecastStore";
import { usePlanDraftStore } from "./usePlanDraftStore";
import { useWindObservationStore } from "./useWindObservationStore";

export interface LoadedWinds {
  /** Null when nothing is known about the wind. */
  inputs: WindInputs | null;
  status: WindStatus;
}

/** Returns the winds that are stored on the phone. It needs neither React nor the network. */
export async function loadWindInputs(
  services: Services,
  request: WindRequest,
  forecastProblem: WindProblem = "noForecast"
): Promise<LoadedWinds> {
  await loadPersistedStores(services.storage);
  const forecast = request.source === "manual" ? null : await loadStoredForecast(services, request);
  const selection = selectWinds(request, forecast, useWindObservationStore.getState().observations);
  return {
    inputs: createWindInputs(selection),
    status: getWindStatus(selection, {
      forecastProblem,
      isOffline: !useConnectivityStore.getState().isConnected,
      now: services.clock.getTime(),
      source: request.source,
    }),
  };
}

/** Like `loadWindInputs`, after fetching a forecast if the stored one is not current. */
export async function fetchWindInputs(
  services: Services,
  request: WindRequest
): Promise<LoadedWinds> {
  await loadPersistedStores(services.storage);
  const outcome = request.source === "manual" ? "current" : await ensureForecast(services, request);
  return loadWindInputs(services, request, outcome === "current" ? undefined : outcome);
}

/** Stores winds that the pilot entered. A sounding also becomes the plan's wind source. */
export function saveObservation(observation: WindObservation): void {
  useWindObservationStore.getState().addObservation(observation);
  if (observation.kind === "sounding") {
    usePlanDraftStore.getState().updateDraft({ windSource: "manual" });
  }
}
