import { runTask, type Task } from "@/domain/tasks/task";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getSurfaceWind, type SurfaceWind } from "@/domain/wind/field/surfaceWind";
import type { SimulatedPoint } from "./driftStep";
import type { FlightRequest } from "./flightRequest";
import { type FlightWarning, findFlightWarnings } from "./flightWarnings";
import { type SimulatedTrack, simulateTrack } from "./simulateTrack";

export interface SimulatedFlight extends SimulatedTrack {
  descentStartMin: number;
  /** Along the track. */
  distanceM: number;
  durationMin: number;
  /** The last point of `track`. */
  landing: SimulatedPoint;
  landingWind: SurfaceWind;
  warnings: FlightWarning[];
}

export function* createSimulationTask(request: FlightRequest): Task<SimulatedFlight> {
  const { descentIndex, track } = yield* simulateTrack(request);
  const landing = track.at(-1) ?? track[0];
  return {
    descentIndex,
    descentStartMin: (track[descentIndex].t - request.start.t) / MILLIS_PER_MINUTE,
    distanceM: landing.distanceM,
    durationMin: (landing.t - request.start.t) / MILLIS_PER_MINUTE,
    landing,
    landingWind: getSurfaceWind(request.windField, landing),
    track,
    warnings: yield* findFlightWarnings(request.windField, track),
  };
}

export function simulateFlight(request: FlightRequest): SimulatedFlight {
  return runTask(createSimulationTask(request));
}
