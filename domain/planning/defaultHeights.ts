import { type AltitudeUnit, convertToBaseUnit } from "@/domain/units/units";

interface DefaultHeights {
  /** The level profiles that the comparison suggests, in order. */
  alternatives: number[];
  cruise: number;
  /** How far a new step lies above the step that it splits. */
  newStepClimb: number;
  solverMax: number;
  solverMin: number;
}

function convertFeet(feet: number): number {
  return convertToBaseUnit(feet, "ft");
}

/** Metres above the launch point, chosen to be round figures in each display unit. */
export const DEFAULT_HEIGHTS_M: Record<AltitudeUnit, DefaultHeights> = {
  ft: {
    alternatives: [500, 3000, 1500, 5000].map(convertFeet),
    cruise: convertFeet(1000),
    newStepClimb: convertFeet(500),
    solverMax: convertFeet(3000),
    solverMin: convertFeet(500),
  },
  m: {
    alternatives: [150, 900, 450, 1500],
    cruise: 300,
    newStepClimb: 150,
    solverMax: 1000,
    solverMin: 150,
  },
};
