import { array, type InferType, number, object, string } from "yup";
import { createOptionalNumberSchema } from "@/components/forms/numberSchema";
import { formatQuantityInput, getQuantityRules } from "@/components/forms/quantityRules";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { getConsumableCapacityKg, getConsumableKg } from "@/domain/planning/loadSheet";
import { type PlanLoad, readLaunchEntry } from "@/domain/planning/planDraft";
import type { EpochMillis } from "@/domain/time/epoch";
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
  equipment: string;
  /** `rowId` identifies a row while rows are added and removed. */
  occupants: { mass: string; name: string; rowId: number }[];
  temperature: string;
}

export function createLoadFormValues(
  { launchTime, load }: FlightPlan,
  profile: BalloonProfile,
  units: DisplayUnits
): LoadFormValues {
  const temperatureC = readLaunchEntry(load.launchTemperatureC, launchTime);
  const occupants = load.occupants.length > 0 ? load.occupants : [{ massKg: null, name: "" }];
  return {
    consumable: formatQuantityInput(
      load.consumableKg === null ? null : getConsumableKg(profile, load),
      units.mass
    ),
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

export function createLoadSchema(profile: BalloonProfile, units: DisplayUnits) {
  const maxConsumableKg = getConsumableCapacityKg(profile) + ROUNDING_ALLOWANCE_KG;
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
    consumable: createOptionalNumberSchema({
      ...getQuantityRules(units.mass, 0, maxConsumableKg),
      isCoarse: true,
    }),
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
  launchTime: EpochMillis,
  units: DisplayUnits
): PlanLoad {
  const { consumable, equipment, occupants, temperature } = form;
  return {
    consumableKg: consumable === null ? null : convertToBaseUnit(consumable, units.mass),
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
