import { getTurnDeg } from "@/domain/geo/angles";
import type { LatLon } from "@/domain/geo/position";
import { type EpochMillis, MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { getLocalMoment } from "@/domain/time/timeZone";
import { type AltitudeUnit, convertToBaseUnit } from "@/domain/units/units";
import type { WindEstimate, WindField } from "./field/windField";

/** Heights above the ground, in ascending round figures of each unit. */
const TABLE_HEIGHTS: Record<AltitudeUnit, { low: number[]; high: number[] }> = {
  ft: { high: [7000, 10_000, 13_000, 16_000], low: [30, 500, 1000, 2000, 3000, 5000] },
  m: { high: [2000, 3000, 4000, 5000], low: [10, 150, 300, 600, 900, 1500] },
};
/** Further than this from any layer, a wind is the nearest layer's and is marked as an estimate. */
const MAX_DATA_DISTANCE_M = 100;
/** Below this speed a direction says little about where the balloon goes. */
export const CALM_SPEED_MS = 0.25;

export interface WindSite extends LatLon {
  groundM: number;
}

export interface HeightWind extends WindEstimate {
  heightAglM: number;
  isEstimate: boolean;
}

export function getTableHeightsM(unit: AltitudeUnit, includesHighLevels: boolean): number[] {
  const { high, low } = TABLE_HEIGHTS[unit];
  return [...low, ...(includesHighLevels ? high : [])].map((height) =>
    convertToBaseUnit(height, unit)
  );
}

export function getHeightWinds(
  field: WindField,
  site: WindSite,
  heightsAglM: readonly number[],
  time: EpochMillis
): HeightWind[] {
  return heightsAglM.map((heightAglM) => {
    const altM = site.groundM + heightAglM;
    const wind = field.getWind({
      altM,
      groundM: site.groundM,
      lat: site.lat,
      lon: site.lon,
      t: time,
    });
    const isEstimate = Math.abs(wind.dataAltitudeM - altM) > MAX_DATA_DISTANCE_M;
    return { ...wind, heightAglM, isEstimate };
  });
}

/** Returns the angle of the fan of tracks that `winds`, in ascending height, can steer within. */
export function getSteeringRangeDeg(winds: readonly HeightWind[]): number {
  const movingWinds = winds.filter((wind) => wind.speedMs >= CALM_SPEED_MS);
  let turnDeg = 0;
  let leftmostDeg = 0;
  let rightmostDeg = 0;
  for (let index = 1; index < movingWinds.length; index += 1) {
    turnDeg += getTurnDeg(movingWinds[index - 1].directionDeg, movingWinds[index].directionDeg);
    leftmostDeg = Math.min(leftmostDeg, turnDeg);
    rightmostDeg = Math.max(rightmostDeg, turnDeg);
  }
  return Math.min(360, rightmostDeg - leftmostDeg);
}

/** Returns the whole local hours within ascending `times`, or `times` if they span none. */
export function getTableHours(times: readonly EpochMillis[], timeZone: string): EpochMillis[] {
  const hourStart = getLocalMoment(times[0], timeZone).startOf("hour").valueOf();
  const firstHour = hourStart < times[0] ? hourStart + MILLIS_PER_HOUR : hourStart;
  const hourCount = Math.floor((Math.max(...times) - firstHour) / MILLIS_PER_HOUR) + 1;
  return hourCount > 0
    ? Array.from({ length: hourCount }, (_, index) => firstHour + index * MILLIS_PER_HOUR)
    : [...times];
}
