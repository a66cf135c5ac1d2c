import { formatQuantityInput } from "@/components/forms/quantityRules";
import type { BalloonProfile, BalloonType, GasType } from "@/domain/balloon/balloonProfile";
import { PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";
import type { TankUnit } from "@/domain/balloon/tankUnit";
import { getFuelUnitSizeKg } from "@/domain/consumables/supplyUnits";
import {
  convertFromBaseUnit,
  convertFromCelsius,
  convertToBaseUnit,
  type DisplayUnits,
} from "@/domain/units/units";
import { formatInputNumber } from "@/i18n/formatter";

export type VolumeUnit = DisplayUnits["volume"];

/** The default climb and descent rates are shown as multiples of these. */
const RATE_INCREMENTS = { "ft/min": 50, "m/s": 0.5 };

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
  /** The unit of the tanks and, per hour, of `burnRate`. */
  tankUnit: TankUnit;
  type: BalloonType;
  volumeUnit: VolumeUnit;
}

interface FormDefaults {
  tankId: string;
  tankUnit: TankUnit;
  type: BalloonType;
}

export function formatFuelInput(massKg: number | null, unit: TankUnit): string {
  return formatInputNumber(
    massKg === null ? null : massKg / getFuelUnitSizeKg(unit),
    unit === "gal" ? 2 : 1
  );
}

/** Returns `PROFILE_DEFAULTS` with its speeds as round figures in `units`.  */
function getRoundedDefaults({ speed, verticalSpeed }: DisplayUnits) {
  const rateIncrementMs = convertToBaseUnit(RATE_INCREMENTS[verticalSpeed], verticalSpeed);
  const roundRate = (rateMs: number): number =>
    Math.round(rateMs / rateIncrementMs) * rateIncrementMs;
  const { climbRateMs, descentRateMs, reserveMin, surfaceWindLimitMs } = PROFILE_DEFAULTS;
  return {
    climbRateMs: roundRate(climbRateMs),
    descentRateMs: roundRate(descentRateMs),
    reserveMin,
    surfaceWindLimitMs:
      speed === "m/s"
        ? surfaceWindLimitMs
        : convertToBaseUnit(Math.round(convertFromBaseUnit(surfaceWindLimitMs, speed)), speed),
  };
}

/** Returns the form for `profile`, or for a new balloon of `defaults.type` when it is null. */
export function createProfileFormValues(
  profile: BalloonProfile | null,
  defaults: FormDefaults,
  units: DisplayUnits
): ProfileFormValues {
  const hotAir = profile?.type === "hotAir" ? profile : null;
  const gas = profile?.type === "gas" ? profile : null;
  const { climbRateMs, descentRateMs, reserveMin, surfaceWindLimitMs } =
    profile ?? getRoundedDefaults(units);
  const { tankUnit } = defaults;
  const { envelopeTemperatureC } = hotAir ?? PROFILE_DEFAULTS;
  const formatMass = (massKg?: number | null): string =>
    formatQuantityInput(massKg ?? null, units.mass);
  const rateDigits = units.verticalSpeed === "m/s" ? 2 : 0;
  const tanks = hotAir?.tanks ?? [{ capacityKg: null, id: defaults.tankId }];
  const isPartlyFilled = gas !== null && gas.gasM3 < gas.envelopeVolumeM3;
  return {
    ballast: formatMass(gas?.ballastKg),
    burnRate: formatFuelInput(hotAir?.burnKgPerHour ?? null, tankUnit),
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
    tanks: tanks.map(({ capacityKg, id }) => ({
      capacity: formatFuelInput(capacityKg, tankUnit),
      id,
    })),
    tankUnit,
    type: profile?.type ?? defaults.type,
    volumeUnit: units.volume,
  };
}
