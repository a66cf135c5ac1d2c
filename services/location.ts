import type { LocationFix } from "@/domain/recording/locationFix";
import type { Unsubscribe } from "./subscription";

export type LocationPermission = "undetermined" | "granted" | "approximate" | "denied";
export type TrackingPurpose = "flight" | "chase";

/** Receives each batch of tracked fixes, with or without a React tree. Calls can overlap. */
export type TrackedFixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  isTracking: () => Promise<boolean>;
  requestPermission: () => Promise<LocationPermission>;
  /**
   * Starts fixes that continue while the screen is locked. They go to the entry point's
   * `TrackedFixHandler`. Call it in the foreground only.
   */
  startTracking: (purpose: TrackingPurpose) => Promise<void>;
  stopTracking: () => Promise<void>;
  /** Reports fixes in the foreground only, for the position on the map. */
  watchPosition: (listener: (fix: LocationFix) => void) => Promise<Unsubscribe>;
}
