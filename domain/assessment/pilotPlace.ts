import type { LatLon } from "@/domain/geo/position";

export type PilotPlaceKind = "welcome" | "avoid";

/** A spot that the pilot knows: a landowner who welcomes balloons, or livestock to stay away from. */
export interface PilotPlace extends LatLon {
  id: string;
  kind: PilotPlaceKind;
  name: string;
  notes: string;
  radiusM: number;
}
