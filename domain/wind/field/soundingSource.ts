import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindLayer, WindLayerSource } from "@/domain/wind/windLayer";
import {
  FORECAST_VARIANCE,
  getDepartureVariance,
  INSTRUMENT_VARIANCE,
  type WindErrorModel,
} from "./windErrorModel";
import type { WindSource } from "./windSource";
import { clampToLevels, convertToVector, interpolateLevels } from "./windVector";

/** A pibal's layers are timed one by one; the layers of a typed table share one time. */
const SOUNDING_SPAN_MILLIS: Record<WindLayerSource, number> = {
  forecast: MILLIS_PER_MINUTE,
  manual: MILLIS_PER_MINUTE,
  measured: 15 * MILLIS_PER_MINUTE,
};

/** A measurement replaces an earlier one of the same sounding within this altitude distance. */
const REPEAT_DISTANCE_M = 20;

/** The model is fitted to balloons that travel with the air they measured; a pibal stays behind. */
const MEASUREMENT_AGE_FACTOR = 2;
/** Between two measured layers, each covers at most this much altitude. */
const MEASUREMENT_REACH_M = 150;

function isRepeatedBy(layer: WindLayer, newerLayer: WindLayer): boolean {
  const distanceM = Math.abs(layer.altitudeM - newerLayer.altitudeM);
  return distanceM === 0 || (distanceM < REPEAT_DISTANCE_M && layer.validAt < newerLayer.validAt);
}

/** Groups `layers` by source and time. Each group starts with its newest layer. */
function groupSoundings(layers: readonly WindLayer[]): WindLayer[][] {
  const soundings: WindLayer[][] = [];
  for (const layer of [...layers].sort((first, second) => second.validAt - first.validAt)) {
    const sounding = soundings.find(
      ([newest]) =>
        newest.source === layer.source &&
        newest.validAt - layer.validAt <= SOUNDING_SPAN_MILLIS[layer.source]
    );
    if (!sounding) {
      soundings.push([layer]);
    } else if (!sounding.some((newerLayer) => isRepeatedBy(layer, newerLayer))) {
      sounding.push(layer);
    }
  }
  return soundings;
}

/** Returns the altitude nearest to `altM` that ascending, measured `levels` cover. */
function clampToMeasurements(levels: readonly WindLayer[], altM: number): number {
  const { altitudeM } = levels.reduce((nearest, level) =>
    Math.abs(level.altitudeM - altM) < Math.abs(nearest.altitudeM - altM) ? level : nearest
  );
  const offsetM = Math.max(-MEASUREMENT_REACH_M, Math.min(MEASUREMENT_REACH_M, altM - altitudeM));
  return clampToLevels(levels, altitudeM + offsetM);
}

function createSoundingSource(sounding: WindLayer[], model: WindErrorModel): WindSource {
  const [{ source, validAt }] = sounding;
  const levels = [...sounding].sort((first, second) => first.altitudeM - second.altitudeM);
  const isMeasured = source === "measured";
  const ageFactor = isMeasured ? MEASUREMENT_AGE_FACTOR : 1;
  // A typed table is a forecast or a distant ascent, so it is no better than a forecast.
  const baseVariance = isMeasured ? model.baseVariance + INSTRUMENT_VARIANCE : FORECAST_VARIANCE;
  return {
    getLevelAltitudes: () => levels.map((level) => level.altitudeM),
    minVariance: baseVariance,
    readWind: ({ altM, t }) => {
      const { eastMs, northMs } = convertToVector(interpolateLevels(levels, altM));
      const dataAltitudeM = isMeasured
        ? clampToMeasurements(levels, altM)
        : clampToLevels(levels, altM);
      const variance =
        baseVariance + getDepartureVariance(model, altM - dataAltitudeM, ageFactor * (t - validAt));
      return {
        dataAltitudeM,
        eastMs,
        isOutsideForecast: false,
        northMs,
        source,
        validAt,
        variance,
      };
    },
  };
}

/** Returns one source for each sounding in `layers`, newest first. */
export function createSoundingSources(
  layers: readonly WindLayer[],
  model: WindErrorModel
): WindSource[] {
  return groupSoundings(layers).map((sounding) => createSoundingSource(sounding, model));
}
