import { WIND_ERROR_MODEL, type WindErrorModel } from "@/domain/wind/field/windErrorModel";
import type { CaseResult, Evaluator } from "./evaluate";
import { getScores, type Scores } from "./scores";

type Grid = Partial<Record<keyof WindErrorModel, number[]>>;

/** These move the predicted position, and are chosen for the least mean miss. */
const POSITION_GRID: Grid = {
  climbNoise: [0.04, 0.12, 0.36],
  correlationHeightM: [25, 50, 100],
  correlationHours: [3, 6, 12],
};

/** These size the ellipse, and are chosen for the least radius that reaches the coverage. */
const ELLIPSE_GRID: Grid = {
  baseVariance: [0.1, 0.2, 0.4],
  variancePer100M: [0.25, 0.5, 1],
  variancePerHour: [0.25, 0.5, 1],
};

const TARGET_COVERAGE = 0.9;
const MIN_HORIZON_COVERAGE = 0.87;
/** Makes any shortfall of coverage outweigh any difference of radius ratio. */
const SHORTFALL_PENALTY = 1000;

export interface CrossValidation {
  /** The model fitted to all flights. */
  model: WindErrorModel;
  /** Every case, predicted by a model that was fitted without its day group. */
  results: CaseResult[];
}

function expandGrid(baseModel: WindErrorModel, grid: Grid): WindErrorModel[] {
  return Object.entries(grid).reduce(
    (models, [key, values]) =>
      models.flatMap((model) => values.map((value) => ({ ...model, [key]: value }))),
    [baseModel]
  );
}

function getEllipseCost({ horizons, overall }: Scores): number {
  const leastCoverage = Math.min(...horizons.map((score) => score.coverage));
  const shortfall = Math.max(
    0,
    TARGET_COVERAGE - overall.coverage,
    MIN_HORIZON_COVERAGE - leastCoverage
  );
  return overall.radiusRatio + SHORTFALL_PENALTY * shortfall;
}

function memoizeEvaluator(evaluate: Evaluator): Evaluator {
  const resultsByModel = new Map<string, CaseResult[]>();
  return (model) => {
    const key = JSON.stringify(model);
    const results = resultsByModel.get(key) ?? evaluate(model);
    resultsByModel.set(key, results);
    return results;
  };
}

function fitModel(evaluate: Evaluator, excludedGroup: string | null): WindErrorModel {
  const selectModel = (models: WindErrorModel[], getCost: (scores: Scores) => number) => {
    const costs = models.map((model) =>
      getCost(getScores(evaluate(model).filter((result) => result.dayGroup !== excludedGroup)))
    );
    return models[costs.indexOf(Math.min(...costs))];
  };
  const positionModel = selectModel(
    expandGrid(WIND_ERROR_MODEL, POSITION_GRID),
    (scores) => scores.overall.missRatio
  );
  return selectModel(expandGrid(positionModel, ELLIPSE_GRID), getEllipseCost);
}

/** Leaves out one day group at a time, and fits every parameter of the model to the others. */
export function crossValidate(evaluator: Evaluator): CrossValidation {
  const evaluate = memoizeEvaluator(evaluator);
  const groups = new Set(evaluate(WIND_ERROR_MODEL).map((result) => result.dayGroup));
  if (groups.size < 2) {
    throw new Error(`Cross-validation needs at least 2 day groups with cases, got ${groups.size}.`);
  }
  const results = [...groups].flatMap((group) =>
    evaluate(fitModel(evaluate, group)).filter((result) => result.dayGroup === group)
  );
  return { model: fitModel(evaluate, null), results };
}
