import type { EpochMillis } from "@/domain/time/epoch";
import type { TrackWinds } from "@/domain/wind/field/trackWinds";
import type { Flight } from "./flight";
import type { FlightPhase } from "./flightPhase";

export function shiftTime<Item extends { t: EpochMillis }>(item: Item, shiftMillis: number): Item {
  return { ...item, t: item.t + shiftMillis };
}

/** An entry that a restarted app logged after the change already has the new time, so none passes `now`. */
export function shiftFlightTimes(flight: Flight, shiftMillis: number, now: EpochMillis): Flight {
  const { events, startedAt, takeoffAt, timeOffsetMillis } = flight;
  return {
    ...flight,
    events: events.map((event) => ({ ...event, t: Math.min(now, event.t + shiftMillis) })),
    startedAt: startedAt + shiftMillis,
    takeoffAt: takeoffAt === null ? null : takeoffAt + shiftMillis,
    timeOffsetMillis: timeOffsetMillis + shiftMillis,
  };
}

export function shiftPhaseTimes(phase: FlightPhase, shiftMillis: number): FlightPhase {
  if (phase.kind === "beforeTakeoff") {
    return phase;
  }
  const takeoffAt = phase.takeoffAt + shiftMillis;
  return phase.kind === "airborne"
    ? { ...phase, takeoffAt }
    : { ...phase, takeoffAt, touchdown: shiftTime(phase.touchdown, shiftMillis) };
}

export function shiftWindTimes(winds: TrackWinds, shiftMillis: number): TrackWinds {
  return {
    latest: winds.latest && shiftTime(winds.latest, shiftMillis),
    recentFixes: winds.recentFixes.map((fix) => shiftTime(fix, shiftMillis)),
    samples: winds.samples.map((sample) => shiftTime(sample, shiftMillis)),
    segmentStart: winds.segmentStart && shiftTime(winds.segmentStart, shiftMillis),
  };
}
