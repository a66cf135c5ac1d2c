import { MAX_ALTITUDE_M } from "@/domain/balloon/atmosphere";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import type { AltitudeUnit } from "@/domain/units/units";
import { NEW_STEP_CLIMB_M } from "./defaultHeights";

export const MAX_STEP_COUNT = 24;

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns the minute at which the step at `index` hands over to the next step or to the landing. */
export function getStepEndMin(
  steps: readonly AltitudeStep[],
  index: number,
  durationMin: number
): number {
  return steps[index + 1]?.fromMin ?? durationMin;
}

/** Moves the step at `index` as close to `target` as its neighbours and the launch elevation allow. */
export function moveStep(
  steps: readonly AltitudeStep[],
  index: number,
  target: AltitudeStep,
  limits: { durationMin: number; minAltitudeM: number }
): AltitudeStep[] {
  const latestMin = getStepEndMin(steps, index, limits.durationMin) - 1;
  const movedStep = {
    altitudeM: clamp(target.altitudeM, limits.minAltitudeM, MAX_ALTITUDE_M),
    fromMin: index === 0 ? 0 : clamp(target.fromMin, steps[index - 1].fromMin + 1, latestMin),
  };
  return steps.map((step, stepIndex) => (stepIndex === index ? movedStep : step));
}

/** Splits the longest step in two and raises the second half. Returns null when no step can be added. */
export function addStep(
  steps: readonly AltitudeStep[],
  durationMin: number,
  unit: AltitudeUnit
): AltitudeStep[] | null {
  const lengthsMin = steps.map(
    (step, stepIndex) => getStepEndMin(steps, stepIndex, durationMin) - step.fromMin
  );
  const longestMin = Math.max(...lengthsMin);
  if (steps.length >= MAX_STEP_COUNT || longestMin < 2) {
    return null;
  }
  const index = lengthsMin.lastIndexOf(longestMin);
  const newStep = {
    altitudeM: Math.min(MAX_ALTITUDE_M, steps[index].altitudeM + NEW_STEP_CLIMB_M[unit]),
    fromMin: steps[index].fromMin + Math.floor(longestMin / 2),
  };
  return [...steps.slice(0, index + 1), newStep, ...steps.slice(index + 1)];
}
