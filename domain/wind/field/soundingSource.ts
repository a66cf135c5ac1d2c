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

/** The model is fitted to balloons that travel with the air they measured; a sounding stays behind. */
const FIXED_SITE_AGE_FACTOR = 2;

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

function createSoundingSource(sounding: WindLayer[], model: WindErrorModel): WindSource {
  const [{ source, validAt }] = sounding;
  const levels = [...sounding].sort((first, second) => first.altitudeM - second.altitudeM);
  // A typed table is a forecast or a distant ascent, so it is no better than a forecast.
  const baseVariance =
    source === "measured" ? model.baseVariance + INSTRUMENT_VARIANCE : FORECAST_VARIANCE;
  return {
    getLevelAltitudes: () => levels.map((level) => level.altitudeM),
    readWind: ({ altM, t }) => {
      const { eastMs, northMs } = convertToVector(interpolateLevels(levels, altM));
      const dataAltitudeM = clampToLevels(levels, altM);
      const variance =
        baseVariance +
        getDepartureVariance(model, altM - dataAltitudeM, FIXED_SITE_AGE_FACTOR * (t - validAt));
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
