import { HORIZONS_MIN } from "./cases";
import type { CaseResult } from "./evaluate";

export interface Score {
  caseCount: number;
  coverage: number;
  medianDeadReckoningMissM: number;
  medianMissM: number;
  medianRadiusM: number;
  /** The mean miss over dead reckoning's. */
  missRatio: number;
  nominalCoverage: number;
  /** The calibrated ellipse's mean radius over the mean miss. */
  radiusRatio: number;
}

export interface Scores {
  horizons: (Score & { horizonMin: number })[];
  overall: Score;
}

function getMedian(values: number[]): number {
  values.sort((first, second) => first - second);
  const middle = (values.length - 1) / 2;
  return (values[Math.floor(middle)] + values[Math.ceil(middle)]) / 2;
}

function getScore(results: readonly CaseResult[]): Score {
  const getMean = (key: keyof CaseResult) =>
    results.reduce((sum, result) => sum + Number(result[key]), 0) / results.length;
  return {
    caseCount: results.length,
    coverage: getMean("isInsideCalibrated"),
    medianDeadReckoningMissM: getMedian(results.map((result) => result.deadReckoningMissM)),
    medianMissM: getMedian(results.map((result) => result.missM)),
    medianRadiusM: getMedian(results.map((result) => result.radiusM)),
    missRatio: getMean("missM") / getMean("deadReckoningMissM"),
    nominalCoverage: getMean("isInsideNominal"),
    radiusRatio: getMean("radiusM") / getMean("missM"),
  };
}

export function getScores(results: readonly CaseResult[]): Scores {
  const horizons = HORIZONS_MIN.map((horizonMin) => ({
    horizonMin,
    ...getScore(results.filter((result) => result.horizonMin === horizonMin)),
  }));
  return { horizons: horizons.filter((score) => score.caseCount > 0), overall: getScore(results) };
}
