import { useAccountSync } from "@/hooks/account/useAccountSync";
import { useChaseStartup } from "@/hooks/useChaseStartup";
import { useDeviceStatus } from "@/hooks/useDeviceStatus";
import { useMapStartup } from "@/hooks/useMapStartup";
import { useRecordingStartup } from "@/hooks/useRecordingStartup";
import { useTelemetry } from "@/hooks/useTelemetry";

/** Runs the work that lasts as long as the app, once the stored data has been read. */
export function StartupTasks(): null {
  useDeviceStatus();
  useAccountSync();
  useTelemetry();
  useRecordingStartup();
  useMapStartup();
  useChaseStartup();
  return null;
}
