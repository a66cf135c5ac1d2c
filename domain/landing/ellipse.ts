import { normalizeBearing, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Ellipse, LatLon } from "@/domain/geo/position";
import { applyOffset, getOffset, type Offset } from "./offset";

const OUTSIDE_PROBABILITY = 0.1;

/** The radius, in standard deviations, of the circle that holds 90% of a round normal scatter. */
export const RADIUS_90_PER_SIGMA = Math.sqrt(-2 * Math.log(OUTSIDE_PROBABILITY));

/**
 * Returns the squared Mahalanobis radius that holds 90% of new samples when the covariance comes
 * from `sampleCount` samples (Hotelling's prediction region): 5.03 for 50, 4.605 in the limit.
 */
function getCoverageFactor(sampleCount: number): number {
  const quantile = OUTSIDE_PROBABILITY ** (-2 / (sampleCount - 2)) - 1;
  return ((sampleCount ** 2 - 1) / sampleCount) * quantile;
}

/** Returns the 90% ellipse of at least three `offsets` from `origin`. */
export function fitEllipse(origin: LatLon, offsets: readonly Offset[]): Ellipse {
  const count = offsets.length;
  const mean = {
    eastM: offsets.reduce((sum, offset) => sum + offset.eastM, 0) / count,
    northM: offsets.reduce((sum, offset) => sum + offset.northM, 0) / count,
  };
  let eastSquares = 0;
  let northSquares = 0;
  let products = 0;
  for (const offset of offsets) {
    const eastM = offset.eastM - mean.eastM;
    const northM = offset.northM - mean.northM;
    eastSquares += eastM * eastM;
    northSquares += northM * northM;
    products += eastM * northM;
  }
  const scale = getCoverageFactor(count) / (count - 1);
  const eigenvalueMean = (eastSquares + northSquares) / 2;
  const eigenvalueSpread = Math.hypot((northSquares - eastSquares) / 2, products);
  const majorAxis = Math.atan2(2 * products, northSquares - eastSquares) / 2;
  return {
    ...applyOffset(origin, mean),
    bearingDeg: normalizeBearing(majorAxis / RADIANS_PER_DEGREE) % 180,
    semiMajorM: Math.sqrt(scale * (eigenvalueMean + eigenvalueSpread)),
    semiMinorM: Math.sqrt(scale * Math.max(0, eigenvalueMean - eigenvalueSpread)),
  };
}

export function isInsideEllipse(ellipse: Ellipse, position: LatLon): boolean {
  const { eastM, northM } = getOffset(ellipse, position);
  const bearing = ellipse.bearingDeg * RADIANS_PER_DEGREE;
  const alongM = eastM * Math.sin(bearing) + northM * Math.cos(bearing);
  const acrossM = eastM * Math.cos(bearing) - northM * Math.sin(bearing);
  return Math.hypot(alongM / ellipse.semiMajorM, acrossM / ellipse.semiMinorM) <= 1;
}

/** Returns the radius of the circle with the same area. */
export function getEllipseRadiusM(ellipse: Ellipse): number {
  return Math.sqrt(ellipse.semiMajorM * ellipse.semiMinorM);
}
