import type { Ellipse, LatLon } from "@/domain/geo/position";
import type { FlightRequest } from "@/domain/simulation/flightRequest";
import { createSimulationTask, type SimulatedFlight } from "@/domain/simulation/simulateFlight";
import { runTask, type Task } from "@/domain/tasks/task";
import { fitEllipse } from "./ellipse";
import { drawCalibratedOffsets, drawNominalOffsets } from "./landingRuns";
import { applyOffset, type Offset } from "./offset";

/** A fixed seed keeps the ellipses still while the pilot edits or the flight refreshes. */
const DEFAULT_SEED = 1783;

export interface LandingSpread {
  /** Holds 90% of the runs. */
  ellipse: Ellipse;
  /** Where each run ends. */
  runs: LatLon[];
}

export interface LandingPrediction extends SimulatedFlight {
  /** "If the wind shifts": 500 runs that add the wind's error and vary the descent. */
  calibrated: LandingSpread;
  /** "If the wind holds": 50 runs within ±15% of speed and ±10° of direction. */
  nominal: LandingSpread;
}

function createSpread(landing: LatLon, offsets: readonly Offset[]): LandingSpread {
  return {
    ellipse: fitEllipse(landing, offsets),
    runs: offsets.map((offset) => applyOffset(landing, offset)),
  };
}

export function* createPredictionTask(
  request: FlightRequest,
  seed = DEFAULT_SEED
): Task<LandingPrediction> {
  const flight = yield* createSimulationTask(request);
  yield;
  const { descentIndex, landing, track } = flight;
  const descentStart = request.end.kind === "stopAfter" ? null : track[descentIndex];
  const basis = { descentRateMs: request.descentRateMs, descentStart, landing, start: track[0] };
  return {
    ...flight,
    calibrated: createSpread(landing, drawCalibratedOffsets(basis, seed)),
    nominal: createSpread(landing, drawNominalOffsets(landing, seed)),
  };
}

export function predictLanding(request: FlightRequest, seed = DEFAULT_SEED): LandingPrediction {
  return runTask(createPredictionTask(request, seed));
}
