import { magvar } from "magvar";
import { normalizeBearing, reverseDirection } from "@/domain/geo/angles";
import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";
import type { AltitudeUnit, SpeedUnit } from "@/domain/units/units";

export const MAX_WIND_SPEED_MS = 150;
export const MIN_WIND_ALTITUDE_M = -500;
export const MAX_WIND_ALTITUDE_M = 50_000;

export type DirectionSense = "from" | "to";
export type NorthReference = "true" | "magnetic";

/** How the numbers of a wind table are to be read. */
export interface WindConventions {
  altitudeUnit: AltitudeUnit;
  altitudeReference: "msl" | "agl";
  speedUnit: SpeedUnit;
  directionSense: DirectionSense;
  north: NorthReference;
}

/** Returns the magnetic declination of the World Magnetic Model, positive east. */
export function getDeclinationDeg({ lat, lon }: LatLon, time: EpochMillis): number {
  return magvar(lat, lon, 0, new Date(time));
}

/** Converts between a "from" direction and the same wind quoted in `sense`, in either order. */
export function applyDirectionSense(directionDeg: number, sense: DirectionSense): number {
  return sense === "to" ? reverseDirection(directionDeg) : normalizeBearing(directionDeg);
}

export function convertToTrueBearing(
  bearingDeg: number,
  north: NorthReference,
  declinationDeg: number
): number {
  return normalizeBearing(north === "magnetic" ? bearingDeg + declinationDeg : bearingDeg);
}
