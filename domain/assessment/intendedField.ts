import type { LatLon } from "@/domain/geo/position";
import type { AccessPoint, CandidateField, FieldKind } from "@/domain/terrain/groundData";
import type { EpochMillis } from "@/domain/time/epoch";

/** The field that the pilot means to land in. Plain data: it is stored and sent to the crew. */
export interface IntendedField extends LatLon {
  access: AccessPoint | null;
  areaM2: number;
  chosenAt: EpochMillis;
  id: string;
  kind: FieldKind;
  outline: LatLon[];
}

export function createIntendedField(field: CandidateField, chosenAt: EpochMillis): IntendedField {
  const { access, areaM2, id, kind, lat, lon } = field;
  return { access, areaM2, chosenAt, id, kind, lat, lon, outline: field.getOutline() };
}
