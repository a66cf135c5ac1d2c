import { getSimulatedTime, updateSimulator, useSimulatorStore } from "@/dev/simulator";
import type { LocationFix } from "@/domain/recording/locationFix";
import type { LocationService, TrackedFixHandler } from "@/services/location";

const FIX_INTERVAL_MILLIS = 2000;

const watchListeners = new Set<(fix: LocationFix) => void>();
let handleTrackedFixes: TrackedFixHandler | undefined;

function createStationaryFix(): LocationFix {
  const { position } = useSimulatorStore.getState();
  return {
    ...position,
    accuracyM: 5,
    altitudeAccuracyM: 8,
    altitudeDatum: "msl",
    headingDeg: null,
    speedMs: 0,
    t: getSimulatedTime(),
  };
}

/** Delivers `fixes` as the phone would: the batch to the tracking task, and the last one to the watch. */
export async function emitFixes(fixes: LocationFix[]): Promise<void> {
  const { isForeground, isTracking, permission } = useSimulatorStore.getState();
  const lastFix = fixes.at(-1);
  if (!lastFix || permission === "denied" || permission === "undetermined") {
    return;
  }
  for (const listener of isForeground ? watchListeners : []) {
    listener(lastFix);
  }
  if (isTracking) {
    await handleTrackedFixes?.(fixes);
  }
}

function reportPosition(): void {
  if (useSimulatorStore.getState().isReportingPosition) {
    emitFixes([createStationaryFix()]);
  }
}

export function startSimulatedReceiver(handler: TrackedFixHandler): void {
  handleTrackedFixes = handler;
  setInterval(reportPosition, FIX_INTERVAL_MILLIS);
}

export const simulatedLocation: LocationService = {
  getPermission: () => Promise.resolve(useSimulatorStore.getState().permission),
  isTracking: () => Promise.resolve(useSimulatorStore.getState().isTracking),
  requestPermission() {
    const { permission, permissionAnswer } = useSimulatorStore.getState();
    const answer = permission === "undetermined" ? permissionAnswer : permission;
    updateSimulator({ permission: answer });
    return Promise.resolve(answer);
  },
  startTracking: () => Promise.resolve(updateSimulator({ isTracking: true })),
  stopTracking: () => Promise.resolve(updateSimulator({ isTracking: false })),
  watchPosition(listener) {
    watchListeners.add(listener);
    if (useSimulatorStore.getState().isReportingPosition) {
      listener(createStationaryFix());
    }
    return Promise.resolve(() => watchListeners.delete(listener));
  },
};
