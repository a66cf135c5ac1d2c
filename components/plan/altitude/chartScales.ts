import { type ScaleLinear, scaleLinear } from "d3-scale";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { AltitudeReference } from "@/domain/planning/planDraft";
import { type AltitudeUnit, convertFromBaseUnit, convertToBaseUnit } from "@/domain/units/units";

export const CHART_HEIGHT = 196;
export const CHART_MARGIN = { bottom: 22, left: 44, right: 54, top: 10 };

const MIN_RANGE_M = 300;
/** Room above the highest step to drag it into, and below the lowest ground, as fractions of the range. */
const HEADROOM = 0.3;
const FOOTROOM = 0.08;
const TICK_COUNT = 4;
/** A drag moves a step by this much of the altitude unit. */
const ALTITUDE_INCREMENTS: Record<AltitudeUnit, number> = { ft: 50, m: 10 };

export interface ProfilePoint {
  altM: number;
  groundM: number;
  minute: number;
}

export interface ChartScales {
  /** Minutes after launch to pixels. */
  x: ScaleLinear<number, number>;
  /** Metres above mean sea level to pixels. */
  y: ScaleLinear<number, number>;
}

/** Converts between stored altitudes and the figures that the pilot reads and types. */
export interface AltitudeDisplay {
  /** "AGL" or "MSL". */
  datum: string;
  /** The unit with its datum, such as "ft AGL". */
  label: string;
  incrementM: number;
  roundAltitude: (altitudeM: number) => number;
  toAltitudeM: (figure: number) => number;
  toFigure: (altitudeM: number) => number;
  unit: AltitudeUnit;
}

export function createAltitudeDisplay(
  plan: FlightPlan,
  reference: AltitudeReference,
  unit: AltitudeUnit
): AltitudeDisplay {
  const datumM = reference === "agl" ? plan.launch.elevationM : 0;
  const incrementM = convertToBaseUnit(ALTITUDE_INCREMENTS[unit], unit);
  const datum = reference.toUpperCase();
  return {
    datum,
    incrementM,
    label: `${unit} ${datum}`,
    roundAltitude: (altitudeM) =>
      datumM + Math.round((altitudeM - datumM) / incrementM) * incrementM,
    toAltitudeM: (figure) => datumM + convertToBaseUnit(figure, unit),
    toFigure: (altitudeM) => convertFromBaseUnit(altitudeM - datumM, unit),
    unit,
  };
}

export function getAltitudeRange(
  plan: FlightPlan,
  profile: readonly ProfilePoint[]
): [number, number] {
  const altitudes = [
    plan.launch.elevationM,
    ...plan.altitudeSteps.map((step) => step.altitudeM),
    ...profile.map((point) => point.groundM),
  ];
  const lowestM = Math.min(...altitudes);
  const rangeM = Math.max(MIN_RANGE_M, Math.max(...altitudes) - lowestM);
  return [lowestM - FOOTROOM * rangeM, lowestM + (1 + HEADROOM) * rangeM];
}

export function createChartScales(
  durationMin: number,
  altitudeRange: [number, number],
  width: number
): ChartScales {
  return {
    x: scaleLinear([0, durationMin], [CHART_MARGIN.left, width - CHART_MARGIN.right]),
    y: scaleLinear(altitudeRange, [CHART_HEIGHT - CHART_MARGIN.bottom, CHART_MARGIN.top]),
  };
}

/** Returns the altitudes in the range of `scales` whose figures are round. */
export function listTickAltitudes(scales: ChartScales, display: AltitudeDisplay): number[] {
  return scaleLinear(scales.y.domain().map(display.toFigure), [0, 1])
    .ticks(TICK_COUNT)
    .map(display.toAltitudeM);
}
