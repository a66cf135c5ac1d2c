import { getSimulatedTime } from "@/dev/simulator";
import type { EpochMillis } from "@/domain/time/epoch";
import type { Alerts, AppNotification } from "@/services/alerts";
import { recordOutput } from "./outputs";

const scheduledNotifications = new Map<
  string,
  { notification: AppNotification; time: EpochMillis }
>();

function deliverDueNotifications(): void {
  for (const [id, { notification, time }] of scheduledNotifications) {
    if (time <= getSimulatedTime()) {
      scheduledNotifications.delete(id);
      recordOutput({
        content: notification.body,
        kind: "notification",
        summary: notification.title,
      });
    }
  }
}

export function createRecordedAlerts(): Alerts {
  setInterval(deliverDueNotifications, 1000);
  return {
    cancelNotification(id) {
      scheduledNotifications.delete(id);
      return Promise.resolve();
    },
    playAlertSound: () => recordOutput({ kind: "sound", summary: "Alert sound" }),
    playHaptic: (intent) => recordOutput({ kind: "haptic", summary: intent }),
    requestNotificationPermission: () => Promise.resolve(true),
    showNotification(notification, time = 0) {
      scheduledNotifications.set(notification.id, { notification, time });
      return Promise.resolve(deliverDueNotifications());
    },
    subscribeToNotificationTaps: () => () => undefined,
  };
}
