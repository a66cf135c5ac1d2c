import type { BalloonType } from "./balloonProfile";

/** The values of a new profile, and of a plan that has no profile. */
export const PROFILE_DEFAULTS = {
  climbRateMs: 2,
  descentRateMs: 1.5,
  envelopeTemperatureC: 100,
  reserveMin: 30,
  /** 10 kt. */
  surfaceWindLimitMs: (10 * 1852) / 3600,
} as const;

export const MAX_DURATION_MIN: Record<BalloonType, number> = { gas: 72 * 60, hotAir: 12 * 60 };
