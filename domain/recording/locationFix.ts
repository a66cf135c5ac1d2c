import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";

/** A fix as the receiver reports it. A null field is unknown. */
export interface LocationFix extends LatLon {
  accuracyM: number | null;
  altitudeAccuracyM: number | null;
  altitudeDatum: "msl" | "ellipsoid";
  altitudeM: number | null;
  headingDeg: number | null;
  speedMs: number | null;
  t: EpochMillis;
}
