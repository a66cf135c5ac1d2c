import { useEffect } from "react";
import { setDescentTime } from "@/store/recording/livePrediction";
import { resumeTracking } from "@/store/tracking";
import { clearExpiredIntendedField, useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useServices } from "./useServices";

/** Resumes a stored flight, and keeps the screen awake on every tab while one is recording. */
export function useRecordingStartup(): void {
  const services = useServices();
  const isRecording = useRecordingStore((state) => state.flight?.state === "recording");

  useEffect(() => {
    function resumeFlight(): void {
      clearExpiredIntendedField(services.clock.getTime());
      resumeTracking(services);
    }
    resumeFlight();
    return services.lifecycle.subscribe((isForeground) => {
      if (isForeground) {
        resumeFlight();
      }
    });
  }, [services]);

  useEffect(
    () => (isRecording ? services.lifecycle.keepScreenAwake() : undefined),
    [isRecording, services]
  );

  // A newly chosen field replaces an earlier choice of when to start down.
  useEffect(
    () => useIntendedFieldStore.subscribe(() => setDescentTime(services, null)),
    [services]
  );
}
