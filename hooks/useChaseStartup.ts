import { useServices } from "./useServices";

export function useChaseStartup(): void {
  useServices();
}
