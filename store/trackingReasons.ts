import pLimit from "p-limit";
import type { LocationService, TrackingPurpose } from "@/services/location";
import type { Services } from "@/services/services";
import { createPersistedStore, loadPersistedStores } from "./persistence";

/** Location tracking runs while at least one reason holds it. */
export type TrackingReason = "recording" | "pilotSharing" | "driverSharing";

interface TrackingState {
  /** True while the phone refuses to start tracking, as with its location services off. */
  hasStartFailed: boolean;
  reasons: TrackingReason[];
}

export const useTrackingStore = createPersistedStore<TrackingState>(
  { name: "tracking", partialize: ({ reasons }) => ({ reasons }), version: 1 },
  () => ({ hasStartFailed: false, reasons: [] })
);

const runExclusively = pLimit(1);
/** What this process started. A task that an earlier process registered may no longer run. */
const startedPurposes = new WeakMap<LocationService, TrackingPurpose>();

async function applyReasons({ lifecycle, location }: Services): Promise<void> {
  const { reasons } = useTrackingStore.getState();
  const isTracking = await location.isTracking();
  if (reasons.length === 0) {
    startedPurposes.delete(location);
    if (isTracking) {
      await location.stopTracking();
    }
    return;
  }
  const purpose = reasons.every((reason) => reason === "driverSharing") ? "chase" : "flight";
  if (lifecycle.isForeground() && !(isTracking && startedPurposes.get(location) === purpose)) {
    await location.startTracking(purpose);
    startedPurposes.set(location, purpose);
  }
}

/**
 * Adds or removes `reason`, and starts or stops tracking to match. Tracking can start only in the
 * foreground; `resumeTracking` starts it on the return there. Resolves to false after a failure.
 */
export function setTrackingReason(
  services: Services,
  reason: TrackingReason,
  isActive: boolean
): Promise<boolean> {
  return runExclusively(async () => {
    await loadPersistedStores(services.storage);
    const others = useTrackingStore.getState().reasons.filter((other) => other !== reason);
    useTrackingStore.setState({ reasons: isActive ? [...others, reason] : others });
    const isApplied = await applyReasons(services).then(
      () => true,
      () => false
    );
    useTrackingStore.setState({ hasStartFailed: !isApplied });
    return isApplied;
  });
}
