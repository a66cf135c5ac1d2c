import { getOffset } from "@/domain/landing/offset";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { type EpochMillis, MILLIS_PER_HOUR, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { WindVector } from "./windVector";

export const MAX_SAMPLE_AGE_MILLIS = 6 * MILLIS_PER_HOUR;
const MAX_SAMPLE_COUNT = 24;

/** At this height above the lowest altitude flown, wind layers are twice as thick as down there. */
const LAYER_GROWTH_HEIGHT_M = 250;
/** When samples are merged, ages that differ by a factor of e count as this much scaled height. */
const AGE_RATIO_HEIGHT_M = 10;
const AGE_OFFSET_MILLIS = 30 * MILLIS_PER_SECOND;

/** The balloon's mean velocity over a segment of its track. */
export interface DriftSample extends WindVector {
  altitudeM: number;
  seconds: number;
  t: EpochMillis;
  /** Climb or descent, unsigned. */
  verticalSpeedMs: number;
}

/** Returns the sample between two fixes; `to` must be later than `from`. */
export function measureDrift(from: TimedPosition, to: TimedPosition): DriftSample {
  const seconds = (to.t - from.t) / MILLIS_PER_SECOND;
  const { eastM, northM } = getOffset(from, to);
  return {
    altitudeM: (from.altM + to.altM) / 2,
    eastMs: eastM / seconds,
    northMs: northM / seconds,
    seconds,
    t: (from.t + to.t) / 2,
    verticalSpeedMs: Math.abs(to.altM - from.altM) / seconds,
  };
}

/** Compresses height logarithmically, because the wind changes fastest near the ground. */
export function getScaledHeightM(altitudeM: number, lowestAltitudeM: number): number {
  return LAYER_GROWTH_HEIGHT_M * Math.log1p((altitudeM - lowestAltitudeM) / LAYER_GROWTH_HEIGHT_M);
}

function mergeSamples(first: DriftSample, second: DriftSample): DriftSample {
  const seconds = first.seconds + second.seconds;
  const getMean = (key: keyof DriftSample) =>
    first[key] + ((second[key] - first[key]) * second.seconds) / seconds;
  return {
    altitudeM: getMean("altitudeM"),
    eastMs: getMean("eastMs"),
    northMs: getMean("northMs"),
    seconds,
    t: getMean("t"),
    verticalSpeedMs: getMean("verticalSpeedMs"),
  };
}

/** Returns the indices of the two ascending `samples` that differ least in height and relative age. */
function findClosestPair(samples: readonly DriftSample[], now: EpochMillis): [number, number] {
  const heights = samples.map((sample) => getScaledHeightM(sample.altitudeM, samples[0].altitudeM));
  const ages = samples.map(
    (sample) => AGE_RATIO_HEIGHT_M * Math.log(now - sample.t + AGE_OFFSET_MILLIS)
  );
  let closestPair: [number, number] = [0, 1];
  let leastDistance = Number.POSITIVE_INFINITY;
  for (let lower = 0; lower < samples.length; lower += 1) {
    for (
      let upper = lower + 1;
      upper < samples.length && heights[upper] - heights[lower] < leastDistance;
      upper += 1
    ) {
      const distance = heights[upper] - heights[lower] + Math.abs(ages[upper] - ages[lower]);
      if (distance < leastDistance) {
        leastDistance = distance;
        closestPair = [lower, upper];
      }
    }
  }
  return closestPair;
}

function insertByAltitude(samples: DriftSample[], sample: DriftSample): void {
  const index = samples.findIndex((other) => other.altitudeM > sample.altitudeM);
  samples.splice(index < 0 ? samples.length : index, 0, sample);
}

/** Returns ascending `samples` with the newer `sample`, kept to a bounded count by merging. */
export function addDriftSample(
  samples: readonly DriftSample[],
  sample: DriftSample
): DriftSample[] {
  const result = samples.filter((other) => sample.t - other.t <= MAX_SAMPLE_AGE_MILLIS);
  insertByAltitude(result, sample);
  if (result.length > MAX_SAMPLE_COUNT) {
    const [lowerIndex, upperIndex] = findClosestPair(result, sample.t);
    const [upper] = result.splice(upperIndex, 1);
    const [lower] = result.splice(lowerIndex, 1);
    insertByAltitude(result, mergeSamples(lower, upper));
  }
  return result;
}
