/**
 * How the wind departs from a measurement of it. Each variance is per horizontal component, in
 * (m/s)², and grows linearly with distance and age, as in a random walk.
 */
export interface WindErrorModel {
  /** The variance at the altitude and time of the measurement. */
  baseVariance: number;
  variancePerHour: number;
  /** Per 100 m of altitude between the measurement and the balloon. */
  variancePer100M: number;
}

/** Fitted to real flights by `npm run hindcast -- --cross-validate`; see docs/prediction.md. */
export const WIND_ERROR_MODEL: WindErrorModel = {
  baseVariance: 0.2,
  variancePer100M: 1,
  variancePerHour: 2,
};

/** A vector error of 2.5 m/s (de Bruijn et al., doi 10.1002/met.2128), split over two components. */
export const FORECAST_VARIANCE = 2.5 ** 2 / 2;

/** The variance of knowing nothing about the wind on a day that is fit for flying. */
export const MAX_VARIANCE = 4 ** 2;

export function getDepartureVariance(
  model: WindErrorModel,
  altitudeGapM: number,
  ageHours: number
): number {
  return (model.variancePer100M * altitudeGapM) / 100 + model.variancePerHour * ageHours;
}
