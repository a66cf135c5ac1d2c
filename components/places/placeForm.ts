import { object, string } from "yup";
import { coordinatesSchema } from "@/components/plan/launch/launchForm";
import type { PilotPlace, PilotPlaceKind } from "@/domain/assessment/pilotPlace";
import { parseCoordinates } from "@/domain/geo/coordinates";
import type { DisplayUnits } from "@/domain/units/units";
import { convertToBaseUnit } from "@/domain/units/units";
import { formText } from "@/i18n/common";
import { placesText } from "@/i18n/places";

const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 1000;

/** Round figures in the pilot's unit of length. */
export const PLACE_RADII_M: Record<DisplayUnits["length"], number[]> = {
  ft: [300, 750, 1500, 3000].map((feet) => convertToBaseUnit(feet, "ft")),
  m: [100, 250, 500, 1000],
};

export interface PlaceFormValues {
  coordinates: string;
  kind: PilotPlaceKind;
  name: string;
  notes: string;
  radiusM: number;
}

export const placeSchema = object({
  coordinates: coordinatesSchema,
  name: string()
    .trim()
    .required(formText.required)
    .max(MAX_NAME_LENGTH, placesText.form.tooLong(MAX_NAME_LENGTH)),
  notes: string().max(MAX_NOTES_LENGTH, placesText.form.tooLong(MAX_NOTES_LENGTH)),
});

/** Returns null while the coordinates are not valid. */
export function parsePlace(values: PlaceFormValues): Omit<PilotPlace, "id"> | null {
  const { coordinates, kind, name, notes, radiusM } = values;
  const result = parseCoordinates(coordinates);
  return result.kind === "position"
    ? { ...result.position, kind, name: name.trim(), notes: notes.trim(), radiusM }
    : null;
}
