import { randomLcg, randomNormal } from "d3-random";
import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { SimulatedPoint } from "@/domain/simulation/driftStep";
import { isPreciseElevation } from "@/domain/terrain/terrain";
import { MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { Offset } from "./offset";

export const NOMINAL_RUN_COUNT = 50;
export const CALIBRATED_RUN_COUNT = 500;

/** Each run draws these uniformly within plus and minus the value, and keeps them throughout. */
export const SPEED_VARIATION = 0.15;
export const DIRECTION_VARIATION_DEG = 10;
export const DESCENT_START_VARIATION_SECONDS = 90;
export const DESCENT_RATE_VARIATION = 0.3;

/** Nine in ten values of a normal distribution lie within this many standard deviations. */
const SIGMAS_PER_UNCERTAINTY = 1.645;

/** The points of the unperturbed track that determine where every run ends. */
export interface RunBasis {
  descentRateMs: number;
  /** Null when the altitudes are known, so that the descent does not vary. */
  descentStart: SimulatedPoint | null;
  landing: SimulatedPoint;
  start: SimulatedPoint;
}

type Random = () => number;

function drawSigned(random: Random): number {
  return 2 * random() - 1;
}

/**
 * Returns where a run ends, relative to `landing`, that would drift by `eastM` and `northM` in the
 * unperturbed wind. Scaling and turning every step equals scaling and turning their sum.
 */
function perturbDrift(random: Random, landing: SimulatedPoint, eastM: number, northM: number) {
  const speedFactor = 1 + SPEED_VARIATION * drawSigned(random);
  const turn = DIRECTION_VARIATION_DEG * RADIANS_PER_DEGREE * drawSigned(random);
  const scaledCos = speedFactor * Math.cos(turn);
  const scaledSin = speedFactor * Math.sin(turn);
  return {
    eastM: eastM * scaledCos + northM * scaledSin - landing.driftEastM,
    northM: northM * scaledCos - eastM * scaledSin - landing.driftNorthM,
  };
}

/** Returns the end of each nominal run, relative to `landing`. */
export function drawNominalOffsets(landing: SimulatedPoint, seed: number): Offset[] {
  const random = randomLcg(seed);
  return Array.from({ length: NOMINAL_RUN_COUNT }, () =>
    perturbDrift(random, landing, landing.driftEastM, landing.driftNorthM)
  );
}

/** Returns the standard deviation of the descent's duration that coarse terrain causes, or 0. */
function getGroundErrorSeconds({ descentRateMs, descentStart, landing }: RunBasis): number {
  const uncertaintyM = landing.groundUncertaintyM;
  return descentStart && uncertaintyM !== null && !isPreciseElevation({ uncertaintyM })
    ? uncertaintyM / SIGMAS_PER_UNCERTAINTY / descentRateMs
    : 0;
}

/**
 * Returns the drift of a flight whose descent starts earlier or later, and is slower or faster.
 * Lower ground lengthens the descent by `groundSeconds`, and higher ground shortens it.
 */
function varyDescent(
  random: Random,
  { descentStart, landing, start }: RunBasis,
  groundSeconds: number
): Offset {
  if (!descentStart) {
    return { eastM: landing.driftEastM, northM: landing.driftNorthM };
  }
  const { driftEastM, driftNorthM, t, wind } = descentStart;
  const delaySeconds = Math.max(
    DESCENT_START_VARIATION_SECONDS * drawSigned(random),
    (start.t - t) / MILLIS_PER_SECOND
  );
  const rateFactor = 1 + DESCENT_RATE_VARIATION * drawSigned(random);
  // The ground cannot lie above the balloon.
  const extraSeconds = Math.max(groundSeconds, (t - landing.t) / MILLIS_PER_SECOND);
  const descentEastM = landing.driftEastM - driftEastM + landing.wind.eastMs * extraSeconds;
  const descentNorthM = landing.driftNorthM - driftNorthM + landing.wind.northMs * extraSeconds;
  return {
    eastM: driftEastM + wind.eastMs * delaySeconds + descentEastM / rateFactor,
    northM: driftNorthM + wind.northMs * delaySeconds + descentNorthM / rateFactor,
  };
}

/**
 * Returns the end of each calibrated run, relative to `basis.landing`. The wind error is Gaussian,
 * so its sum over the track is too, and one draw with that sum's variance replaces a draw per step.
 */
export function drawCalibratedOffsets(basis: RunBasis, seed: number): Offset[] {
  const random = randomLcg(seed);
  const drawErrorM = randomNormal.source(random)(0, Math.sqrt(basis.landing.driftVarianceM2));
  const groundErrorSeconds = getGroundErrorSeconds(basis);
  const drawGroundSeconds = randomNormal.source(random)(0, groundErrorSeconds);
  return Array.from({ length: CALIBRATED_RUN_COUNT }, () => {
    const drift = varyDescent(random, basis, groundErrorSeconds > 0 ? drawGroundSeconds() : 0);
    const offset = perturbDrift(random, basis.landing, drift.eastM, drift.northM);
    offset.eastM += drawErrorM();
    offset.northM += drawErrorM();
    return offset;
  });
}
