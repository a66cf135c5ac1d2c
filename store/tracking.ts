import type { LocationFix } from "@/domain/recording/locationFix";
import type { Services } from "@/services/services";
import { shareTrackedFixes } from "./liveSharing";
import { loadPersistedStores } from "./persistence";

export async function handleTrackedFixes(services: Services, fixes: LocationFix[]): Promise<void> {
  await loadPersistedStores(services.storage);
  await shareTrackedFixes(services, fixes);
}
