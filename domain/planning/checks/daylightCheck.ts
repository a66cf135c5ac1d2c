import type { TimedPosition } from "@/domain/recording/trackPoint";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import type { FlightPlan } from "../flightPlan";
import { getLight, getSunTimes, type Light, type SunTimes } from "../sun";
import type { CheckStatus } from "./checkStatus";

export interface DaylightCheck {
  /** The darkest light between launch and landing, both included. */
  darkestLight: Light;
  kind: "daylight";
  landingLight: Light;
  launchLight: Light;
  status: CheckStatus;
  /** At the launch point, on the day of the launch. */
  sunTimes: SunTimes;
}

/** Returns the light at the start of `track`, at every hour along it, and at its end. */
export function listHourlyLight(track: readonly TimedPosition[]): Light[] {
  const lights: Light[] = [];
  const lastPoint = track.at(-1);
  let nextSampleAt = track[0].t;
  for (const point of track) {
    if (point.t >= nextSampleAt || point === lastPoint) {
      lights.push(getLight(point, point.t));
      nextSampleAt = point.t + MILLIS_PER_HOUR;
    }
  }
  return lights;
}

/** Twilight is a caution. Night fails, except before the landing of a gas flight, where it is usual. */
export function checkDaylight(plan: FlightPlan, track: readonly TimedPosition[]): DaylightCheck {
  const lights = listHourlyLight(track);
  const darkestLight = (["night", "twilight"] as const).find((light) => lights.includes(light));
  const landingLight = lights.at(-1) ?? lights[0];
  const decisiveLight = plan.profile?.type === "gas" ? landingLight : darkestLight;
  const darkStatus = decisiveLight === "night" ? "fail" : "caution";
  return {
    darkestLight: darkestLight ?? "day",
    kind: "daylight",
    landingLight,
    launchLight: lights[0],
    status: darkestLight ? darkStatus : "pass",
    sunTimes: getSunTimes(plan.launch, plan.launchTime, plan.timeZone),
  };
}
