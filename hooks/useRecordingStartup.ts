import { useServices } from "./useServices";

export function useRecordingStartup(): void {
  useServices();
}
