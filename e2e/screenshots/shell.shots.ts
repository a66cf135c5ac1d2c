import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { Phone } from "../support/phone";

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

test("paywall without a store", async ({ phone, secondPhone }) => {
  await phone.start({ route: "/paywall", simulator: { hasBilling: false } });
  await expect(phone.getText(/isn’t on sale/)).toBeVisible();
  await captureScreen(phone, "paywall-not-on-sale");
  await secondPhone.start({ route: "/paywall", simulator: { isOffline: true } });
  await expect(secondPhone.getText("Can’t reach the store")).toBeVisible();
  await captureScreen(secondPhone, "paywall-offline");
});

test("storage faults", async ({ phone }) => {
  await phone.start({ route: "/settings" });
  await phone.setSimulator({ isDiskFull: true });
  await phone.choose("Imperial");
  await expect(phone.getText(/aren’t saved yet/)).toBeVisible();
  await captureScreen(phone, "storage-full");
  await phone.setSimulator({ isDiskFull: false });
  await phone.page.evaluate(() => localStorage.setItem("store/homeGroup", '{"state":{"gro'));
  await phone.restart();
  await expect(phone.getText(/was damaged/)).toBeVisible();
  await captureScreen(phone, "storage-damaged");
});

// React logs the error that the boundary catches, so this page does not use the `phone` fixture.
test("unreadable storage", async ({ page }) => {
  await page.addInitScript(() => {
    const { key } = Storage.prototype;
    Storage.prototype.key = () => {
      Storage.prototype.key = key;
      throw new Error("I/O error");
    };
  });
  const phone = new Phone(page);
  await phone.start();
  await expect(phone.getText("This screen stopped working")).toBeVisible();
  await captureScreen(phone, "crash");
});
