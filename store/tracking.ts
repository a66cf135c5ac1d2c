import type { LocationFix } from "@/domain/recording/locationFix";
import type { Services } from "@/services/services";
import { shareTrackedFixes } from "./liveSharing";
import { loadPersistedStores } from "./persistence";
import { scheduleReserveAlert } from "./recording/flightAlerts";
import { refreshLivePredictionIfDue } from "./recording/livePrediction";
import { recordFixes } from "./recording/recordFixes";
import { updateSession, updateSlot } from "./recording/session";
import { setTrackingReason } from "./trackingReasons";
import { clearExpiredIntendedField } from "./useIntendedFieldStore";
import { useRecordingStore } from "./useRecordingStore";

/** Handles one batch from the location task. It needs no React tree, and calls can overlap. */
export async function handleTrackedFixes(services: Services, fixes: LocationFix[]): Promise<void> {
  const receivedAt = services.clock.getTime();
  // The recorder needs no persisted store, so a failure to read them must not cost a fix.
  await Promise.allSettled([loadPersistedStores(services.storage)]);
  try {
    await updateSession(services, (session) => recordFixes(services, session, fixes, receivedAt));
  } catch (error) {
    // The Fly tab reports a flight that cannot be read, and the next batch tries again.
    if (useRecordingStore.getState().loadStatus !== "failed") {
      throw error;
    }
  } finally {
    // These run outside the recorder's queue, so that a slow network never delays a write to disk.
    await Promise.all([shareTrackedFixes(services, fixes), refreshLivePredictionIfDue(services)]);
  }
}

/** Resumes a stored flight and restarts tracking. Call it whenever the app enters the foreground. */
export async function resumeTracking(services: Services): Promise<void> {
  // `useRecordingStore.loadStatus` reports a flight that cannot be read.
  await Promise.allSettled([
    updateSlot(services, async ({ session }) => {
      await setTrackingReason(
        services,
        "recording",
        session?.recorder.flight.state === "recording"
      );
      if (session) {
        await scheduleReserveAlert(services, session);
      } else {
        clearExpiredIntendedField(services.clock.getTime());
      }
    }),
  ]);
  await refreshLivePredictionIfDue(services);
}
