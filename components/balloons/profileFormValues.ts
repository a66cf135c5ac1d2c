import { formatQuantityInput } from "@/components/forms/quantityRules";
import type { BalloonProfile, BalloonType, GasType } from "@/domain/balloon/balloonProfile";
import { PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";
import type { FuelUnit } from "@/domain/consumables/supplyUnits";
import { convertFromCelsius, type DisplayUnits } from "@/domain/units/units";
import { formatInputNumber } from "@/i18n/formatter";

export type TankUnit = Exclude<FuelUnit, "%">;

/** Figures are text in the user's units. The fields of both balloon types are kept while the type changes. */
export interface ProfileFormValues {
  ballast: string;
  burnRate: string;
  climbRate: string;
  descentRate: string;
  emptyMass: string;
  envelopeTemperature: string;
  envelopeVolume: string;
  gasType: GasType;
  gasVolume: string;
  maxTakeoffMass: string;
  name: string;
  reserve: string;
  surfaceWindLimit: string;
  tanks: { capacity: string; id: string }[];
  tankUnit: TankUnit;
  type: BalloonType;
}

/** Returns the form for `profile`, or for a new balloon of `blank.type` when it is null. */
export function createProfileFormValues(
  profile: BalloonProfile | null,
  blank: { tankId: string; type: BalloonType },
  units: DisplayUnits
): ProfileFormValues {
  const hotAir = profile?.type === "hotAir" ? profile : null;
  const gas = profile?.type === "gas" ? profile : null;
  const { climbRateMs, descentRateMs, reserveMin, surfaceWindLimitMs } =
    profile ?? PROFILE_DEFAULTS;
  const { envelopeTemperatureC } = hotAir ?? PROFILE_DEFAULTS;
  const formatMass = (massKg?: number | null): string =>
    formatQuantityInput(massKg ?? null, units.mass);
  const rateDigits = units.verticalSpeed === "m/s" ? 2 : 0;
  const tanks = hotAir?.tanks ?? [{ capacityKg: null, id: blank.tankId }];
  const isPartlyFilled = gas !== null && gas.gasM3 < gas.envelopeVolumeM3;
  return {
    ballast: formatMass(gas?.ballastKg),
    burnRate: formatMass(hotAir?.burnKgPerHour),
    climbRate: formatQuantityInput(climbRateMs, units.verticalSpeed, rateDigits),
    descentRate: formatQuantityInput(descentRateMs, units.verticalSpeed, rateDigits),
    emptyMass: formatMass(profile?.emptyMassKg),
    envelopeTemperature: formatInputNumber(
      convertFromCelsius(envelopeTemperatureC, units.temperature)
    ),
    envelopeVolume: formatQuantityInput(profile?.envelopeVolumeM3 ?? null, units.volume, 0),
    gasType: gas?.gasType ?? "hydrogen",
    gasVolume: isPartlyFilled ? formatQuantityInput(gas.gasM3, units.volume, 0) : "",
    maxTakeoffMass: formatMass(profile?.maxTakeoffMassKg),
    name: profile?.name ?? "",
    reserve: formatInputNumber(reserveMin),
    surfaceWindLimit: formatQuantityInput(surfaceWindLimitMs, units.speed),
    tanks: tanks.map(({ capacityKg, id }) => ({ capacity: formatMass(capacityKg), id })),
    tankUnit: units.mass,
    type: profile?.type ?? blank.type,
  };
}
