import { expect, test } from "./support/fixtures";
import { flyBalloon, startRecording } from "./support/flight";
import type { Phone } from "./support/phone";
import { addBalloon, addPlan, enterLaunchPoint } from "./support/plan";
import {
  enterUniformSounding,
  fillPibalReading,
  fillSoundingRow,
  openWindEntry,
  SAMPLE_BULLETIN,
} from "./support/winds";

const METRIC = { speedUnit: "m/s", unitSystem: "metric" };
const HOUR_MILLIS = 3_600_000;

async function openWinds(phone: Phone, isPremium: boolean) {
  await phone.start({ isPremium, preferences: METRIC });
  await addPlan(phone, { launchTime: null });
  await phone.openRoute("/winds");
  await expect(phone.getText(/^Sample winds · /)).toBeVisible();
}

test("acceptance 4: on the free tier, the multi-altitude winds open the Paywall", async ({
  phone,
}) => {
  await openWinds(phone, false);
  await expect(phone.getText(/^150 m AGL, /)).toBeVisible();
  await expect(phone.getText(/^Steering/)).toBeHidden();

  await phone.tap(/Winds at every height/);

  await expect(phone.page).toHaveURL(/paywall/);
  await expect(phone.getButton("Subscribe")).toBeVisible();
});

test("showing directions as 'to' changes the label and keeps the drift", async ({ phone }) => {
  await openWinds(phone, true);
  await openWindEntry(phone, "Type a sounding");
  await enterUniformSounding(phone, { directionDeg: 270, speedMs: 5 });
  await expect(phone.getText("From 270° · 5.0 m/s")).toBeVisible();

  await phone.choose(/^To$/);

  await expect(phone.getText("To 090° · 5.0 m/s")).toBeVisible();
  await expect(phone.page.getByTestId("wind-arrow").last()).toHaveAttribute(
    "transform",
    "rotate(90)"
  );
});

test("a sounding shows an error at its field, and accepts a decimal comma", async ({ phone }) => {
  await openWinds(phone, true);
  await openWindEntry(phone, "Type a sounding");
  await fillSoundingRow(phone, 1, [10, 370, "4,5"]);
  await phone.tap("Save sounding");
  await expect(phone.getText("Enter 0 to 360")).toBeVisible();

  await fillSoundingRow(phone, 1, [10, 200]);
  await phone.tap("Save sounding");

  await expect(phone.getText("From 200° · 4.5 m/s")).toBeVisible();
});

test("a timed pibal overrides the forecast at its heights", async ({ phone }) => {
  await openWinds(phone, true);
  await openWindEntry(phone, "Track a pibal");
  await phone.choose("True");
  await phone.tap("Release and start the timer");
  await phone.run("advanceTime", 181_000);
  await fillPibalReading(phone, "1:00", 90, 45);
  await fillPibalReading(phone, "2:00", 90, 30);
  await fillPibalReading(phone, "3:00", 120, 25);
  await expect(phone.getText("228 m AGL: From 327° · 5.8 m/s")).toBeVisible();
  await phone.tap(/^Stop$/);
  await phone.tap("Save pibal winds");
  await expect(phone.getText(/In use · 3 layers/)).toBeVisible();

  await phone.choose("Forecast");

  await expect(phone.getText(/^150 m AGL$/).locator("../..")).toContainText(/From 278°.*Measured/);
  await expect(phone.getText(/^1,500 m AGL$/).locator("../..")).toContainText("Sample winds");
});

test("pasted rows ask for their units before the preview", async ({ phone }) => {
  await openWinds(phone, false);
  await openWindEntry(phone, "Paste or open winds");
  await phone.run("setClipboard", "Briefing\n\n1000 270/10\n2000 280/14,5");
  await phone.tap(/^Paste$/);
  await expect(phone.getText(/doesn’t state its height unit/)).toBeVisible();
  await expect(phone.getButton("Save sounding")).toBeDisabled();

  await phone.choose(/^ft$/);
  await phone.choose(/^kt$/);
  await expect(phone.getButton("Save sounding")).toBeDisabled();
  await phone.choose("MSL");
  await expect(phone.getText("305 m MSL")).toBeVisible();
  await phone.tap("Save sounding");

  await expect(phone.getText(/Current · 2 layers/)).toBeVisible();
});

test("an opened bulletin asks for a station", async ({ phone }) => {
  await openWinds(phone, false);
  await openWindEntry(phone, "Paste or open winds");
  const buffer = Buffer.from(`\ufeff${SAMPLE_BULLETIN}`, "utf16le");
  await phone.pickFile("Open a file", { buffer, mimeType: "text/plain", name: "fb.txt" });

  await phone.getField(/Find one of 10 stations/).fill("abq");
  await phone.choose("ABQ");

  await expect(phone.getText("From 300° · 11.8 m/s")).toBeVisible();
});

test("the forecast survives a restart offline, and warns of its age", async ({ phone }) => {
  await openWinds(phone, true);
  await phone.setSimulator({ isOffline: true });
  await expect(phone.getText("You’re offline")).toBeVisible();

  await phone.run("advanceTime", 4 * HOUR_MILLIS);
  await phone.restart("/winds");

  await expect(phone.getText("These winds are more than 3 hours old")).toBeVisible();
  await expect(phone.getText(/^Steering/)).toBeVisible();
});

test("a sounding is edited in the heights that it was typed in", async ({ phone }) => {
  await openWinds(phone, true);
  await openWindEntry(phone, "Type a sounding");
  await enterUniformSounding(phone, { directionDeg: 270, speedMs: 5 });

  await phone.tap(/Current · 1 layer/);
  await phone.tap(/^Edit$/);
  await expect(phone.getField(/^Height 1,/)).toHaveValue("0");
  await fillSoundingRow(phone, 1, [0, 240]);
  await phone.tap("Save sounding");

  await expect(phone.getText("From 240° · 5.0 m/s")).toBeVisible();
  await expect(phone.getText(/Replaced/)).toBeHidden();
});

test("the deletion of a sounding can be undone", async ({ phone }) => {
  await openWinds(phone, true);
  await openWindEntry(phone, "Type a sounding");
  await enterUniformSounding(phone, { directionDeg: 270, speedMs: 5 });

  await phone.tap(/Current · 1 layer/);
  await phone.tap(/^Delete$/);
  await expect(phone.getText("From 270° · 5.0 m/s")).toBeHidden();
  await phone.tap("Undo");

  await expect(phone.getText("From 270° · 5.0 m/s")).toBeVisible();
});

test("in flight, a reading is filled in from the instruments and joins the track's winds", async ({
  phone,
}) => {
  await phone.start({ isPremium: true, preferences: METRIC });
  await addBalloon(phone);
  await startRecording(phone);
  await flyBalloon(phone, 300, 6);
  await phone.openRoute("/winds");

  await openWindEntry(phone, "In-flight reading");
  await expect(phone.getField(/^Speed 1,/)).toHaveValue(/\d/);
  await phone.tap(/^Save/);

  await expect(phone.getButton(/Flight track.*In use/)).toBeVisible();
  await expect(phone.getButton(/In-flight reading.*In use/)).toBeVisible();
});

test("winds typed above the ground move back when an elevation correction is cleared", async ({
  phone,
}) => {
  await phone.start({ isPremium: true, route: "/plan" });
  await enterLaunchPoint(phone, "53.515, 13.175", "200");
  await phone.tap(/^Winds:/);
  await phone.tap("Type winds");
  await fillSoundingRow(phone, 1, [10, 180, 5]);
  await fillSoundingRow(phone, 2, [300, 270, 5]);
  await phone.tap("Save sounding");

  await phone.tap(/^Launch point/);
  await phone.getField(/^Elevation/).fill("");
  await phone.tap("Launch from here");

  await phone.openRoute("/winds");
  await expect(phone.getText(/^300 m AGL$/).locator("../..")).toContainText(
    /3[4-6]\d\sm MSL.*From 270°/
  );
});
