import { PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";
import { getLight, getSunTimes, type Light } from "@/domain/planning/sun";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getTimeZone } from "@/domain/time/timeZone";
import {
  getForecastPeakMs,
  getOutdatedAgeMin,
  type SurfaceWind,
} from "@/domain/wind/field/surfaceWind";
import type { Level } from "./level";

/** A wind above this fraction of the limit leaves little margin for a forecast error. */
const WIND_CAUTION_FRACTION = 0.8;
const SUNSET_MARGIN_MIN = 15;

export interface BallastBudget {
  /** Negative when the ballast runs out before the landing. */
  remainingKg: number;
  /** What the landing itself needs. */
  reserveKg: number;
}

export interface LandingLimits {
  /** A gas plan has this in place of `enduranceEndsAt`, as ballast is not used at a steady rate. */
  ballastBudget?: BallastBudget;
  consumable: "fuel" | "ballast";
  /** When the fuel or ballast runs out. Null when it is unknown. */
  enduranceEndsAt: EpochMillis | null;
  reserveMin: number;
  /** Null takes the default limit. */
  surfaceWindLimitMs: number | null;
}

export interface SurfaceWindCondition {
  kind: "surfaceWind";
  level: Level;
  limitMs: number;
  wind: SurfaceWind;
}

export type LandingCondition = { level: Level } & (
  | SurfaceWindCondition
  /** `untilSunsetMin` is negative after sunset, and null on a day without one. */
  | { kind: "daylight"; light: Light; untilSunsetMin: number | null }
  /** `remainingMin` is negative when the supply runs out before the landing. */
  | {
      kind: "endurance";
      consumable: LandingLimits["consumable"];
      remainingMin: number | null;
      reserveMin: number;
    }
  | ({ kind: "ballast" } & BallastBudget)
);

export function assessSurfaceWind(wind: SurfaceWind, limits: LandingLimits): SurfaceWindCondition {
  const limitMs = limits.surfaceWindLimitMs ?? PROFILE_DEFAULTS.surfaceWindLimitMs;
  const isUncertain = wind.isEstimate || wind.isOutsideForecast || getOutdatedAgeMin(wind) !== null;
  let level: Level = isUncertain ? "unknown" : "good";
  if (wind.speedMs > limitMs) {
    level = "poor";
  } else if (wind.speedMs > limitMs * WIND_CAUTION_FRACTION || getForecastPeakMs(wind) > limitMs) {
    level = "caution";
  }
  return { kind: "surfaceWind", level, limitMs, wind };
}

export function assessDaylight(landing: TimedPosition): LandingCondition {
  const light = getLight(landing, landing.t);
  const { sunset } = getSunTimes(landing, landing.t, getTimeZone(landing));
  const untilSunsetMin = sunset === null ? null : (sunset - landing.t) / MILLIS_PER_MINUTE;
  const isNearSunset = untilSunsetMin !== null && Math.abs(untilSunsetMin) < SUNSET_MARGIN_MIN;
  let level: Level = light === "twilight" || isNearSunset ? "caution" : "good";
  if (light === "night") {
    level = "poor";
  }
  return { kind: "daylight", level, light, untilSunsetMin };
}

function getSupplyLevel(remaining: number, reserve: number): Level {
  if (remaining <= 0) {
    return "poor";
  }
  return remaining < reserve ? "caution" : "good";
}

export function assessEndurance(landingTime: EpochMillis, limits: LandingLimits): LandingCondition {
  const { ballastBudget, consumable, enduranceEndsAt, reserveMin } = limits;
  if (ballastBudget) {
    const level = getSupplyLevel(ballastBudget.remainingKg, ballastBudget.reserveKg);
    return { kind: "ballast", level, ...ballastBudget };
  }
  if (enduranceEndsAt === null) {
    return { kind: "endurance", level: "unknown", consumable, remainingMin: null, reserveMin };
  }
  const remainingMin = (enduranceEndsAt - landingTime) / MILLIS_PER_MINUTE;
  const level = getSupplyLevel(remainingMin, reserveMin);
  return { kind: "endurance", level, consumable, remainingMin, reserveMin };
}
