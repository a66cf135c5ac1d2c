export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent bearing in [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the equivalent longitude in [-180, 180). A longitude in that range is returned unchanged. */
export function normalizeLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : normalizeBearing(lon + 180) - 180;
}

/** Returns the shortest turn in (-180, 180], positive clockwise. An exact reversal is clockwise. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  const clockwiseDeg = normalizeBearing(toDeg - fromDeg);
  return clockwiseDeg > 180 ? clockwiseDeg - 360 : clockwiseDeg;
}

/** Converts between the direction a wind blows from and the direction it blows toward. */
export function reverseDirection(directionDeg: number): number {
  return normalizeBearing(directionDeg + 180);
}
