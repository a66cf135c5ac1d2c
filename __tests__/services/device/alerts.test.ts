import * as Notifications from "expo-notifications";
import { createDeviceAlerts } from "@/services/device/alerts";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: "date" },
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FUEL_ALERT = { body: "Land now.", id: "fuel", priority: "alert", title: "Fuel is low" };

test("a notification shows and sounds while the app is in the foreground", async () => {
  createDeviceAlerts();
  const behavior = await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification();
  expect(behavior).toMatchObject({ shouldPlaySound: true, shouldShowBanner: true });
});

test("an overdue alert is sent at once on the alert channel", async () => {
  await createDeviceAlerts().showNotification(FUEL_ALERT, Date.now() - 1000);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: "alert",
  });
});

test("a later alert has a date trigger", async () => {
  const date = Date.now() + 600_000;
  await createDeviceAlerts().showNotification(FUEL_ALERT, date);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: "alert",
    date,
    type: "date",
  });
});

test("an alert passes through an iOS focus", async () => {
  await createDeviceAlerts().showNotification(FUEL_ALERT);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.interruptionLevel).toBe(
    "timeSensitive"
  );
});
