import type { BalloonType } from "@/domain/balloon/balloonProfile";
import { type AltitudeUnit, convertToBaseUnit } from "@/domain/units/units";

export interface DefaultHeights {
  /** The level profiles that the comparison suggests, in order. */
  alternatives: number[];
  solverMax: number;
  solverMin: number;
}

function convertFeet(feet: number): number {
  return convertToBaseUnit(feet, "ft");
}

// All heights are metres above the launch point, chosen to be round figures in each display unit.

export const DEFAULT_CRUISE_HEIGHT_M: Record<AltitudeUnit, number> = {
  ft: convertFeet(1000),
  m: 300,
};

/** How far a new step lies above the step that it splits. */
export const NEW_STEP_CLIMB_M: Record<AltitudeUnit, number> = { ft: convertFeet(500), m: 150 };

export const TOOL_HEIGHTS_M: Record<BalloonType, Record<AltitudeUnit, DefaultHeights>> = {
  gas: {
    ft: {
      alternatives: [3000, 10_000, 6000, 13_000].map(convertFeet),
      solverMax: convertFeet(10_000),
      solverMin: convertFeet(2000),
    },
    m: { alternatives: [1000, 3000, 2000, 4000], solverMax: 3000, solverMin: 600 },
  },
  hotAir: {
    ft: {
      alternatives: [500, 3000, 1500, 5000].map(convertFeet),
      solverMax: convertFeet(3000),
      solverMin: convertFeet(500),
    },
    m: { alternatives: [150, 900, 450, 1500], solverMax: 1000, solverMin: 150 },
  },
};
