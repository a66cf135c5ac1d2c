import { useEffect } from "react";
import { setDescentTime } from "@/store/recording/livePrediction";
import { resumeTracking } from "@/store/tracking";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useServices } from "./useServices";

/** Resumes a stored flight, and keeps the screen awake on every tab while one is recording. */
export function useRecordingStartup(): void {
  const services = useServices();
  const isRecording = useRecordingStore((state) => state.flight?.state === "recording");

  useEffect(() => {
    resumeTracking(services);
    return services.lifecycle.subscribe((isForeground) => {
      if (isForeground) {
        resumeTracking(services);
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
