import { MILLIS_PER_HOUR } from "@/domain/time/epoch";

/** How the wind departs from a measurement of it. */
export interface WindErrorModel {
  /**
   * The error that remains, per horizontal component, in (m/s)². It grows linearly with age and
   * with altitude distance from the measurement, as in a random walk.
   */
  baseVariance: number;
  variancePer100M: number;
  variancePerHour: number;
  /** The scales over which drift samples inform each other. The height applies near the ground. */
  correlationHeightM: number;
  correlationHours: number;
  /** A drift sample's noise per (m/s)² of climb or descent, relative to the wind's variance. */
  climbNoise: number;
}

/** Fitted to real flights by `npm run hindcast -- DIRECTORY --cross-validate`; see docs/prediction.md. */
export const WIND_ERROR_MODEL: WindErrorModel = {
  baseVariance: 0.2,
  variancePer100M: 0.5,
  variancePerHour: 0.5,
  correlationHeightM: 50,
  correlationHours: 6,
  climbNoise: 0.12,
};

/** A vector error of 2.5 m/s (de Bruijn et al., doi 10.1002/met.2128), split over two components. */
export const FORECAST_VARIANCE = 2.5 ** 2 / 2;

/** A pibal read with a hand compass and clinometer is assumed good to a vector error of 1 m/s. */
export const INSTRUMENT_VARIANCE = 1 / 2;

/** The variance of knowing nothing about the wind on a day that is fit for flying. */
export const MAX_VARIANCE = 4 ** 2;

/** Returns the variance that altitude distance and age add to that of a source. */
export function getDepartureVariance(
  model: WindErrorModel,
  altitudeGapM: number,
  ageMillis: number
): number {
  return (
    (model.variancePer100M * Math.abs(altitudeGapM)) / 100 +
    (model.variancePerHour * Math.abs(ageMillis)) / MILLIS_PER_HOUR
  );
}
