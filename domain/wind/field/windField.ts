import type { WindInputs } from "@/domain/wind/forecast";
import type { Wind } from "@/domain/wind/windLayer";
import { createForecastSource, getForecastGustMs, isCompleteForecast } from "./forecastSource";
import { createSoundingSources } from "./soundingSource";
import { createTrackSource } from "./trackSource";
import { EMPTY_TRACK_WINDS, type TrackWinds } from "./trackWinds";
import { MAX_VARIANCE, WIND_ERROR_MODEL, type WindErrorModel } from "./windErrorModel";
import type { WindQuery, WindReading, WindSource } from "./windSource";
import { convertToWind } from "./windVector";

/** The blended wind. `source`, `validAt` and `dataAltitudeM` are those of its dominant source. */
export interface WindEstimate extends Wind, Omit<WindReading, "variance"> {
  /** The standard deviation of the error of each horizontal component. */
  errorMs: number;
}

export interface WindField {
  /** Returns the forecast's surface gust, or null where it has none. */
  getGustMs: (query: WindQuery) => number | null;
  /** Returns the ascending altitudes at which any source has a layer. */
  getLevelAltitudes: (query: WindQuery) => number[];
  getWind: (query: WindQuery) => WindEstimate;
}

/** A source counts for nothing once its variance is this many times that of the best source. */
const OVERRIDE_VARIANCE_RATIO = 2;

/**
 * Weights readings by inverse variance, less a cutoff. A fresh measurement therefore replaces the
 * forecast entirely, and gives way to it smoothly with age and altitude distance.
 */
function blendReadings(readings: readonly WindReading[]): WindReading {
  const best = readings.reduce((least, next) => (next.variance < least.variance ? next : least));
  const cutoffWeight = 1 / (OVERRIDE_VARIANCE_RATIO * best.variance);
  let weightSum = 0;
  let eastSum = 0;
  let northSum = 0;
  for (const reading of readings) {
    const weight = Math.max(0, 1 / reading.variance - cutoffWeight);
    weightSum += weight;
    eastSum += weight * reading.eastMs;
    northSum += weight * reading.northMs;
  }
  return { ...best, eastMs: eastSum / weightSum, northMs: northSum / weightSum };
}

function estimateWind(sources: readonly WindSource[], query: WindQuery): WindEstimate {
  const reading =
    sources.length === 1
      ? sources[0].readWind(query)
      : blendReadings(sources.map((source) => source.readWind(query)));
  const { directionDeg, speedMs } = convertToWind(reading);
  return {
    dataAltitudeM: reading.dataAltitudeM,
    directionDeg,
    eastMs: reading.eastMs,
    errorMs: Math.sqrt(Math.min(reading.variance, MAX_VARIANCE)),
    isOutsideForecast: reading.isOutsideForecast,
    northMs: reading.northMs,
    source: reading.source,
    speedMs,
    validAt: reading.validAt,
  };
}

/** Combines everything known about the wind. Returns null when nothing is known. */
export function createWindField(
  inputs: WindInputs,
  trackWinds: TrackWinds = EMPTY_TRACK_WINDS,
  model: WindErrorModel = WIND_ERROR_MODEL
): WindField | null {
  const forecast = inputs.forecast && isCompleteForecast(inputs.forecast) ? inputs.forecast : null;
  const sources = createSoundingSources(inputs.layers, model);
  if (trackWinds.samples.length > 0) {
    sources.push(createTrackSource(trackWinds, model));
  }
  if (forecast) {
    sources.push(createForecastSource(forecast, model));
  }
  if (sources.length === 0) {
    return null;
  }
  return {
    getGustMs: (query) => (forecast ? getForecastGustMs(forecast, query) : null),
    getLevelAltitudes: (query) =>
      [...new Set(sources.flatMap((source) => source.getLevelAltitudes(query)))].sort(
        (first, second) => first - second
      ),
    getWind: (query) => estimateWind(sources, query),
  };
}
