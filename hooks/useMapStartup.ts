import { useServices } from "./useServices";

export function useMapStartup(): void {
  useServices();
}
