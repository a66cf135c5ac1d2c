import { object, string } from "yup";
import { coordinatesSchema } from "@/components/plan/launch/launchForm";
import type { PilotPlace, PilotPlaceKind } from "@/domain/assessment/pilotPlace";
import { parseCoordinates } from "@/domain/geo/coordinates";
import { formText } from "@/i18n/common";
import { placesText } from "@/i18n/places";

const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 1000;

export const PLACE_RADII_M = [100, 250, 500, 1000];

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
