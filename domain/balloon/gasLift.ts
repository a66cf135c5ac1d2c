import { getDensityAltitudeM, getDensityRatio } from "./atmosphere";
import type { GasProfile, GasType } from "./balloonProfile";

type GasEnvelope = Pick<GasProfile, "envelopeVolumeM3" | "gasM3" | "gasType">;

/** At sea level in the standard atmosphere. */
const GAS_LIFT_KG_PER_M3: Record<GasType, number> = { helium: 1.056, hydrogen: 1.14 };

/** Returns the altitude at which the expanding gas fills the envelope. */
export function getPressureHeightM(envelope: GasEnvelope, launchElevationM: number): number {
  const fillRatio = envelope.gasM3 / envelope.envelopeVolumeM3;
  return getDensityAltitudeM(fillRatio * getDensityRatio(launchElevationM));
}

/** Returns the gross lift at `altitudeM`. It is constant up to pressure height, where gas starts to vent. */
export function getGasLiftKg(
  envelope: GasEnvelope,
  launchElevationM: number,
  altitudeM: number
): number {
  const seaLevelVolumeM3 = Math.min(
    envelope.gasM3 * getDensityRatio(launchElevationM),
    envelope.envelopeVolumeM3 * getDensityRatio(altitudeM)
  );
  return GAS_LIFT_KG_PER_M3[envelope.gasType] * seaLevelVolumeM3;
}

/** Returns the ballast that a balloon in equilibrium at launch drops to reach `altitudeM`. */
export function getClimbBallastKg(
  envelope: GasEnvelope,
  launchElevationM: number,
  altitudeM: number
): number {
  return (
    getGasLiftKg(envelope, launchElevationM, launchElevationM) -
    getGasLiftKg(envelope, launchElevationM, altitudeM)
  );
}
