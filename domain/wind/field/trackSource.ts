import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { DriftSample } from "./trackWinds";
import { getDepartureVariance, type WindErrorModel } from "./windErrorModel";
import type { WindSource } from "./windSource";

/** Weights the non-empty `samples` by their altitude distance and age. */
export function createTrackSource(
  samples: readonly DriftSample[],
  model: WindErrorModel
): WindSource {
  return {
    getLevelAltitudes: () => samples.map((sample) => sample.altitudeM),
    readWind: ({ altM, t }) => {
      let [best] = samples;
      let variance = Number.POSITIVE_INFINITY;
      let weightSum = 0;
      let eastSum = 0;
      let northSum = 0;
      for (const sample of samples) {
        const ageHours = Math.abs(t - sample.t) / MILLIS_PER_HOUR;
        const sampleVariance =
          model.baseVariance +
          getDepartureVariance(model, Math.abs(altM - sample.altitudeM), ageHours);
        const weight = sampleVariance ** -4;
        weightSum += weight;
        eastSum += weight * sample.eastMs;
        northSum += weight * sample.northMs;
        if (sampleVariance < variance) {
          best = sample;
          variance = sampleVariance;
        }
      }
      return {
        dataAltitudeM: best.altitudeM,
        eastMs: eastSum / weightSum,
        isOutsideForecast: false,
        northMs: northSum / weightSum,
        source: "track",
        validAt: best.t,
        variance,
      };
    },
  };
}
