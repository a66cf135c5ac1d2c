import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { factorCholesky, solveCholesky } from "./cholesky";
import { type DriftSample, getScaledHeightM } from "./driftSamples";
import { getTrackWindLayers, type TrackWinds } from "./trackWinds";
import { getDepartureVariance, type WindErrorModel } from "./windErrorModel";
import type { WindSource } from "./windSource";

/** A drift sample's noise in level flight, relative to the wind's variance. */
const LEVEL_FLIGHT_NOISE = 0.02;

/** Matérn 3/2 in height and exponential in time, for distances in units of the two scales. */
function getCorrelation(heightDistance: number, timeDistance: number): number {
  const height = Math.abs(heightDistance);
  return (1 + height) * Math.exp(-height - Math.abs(timeDistance));
}

/** Returns the least-squares mean of `values`, and the weight of each sample's departure from it. */
function fitComponent(factor: readonly number[][], values: readonly number[]) {
  const meanWeights = solveCholesky(
    factor,
    values.map(() => 1)
  );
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

/**
 * Interpolates the flight's drift samples in altitude and time by ordinary kriging. Outside the
 * altitudes flown the nearest holds. `winds` must have a sample.
 */
export function createTrackSource(winds: TrackWinds, model: WindErrorModel): WindSource {
  const samples = winds.latest ? [...winds.samples, winds.latest] : winds.samples;
  const lowestM = Math.min(...samples.map((sample) => sample.altitudeM));
  const highestM = Math.max(...samples.map((sample) => sample.altitudeM));
  const scaleHeight = (altitudeM: number) =>
    getScaledHeightM(altitudeM, lowestM) / model.correlationHeightM;
  const scaleTime = (t: number) => t / (model.correlationHours * MILLIS_PER_HOUR);
  const heights = samples.map((sample) => scaleHeight(sample.altitudeM));
  const times = samples.map((sample) => scaleTime(sample.t));
  const factor = factorCholesky(samples.length, (row, column) =>
    row === column
      ? 1 + getNoise(model, samples[row])
      : getCorrelation(heights[row] - heights[column], times[row] - times[column])
  );
  const east = fitComponent(
    factor,
    samples.map((sample) => sample.eastMs)
  );
  const north = fitComponent(
    factor,
    samples.map((sample) => sample.northMs)
  );

  return {
    getLevelAltitudes: () => getTrackWindLayers(winds).map((layer) => layer.altitudeM),
    readWind: ({ altM, t }) => {
      const dataAltitudeM = Math.min(Math.max(altM, lowestM), highestM);
      const height = scaleHeight(dataAltitudeM);
      const time = scaleTime(t);
      let eastMs = east.mean;
      let northMs = north.mean;
      let validAt = t;
      let leastVariance = Number.POSITIVE_INFINITY;
      for (let index = 0; index < samples.length; index += 1) {
        const correlation = getCorrelation(height - heights[index], time - times[index]);
        eastMs += correlation * east.weights[index];
        northMs += correlation * north.weights[index];
        const sample = samples[index];
        const sampleVariance = getDepartureVariance(model, altM - sample.altitudeM, t - sample.t);
        if (sampleVariance < leastVariance) {
          leastVariance = sampleVariance;
          validAt = sample.t;
        }
      }
      return {
        dataAltitudeM,
        eastMs,
        isOutsideForecast: false,
        northMs,
        source: "track",
        validAt,
        variance: model.baseVariance + leastVariance,
      };
    },
  };
}
