import { randomLcg, randomNormal } from "d3-random";
import { getDestination } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import {
  CALIBRATED_RUN_COUNT,
  DESCENT_RATE_VARIATION,
  DESCENT_START_VARIATION_SECONDS,
  NOMINAL_RUN_COUNT,
} from "@/domain/landing/landingRuns";
import {
  ERROR_CORRELATION_HEIGHT_M,
  ERROR_CORRELATION_SECONDS,
} from "@/domain/simulation/driftStep";
import type { FlightRequest } from "@/domain/simulation/flightRequest";

const STEP_SECONDS = 10;

interface Run {
  descentDelaySeconds: number;
  descentRateFactor: number;
  /** Returns a standard normal value; null for a run without wind error. */
  drawNormal: (() => number) | null;
  speedFactor: number;
  turnDeg: number;
}

const UNPERTURBED_RUN: Run = {
  descentDelaySeconds: 0,
  descentRateFactor: 1,
  drawNormal: null,
  speedFactor: 1,
  turnDeg: 0,
};

function getStepAltitudeM(request: FlightRequest, altM: number, elapsedSeconds: number): number {
  const step = request.steps.filter(({ fromMin }) => fromMin * 60 <= elapsedSeconds).at(-1);
  const climbM = (step?.altitudeM ?? altM) - altM;
  const maxClimbM = request.climbRateMs * STEP_SECONDS;
  return altM + Math.max(-request.descentRateMs * STEP_SECONDS, Math.min(maxClimbM, climbM));
}

/** Integrates one run in 10 s steps, with its own position, altitude, wind lookup and wind error. */
function integrateRun(request: FlightRequest, descentStartMin: number, run: Run): LatLon {
  const groundM = request.fallbackGroundM;
  const descentStartSeconds = descentStartMin * 60 + run.descentDelaySeconds;
  const descentRateMs = request.descentRateMs * run.descentRateFactor;
  let position: LatLon = request.start;
  let { altM } = request.start;
  let errors = [run.drawNormal?.() ?? 0, run.drawNormal?.() ?? 0];
  for (
    let elapsed = 0;
    elapsed < descentStartSeconds || altM > groundM + 1e-6;
    elapsed += STEP_SECONDS
  ) {
    const isDescending = elapsed >= descentStartSeconds;
    const seconds = isDescending
      ? Math.min(STEP_SECONDS, (altM - groundM) / descentRateMs)
      : STEP_SECONDS;
    const nextAltM = isDescending
      ? altM - descentRateMs * seconds
      : getStepAltitudeM(request, altM, elapsed);
    const wind = request.windField.getWind({
      altM: (altM + nextAltM) / 2,
      groundM,
      lat: position.lat,
      lon: position.lon,
      t: request.start.t + (elapsed + seconds / 2) * 1000,
    });
    const driftM = wind.speedMs * run.speedFactor * seconds;
    position = getDestination(position, wind.directionDeg + 180 + run.turnDeg, driftM);
    const { drawNormal } = run;
    if (drawNormal) {
      const correlation = Math.exp(
        -seconds / ERROR_CORRELATION_SECONDS -
          Math.abs(nextAltM - altM) / ERROR_CORRELATION_HEIGHT_M
      );
      errors = errors.map(
        (error) => correlation * error + Math.sqrt(1 - correlation ** 2) * drawNormal()
      );
      const errorBearingDeg = (Math.atan2(errors[0], errors[1]) * 180) / Math.PI;
      position = getDestination(
        position,
        errorBearingDeg,
        Math.hypot(...errors) * wind.errorMs * seconds
      );
    }
    altM = nextAltM;
  }
  return position;
}

/**
 * The oracle for `predictLanding`: the same model without its shortcuts, over flat ground, for a
 * descent that starts after `descentStartMin`.
 */
export function predictStepByStep(request: FlightRequest, descentStartMin: number, seed: number) {
  const random = randomLcg(seed);
  const drawSigned = () => 2 * random() - 1;
  const drawNominalRun = (): Run => ({
    ...UNPERTURBED_RUN,
    speedFactor: 1 + 0.15 * drawSigned(),
    turnDeg: 10 * drawSigned(),
  });
  const drawCalibratedRun = (): Run => ({
    ...drawNominalRun(),
    descentDelaySeconds: DESCENT_START_VARIATION_SECONDS * drawSigned(),
    descentRateFactor: 1 + DESCENT_RATE_VARIATION * drawSigned(),
    drawNormal: randomNormal.source(random)(),
  });
  const integrateRuns = (length: number, drawRun: () => Run) =>
    Array.from({ length }, () => integrateRun(request, descentStartMin, drawRun()));
  return {
    landing: integrateRun(request, descentStartMin, UNPERTURBED_RUN),
    nominalRuns: integrateRuns(NOMINAL_RUN_COUNT, drawNominalRun),
    calibratedRuns: integrateRuns(CALIBRATED_RUN_COUNT, drawCalibratedRun),
  };
}
