import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { WIND_ERROR_MODEL } from "@/domain/wind/field/windErrorModel";
import { createCases } from "./cases";
import { crossValidate } from "./crossValidation";
import { type CaseResult, createEvaluator } from "./evaluate";
import { readFlights } from "./flights";
import { renderPlot } from "./plot";
import { getScores, type Score, type Scores } from "./scores";

const USAGE = "Usage: npm run hindcast -- DIRECTORY [--json] [--cross-validate] [--plot FILE.svg]";

const COLUMNS: [heading: string, format: (score: Score) => string][] = [
  ["cases", (score) => String(score.caseCount)],
  ["median miss", (score) => `${Math.round(score.medianMissM)} m`],
  ["dead reckoning", (score) => `${Math.round(score.medianDeadReckoningMissM)} m`],
  ["mean miss ratio", (score) => score.missRatio.toFixed(3)],
  ["coverage", (score) => `${(100 * score.coverage).toFixed(1)}%`],
  ["nominal coverage", (score) => `${(100 * score.nominalCoverage).toFixed(1)}%`],
  ["median radius", (score) => `${Math.round(score.medianRadiusM)} m`],
  ["radius / miss", (score) => score.radiusRatio.toFixed(2)],
];

function formatTable({ horizons, overall }: Scores): string {
  const formatRow = (label: string, score: Score) =>
    [
      label.padEnd(7),
      ...COLUMNS.map(([heading, format]) => format(score).padStart(heading.length)),
    ].join("  ");
  return [
    ["horizon", ...COLUMNS.map(([heading]) => heading)].join("  "),
    ...horizons.map((score) => formatRow(`${score.horizonMin} min`, score)),
    formatRow("all", overall),
  ].join("\n");
}

function formatCase({ calibratedEllipse, cutoffAt, fileName, horizonMin, lat, lon }: CaseResult) {
  const cutoffTime = new Date(cutoffAt).toISOString();
  return { fileName, cutoffTime, horizonMin, lat, lon, calibratedEllipse };
}

function runHindcast(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      "cross-validate": { type: "boolean" },
      json: { type: "boolean" },
      plot: { type: "string" },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const [directory] = positionals;
  const cases = readFlights(directory).flatMap(createCases);
  if (cases.length === 0) {
    throw new Error(`No flight in ${directory} has 15 min of track without a gap after launch.`);
  }
  const evaluate = createEvaluator(cases);
  const { model, results } = values["cross-validate"]
    ? crossValidate(evaluate)
    : { model: WIND_ERROR_MODEL, results: evaluate(WIND_ERROR_MODEL) };
  const scores = getScores(results);
  if (values.plot) {
    writeFileSync(values.plot, renderPlot(scores));
  }
  console.log(
    values.json
      ? JSON.stringify({ cases: results.map(formatCase), model, scores })
      : `${formatTable(scores)}\n\nModel: ${JSON.stringify(model)}`
  );
}

try {
  runHindcast();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
