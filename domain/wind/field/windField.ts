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
  /** Returns the forecast's own wind speed, which a measurement may override, or null without a forecast. */
  getForecastSpeedMs: (query: WindQuery) => number | null;
  /** Returns the forecast's surface gust, or null where it has none. */
  getGustMs: (query: WindQuery) => number | null;
  /** Returns the ascending altitudes at which any source has a layer. */
  getLevelAltitudes: (query: WindQuery) => number[];
  getWind: (query: WindQuery) => WindEstimate;
}

export function isMeasuredWind({ source }: WindEstimate): boolean {
  return source === "measured" || source === "track";
}

/** A source counts for nothing once its cost is this many times that of the best source. */
const OVERRIDE_COST_RATIO = 2;
/** This far outside its own heights, a source costs twice its variance, because it cannot know the shear. */
const EXTRAPOLATION_HEIGHT_M = 100;

function getCost({ dataAltitudeM, variance }: WindReading, altM: number): number {
  return variance * (1 + ((altM - dataAltitudeM) / EXTRAPOLATION_HEIGHT_M) ** 2);
}

/** Reads `sources` in order, except those that an earlier one is certain to override. */
function readSources(sources: readonly WindSource[], query: WindQuery): WindReading[] {
  const readings: WindReading[] = [];
  let leastCost = Number.POSITIVE_INFINITY;
  for (const source of sources) {
    if (source.minVariance < OVERRIDE_COST_RATIO * leastCost) {
      const reading = source.readWind(query);
      readings.push(reading);
      leastCost = Math.min(leastCost, getCost(reading, query.altM));
    }
  }
  return readings;
}

/**
 * Weights readings by inverse cost, less a cutoff. A fresh measurement therefore replaces the
 * forecast entirely at its heights, and gives way to it smoothly with age and outside them.
 */
function blendReadings(readings: readonly WindReading[], altM: number): WindReading {
  const costs = readings.map((reading) => getCost(reading, altM));
  const leastCost = Math.min(...costs);
  const cutoffWeight = 1 / (OVERRIDE_COST_RATIO * leastCost);
  let weightSum = 0;
  let eastSum = 0;
  let northSum = 0;
  let varianceSum = 0;
  for (let index = 0; index < readings.length; index += 1) {
    const weight = Math.max(0, 1 / costs[index] - cutoffWeight);
    weightSum += weight;
    eastSum += weight * readings[index].eastMs;
    northSum += weight * readings[index].northMs;
    varianceSum += weight * readings[index].variance;
  }
  return {
    ...readings[costs.indexOf(leastCost)],
    eastMs: eastSum / weightSum,
    northMs: northSum / weightSum,
    variance: varianceSum / weightSum,
  };
}

function estimateWind(sources: readonly WindSource[], query: WindQuery): WindEstimate {
  const readings = readSources(sources, query);
  const reading = readings.length === 1 ? readings[0] : blendReadings(readings, query.altM);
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
  const forecastSource = forecast && createForecastSource(forecast, model);
  if (forecastSource) {
    sources.push(forecastSource);
  }
  if (sources.length === 0) {
    return null;
  }
  return {
    getForecastSpeedMs: (query) =>
      forecastSource && convertToWind(forecastSource.readWind(query)).speedMs,
    getGustMs: (query) => (forecast ? getForecastGustMs(forecast, query) : null),
    getLevelAltitudes: (query) =>
      [...new Set(sources.flatMap((source) => source.getLevelAltitudes(query)))].sort(
        (first, second) => first - second
      ),
    getWind: (query) => estimateWind(sources, query),
  };
}
