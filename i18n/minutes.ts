// The minutes of a landing assessment. A plan counts them from the launch, and a flight from now.
import type { MinuteRange } from "@/domain/assessment/descentOptions";
import { formatDuration } from "./formatter";

const MAX_SHORT_RANGE_MIN = 180;
/** A descent this close is announced as "now". */
export const IMMEDIATE_DESCENT_MIN = 0.5;

/** Returns "74 min", and "70 h 10 min" on a long flight. */
export function formatMinute(minute: number): string {
  return minute <= MAX_SHORT_RANGE_MIN ? `${Math.round(minute)} min` : formatDuration(minute);
}

/** Returns 74 "min", and 70:10 "h" on a long flight. */
export function formatMinuteFigure(minute: number): { unit: string; value: string } {
  const wholeMin = Math.round(minute);
  return minute <= MAX_SHORT_RANGE_MIN
    ? { unit: "min", value: String(wholeMin) }
    : {
        unit: "h",
        value: `${Math.floor(wholeMin / 60)}:${String(wholeMin % 60).padStart(2, "0")}`,
      };
}

export function formatMinuteRange({ fromMin, toMin }: MinuteRange): string {
  const from = toMin <= MAX_SHORT_RANGE_MIN ? Math.round(fromMin) : formatDuration(fromMin);
  return `${from}–${formatMinute(toMin)}`;
}

export function describeDescent(descentStartMin: number, isInFlight: boolean): string {
  if (!isInFlight) {
    return `Descend at ${formatMinute(descentStartMin)}`;
  }
  return descentStartMin < IMMEDIATE_DESCENT_MIN
    ? "Descend now"
    : `Descend in ${formatMinute(descentStartMin)}`;
}
