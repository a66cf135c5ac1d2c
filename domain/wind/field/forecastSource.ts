import { normalizeLongitude } from "@/domain/geo/angles";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { ForecastProfile, WindForecast } from "@/domain/wind/forecast";
import { FORECAST_VARIANCE, getDepartureVariance, type WindErrorModel } from "./windErrorModel";
import type { WindQuery, WindReading, WindSource } from "./windSource";
import { clampToLevels, convertToVector, interpolateLevels, type WindLevel } from "./windVector";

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

/** Returns the surface levels placed on `groundM`, then the pressure levels above them. */
function getLevelsAboveGround(profile: ForecastProfile, groundM: number): WindLevel[] {
  const surfaceLevels = profile.surfaceLevels.map(({ directionDeg, heightAglM, speedMs }) => ({
    altitudeM: groundM + heightAglM,
    directionDeg,
    speedMs,
  }));
  const floorM = surfaceLevels.at(-1)?.altitudeM ?? groundM;
  const levels = [...surfaceLevels, ...profile.levels.filter((level) => level.altitudeM >= floorM)];
  return levels.length > 0 ? levels : profile.levels.slice(-1);
}

/** Returns the levels that decide the wind at `query`, without copying them when it is aloft. */
function getRelevantLevels(profile: ForecastProfile, { altM, groundM }: WindQuery): WindLevel[] {
  const { levels, surfaceLevels } = profile;
  const floorM = groundM + (surfaceLevels.at(-1)?.heightAglM ?? 0);
  let index = 0;
  while (index < levels.length && levels[index].altitudeM < floorM) {
    index += 1;
  }
  const isAloft = index < levels.length && levels[index].altitudeM <= altM;
  return isAloft ? levels : getLevelsAboveGround(profile, groundM);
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
    const levels = getRelevantLevels(profile, query);
    const vector = convertToVector(interpolateLevels(levels, query.altM));
    eastMs += weight * vector.eastMs;
    northMs += weight * vector.northMs;
    dataOffsetM += weight * (clampToLevels(levels, query.altM) - query.altM);
  }
  const ageHours = excessHours + excessDeg * HOURS_PER_DEGREE;
  return {
    dataAltitudeM: query.altM + dataOffsetM,
    eastMs,
    isOutsideForecast: excessDeg > COVERAGE_MARGIN_DEG || excessHours > COVERAGE_MARGIN_HOURS,
    northMs,
    source: "forecast",
    validAt: forecast.fetchedAt,
    variance: FORECAST_VARIANCE + getDepartureVariance(model, Math.abs(dataOffsetM), ageHours),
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
      getLevelsAboveGround(getNearestProfile(forecast, query), query.groundM).map(
        (level) => level.altitudeM
      ),
    readWind: (query) => readForecast(forecast, model, query),
  };
}
