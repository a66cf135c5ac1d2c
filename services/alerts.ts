import type { EpochMillis } from "@/domain/time/epoch";
import type { Unsubscribe } from "./subscription";

export type HapticIntent = "selection" | "action" | "success" | "warning";

export interface AppNotification {
  body: string;
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** `alert` plays the alert sound. `notice` plays the system sound. */
  priority: "alert" | "notice";
  /** The route that opens when the user taps the notification. */
  route?: string;
  title: string;
}

export interface Alerts {
  cancelNotification: (id: string) => Promise<void>;
  /** Plays the alert sound, also when the phone is in silent mode. */
  playAlertSound: () => Promise<void>;
  playHaptic: (intent: HapticIntent) => void;
  /** Returns whether notifications are allowed. */
  requestNotificationPermission: () => Promise<boolean>;
  /** Shows the notification at `time`, or at once when `time` is omitted or has passed. */
  showNotification: (notification: AppNotification, time?: EpochMillis) => Promise<void>;
  /** Reports the `route` of each tapped notification, including one that launched the app. */
  subscribeToNotificationTaps: (listener: (route: string) => void) => Unsubscribe;
}
