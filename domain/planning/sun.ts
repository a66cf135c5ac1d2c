import { getPosition, getTimes } from "suncalc";
import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";
import { getLocalMoment } from "@/domain/time/timeZone";

const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

export type Light = "day" | "twilight" | "night";

/** An event that does not occur on the day is null. `dawn` and `dusk` bound civil twilight. */
export interface SunTimes {
  dawn: EpochMillis | null;
  dusk: EpochMillis | null;
  polar: "day" | "night" | null;
  sunrise: EpochMillis | null;
  sunset: EpochMillis | null;
}

/** Returns the sun times of the calendar day that contains `time` in `timeZone`. */
export function getSunTimes(position: LatLon, time: EpochMillis, timeZone: string): SunTimes {
  const utcOffsetMin = getLocalMoment(time, timeZone).utcOffset();
  const times = getTimes(new Date(time), position.lat, position.lon, 0, utcOffsetMin);
  const polarNight = times.alwaysDown ? "night" : null;
  return {
    dawn: times.dawn?.getTime() ?? null,
    dusk: times.dusk?.getTime() ?? null,
    polar: times.alwaysUp ? "day" : polarNight,
    sunrise: times.sunrise?.getTime() ?? null,
    sunset: times.sunset?.getTime() ?? null,
  };
}

export function getSunAltitudeDeg({ lat, lon }: LatLon, time: EpochMillis): number {
  return getPosition(new Date(time), lat, lon).altitude;
}

/** Returns the light on the ground at `position`. */
export function getLight({ lat, lon }: LatLon, time: EpochMillis): Light {
  const date = new Date(time);
  const { alwaysUp, dawn, dusk, sunrise, sunset } = getTimes(date, lat, lon);
  if (alwaysUp || (sunrise && sunset && date >= sunrise && date <= sunset)) {
    return "day";
  }
  const isTwilight =
    dawn && dusk
      ? date >= dawn && date <= dusk
      : getSunAltitudeDeg({ lat, lon }, time) > CIVIL_TWILIGHT_ALTITUDE_DEG;
  return isTwilight ? "twilight" : "night";
}
