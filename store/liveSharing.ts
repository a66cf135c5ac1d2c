import type { LocationFix } from "@/domain/recording/locationFix";
import type { Services } from "@/services/services";

/** Called after the recorder has stored `fixes`. */
export function shareTrackedFixes(_services: Services, _fixes: LocationFix[]): Promise<void> {
  return Promise.resolve();
}
