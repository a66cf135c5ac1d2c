import { getPressureHpa, LAPSE_RATE_K_PER_M } from "./atmosphere";
import type { HotAirProfile } from "./balloonProfile";

const ZERO_CELSIUS_K = 273.15;
/** 100 Pa/hPa divided by the gas constant of dry air, in kg·K/(m³·hPa). */
const AIR_DENSITY_FACTOR = 0.3484;

export interface LiftConditions {
  altitudeM: number;
  launchElevationM: number;
  launchTemperatureC: number;
}

export interface HotAirLift {
  ambientTemperatureC: number;
  liftKg: number;
  pressureHpa: number;
}

/** Returns the gross lift at `conditions.altitudeM`, with the values that it is computed from. */
export function getHotAirLift(
  envelope: Pick<HotAirProfile, "envelopeTemperatureC" | "envelopeVolumeM3">,
  { altitudeM, launchElevationM, launchTemperatureC }: LiftConditions
): HotAirLift {
  const pressureHpa = getPressureHpa(altitudeM);
  const ambientTemperatureC =
    launchTemperatureC - LAPSE_RATE_K_PER_M * (altitudeM - launchElevationM);
  const inverseTemperatureDifference =
    1 / (ambientTemperatureC + ZERO_CELSIUS_K) -
    1 / (envelope.envelopeTemperatureC + ZERO_CELSIUS_K);
  const liftKg =
    AIR_DENSITY_FACTOR * envelope.envelopeVolumeM3 * pressureHpa * inverseTemperatureDifference;
  return { ambientTemperatureC, liftKg: Math.max(0, liftKg), pressureHpa };
}
