import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { ConsumableEvent } from "@/domain/consumables/consumableEvent";
import type { LatLon } from "@/domain/geo/position";
import { sampleTrack } from "@/domain/planning/trackSampling";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import type { EpochMillis } from "@/domain/time/epoch";
import type { WindLayer } from "@/domain/wind/windLayer";
import type { FlightPhase } from "./flightPhase";
import type { TimedPosition } from "./trackPoint";

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 4000;
const MAX_PLANNED_POINT_COUNT = 400;

/** The plan as it stood when the recording started. */
export interface PlannedFlight {
  altitudeSteps: AltitudeStep[];
  durationMin: number;
  track: TimedPosition[];
}

export interface FlightTimes {
  landedAt: EpochMillis;
  takeoffAt: EpochMillis;
}

/** Everything about a flight except its track, which has a file of its own. */
export interface Flight {
  /** Added to every GPS altitude, so that the launch point reads its known elevation. */
  altitudeOffsetM: number;
  /** How far the phone's clock is ahead of the receiver's. Added to the time of every new fix. */
  clockOffsetMillis: number;
  /** The pilot's own times for the logbook, or null for the recorded ones. The track keeps its times. */
  correctedTimes: FlightTimes | null;
  /** The touchdown, or the end of a recording that had none. Null while recording. */
  endedAt: EpochMillis | null;
  events: ConsumableEvent[];
  id: string;
  /** Whether premium was active at the start. A lapse does not affect a flight in progress. */
  isPremium: boolean;
  landing: LatLon | null;
  measuredWinds: WindLayer[];
  /** Empty when the pilot gave none. */
  name: string;
  notes: string;
  plan: PlannedFlight | null;
  /** A copy, so that editing or deleting the profile leaves the flight unchanged. */
  profile: BalloonProfile | null;
  /** A recovered flight was rebuilt from its track after its record was damaged. */
  source: "recorded" | "imported" | "recovered";
  /** The start of the recording, which can include time on the ground. */
  startedAt: EpochMillis;
  state: "recording" | "landed" | "saved";
  /** Null until a take-off is detected. */
  takeoffAt: EpochMillis | null;
  /** Added to every time in the track file: the sum of the clock changes during the flight. */
  timeOffsetMillis: number;
}

/** A flight that was started and is neither saved nor discarded. */
export interface ActiveFlight {
  flight: Flight;
  phase: FlightPhase;
}

export function createPlannedFlight(
  { altitudeSteps, durationMin }: Omit<PlannedFlight, "track">,
  simulatedTrack: readonly TimedPosition[]
): PlannedFlight {
  const points = sampleTrack(simulatedTrack, MAX_PLANNED_POINT_COUNT);
  const track = points.map(({ altM, lat, lon, t }) => ({ altM, lat, lon, t }));
  return { altitudeSteps, durationMin, track };
}

/** Returns the times that delimit the flown part of the track. A flight without an end needs `points`. */
export function getRecordedTimes(
  flight: Flight,
  points: readonly TimedPosition[] = []
): FlightTimes {
  const takeoffAt = flight.takeoffAt ?? flight.startedAt;
  return { landedAt: flight.endedAt ?? points.at(-1)?.t ?? takeoffAt, takeoffAt };
}

export function createFlight(fields: Pick<Flight, "id" | "startedAt"> & Partial<Flight>): Flight {
  return {
    altitudeOffsetM: 0,
    clockOffsetMillis: 0,
    correctedTimes: null,
    endedAt: null,
    events: [],
    isPremium: false,
    landing: null,
    measuredWinds: [],
    name: "",
    notes: "",
    plan: null,
    profile: null,
    source: "recorded",
    state: "recording",
    takeoffAt: null,
    timeOffsetMillis: 0,
    ...fields,
  };
}
