import lookUpTimeZone from "@photostructure/tz-lookup";
import moment, { type Moment } from "moment-timezone";
import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "./epoch";

/** Returns the IANA time zone at `position`. */
export function getTimeZone(position: LatLon): string {
  return lookUpTimeZone(position.lat, position.lon);
}

export function getLocalMoment(time: EpochMillis, timeZone: string): Moment {
  return moment.tz(time, timeZone);
}
