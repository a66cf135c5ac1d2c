import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";
import alertSound from "@/assets/sounds/alert.wav";
import { commonText } from "@/i18n/common";
import type { Alerts, HapticIntent } from "@/services/alerts";

const ALERT_SOUND_NAME = "alert.wav";
/** iOS rounds a date trigger down to whole seconds, and rejects an interval of zero. */
const MIN_SCHEDULE_DELAY_MILLIS = 2000;

const HAPTICS: Record<HapticIntent, () => Promise<void>> = {
  action: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Creates the Android channels, which are named after the priorities. Does nothing on iOS. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync("alert", {
    importance: Notifications.AndroidImportance.MAX,
    name: commonText.notificationChannels.alert,
    sound: ALERT_SOUND_NAME,
    vibrationPattern: [0, 400, 200, 400],
  });
  await Notifications.setNotificationChannelAsync("notice", {
    importance: Notifications.AndroidImportance.HIGH,
    name: commonText.notificationChannels.notice,
  });
}

export function createDeviceAlerts(): Alerts {
  let player: AudioPlayer | undefined;

  // Without a handler, a notification is discarded while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldPlaySound: true,
        shouldSetBadge: false,
        shouldShowBanner: true,
        shouldShowList: true,
      }),
  });

  return {
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async playAlertSound() {
      await setAudioModeAsync({ interruptionMode: "duckOthers", playsInSilentMode: true });
      player ??= createAudioPlayer(alertSound);
      await player.seekTo(0);
      player.play();
    },

    playHaptic(intent) {
      // A phone without a vibrator rejects; a haptic never carries information alone.
      HAPTICS[intent]().catch(() => undefined);
    },

    async requestNotificationPermission() {
      await createChannels();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async showNotification({ body, id, priority, route, title }, time = 0) {
      await createChannels();
      const isDue = time < Date.now() + MIN_SCHEDULE_DELAY_MILLIS;
      await Notifications.scheduleNotificationAsync({
        content: {
          body,
          data: { route },
          interruptionLevel: priority === "alert" ? "timeSensitive" : "active",
          sound: priority === "alert" ? ALERT_SOUND_NAME : true,
          title,
        },
        identifier: id,
        trigger: isDue
          ? { channelId: priority }
          : {
              channelId: priority,
              date: time,
              type: Notifications.SchedulableTriggerInputTypes.DATE,
            },
      });
    },

    subscribeToNotificationTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const route = response?.notification.request.content.data?.route;
        if (typeof route === "string") {
          Notifications.clearLastNotificationResponse();
          listener(route);
        }
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
