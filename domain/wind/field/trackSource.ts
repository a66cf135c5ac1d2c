import { type EpochMillis, MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { factorCholesky, solveCholesky } from "./cholesky";
import { type DriftSample, getScaledHeightM } from "./driftSamples";
import { getTrackWindLayers, type TrackWinds } from "./trackWinds";
import { getDepartureVariance, type WindErrorModel } from "./windErrorModel";
import type { WindSource } from "./windSource";
import type { WindVector } from "./windVector";

/** A drift sample's noise in level flight, relative to the wind's variance. */
const LEVEL_FLIGHT_NOISE = 0.02;

/** Matérn 3/2 in height and exponential in time, for distances in units of the two scales. */
function getCorrelation(heightDistance: number, timeDistance: number): number {
  const height = Math.abs(heightDistance);
  return (1 + height) * Math.exp(-height - Math.abs(timeDistance));
}

/** Returns the least-squares mean of `values`, and the weight of each sample's departure from it. */
function fitComponent(
  factor: readonly number[][],
  meanWeights: readonly number[],
  values: readonly number[]
) {
  const mean =
    meanWeights.reduce((sum, weight, index) => sum + weight * values[index], 0) /
    meanWeights.reduce((sum, weight) => sum + weight, 0);
  const departures = values.map((value) => value - mean);
  return { mean, weights: solveCholesky(factor, departures) };
}

function getNoise(model: WindErrorModel, sample: DriftSample): number {
  // A balloon that climbs or descends lags the wind, so its drift says less about it.
  return LEVEL_FLIGHT_NOISE + model.climbNoise * sample.verticalSpeedMs ** 2;
}

/** The wind at one altitude at the time of the newest sample, as its departure from the mean. */
interface AltitudeEstimate extends WindVector {
  /** The time of the sample that is nearest in altitude and age. */
  validAt: EpochMillis;
  variance: number;
}

/**
 * Interpolates the flight's drift samples in altitude and time by ordinary kriging. Outside the
 * altitudes flown the nearest holds, and before the newest sample its time does. `winds` must have
 * a sample.
 */
export function createTrackSource(winds: TrackWinds, model: WindErrorModel): WindSource {
  const samples = winds.latest ? [...winds.samples, winds.latest] : winds.samples;
  const lowestM = Math.min(...samples.map((sample) => sample.altitudeM));
  const highestM = Math.max(...samples.map((sample) => sample.altitudeM));
  const newestAt = Math.max(...samples.map((sample) => sample.t));
  const clampAltitude = (altitudeM: number) => Math.min(Math.max(altitudeM, lowestM), highestM);
  const scaleHeight = (altitudeM: number) =>
    getScaledHeightM(altitudeM, lowestM) / model.correlationHeightM;
  const scaleAge = (ageMillis: number) => ageMillis / (model.correlationHours * MILLIS_PER_HOUR);
  const heights = samples.map((sample) => scaleHeight(sample.altitudeM));
  const ages = samples.map((sample) => scaleAge(newestAt - sample.t));
  const factor = factorCholesky(samples.length, (row, column) =>
    row === column
      ? 1 + getNoise(model, samples[row])
      : getCorrelation(heights[row] - heights[column], ages[row] - ages[column])
  );
  const meanWeights = solveCholesky(
    factor,
    samples.map(() => 1)
  );
  const east = fitComponent(
    factor,
    meanWeights,
    samples.map((sample) => sample.eastMs)
  );
  const north = fitComponent(
    factor,
    meanWeights,
    samples.map((sample) => sample.northMs)
  );
  const ageVariances = samples.map((sample) => getDepartureVariance(model, 0, newestAt - sample.t));
  const variancePerM = getDepartureVariance(model, 1, 0);

  function estimateAtAltitude(altM: number): AltitudeEstimate {
    const height = scaleHeight(clampAltitude(altM));
    let eastMs = 0;
    let northMs = 0;
    let nearestIndex = 0;
    let leastVariance = Number.POSITIVE_INFINITY;
    for (let index = 0; index < samples.length; index += 1) {
      const correlation = getCorrelation(height - heights[index], ages[index]);
      eastMs += correlation * east.weights[index];
      northMs += correlation * north.weights[index];
      const variance =
        ageVariances[index] + variancePerM * Math.abs(altM - samples[index].altitudeM);
      if (variance < leastVariance) {
        leastVariance = variance;
        nearestIndex = index;
      }
    }
    const validAt = samples[nearestIndex].t;
    return { eastMs, northMs, validAt, variance: model.baseVariance + leastVariance };
  }

  // All samples age at the same rate, so one estimate serves every later time at its altitude.
  const estimatesByAltitude = new Map<number, AltitudeEstimate>();

  return {
    getLevelAltitudes: () => getTrackWindLayers(winds).map((layer) => layer.altitudeM),
    minVariance: model.baseVariance,
    readWind: ({ altM, t }) => {
      const estimate = estimatesByAltitude.get(altM) ?? estimateAtAltitude(altM);
      estimatesByAltitude.set(altM, estimate);
      const ageMillis = Math.max(0, t - newestAt);
      const correlation = getCorrelation(0, scaleAge(ageMillis));
      return {
        dataAltitudeM: clampAltitude(altM),
        eastMs: east.mean + correlation * estimate.eastMs,
        isOutsideForecast: false,
        northMs: north.mean + correlation * estimate.northMs,
        source: "track",
        validAt: estimate.validAt,
        variance: estimate.variance + getDepartureVariance(model, 0, ageMillis),
      };
    },
  };
}
