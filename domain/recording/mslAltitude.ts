import type { LocationFix } from "./locationFix";

/** Returns the height of the geoid above the WGS 84 ellipsoid. */
export type GeoidModel = (lat: number, lon: number) => number;

/** Returns null for a fix without an altitude. */
export function getMslAltitudeM(fix: LocationFix, getGeoidHeightM: GeoidModel): number | null {
  if (fix.altitudeM === null || fix.altitudeDatum === "msl") {
    return fix.altitudeM;
  }
  return fix.altitudeM - getGeoidHeightM(fix.lat, fix.lon);
}
