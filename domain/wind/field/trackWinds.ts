import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { type EpochMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import type { WindLayer } from "@/domain/wind/windLayer";
import { convertToWind, type WindVector } from "./windVector";

/** The balloon's mean velocity over one stretch of its track. */
export interface DriftSample extends WindVector {
  altitudeM: number;
  t: EpochMillis;
}

/** What a flight has measured of the wind. Its size is bounded by the altitude range flown. */
export interface TrackWinds {
  /** The fix at which the current stretch began. */
  anchor: TimedPosition | null;
  samples: readonly DriftSample[];
}

export const EMPTY_TRACK_WINDS: TrackWinds = { anchor: null, samples: [] };

const SAMPLE_SECONDS = 30;
const MAX_GAP_SECONDS = 180;
const BAND_HEIGHT_M = 25;

/** Returns `winds` updated with `fix`, at a cost that does not grow with the flight's duration. */
export function addTrackFix(winds: TrackWinds, fix: TimedPosition): TrackWinds {
  const { anchor, samples } = winds;
  const seconds = anchor ? (fix.t - anchor.t) / MILLIS_PER_SECOND : Number.POSITIVE_INFINITY;
  if (!anchor || seconds > MAX_GAP_SECONDS) {
    return { anchor: fix, samples };
  }
  if (seconds < SAMPLE_SECONDS) {
    return winds;
  }
  const speedMs = getDistanceM(anchor, fix) / seconds;
  const bearing = getBearingDeg(anchor, fix) * RADIANS_PER_DEGREE;
  const sample = {
    altitudeM: (anchor.altM + fix.altM) / 2,
    eastMs: speedMs * Math.sin(bearing),
    northMs: speedMs * Math.cos(bearing),
    t: (anchor.t + fix.t) / 2,
  };
  const band = Math.round(sample.altitudeM / BAND_HEIGHT_M);
  const others = samples.filter((other) => Math.round(other.altitudeM / BAND_HEIGHT_M) !== band);
  return { anchor: fix, samples: [...others, sample] };
}

/** Rebuilds the winds from a stored track in time order. */
export function createTrackWinds(track: readonly TimedPosition[]): TrackWinds {
  return track.reduce(addTrackFix, EMPTY_TRACK_WINDS);
}

/** Returns the latest wind of each altitude band flown, in ascending altitude. */
export function getTrackWindLayers(winds: TrackWinds): WindLayer[] {
  return winds.samples
    .map(
      (sample): WindLayer => ({
        ...convertToWind(sample),
        altitudeM: sample.altitudeM,
        source: "measured",
        validAt: sample.t,
      })
    )
    .sort((first, second) => first.altitudeM - second.altitudeM);
}
