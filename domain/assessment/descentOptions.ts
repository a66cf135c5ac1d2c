import type { LandingPrediction } from "@/domain/landing/predictLanding";
import { createTouchdownsTask, type Touchdown } from "@/domain/landing/touchdowns";
import { getSunTimes } from "@/domain/planning/sun";
import { MAX_FLIGHT_MIN } from "@/domain/simulation/flightRequest";
import type { Task } from "@/domain/tasks/task";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getTimeZone } from "@/domain/time/timeZone";
import type { LandingLimits } from "./landingConditions";
import type { LandingSubject } from "./landingSubject";

/** Fields are looked for this long before and after the predicted descent. */
export const SEARCH_WINDOW_MIN = 15;
const MAX_MIN_BEFORE_DESCENT = 60;
const MAX_MIN_AFTER_DESCENT = 120;
/** How far past the predicted descent to look while the endurance is unknown. */
const DEFAULT_MIN_AFTER_DESCENT = 30;

/** Minutes after the start of the request. Null when the limit is unknown or does not occur. */
export interface TimeLimits {
  enduranceMin: number | null;
  /** The sun does not rise on the day of the landing. */
  isPolarNight: boolean;
  reserveStartMin: number | null;
  sunriseMin: number | null;
  sunsetMin: number | null;
}

export interface DescentOptions {
  timeLimits: TimeLimits;
  /** For a descent at each minute around the predicted one. Not empty. */
  touchdowns: Touchdown[];
}

function getTimeLimits({ landing, track }: LandingPrediction, limits: LandingLimits): TimeLimits {
  const toMinutes = (time: EpochMillis | null) =>
    time === null ? null : (time - track[0].t) / MILLIS_PER_MINUTE;
  const { polar, sunrise, sunset } = getSunTimes(landing, landing.t, getTimeZone(landing));
  const enduranceMin = toMinutes(limits.enduranceEndsAt);
  return {
    enduranceMin,
    isPolarNight: polar === "night",
    reserveStartMin: enduranceMin === null ? null : enduranceMin - limits.reserveMin,
    sunriseMin: toMinutes(sunrise),
    sunsetMin: toMinutes(sunset),
  };
}

export interface MinuteRange {
  fromMin: number;
  toMin: number;
}

/** Returns the part of `range` with the sun up. `fromMin` exceeds `toMin` when there is none. */
export function clipToDaylight(range: MinuteRange, limits: TimeLimits): MinuteRange {
  const { isPolarNight, sunriseMin, sunsetMin } = limits;
  return {
    fromMin: Math.max(range.fromMin, sunriseMin ?? range.fromMin),
    toMin: isPolarNight
      ? Number.NEGATIVE_INFINITY
      : Math.min(range.toMin, sunsetMin ?? range.toMin),
  };
}

/** Returns the part of `range` in daylight and before the reserve, as `clipToDaylight` does. */
export function clipToTimeLimits(range: MinuteRange, limits: TimeLimits): MinuteRange {
  const { fromMin, toMin } = clipToDaylight(range, limits);
  return { fromMin, toMin: Math.min(toMin, limits.reserveStartMin ?? toMin) };
}

export function* createDescentOptionsTask({
  limits,
  prediction,
  request,
}: LandingSubject): Task<DescentOptions> {
  const { descentStartMin, durationMin } = prediction;
  const timeLimits = getTimeLimits(prediction, limits);
  const limitMin = Math.min(
    timeLimits.enduranceMin ?? durationMin + DEFAULT_MIN_AFTER_DESCENT,
    timeLimits.sunsetMin ?? Number.POSITIVE_INFINITY,
    descentStartMin + MAX_MIN_AFTER_DESCENT
  );
  const descentMin = durationMin - descentStartMin;
  // A pilot who is over a lake at sunset, or short of fuel, still needs the fields ahead.
  const untilMin = Math.ceil(Math.max(descentStartMin + SEARCH_WINDOW_MIN, limitMin - descentMin));
  const fromMin = Math.max(0, Math.floor(descentStartMin) - MAX_MIN_BEFORE_DESCENT);
  return {
    timeLimits,
    touchdowns: yield* createTouchdownsTask(request, Math.min(untilMin, MAX_FLIGHT_MIN), fromMin),
  };
}
