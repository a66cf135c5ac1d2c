import type { Offset } from "@/domain/landing/offset";
import type { AltitudeStep } from "@/domain/simulation/altitudeStep";
import type { WindTable } from "./windTable";

/** Altitude steps in time order, the first at minute 0, and the time of touchdown. */
export interface AltitudeProfile {
  durationMin: number;
  steps: AltitudeStep[];
}

/** All that is needed to estimate a profile's drift without simulating it. */
export interface DriftModel {
  climbRateMs: number;
  descentRateMs: number;
  landingAltitudeM: number;
  startAltitudeM: number;
  table: WindTable;
}

interface DriftState extends Offset {
  altitudeM: number;
  elapsedSeconds: number;
}

/** A climb or descent is sampled once in this many levels of the table. */
const LEVELS_PER_SAMPLE = 3;

/** Advances `state` by `seconds` at a constant `verticalSpeedMs`. */
function flySegment(table: WindTable, state: DriftState, verticalSpeedMs: number, seconds: number) {
  const { bottomM, levelSpacingM, sliceSeconds, winds } = table;
  const maxSampleSeconds = (LEVELS_PER_SAMPLE * levelSpacingM) / Math.abs(verticalSpeedMs);
  const lastSlice = winds[0].length - 1;
  let remainingSeconds = seconds;
  while (remainingSeconds > 1e-3) {
    const slice = Math.floor(state.elapsedSeconds / sliceSeconds + 1e-9);
    const sliceEndSeconds = (slice + 1) * sliceSeconds - state.elapsedSeconds;
    const sampleSeconds = Math.min(remainingSeconds, maxSampleSeconds, sliceEndSeconds);
    const climbM = verticalSpeedMs * sampleSeconds;
    const level = Math.max(0, (state.altitudeM + climbM / 2 - bottomM) / levelSpacingM);
    const lowerLevel = Math.min(Math.floor(level), winds.length - 2);
    const upperSeconds = Math.min(1, level - lowerLevel) * sampleSeconds;
    const lower = winds[lowerLevel][Math.min(slice, lastSlice)];
    const upper = winds[lowerLevel + 1][Math.min(slice, lastSlice)];
    state.eastM += lower.eastMs * (sampleSeconds - upperSeconds) + upper.eastMs * upperSeconds;
    state.northM += lower.northMs * (sampleSeconds - upperSeconds) + upper.northMs * upperSeconds;
    state.altitudeM += climbM;
    state.elapsedSeconds += sampleSeconds;
    remainingSeconds -= sampleSeconds;
  }
}

/** Estimates the drift from launch to touchdown, with the same climbs and descents as a simulation. */
export function estimateDrift(model: DriftModel, { durationMin, steps }: AltitudeProfile): Offset {
  const { climbRateMs, descentRateMs, landingAltitudeM, table } = model;
  const endSeconds = durationMin * 60;
  const state = { altitudeM: model.startAltitudeM, eastM: 0, elapsedSeconds: 0, northM: 0 };
  const flyUntilGlidePath = (verticalSpeedMs: number, seconds: number) => {
    const glidePathM = landingAltitudeM + descentRateMs * (endSeconds - state.elapsedSeconds);
    const closingSpeedMs = verticalSpeedMs + descentRateMs;
    const limitSeconds =
      closingSpeedMs > 0 ? (glidePathM - state.altitudeM) / closingSpeedMs : seconds;
    flySegment(table, state, verticalSpeedMs, Math.min(seconds, limitSeconds));
  };
  for (let index = 0; index < steps.length; index += 1) {
    const untilSeconds = Math.min(durationMin, steps[index + 1]?.fromMin ?? durationMin) * 60;
    const climbM = steps[index].altitudeM - state.altitudeM;
    const verticalSpeedMs = climbM > 0 ? climbRateMs : -descentRateMs;
    flyUntilGlidePath(
      verticalSpeedMs,
      Math.min(climbM / verticalSpeedMs, untilSeconds - state.elapsedSeconds)
    );
    flyUntilGlidePath(0, untilSeconds - state.elapsedSeconds);
  }
  flySegment(table, state, -descentRateMs, endSeconds - state.elapsedSeconds);
  return state;
}
