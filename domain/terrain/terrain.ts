export interface ElevationSample {
  /** Above mean sea level. */
  elevationM: number;
  /** The spacing of the source grid. */
  resolutionM: number;
  /** The error that nine in ten samples of this source stay within. */
  uncertaintyM: number;
}

/** Ground elevation held in memory. Lookups are synchronous and take scalars, for inner loops. */
export interface Terrain {
  /** Returns null where the elevation is unknown. */
  getElevation: (lat: number, lon: number) => ElevationSample | null;
}

const MAX_PRECISE_UNCERTAINTY_M = 20;

/** Returns whether a height above `sample` can be shown as a figure rather than as an estimate. */
export function isPreciseElevation(sample: Pick<ElevationSample, "uncertaintyM">): boolean {
  return sample.uncertaintyM <= MAX_PRECISE_UNCERTAINTY_M;
}
