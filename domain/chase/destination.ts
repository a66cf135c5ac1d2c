import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";

/** Within this distance of its centre, the balloon counts as landed in the intended field. */
const FIELD_RADIUS_M = 400;

export interface Destination {
  kind: "access" | "field" | "landing" | "balloon";
  position: LatLon;
}

interface DestinationInput {
  balloon: LatLon | null;
  field: (LatLon & { access: LatLon | null }) | null;
  hasLanded: boolean;
  predictedLanding: LatLon | null;
}

/** Returns where the driver should drive, or null while nothing is known. */
export function chooseDestination({
  balloon,
  field,
  hasLanded,
  predictedLanding,
}: DestinationInput): Destination | null {
  if (hasLanded && balloon) {
    return field?.access && getDistanceM(field, balloon) <= FIELD_RADIUS_M
      ? { kind: "access", position: field.access }
      : { kind: "balloon", position: balloon };
  }
  if (field) {
    return field.access
      ? { kind: "access", position: field.access }
      : { kind: "field", position: field };
  }
  if (predictedLanding) {
    return { kind: "landing", position: predictedLanding };
  }
  return balloon && { kind: "balloon", position: balloon };
}
