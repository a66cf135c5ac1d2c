import { object, string } from "yup";
import { createOptionalNumberSchema } from "@/components/forms/numberSchema";
import { formatQuantityInput, getQuantityRules } from "@/components/forms/quantityRules";
import { formatCoordinates, parseCoordinates } from "@/domain/geo/coordinates";
import type { LaunchPoint } from "@/domain/planning/launchSite";
import { type AltitudeUnit, convertToBaseUnit } from "@/domain/units/units";
import { launchText } from "@/i18n/plan";
import { MIN_ALTITUDE_M } from "../altitude/stepForm";

const MAX_ELEVATION_M = 6000;

export interface LaunchFormValues {
  coordinates: string;
  elevation: string;
  name: string;
}

export function createLaunchFormValues(
  launch: LaunchPoint | null,
  unit: AltitudeUnit
): LaunchFormValues {
  return {
    coordinates: launch ? formatCoordinates(launch) : "",
    elevation: formatQuantityInput(launch?.elevationM ?? null, unit, 0),
    name: launch?.name ?? "",
  };
}

export const coordinatesSchema = string().test("coordinates", (text, { createError }) => {
  const result = parseCoordinates(text ?? "");
  return (
    result.kind === "position" ||
    createError({ message: launchText.coordinateErrors[result.error] })
  );
});

export function createLaunchSchema(unit: AltitudeUnit) {
  return object({
    coordinates: coordinatesSchema,
    elevation: createOptionalNumberSchema({
      ...getQuantityRules(unit, MIN_ALTITUDE_M, MAX_ELEVATION_M),
      isCoarse: true,
    }),
    name: string().trim(),
  });
}

/** Returns null when the coordinates are invalid. The other fields must be valid. */
export function parseLaunchPoint(values: LaunchFormValues, unit: AltitudeUnit): LaunchPoint | null {
  const result = parseCoordinates(values.coordinates);
  if (result.kind === "error") {
    return null;
  }
  const { elevation, name } = createLaunchSchema(unit).cast(values);
  const elevationM = elevation === null ? null : convertToBaseUnit(elevation, unit);
  return { ...result.position, elevationM, name: name || null };
}
