// The troposphere of the International Standard Atmosphere.
export const LAPSE_RATE_K_PER_M = 0.0065;
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const SEA_LEVEL_PRESSURE_HPA = 1013.25;
const PRESSURE_EXPONENT = 5.256;
const DENSITY_EXPONENT = 4.256;

/** The highest altitude that these formulas, and therefore a plan, cover. */
export const MAX_ALTITUDE_M = 11_000;

function getTemperatureRatio(altitudeM: number): number {
  return 1 - (LAPSE_RATE_K_PER_M * altitudeM) / SEA_LEVEL_TEMPERATURE_K;
}

export function getPressureHpa(altitudeM: number): number {
  return SEA_LEVEL_PRESSURE_HPA * getTemperatureRatio(altitudeM) ** PRESSURE_EXPONENT;
}

/** Returns the air density at `altitudeM` as a fraction of the density at sea level. */
export function getDensityRatio(altitudeM: number): number {
  return getTemperatureRatio(altitudeM) ** DENSITY_EXPONENT;
}

/** The inverse of `getDensityRatio`. */
export function getDensityAltitudeM(densityRatio: number): number {
  const temperatureRatio = densityRatio ** (1 / DENSITY_EXPONENT);
  return ((1 - temperatureRatio) * SEA_LEVEL_TEMPERATURE_K) / LAPSE_RATE_K_PER_M;
}
