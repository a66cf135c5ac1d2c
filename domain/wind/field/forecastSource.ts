import { normalizeLongitude } from "@/domain/geo/angles";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { ForecastProfile, SurfaceLevel, WindForecast } from "@/domain/wind/forecast";
import { FORECAST_VARIANCE, getDepartureVariance, type WindErrorModel } from "./windErrorModel";
import type { WindQuery, WindReading, WindSource } from "./windSource";
import { convertToVector, interpolateWind, type WindLevel } from "./windVector";

/** How far past its last node and time a forecast still counts as covering a query. */
const COVERAGE_MARGIN_DEG = 0.05;
const COVERAGE_MARGIN_HOURS = 0.5;
/** Weather moves about one degree in this time, which converts distance outside the grid to age. */
const HOURS_PER_DEGREE = 3;

interface AxisPosition {
  /** The distance beyond the nearer end of the axis; 0 inside. */
  excess: number;
  index: number;
  /** The weight of the node after `index`. */
  fraction: number;
}

interface WeightedProfile {
  profile: ForecastProfile;
  weight: number;
}

function locateOnAxis(axis: readonly number[], value: number): AxisPosition {
  const lastIndex = axis.length - 1;
  if (value <= axis[0]) {
    return { excess: axis[0] - value, fraction: 0, index: 0 };
  }
  if (value >= axis[lastIndex]) {
    return { excess: value - axis[lastIndex], fraction: 0, index: lastIndex };
  }
  // Axes are nearly regular, so the proportional index is at most a few nodes off.
  let index = Math.floor(((value - axis[0]) / (axis[lastIndex] - axis[0])) * lastIndex);
  while (axis[index] > value) {
    index -= 1;
  }
  while (axis[index + 1] <= value) {
    index += 1;
  }
  return { excess: 0, fraction: (value - axis[index]) / (axis[index + 1] - axis[index]), index };
}

/** Returns the profiles at the corners of the query's grid cell, with trilinear weights. */
function locateCell(forecast: WindForecast, query: WindQuery) {
  const centerLon = forecast.lons[Math.floor(forecast.lons.length / 2)];
  const time = locateOnAxis(forecast.times, query.t);
  const lat = locateOnAxis(forecast.lats, query.lat);
  const lon = locateOnAxis(forecast.lons, centerLon + normalizeLongitude(query.lon - centerLon));
  const corners: WeightedProfile[] = [];
  for (let timeOffset = 0; timeOffset <= Math.ceil(time.fraction); timeOffset += 1) {
    const timeWeight = Math.abs(1 - timeOffset - time.fraction);
    for (let latOffset = 0; latOffset <= Math.ceil(lat.fraction); latOffset += 1) {
      const row = forecast.profiles[time.index + timeOffset][lat.index + latOffset];
      const rowWeight = timeWeight * Math.abs(1 - latOffset - lat.fraction);
      corners.push({ profile: row[lon.index], weight: rowWeight * (1 - lon.fraction) });
      if (lon.fraction > 0) {
        corners.push({ profile: row[lon.index + 1], weight: rowWeight * lon.fraction });
      }
    }
  }
  return {
    corners,
    excessDeg: Math.max(lat.excess, lon.excess),
    excessHours: time.excess / MILLIS_PER_HOUR,
  };
}

function convertSurfaceLevel(level: SurfaceLevel, groundM: number): WindLevel {
  const { directionDeg, heightAglM, speedMs } = level;
  return { altitudeM: groundM + heightAglM, directionDeg, speedMs };
}

/** Pressure levels count only above the ground and above the surface levels. */
function getLevelAltitudes(profile: ForecastProfile, groundM: number): number[] {
  const floorM = groundM + (profile.surfaceLevels.at(-1)?.heightAglM ?? 0);
  return [
    ...profile.surfaceLevels.map((level) => groundM + level.heightAglM),
    ...profile.levels.map((level) => level.altitudeM).filter((altitudeM) => altitudeM >= floorM),
  ];
}

/** Returns the wind between `lower` and `upper` at `altM`. Without one of them, the other holds. */
function readBetweenLevels(
  lower: WindLevel | undefined,
  upper: WindLevel | undefined,
  altM: number
): WindLevel | undefined {
  if (!(lower && upper)) {
    return lower ?? upper;
  }
  const fraction = (altM - lower.altitudeM) / (upper.altitudeM - lower.altitudeM);
  const { directionDeg, speedMs } = interpolateWind(lower, upper, fraction);
  return { altitudeM: altM, directionDeg, speedMs };
}

/** Returns the wind at `altM`, or the nearest level, among the levels that `groundM` admits. */
function readProfile(
  { levels, surfaceLevels }: ForecastProfile,
  altM: number,
  groundM: number
): WindLevel {
  let surfaceLevel: SurfaceLevel | undefined;
  let upperSurfaceLevel: SurfaceLevel | undefined;
  // An index loop, because this runs eight times for each lookup and an iterator costs more without a JIT.
  for (
    let surfaceIndex = 0;
    surfaceIndex < surfaceLevels.length && !upperSurfaceLevel;
    surfaceIndex += 1
  ) {
    if (groundM + surfaceLevels[surfaceIndex].heightAglM < altM) {
      surfaceLevel = surfaceLevels[surfaceIndex];
    } else {
      upperSurfaceLevel = surfaceLevels[surfaceIndex];
    }
  }
  let lower: WindLevel | undefined;
  let upper = upperSurfaceLevel && convertSurfaceLevel(upperSurfaceLevel, groundM);
  if (!upper) {
    const floorM = groundM + (surfaceLevel?.heightAglM ?? 0);
    const searchM = floorM > altM ? floorM : altM;
    let index = 0;
    while (index < levels.length && levels[index].altitudeM < searchM) {
      index += 1;
    }
    lower = index > 0 && levels[index - 1].altitudeM >= floorM ? levels[index - 1] : undefined;
    upper = levels[index];
  }
  lower ??= surfaceLevel && convertSurfaceLevel(surfaceLevel, groundM);
  return readBetweenLevels(lower, upper, altM) ?? (levels.at(-1) as WindLevel);
}

function getNearestProfile(forecast: WindForecast, query: WindQuery): ForecastProfile {
  const { corners } = locateCell(forecast, query);
  return corners.reduce((best, corner) => (corner.weight > best.weight ? corner : best)).profile;
}

function readForecast(
  forecast: WindForecast,
  model: WindErrorModel,
  query: WindQuery
): WindReading {
  const { corners, excessDeg, excessHours } = locateCell(forecast, query);
  let eastMs = 0;
  let northMs = 0;
  let dataOffsetM = 0;
  for (const { profile, weight } of corners) {
    const level = readProfile(profile, query.altM, query.groundM);
    const vector = convertToVector(level);
    eastMs += weight * vector.eastMs;
    northMs += weight * vector.northMs;
    dataOffsetM += weight * (level.altitudeM - query.altM);
  }
  const ageMillis = (excessHours + excessDeg * HOURS_PER_DEGREE) * MILLIS_PER_HOUR;
  return {
    dataAltitudeM: query.altM + dataOffsetM,
    eastMs,
    isOutsideForecast: excessDeg > COVERAGE_MARGIN_DEG || excessHours > COVERAGE_MARGIN_HOURS,
    northMs,
    source: "forecast",
    validAt: forecast.fetchedAt,
    variance: FORECAST_VARIANCE + getDepartureVariance(model, dataOffsetM, ageMillis),
  };
}

/** Returns whether every node of `forecast` has a wind, which interpolation requires. */
export function isCompleteForecast({ profiles }: WindForecast): boolean {
  const hasWind = (profile: ForecastProfile) =>
    profile.levels.length + profile.surfaceLevels.length > 0;
  return profiles.length > 0 && profiles.every((rows) => rows.every((row) => row.every(hasWind)));
}

/** Returns the gust at the nearest node and time, or null where the model has none. */
export function getForecastGustMs(forecast: WindForecast, query: WindQuery): number | null {
  return getNearestProfile(forecast, query).gustMs;
}

/** Interpolates as a sounding in altitude, and by components between grid nodes and times. */
export function createForecastSource(forecast: WindForecast, model: WindErrorModel): WindSource {
  return {
    getLevelAltitudes: (query) =>
      getLevelAltitudes(getNearestProfile(forecast, query), query.groundM),
    minVariance: FORECAST_VARIANCE,
    readWind: (query) => readForecast(forecast, model, query),
  };
}
