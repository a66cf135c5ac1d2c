import type { Scores } from "./scores";

type HorizonScore = Scores["horizons"][number];

interface Series {
  color: string;
  getValue: (score: HorizonScore) => number;
  label: string;
}

interface Panel {
  series: Series[];
  ticks: number[];
  title: string;
}

const PANEL_WIDTH = 440;
const HEIGHT = 300;
const LEFT = 48;
const PLOT_WIDTH = 270;
const TOP = 48;
const BOTTOM = 252;
const MAX_HORIZON_MIN = 30;

const PANELS: Panel[] = [
  {
    series: [
      {
        color: "#566573",
        getValue: (score) => score.medianDeadReckoningMissM / 1000,
        label: "Dead reckoning",
      },
      { color: "#1463b8", getValue: (score) => score.medianMissM / 1000, label: "Driftline" },
    ],
    ticks: [0, 1, 2, 3],
    title: "Median miss (km)",
  },
  {
    series: [
      { color: "#566573", getValue: (score) => 100 * score.nominalCoverage, label: "Nominal" },
      { color: "#1463b8", getValue: (score) => 100 * score.coverage, label: "Calibrated" },
    ],
    ticks: [0, 30, 60, 90, 100],
    title: "True positions inside the 90% ellipse (%)",
  },
];

function renderPanel({ series, ticks, title }: Panel, horizons: HorizonScore[]): string[] {
  const getX = (horizonMin: number) => LEFT + (PLOT_WIDTH * horizonMin) / MAX_HORIZON_MIN;
  const getY = (value: number) =>
    Math.round(BOTTOM - ((BOTTOM - TOP) * value) / Math.max(...ticks));
  const gridLines = ticks.flatMap((tick) => [
    `<path d="M${LEFT} ${getY(tick)}h${PLOT_WIDTH}" stroke="#dbe3ea"/>`,
    `<text x="${LEFT - 8}" y="${getY(tick) + 4}" text-anchor="end">${tick}</text>`,
  ]);
  const horizonLabels = horizons.map(
    ({ horizonMin }) =>
      `<text x="${getX(horizonMin)}" y="${BOTTOM + 22}" text-anchor="middle">${horizonMin} min</text>`
  );
  const lines = series.flatMap(({ color, getValue, label }) => {
    const points = horizons.map((score) => [getX(score.horizonMin), getY(getValue(score))]);
    const [labelX, labelY] = points.at(-1) ?? points[0];
    return [
      `<polyline points="${points.join(" ")}" fill="none" stroke="${color}" stroke-width="2.5"/>`,
      ...points.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="4" fill="${color}"/>`),
      `<text x="${labelX + 10}" y="${labelY + 4}" fill="${color}" font-weight="600">${label}</text>`,
    ];
  });
  const heading = `<text x="${LEFT}" y="26" font-size="15" font-weight="600">${title}</text>`;
  return [heading, ...gridLines, ...horizonLabels, ...lines];
}

/** Returns an SVG chart of the miss and the coverage by horizon. */
export function renderPlot({ horizons }: Scores): string {
  const width = PANELS.length * PANEL_WIDTH;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${HEIGHT}" font-family="sans-serif" font-size="13" fill="#12202b">`,
    "<title>Hindcast miss and coverage by horizon</title>",
    `<rect width="${width}" height="${HEIGHT}" fill="#ffffff"/>`,
    ...PANELS.flatMap((panel, index) => [
      `<g transform="translate(${index * PANEL_WIDTH})">`,
      ...renderPanel(panel, horizons),
      "</g>",
    ]),
    "</svg>\n",
  ].join("\n");
}
