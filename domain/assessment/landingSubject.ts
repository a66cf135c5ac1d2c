import type { LandingPrediction } from "@/domain/landing/predictLanding";
import type { FlightRequest } from "@/domain/simulation/flightRequest";
import type { LandingLimits } from "./landingConditions";

/** The landing to assess, be it that of a plan or of a flight in progress. */
export interface LandingSubject {
  limits: LandingLimits;
  prediction: LandingPrediction;
  /** The request that gave `prediction`. */
  request: FlightRequest;
}
