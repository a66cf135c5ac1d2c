import type { TimedPosition } from "@/domain/recording/trackPoint";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { getLocalMoment } from "@/domain/time/timeZone";
import type { FlightPlan } from "../flightPlan";
import { getLight, getSunTimes, type Light, type SunTimes } from "../sun";
import type { CheckStatus } from "./checkStatus";

export interface DaylightCheck {
  /** The darkest light between launch and landing, both included. */
  darkestLight: Light;
  kind: "daylight";
  landingLight: Light;
  /** At the landing point. Null for a flight that lands on the day of its launch. */
  landingSunTimes: SunTimes | null;
  launchLight: Light;
  status: CheckStatus;
  /** At the launch point, on the day of the launch. */
  sunTimes: SunTimes;
}

/** Returns the start of `track`, a point for every hour along it, and its end. */
export function listHourlyPoints(track: readonly TimedPosition[]): TimedPosition[] {
  const points: TimedPosition[] = [];
  const lastPoint = track.at(-1);
  let nextSampleAt = track[0].t;
  for (const point of track) {
    if (point.t >= nextSampleAt || point === lastPoint) {
      points.push(point);
      nextSampleAt = point.t + MILLIS_PER_HOUR;
    }
  }
  return points;
}

export function listHourlyLight(track: readonly TimedPosition[]): Light[] {
  return listHourlyPoints(track).map((point) => getLight(point, point.t));
}

/** Twilight is a caution. Night fails, except before the landing of a gas flight, where it is usual. */
export function checkDaylight(plan: FlightPlan, track: readonly TimedPosition[]): DaylightCheck {
  const lights = listHourlyLight(track);
  const darkestLight = (["night", "twilight"] as const).find((light) => lights.includes(light));
  const landingLight = lights.at(-1) ?? lights[0];
  const decisiveLight = plan.profile?.type === "gas" ? landingLight : darkestLight;
  const landing = track.at(-1) ?? track[0];
  const isSameDay = getLocalMoment(plan.launchTime, plan.timeZone).isSame(landing.t, "day");
  const darkStatus = decisiveLight === "night" ? "fail" : "caution";
  return {
    darkestLight: darkestLight ?? "day",
    kind: "daylight",
    landingLight,
    landingSunTimes: isSameDay ? null : getSunTimes(landing, landing.t, plan.timeZone),
    launchLight: lights[0],
    status: darkestLight ? darkStatus : "pass",
    sunTimes: getSunTimes(plan.launch, plan.launchTime, plan.timeZone),
  };
}
