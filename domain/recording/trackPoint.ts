import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";

/** A position in space and time, flown or simulated. */
export interface TimedPosition extends LatLon {
  /** Above mean sea level. */
  altM: number;
  t: EpochMillis;
}

/** A recorded fix. A null field is unknown. */
export interface TrackPoint extends TimedPosition {
  accuracyM: number | null;
  headingDeg: number | null;
  speedMs: number | null;
}
