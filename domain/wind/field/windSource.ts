import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { EpochMillis } from "@/domain/time/epoch";
import type { WindLayerSource } from "@/domain/wind/windLayer";
import type { WindVector } from "./windVector";

/** Where and when the wind is looked up. */
export interface WindQuery extends TimedPosition {
  /** The ground under the position, MSL. Forecast levels below it are ignored. */
  groundM: number;
}

/** `track` is the flight's own drift; `measured` is a pibal or a typed in-flight reading. */
export type WindOrigin = WindLayerSource | "track";

export interface WindReading extends WindVector {
  /** The altitude nearest to the query at which the source has data. */
  dataAltitudeM: number;
  isOutsideForecast: boolean;
  source: WindOrigin;
  /** When the wind was measured or typed, or the forecast fetched. */
  validAt: EpochMillis;
  /** The expected squared error per component, in (m/s)². */
  variance: number;
}

/** One forecast, sounding or flown track. */
export interface WindSource {
  getLevelAltitudes: (query: WindQuery) => number[];
  /** No reading has less variance. */
  minVariance: number;
  readWind: (query: WindQuery) => WindReading;
}
