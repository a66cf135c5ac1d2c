import { array, type InferType, mixed, number, object, string } from "yup";
import { createOptionalNumberSchema } from "@/components/forms/numberSchema";
import { formatQuantityInput, getQuantityRules } from "@/components/forms/quantityRules";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import {
  convertFromSupplyAmount,
  convertToSupplyAmount,
  type FuelUnit,
  type SupplyCapacity,
} from "@/domain/consumables/supplyUnits";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { getConsumableCapacityKg, getConsumableKg } from "@/domain/planning/loadSheet";
import { type PlanLoad, readLaunchEntry } from "@/domain/planning/planDraft";
import { parseDecimal } from "@/domain/units/parseDecimal";
import {
  convertFromCelsius,
  convertToBaseUnit,
  convertToCelsius,
  type DisplayUnits,
} from "@/domain/units/units";
import { formText } from "@/i18n/common";
import { formatInputNumber } from "@/i18n/formatter";

/** A full load that is typed as it is displayed can exceed the capacity by its rounding. */
const ROUNDING_ALLOWANCE_KG = 0.5;

export interface LoadFormValues {
  consumable: string;
  /** Always the mass unit for ballast. A percentage is of all tanks together. */
  consumableUnit: FuelUnit;
  equipment: string;
  /** `rowId` identifies a row while rows are added and removed. */
  occupants: { mass: string; name: string; rowId: number }[];
  temperature: string;
}

function getTotalCapacity(profile: BalloonProfile): SupplyCapacity {
  return { capacity: getConsumableCapacityKg(profile) };
}

function formatConsumableInput(massKg: number, unit: FuelUnit, profile: BalloonProfile): string {
  return formatInputNumber(convertFromSupplyAmount(massKg, unit, getTotalCapacity(profile)));
}

/** Returns `values` with the same fuel expressed in `unit`. Text that is not a number is kept. */
export function changeConsumableUnit(
  values: LoadFormValues,
  unit: FuelUnit,
  profile: BalloonProfile
): LoadFormValues {
  const parsed = parseDecimal(values.consumable);
  if (parsed.kind !== "number") {
    return { ...values, consumableUnit: unit };
  }
  const massKg = convertToSupplyAmount(
    parsed.value,
    values.consumableUnit,
    getTotalCapacity(profile)
  );
  return {
    ...values,
    consumable: formatConsumableInput(massKg, unit, profile),
    consumableUnit: unit,
  };
}

/** A null `fuelUnit` follows `units`. */
export function createLoadFormValues(
  { launchTime, load }: FlightPlan,
  profile: BalloonProfile,
  units: DisplayUnits,
  fuelUnit: FuelUnit | null
): LoadFormValues {
  const consumableUnit = profile.type === "gas" ? units.mass : (fuelUnit ?? units.mass);
  const temperatureC = readLaunchEntry(load.launchTemperatureC, launchTime);
  const occupants = load.occupants.length > 0 ? load.occupants : [{ massKg: null, name: "" }];
  return {
    consumable:
      load.consumableKg === null
        ? ""
        : formatConsumableInput(getConsumableKg(profile, load), consumableUnit, profile),
    consumableUnit,
    equipment: formatQuantityInput(load.equipmentKg, units.mass),
    occupants: occupants.map(({ massKg, name }, rowId) => ({
      mass: formatQuantityInput(massKg, units.mass),
      name,
      rowId,
    })),
    temperature:
      temperatureC === null
        ? ""
        : formatInputNumber(convertFromCelsius(temperatureC, units.temperature)),
  };
}

function createConsumableSchema(profile: BalloonProfile, unit: FuelUnit) {
  const maxKg = getConsumableCapacityKg(profile) + ROUNDING_ALLOWANCE_KG;
  const max = unit === "%" ? 100 : convertFromSupplyAmount(maxKg, unit, getTotalCapacity(profile));
  return createOptionalNumberSchema({ isCoarse: true, max, min: 0, unit });
}

export function createLoadSchema(profile: BalloonProfile, units: DisplayUnits) {
  const occupantSchema = object({
    // Only a lone row may stay without a mass, since the load is then reported as not checked.
    mass: createOptionalNumberSchema(getQuantityRules(units.mass, 5, 250)).test(
      "has-mass",
      formText.required,
      (mass, { from }) => mass !== null || from?.[1].value.occupants.length === 1
    ),
    name: string().trim().default(""),
    rowId: number().required(),
  });
  return object({
    consumable: number()
      .nullable()
      .defined()
      .when("consumableUnit", ([unit]) => createConsumableSchema(profile, unit)),
    consumableUnit: mixed<FuelUnit>().required(),
    equipment: createOptionalNumberSchema({
      ...getQuantityRules(units.mass, 0, 2000),
      isCoarse: true,
    }),
    occupants: array(occupantSchema).required(),
    temperature: createOptionalNumberSchema({
      max: convertFromCelsius(55, units.temperature),
      min: convertFromCelsius(-50, units.temperature),
      unit: units.temperature,
    }),
  });
}

export type ParsedLoadForm = InferType<ReturnType<typeof createLoadSchema>>;

export function convertToPlanLoad(
  form: ParsedLoadForm,
  { launchTime }: FlightPlan,
  profile: BalloonProfile,
  units: DisplayUnits
): PlanLoad {
  const { consumable, consumableUnit, equipment, occupants, temperature } = form;
  return {
    consumableKg:
      consumable === null
        ? null
        : convertToSupplyAmount(consumable, consumableUnit, getTotalCapacity(profile)),
    equipmentKg: convertToBaseUnit(equipment ?? 0, units.mass),
    launchTemperatureC:
      temperature === null
        ? null
        : { launchTime, value: convertToCelsius(temperature, units.temperature) },
    occupants: occupants.flatMap(({ mass, name }) =>
      mass === null ? [] : { massKg: convertToBaseUnit(mass, units.mass), name }
    ),
  };
}
