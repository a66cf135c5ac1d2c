import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";

/** The base of a plan's winds. Fresh measurements are added to either. */
export type WindSourceChoice = "forecast" | "manual";

export interface WindRequest {
  position: LatLon;
  startAt: EpochMillis;
  endAt: EpochMillis;
  /** `best` takes the forecast where one covers the request, and the sounding otherwise. */
  source: WindSourceChoice | "best";
  /** An observation to leave out, because the caller holds a newer version of it. */
  excludeObservationId?: string;
}
