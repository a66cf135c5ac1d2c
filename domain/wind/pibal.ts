import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { type EpochMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { convertToBaseUnit } from "@/domain/units/units";
import { convertToWind } from "./field/windVector";
import type { WindLayer } from "./windLayer";

/** The ascent rate of a 12-inch pibal. */
export const DEFAULT_ASCENT_RATE_MS = convertToBaseUnit(300, "ft/min");
/** Nearer the horizon, one degree of error changes the distance by more than a half. */
export const MIN_ELEVATION_DEG = 2;

export interface PibalReading {
  elapsedSeconds: number;
  /** From the observer to the pibal, clockwise from true north. */
  azimuthDeg: number;
  elevationDeg: number;
}

export interface PibalAscent {
  releasedAt: EpochMillis;
  groundM: number;
  ascentRateMs: number;
  /** In ascending time. */
  readings: readonly PibalReading[];
}

const RELEASE: PibalReading = { azimuthDeg: 0, elapsedSeconds: 0, elevationDeg: 90 };

function locatePibal(reading: PibalReading, ascentRateMs: number) {
  const heightM = reading.elapsedSeconds * ascentRateMs;
  const distanceM = heightM / Math.tan(reading.elevationDeg * RADIANS_PER_DEGREE);
  const azimuth = reading.azimuthDeg * RADIANS_PER_DEGREE;
  return { eastM: distanceM * Math.sin(azimuth), heightM, northM: distanceM * Math.cos(azimuth) };
}

/** Returns one layer for each reading, centred between that reading and the one before it. */
export function getPibalLayers(ascent: PibalAscent): WindLayer[] {
  const { ascentRateMs, groundM, readings, releasedAt } = ascent;
  return readings.map((reading, index) => {
    const previous = readings[index - 1] ?? RELEASE;
    const intervalSeconds = reading.elapsedSeconds - previous.elapsedSeconds;
    if (!(intervalSeconds > 0)) {
      throw new RangeError(`elapsedSeconds must ascend, but is ${reading.elapsedSeconds}.`);
    }
    if (!(reading.elevationDeg >= MIN_ELEVATION_DEG && reading.elevationDeg <= 90)) {
      throw new RangeError(
        `elevationDeg must be ${MIN_ELEVATION_DEG} to 90, but is ${reading.elevationDeg}.`
      );
    }
    const from = locatePibal(previous, ascentRateMs);
    const to = locatePibal(reading, ascentRateMs);
    return {
      ...convertToWind({
        eastMs: (to.eastM - from.eastM) / intervalSeconds,
        northMs: (to.northM - from.northM) / intervalSeconds,
      }),
      altitudeM: groundM + (from.heightM + to.heightM) / 2,
      source: "measured",
      validAt: releasedAt + reading.elapsedSeconds * MILLIS_PER_SECOND,
    };
  });
}
