import { type EpochMillis, MILLIS_PER_DAY } from "@/domain/time/epoch";
import type { WindForecast, WindInputs } from "./forecast";
import { findSounding, getMeasurementUse, type WindObservation } from "./observation";
import type { WindRequest } from "./windRequest";
import { getWindWarning, type WindProblem, type WindStatus } from "./windStatus";

/** Models run several times a day. An older run means that the server no longer gets new ones. */
const MAX_RUN_AGE_MILLIS = MILLIS_PER_DAY;

/** The winds that apply to a request: a forecast or a sounding, and the measurements near it. */
export interface WindSelection {
  forecast: WindForecast | null;
  observations: WindObservation[];
}

export interface WindStatusContext {
  now: EpochMillis;
  isOffline: boolean;
  source: WindRequest["source"];
  /** Why there is no forecast, if there is none. */
  forecastProblem: WindProblem | null;
}

export function selectWinds(
  request: WindRequest,
  storedForecast: WindForecast | null,
  storedObservations: readonly WindObservation[]
): WindSelection {
  const forecast = request.source === "manual" ? null : storedForecast;
  const sounding =
    forecast || request.source === "forecast"
      ? null
      : findSounding(storedObservations, request.position);
  const observations = storedObservations.filter((observation) =>
    observation.kind === "sounding"
      ? observation === sounding
      : observation.id !== request.excludeObservationId &&
        getMeasurementUse(observation, request) === "used"
  );
  return { forecast, observations };
}

/** Returns null when nothing is known about the wind. */
export function createWindInputs({ forecast, observations }: WindSelection): WindInputs | null {
  const layers = observations.flatMap((observation) => observation.layers);
  return forecast || layers.length > 0 ? { forecast, layers } : null;
}

/** Returns the time that the forecast's age counts from. */
export function getForecastUpdateTime({ fetchedAt, issuedAt }: WindForecast): EpochMillis {
  return issuedAt !== null && fetchedAt - issuedAt > MAX_RUN_AGE_MILLIS ? issuedAt : fetchedAt;
}

export function getWindStatus(
  { forecast, observations }: WindSelection,
  { forecastProblem, isOffline, now, source }: WindStatusContext
): WindStatus {
  const measurementTimes = observations.flatMap((observation) =>
    observation.kind === "sounding" ? [] : observation.observedAt
  );
  const measuredAt = measurementTimes.length > 0 ? Math.max(...measurementTimes) : null;
  const createStatus = (
    base: WindStatus["source"],
    updatedAt: EpochMillis | null,
    problem: WindProblem | null
  ): WindStatus => ({
    measuredAt,
    problem,
    source: base,
    updatedAt,
    warning: getWindWarning(updatedAt, now, isOffline),
  });

  if (forecast) {
    const base = forecast.isSample ? "sample" : "forecast";
    return createStatus(base, getForecastUpdateTime(forecast), null);
  }
  const sounding = observations.find((observation) => observation.kind === "sounding");
  if (sounding) {
    return createStatus("manual", sounding.observedAt, null);
  }
  const missingBase = source === "manual" ? "noSounding" : forecastProblem;
  return createStatus(measuredAt === null ? "none" : "measured", measuredAt, missingBase);
}
