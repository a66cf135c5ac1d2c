import type { EpochMillis } from "@/domain/time/epoch";
import { createPersistedStore } from "@/store/persistence";

/** Persisted, because the system shows a scheduled alert also after this process has ended. */
interface ReserveAlertState {
  hasNotificationPermission: boolean;
  /** When the system shows the reserve alert. Null when none is scheduled. */
  scheduledAt: EpochMillis | null;
}

export const useReserveAlertStore = createPersistedStore<ReserveAlertState>(
  { name: "reserveAlert", version: 1 },
  () => ({ hasNotificationPermission: false, scheduledAt: null })
);
