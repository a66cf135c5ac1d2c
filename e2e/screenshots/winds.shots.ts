import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { addPlan } from "../support/plan";
import {
  fillPibalReading,
  fillSoundingRow,
  openWindEntry,
  SAMPLE_BULLETIN,
} from "../support/winds";

const preferences = { speedUnit: "kt", unitSystem: "metric" };

test("wind forecast", async ({ phone }) => {
  await phone.start({ isPremium: true, preferences });
  await addPlan(phone);
  await phone.openRoute("/winds");
  await expect(phone.getText(/^Steering/)).toBeVisible();
  await captureScreen(phone, "winds-forecast");
  await phone.getButton("Show higher levels").scrollIntoViewIfNeeded();
  await captureScreen(phone, "winds-layers");
  await phone.run("lapseSubscription");
  await phone.setSimulator({ isOffline: true });
  await expect(phone.getText("You’re offline")).toBeVisible();
  await captureScreen(phone, "winds-free-offline");
  await phone.run("advanceTime", -3_600_000);
  await phone.restart("/winds");
  await expect(phone.getText("The age of these winds is unknown")).toBeVisible();
  await captureScreen(phone, "winds-clock-changed");
  await phone.run("updatePlanDraft", { launchTime: Date.UTC(2020, 0, 1) });
  await expect(phone.getText("Can’t get the forecast")).toBeVisible();
  await captureScreen(phone, "winds-unreachable");
  await phone.setSimulator({ isOffline: false });
  await expect(phone.getText("No forecast for this place and time")).toBeVisible();
  await captureScreen(phone, "winds-no-forecast");
});

test("wind soundings", async ({ phone }) => {
  await phone.start({ isPremium: true, preferences, route: "/winds" });
  await phone.choose("Sounding");
  await captureScreen(phone, "winds-no-sounding");
  await phone.tap("Type a sounding");
  await fillSoundingRow(phone, 1, [10, 120, 3]);
  await fillSoundingRow(phone, 2, [300, 400, 6]);
  await fillSoundingRow(phone, 3, [900, 215, 11]);
  await captureScreen(phone, "winds-sounding-form");
  await fillSoundingRow(phone, 2, [300, 165]);
  await phone.tap("Save sounding");
  await captureScreen(phone, "winds-sounding");
  await openWindEntry(phone, "Paste or open winds");
  await captureScreen(phone, "winds-import-empty");
  await phone.getField("Winds").fill("500 250/6\n1000 270/10\n2000 280/14");
  await phone.choose(/^ft$/);
  await captureScreen(phone, "winds-import-units");
  await phone.choose(/^kt$/);
  await captureScreen(phone, "winds-import-reference");
  await phone.getField("Winds").fill(SAMPLE_BULLETIN);
  await phone.choose("ALB");
  await phone.getText("914 m MSL").scrollIntoViewIfNeeded();
  await captureScreen(phone, "winds-import-bulletin");
});

test("wind measurements", async ({ phone }) => {
  await phone.start({
    isPremium: true,
    preferences,
    route: "/winds",
    simulator: { permission: "denied" },
  });
  await captureScreen(phone, "winds-no-place");
  await addPlan(phone, { launchTime: null });
  await phone.choose("Measured");
  await captureScreen(phone, "winds-measured-empty");
  await phone.tap("Add winds");
  await captureScreen(phone, "winds-add");
  await phone.tap("Track a pibal");
  await captureScreen(phone, "winds-pibal-setup");
  await phone.tap("Release and start the timer");
  await phone.run("advanceTime", 200_000);
  await fillPibalReading(phone, "1:00", 20, 45);
  await fillPibalReading(phone, "2:00", 25, 36);
  await fillPibalReading(phone, "3:00", 40, 32);
  await captureScreen(phone, "winds-pibal-running");
  await phone.tap(/^Stop$/);
  await phone.tap("Save pibal winds");
  await phone.tap("Add an in-flight reading");
  await fillSoundingRow(phone, 1, [660, 85, 9]);
  await captureScreen(phone, "winds-reading");
  await phone.tap("Save reading");
  await captureScreen(phone, "winds-measured");
  await phone.tap(/^Pibal/);
  await captureScreen(phone, "winds-measurement");
  await phone.tap("Close");
  await phone.choose("Forecast");
  await phone.getText(/Outlined cells/).scrollIntoViewIfNeeded();
  await captureScreen(phone, "winds-forecast-measured");
});
