import { getTurnDeg } from "@/domain/geo/angles";
import type { WindField } from "./windField";
import type { WindQuery } from "./windSource";

const REVERSAL_TURN_DEG = 120;
/** Below this speed a direction is noise. */
const CALM_SPEED_MS = 0.5;

/** Adjacent layers so nearly opposite that the crosswind interpolated between them may not exist. */
export interface WindReversal {
  lowerAltitudeM: number;
  turnDeg: number;
  upperAltitudeM: number;
}

/** Returns the reversals above `query` that a balloon between the two altitudes would enter. */
export function findWindReversals(
  field: WindField,
  query: WindQuery,
  minAltitudeM: number,
  maxAltitudeM: number
): WindReversal[] {
  const altitudes = field.getLevelAltitudes(query);
  return altitudes.slice(1).flatMap((upperAltitudeM, index) => {
    const lowerAltitudeM = altitudes[index];
    if (upperAltitudeM <= minAltitudeM || lowerAltitudeM >= maxAltitudeM) {
      return [];
    }
    const lower = field.getWind({ ...query, altM: lowerAltitudeM });
    const upper = field.getWind({ ...query, altM: upperAltitudeM });
    const turnDeg = Math.abs(getTurnDeg(lower.directionDeg, upper.directionDeg));
    const isReversal =
      turnDeg > REVERSAL_TURN_DEG && Math.min(lower.speedMs, upper.speedMs) >= CALM_SPEED_MS;
    return isReversal ? [{ lowerAltitudeM, turnDeg, upperAltitudeM }] : [];
  });
}
