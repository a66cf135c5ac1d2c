import type { TimedPosition } from "@/domain/recording/trackPoint";
import { STEP_SECONDS } from "@/domain/simulation/driftStep";
import { type FlightRequest, getEndMin } from "@/domain/simulation/flightRequest";
import { simulateTrack } from "@/domain/simulation/simulateTrack";
import type { Task } from "@/domain/tasks/task";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";

const SLOT_MILLIS = 30 * MILLIS_PER_MINUTE;
/** A preview track takes this many steps, whatever the duration. */
const PREVIEW_STEP_COUNT = 60;

export interface LaunchSlot {
  launchTime: EpochMillis;
  /** Integrated in longer steps than the plan itself: good for a sketch, not for checks. */
  track: TimedPosition[];
}

/**
 * Returns each half hour at which a flight of `durationMin` fits within `forecastTimes`. Times
 * before `now` are left out, unless the whole forecast lies in the past.
 */
export function getLaunchTimes(
  forecastTimes: readonly EpochMillis[],
  durationMin: number,
  now: EpochMillis
): EpochMillis[] {
  const endAt = forecastTimes.at(-1) ?? forecastTimes[0];
  const earliestAt = endAt < now ? forecastTimes[0] : Math.max(now, forecastTimes[0]);
  const firstIndex = Math.ceil(earliestAt / SLOT_MILLIS);
  const lastIndex = Math.floor((endAt - durationMin * MILLIS_PER_MINUTE) / SLOT_MILLIS);
  return Array.from(
    { length: Math.max(0, lastIndex - firstIndex + 1) },
    (_, index) => (firstIndex + index) * SLOT_MILLIS
  );
}

/** Flies `request` once for each of `launchTimes`. */
export function* createLaunchWindowTask(
  request: FlightRequest,
  launchTimes: readonly EpochMillis[]
): Task<LaunchSlot[]> {
  const stepSeconds = Math.max(STEP_SECONDS, (getEndMin(request.end) * 60) / PREVIEW_STEP_COUNT);
  const slots: LaunchSlot[] = [];
  for (const launchTime of launchTimes) {
    const start = { ...request.start, t: launchTime };
    const { track } = yield* simulateTrack({ ...request, start }, stepSeconds);
    slots.push({
      launchTime,
      track: track.map(({ altM, lat, lon, t }) => ({ altM, lat, lon, t })),
    });
    yield;
  }
  return slots;
}
