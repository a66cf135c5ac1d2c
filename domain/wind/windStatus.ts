import { type EpochMillis, MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";

export const STALE_WIND_AGE_MILLIS = 3 * MILLIS_PER_HOUR;

/** Covers a `now` that is read once a minute, and small corrections of the clock. */
const CLOCK_TOLERANCE_MILLIS = 5 * MILLIS_PER_MINUTE;

export type WindProblem = "loading" | "noForecast" | "unreachable" | "noSounding";

export interface WindStatus {
  /** The base of the wind inputs. `none` means that there is nothing to simulate with. */
  source: "forecast" | "sample" | "manual" | "measured" | "none";
  /** When the forecast was fetched, or when the sounding or measurement was taken. */
  updatedAt: EpochMillis | null;
  /** The time of the newest measurement among the inputs. */
  measuredAt: EpochMillis | null;
  /** `clock` means that `updatedAt` lies in the future, so that the age is unknown. */
  warning: "clock" | "stale" | "offline" | null;
  /** Why the requested forecast or sounding is missing. */
  problem: WindProblem | null;
}

export function getWindWarning(
  updatedAt: EpochMillis | null,
  now: EpochMillis,
  isOffline: boolean
): WindStatus["warning"] {
  if (updatedAt === null) {
    return null;
  }
  if (updatedAt - now > CLOCK_TOLERANCE_MILLIS) {
    return "clock";
  }
  if (now - updatedAt > STALE_WIND_AGE_MILLIS) {
    return "stale";
  }
  return isOffline ? "offline" : null;
}
