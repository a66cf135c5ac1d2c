import type { EpochMillis } from "@/domain/time/epoch";
import type { Wind, WindLayer } from "./windLayer";

export interface ForecastLevel extends Wind {
  /** Above mean sea level. */
  altitudeM: number;
}

export interface SurfaceLevel extends Wind {
  /** Above the ground, such as 10 or 100. */
  heightAglM: number;
}

/** The model's winds above one grid node at one time. */
export interface ForecastProfile {
  gustMs: number | null;
  /** Pressure levels in ascending altitude. Some can lie below the real ground. */
  levels: ForecastLevel[];
  /** The model's smoothed ground, where the file has it. */
  surfaceElevationM: number | null;
  /** Winds at fixed heights above the ground in ascending order; empty where the file has none. */
  surfaceLevels: SurfaceLevel[];
}

/** Model winds on a small regular grid, over time. */
export interface WindForecast {
  fetchedAt: EpochMillis;
  /** True for generated winds that describe no real weather. */
  isSample: boolean;
  /** Null for a reanalysis, or a file that names no model run. */
  issuedAt: EpochMillis | null;
  /** Ascending. */
  lats: number[];
  /** Ascending without a jump, so values pass 180 in a grid across the antimeridian. */
  lons: number[];
  modelName: string;
  /** Indexed by time, then latitude, then longitude. */
  profiles: ForecastProfile[][][];
  /** Ascending. */
  times: EpochMillis[];
}

/** Everything that is known about the wind for a prediction. */
export interface WindInputs {
  forecast: WindForecast | null;
  /** Typed soundings and measurements, in any order. */
  layers: readonly WindLayer[];
}
