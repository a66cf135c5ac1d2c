import { getTurnDeg, normalizeBearing, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Wind } from "@/domain/wind/windLayer";

/** The velocity of the air, and so of the balloon. */
export interface WindVector {
  eastMs: number;
  northMs: number;
}

export function convertToVector({ directionDeg, speedMs }: Wind): WindVector {
  const direction = directionDeg * RADIANS_PER_DEGREE;
  return { eastMs: -speedMs * Math.sin(direction), northMs: -speedMs * Math.cos(direction) };
}

export function convertToWind({ eastMs, northMs }: WindVector): Wind {
  return {
    directionDeg: normalizeBearing(Math.atan2(-eastMs, -northMs) / RADIANS_PER_DEGREE),
    speedMs: Math.hypot(eastMs, northMs),
  };
}

/**
 * Interpolates speed linearly and direction by the shortest arc; `fraction` 0 is `lower`.
 * A calm layer has no direction, so the other layer's direction applies.
 */
export function interpolateWind(lower: Wind, upper: Wind, fraction: number): Wind {
  const lowerDeg = lower.speedMs === 0 ? upper.directionDeg : lower.directionDeg;
  const turnDeg = upper.speedMs === 0 ? 0 : getTurnDeg(lowerDeg, upper.directionDeg);
  return {
    directionDeg: normalizeBearing(lowerDeg + fraction * turnDeg),
    speedMs: lower.speedMs + fraction * (upper.speedMs - lower.speedMs),
  };
}

export interface WindLevel extends Wind {
  altitudeM: number;
}

/** Returns the wind at `altitudeM` from ascending, non-empty `levels`. Outside them the nearest holds. */
export function interpolateLevels(levels: readonly WindLevel[], altitudeM: number): Wind {
  let upperIndex = 0;
  while (upperIndex < levels.length - 1 && levels[upperIndex].altitudeM < altitudeM) {
    upperIndex += 1;
  }
  const upper = levels[upperIndex];
  if (upperIndex === 0 || upper.altitudeM <= altitudeM) {
    return upper;
  }
  const lower = levels[upperIndex - 1];
  const fraction = (altitudeM - lower.altitudeM) / (upper.altitudeM - lower.altitudeM);
  return interpolateWind(lower, upper, fraction);
}

/** Returns the altitude within ascending, non-empty `levels` that is nearest to `altitudeM`. */
export function clampToLevels(levels: readonly WindLevel[], altitudeM: number): number {
  const highest = levels.at(-1) ?? levels[0];
  return Math.min(Math.max(altitudeM, levels[0].altitudeM), highest.altitudeM);
}
