import { array, type Lazy, lazy, object, string } from "yup";
import { createNumberSchema, createOptionalNumberSchema } from "@/components/forms/numberSchema";
import { getQuantityRules } from "@/components/forms/quantityRules";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { getFuelUnitSizeKg } from "@/domain/consumables/supplyUnits";
import {
  convertFromCelsius,
  convertToBaseUnit,
  convertToCelsius,
  type DisplayUnits,
} from "@/domain/units/units";
import { balloonText } from "@/i18n/balloons";
import { formText } from "@/i18n/common";
import type { ProfileFormValues, VolumeUnit } from "./profileFormValues";

const MAX_TANK_KG = 250;
const MAX_VOLUME_M3 = 30_000;

export function createEnvelopeVolumeSchema(unit: VolumeUnit) {
  return createNumberSchema(getQuantityRules(unit, 100, MAX_VOLUME_M3));
}

function createCommonSchema(units: DisplayUnits, { volumeUnit }: ProfileFormValues) {
  const massRules = { ...getQuantityRules(units.mass, 10, 15_000), isCoarse: true };
  const rateRules = getQuantityRules(units.verticalSpeed, 0.2, 8);
  return object({
    name: string().trim().required(formText.required),
    envelopeVolume: createEnvelopeVolumeSchema(volumeUnit),
    emptyMass: createOptionalNumberSchema(massRules),
    maxTakeoffMass: createOptionalNumberSchema(massRules).test(
      "above-empty-mass",
      balloonText.form.belowEmptyMass,
      (mass, { parent }) => !(mass !== null && mass <= parent.emptyMass)
    ),
    climbRate: createNumberSchema(rateRules),
    descentRate: createNumberSchema(rateRules),
    surfaceWindLimit: createNumberSchema(getQuantityRules(units.speed, 0.5, 20)),
    reserve: createNumberSchema({ max: 240, min: 0, unit: "min" }),
  });
}

function createHotAirSchema(units: DisplayUnits, values: ProfileFormValues) {
  const { tankUnit } = values;
  const unitSizeKg = getFuelUnitSizeKg(tankUnit);
  const tankRules = { max: MAX_TANK_KG / unitSizeKg, min: 1, unit: tankUnit };
  return createCommonSchema(units, values).shape({
    tanks: array(
      object({ capacity: createNumberSchema(tankRules), id: string().required() })
    ).required(),
    burnRate: createNumberSchema({
      max: 400 / unitSizeKg,
      min: 2 / unitSizeKg,
      unit: `${tankUnit}/h`,
    }),
    envelopeTemperature: createNumberSchema({
      max: convertFromCelsius(150, units.temperature),
      min: convertFromCelsius(50, units.temperature),
      unit: units.temperature,
    }),
  });
}

function createGasSchema(units: DisplayUnits, values: ProfileFormValues) {
  return createCommonSchema(units, values).shape({
    gasVolume: createOptionalNumberSchema(
      getQuantityRules(values.volumeUnit, 50, MAX_VOLUME_M3)
    ).test(
      "fits-envelope",
      balloonText.form.gasExceedsEnvelope,
      (volume, { parent }) => !(volume !== null && volume > parent.envelopeVolume)
    ),
    ballast: createNumberSchema({ ...getQuantityRules(units.mass, 1, 10_000), isCoarse: true }),
  });
}

/** Validates the fields of the chosen balloon type only. */
export function createProfileSchema(units: DisplayUnits): Lazy<unknown> {
  return lazy((values: ProfileFormValues) =>
    values.type === "gas" ? createGasSchema(units, values) : createHotAirSchema(units, values)
  );
}

/** `values` must be valid. */
export function parseProfile(
  id: string,
  values: ProfileFormValues,
  units: DisplayUnits
): BalloonProfile {
  const convertMass = (mass: number): number => convertToBaseUnit(mass, units.mass);
  const common = createCommonSchema(units, values).cast(values);
  const base = {
    climbRateMs: convertToBaseUnit(common.climbRate, units.verticalSpeed),
    descentRateMs: convertToBaseUnit(common.descentRate, units.verticalSpeed),
    emptyMassKg: common.emptyMass === null ? null : convertMass(common.emptyMass),
    envelopeVolumeM3: convertToBaseUnit(common.envelopeVolume, values.volumeUnit),
    id,
    maxTakeoffMassKg: common.maxTakeoffMass === null ? null : convertMass(common.maxTakeoffMass),
    name: common.name,
    reserveMin: common.reserve,
    surfaceWindLimitMs: convertToBaseUnit(common.surfaceWindLimit, units.speed),
  };
  if (values.type === "gas") {
    const gas = createGasSchema(units, values).cast(values);
    return {
      ...base,
      ballastKg: convertMass(gas.ballast),
      gasM3: convertToBaseUnit(gas.gasVolume ?? gas.envelopeVolume, values.volumeUnit),
      gasType: values.gasType,
      type: "gas",
    };
  }
  const hotAir = createHotAirSchema(units, values).cast(values);
  const fuelUnitSizeKg = getFuelUnitSizeKg(values.tankUnit);
  return {
    ...base,
    burnKgPerHour: hotAir.burnRate * fuelUnitSizeKg,
    envelopeTemperatureC: convertToCelsius(hotAir.envelopeTemperature, units.temperature),
    tanks: hotAir.tanks.map((tank) => ({
      capacityKg: tank.capacity * fuelUnitSizeKg,
      id: tank.id,
    })),
    type: "hotAir",
  };
}
