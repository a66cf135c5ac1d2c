import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("onboarding", async ({ phone }) => {
  await phone.start({ isFreshInstall: true });
  await captureScreen(phone, "onboarding-mode");
  await phone.choose(/Driver/);
  await captureScreen(phone, "onboarding-driver");
  await phone.tap("Continue");
  await captureScreen(phone, "onboarding-units");
  await phone.tap("Continue");
  await captureScreen(phone, "onboarding-location");
  await phone.tap("Not now");
  await expect(phone.getText("Location is off")).toBeVisible();
  await captureScreen(phone, "map-location-off");
});

test("settings and paywall", async ({ phone }) => {
  await phone.start({ route: "/settings" });
  await captureScreen(phone, "settings");
  await phone.choose(/Gas pilot/);
  await captureScreen(phone, "paywall");
  await phone.setSimulator({ billingOutcome: "failure" });
  await phone.tap("Subscribe");
  await captureScreen(phone, "paywall-failed");
  await phone.setSimulator({ billingOutcome: "success" });
  await phone.tap("Subscribe");
  await phone.tap(/Driftline Premium/);
  await expect(phone.getText(/Premium is active/)).toBeVisible();
  await captureScreen(phone, "paywall-active");
  await phone.run("lapseSubscription");
  await captureScreen(phone, "paywall-lapsed");
});

test("unknown link", async ({ phone }) => {
  await phone.start({ route: "/no-such-screen" });
  await expect(phone.getText("This link leads nowhere")).toBeVisible();
  await captureScreen(phone, "not-found");
});
